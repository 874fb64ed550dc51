import type { LiftId } from '../catalogue/ids.ts';
import type { Ranges } from '../catalogue/ranges.ts';
import type { Limit } from '../limits.ts';

export type RoutineLift = {
  liftId: LiftId;
  ranges: Ranges;
  /** The lift just before or after it, with which it takes turns. Both name each other. */
  pairedWith?: LiftId;
};

/** A session that the user wrote. Like a program's day it has ladders, and the coach adds the loads. */
export type Routine = { id: string; name: string; lifts: RoutineLift[] };

export const ROUTINE_LIMITS = {
  routines: { min: 0, max: 30 },
  nameLength: { min: 1, max: 40 },
  lifts: { min: 1, max: 12 },
  reps: { min: 1, max: 100 },
  seconds: { min: 5, max: 300 },
  rounds: { min: 1, max: 30 },
  restS: { min: 30, max: 600 },
} as const satisfies Record<string, Limit>;
