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
} from '../calendar.ts';
import type { Dates, QuerySpan } from '../query.ts';

export type DateContext = {
  today: LocalDate;
  /** Whether a bare "Friday" is the coming one. */
  looksAhead: boolean;
  /** What "the week before" and "that day" go from. */
  anchor: QuerySpan | undefined;
  citedDate: LocalDate | null;
};

/** A way to name a span. `read` takes the pattern's groups, and gives null for an impossible date. */
type DateWording = [
  pattern: string,
  read: (groups: string[], context: DateContext) => QuerySpan | null,
];

export const DATE_WORDS =
  `yesterday today tomorrow tonight week weekend month year last next since before previous first
  ago recently lately january february march april june july august september october november
  december monday tuesday wednesday thursday friday saturday sunday christmas summer winter autumn
  morning minutes hours jan feb mar apr jun jul aug sep sept oct nov dec mon tue tues wed weds thu
  thur thurs fri sat sun xmas easter nye ytd min mins hrs sec secs kgs kilo kilos lbs kms`.split(
    /\s+/,
  );

const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|(?<!i )may(?! (?:i|be|have|not)\\b)|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)';
const WEEKDAY =
  '(?:(?:mon|tues|wednes|thurs|fri|satur|sun)day|mon|tues?|weds?|thu(?:rs?)?|fri|(?<=(?:on|last|this|next|and) )(?:sat|sun))';
const DAY = '\\d{1,2}(?:st|nd|rd|th)?';
const YEAR = '(?:19[7-9]\\d|20\\d\\d)(?! (?:kg|lbs?|reps?|swings|m|met\\w+)\\b)';
const UNIT = '(day|week|month|year)s?';
const COUNT = '(\\d{1,3}|an?)';
const SESSION = '(?:session|one|time|run|ride)';

const RECENT_DAYS = 28;
const MONTHS_BEFORE_SEASON = { spring: 2, summer: 5, autumn: 8, fall: 8, winter: 11 };

const between = (dates: Dates): QuerySpan => ({ kind: 'dates', ...dates });
const oneDay = (date: LocalDate): QuerySpan => between({ from: date, to: date });
const latest = (count: number, skip: number, to: LocalDate): QuerySpan => ({
  kind: 'latest',
  count,
  skip,
  to,
});

const toCount = (word = ''): number => Number(word) || 1;
const toUnit = (word = ''): CalendarUnit => CALENDAR_UNITS.find(unit => unit === word) ?? 'day';

function unitsFrom(date: LocalDate, count: number, unit: string | undefined): QuerySpan {
  return between(unitAround(addUnits(date, count, toUnit(unit)), toUnit(unit)));
}

/** A date with no year, or a weekday, is the latest such day unless the question looks ahead. */
function parseDay(text: string, { today, looksAhead }: DateContext): LocalDate | null {
  const [result] = en.GB.parse(text, dayjs(today).hour(12).toDate(), { forwardDate: looksAhead });
  if (result?.text !== text) return null;
  const date = toLocalDate(result.date());
  if (looksAhead || date <= today || result.start.isCertain('year')) return date;
  return addUnits(date, -1, result.start.isCertain('month') ? 'year' : 'week');
}

function readDay(text: string, context: DateContext): QuerySpan | null {
  const date = parseDay(text, context);
  return date ? oneDay(date) : null;
}

function readMonth([last, month, year]: string[], context: DateContext): QuerySpan | null {
  const thisYear = dayjs(context.today).year();
  const named = year?.replace('last year', `${thisYear - 1}`).replace('this year', `${thisYear}`);
  const today = last ? addUnits(context.today, -1, 'month') : context.today;
  const date = parseDay(`1 ${month} ${named}`.trim(), { ...context, today, looksAhead: false });
  return date ? between(unitAround(date, 'month')) : null;
}

function readWeekday(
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

function readDayOfMonth([day]: string[], context: DateContext): QuerySpan | null {
  const { today, anchor } = context;
  const hasPassed = Number(day) <= dayjs(today).date() || context.looksAhead;
  const latestMonth = hasPassed ? today : addUnits(today, -1, 'month');
  const month = anchor?.kind === 'dates' && anchor.to < latestMonth ? anchor.to : latestMonth;
  return readDay(`${day} ${dayjs(month).format('MMMM YYYY')}`, context);
}

/** Three months that begin so many into a year: the one named, or else the latest. */
function threeMonths(monthsIn: number, year: string | undefined, today: LocalDate): QuerySpan {
  const start = addUnits(`${year || today.slice(0, 4)}-01-01`, monthsIn, 'month');
  const from = start > today && !year ? addUnits(start, -1, 'year') : start;
  return between({ from, to: addDays(addUnits(from, 3, 'month'), -1) });
}

function anchorDate({ anchor, citedDate }: DateContext): LocalDate | null {
  return anchor?.kind === 'dates' ? anchor.from : citedDate;
}

function readNeighbour([unit, side]: string[], context: DateContext): QuerySpan {
  return unitsFrom(anchorDate(context) ?? context.today, side === 'after' ? 1 : -1, unit);
}

function readSessionBefore([noun]: string[], { anchor, citedDate, today }: DateContext): QuerySpan {
  if (anchor?.kind === 'latest') return { ...anchor, skip: anchor.skip + anchor.count };
  if (noun === 'one' && anchor?.kind === 'dates' && anchor.from < anchor.to) {
    const isWeekend = dayCount(anchor) === 2;
    return between(isWeekend ? daysUpTo(addDays(anchor.to, -7), 2) : datesBefore(anchor));
  }
  const date = anchor?.kind === 'dates' && anchor.from === anchor.to ? anchor.from : citedDate;
  return date ? latest(1, 0, addDays(date, -1)) : latest(1, 1, today);
}

function readCited([unit]: string[], { citedDate, anchor }: DateContext): QuerySpan | null {
  if (anchor?.kind === 'latest' && toUnit(unit) === 'day') return anchor;
  return citedDate ? unitsFrom(citedDate, 0, unit) : (anchor ?? null);
}

function readRolling([count, unit]: string[], { today }: DateContext): QuerySpan {
  return between({ from: addDays(addUnits(today, -toCount(count), toUnit(unit)), 1), to: today });
}

function readWeekend(_groups: string[], context: DateContext): QuerySpan | null {
  const saturday = parseDay('saturday', context);
  return saturday ? between({ from: saturday, to: addDays(saturday, 1) }) : null;
}

/** Earlier wordings take their words first. chrono-node reads days, and knows no weeks or seasons. */
export const DATE_WORDINGS: DateWording[] = [
  [
    `(?:${WEEKDAY} )?(?:the )?(\\d{4}-\\d\\d-\\d\\d|\\d\\d?/(?!10\\b(?!/))\\d\\d?(?:/\\d{2,4})?|${DAY} (?:of )?${MONTH}(?: ${YEAR})?|${MONTH} (?:the )?${DAY}(?! (?:kg|lb))(?:(?: ,)? ${YEAR})?)`,
    ([date = ''], context) => {
      // The British parser would take the 15 of "Dec 15" for a year.
      const dayFirst = date
        .replace('the ', '')
        .replace(' ,', '')
        .replace(/^([a-z]+) (\w+)/, '$2 $1');
      return readDay(dayFirst, context);
    },
  ],
  [
    `(\\d) (${WEEKDAY})s ago|(${WEEKDAY}) before last`,
    ([count, weekday, beforeLast = ''], context) => {
      const today = addDays(context.today, 6 - 7 * Number(count || 2));
      return readDay(weekday || beforeLast, { ...context, today, looksAhead: false });
    },
  ],
  [
    `the (${WEEKDAY}) (?:before|prior)(?: that| it)?(?! \\w)|(?:previous|prior) (${WEEKDAY})`,
    (groups, context) => {
      const today = addDays(anchorDate(context) ?? context.today, -1);
      return readDay(groups.join(''), { ...context, today, looksAhead: false });
    },
  ],
  [`(?:(last) |this )?(${MONTH})s?(?: (?:of )?(${YEAR}|last year|this year))?`, readMonth],
  [
    `(?:(last|next|this) )?(?:coming |past )?(${WEEKDAY})(?:(?<!on \\w+)s(?= \\w))?(?: (?:of )?(last|this|next) week)?`,
    readWeekday,
  ],
  [
    'the (\\d\\d?)(?:st|nd|rd|th) of (last|this) month',
    ([day, which], context) => {
      const month = addUnits(context.today, which === 'last' ? -1 : 0, 'month');
      return readDay(`${day} ${dayjs(month).format('MMMM YYYY')}`, context);
    },
  ],
  ['the (\\d\\d?)(?:st|nd|rd|th)(?! (?:set|rep|round|week|session|time|day))', readDayOfMonth],
  [
    `${COUNT} ${UNIT} ago today|(?:this day|exactly) ${COUNT} ${UNIT} ago`,
    (groups, { today }) => {
      const [count, unit] = groups.filter(Boolean);
      return oneDay(addUnits(today, -toCount(count), toUnit(unit)));
    },
  ],
  ['day before yesterday', (_, { today }) => oneDay(addDays(today, -2))],
  ['day after tomorrow', (_, { today }) => oneDay(addDays(today, 2))],
  // A night is filed under the day on which it ends.
  [
    '(?<=(?:sleep|slept|hrv|heart rate).*)last nights?|last nights?(?=.*(?:sleep|slept|hrv))',
    (_, { today }) => oneDay(today),
  ],
  [
    'yesterday(?: morning| afternoon| evening)?|last nights?',
    (_, { today }) => oneDay(addDays(today, -1)),
  ],
  ['today|tonight|this (?:morning|afternoon|evening)s?', (_, { today }) => oneDay(today)],
  ['tomorrow(?: morning| evening| night)?', (_, { today }) => oneDay(addDays(today, 1))],
  [
    '(?:over|during|around) (?:the )?(?:christmas|xmas|holidays)(?: break| holidays| period| week)?|(?:christmas|xmas) (?:week|break|holidays)',
    (_, context) => {
      const date = parseDay('25 december', context);
      return date ? unitsFrom(date, 0, 'week') : null;
    },
  ],
  ['(?:christmas|xmas) eve', (_, context) => readDay('24 december', context)],
  ['(?:christmas|xmas)(?: day)?', (_, context) => readDay('25 december', context)],
  ['boxing day', (_, context) => readDay('26 december', context)],
  ['new years eve|nye', (_, context) => readDay('31 december', context)],
  ['new years?(?: day)?', (_, context) => readDay('1 january', context)],
  ...Object.entries(MONTHS_BEFORE_SEASON).map(([season, monthsIn]): DateWording => [
    `(?:last |this |the |(?<=(?:in|since|vs|and|by) )|(?!fall))${season}(?: (?:of )?(${YEAR}))?`,
    ([year], { today }) => threeMonths(monthsIn, year, today),
  ]),
  [
    `q([1-4])(?: (${YEAR}))?`,
    ([quarter, year], { today }) => threeMonths(3 * (Number(quarter) - 1), year, today),
  ],
  ['(?:last|past|this) quarter', (_, context) => readRolling(['3', 'month'], context)],
  [`(${YEAR})`, ([year]) => unitsFrom(`${year}-01-01`, 0, 'year')],
  ['(?:last|this|next|the) weekend', readWeekend],
  [`${UNIT} before last`, ([unit], { today }) => unitsFrom(today, -2, unit)],
  [
    'the \\d+ (?:\\w+ )?(?:before|prior)(?: that| it| those)?',
    (_, { anchor }) => {
      if (anchor?.kind === 'latest') return { ...anchor, skip: anchor.skip + anchor.count };
      return anchor?.kind === 'dates' ? between(datesBefore(anchor)) : null;
    },
  ],
  [`the ${UNIT} (before|after|prior)(?: that| it| to that)?(?! (?:a|my|i)\\b| #)`, readNeighbour],
  [`(?<!\\d )${UNIT} (before|after)(?: that|(?= \\?|$))`, readNeighbour],
  [`(?:previous|prior) ${UNIT}`, readNeighbour],
  [
    `${COUNT} ${UNIT} (?:ago|back)`,
    ([count, unit], { today }) => {
      const date = addUnits(today, -toCount(count), toUnit(unit));
      return unitsFrom(date, 0, unit === 'year' ? 'month' : unit);
    },
  ],
  [
    'same (week|month|day) last year',
    ([unit], context) =>
      unitsFrom(addUnits(anchorDate(context) ?? context.today, -1, 'year'), 0, unit),
  ],
  ['(?:this|same) (?:time|month) last year', (_, { today }) => unitsFrom(today, -12, 'month')],
  [`(?:last|past|previous|recent) (\\d{1,3}) (day|night|week|month|year)s?`, readRolling],
  [`(?:the last|(?:this )?past) ()${UNIT}(?! of)`, readRolling],
  [`last ${UNIT}(?! of)`, ([unit], { today }) => unitsFrom(today, -1, unit)],
  ['(?:next|coming) (week|month|year)s?', ([unit], { today }) => unitsFrom(today, 1, unit)],
  [
    '(?:this|current|my|(?<!days? of )the) (week|month|year)s?(?! is (?:out|over|up)| ends| of| before| after| \\d)|(year) to date',
    ([unit, year], { today }) => unitsFrom(today, 0, unit || year),
  ],
  ['ytd', (_, { today }) => unitsFrom(today, 0, 'year')],
  [
    'lately|(?<!most )recently|these days|recent (?:weeks|sessions)',
    (_, { today }) => between(daysUpTo(today, RECENT_DAYS)),
  ],
  ['that (day|session|week|month|year)', readCited],
  ['week (\\d\\d?)', ([week]) => ({ kind: 'program_week', week: toCount(week) })],
  [
    '(?:in|during|over|on|since (?:i )?(?:start\\w*|began|the start of)) (?:this|the current|my current) (?=program|block|plan|cycle)|since (?:i )?start\\w* (?:the|my) (?=program)',
    () => ({ kind: 'program' }),
  ],
  ['(?<=(?:than|vs|to|with) )last(?= \\?|$)', (_, context) => readSessionBefore(['one'], context)],
  // Nothing here knows when the user began.
  ['(?:first|1st) (?:\\d+ )?(?:week|month|year)s?(?! (?:of|in)\\b)', () => null],
  [`${SESSION} before last|(?:second|2nd) (?:to )?last`, (_, { today }) => latest(1, 1, today)],
  [
    `the (?:next )?${SESSION} after(?: that| it)?(?! \\w)`,
    (_, context) => {
      const date = anchorDate(context);
      if (date && date < context.today) return { kind: 'first', from: addDays(date, 1) };
      return between({ from: addDays(context.today, 1), to: addDays(context.today, 7) });
    },
  ],
  [`the (${SESSION}) before(?: that| it)?|(?:${SESSION} )?before that`, readSessionBefore],
  ['(\\d\\d?) sessions (?:ago|back)', ([count], { today }) => latest(1, toCount(count) - 1, today)],
  [
    '(?:last|past|previous|latest|recent) (\\d{1,3})(?! (?:k|km|m|miles?|kg|lb|reps?|sets?|rounds?)\\b)',
    ([count], { today }) => latest(toCount(count), 0, today),
  ],
  [
    '(?<!how long (?:does|do|will|should) .*)(?:last|latest|previous|prior|most recent(?:ly)?)(?: time)?(?! (?:\\d+ )?(?:set|rep|round|week|program|block|retest|pr|pb|record|personal|deload|break|miss|skip|hit a p[rb])s?\\b)',
    (_, { today }) => latest(1, 0, today),
  ],
  [
    '(?<!at )(?:(?<=(?:my|the|very) )first|first(?= \\w)|1st|earliest)(?: time| day)?(?! (?:set|rep|round|week|month|half|program|or|and|then|thing|(?<=my first )lift|exercise)s?\\b)|(?<!week \\d+ )day 1',
    () => ({ kind: 'first', from: null }),
  ],
  [
    `(?<!(?:most|best|record|biggest|highest|many) .*)(?<=(?:in|over|for|within|been|missed|skipped|took|miss|take) )(an?) (week|month|year)`,
    readRolling,
  ],
  [
    `(?!1 day|(?<=(?:most|best|record|many) .*)1 )(\\d{1,3}) ${UNIT}(?! (?:a|per|each|in a|running|straight|to \\d|instead|or \\d)\\b| #)`,
    readRolling,
  ],
];
