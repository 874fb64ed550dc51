import {
  countTo,
  isInSlot,
  isWorkingSet,
  loggedRoundsOf,
  prescribedSlots,
  sidesOf,
  slotsByTimedSet,
  targetOf,
  type LiftId,
  type SetLog,
  type Slot,
  type Target,
} from '@rung/domain';
import type { OpenSession } from '@/types/session';
import { liftOnTheClock, liftsWithUnloggedWork } from './unlogged';

/** One lift of the session in progress. */
export type AgendaLift = {
  liftId: LiftId;
  /** Null for a lift done off the plan. */
  target: Target | null;
  sets: SetLog[];
  /** The prescribed sets still to do. */
  openSlots: Slot[];
  /** The sets of the round that comes next, which is an extra one once the target is met. */
  nextSlots: Slot[];
  /** Sets that the clock has run, and whose reps are not confirmed yet. */
  timedSets: number;
  isSkipped: boolean;
};

function isDone(slot: Slot, sets: SetLog[]): boolean {
  return sets.some(set => isInSlot(set, slot));
}

/** The empty slots past the target: what is left of a round that is begun, then this many rounds. */
function extraSlots(liftId: LiftId, target: Target | null, sets: SetLog[], rounds: number): Slot[] {
  const plannedRounds = target ? loggedRoundsOf(target) : 0;
  const first = Math.max(plannedRounds + 1, ...sets.map(set => set.round));
  return [0, ...countTo(rounds)]
    .flatMap(later => sidesOf(liftId).map(side => ({ round: first + later, side })))
    .filter(slot => !isDone(slot, sets));
}

export function agendaLift({ session, progress }: OpenSession, liftId: LiftId): AgendaLift {
  const target = targetOf(session, liftId);
  const sets = session.sets.filter(set => set.liftId === liftId);
  const working = sets.filter(isWorkingSet);
  const prescribed = target ? prescribedSlots(target, working, session.cardio) : [];
  const openSlots = prescribed.filter(slot => !isDone(slot, working));
  const upcoming = openSlots.length > 0 ? openSlots : extraSlots(liftId, target, working, 1);
  const nextSlots = upcoming.filter(({ round }) => round === upcoming[0]?.round);
  return {
    liftId,
    target,
    sets,
    openSlots,
    nextSlots,
    timedSets: progress.timedSets[liftId] ?? 0,
    isSkipped: progress.skippedLiftIds.includes(liftId),
  };
}

export function agendaOf(open: OpenSession): AgendaLift[] {
  const { targets, sets } = open.session;
  const planned = targets.map(({ liftId }) => liftId);
  const liftIds = new Set([
    ...planned,
    ...open.progress.addedLiftIds,
    ...sets.map(({ liftId }) => liftId),
    ...liftsWithUnloggedWork(open),
  ]);
  return [...liftIds].map(liftId => agendaLift(open, liftId));
}

export function isToDo({ openSlots, isSkipped }: AgendaLift): boolean {
  return openSlots.length > 0 && !isSkipped;
}

/** Begun but not completed, so that its target cannot go up. */
export function isPartway({ openSlots, sets }: AgendaLift): boolean {
  return openSlots.length > 0 && sets.some(isWorkingSet);
}

/** Where the next sets that are timed for a lift will be logged, beginning with any unconfirmed. */
export function slotsOfTimedSets(
  { liftId, target, sets, openSlots }: AgendaLift,
  count: number,
): Slot[][] {
  const slots = [...openSlots, ...extraSlots(liftId, target, sets.filter(isWorkingSet), count)];
  return slotsByTimedSet(slots, target?.ranges.format).slice(0, count);
}

/**
 * A lift with work that is not logged yet, or else the one that the user picked, or else the first
 * with sets left. Null when all are done.
 */
export function currentLift(agenda: AgendaLift[], open: OpenSession): AgendaLift | null {
  return (
    agenda.find(({ liftId }) => liftId === liftOnTheClock(open)) ??
    agenda.find(({ timedSets }) => timedSets > 0) ??
    agenda.find(({ liftId }) => liftId === open.progress.pickedLiftId) ??
    agenda.find(isToDo) ??
    null
  );
}
