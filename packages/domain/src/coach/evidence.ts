import { isComplex } from '../catalogue/lifts.ts';
import { LIMITS } from '../limits.ts';
import type { DecidedLift, Report } from './report.ts';
import { formatAmount, formatEffort } from './wording.ts';

/** What a decision rests on, for example "22 of 30 reps". */
export function evidenceFor({ liftId, outcome }: DecidedLift, { readiness }: Report): string {
  const { cause, done, asked } = outcome;
  const effort = formatEffort(outcome.effort);
  const share = `${done} of ${formatAmount(liftId, asked)}`;
  const all =
    done > asked || done === 1 ? formatAmount(liftId, done) : `all ${formatAmount(liftId, done)}`;

  switch (cause) {
    case 'short_total':
      return isComplex(liftId) ? `${share}, with a movement well short` : share;
    case 'short_rounds':
      return `${share}, with two rounds in a row well short`;
    case 'maximal_rounds':
      return 'two rounds in a row took all you had';
    case 'failed_sets':
      return `two sets fell well short at effort ${LIMITS.effort.max}`;
    case 'maximal_sessions':
      return `effort ${effort}, a second session in a row at your limit`;
    case 'stopped_early_again':
      return `${share}, well short for the second time in a row`;
    case 'stopped_early':
      return `${share} went well, and the rest was not tried`;
    case 'missed_reps':
      return done < asked ? share : 'not every set reached its target';
    case 'lighter_load':
      return `${all}, but not all with the planned load`;
    case 'high_effort':
      return `${all}, but at effort ${effort}`;
    case 'low_readiness':
      return `${all}, but your readiness was only ${readiness ?? ''}`;
    case 'all_done':
      return `${all} at effort ${effort}`;
  }
}
