import {
  DAY_MS,
  isWithin,
  utcDateOf,
  withAsciiDigits,
  type Instant,
  type LocalDate,
} from '@rung/domain';
import type { DateOrder } from '@/types/import';

const YEARS = { min: 1971, max: 2199 };

/** In English, Portuguese, Spanish, French, German, Italian and Dutch. */
const MONTHS = [
  /^(jan|jän|ene|gen)/,
  /^(feb|fev|fév)/,
  /^(mar|mär|mrz|mrt|maart)/,
  /^(apr|abr|avr)/,
  /^(may|mai|mag|mei)/,
  /^(jun|juin|giu)/,
  /^(jul|juil|lug)/,
  /^(aug|ago|aoû|aou)/,
  /^(sep|set)/,
  /^(oct|out|okt|ott)/,
  /^nov/,
  /^(dec|dez|dic|déc)/,
];

/** With any fraction of a second and any zone, neither of which is used. */
const TIME =
  /t?(\d{1,2}):(\d\d)(?::(\d\d)(?:[.,]\d+)?)?\s*(?:([ap])\.?\s?m\b\.?|z$|[+-]\d\d:?\d\d$)?/;

const DAY_AND_MONTH_IN_EITHER_ORDER = /^(\d\d?)[/-](\d\d?)[/-]\d/;

/** "07.10.05" or "07h10" after a date, as in Finland or France. */
const TIME_WITHOUT_COLONS = /(?<=\d\d,? )([01]?\d|2[0-3])[.h](\d\d)(?:\.(\d\d))?$/;

/** A spreadsheet keeps a date as the days since this one, and may save it so. */
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);
const SPREADSHEET_DAYS = /^\d{5}([.,]\d+)?$/;

function spellOut(spreadsheetDays: string): string {
  const ms = SPREADSHEET_EPOCH + Number(spreadsheetDays.replace(',', '.')) * DAY_MS;
  return new Date(Math.round(ms / 1000) * 1000).toISOString();
}

function withColons(text: string): string {
  return text.replace(TIME_WITHOUT_COLONS, time => time.replace(/[.h]/g, ':'));
}

function monthNamedIn(text: string): number | undefined {
  // The last, since a weekday such as "martes" comes before the month.
  return text
    .split(/[\d\s.,/-]+/)
    .map(word => MONTHS.findIndex(month => month.test(word)) + 1)
    .findLast(month => month > 0);
}

function yearMonthAndDay(text: string, order: DateOrder): (number | undefined)[] {
  const numbers = text.match(/\d+/g)?.map(Number) ?? [];
  const [first = 0, second, third] = numbers;
  const isYearFirst = first > 31;

  if (numbers.length === 2) {
    const month = monthNamedIn(text);
    return isYearFirst ? [first, month, second] : [second, month, first];
  }
  if (numbers.length !== 3) return [];
  if (isYearFirst) return [first, second, third];
  const isMonthFirst = order === 'month_first' && DAY_AND_MONTH_IN_EITHER_ORDER.test(text);
  return isMonthFirst ? [third, first, second] : [third, second, first];
}

function parseDate(text: string, order: DateOrder): LocalDate | null {
  const [yearAsSpelled, month, day] = yearMonthAndDay(text, order);
  if (yearAsSpelled === undefined || !month || !day) return null;
  const year = yearAsSpelled < 100 ? 2000 + yearAsSpelled : yearAsSpelled;

  // `Date` takes 30 February to be a day of March.
  const midnight = new Date(Date.UTC(year, month - 1, day));
  const exists = midnight.getUTCMonth() === month - 1 && midnight.getUTCDate() === day;
  return exists && isWithin(year, YEARS) ? utcDateOf(midnight.getTime()) : null;
}

/** A time on the user's own clock. `minute` counts from midnight, and a bare date has none. */
export type ClockTime = { date: LocalDate; minute: number | null; instant: Instant };

function timeOn(date: LocalDate, text: string): ClockTime | null {
  const [time, hours = '12', minutes = '0', seconds = '0', half] = TIME.exec(text) ?? [];
  const hour = half ? (Number(hours) % 12) + (half === 'p' ? 12 : 0) : Number(hours);
  if (hour > 23 || Number(minutes) > 59 || Number(seconds) > 59) return null;

  const day = new Date(date);
  const local = new Date(
    day.getUTCFullYear(),
    day.getUTCMonth(),
    day.getUTCDate(),
    hour,
    Number(minutes),
    Number(seconds),
  );
  return { date, minute: time ? hour * 60 + Number(minutes) : null, instant: local.getTime() };
}

/** No layout has a time zone, so the phone's is used. A bare date stands at noon. */
export function parseClockTime(spelled: string, order: DateOrder): ClockTime | null {
  const plain = withAsciiDigits(spelled);
  const text = (SPREADSHEET_DAYS.test(plain) ? spellOut(plain) : withColons(plain)).toLowerCase();
  const date = parseDate(text.replace(TIME, ' '), order);
  return date === null ? null : timeOn(date, text);
}

type PossibleOrder = DateOrder | 'either';

/** Null for a date to which the order makes no difference. */
function orderOf(date: string): PossibleOrder | null {
  const [, first = 0, second = 0] = DAY_AND_MONTH_IN_EITHER_ORDER.exec(date)?.map(Number) ?? [];
  if (first === second || Math.min(first, second) > 12) return null;
  if (first > 12) return 'day_first';
  return second > 12 ? 'month_first' : 'either';
}

/** For each order, a date that can only be read that way, and one that can be read in both. */
export function examplesOfOrder(dates: string[]): Partial<Record<PossibleOrder, string>> {
  const examples: Partial<Record<PossibleOrder, string>> = {};
  for (const date of dates) {
    const order = orderOf(date);
    if (order) examples[order] ??= date;
  }
  return examples;
}
