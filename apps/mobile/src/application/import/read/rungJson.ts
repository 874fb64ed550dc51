import { isKnownChoice, isKnownSession } from '@rung/contract';
import {
  durationOf,
  entriesOf,
  INITIAL_COACH_STATE,
  isComplex,
  isRatedSet,
  isWorkingSet,
  liftName,
  logsOf,
  replay,
  type CardioLog,
  type LiftNames,
  type Session,
  type SetLog,
} from '@rung/domain';
import { z } from 'zod';
import { t } from '@/i18n';
import type { FileContents, FileRow, Workout } from '@/types/import';
import { ImportError } from '../importError';
import { requireFewEnoughSessions } from '../limits';
import { createPacer, type OnProgress } from '../pacer';

const exported = z.object({
  sessions: z.array(z.unknown()),
  choices: z.array(z.unknown()).default([]),
});

function rowOfSet(set: SetLog, names: LiftNames): FileRow {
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
    rows: [...session.sets.map(set => rowOfSet(set, names)), ...session.cardio.map(rowOfCardio)],
  };
}

function parse(text: string): z.output<typeof exported> {
  try {
    return exported.parse(JSON.parse(text));
  } catch (error) {
    const fault = error instanceof SyntaxError ? 'brokenJson' : 'otherJson';
    throw new ImportError(t(`importing.errors.${fault}`), { cause: error });
  }
}

export async function readRungJson(text: string, onProgress?: OnProgress): Promise<FileContents> {
  const { sessions, choices } = parse(text);
  requireFewEnoughSessions(sessions.length);
  const aboutLifts = choices
    .filter(isKnownChoice)
    .filter(({ kind }) => kind === 'save_own_lift' || kind === 'note_lift');
  const { coach } = replay(INITIAL_COACH_STATE, aboutLifts);
  const contents: FileContents = {
    source: 'rung',
    workouts: [],
    liftNotes: new Map(entriesOf(coach.liftNotes).map(([id, note]) => [liftName(coach, id), note])),
    unreadable: [],
    restAndNoteRows: 0,
  };

  const pause = createPacer(onProgress);
  for (const [index, session] of sessions.entries()) {
    const isKnown = isKnownSession(session);
    if (isKnown) {
      contents.workouts.push(workoutOf(session, coach));
    } else {
      const name = t('importing.leftOut.session', { number: index + 1 });
      contents.unreadable.push({ number: null, name, fault: { kind: 'unknown_session' } });
    }
    await pause(isKnown ? logsOf(session).length : 1, index / sessions.length);
  }
  return contents;
}
