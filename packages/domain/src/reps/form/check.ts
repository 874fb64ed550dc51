import { clamp } from '../../numbers.ts';
import type { Rep } from '../rep.ts';

/** One thing that can be wrong with a rep. */
export type FormCheck = {
  /** Null when the view cannot show it. */
  measure: (rep: Rep, set: readonly Rep[]) => number | null;
  /** The measure up to which nothing is lost, and the one at which all of `points` are. */
  good: number;
  poor: number;
  points: number;
  cause: string;
  /** Completes "Rep 2 …" and "Reps 2 and 3 …". */
  finding: string;
  /** Completes "…, so …". */
  advice: string;
  praise: string;
};

/** Null when the view cannot show it. */
export function pointsLost(check: FormCheck, rep: Rep, set: readonly Rep[]): number | null {
  const { measure, good, poor, points } = check;
  const value = measure(rep, set);
  return value === null ? null : points * clamp((value - good) / (poor - good), 0, 1);
}

/** A smaller loss is within what a pose model gets wrong, so it is not named. */
export const NAMED_LOSS = 5;
