import { addDays, formatVolume, mondayOf, sum, type LiftId } from '@rung/domain';
import { List, Section } from '@rung/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { HistoryWeek } from '@/application/progress/historyByWeek';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useProfile, useToday } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/format';
import { SessionRow } from './SessionRow';

type WeekOfSessionsProps = HistoryWeek & { liftId: LiftId | null };

export function WeekOfSessions({ monday, reports, liftId }: WeekOfSessionsProps): ReactNode {
  const navigation = useStackNavigation();
  const today = useToday();
  const { unit } = useProfile();
  const title =
    monday === mondayOf(today)
      ? t('history.thisWeek')
      : `${formatDate(monday, monday)} – ${formatDate(addDays(monday, 6), today)}`;
  const volumeKg = sum(reports.map(report => report.volumeKg));

  return (
    <View className="px-gutter pb-3">
      <Section
        title={title}
        aside={volumeKg > 0 && liftId === null ? formatVolume(volumeKg, unit) : undefined}
      >
        <List>
          {reports.map(report => (
            <SessionRow
              key={report.sessionId}
              report={report}
              liftId={liftId}
              onPress={() => navigation.navigate('PastSession', { sessionId: report.sessionId })}
            />
          ))}
        </List>
      </Section>
    </View>
  );
}
