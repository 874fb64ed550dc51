import { daysBetween, type Instant, type LocalDate } from '../calendar.ts';
import type { ByLift } from '../catalogue/byLift.ts';
import type { LiftId } from '../catalogue/ids.ts';
import { BLANK_PROFILE, type Profile } from '../profile.ts';
import type { LiftRecord } from '../progress/liftRecord.ts';
import type { Performance } from '../progress/performance.ts';
import { BASELINE_DAYS } from '../readiness/score.ts';
import { EMPTY_LIBRARY, type Library } from './library.ts';
import type { LiftState } from './liftState.ts';
import type { WeeklyReps } from './weeklyReps.ts';

export type Enrollment = {
  id: string;
  programId: string;
  /** The first day neither completed nor skipped. */
  nextDayIndex: number;
  lastSessionDate: LocalDate | null;
  /** The week in which the user last came back from a break. */
  returnedInWeek: number | null;
  weeklyReps: WeeklyReps;
  /** The "before" of the retest. */
  firstPerformances: ByLift<Performance>;
};

type RatedSession = { date: LocalDate; reps: number; volumeKg: number; effort: number };

/** When the user last eased back in after a break, and when they last did so with lighter bells. */
type EaseBack = { date: LocalDate; at: Instant; lighterAt: Instant | null };

/**
 * All that one entry of the history passes on to the next. Nothing here may remember for ever, as
 * a running count or an all-time best does: a correction would then replay every later month.
 */
export type ReplayState = {
  profile: Profile;
  enrollment: Enrollment | null;
  /** The program last taken through to its retest. */
  completedProgramId: string | null;
  /** The routines that have the training days in place of a program, the next one first. */
  routineQueue: string[];
  /** The routines done lately, the latest first. */
  routinesDone: { id: string; date: LocalDate }[];
  lifts: ByLift<LiftState>;
  /** By a program's lift, the one that the user does in its place. */
  swaps: ByLift<LiftId>;
  /** For each swap that came from an offer, the lift that has the place back in the next program. */
  beforeOffers: ByLift<LiftId>;
  withoutBellUntil: LocalDate | null;
  /** The hardest session of the latest day that had a rated one. */
  lastRated: RatedSession | null;
  lastSessionDate: LocalDate | null;
  lastLiftingDate: LocalDate | null;
  /** The same, but for sessions without a bell, which do not keep the user ready for one. */
  lastRegularLiftingDate: LocalDate | null;
  easeBack: EaseBack | null;
  /** It opens by itself once for each account, after the first session. */
  hasSeenPaywall: boolean;
  lastEntryAt: Instant;
};

/** Everything that the history comes to. Its size depends on the lifts trained, not on the years. */
export type CoachState = ReplayState & Library & { records: ByLift<LiftRecord> };

export const INITIAL_COACH_STATE: CoachState = {
  ...EMPTY_LIBRARY,
  profile: BLANK_PROFILE,
  enrollment: null,
  completedProgramId: null,
  routineQueue: [],
  routinesDone: [],
  lifts: {},
  swaps: {},
  beforeOffers: {},
  withoutBellUntil: null,
  records: {},
  lastRated: null,
  lastSessionDate: null,
  lastLiftingDate: null,
  lastRegularLiftingDate: null,
  easeBack: null,
  hasSeenPaywall: false,
  lastEntryAt: 0,
};

/** Where a new entry goes in the history: after all the others, even if the clock says otherwise. */
export function nextEntryAt({ lastEntryAt }: CoachState, now: Instant): Instant {
  return Math.max(now, lastEntryAt + 1);
}

/** The effort that counts toward today's readiness. One from long ago says nothing about today. */
export function previousEffortOn({ lastRated }: CoachState, today: LocalDate): number | null {
  return lastRated && daysBetween(lastRated.date, today) <= BASELINE_DAYS ? lastRated.effort : null;
}
