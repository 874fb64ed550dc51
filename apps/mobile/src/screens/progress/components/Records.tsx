import {
  compare,
  EXERCISE_IDS,
  formatDistance,
  LIFTS,
  type CardioTotals,
  type Report,
} from '@rung/domain';
import { List, Row, Section } from '@rung/ui';
import type { ReactNode } from 'react';
import { MODALITY_ICONS } from '@/components/cardio/modalityIcons';
import { LoadBell } from '@/components/lifts/LoadBell';
import { useStack } from '@/hooks/useStack';
import { useCoach, useProfile, useToday } from '@/hooks/useUser';
import { t } from '@/i18n';
import { describeWork, nameReport } from '@/i18n/describe';
import { dotted, formatDate, formatDuration } from '@/i18n/format';

type RecordListProps = { title: string; aside?: string; rows: ReactNode[] };

function RecordList({ rows, ...section }: RecordListProps): ReactNode {
  if (rows.length === 0) return null;
  return (
    <Section {...section}>
      <List>{rows}</List>
    </Section>
  );
}

type CardioTotalListProps = { totals: CardioTotals[] };

export function CardioTotalList({ totals }: CardioTotalListProps): ReactNode {
  const { unit } = useProfile();
  const rows = totals.map(({ modality, count, durationS, distanceM }) => (
    <Row
      key={modality}
      icon={MODALITY_ICONS[modality]}
      iconTone="accent"
      title={t(`cardio.modalities.${modality}`)}
      detail={dotted(
        t('progress.times', { count }),
        formatDuration(durationS),
        distanceM > 0 && formatDistance(modality, distanceM, unit),
      )}
    />
  ));
  return <RecordList title={t('home.cardio')} rows={rows} />;
}

type RetestsProps = { reports: Report[] };

export function Retests({ reports }: RetestsProps): ReactNode {
  const stack = useStack();
  const today = useToday();
  const rows = reports.flatMap(report => {
    const { sessionId, date, retest } = report;
    if (!retest) return [];
    const improved = retest.filter(
      ({ before, after }) => before && compare(before, after) === 'improving',
    ).length;
    return (
      <Row
        key={sessionId}
        title={nameReport(report)}
        detail={dotted(
          formatDate(date, today),
          t('progress.improved', { improved, lifts: retest.length }),
        )}
        onPress={() => stack.navigate('PastSession', { sessionId })}
      />
    );
  });
  return <RecordList title={t('progress.retests')} rows={rows.reverse()} />;
}

export function PersonalBests(): ReactNode {
  const stack = useStack();
  const today = useToday();
  const {
    records,
    profile: { unit },
  } = useCoach();
  const rows = EXERCISE_IDS.flatMap(liftId => {
    const best = records[liftId]?.best;
    if (!best || best.amount === 0) return [];
    return (
      <Row
        key={liftId}
        leading={<LoadBell liftId={liftId} loadKg={best.loadKg} unit={unit} height={36} />}
        title={LIFTS[liftId].name}
        detail={dotted(describeWork(liftId, best, unit), formatDate(best.date, today))}
        onPress={() => stack.navigate('LiftGuide', { liftId })}
      />
    );
  });
  return <RecordList title={t('progress.bests')} aside={t('progress.allTime')} rows={rows} />;
}
