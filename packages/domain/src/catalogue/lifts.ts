import { COMPLEXES } from './complexes.ts';
import { BALLISTICS } from './exercises/ballistics.ts';
import { GET_UPS } from './exercises/getUps.ts';
import { HINGES } from './exercises/hinges.ts';
import { PULLS } from './exercises/pulls.ts';
import { PUSHES } from './exercises/pushes.ts';
import { SQUATS_AND_LUNGES } from './exercises/squats.ts';
import { CARRIES_AND_TRUNK } from './exercises/trunk.ts';
import type { ComplexId, ExerciseId, LiftId } from './ids.ts';
import type { Exercise, Lift } from './lift.ts';

export const EXERCISES: Record<ExerciseId, Exercise> = {
  ...HINGES,
  ...BALLISTICS,
  ...SQUATS_AND_LUNGES,
  ...PUSHES,
  ...PULLS,
  ...CARRIES_AND_TRUNK,
  ...GET_UPS,
};

export const LIFTS: Record<LiftId, Lift> = { ...EXERCISES, ...COMPLEXES };

export function isComplex(liftId: LiftId): liftId is ComplexId {
  return LIFTS[liftId].pattern === 'complex';
}

/** The exercises that one set of the lift is made of. */
export function movementsOf(liftId: LiftId): [ExerciseId, ...ExerciseId[]] {
  return isComplex(liftId) ? COMPLEXES[liftId].movements : [liftId];
}

/** The lift, then each easier variant in turn. */
export function variantsOf(liftId: LiftId): LiftId[] {
  const { easier } = LIFTS[liftId];
  return easier ? [liftId, ...variantsOf(easier)] : [liftId];
}

/** The rules read a timed lift's seconds as reps, five at a time. */
export function repStepOf(liftId: LiftId): number {
  return LIFTS[liftId].measure === 'seconds' ? 5 : 1;
}

const SLOW_PATTERNS: Lift['pattern'][] = ['hinge', 'squat', 'lunge', 'push', 'pull'];

/** Presses and squats that are thrown with the legs. */
export const QUICK_LIFTS: LiftId[] = ['push-press', 'jerk', 'long-cycle', 'thruster', 'jump-squat'];

/** A lift that ends when strength runs out, and not when speed or form does. */
export function isSlowLift(liftId: LiftId): boolean {
  return SLOW_PATTERNS.includes(LIFTS[liftId].pattern) && !QUICK_LIFTS.includes(liftId);
}
