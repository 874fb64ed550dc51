import type { Level } from '../profile.ts';
import type { ExerciseId, LiftId } from './ids.ts';

type Pattern =
  'hinge' | 'ballistic' | 'squat' | 'lunge' | 'push' | 'pull' | 'carry' | 'trunk' | 'get-up';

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
  measure: 'reps' | 'seconds';
  /** For one side, and in a complex for each movement. */
  range: Range;
  loadClass: BellClass | 'bodyweight' | 'barbell';
  needsPair?: true;
  easier?: LiftId;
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
