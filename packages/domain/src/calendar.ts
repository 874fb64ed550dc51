import dayjs from 'dayjs';
import isoWeek from 'dayjs/plugin/isoWeek.js';

dayjs.extend(isoWeek);

/** Milliseconds since the Unix epoch. */
export type Instant = number;

/** A day on the user's own calendar, as YYYY-MM-DD. These sort as text. */
export type LocalDate = string;

/** A month of the history, as YYYY-MM in UTC. The replay is stored by these. */
export type Month = string;

/** ISO numbering: Monday is 1 and Sunday is 7. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;
export type Weekday = (typeof WEEKDAYS)[number];

export const DAY_MS = 86_400_000;

export function localDateOf(instant: Instant): LocalDate {
  return dayjs(instant).format('YYYY-MM-DD');
}

/** For the server, which does not know where the user is. */
export function utcDateOf(instant: Instant): LocalDate {
  return new Date(instant).toISOString().slice(0, 10);
}

export function monthOf(instant: Instant): Month {
  return utcDateOf(instant).slice(0, 7);
}

export function instantAt(date: LocalDate, hour: number): Instant {
  return dayjs(date).hour(hour).valueOf();
}

/** For example "2026-W53". */
export function isoWeekOf(date: LocalDate): string {
  const day = dayjs(date);
  return `${day.isoWeekYear()}-W${String(day.isoWeek()).padStart(2, '0')}`;
}

// The rest runs once for every session of a history, where dayjs is too slow on a phone.
// `Date` reads a bare date as midnight UTC, so no day here is 23 or 25 hours long.

export function addDays(date: LocalDate, days: number): LocalDate {
  return utcDateOf(Date.parse(date) + days * DAY_MS);
}

export function daysBetween(from: LocalDate, to: LocalDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function weekdayOf(date: LocalDate): number {
  return new Date(date).getUTCDay() || 7;
}

export function mondayOf(date: LocalDate): LocalDate {
  return addDays(date, 1 - weekdayOf(date));
}

/** Every `step`th date from `first` up to and including `last`. */
export function datesFrom(first: LocalDate, last: LocalDate, step = 1): LocalDate[] {
  const dates = [];
  for (let date = first; date <= last; date = addDays(date, step)) dates.push(date);
  return dates;
}
