import type { Goal, Level } from '../profile.ts';
import type { LiftId } from './ids.ts';

export const EQUIPMENT = ['kb', 'kb_bodyweight', 'kb_barbell'] as const;
export type Equipment = (typeof EQUIPMENT)[number];

type MainLift = {
  lift: LiftId;
  /** Takes over on days B and C. Day A never changes, so the retest measures lifts still trained. */
  later?: { lift: LiftId; fromWeek: number };
};

/** One program's outline, from which it is built at each number of days a week. */
export type Family = {
  id: string;
  title: string;
  summary: string;
  level: Level;
  goal: Goal;
  weeks: number;
  equipment: Equipment;
  needsPair?: true;
  mainLifts: MainLift[];
  /** Each focus lasts from its week until the next. */
  focusFromWeek: { 1: string } & Record<number, string>;
};
