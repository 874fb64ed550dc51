import { isRatedSet, liftName, type LiftNames, type Session } from '@rung/domain';
import Papa from 'papaparse';

const COLUMNS = [
  'date',
  'session_id',
  'kind',
  'name',
  'complex',
  'round',
  'side',
  'reps',
  'seconds',
  'load_kg',
  'effort',
  'method',
  'distance_m',
  'average_bpm',
] as const;

type Row = Partial<Record<(typeof COLUMNS)[number], string | number | null>>;

function rowsOf({ id, date, sets, cardio }: Session, names: LiftNames): Row[] {
  const setRows = sets.map((set): Row => ({
    kind: set.effort === null ? 'warm-up' : 'set',
    name: liftName(names, set.exerciseId),
    complex: set.liftId === set.exerciseId ? null : liftName(names, set.liftId),
    round: set.round,
    side: set.side,
    reps: set.reps,
    seconds: set.seconds,
    load_kg: set.loadKg,
    effort: isRatedSet(set) ? set.effort : null,
    method: set.method,
  }));
  const cardioRows = cardio.map((log): Row => ({
    kind: 'cardio',
    name: log.modality,
    seconds: log.durationS,
    effort: log.effort,
    distance_m: log.distanceM,
    average_bpm: log.averageHeartRate,
  }));
  return [...setRows, ...cardioRows].map(row => ({ date, session_id: id, ...row }));
}

export const CSV_HEADER = `${COLUMNS.join()}\r\n`;

/** A line for each set and each cardio log. */
export function csvLinesOf(sessions: Session[], names: LiftNames): string {
  const rows = sessions.flatMap(session => rowsOf(session, names));
  if (rows.length === 0) return '';
  return `${Papa.unparse(rows, { columns: [...COLUMNS], header: false, escapeFormulae: true })}\r\n`;
}
