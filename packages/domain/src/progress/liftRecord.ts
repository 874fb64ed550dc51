import type { LocalDate } from '../calendar.ts';
import { entriesOf, type ByLift } from '../catalogue/byLift.ts';
import {
  compare,
  isBetterSet,
  type BestSet,
  type Performance,
  type Verdict,
} from './performance.ts';

/** What the coach remembers of one lift, so that no screen has to search the history for it. */
export type LiftRecord = {
  /** The latest sessions of any kind, oldest first. */
  recent: Performance[];
  /** The latest sessions that were on the plan and not reduced, oldest first. */
  recentFull: Performance[];
  best: BestSet & { date: LocalDate };
};

const RECENT_SESSIONS = 3;
const SESSIONS_IN_TREND = 5;
export const SESSIONS_FOR_VERDICT = 3;

function mergeRecord(earlier: LiftRecord, later: LiftRecord): LiftRecord {
  return {
    recent: earlier.recent.concat(later.recent).slice(-RECENT_SESSIONS),
    recentFull: earlier.recentFull.concat(later.recentFull).slice(-SESSIONS_IN_TREND),
    best: isBetterSet(later.best, earlier.best) ? later.best : earlier.best,
  };
}

/** The records of two stretches of history, one straight after the other. */
export function mergeRecords(
  earlier: ByLift<LiftRecord>,
  later: ByLift<LiftRecord>,
): ByLift<LiftRecord> {
  const merged = { ...earlier };
  for (const [liftId, record] of entriesOf(later)) {
    const before = earlier[liftId];
    merged[liftId] = before ? mergeRecord(before, record) : record;
  }
  return merged;
}

/** The record of a single session. */
export function recordOf(performance: Performance, isFull: boolean): LiftRecord {
  return {
    recent: [performance],
    recentFull: isFull ? [performance] : [],
    best: { ...performance.best, date: performance.date },
  };
}

export function trendVerdict({ recentFull }: LiftRecord): Verdict | 'too_early' {
  const first = recentFull[0];
  const latest = recentFull.at(-1);
  return first && latest && recentFull.length >= SESSIONS_FOR_VERDICT
    ? compare(first, latest)
    : 'too_early';
}
