import { isKnownChoice, isKnownSession, routine as routineSchema } from '@rung/contract';
import {
  durationOf,
  isComplex,
  isRatedSet,
  isWorkingSet,
  liftName,
  logsOf,
  MOST_ROUTINES_KEPT,
  sizeProblemOf,
  testMinutesIn,
  type CardioLog,
  type Library,
  type LiftNames,
  type Session,
  type SetLog,
} from '@rung/domain';
import { z } from 'zod';
import { t } from '@/i18n';
import type { FileContents, FileRow, LeftOutRow, Workout } from '@/types/import';
import { ImportError } from '../importError';
import { requireFewEnough, requireFewEnoughIn } from '../limits';
import { createPacer, type OnProgress } from '../pacer';

/** Unlike `z.array`, this does not go through a list that is about to be refused for its length. */
const list = z.custom<unknown[]>(Array.isArray);

const exported = z.object({
  sessions: list,
  choices: list.default([]),
  routines: list.default([]),
});

function rowOfSet(set: SetLog, session: Session, names: LiftNames): FileRow {
  return {
    number: null,
    name: liftName(names, set.exerciseId),
    isWarmUp: !isWorkingSet(set),
    reps: set.seconds === null ? set.reps : null,
    seconds: set.seconds,
    effort: isRatedSet(set) ? set.effort : null,
    weight: set.loadKg,
    unit: 'kg',
    distance: 0,
    distanceUnit: 'm',
    destination: set.exerciseId,
    complexId: isComplex(set.liftId) ? set.liftId : undefined,
    slot: { round: set.round, side: set.side },
    testMinutes: testMinutesIn(session, set.liftId),
  };
}

function rowOfCardio(log: CardioLog): FileRow {
  return {
    number: null,
    name: log.modality,
    isWarmUp: false,
    reps: null,
    seconds: log.durationS,
    effort: log.effort,
    weight: 0,
    unit: 'kg',
    distance: log.distanceM ?? 0,
    distanceUnit: 'm',
    destination: log.modality,
    heart: { zoneS: log.zoneS, averageHeartRate: log.averageHeartRate },
  };
}

function workoutOf(session: Session, names: LiftNames): Workout {
  return {
    sessionId: session.id,
    start: session.date,
    startedAt: session.startedAt,
    durationS: durationOf(session),
    title: session.title ?? session.routine?.name ?? '',
    note: session.note ?? '',
    liftNotes: new Map(),
    rows: [
      ...session.sets.map(set => rowOfSet(set, session, names)),
      ...session.cardio.map(rowOfCardio),
    ],
  };
}

function parse(text: string): z.output<typeof exported> {
  requireFewEnoughIn(text, 'lists', '[');
  requireFewEnoughIn(text, 'objects', '{');
  requireFewEnoughIn(text, 'values', ',');
  // Another app's JSON can take seconds to parse, even within those limits.
  if (!text.includes('"sessions"')) throw new ImportError(t('importing.errors.otherJson'));

  try {
    return exported.parse(JSON.parse(text));
  } catch (error) {
    const fault = error instanceof SyntaxError ? 'brokenJson' : 'otherJson';
    throw new ImportError(t(`importing.errors.${fault}`), { cause: error });
  }
}

/** An export lists its choices oldest first, so the latest name and note stand. */
async function readLifts(choices: unknown[]): Promise<Library> {
  const library: Library = { routines: [], ownLifts: {}, liftNotes: {} };
  const pause = createPacer();
  for (const choice of choices) {
    await pause(0);
    if (!isKnownChoice(choice)) continue;
    if (choice.kind === 'save_own_lift') library.ownLifts[choice.liftId] = choice;
    if (choice.kind === 'note_lift') library.liftNotes[choice.liftId] = choice.note;
  }
  return library;
}

function damaged(what: 'session' | 'routine', index: number): LeftOutRow {
  const name = t(`importing.leftOut.${what}`, { number: index + 1 });
  return { number: null, name, fault: { kind: 'damaged' } };
}

export async function readRungJson(text: string, onProgress?: OnProgress): Promise<FileContents> {
  const { sessions, choices, routines } = parse(text);
  requireFewEnough('sessions', sessions.length);
  requireFewEnough('choices', choices.length);

  const library = await readLifts(choices);
  const workouts: Workout[] = [];
  const unreadable: LeftOutRow[] = [];

  for (const [index, record] of routines.slice(0, MOST_ROUTINES_KEPT).entries()) {
    const routine = routineSchema.safeParse(record).data;
    if (routine && !sizeProblemOf(routine.lifts)) library.routines.push(routine);
    else unreadable.push(damaged('routine', index));
  }

  const pause = createPacer(onProgress);
  for (const [index, session] of sessions.entries()) {
    const isKnown = isKnownSession(session);
    if (isKnown) workouts.push(workoutOf(session, library));
    else unreadable.push(damaged('session', index));
    await pause(isKnown ? logsOf(session).length : 1, index / sessions.length);
  }
  return { source: 'rung', workouts, library, unreadable, restAndNoteRows: 0 };
}
