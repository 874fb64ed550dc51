import { daysBetween, mondayOf, type LocalDate } from '@rung/domain';
import dayjs from 'dayjs';
import { formatLongDate } from '../../words.ts';
import { dayCount, START_OF_TIME, unitOf } from '../calendar.ts';
import type { Dates } from '../details.ts';

// Each of these names ends a sentence, and chat reads it back as the same dates.

const MOST_DAYS_COUNTED = 31;

/** "yesterday", or "on Monday 4 January". */
export function nameOfDay(date: LocalDate, today: LocalDate): string {
  const near = ['yesterday', 'today', 'tomorrow'][daysBetween(today, date) + 1];
  return near ?? `on ${dayjs(date).format('dddd')} ${formatLongDate(date, today)}`;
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
