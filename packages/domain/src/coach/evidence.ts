import { isComplex } from '../catalogue/lifts.ts';
import { LIMITS } from '../limits.ts';
import type { Cause } from './judge.ts';
import type { DecidedLift, Report } from './report.ts';
import { formatAmount, formatEffort } from './wording.ts';

/** What a decision rests on, for example "22 of 30 reps". */
export function evidenceFor({ liftId, outcome }: DecidedLift, { readiness }: Report): string {
  const { cause, done, asked } = outcome;
  const effort = formatEffort(outcome.effort);
  const share = `${done} of ${formatAmount(liftId, asked)}`;
  const all =
    done > asked || done === 1 ? formatAmount(liftId, done) : `all ${formatAmount(liftId, done)}`;

  const evidence: Record<Cause, string> = {
    short_total: isComplex(liftId) ? `${share}, with a movement well short` : share,
    short_rounds: `${share}, with two rounds in a row well short`,
    maximal_rounds: 'two rounds in a row took all you had',
    failed_sets: `two sets fell well short at effort ${LIMITS.effort.max}`,
    maximal_sessions: `effort ${effort}, a second session in a row at your limit`,
    stopped_early_again: `${share}, well short for the second time in a row`,
    stopped_early: `${share} went well, and the rest was not tried`,
    missed_reps: done < asked ? share : 'not every set reached its target',
    lighter_load: `${all}, but not all with the planned load`,
    high_effort: `${all}, but at effort ${effort}`,
    low_readiness: `${all}, but your readiness was only ${readiness ?? ''}`,
    all_done: `${all} at effort ${effort}`,
  };
  return evidence[cause];
}
