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
} from '../../../calendar.ts';
import { datesSpan, latestSpan, sessionsBefore, type QuerySpan } from '../../details.ts';

export type DateContext = {
  today: LocalDate;
  /** Whether a bare "Friday" is the coming one. */
  looksAhead: boolean;
  isAboutSleep: boolean;
  /** What "the week before" and "that day" go from. */
  anchor: QuerySpan | undefined;
  citedDate: LocalDate | null;
};

export const daySpan = (date: LocalDate): QuerySpan => datesSpan({ from: date, to: date });

export const toCount = (word = ''): number => Number(word) || 1;
export const toUnit = (word = ''): CalendarUnit =>
  CALENDAR_UNITS.find(unit => unit === word) ?? 'day';

export function unitsFrom(date: LocalDate, count: number, unit: string | undefined): QuerySpan {
  return datesSpan(unitAround(addUnits(date, count, toUnit(unit)), toUnit(unit)));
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
  return date ? daySpan(date) : null;
}

/** The British parser would take the 15 of "Dec 15" for a year, so the day is put first. */
export function readFullDate([date = '']: string[], context: DateContext): QuerySpan | null {
  const words = date.replace('the ', '').replace(' ,', '');
  return readDay(words.replace(/^([a-z]+) (\w+)/, '$2 $1'), context);
}

export function readWeekdayBefore(
  date: LocalDate,
  weekday: string | undefined,
  context: DateContext,
): QuerySpan | null {
  return readDay(weekday ?? '', { ...context, today: addDays(date, -1), looksAhead: false });
}

export function readMonth([last, month, year]: string[], context: DateContext): QuerySpan | null {
  const thisYear = dayjs(context.today).year();
  const named = year?.replace('last year', `${thisYear - 1}`).replace('this year', `${thisYear}`);
  const today = last ? addUnits(context.today, -1, 'month') : context.today;
  const date = parseDay(`1 ${month} ${named}`.trim(), { ...context, today, looksAhead: false });
  return date ? datesSpan(unitAround(date, 'month')) : null;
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
  if (before === 'last') return readWeekdayBefore(today, weekday, context);
  if (before !== 'next') return readDay(weekday, context);
  return readDay(weekday, { ...context, today: addDays(today, 1), looksAhead: true });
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
  return datesSpan({ from, to: addDays(addUnits(from, 3, 'month'), -1) });
}

export function anchorDate({ anchor, citedDate }: DateContext): LocalDate | null {
  return anchor?.kind === 'dates' ? anchor.from : citedDate;
}

export function readNeighbour([unit, side]: string[], context: DateContext): QuerySpan {
  return unitsFrom(anchorDate(context) ?? context.today, side === 'after' ? 1 : -1, unit);
}

/** "The 30 before". */
export function readPeriodBefore(_groups: string[], { anchor }: DateContext): QuerySpan | null {
  if (anchor?.kind === 'latest') return sessionsBefore(anchor);
  return anchor?.kind === 'dates' ? datesSpan(datesBefore(anchor)) : null;
}

/** "A year ago" is that month, and not the whole year. */
export function readAgo([count, unit]: string[], { today }: DateContext): QuerySpan {
  const date = addUnits(today, -toCount(count), toUnit(unit));
  return unitsFrom(date, 0, unit === 'year' ? 'month' : unit);
}

export function readSessionAfter(_groups: string[], context: DateContext): QuerySpan {
  const { today } = context;
  const date = anchorDate(context);
  if (date && date < today) return { kind: 'first', from: addDays(date, 1) };
  return datesSpan({ from: addDays(today, 1), to: addDays(today, 7) });
}

export function readSessionBefore(
  [noun]: string[],
  { anchor, citedDate, today }: DateContext,
): QuerySpan {
  if (anchor?.kind === 'latest') return sessionsBefore(anchor);
  if (noun === 'one' && anchor?.kind === 'dates' && anchor.from < anchor.to) {
    const isWeekend = dayCount(anchor) === 2;
    return datesSpan(isWeekend ? daysUpTo(addDays(anchor.to, -7), 2) : datesBefore(anchor));
  }
  const date = anchor?.kind === 'dates' && anchor.from === anchor.to ? anchor.from : citedDate;
  return date ? latestSpan(addDays(date, -1)) : latestSpan(today, { skip: 1 });
}

export function readCited([unit]: string[], { citedDate, anchor }: DateContext): QuerySpan | null {
  if (anchor?.kind === 'latest' && toUnit(unit) === 'day') return anchor;
  return citedDate ? unitsFrom(citedDate, 0, unit) : (anchor ?? null);
}

export function readRolling([count, unit]: string[], { today }: DateContext): QuerySpan {
  return datesSpan({ from: addDays(addUnits(today, -toCount(count), toUnit(unit)), 1), to: today });
}

export function readWeekend([which]: string[], context: DateContext): QuerySpan | null {
  const saturday = parseDay('saturday', {
    ...context,
    looksAhead: context.looksAhead && which !== 'last',
  });
  return saturday ? datesSpan({ from: saturday, to: addDays(saturday, 1) }) : null;
}
