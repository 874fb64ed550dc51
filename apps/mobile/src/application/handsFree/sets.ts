// A hands-free set is an ordinary set from its first rep on. It stays unrated until the user rates it.

import {
  isInSlot,
  isWorkingSet,
  repsAndSeconds,
  repShareOf,
  type LiftId,
  type Session,
  type SetLog,
  type Target,
  type WorkDone,
} from '@rung/domain';
import type { UserContext } from '../context';
import { movementSlots, newMovementSet, type MovementSlot } from '../session/complexes';
import { pickLift, skipLift } from '../session/lifts';
import { changeLogs, nextLogAt, requireOpen } from '../session/open';

/** A bell that the user changed to stays in their hand. */
export function loadInHand({ sets }: Session, target: Target): number {
  return (sets.findLast(set => set.liftId === target.liftId && isWorkingSet(set)) ?? target).loadKg;
}

function loggedIn({ sets }: Session, place: MovementSlot): SetLog | undefined {
  return sets.find(
    set =>
      set.liftId === place.liftId &&
      set.exerciseId === place.exerciseId &&
      isWorkingSet(set) &&
      isInSlot(set, place),
  );
}

/** One set for each slot and movement. Any that is logged already keeps its id. */
export function setsOfWork(
  context: UserContext,
  { step, amounts, isByCamera }: WorkDone,
): SetLog[] {
  const { session } = requireOpen(context);
  const { liftId } = step.target;
  const loadKg = loadInHand(session, step.target);
  const firstAt = nextLogAt(context);
  const places = step.slots.flatMap((slot, index) =>
    movementSlots(liftId, slot).map(place => ({
      place,
      amount: (amounts[index] ?? 0) * repShareOf(liftId, place.exerciseId),
    })),
  );

  return places.map(({ place, amount }, index) => {
    const { id, loggedAt } = loggedIn(session, place) ?? {
      id: context.services.newId(),
      loggedAt: firstAt + index,
    };
    const set = newMovementSet(id, loggedAt, place, { amount, loadKg, effort: 'unrated' });
    return isByCamera ? { ...set, method: 'camera' } : set;
  });
}

export function saveWork(context: UserContext, done: WorkDone): void {
  const { session } = requireOpen(context);
  const sets = setsOfWork(context, done);
  // A test keeps its empty sets, so that the user is asked for their reps.
  const empty = sets.filter(set => done.step.kind !== 'test' && !set.reps && !set.seconds);
  changeLogs(context, {
    sets: sets.filter(set => !empty.includes(set)),
    // A rep that was seen in the wrong hand moves, and can leave that side with none.
    removedLogIds: empty.filter(set => loggedIn(session, set)).map(({ id }) => id),
  });
}

export function unratedSets({ sets }: Session): SetLog[] {
  return sets.filter(({ effort }) => effort === 'unrated');
}

/** `amounts` has one for each set. A null load leaves each set its own. */
export type Rating = { amounts: number[]; loadKg: number | null; effort: number };

export function rateSets(
  context: UserContext,
  sets: SetLog[],
  { amounts, loadKg, effort }: Rating,
): void {
  changeLogs(context, {
    sets: sets.map((set, index) => ({
      ...set,
      ...repsAndSeconds(set.liftId, amounts[index] ?? 0),
      loadKg: loadKg ?? set.loadKg,
      effort,
    })),
  });
}

/** For a lift that the clock ran without the user. */
export function dropUnratedSets(context: UserContext, liftId: LiftId): void {
  const sets = unratedSets(requireOpen(context).session).filter(set => set.liftId === liftId);
  changeLogs(context, { removedLogIds: sets.map(({ id }) => id) });
  skipLift(context, liftId);
}

/** Removes the unrated sets of this set's round, which then comes next. */
export function reopenRound(context: UserContext, { liftId, round }: SetLog): void {
  const sets = unratedSets(requireOpen(context).session).filter(
    set => set.liftId === liftId && set.round === round,
  );
  changeLogs(context, { removedLogIds: sets.map(({ id }) => id) });
  pickLift(context, liftId);
}
