import type { Instant, LocalDate } from '../calendar.ts';
import type { LiftId } from '../catalogue/ids.ts';
import { BLANK_PROFILE, type Profile } from '../profile.ts';
import type { LiftRecord } from '../progress/liftRecord.ts';
import type { Performance } from '../progress/performance.ts';
import type { Position } from './position.ts';

export type ByLift<Value> = Partial<Record<LiftId, Value>>;

export type Enrollment = {
  id: string;
  programId: string;
  /** The first day neither completed nor skipped. */
  nextDayIndex: number;
  lastSessionDate: LocalDate | null;
  /** The "before" of the retest. */
  firstPerformances: ByLift<Performance>;
};

type RatedSession = { date: LocalDate; reps: number; volumeKg: number; effort: number };

/** Everything that the history comes to. Its size depends on the lifts trained, not on the years. */
export type Coach = {
  profile: Profile;
  enrollment: Enrollment | null;
  /** The program last taken through to its retest. */
  completedProgramId: string | null;
  positions: ByLift<Position>;
  /** Lifts that proved too hard, whose easier variants stand in. */
  shelvedLifts: LiftId[];
  records: ByLift<LiftRecord>;
  lastRated: RatedSession | null;
  lastSessionDate: LocalDate | null;
  lastLiftingDate: LocalDate | null;
  easedBackDate: LocalDate | null;
  /** It opens by itself once for each account, after the first session. */
  hasSeenPaywall: boolean;
  lastEntryAt: Instant;
};

export const NEW_COACH: Coach = {
  profile: BLANK_PROFILE,
  enrollment: null,
  completedProgramId: null,
  positions: {},
  shelvedLifts: [],
  records: {},
  lastRated: null,
  lastSessionDate: null,
  lastLiftingDate: null,
  easedBackDate: null,
  hasSeenPaywall: false,
  lastEntryAt: 0,
};

/** Where a new entry goes in the history: after all the others, even if the clock says otherwise. */
export function nextEntryAt({ lastEntryAt }: Coach, now: Instant): Instant {
  return Math.max(now, lastEntryAt + 1);
}
