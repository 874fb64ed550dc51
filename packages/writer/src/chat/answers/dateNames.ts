import { daysBetween, mondayOf, type LocalDate } from '@rung/domain';
import dayjs from 'dayjs';
import { dayCount, START_OF_TIME, unitOf, type Dates } from '../../calendar.ts';
import { formatLongDate } from '../../words.ts';

// Each of these names ends a sentence, and chat reads it back as the same dates.

const MOST_DAYS_COUNTED = 31;

function nearDay(date: LocalDate, today: LocalDate): string | undefined {
  return ['yesterday', 'today', 'tomorrow'][daysBetween(today, date) + 1];
}

/** "yesterday", or "Monday 4 January". */
export function formatDay(date: LocalDate, today: LocalDate): string {
  return nearDay(date, today) ?? `${dayjs(date).format('dddd')} ${formatLongDate(date, today)}`;
}

/** "yesterday", or "on Monday 4 January". */
export function nameOfDay(date: LocalDate, today: LocalDate): string {
  return nearDay(date, today) ?? `on ${formatDay(date, today)}`;
}

function nameOfWeek(monday: LocalDate, today: LocalDate): string {
  const near = ['last', 'this', 'next'][daysBetween(mondayOf(today), monday) / 7 + 1];
  return near ? `${near} week` : `in the week of ${formatLongDate(monday, today)}`;
}

export function nameOfDates(dates: Dates, today: LocalDate): string {
  const { from, to } = dates;
  const unit = unitOf(dates);
  if (unit === 'day') return nameOfDay(from, today);
  if (unit === 'week') return nameOfWeek(from, today);
  if (unit) return `in ${dayjs(from).format(unit === 'month' ? 'MMMM YYYY' : 'YYYY')}`;

  const end = formatLongDate(to, today);
  if (from === START_OF_TIME) return to < today ? `up to ${end}` : 'since you began';
  const start = formatLongDate(from, today);
  if (to !== today) return `from ${start} to ${end}`;
  return dayCount(dates) > MOST_DAYS_COUNTED
    ? `since ${start}`
    : `in the last ${dayCount(dates)} days`;
}
