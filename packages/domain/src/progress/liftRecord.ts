import { daysBetween, type LocalDate } from '../calendar.ts';
import { entriesOf, type ByLift } from '../catalogue/byLift.ts';
import type { Outcome } from '../coach/decide.ts';
import type { Position } from '../coach/position.ts';
import {
  compare,
  isBetterSet,
  type BestSet,
  type Performance,
  type Verdict,
} from './performance.ts';
import type { TimedResult } from './timedResults.ts';

/** `earlierReps` is the record that it beat, or 0 if it was the first. */
export type TimedBest = TimedResult & {
  date: LocalDate;
  earlierReps: number;
  isEqualled?: boolean;
};

/** What the coach remembers of one lift, so that no screen has to search the history for it. */
export type LiftRecord = {
  /** The latest sessions of any kind, oldest first. */
  recent: Performance[];
  /** The latest sessions that were on the plan and not reduced, oldest first. */
  recentFull: Performance[];
  best: BestSet & { date: LocalDate };
  /** By load in kg: the latest target with it that did not end in a back-off. */
  heldAt: Record<number, Position>;
  /** The most reps in a time, one for each load and length. */
  timedBests: TimedBest[];
};

const RECENT_SESSIONS = 3;
const SESSIONS_IN_TREND = 5;
const LONGEST_GAP_IN_TREND_DAYS = 56;
export const SESSIONS_FOR_VERDICT = 3;

export function timedBestOf(
  record: LiftRecord | undefined,
  loadKg: number,
  seconds: number,
): TimedBest | undefined {
  return record?.timedBests.find(best => best.loadKg === loadKg && best.seconds === seconds);
}

function mergeTimedBests(earlier: LiftRecord, later: LiftRecord): TimedBest[] {
  const repsIn = (record: LiftRecord, { loadKg, seconds }: TimedBest): number =>
    timedBestOf(record, loadKg, seconds)?.reps ?? 0;
  return [
    ...earlier.timedBests
      .filter(best => best.reps >= repsIn(later, best))
      .map(best => (best.reps === repsIn(later, best) ? { ...best, isEqualled: true } : best)),
    ...later.timedBests
      .filter(best => best.reps > repsIn(earlier, best))
      .map(best => ({ ...best, earlierReps: Math.max(best.earlierReps, repsIn(earlier, best)) })),
  ];
}

function mergeRecord(earlier: LiftRecord, later: LiftRecord): LiftRecord {
  return {
    recent: earlier.recent.concat(later.recent).slice(-RECENT_SESSIONS),
    recentFull: earlier.recentFull.concat(later.recentFull).slice(-SESSIONS_IN_TREND),
    best: isBetterSet(later.best, earlier.best) ? later.best : earlier.best,
    heldAt: { ...earlier.heldAt, ...later.heldAt },
    timedBests: mergeTimedBests(earlier, later),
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
export function recordOf(performance: Performance, outcome: Outcome | null): LiftRecord {
  const { date, loadKg, timedResults } = performance;
  // Minutes of reps on end are not a set to compare with ordinary ones.
  if (timedResults) {
    const timedBests = timedResults.map(result => ({ ...result, date, earlierReps: 0 }));
    return {
      recent: [],
      recentFull: [],
      best: { amount: 0, loadKg, date },
      heldAt: {},
      timedBests,
    };
  }

  const isFull = outcome !== null && !outcome.isReduced;
  const isHeld =
    isFull && outcome.decision !== 'back_off' && performance.loadKg >= outcome.prescribed.loadKg;
  return {
    recent: [performance],
    recentFull: isFull ? [performance] : [],
    best: { ...performance.best, date: performance.date },
    heldAt: isHeld ? { [outcome.prescribed.loadKg]: outcome.prescribed } : {},
    timedBests: [],
  };
}

/** The latest full sessions, without those from before a long time away from the lift. */
export function sessionsInTrend({ recentFull }: LiftRecord): Performance[] {
  const lastBeforeGap = recentFull.findLastIndex(({ date }, index) => {
    const next = recentFull[index + 1];
    return next !== undefined && daysBetween(date, next.date) > LONGEST_GAP_IN_TREND_DAYS;
  });
  return recentFull.slice(lastBeforeGap + 1);
}

export function trendVerdict(record: LiftRecord): Verdict | 'too_early' {
  const sessions = sessionsInTrend(record);
  const first = sessions[0];
  const latest = sessions.at(-1);
  return first && latest && sessions.length >= SESSIONS_FOR_VERDICT
    ? compare(first, latest)
    : 'too_early';
}

/** Whether the lift's latest session beat every one before it. A first session beats nothing. */
export function isNewBest(record: LiftRecord | undefined, { best, date }: Performance): boolean {
  const earlier = record?.recent.slice(0, -1) ?? [];
  return (
    record?.best.date === date &&
    earlier.length > 0 &&
    earlier.every(other => isBetterSet(best, other.best))
  );
}
