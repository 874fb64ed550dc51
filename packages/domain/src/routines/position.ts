import { daysBetween } from '../calendar.ts';
import type { LiftId } from '../catalogue/ids.ts';
import type { Ranges } from '../catalogue/ranges.ts';
import { positionOn, type LoadLimit } from '../coach/currentPosition.ts';
import { isMaximal } from '../coach/judge.ts';
import { ownedLoads, usesPlates } from '../coach/loads.ts';
import { startPosition, type Position } from '../coach/position.ts';
import type { CoachState } from '../coach/state.ts';
import type { Performance } from '../progress/performance.ts';
import { DAYS_REMEMBERED, isOnLadder, stateOn } from './ladders.ts';

/** The lift's last session, if that was lately, with a load that the user has and this many reps. */
function shownWork(coach: CoachState, liftId: LiftId, reps: number): Performance | null {
  const { records, lastSessionDate, easeBack, profile } = coach;
  const last = records[liftId]?.recent.at(-1);
  if (!last || lastSessionDate === null) return null;

  const isBeforeBreak = easeBack !== null && easeBack.date > last.date;
  const isRecent = !isBeforeBreak && daysBetween(last.date, lastSessionDate) <= DAYS_REMEMBERED;
  const hasLoad = usesPlates(liftId)
    ? last.loadKg > 0
    : ownedLoads(liftId, profile).includes(last.loadKg);
  return isRecent && hasLoad && Math.min(...last.amounts) >= reps ? last : null;
}

function withWrittenRoundsAndRest(position: Position): Position {
  const { rounds, restS } = position.ranges;
  return {
    ...position,
    rounds: Math.max(position.rounds, rounds.start),
    restS: restS.start,
  };
}

/**
 * `positionOn`, for a ladder that the user wrote. From its first session it has the rounds and the
 * rest that they asked for, while the load and the reps still go by what they have shown.
 */
export function positionInRoutine(
  coach: CoachState,
  liftId: LiftId,
  ranges: Ranges,
  limit?: LoadLimit,
): Position | null {
  const position = positionOn(coach, liftId, ranges, limit);
  const lift = stateOn(coach.lifts[liftId], ranges);
  if (!lift) {
    const shown = shownWork(coach, liftId, ranges.reps.start);
    if (!shown) return position;
    // Sets at the user's limit can make the first load lighter, and never heavier.
    const isTooMuch = isMaximal(shown.effort ?? 0) && shown.loadKg > (position?.loadKg ?? 0);
    return isTooMuch ? position : startPosition(shown.loadKg, ranges);
  }
  return position && !isOnLadder(lift, ranges) ? withWrittenRoundsAndRest(position) : position;
}
