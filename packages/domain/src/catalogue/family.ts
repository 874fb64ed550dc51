import type { CardioIntervals } from '../cardio/intervals.ts';
import type { Goal, Level } from '../profile.ts';
import type { ByLift } from './byLift.ts';
import type { ExerciseId, LiftId } from './ids.ts';
import type { Ranges } from './ranges.ts';

export const EQUIPMENT = ['kb', 'kb_bodyweight', 'kb_barbell'] as const;
export type Equipment = (typeof EQUIPMENT)[number];

export type DayPlan = {
  name: string;
  main: LiftId[];
  /** Those of the main lifts that go light on this day. */
  light?: LiftId[];
  support: LiftId[];
};

/** A run of weeks with one focus. It lasts until the next begins. */
export type Phase = {
  fromWeek: number;
  focus: string;
  purpose: string;
  /** Suits any lift at any tempo. It is for a session in which nothing else of the focus shows. */
  reminder: string;
  /** How to do these lifts in this phase: a tempo, a pause, or a thing to attend to. */
  cue?: {
    lifts: LiftId[];
    text: string;
    /** It holds for whatever lift takes the place of one of these. */
    suitsAnyLift?: true;
  };
  /** Lifts that take over on days B and C, from now on. Day A never changes, because the retest repeats it. */
  swaps?: ByLift<LiftId>;
  /** Opens day B: as many reps as possible in this time. */
  test?: { liftId: ExerciseId; seconds: number };
  /** To be done once a week, in any sport. */
  cardio?: CardioIntervals;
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
  needsPullUpBar?: true;
  /** One for each main lift. */
  ladders: ByLift<Ranges>;
  /** A week of two days has A and B. */
  days: Record<'A' | 'B' | 'C', DayPlan>;
  /** The fourth and the fifth day of a week. Left out, they are the usual ones for the level. */
  easyDays?: Record<'D' | 'E', DayPlan>;
  phases: [Phase, ...Phase[]];
};
