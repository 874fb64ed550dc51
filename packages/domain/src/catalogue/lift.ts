import type { Level } from '../profile.ts';
import type { CatalogueLiftId, ExerciseId } from './ids.ts';

/** Only a user's own lift can be `other`. */
export const PATTERNS = [
  'hinge',
  'ballistic',
  'squat',
  'lunge',
  'push',
  'pull',
  'carry',
  'trunk',
  'get-up',
  'other',
] as const;
export type Pattern = (typeof PATTERNS)[number];

export const MEASURES = ['reps', 'seconds'] as const;

export const BODY_AREAS = [
  'shoulder',
  'elbow',
  'wrist',
  'upper-back',
  'lower-back',
  'hip',
  'knee',
  'ankle',
] as const;
export type BodyArea = (typeof BODY_AREAS)[number];

export type BellClass = 'lightest' | 'light' | 'medium' | 'heavy';

export type CountedMovement = 'squat' | 'press' | 'row' | 'swing' | 'snatch';

export type Range = { start: number; top: number };

type LiftBasics = {
  name: string;
  /** The sets in one round: a one-sided lift is done left, then right. */
  sides: 1 | 2;
  measure: (typeof MEASURES)[number];
  /** For one side, and in a complex for each movement. */
  range: Range;
  /** A `weight` is a dumbbell or a machine. */
  loadClass: BellClass | 'bodyweight' | 'barbell' | 'weight';
  needsPair?: true;
  needsPullUpBar?: true;
  easier?: CatalogueLiftId;
};

export type Exercise = LiftBasics & {
  pattern: Pattern;
  /** What the exercise loads. */
  areas: readonly BodyArea[];
  /** The movement that a camera can count, if any. */
  counter?: CountedMovement;
  setUp: string;
  cues: string[];
  fault: string;
};

/** Several exercises done as one set, without putting the bell down. */
export type Complex = LiftBasics & {
  pattern: 'complex';
  level: Level;
  movements: [ExerciseId, ...ExerciseId[]];
  /** Each movement's reps for one rep of the target, where they differ. */
  repsOfMovements?: number[];
  roundS: number;
};

/** Anything that a program can prescribe. */
export type Lift = Exercise | Complex;

// A user can rename their own lift, so the name is not among the facts that an id stands for.
export type ExerciseFacts = Omit<Exercise, 'name'>;
export type LiftFacts = ExerciseFacts | Omit<Complex, 'name'>;
