import type { LocalDate } from '../calendar.ts';
import { compareVariations, type Variation } from '../catalogue/harder.ts';
import { testSecondsOf } from '../formats/timing.ts';
import type { SetLog, Target } from '../history/session.ts';
import { amountOf, isRatedSet, volumeOf, workingLoadOf } from '../history/sets.ts';
import { mean, sum } from '../numbers.ts';
import { timedResultsOf, type TimedResult } from './timedResults.ts';

export type BestSet = { amount: number; loadKg: number };

/** What the working sets of one lift came to in one session. */
export type Performance = {
  date: LocalDate;
  /** The working load. */
  loadKg: number;
  /** The reps or seconds of each set. */
  amounts: number[];
  /** The parts of the amounts that were logged for one side. */
  onLeft: number;
  onRight: number;
  rounds: number;
  best: BestSet;
  volumeKg: number;
  /** Null when no set was rated. */
  effort: number | null;
  /** Null for a lift done off the plan. */
  restS: number | null;
  variation?: Variation;
  /** Set when the sets were as many reps as possible in a time. */
  timedResults?: TimedResult[];
};

export type Verdict = 'improving' | 'steady' | 'eased_back';

/** Epley's estimate of the heaviest single rep. A single rep needs no estimate. */
export function estimatedMaxKg({ amount, loadKg }: BestSet): number {
  return amount <= 1 ? loadKg * amount : loadKg * (1 + amount / 30);
}

export function isBetterSet(set: BestSet, than: BestSet): boolean {
  return (estimatedMaxKg(set) - estimatedMaxKg(than) || set.amount - than.amount) > 0;
}

/** `sets` is never empty. */
export function performanceOf(sets: SetLog[], date: LocalDate, target: Target | null): Performance {
  const testSeconds = testSecondsOf(target);
  const completed = sets.filter(set => amountOf(set) > 0);
  return {
    date,
    loadKg: workingLoadOf(completed.length > 0 ? completed : sets),
    amounts: sets.map(amountOf),
    onLeft: sum(sets.filter(set => set.side === 'left').map(amountOf)),
    onRight: sum(sets.filter(set => set.side === 'right').map(amountOf)),
    rounds: new Set(sets.map(set => set.round)).size,
    best: sets
      .map(set => ({ amount: amountOf(set), loadKg: set.loadKg }))
      .reduce((best, set) => (isBetterSet(set, best) ? set : best)),
    volumeKg: volumeOf(sets),
    effort: mean(sets.filter(isRatedSet).map(set => set.effort)),
    restS: target?.restS ?? null,
    ...(target?.variation && { variation: target.variation }),
    ...(testSeconds !== null && { timedResults: timedResultsOf(sets, testSeconds) }),
  };
}

/** A heavier working load is better, then a harder variation, then more total reps, then less rest. */
export function compare(before: Performance, after: Performance): Verdict {
  if (sum(after.amounts) === 0) return sum(before.amounts) === 0 ? 'steady' : 'eased_back';

  const restSaved = before.restS === null || after.restS === null ? 0 : before.restS - after.restS;
  const gain =
    after.loadKg - before.loadKg ||
    compareVariations(after.variation, before.variation) ||
    sum(after.amounts) - sum(before.amounts) ||
    restSaved;
  if (gain === 0) return 'steady';
  return gain > 0 ? 'improving' : 'eased_back';
}
