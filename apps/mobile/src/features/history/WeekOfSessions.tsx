import {
  addDays,
  cardioTotals,
  formatDistance,
  formatVolume,
  isDecided,
  mondayOf,
  roadUnitOf,
  sum,
  type Report,
  type RoadUnit,
} from '@rung/domain';
import { List, Row, Section } from '@rung/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { HistoryWeek } from '@/application/progress/historyByWeek';
import { DirectionLabel } from '@/features/lifts/DirectionLabel';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useProfile, useToday } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { nameReport } from '@/i18n/describe';
import { formatDate, formatDay, formatDuration, joinWithDots } from '@/i18n/format';

/** One for each sport that has any. */
function distancesIn(report: Report, road: RoadUnit): string[] {
  return cardioTotals([report])
    .filter(({ distanceM }) => distanceM > 0)
    .map(({ modality, distanceM }) => formatDistance(modality, distanceM, road));
}

export function WeekOfSessions({ monday, reports }: HistoryWeek): ReactNode {
  const navigation = useStackNavigation();
  const today = useToday();
  const profile = useProfile();
  const title =
    monday === mondayOf(today)
      ? t('history.thisWeek')
      : `${formatDate(monday, monday)} – ${formatDate(addDays(monday, 6), today)}`;
  const volumeKg = sum(reports.map(report => report.volumeKg));

  return (
    <View className="px-gutter pb-3">
      <Section
        title={title}
        aside={volumeKg > 0 ? formatVolume(volumeKg, profile.unit) : undefined}
      >
        <List>
          {reports.map(report => (
            <Row
              key={report.sessionId}
              title={nameReport(report)}
              detail={joinWithDots(
                formatDay(report.date, today),
                report.volumeKg > 0 && formatVolume(report.volumeKg, profile.unit),
                ...distancesIn(report, roadUnitOf(profile)),
                report.durationS > 0 && formatDuration(report.durationS),
              )}
              trailing={
                report.lifts.some(isDecided) ? <DirectionLabel of={report.decision} /> : undefined
              }
              onPress={() => navigation.navigate('PastSession', { sessionId: report.sessionId })}
            />
          ))}
        </List>
      </Section>
    </View>
  );
}
