// Stored sessions refer to lifts by these ids, so an id is never renamed or removed.

export const EXERCISE_IDS = [
  'glute-bridge',
  'single-leg-bridge',
  'hip-hinge',
  'deadlift',
  'single-leg-deadlift',
  'barbell-romanian-deadlift',
  'dead-stop-swing',
  'two-hand-swing',
  'one-arm-swing',
  'hand-to-hand-swing',
  'clean',
  'high-pull',
  'half-snatch',
  'snatch',
  'double-swing',
  'double-clean',
  'bodyweight-squat',
  'goblet-squat',
  'rack-squat',
  'overhead-squat',
  'jump-squat',
  'single-leg-squat',
  'double-front-squat',
  'barbell-front-squat',
  'bodyweight-lunge',
  'split-squat',
  'reverse-lunge',
  'side-lunge',
  'incline-push-up',
  'push-up',
  'pike-push-up',
  'floor-press',
  'two-hand-press',
  'press',
  'push-press',
  'jerk',
  'clean-and-press',
  'long-cycle',
  'bottom-up-press',
  'thruster',
  'double-press',
  'double-clean-and-press',
  'barbell-press',
  'prone-y-raise',
  'two-hand-row',
  'one-arm-row',
  'paused-row',
  'barbell-row',
  'negative-pull-up',
  'pull-up',
  'suitcase-carry',
  'farmer-carry',
  'rack-carry',
  'overhead-carry',
  'dead-bug',
  'plank',
  'side-plank',
  'halo',
  'windmill',
  'unloaded-get-up',
  'half-get-up',
  'get-up',
] as const;

const COMPLEX_IDS = [
  'doorstep',
  'garden-path',
  'staircase',
  'towpath',
  'switchback',
  'ridge-line',
  'high-pass',
  'two-abreast',
  'footbridge',
  'drawbridge',
] as const;

export const LIFT_IDS = [...EXERCISE_IDS, ...COMPLEX_IDS] as const;

export type CatalogueExerciseId = (typeof EXERCISE_IDS)[number];
export type ComplexId = (typeof COMPLEX_IDS)[number];
export type CatalogueLiftId = CatalogueExerciseId | ComplexId;

/** A lift that a user made. See `ownLifts/kind.ts` for what follows the prefix. */
export type OwnLiftId = `own:${string}`;

export type ExerciseId = CatalogueExerciseId | OwnLiftId;
export type LiftId = ExerciseId | ComplexId;

export function isOwnLift(liftId: string): liftId is OwnLiftId {
  return liftId.startsWith('own:');
}
