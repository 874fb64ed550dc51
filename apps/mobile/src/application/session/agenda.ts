import {
  isComplex,
  isInSlot,
  isWorkingSet,
  liftOf,
  loggedRoundsOf,
  prescribedSlots,
  sidesOf,
  targetOf,
  type LiftId,
  type SetLog,
  type Slot,
  type Target,
} from '@rung/domain';
import type { OpenSession } from '@/types/session';
import { liftsWithUnloggedWork, workTimer } from './unlogged';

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
  /** Rounds of a complex that are done, and whose reps are not confirmed yet. */
  timedRounds: number;
  isSkipped: boolean;
};

/** A round of a complex is timed whole, so any one of its sets shows that it was done. */
function isDone(slot: Slot, sets: SetLog[]): boolean {
  return sets.some(set => (isComplex(set.liftId) ? set.round === slot.round : isInSlot(set, slot)));
}

function extraSlots(liftId: LiftId, target: Target | null, sets: SetLog[]): Slot[] {
  const plannedRounds = target ? loggedRoundsOf(target) : 0;
  const round = Math.max(plannedRounds + 1, ...sets.map(set => set.round));
  const slotsOf = (number: number): Slot[] =>
    sidesOf(liftId).map(side => ({ round: number, side }));
  const unfinished = slotsOf(round).filter(slot => !isDone(slot, sets));
  return unfinished.length > 0 ? unfinished : slotsOf(round + 1);
}

export function agendaLift({ session, progress }: OpenSession, liftId: LiftId): AgendaLift {
  const target = targetOf(session, liftId);
  const sets = session.sets.filter(set => set.liftId === liftId);
  const working = sets.filter(isWorkingSet);
  const prescribed = target ? prescribedSlots(target, working, session.cardio) : [];
  const openSlots = prescribed.filter(slot => !isDone(slot, working));
  const nextSlots =
    openSlots.length > 0
      ? openSlots.filter(({ round }) => round === openSlots[0]?.round)
      : extraSlots(liftId, target, working);
  return {
    liftId,
    target,
    sets,
    openSlots,
    nextSlots,
    timedRounds: progress.complexRounds[liftId] ?? 0,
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

/** A complex's reps are due after its last round, and before the user turns to anything else. */
export function awaitsReps(
  { liftId, target, openSlots, timedRounds }: AgendaLift,
  { progress }: OpenSession,
): boolean {
  if (timedRounds === 0) return false;
  const isTargetMet = target !== null && timedRounds * liftOf(liftId).sides >= openSlots.length;
  return isTargetMet || progress.pickedLiftId !== liftId;
}

/**
 * A lift with work that is not logged yet, or else the one that the user picked, or else the first
 * with sets left. Null when all are done.
 */
export function currentLift(agenda: AgendaLift[], open: OpenSession): AgendaLift | null {
  return (
    agenda.find(({ liftId }) => liftId === workTimer(open)?.liftId) ??
    agenda.find(lift => awaitsReps(lift, open)) ??
    agenda.find(({ liftId }) => liftId === open.progress.pickedLiftId) ??
    agenda.find(isToDo) ??
    null
  );
}
