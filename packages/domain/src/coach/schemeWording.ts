import { COMPLEXES } from '../catalogue/complexes.ts';
import type { LiftId } from '../catalogue/ids.ts';
import { isComplex } from '../catalogue/lifts.ts';
import type { Ranges } from '../catalogue/ranges.ts';
import type { Dose } from '../history/session.ts';
import { countTo } from '../lists.ts';
import { sum } from '../numbers.ts';
import type { Performance } from '../progress/performance.ts';
import type { Position } from './position.ts';
import { formatAmount, isTimed, plural } from './wording.ts';

type Scheme = Pick<Dose, 'rounds' | 'reps'> & { ranges?: Ranges };

/** "8", "30 s", a ladder's "1-2-3", or a complex's "2-1-3". */
export function formatRound(liftId: LiftId, { reps, ranges }: Scheme): string {
  if (ranges?.format?.kind === 'rep_ladder') return countTo(reps).join('-');
  const shares = isComplex(liftId) ? COMPLEXES[liftId].repsOfMovements : undefined;
  if (shares) return shares.map(share => share * reps).join('-');
  return isTimed(liftId) ? `${reps} s` : String(reps);
}

/** "5 min" or "90 s". */
export function formatLength(seconds: number): string {
  return seconds % 60 === 0 ? `${seconds / 60} min` : `${seconds} s`;
}

/** "on the minute" or "30 s on, 45 s off". Null where the user sets the pace. */
export function formatTiming({ ranges: { format }, restS }: Position): string | null {
  if (format?.kind === 'on_the_minute') return 'on the minute';
  return format?.kind === 'intervals' ? `${format.workS} s on, ${restS} s off` : null;
}

/** "3 × 8", "2 × 30 s" or "Most in 5 min". */
export function formatScheme(liftId: LiftId, scheme: Scheme): string {
  const format = scheme.ranges?.format;
  return format?.kind === 'max_reps'
    ? `Most in ${formatLength(format.seconds)}`
    : `${scheme.rounds} × ${formatRound(liftId, scheme)}`;
}

/** "3 rounds of 8", "2 rounds of 30 s" or "3 ladders of 1-2-3". */
export function spellScheme(liftId: LiftId, scheme: Scheme): string {
  const format = scheme.ranges?.format;
  if (format?.kind === 'max_reps') return `as many as possible in ${formatLength(format.seconds)}`;
  const noun = format?.kind === 'rep_ladder' ? 'ladder' : 'round';
  return `${plural(scheme.rounds, noun)} of ${formatRound(liftId, scheme)}`;
}

/** "3 × 8", with uneven sets "22 reps in all", or for a test "96 reps in 5 min". */
export function formatAmounts(liftId: LiftId, performance: Performance): string {
  const { amounts, best, rounds, loadKg, timedResults } = performance;
  const test = timedResults?.find(result => result.loadKg === loadKg);
  if (test) return `${formatAmount(liftId, test.reps)} in ${formatLength(test.seconds)}`;

  const isEven = amounts.every(amount => amount === best.amount);
  return isEven
    ? `${rounds} × ${best.amount}${isTimed(liftId) ? ' s' : ''}`
    : `${formatAmount(liftId, sum(amounts))} in all`;
}
