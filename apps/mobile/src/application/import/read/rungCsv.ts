import { exerciseId } from '@rung/contract';
import {
  catalogueLiftCalled,
  formatLimitsOf,
  isComplex,
  isWithin,
  LIMITS,
  MODALITIES,
  NO_ZONE_TIME,
  parseDecimal,
  SIDES,
  type Limit,
} from '@rung/domain';
import type { FileRow } from '@/types/import';
import { unescapeFormula } from '../../account/csv';
import type { Cells } from './cells';
import type { Layout } from './layout';

/** For details that a row can do without. */
function wholeWithin(cells: Cells, column: string, limit: Limit): number | null {
  const value = cells.number(column);
  return value !== null && Number.isInteger(value) && isWithin(value, limit) ? value : null;
}

function cardioDetails(cells: Cells): Partial<FileRow> {
  const name = cells.text('name').toLowerCase();
  const averageHeartRate = wholeWithin(cells, 'average_bpm', LIMITS.heartRate);
  return {
    destination: MODALITIES.find(modality => modality === name) ?? 'other',
    heart: { zoneS: NO_ZONE_TIME, averageHeartRate },
  };
}

/** The first release wrote no `lift_id`, and had only the catalogue's lifts. */
function setDetails(cells: Cells): Partial<FileRow> {
  const id = cells.text('lift_id').toLowerCase();
  const liftId = id ? exerciseId.safeParse(id).data : catalogueLiftCalled(cells.text('name'));
  const complex = cells.text('complex');
  const complexId = complex ? catalogueLiftCalled(complex) : undefined;
  const round = wholeWithin(cells, 'round', LIMITS.rounds);
  const side = cells.text('side').toLowerCase();
  return {
    destination: liftId && !isComplex(liftId) ? liftId : undefined,
    complexId: complexId && isComplex(complexId) ? complexId : undefined,
    testMinutes: wholeWithin(cells, 'test_minutes', formatLimitsOf('max_reps').minutes),
    slot: round ? { round, side: SIDES.find(known => known === side) ?? null } : undefined,
  };
}

export const RUNG_CSV: Layout = {
  source: 'rung',
  required: ['date', 'session_id', 'kind', 'name', 'reps'],
  weightColumns: ['load_kg'],
  workoutKey: ['session_id', 'date'],
  columns: { name: 'name', workoutNote: 'note' },
  unescape: unescapeFormula,

  readWorkout: cells => ({
    sessionId: cells.text('session_id').toLowerCase(),
    start: cells.text('date'),
    startedAt: Date.parse(cells.text('started_at')) || undefined,
    durationS: parseDecimal(cells.text('duration_s')),
    title: unescapeFormula(cells.text('title')),
  }),

  readRow(cells) {
    const kind = cells.text('kind').toLowerCase();
    const seconds = cells.number('seconds');
    return {
      isWarmUp: kind === 'warm-up',
      reps: seconds === null ? cells.number('reps') : null,
      seconds,
      effort: cells.number('effort'),
      weight: cells.number('load_kg') ?? 0,
      unit: 'kg',
      distance: cells.number('distance_m') ?? 0,
      distanceUnit: 'm',
      ...(kind === 'cardio' ? cardioDetails(cells) : setDetails(cells)),
    };
  },
};
