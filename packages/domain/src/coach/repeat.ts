import { daysBetween, type LocalDate } from '../calendar.ts';
import type { Ranges } from '../catalogue/ranges.ts';
import type { Session } from '../history/session.ts';
import { routineLiftsOfSession, suggestedRanges } from '../routines/drafts.ts';
import { DAYS_REMEMBERED, isOnLadder, statesOf } from '../routines/ladders.ts';
import { withoutBrokenPairs } from '../routines/pairs.ts';
import { ROUTINE_LIMITS, type RoutineLift } from '../routines/routine.ts';
import { nextPositionOf } from './loadOptions.ts';
import type { Report } from './report.ts';
import type { CoachState } from './state.ts';

/**
 * A past session's lifts, each on the ladder that it has today, to be prescribed as a routine is.
 * What was done then sets a ladder only for a lift that has none, and only if that was lately.
 */
export function liftsToRepeat(
  coach: CoachState,
  { session, report }: { session: Session; report: Report },
  today: LocalDate,
): RoutineLift[] {
  const isRecent = daysBetween(session.date, today) <= DAYS_REMEMBERED;

  function rangesToday({ liftId, ranges }: RoutineLift): Ranges {
    const kind = ranges.format?.kind;
    const isStillOnIt = statesOf(coach.lifts[liftId]).some(state => isOnLadder(state, ranges));
    if (session.routine && isStillOnIt) return ranges;

    const current = nextPositionOf(coach, liftId)?.ranges;
    if (current && current.format?.kind === kind) return current;
    return isRecent ? ranges : suggestedRanges(coach, liftId, kind);
  }

  const lifts = routineLiftsOfSession(coach.profile.level, session, report)
    .slice(0, ROUTINE_LIMITS.lifts.max)
    .map(lift => ({ ...lift, ranges: rangesToday(lift) }));
  return withoutBrokenPairs(lifts);
}
