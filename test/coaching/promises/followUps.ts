import { variantsOf } from '@rung/domain';
import { isDeepStrictEqual } from 'node:util';
import { casesOf } from '../lifters';

export const decided = ({ report }, decision) =>
  report.lifts.filter(lift => lift.outcome && (!decision || lift.outcome.decision === decision));

/** The next session's target in a lift's place, unless an offer or a break came between. */
export function nextPrescribed({ steps }, index, { liftId, outcome }) {
  for (let later = index + 1; later < steps.length; later += 1) {
    if (steps[later - 1].taken.length > 0 || steps[later].afterBreak) return null;
    const { targets, session } = steps[later];
    const isVariant = planned =>
      outcome.change === 'easier_variant' &&
      planned.programLiftId === outcome.programLiftId &&
      variantsOf(liftId).includes(planned.liftId);
    const onLadder = targets.filter(planned => !planned.skipsLadder);
    // Routines can have one lift on several ladders, and a decision is about the one that was trained.
    const isSame = planned =>
      planned.liftId === liftId &&
      (!session.routine || isDeepStrictEqual(planned.ranges, outcome.next.ranges));
    const target = onLadder.find(isSame) ?? onLadder.find(isVariant);
    if (target) return { ...target, inSessions: later - index };
    if (session.sets.some(set => set.liftId === liftId)) return null;
  }
  return null;
}

/** Finds decisions of one kind whose next prescription is wrong. `isWrong` also gets the steps between. */
export function followUps(walks, decision, isWrong) {
  return casesOf(walks, (step, walk, index) =>
    decided(step, decision)
      .map(lift => ({ lift, next: nextPrescribed(walk, index, lift) }))
      .filter(
        ({ lift, next }) =>
          next && isWrong(lift, next, walk.steps.slice(index + 1, index + next.inSessions)),
      ),
  );
}
