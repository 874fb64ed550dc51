import {
  durationOf,
  isRatedSet,
  isWorkingSet,
  shortLiftName,
  testMinutesIn,
  type CardioLog,
  type LiftId,
  type LiftNames,
  type Session,
  type SetLog,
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

/** Only words need quoting. Passing every id and number through Papa Parse takes five times as long. */
function textCell(text = ''): string {
  return Papa.unparse([[text]], { escapeFormulae: FORMULA });
}

function rowOfSet(set: SetLog, session: Session, nameCells: Map<LiftId, string>): Row {
  return {
    kind: isWorkingSet(set) ? 'set' : 'warm-up',
    name: nameCells.get(set.exerciseId),
    complex: set.liftId === set.exerciseId ? null : nameCells.get(set.liftId),
    round: set.round,
    side: set.side,
    reps: set.reps,
    seconds: set.seconds,
    load_kg: set.loadKg,
    effort: isRatedSet(set) ? set.effort : null,
    method: set.method,
    lift_id: set.exerciseId,
    test_minutes: testMinutesIn(session, set.liftId),
  };
}

function rowOfCardio(log: CardioLog): Row {
  return {
    kind: 'cardio',
    name: log.modality,
    seconds: log.durationS,
    effort: log.effort,
    distance_m: log.distanceM,
    average_bpm: log.averageHeartRate,
  };
}

function linesOf(session: Session, nameCells: Map<LiftId, string>): string[] {
  const details: Row = {
    date: session.date,
    session_id: session.id,
    started_at: new Date(session.startedAt).toISOString(),
    duration_s: durationOf(session),
    title: textCell(session.title ?? session.routine?.name),
  };
  const rows = [
    ...session.sets.map(set => rowOfSet(set, session, nameCells)),
    ...session.cardio.map(rowOfCardio),
  ];
  return rows
    .map((row, index) => (index === 0 ? { ...row, note: textCell(session.note) } : row))
    .map(row => `${COLUMNS.map(column => row[column] ?? details[column]).join()}\r\n`);
}

export const CSV_HEADER = `${COLUMNS.join()}\r\n`;

/** A line for each set and each cardio log. */
export function csvLinesOf(sessions: Session[], names: LiftNames): string {
  const sets = sessions.flatMap(session => session.sets);
  const liftIds = [...new Set(sets.flatMap(set => [set.liftId, set.exerciseId]))];
  const nameCells = new Map(
    liftIds.map(liftId => [liftId, textCell(shortLiftName(names, liftId))]),
  );
  return sessions.flatMap(session => linesOf(session, nameCells)).join('');
}
