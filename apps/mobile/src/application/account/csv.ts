import {
  durationOf,
  isRatedSet,
  isWorkingSet,
  shortLiftName,
  testMinutesIn,
  type LiftNames,
  type Session,
} from '@rung/domain';
import Papa from 'papaparse';

// People's spreadsheets refer to these by their places, so a new one goes at the end.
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
  'lift_id',
  'started_at',
  'duration_s',
  'title',
  'note',
  'test_minutes',
] as const;

/** Papa Parse's own pattern misses a formula that has a second line. */
const FORMULA = /^[=+\-@\t\r]/;

/** Takes off the apostrophe that keeps a spreadsheet from running text as a formula. */
export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA.test(text.slice(1)) ? text.slice(1) : text;
}

type Row = Partial<Record<(typeof COLUMNS)[number], string | number | null>>;

function rowsOf(session: Session, names: LiftNames): Row[] {
  const setRows = session.sets.map((set): Row => ({
    kind: isWorkingSet(set) ? 'set' : 'warm-up',
    name: shortLiftName(names, set.exerciseId),
    complex: set.liftId === set.exerciseId ? null : shortLiftName(names, set.liftId),
    round: set.round,
    side: set.side,
    reps: set.reps,
    seconds: set.seconds,
    load_kg: set.loadKg,
    effort: isRatedSet(set) ? set.effort : null,
    method: set.method,
    lift_id: set.exerciseId,
    test_minutes: testMinutesIn(session, set.liftId),
  }));
  const cardioRows = session.cardio.map((log): Row => ({
    kind: 'cardio',
    name: log.modality,
    seconds: log.durationS,
    effort: log.effort,
    distance_m: log.distanceM,
    average_bpm: log.averageHeartRate,
  }));
  const details: Row = {
    date: session.date,
    session_id: session.id,
    started_at: new Date(session.startedAt).toISOString(),
    duration_s: durationOf(session),
    title: session.title ?? session.routine?.name,
  };
  return [...setRows, ...cardioRows].map((row, index) => ({
    ...details,
    ...row,
    note: index === 0 ? session.note : null,
  }));
}

export const CSV_HEADER = `${COLUMNS.join()}\r\n`;

/** A line for each set and each cardio log. */
export function csvLinesOf(sessions: Session[], names: LiftNames): string {
  const rows = sessions.flatMap(session => rowsOf(session, names));
  if (rows.length === 0) return '';
  return `${Papa.unparse(rows, { columns: [...COLUMNS], header: false, escapeFormulae: FORMULA })}\r\n`;
}
