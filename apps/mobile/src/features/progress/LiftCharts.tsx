import {
  estimatedMaxKg,
  formatAmount,
  formatLoad,
  roundTo,
  fromKg,
  liftOf,
  type LiftId,
  type LiftTrend,
  type TrendPoint,
} from '@rung/domain';
import { Text, Timeline } from '@rung/ui';
import type { ReactNode } from 'react';
import { useProfile, useToday } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/format';
import { axisDates, describeDayPoint } from './chartLabels';
import { toTimeline } from './timeline';

const LONGEST_GAP_DAYS = 21;

type LineProps = {
  points: TrendPoint[];
  valueOf: (point: TrendPoint) => number;
  format: (value: number) => string;
  name?: string;
};

function isNewLoad(point: TrendPoint, index: number, points: TrendPoint[]): boolean {
  return index > 0 && point.loadKg !== points[index - 1]?.loadKg;
}

function Line({ points, valueOf, format, name }: LineProps): ReactNode {
  const readings = points.map((point, index) => ({
    date: point.date,
    value: valueOf(point),
    isMarked: isNewLoad(point, index, points),
  }));
  return (
    <>
      {name !== undefined && <Text variant="label">{name}</Text>}
      <Timeline
        points={toTimeline(readings, LONGEST_GAP_DAYS)}
        formatDate={axisDates(points.map(({ date }) => date))}
        describe={(date, value) => describeDayPoint(date, format(value))}
      />
    </>
  );
}

type LiftChartsProps = { liftId: LiftId; trend: LiftTrend };

export function LiftCharts({ liftId, trend: { measure, points } }: LiftChartsProps): ReactNode {
  const today = useToday();
  const { unit } = useProfile();
  const lastChange = points.findLast(isNewLoad);
  const withUnit = (value: number): string => `${roundTo(value, 1)} ${unit}`;

  return (
    <>
      {measure === 'estimate' && (
        <Line
          points={points}
          format={withUnit}
          valueOf={point => fromKg(estimatedMaxKg(point), unit)}
        />
      )}
      {measure === 'load_and_amount' && (
        <Line
          points={points}
          name={t('progress.load', { unit })}
          format={withUnit}
          valueOf={({ loadKg }) => fromKg(loadKg, unit)}
        />
      )}
      {measure !== 'estimate' && (
        <Line
          points={points}
          name={t(`sets.labels.${liftOf(liftId).measure}`)}
          format={amount => formatAmount(liftId, amount)}
          valueOf={({ amount }) => amount}
        />
      )}
      {lastChange && (
        <Text variant="caption" tone="quiet">
          {t('progress.loadChanges', {
            load: formatLoad(liftId, lastChange.loadKg, unit),
            date: formatDate(lastChange.date, today),
          })}
        </Text>
      )}
    </>
  );
}
