import { addDays, formatVolume, mondayOf, sum } from '@rung/domain';
import { Section } from '@rung/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { HistoryWeek } from '@/application/progress/historyByWeek';
import { useProfile, useToday } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/format';

type WeekHeadingProps = { week: HistoryWeek; hasVolume: boolean };

export function WeekHeading({ week: { monday, reports }, hasVolume }: WeekHeadingProps): ReactNode {
  const today = useToday();
  const { unit } = useProfile();
  const title =
    monday === mondayOf(today)
      ? t('history.thisWeek')
      : `${formatDate(monday, monday)} – ${formatDate(addDays(monday, 6), today)}`;
  const volumeKg = sum(reports.map(report => report.volumeKg));

  return (
    <View className="px-gutter pt-3 pb-2">
      <Section
        title={title}
        aside={hasVolume && volumeKg > 0 ? formatVolume(volumeKg, unit) : undefined}
      />
    </View>
  );
}
