import { daysBetween } from '../calendar.ts';
import type { LiftId } from '../catalogue/ids.ts';
import type { Ranges } from '../catalogue/ranges.ts';
import { positionOn, type LoadLimit } from '../coach/currentPosition.ts';
import { ownedLoads } from '../coach/loads.ts';
import { startPosition, type Position } from '../coach/position.ts';
import type { CoachState } from '../coach/state.ts';
import { DAYS_REMEMBERED, isOnLadder, stateOn } from './ladders.ts';

/** The bell with which the user lately did this many reps of a lift off the plan, if they own it. */
function shownLoad(coach: CoachState, liftId: LiftId, reps: number): number | null {
  const { records, lastSessionDate, easeBack, profile } = coach;
  const last = records[liftId]?.recent.at(-1);
  if (!last || lastSessionDate === null) return null;

  const isBeforeBreak = easeBack !== null && easeBack.date > last.date;
  const isRecent = !isBeforeBreak && daysBetween(last.date, lastSessionDate) <= DAYS_REMEMBERED;
  const isShown = isRecent && Math.min(...last.amounts) >= reps;
  return isShown && ownedLoads(liftId, profile).includes(last.loadKg) ? last.loadKg : null;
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
    const shownKg = shownLoad(coach, liftId, ranges.reps.start);
    return shownKg === null ? position : startPosition(shownKg, ranges);
  }
  return position && !isOnLadder(lift, ranges) ? withWrittenRoundsAndRest(position) : position;
}
