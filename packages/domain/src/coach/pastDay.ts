import { addDays, type LocalDate } from '../calendar.ts';
import { testSecondsOf } from '../formats/timing.ts';
import type { Target } from '../history/session.ts';
import { usesPlates } from './loads.ts';
import { hasSchedule } from './queue.ts';
import type { CoachState } from './state.ts';

const MOST_DAYS_BACK = 7;

/** The earliest past day on which the queued session can have been done. Null if there is none. */
export function earliestDateToLog(coach: CoachState, today: LocalDate): LocalDate | null {
  const { enrollment, routinesDone } = coach;
  const previous = enrollment ? enrollment.lastSessionDate : routinesDone[0]?.date;
  const weekAgo = addDays(today, -MOST_DAYS_BACK);
  const earliest = previous && previous >= weekAgo ? addDays(previous, 1) : weekAgo;
  return hasSchedule(coach) && earliest < today ? earliest : null;
}

/** Rung cannot know the result of a test, or the first weight on a bar. */
export function canFillIn({ lifts }: CoachState, target: Target): boolean {
  const isUnweighed = usesPlates(target.liftId) && !lifts[target.liftId];
  return testSecondsOf(target) === null && !isUnweighed;
}
