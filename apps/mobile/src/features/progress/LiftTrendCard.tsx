import {
  estimatedMaxKg,
  fromKg,
  isComplex,
  liftIdsIn,
  liftTrend,
  roundTo,
  type ExerciseId,
  type LiftId,
  type LiftTrend,
  type LocalDate,
  type ReportSummary,
  type TrendPoint,
  type Unit,
} from '@rung/domain';
import { Button, Option } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { Sheet } from '@/components/Sheet';
import { useLiftName } from '@/hooks/useLiftName';
import { useCoachState, useToday } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { describeWork } from '@/i18n/describe';
import { formatDate } from '@/i18n/format';
import { ChartCard } from './ChartCard';
import { LiftCharts } from './LiftCharts';

function sentenceFor(
  liftId: LiftId,
  { measure, points }: LiftTrend,
  unit: Unit,
  today: LocalDate,
): string {
  const [first] = points;
  const last = points.at(-1);
  if (!first || !last) return t('progress.notTrained');

  const isEstimated = measure === 'estimate';
  const format = (point: TrendPoint): string =>
    isEstimated
      ? `${roundTo(fromKg(estimatedMaxKg(point), unit), 1)} ${unit}`
      : describeWork(liftId, point, unit);
  const facts = {
    what: isEstimated ? t('progress.estimate') : t('progress.bestSet'),
    first: format(first),
    last: format(last),
    date: formatDate(first.date, today),
  };
  if (facts.first !== facts.last) return t('progress.trend', facts);
  return t(first.date === last.date ? 'progress.onePoint' : 'progress.unchanged', facts);
}

type LiftTrendCardProps = { summaries: ReportSummary[] };

export function LiftTrendCard({ summaries }: LiftTrendCardProps): ReactNode {
  const nameOf = useLiftName();
  const today = useToday();
  const {
    records,
    profile: { unit },
  } = useCoachState();
  const [pickedId, setPickedId] = useState<ExerciseId | null>(null);
  const [isPicking, setIsPicking] = useState(false);

  const trainedIds = liftIdsIn(records).filter(id => !isComplex(id));
  const latestId = summaries.findLast(({ lifts }) => lifts.length > 0)?.lifts[0]?.liftId;
  const liftId = trainedIds.find(id => id === (pickedId ?? latestId)) ?? trainedIds[0];
  if (!liftId) return null;
  const trend = liftTrend(summaries, liftId);

  function pick(id: ExerciseId): void {
    setPickedId(id);
    setIsPicking(false);
  }

  return (
    <ChartCard
      name={nameOf(liftId)}
      headline={t(`lift.directions.${trend.verdict}`)}
      sentence={sentenceFor(liftId, trend, unit, today)}
      action={
        <Button
          label={t('progress.otherLift')}
          variant="link"
          className="-mt-3"
          onPress={() => setIsPicking(true)}
        />
      }
    >
      {trend.points.length > 0 && <LiftCharts liftId={liftId} trend={trend} />}
      {isPicking && (
        <Sheet title={t('progress.whichLift')} onClose={() => setIsPicking(false)}>
          {trainedIds.map(id => (
            <Option
              key={id}
              title={nameOf(id)}
              detail={t(`lift.directions.${liftTrend(summaries, id).verdict}`)}
              isSelected={id === liftId}
              onPress={() => pick(id)}
            />
          ))}
        </Sheet>
      )}
    </ChartCard>
  );
}
