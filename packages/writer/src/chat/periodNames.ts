import { addDays, mondayOf, type LocalDate } from '@rung/domain';
import dayjs from 'dayjs';
import { lastDays, type Period } from '../periods.ts';

const MONTH_NAMES = [
  /\bjan(uary)?\b/,
  /\bfeb(ruary)?\b/,
  /\bmar(ch)?\b/,
  /\bapr(il)?\b/,
  // By itself, "may" is more likely the verb.
  /(in|since|of) may\b/,
  /\bjune?\b/,
  /\bjuly?\b/,
  /\baug(ust)?\b/,
  /\bsep(t|tember)?\b/,
  /\boct(ober)?\b/,
  /\bnov(ember)?\b/,
  /\bdec(ember)?\b/,
];

const WEEKDAY_NAMES = [
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
  'sunday',
];

const COUNTS = new Map([
  ['one', 1],
  ['two', 2],
  ['three', 3],
  ['few', 3],
  ['four', 4],
  ['five', 5],
  ['six', 6],
  ['seven', 7],
  ['eight', 8],
  ['nine', 9],
  ['ten', 10],
  ['eleven', 11],
  ['twelve', 12],
]);

const DAYS_IN: Record<string, number> = { day: 1, week: 7, fortnight: 14, month: 30, year: 365 };

/** "the last week", "past 3 months" */
const PAST_UNITS = /\b(?:the last|past) (?:(\d{1,3}|[a-z]+) )?(day|week|fortnight|month|year)/;
/** "last 3 weeks". It needs the count, because a bare "last week" is the calendar's. */
const LAST_UNITS = /\blast (\d{1,3}|[a-z]+) (day|week|fortnight|month|year)s\b/;

/** A word that is no count, as in "the last whole week", counts as one. */
function parseCount(word: string): number {
  const number = Number(word);
  return number > 0 ? number : (COUNTS.get(word) ?? 1);
}

/** A number of days that ends today. */
function rollingPeriodIn(text: string, today: LocalDate): Period | null {
  const [, count = '1', unit = ''] = PAST_UNITS.exec(text) ?? LAST_UNITS.exec(text) ?? [];
  const days = DAYS_IN[unit];
  return days ? lastDays(parseCount(count) * days, today) : null;
}

/** The whole month or year that holds `day`. */
function periodAround(day: dayjs.Dayjs, unit: 'month' | 'year', name: string): Period {
  return {
    from: day.startOf(unit).format('YYYY-MM-DD'),
    to: day.endOf(unit).format('YYYY-MM-DD'),
    name,
  };
}

/** "last week", "this month". "My week" and "the month" mean this one. */
function calendarPeriodIn(text: string, today: LocalDate): Period | null {
  const spelledOut = text.replace(/\b(?:the|my) (week|month)\b/, 'this $1');
  const match = /\b(this|last|previous) (week|month|year)/.exec(spelledOut);
  if (!match) return null;

  const [name, which, unit] = match;
  const unitsAgo = which === 'this' ? 0 : 1;
  if (unit === 'month' || unit === 'year') {
    return periodAround(dayjs(today).subtract(unitsAgo, unit), unit, name);
  }
  const monday = addDays(mondayOf(today), -7 * unitsAgo);
  return { from: monday, to: addDays(monday, 6), name };
}

function oneDay(date: LocalDate, name: string): Period {
  return { from: date, to: date, name };
}

/** "today", "yesterday", or "on Monday" for the latest Monday. */
function dayIn(text: string, today: LocalDate): Period | null {
  if (text.includes('yesterday')) return oneDay(addDays(today, -1), 'yesterday');
  if (text.includes('today')) return oneDay(today, 'today');

  const index = WEEKDAY_NAMES.findIndex(name => new RegExp(`${name}\\b`).test(text));
  if (index === -1) return null;
  const thisWeek = addDays(mondayOf(today), index);
  const date = thisWeek > today ? addDays(thisWeek, -7) : thisWeek;
  return oneDay(date, `on ${dayjs(date).format('dddd')}`);
}

function januaryOfYearIn(text: string): dayjs.Dayjs | null {
  const match = /\b20\d\d\b/.exec(text);
  return match && dayjs(`${match[0]}-01-01`);
}

function latestMonth(index: number, today: LocalDate): dayjs.Dayjs {
  const thisYear = dayjs(today).startOf('year').month(index);
  return thisYear.isAfter(today) ? thisYear.subtract(1, 'year') : thisYear;
}

/** "March 2026", or "in March" for the latest March. */
function monthIn(text: string, today: LocalDate): Period | null {
  const index = MONTH_NAMES.findIndex(name => name.test(text));
  if (index === -1) return null;
  const january = januaryOfYearIn(text);
  const month = january ? january.month(index) : latestMonth(index, today);
  return periodAround(month, 'month', `in ${month.format('MMMM YYYY')}`);
}

/** "in 2026" */
function yearIn(text: string): Period | null {
  const january = januaryOfYearIn(text);
  return january && periodAround(january, 'year', `in ${january.year()}`);
}

/** The stretch of time that a question names, if it names one. It never runs past today. */
export function periodIn(question: string, today: LocalDate): Period | null {
  const text = question.toLowerCase();
  const period =
    rollingPeriodIn(text, today) ??
    calendarPeriodIn(text, today) ??
    dayIn(text, today) ??
    monthIn(text, today) ??
    yearIn(text);
  if (!period) return null;

  if (/\bsince\b/.test(text)) {
    const start = period.name.replace(/^(in|on) /, '');
    return { from: period.from, to: today, name: `since ${start}` };
  }
  return period.to > today ? { ...period, to: today } : period;
}
