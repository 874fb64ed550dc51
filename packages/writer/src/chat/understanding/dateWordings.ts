import { addDays } from '@rung/domain';
import dayjs from 'dayjs';
import { addUnits, datesBefore, daysUpTo } from '../../calendar.ts';
import type { QuerySpan } from '../details.ts';
import {
  anchorDate,
  between,
  latest,
  oneDay,
  parseDay,
  readCited,
  readDay,
  readDayOfMonth,
  readMonth,
  readNeighbour,
  readRolling,
  readSessionBefore,
  readWeekday,
  readWeekend,
  threeMonths,
  toCount,
  toUnit,
  unitsFrom,
  type DateContext,
} from './readDates.ts';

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
  '(?:(?:mon|tues|wednes|thurs|fri|satur|sun)day|mon|tues?|weds?|thu(?:rs?)?|fri|(?<=(?:on|last|this|next|and|thu|thurs|fri) )(?:sat|sun))';
const DAY = '\\d{1,2}(?:st|nd|rd|th)?';
const YEAR = '(?:19[7-9]\\d|20\\d\\d)(?! (?:kg|lbs?|reps?|swings|m|met\\w+)\\b)';
const UNIT = '(day|week|month|year)s?';
const COUNT = '(\\d{1,3}|an?)';
const SESSION = '(?:session|one|time|run|ride)';

const RECENT_DAYS = 28;
const MONTHS_BEFORE_SEASON = { spring: 2, summer: 5, autumn: 8, fall: 8, winter: 11 };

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
  ['(last|this|next|the) weekend', readWeekend],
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
  [
    '(?<=(?:than|vs|compare\\w* (?:to|with)) )last(?= \\?|$)',
    (_, context) => readSessionBefore(['one'], context),
  ],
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
