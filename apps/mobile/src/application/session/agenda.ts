import {
  isInSlot,
  isWorkingSet,
  prescribedSlots,
  sidesOf,
  targetOf,
  type LiftId,
  type SetLog,
  type Slot,
  type Target,
} from '@rung/domain';
import type { OpenSession } from '@/types/session';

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
  isSkipped: boolean;
};

function extraSlots(liftId: LiftId, target: Target | null, sets: SetLog[]): Slot[] {
  const plannedRounds = target?.rounds ?? 0;
  const round = Math.max(plannedRounds + 1, ...sets.map(set => set.round));
  const slotsOf = (number: number): Slot[] =>
    sidesOf(liftId).map(side => ({ round: number, side }));
  const unfinished = slotsOf(round).filter(slot => !sets.some(set => isInSlot(set, slot)));
  return unfinished.length > 0 ? unfinished : slotsOf(round + 1);
}

export function agendaLift({ session, progress }: OpenSession, liftId: LiftId): AgendaLift {
  const target = targetOf(session, liftId);
  const sets = session.sets.filter(set => set.liftId === liftId);
  const working = sets.filter(isWorkingSet);
  const prescribed = target ? prescribedSlots(target, working, session.cardio) : [];
  const openSlots = prescribed.filter(slot => !working.some(set => isInSlot(set, slot)));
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
  ]);
  return [...liftIds].map(liftId => agendaLift(open, liftId));
}

export function isToDo({ openSlots, isSkipped }: AgendaLift): boolean {
  return openSlots.length > 0 && !isSkipped;
}

/** Begun but not completed, so that its missing sets would count as no reps. */
export function isPartway({ openSlots, sets }: AgendaLift): boolean {
  return openSlots.length > 0 && sets.some(isWorkingSet);
}

/** The lift that the user picked, or else the first with sets left. Null when all are done. */
export function currentLift(agenda: AgendaLift[], { progress }: OpenSession): AgendaLift | null {
  return (
    agenda.find(({ liftId }) => liftId === progress.pickedLiftId) ?? agenda.find(isToDo) ?? null
  );
}
