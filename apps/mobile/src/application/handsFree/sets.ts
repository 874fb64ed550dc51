// A hands-free set is an ordinary set from its first rep on. It stays unrated until the user rates it.

import {
  isInSlot,
  isWorkingSet,
  repShareOf,
  type Session,
  type SetLog,
  type Target,
  type WorkDone,
} from '@rung/domain';
import type { UserContext } from '../context';
import { movementSlots, newMovementSet, type MovementSlot } from '../session/complexes';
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
