import { factsOfOwnLift, type Implement } from '../ownLifts/kind.ts';
import { COMPLEXES } from './complexes.ts';
import { BALLISTICS } from './exercises/ballistics.ts';
import { GET_UPS } from './exercises/getUps.ts';
import { HINGES } from './exercises/hinges.ts';
import { PULLS } from './exercises/pulls.ts';
import { PUSHES } from './exercises/pushes.ts';
import { SQUATS_AND_LUNGES } from './exercises/squats.ts';
import { CARRIES_AND_TRUNK } from './exercises/trunk.ts';
import {
  isOwnLift,
  type CatalogueExerciseId,
  type CatalogueLiftId,
  type ComplexId,
  type ExerciseId,
  type LiftId,
} from './ids.ts';
import type { Exercise, ExerciseFacts, Lift, LiftFacts } from './lift.ts';

export const EXERCISES: Record<CatalogueExerciseId, Exercise> = {
  ...HINGES,
  ...BALLISTICS,
  ...SQUATS_AND_LUNGES,
  ...PUSHES,
  ...PULLS,
  ...CARRIES_AND_TRUNK,
  ...GET_UPS,
};

export const LIFTS: Record<CatalogueLiftId, Lift> = { ...EXERCISES, ...COMPLEXES };

/** Of the catalogue's lifts and the user's own alike. `liftName` gives the name. */
export function liftOf(liftId: LiftId): LiftFacts {
  return isOwnLift(liftId) ? factsOfOwnLift(liftId) : LIFTS[liftId];
}

export function exerciseOf(exerciseId: ExerciseId): ExerciseFacts {
  return isOwnLift(exerciseId) ? factsOfOwnLift(exerciseId) : EXERCISES[exerciseId];
}

export function implementOf(liftId: LiftId): Implement {
  const { loadClass, needsPair } = liftOf(liftId);
  if (loadClass === 'bodyweight' || loadClass === 'barbell' || loadClass === 'weight') {
    return loadClass;
  }
  return needsPair ? 'pair' : 'bell';
}

export function isComplex(liftId: LiftId): liftId is ComplexId {
  return liftId in COMPLEXES;
}

/** The exercises that one set of the lift is made of. */
export function movementsOf(liftId: LiftId): [ExerciseId, ...ExerciseId[]] {
  return isComplex(liftId) ? COMPLEXES[liftId].movements : [liftId];
}

/** The lift, then each easier variant in turn. */
export function variantsOf(liftId: LiftId): LiftId[] {
  const { easier } = liftOf(liftId);
  return easier ? [liftId, ...variantsOf(easier)] : [liftId];
}

/** The rules read a timed lift's seconds as reps, five at a time. */
export function repStepOf(liftId: LiftId): number {
  return liftOf(liftId).measure === 'seconds' ? 5 : 1;
}

const SLOW_PATTERNS: Lift['pattern'][] = ['hinge', 'squat', 'lunge', 'push', 'pull'];

/** Presses and squats that are thrown with the legs. */
export const QUICK_LIFTS: LiftId[] = ['push-press', 'jerk', 'long-cycle', 'thruster', 'jump-squat'];

/** A lift that ends when strength runs out, and not when speed or form does. */
export function isSlowLift(liftId: LiftId): boolean {
  const { pattern, measure } = liftOf(liftId);
  return measure === 'reps' && SLOW_PATTERNS.includes(pattern) && !QUICK_LIFTS.includes(liftId);
}
