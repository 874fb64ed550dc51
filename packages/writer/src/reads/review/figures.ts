import type { ReviewFigure } from '@rung/contract';
import { formatCount, formatEffort, formatVolume, sum, type Report, type Unit } from '@rung/domain';
import { meanEffortOf } from '../../findings/effort.ts';
import { daysLifted, liftSessionsIn } from '../../findings/liftSessions.ts';
import { volumeIn } from '../../findings/volume.ts';
import type { Reviewed } from './span.ts';

type Measure = {
  label: string;
  measure: (reports: Report[]) => number | null;
  format: (value: number, unit: Unit) => string;
};

export function minutesIn(timed: { durationS: number }[]): number {
  return Math.round(sum(timed.map(({ durationS }) => durationS)) / 60);
}

const formatMinutes = (minutes: number): string => `${formatCount(minutes)} min`;

const DAYS: Measure = { label: 'Days lifted', measure: daysLifted, format: formatCount };

const VOLUME: Measure = { label: 'Volume', measure: volumeIn, format: formatVolume };

const EFFORT: Measure = {
  label: 'Average effort',
  measure: reports => meanEffortOf(liftSessionsIn(reports)),
  format: formatEffort,
};

const CARDIO: Measure = {
  label: 'Cardio',
  measure: reports => minutesIn(reports.flatMap(({ cardio }) => cardio)),
  format: formatMinutes,
};

const TIME: Measure = { label: 'Time trained', measure: minutesIn, format: formatMinutes };

function figureOf(
  { label, measure, format }: Measure,
  reviewed: Reviewed,
  unit: Unit,
): ReviewFigure | null {
  const now = measure(reviewed.reports);
  const earlier = reviewed.before && measure(reviewed.before.reports);
  if (now === null) return null;

  const value = format(now, unit);
  if (earlier === null) return { label, value, before: null };
  const direction = now > earlier ? 'up' : 'down';
  const before = format(earlier, unit);
  return {
    label,
    value,
    before: { value: before, change: before === value ? 'level' : direction },
  };
}

export function figuresOf(reviewed: Reviewed, unit: Unit): ReviewFigure[] {
  const reports = [...reviewed.reports, ...(reviewed.before?.reports ?? [])];
  if (reports.length === 0) return [];
  const hasCardio = reports.some(({ cardio }) => cardio.length > 0);
  return [DAYS, VOLUME, EFFORT, hasCardio ? CARDIO : TIME]
    .map(measure => figureOf(measure, reviewed, unit))
    .filter(figure => figure !== null);
}
