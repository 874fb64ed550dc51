import { addDays, mondayOf, type LocalDate } from '@rung/domain';
import { en } from 'chrono-node';
import dayjs from 'dayjs';
import {
  addUnits,
  CALENDAR_UNITS,
  datesBefore,
  dayCount,
  daysUpTo,
  toLocalDate,
  unitAround,
  type CalendarUnit,
  type Dates,
} from '../../calendar.ts';
import type { QuerySpan } from '../details.ts';

export type DateContext = {
  today: LocalDate;
  /** Whether a bare "Friday" is the coming one. */
  looksAhead: boolean;
  /** What "the week before" and "that day" go from. */
  anchor: QuerySpan | undefined;
  citedDate: LocalDate | null;
};

export const between = (dates: Dates): QuerySpan => ({ kind: 'dates', ...dates });
export const oneDay = (date: LocalDate): QuerySpan => between({ from: date, to: date });
export const latest = (count: number, skip: number, to: LocalDate): QuerySpan => ({
  kind: 'latest',
  count,
  skip,
  to,
});

export const toCount = (word = ''): number => Number(word) || 1;
export const toUnit = (word = ''): CalendarUnit =>
  CALENDAR_UNITS.find(unit => unit === word) ?? 'day';

export function unitsFrom(date: LocalDate, count: number, unit: string | undefined): QuerySpan {
  return between(unitAround(addUnits(date, count, toUnit(unit)), toUnit(unit)));
}

/** A date with no year, or a weekday, is the latest such day unless the question looks ahead. */
export function parseDay(text: string, { today, looksAhead }: DateContext): LocalDate | null {
  const [result] = en.GB.parse(text, dayjs(today).hour(12).toDate(), { forwardDate: looksAhead });
  if (result?.text !== text) return null;
  const date = toLocalDate(result.date());
  if (looksAhead || date <= today || result.start.isCertain('year')) return date;
  return addUnits(date, -1, result.start.isCertain('month') ? 'year' : 'week');
}

export function readDay(text: string, context: DateContext): QuerySpan | null {
  const date = parseDay(text, context);
  return date ? oneDay(date) : null;
}

export function readMonth([last, month, year]: string[], context: DateContext): QuerySpan | null {
  const thisYear = dayjs(context.today).year();
  const named = year?.replace('last year', `${thisYear - 1}`).replace('this year', `${thisYear}`);
  const today = last ? addUnits(context.today, -1, 'month') : context.today;
  const date = parseDay(`1 ${month} ${named}`.trim(), { ...context, today, looksAhead: false });
  return date ? between(unitAround(date, 'month')) : null;
}

export function readWeekday(
  [before, weekday = '', after]: string[],
  context: DateContext,
): QuerySpan | null {
  const { today } = context;
  if (after) {
    const weeks = ['last', 'this', 'next'].indexOf(after) - 1;
    const monday = addUnits(mondayOf(today), weeks, 'week');
    return readDay(weekday, { ...context, today: monday, looksAhead: true });
  }
  if (before !== 'last' && before !== 'next') return readDay(weekday, context);
  const looksAhead = before === 'next';
  return readDay(weekday, { ...context, today: addDays(today, looksAhead ? 1 : -1), looksAhead });
}

export function readDayOfMonth([day]: string[], context: DateContext): QuerySpan | null {
  const { today, anchor } = context;
  const hasPassed = Number(day) <= dayjs(today).date() || context.looksAhead;
  const latestMonth = hasPassed ? today : addUnits(today, -1, 'month');
  const month = anchor?.kind === 'dates' && anchor.to < latestMonth ? anchor.to : latestMonth;
  return readDay(`${day} ${dayjs(month).format('MMMM YYYY')}`, context);
}

/** Three months that begin so many into a year: the one named, or else the latest. */
export function threeMonths(
  monthsIn: number,
  year: string | undefined,
  today: LocalDate,
): QuerySpan {
  const start = addUnits(`${year || today.slice(0, 4)}-01-01`, monthsIn, 'month');
  const from = start > today && !year ? addUnits(start, -1, 'year') : start;
  return between({ from, to: addDays(addUnits(from, 3, 'month'), -1) });
}

export function anchorDate({ anchor, citedDate }: DateContext): LocalDate | null {
  return anchor?.kind === 'dates' ? anchor.from : citedDate;
}

export function readNeighbour([unit, side]: string[], context: DateContext): QuerySpan {
  return unitsFrom(anchorDate(context) ?? context.today, side === 'after' ? 1 : -1, unit);
}

export function readSessionBefore(
  [noun]: string[],
  { anchor, citedDate, today }: DateContext,
): QuerySpan {
  if (anchor?.kind === 'latest') return { ...anchor, skip: anchor.skip + anchor.count };
  if (noun === 'one' && anchor?.kind === 'dates' && anchor.from < anchor.to) {
    const isWeekend = dayCount(anchor) === 2;
    return between(isWeekend ? daysUpTo(addDays(anchor.to, -7), 2) : datesBefore(anchor));
  }
  const date = anchor?.kind === 'dates' && anchor.from === anchor.to ? anchor.from : citedDate;
  return date ? latest(1, 0, addDays(date, -1)) : latest(1, 1, today);
}

export function readCited([unit]: string[], { citedDate, anchor }: DateContext): QuerySpan | null {
  if (anchor?.kind === 'latest' && toUnit(unit) === 'day') return anchor;
  return citedDate ? unitsFrom(citedDate, 0, unit) : (anchor ?? null);
}

export function readRolling([count, unit]: string[], { today }: DateContext): QuerySpan {
  return between({ from: addDays(addUnits(today, -toCount(count), toUnit(unit)), 1), to: today });
}

export function readWeekend([which]: string[], context: DateContext): QuerySpan | null {
  const saturday = parseDay('saturday', {
    ...context,
    looksAhead: context.looksAhead && which !== 'last',
  });
  return saturday ? between({ from: saturday, to: addDays(saturday, 1) }) : null;
}
