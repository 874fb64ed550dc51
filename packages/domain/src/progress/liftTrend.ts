import type { LocalDate } from '../calendar.ts';
import type { LiftId } from '../catalogue/ids.ts';
import { isSlowLift, liftOf } from '../catalogue/lifts.ts';
import type { LiftReport, Report } from '../coach/report.ts';
import { roundTo } from '../numbers.ts';
import { estimatedMaxKg, type BestSet, type Verdict } from './performance.ts';

/** Only a slow lift has an estimated best single. Other loaded lifts show their load and their reps. */
type TrendMeasure = 'estimate' | 'load_and_amount' | 'amount';

/** A session's best set. */
export type TrendPoint = BestSet & { date: LocalDate };

export type LiftTrend = {
  measure: TrendMeasure;
  points: TrendPoint[];
  /** From the first point to the last. */
  verdict: Verdict | 'too_early';
};

const POINTS_FOR_VERDICT = 3;

function measureOf(liftId: LiftId): TrendMeasure {
  if (liftOf(liftId).loadClass === 'bodyweight') return 'amount';
  return isSlowLift(liftId) ? 'estimate' : 'load_and_amount';
}

function gainBetween(first: BestSet, last: BestSet, measure: TrendMeasure): number {
  if (measure === 'estimate') {
    return roundTo(estimatedMaxKg(last), 1) - roundTo(estimatedMaxKg(first), 1);
  }
  return last.loadKg - first.loadKg || last.amount - first.amount;
}

function verdictOn(points: TrendPoint[], measure: TrendMeasure): LiftTrend['verdict'] {
  const [first] = points;
  const last = points.at(-1);
  if (!first || !last || points.length < POINTS_FOR_VERDICT) return 'too_early';

  const gain = gainBetween(first, last, measure);
  if (gain === 0) return 'steady';
  return gain > 0 ? 'improving' : 'eased_back';
}

function isComparable({ outcome, performance }: LiftReport): boolean {
  return !outcome?.isReduced && !performance.timedResults && performance.best.amount > 0;
}

/**
 * Compares like with like: full sessions with a completed rep, done in the same variation as the
 * latest. `reports` run oldest first.
 */
export function liftTrend(reports: Report[], liftId: LiftId): LiftTrend {
  const performances = reports
    .flatMap(({ lifts }) => lifts.filter(lift => lift.liftId === liftId && isComparable(lift)))
    .map(lift => lift.performance);
  const variation = performances.at(-1)?.variation;
  const points = performances
    .filter(performance => performance.variation === variation)
    .map(({ best, date }) => ({ ...best, date }));
  const measure = measureOf(liftId);
  return { measure, points, verdict: verdictOn(points, measure) };
}
