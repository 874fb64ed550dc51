import type { ExerciseId, LiftId } from '../catalogue/ids.ts';
import type { BodyArea, Exercise } from '../catalogue/lift.ts';
import { exerciseOf, EXERCISES, movementsOf } from '../catalogue/lifts.ts';

/** What each drill loads. None needs a bell. */
const DRILL_AREAS = {
  march: ['hip', 'knee', 'ankle'],
  'arm-circles': ['shoulder'],
  'overhead-reach': ['shoulder', 'elbow', 'upper-back'],
  'hip-hinge': EXERCISES['hip-hinge'].areas,
  'glute-bridge': EXERCISES['glute-bridge'].areas,
  'bodyweight-squat': EXERCISES['bodyweight-squat'].areas,
  'bodyweight-lunge': EXERCISES['bodyweight-lunge'].areas,
  'dead-bug': EXERCISES['dead-bug'].areas,
} satisfies Record<string, readonly BodyArea[]>;

export type DrillId = keyof typeof DRILL_AREAS;

const DRILLS_FOR_PATTERN: Record<Exercise['pattern'], DrillId[]> = {
  hinge: ['hip-hinge'],
  ballistic: ['hip-hinge'],
  squat: ['bodyweight-squat'],
  lunge: ['bodyweight-lunge'],
  push: ['overhead-reach'],
  pull: ['arm-circles'],
  carry: ['dead-bug'],
  trunk: ['dead-bug'],
  'get-up': ['overhead-reach', 'bodyweight-lunge'],
  other: [],
};

/** Exercises that ask for something other than their pattern does. */
const DRILLS_FOR_EXERCISE: Partial<Record<ExerciseId, DrillId[]>> = {
  'half-snatch': ['hip-hinge', 'overhead-reach'],
  snatch: ['hip-hinge', 'overhead-reach'],
  'clean-and-press': ['hip-hinge', 'overhead-reach'],
  'double-clean-and-press': ['hip-hinge', 'overhead-reach'],
  'long-cycle': ['hip-hinge', 'overhead-reach'],
  windmill: ['hip-hinge', 'overhead-reach'],
  'overhead-squat': ['bodyweight-squat', 'overhead-reach'],
  thruster: ['bodyweight-squat', 'overhead-reach'],
  'overhead-carry': ['overhead-reach'],
  'incline-push-up': ['arm-circles'],
  'push-up': ['arm-circles'],
  'floor-press': ['arm-circles'],
  halo: ['arm-circles'],
};

const DRILLS_FOR_ANY_DAY: DrillId[] = ['arm-circles', 'glute-bridge'];

/** The drills that prepare for these lifts and spare what is sore, the most needed first. */
export function drillsFor(liftIds: LiftId[], painAreas: BodyArea[]): DrillId[] {
  const forLifts = liftIds
    .flatMap(movementsOf)
    .flatMap(id => DRILLS_FOR_EXERCISE[id] ?? DRILLS_FOR_PATTERN[exerciseOf(id).pattern]);
  const drills = new Set<DrillId>(['march', ...forLifts, ...DRILLS_FOR_ANY_DAY]);
  return [...drills].filter(id => !DRILL_AREAS[id].some(area => painAreas.includes(area)));
}
