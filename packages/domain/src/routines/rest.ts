import type { Ranges } from '../catalogue/ranges.ts';
import { REST_STEP_S } from '../coach/ladder.ts';
import { clamp } from '../numbers.ts';
import { ROUTINE_LIMITS } from './routine.ts';

const MOST_CUTS = 2;

/** The user gives one rest. The top of the ladder cuts it twice, as far as the shortest rest allows. */
export function restRangeFrom(start: number): Ranges['restS'] {
  const cuts = clamp(Math.floor((start - ROUTINE_LIMITS.restS.min) / REST_STEP_S), 0, MOST_CUTS);
  return { start, floor: start - cuts * REST_STEP_S };
}
