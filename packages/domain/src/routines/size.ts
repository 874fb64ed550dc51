import type { Format } from '../catalogue/format.ts';
import type { LiftId } from '../catalogue/ids.ts';
import { liftOf, movementsOf } from '../catalogue/lifts.ts';
import { formatLimitsOf } from '../formats/offPlan.ts';
import { loggedRoundsOf } from '../history/rounds.ts';
import { LIMITS, type Limit } from '../limits.ts';
import { sum } from '../numbers.ts';
import { ROUTINE_LIMITS, type RoutineLift } from './routine.ts';

/** This leaves a session room for warm-ups, extra sets and corrections. */
export const MOST_ROUTINE_SETS = LIMITS.setsInSession.max / 2;

export type SizeProblem = 'too_many_lifts' | 'too_many_sets';

export type LadderLimits = Record<'reps' | 'rounds' | 'restS', Limit>;

export function ladderLimitsOf(liftId: LiftId, format: Format | undefined): LadderLimits {
  const { rounds, restS } = ROUTINE_LIMITS;
  if (!format) return { reps: ROUTINE_LIMITS[liftOf(liftId).measure], rounds, restS };

  const limits = formatLimitsOf(format.kind);
  return format.kind === 'intervals' ? limits : { ...limits, restS };
}

function setsAtTop({ liftId, ranges }: RoutineLift): number {
  const top = { liftId, ranges, reps: ranges.reps.top, rounds: ranges.rounds.top };
  return loggedRoundsOf(top) * liftOf(liftId).sides * movementsOf(liftId).length;
}

export function sizeProblemOf(lifts: RoutineLift[]): SizeProblem | null {
  if (lifts.length > ROUTINE_LIMITS.lifts.max) return 'too_many_lifts';
  return sum(lifts.map(setsAtTop)) > MOST_ROUTINE_SETS ? 'too_many_sets' : null;
}
