import type { LocalDate } from '../calendar.ts';
import type { LiftId } from '../catalogue/ids.ts';
import { isSlowLift, liftOf } from '../catalogue/lifts.ts';
import { roundTo } from '../numbers.ts';
import { SESSIONS_FOR_VERDICT } from './liftRecord.ts';
import { estimatedMaxKg, type BestSet, type Verdict } from './performance.ts';
import type { ReportSummary } from './reportSummary.ts';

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
  if (!first || !last || points.length < SESSIONS_FOR_VERDICT) return 'too_early';

  const gain = gainBetween(first, last, measure);
  if (gain === 0) return 'steady';
  return gain > 0 ? 'improving' : 'eased_back';
}

/**
 * Compares like with like: full sessions with a completed rep, done in the same variation as the
 * latest. `summaries` run oldest first.
 */
export function liftTrend(summaries: ReportSummary[], liftId: LiftId): LiftTrend {
  const sessions = summaries.flatMap(({ date, lifts }) => {
    const lift = lifts.find(other => other.liftId === liftId);
    return lift?.best ? { point: { date, ...lift.best }, variation: lift.variation } : [];
  });
  const latestVariation = sessions.at(-1)?.variation;
  const points = sessions
    .filter(({ variation }) => variation === latestVariation)
    .map(({ point }) => point);
  const measure = measureOf(liftId);
  return { measure, points, verdict: verdictOn(points, measure) };
}
