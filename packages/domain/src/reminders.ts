import dayjs from 'dayjs';
import { addDays, datesFrom, localDateOf, type Instant, type LocalDate } from './calendar.ts';
import { isTrainingDay } from './coach/queue.ts';
import type { Profile } from './profile.ts';

/** On the user's own clock, with hours from 0 to 23. */
export type TimeOfDay = { hour: number; minute: number };

/**
 * Someone who stays away for this long is left in peace. At five days a week it makes 20
 * notifications, of the 64 that iOS keeps for an app.
 */
const DAYS_AHEAD = 28;

export function instantOf(date: LocalDate, { hour, minute }: TimeOfDay): Instant {
  return dayjs(date).hour(hour).minute(minute).valueOf();
}

/** When to remind the user from now on: on each training day, but for the one they have trained on. */
export function reminderTimes(
  profile: Profile,
  time: TimeOfDay,
  trainedDate: LocalDate | null,
  now: Instant,
): Instant[] {
  const today = localDateOf(now);
  return datesFrom(today, addDays(today, DAYS_AHEAD - 1))
    .filter(date => isTrainingDay(profile, date) && date !== trainedDate)
    .map(date => instantOf(date, time))
    .filter(at => at > now);
}
