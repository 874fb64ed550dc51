import {
  EXERCISE_IDS,
  formatAmount,
  formatLoad,
  formatWeight,
  fromKg,
  hasEstimatedTrend,
  LIFTS,
  liftTrend,
  trendVerdict,
  type ExerciseId,
  type LocalDate,
  type Report,
  type TrendPoint,
  type Unit,
} from '@rung/domain';
import { Button, Option, Text, Timeline } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { Sheet } from '@/components/Sheet';
import { useCoachState, useToday } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/format';
import { axisDates, ChartCard } from './ChartCard';
import { toTimeline } from './timeline';

const LONGEST_GAP_DAYS = 21;

function sentenceFor(
  exerciseId: ExerciseId,
  points: TrendPoint[],
  unit: Unit,
  today: LocalDate,
): string {
  const [first] = points;
  const last = points.at(-1);
  if (!first || !last) return t('progress.notTrained');

  const isEstimated = hasEstimatedTrend(exerciseId);
  const what = isEstimated ? t('progress.estimate') : t('progress.bestSet');
  const format = ({ value }: TrendPoint): string =>
    isEstimated ? formatWeight(value, unit) : formatAmount(exerciseId, value);
  const facts = {
    what,
    first: format(first),
    last: format(last),
    date: formatDate(first.date, today),
  };
  return first === last ? t('progress.onePoint', facts) : t('progress.trend', facts);
}

type LiftTrendCardProps = { reports: Report[] };

export function LiftTrendCard({ reports }: LiftTrendCardProps): ReactNode {
  const today = useToday();
  const {
    records,
    profile: { unit },
  } = useCoachState();
  const [pickedId, setPickedId] = useState<ExerciseId | null>(null);
  const [isPicking, setIsPicking] = useState(false);

  const lifts = EXERCISE_IDS.flatMap(id => {
    const record = records[id];
    return record ? [{ id, verdict: t(`lift.directions.${trendVerdict(record)}`) }] : [];
  });
  const latestId = reports.findLast(report => report.lifts.length > 0)?.lifts[0]?.liftId;
  const lift = lifts.find(({ id }) => id === (pickedId ?? latestId)) ?? lifts[0];
  if (!lift) return null;

  const points = liftTrend(reports, lift.id);
  const readings = points.map(({ date, value, loadKg }, index) => ({
    date,
    loadKg,
    value: hasEstimatedTrend(lift.id) ? fromKg(value, unit) : value,
    isMarked: index > 0 && loadKg !== points[index - 1]?.loadKg,
  }));
  const lastChange = readings.findLast(({ isMarked }) => isMarked);

  function pick(id: ExerciseId): void {
    setPickedId(id);
    setIsPicking(false);
  }

  return (
    <ChartCard
      name={LIFTS[lift.id].name}
      headline={lift.verdict}
      sentence={sentenceFor(lift.id, points, unit, today)}
      action={
        <Button
          label={t('progress.otherLift')}
          variant="link"
          className="-mt-3"
          onPress={() => setIsPicking(true)}
        />
      }
    >
      {points.length > 0 && (
        <Timeline
          points={toTimeline(readings, LONGEST_GAP_DAYS)}
          formatDate={axisDates(points.map(({ date }) => date))}
        />
      )}
      {lastChange && (
        <Text variant="caption" tone="quiet">
          {t('progress.loadChanges', {
            load: formatLoad(lift.id, lastChange.loadKg, unit),
            date: formatDate(lastChange.date, today),
          })}
        </Text>
      )}
      {isPicking && (
        <Sheet title={t('progress.whichLift')} onClose={() => setIsPicking(false)}>
          {lifts.map(({ id, verdict }) => (
            <Option
              key={id}
              title={LIFTS[id].name}
              detail={verdict}
              isSelected={id === lift.id}
              onPress={() => pick(id)}
            />
          ))}
        </Sheet>
      )}
    </ChartCard>
  );
}
