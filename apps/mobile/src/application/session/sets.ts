import {
  isInSlot,
  isWorkingSet,
  repsAndSeconds,
  type ExerciseId,
  type Session,
  type SetLog,
  type Slot,
} from '@rung/domain';
import type { SessionProgress } from '@/types/session';
import type { UserContext } from '../context';
import { agendaLift } from './agenda';
import { changeLogs, nextLogAt, requireOpen, updateProgress } from './open';
import { freeRounds } from './rounds';
import { restAfterRound } from './timers';

/** What the user says of a set. A null effort makes it a warm-up. */
export type SetEntry = { amount: number; loadKg: number; effort: SetLog['effort'] };

/** How a set was tracked. */
export type SetOrigin = Pick<SetLog, 'method' | 'video'> & Pick<SessionProgress, 'feedback'>;

const BY_HAND: SetOrigin = { method: 'manual', video: null, feedback: null };

/** A warm-up shares its round with the set after it, so as a working set it needs one of its own. */
function roundAsWorkingSet(
  session: Session,
  { id, liftId, exerciseId, side, round }: SetLog,
): number {
  const others = session.sets.filter(
    set =>
      set.id !== id && set.liftId === liftId && set.exerciseId === exerciseId && set.side === side,
  );
  const isTaken = others.some(set => isWorkingSet(set) && set.round === round);
  return isTaken ? Math.min(...freeRounds(session, liftId, others, 1)) : round;
}

export function correctedSet(
  session: Session,
  set: SetLog,
  { amount, loadKg, effort }: SetEntry,
): SetLog {
  const round = effort === null ? set.round : roundAsWorkingSet(session, set);
  return { ...set, ...repsAndSeconds(set.liftId, amount), round, loadKg, effort };
}

/** Logs the same entry in each slot: one set, or left and right at once. */
export function logSets(
  context: UserContext,
  exerciseId: ExerciseId,
  slots: Slot[],
  { amount, loadKg, effort }: SetEntry,
  { method, video, feedback } = BY_HAND,
): void {
  const logged = agendaLift(requireOpen(context), exerciseId).sets.filter(isWorkingSet);
  // Two fingers can pick two efforts at once.
  const emptySlots = slots.filter(slot => !logged.some(set => isInSlot(set, slot)));
  const loggedAt = nextLogAt(context);
  const sets = emptySlots.map((slot, index): SetLog => ({
    id: context.services.newId(),
    liftId: exerciseId,
    exerciseId,
    ...slot,
    method,
    video,
    ...repsAndSeconds(exerciseId, amount),
    loadKg,
    effort,
    loggedAt: loggedAt + index,
  }));
  changeLogs(context, { sets });

  const [next] = agendaLift(requireOpen(context), exerciseId).nextSlots;
  const isRoundComplete = slots.every(({ round }) => round !== next?.round);
  updateProgress(context, { pickedLiftId: exerciseId, timer: null, feedback });
  if (isRoundComplete) restAfterRound(context, exerciseId);
}
