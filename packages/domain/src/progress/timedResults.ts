import type { SetLog } from '../history/session.ts';
import { amountOf } from '../history/sets.ts';
import { groupBy } from '../lists.ts';
import { sum } from '../numbers.ts';

/** What a test of as many reps as possible came to, with both sides counted together. */
export type TimedResult = { loadKg: number; seconds: number; reps: number };

/** The best attempt with each bell. A round is one attempt, and counts for its lighter bell if it had two. */
export function timedResultsOf(sets: SetLog[], seconds: number): TimedResult[] {
  const completed = sets.filter(set => amountOf(set) > 0);
  const attempts = [...groupBy(completed, set => set.round).values()].map(round => ({
    loadKg: Math.min(...round.map(set => set.loadKg)),
    reps: sum(round.map(amountOf)),
  }));
  return [...groupBy(attempts, attempt => attempt.loadKg)].map(([loadKg, withBell]) => ({
    loadKg,
    seconds,
    reps: Math.max(...withBell.map(attempt => attempt.reps)),
  }));
}
