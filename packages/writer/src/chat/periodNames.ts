import { addDays, mondayOf, weekdayOf, type LocalDate } from '@rung/domain';
import dayjs from 'dayjs';
import { lastDays, type Period } from '../periods.ts';

const MONTHS = [
  'jan(uary)?',
  'feb(ruary)?',
  'mar(ch)?',
  'apr(il)?',
  '(?<=(in|since|of) )may',
  'jun(e)?',
  'jul(y)?',
  'aug(ust)?',
  'sep(t|tember)?',
  'oct(ober)?',
  'nov(ember)?',
  'dec(ember)?',
];
const WEEKDAYS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];
const NUMBERS = [
  'one',
  'two',
  'three',
  'four',
  'five',
  'six',
  'seven',
  'eight',
  'nine',
  'ten',
  'eleven',
  'twelve',
];
const DAYS_IN: Record<string, number> = { day: 1, week: 7, fortnight: 14, month: 30, year: 365 };

type Reader = (text: string, today: LocalDate) => Period | null;

function whole(start: dayjs.Dayjs, unit: 'month' | 'year', name: string): Period {
  return {
    from: start.startOf(unit).format('YYYY-MM-DD'),
    to: start.endOf(unit).format('YYYY-MM-DD'),
    name,
  };
}

/** "last week", "this month" */
const calendarPeriod: Reader = (text, today) => {
  const [name, which, unit] =
    /\b(this|last|previous) (week|month|year)/.exec(
      text.replace(/\b(the|my) (?=week\b|month\b)/, 'this '),
    ) ?? [];
  if (!name) return null;
  const back = which === 'this' ? 0 : 1;
  if (unit === 'month' || unit === 'year') {
    return whole(dayjs(today).subtract(back, unit), unit, name);
  }
  const from = addDays(mondayOf(today), -7 * back);
  return { from, to: addDays(from, 6), name };
};

/** "last 3 weeks", "the past month" */
const rollingPeriod: Reader = (text, today) => {
  const [, number = '', unit = ''] =
    /\b(?:the last|past|last(?= \w+ \w+s\b)) (?:(\d{1,3}|[a-z]+) )?(day|week|fortnight|month|year)/.exec(
      text,
    ) ?? [];
  const length = DAYS_IN[unit];
  if (!length) return null;
  const times = Number(number) || NUMBERS.indexOf(number) + 1 || (number === 'few' ? 3 : 1);
  return lastDays(times * length, today);
};

/** "today", "yesterday", "on Monday" */
const oneDay: Reader = (text, today) => {
  const weekday = WEEKDAYS.findIndex(name => new RegExp(`${name}\\b`).test(text)) + 1;
  const back = (days: number, name: string): Period => ({
    from: addDays(today, -days),
    to: addDays(today, -days),
    name,
  });
  if (text.includes('yesterday')) return back(1, 'yesterday');
  if (text.includes('today')) return back(0, 'today');
  const daysAgo = (weekdayOf(today) - weekday + 7) % 7;
  return weekday === 0 ? null : back(daysAgo, dayjs(addDays(today, -daysAgo)).format('[on] dddd'));
};

/** "in March", "march 2026", "in 2026" */
const namedPeriod: Reader = (text, today) => {
  const month = MONTHS.findIndex(name => new RegExp(`\\b${name}\\b`).test(text));
  const year = /\b20\d\d\b/.exec(text)?.[0];
  if (month === -1) return year ? whole(dayjs(`${year}-01-01`), 'year', `in ${year}`) : null;
  const inYear = dayjs(`${year ?? today.slice(0, 4)}-01-01`).month(month);
  const start = !year && inYear.isAfter(today) ? inYear.subtract(1, 'year') : inYear;
  return whole(start, 'month', start.format('[in] MMMM YYYY'));
};

/** The stretch of time that a question names, if it names one. */
export function periodIn(question: string, today: LocalDate): Period | null {
  const text = question.toLowerCase();
  const [period] = [rollingPeriod, calendarPeriod, oneDay, namedPeriod].flatMap(
    read => read(text, today) ?? [],
  );
  if (!period) return null;
  if (/\bsince\b/.test(text)) {
    return { from: period.from, to: today, name: `since ${period.name.replace(/^(in|on) /, '')}` };
  }
  return { ...period, to: period.to < today ? period.to : today };
}
