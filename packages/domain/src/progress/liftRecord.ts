import type { LocalDate } from '../calendar.ts';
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
const SESSIONS_FOR_VERDICT = 3;

export function addToRecord(
  record: LiftRecord | undefined,
  performance: Performance,
  isFull: boolean,
): LiftRecord {
  const { recent = [], recentFull = [], best } = record ?? {};
  return {
    recent: [...recent, performance].slice(-RECENT_SESSIONS),
    recentFull: isFull ? [...recentFull, performance].slice(-SESSIONS_IN_TREND) : recentFull,
    best:
      best && !isBetterSet(performance.best, best)
        ? best
        : { ...performance.best, date: performance.date },
  };
}

export function trendVerdict({ recentFull }: LiftRecord): Verdict | 'too_early' {
  const first = recentFull[0];
  const latest = recentFull.at(-1);
  return first && latest && recentFull.length >= SESSIONS_FOR_VERDICT
    ? compare(first, latest)
    : 'too_early';
}
