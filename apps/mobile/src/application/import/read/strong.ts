import { parseDecimal, sum, type Unit } from '@rung/domain';
import type { FileRow } from '@/types/import';
import type { Cells } from './cells';
import type { Layout } from './layout';

const WEIGHT_UNITS = new Map<string, Unit>([
  ['kg', 'kg'],
  ['kgs', 'kg'],
  ['lb', 'lb'],
  ['lbs', 'lb'],
]);

const DISTANCE_UNITS = new Map<string, FileRow['distanceUnit']>([
  ['m', 'm'],
  ['km', 'km'],
  ['mi', 'mi'],
  ['mi.', 'mi'],
  ['miles', 'mi'],
]);

const SECONDS_IN: Record<string, number> = { h: 3600, m: 60, s: 1 };

/** "35m", "1h" or "1h 5m". */
function parseDuration(text: string): number {
  const parts = [...text.toLowerCase().matchAll(/(\d{1,5}) ?([hms])/g)];
  return sum(parts.map(([, count, unit = '']) => Number(count) * (SECONDS_IN[unit] ?? 0)));
}

function readWeight(cells: Cells): Pick<FileRow, 'weight' | 'unit'> {
  if (cells.has('weight (kg)')) return { weight: cells.number('weight (kg)') ?? 0, unit: 'kg' };
  if (cells.has('weight (lbs)')) return { weight: cells.number('weight (lbs)') ?? 0, unit: 'lb' };
  const weight = cells.number('weight') ?? 0;
  return { weight, unit: weight ? cells.unit('weight unit', WEIGHT_UNITS) : null };
}

function readDistance(cells: Cells): Pick<FileRow, 'distance' | 'distanceUnit'> {
  if (cells.has('distance (meters)')) {
    return { distance: cells.number('distance (meters)') ?? 0, distanceUnit: 'm' };
  }
  const distance = cells.number('distance') ?? 0;
  return { distance, distanceUnit: distance ? cells.unit('distance unit', DISTANCE_UNITS) : null };
}

/** Strong has had three layouts, which differ in where they name units. */
export const STRONG: Layout = {
  source: 'strong',
  required: ['date', 'exercise name', 'reps'],
  weightColumns: ['weight', 'weight (kg)', 'weight (lbs)'],
  workoutKey: ['date', 'workout name'],
  columns: { name: 'exercise name', workoutNote: 'workout notes', liftNote: 'notes' },

  readWorkout: cells => ({
    start: cells.text('date'),
    title: cells.text('workout name'),
    durationS:
      parseDecimal(cells.text('duration (sec)')) ??
      parseDuration(cells.text('duration') || cells.text('workout duration')),
  }),

  readRow(cells) {
    const order = cells.text('set order').toLowerCase();
    if (order === 'rest timer' || order === 'note') return null;

    const { weight, unit } = readWeight(cells);
    const { distance, distanceUnit } = readDistance(cells);
    const reps = cells.number('reps');
    return {
      isWarmUp: order === 'w',
      // An unused number is written as 0, so only a weight shows that 0 reps were a failed try.
      reps: reps === 0 && weight === 0 ? null : reps,
      seconds: cells.number('seconds') || null,
      effort: cells.number('rpe') || null,
      weight,
      unit,
      distance,
      distanceUnit,
    };
  },
};
