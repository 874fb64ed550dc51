import { ownLiftIdOf } from '@rung/domain';
import { aChoice, anId, aSession, aTarget, setsFor } from './builders';

/** The choice that creates one: by default a push with one bell, done a side at a time. */
export function anOwnLift(name = 'Z press', kind = {}) {
  const liftId = ownLiftIdOf(
    { pattern: 'push', sides: 2, measure: 'reps', implement: 'bell', ...kind },
    anId(),
  );
  return aChoice('save_own_lift', { liftId, name, isArchived: false });
}

export function changed({ liftId, name, isArchived }, changes) {
  return aChoice('save_own_lift', { liftId, name, isArchived, ...changes });
}

/** 2 × 5 with 12 kg, off the plan. */
export function aFreeSessionOf(liftId, how = {}, changes = {}) {
  return aSession({ sets: setsFor(aTarget({ liftId }), how), ...changes });
}
