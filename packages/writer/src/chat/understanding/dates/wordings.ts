import { addDays } from '@rung/domain';
import { addUnits, daysUpTo } from '../../../calendar.ts';
import { datesSpan, latestSpan, type QuerySpan } from '../../details.ts';
import { wordsIn } from '../text/patterns.ts';
import {
  anchorDate,
  daySpan,
  parseDay,
  readAgo,
  readCited,
  readDay,
  readDayOfMonth,
  readFullDate,
  readMonth,
  readNeighbour,
  readPeriodBefore,
  readRolling,
  readSessionAfter,
  readSessionBefore,
  readWeekday,
  readWeekdayBefore,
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

export const DATE_WORDS = wordsIn(`
  yesterday today tomorrow tonight week weekend month year last next since before previous first
  ago recently lately january february march april june july august september october november
  december monday tuesday wednesday thursday friday saturday sunday christmas summer winter autumn
  morning minutes hours jan feb mar apr jun jul aug sep sept oct nov dec mon tue tues wed weds thu
  thur thurs fri sat sun xmas easter nye ytd min mins hrs sec secs kgs kilo kilos lbs kms`);

export const MONTH =
  '(?:january|february|march|april|may|june|july|august|september|october|november|december|jan|feb|mar|apr|jun|jul|aug|sept?|oct|nov|dec)';
const WEEKDAY =
  '(?:(?:mon|tues|wednes|thurs|fri|satur|sun)day|mon|tues?|weds?|thu|thurs?|fri|sat|sun)';
const ORDINAL = '(?:st|nd|rd|th)';
export const DAY = `[0-9]{1,2}${ORDINAL}?`;
const YEAR = '(?:19[7-9][0-9]|20[0-9]{2})';
const UNIT = '(day|week|month|year)s?';
const NUMBER = '([0-9]{1,3})';
const COUNT = '([0-9]{1,3}|an?)';
const SESSION = '(?:session|one|time|run|ride)';
const LAST = '(?:last|latest|previous|prior|most recent|most recently)';

const FULL_DATES = [
  '[0-9]{4}-[0-9]{2}-[0-9]{2}',
  '[0-9]{1,2}/[0-9]{1,2}(?:/[0-9]{2,4})?',
  `${DAY} (?:of )?${MONTH}(?: ${YEAR})?`,
  `${MONTH} (?:the )?${DAY}(?:(?: ,)? ${YEAR})?`,
];

const HOLIDAYS = {
  '(?:christmas|xmas) eve': '24 december',
  '(?:christmas|xmas)(?: day)?': '25 december',
  'boxing day': '26 december',
  'new years eve|nye': '31 december',
  'new years?(?: day)?': '1 january',
};

const MONTHS_BEFORE_SEASON = { spring: 2, summer: 5, autumn: 8, winter: 11 };
const DAYS_OF_LATELY = 28;

/** These have a word of a date in them, and name none. */
export const NOT_DATES = [
  `(?:${LAST}|first) (?:[0-9]+ )?(?:set|rep|round|program|block|retest|deload|break|miss|skip|have|take)s?`,
  `(?:${LAST}|first) (?:hit a )?(?:pr|pb|record|personal)s?`,
  '(?:first|1st|last) (?:week|half) (?:of|in)|at first|first (?:or|and|then|thing|exercise)',
  '(?:it|they|sessions?|program) last(?! [a-z0-9])',
  'days? of the week|the week (?:is out|is over|is up|ends)',
  '[0-9]+ (?:kg|lbs?|km?|m|miles?|meters|metres|reps?|swings)',
  // An effort, and not a day in October.
  '(?<!/)[0-9]+/10(?!/)',
  // "Mondays session" is one day, and "on Mondays" is not.
  'on [a-z]+days(?! session)',
  'i may|may (?:i|be|have|not)',
  'i sat|sat (?:down|on|in|at)|the sun',
];

/** Earlier wordings take their words first. chrono-node reads days, and knows no weeks or seasons. */
export const DATE_WORDINGS: DateWording[] = [
  // Days and months by name.
  [`(?:${WEEKDAY} )?(?:the )?(${FULL_DATES.join('|')})`, readFullDate],
  [
    `([0-9]) (${WEEKDAY})s ago`,
    ([count, weekday], context) =>
      readWeekdayBefore(addDays(context.today, 7 - 7 * toCount(count)), weekday, context),
  ],
  [
    `the (${WEEKDAY}) before(?: that)?(?! [a-z])|previous (${WEEKDAY})`,
    (groups, context) =>
      readWeekdayBefore(anchorDate(context) ?? context.today, groups.join(''), context),
  ],
  [`(?:(last) |this )?(${MONTH})s?(?: (?:of )?(${YEAR}|last year|this year))?`, readMonth],

  [
    `(?:(last|next|this) )?(?:coming |past )?(${WEEKDAY})s?(?: (?:of )?(last|this|next) week)?`,
    readWeekday,
  ],
  [`the ${NUMBER}${ORDINAL}(?! (?:set|rep|round|week|session|time|day))`, readDayOfMonth],

  // Days near today.
  [
    `${COUNT} ${UNIT} ago today`,
    ([count, unit], { today }) => daySpan(addUnits(today, -toCount(count), toUnit(unit))),
  ],
  ['day before yesterday', (_, { today }) => daySpan(addDays(today, -2))],
  ['day after tomorrow', (_, { today }) => daySpan(addDays(today, 2))],
  // A night's sleep is filed under the day on which it ends.
  ['last nights?', (_, { today, isAboutSleep }) => daySpan(addDays(today, isAboutSleep ? 0 : -1))],
  ['yesterday(?: morning| afternoon| evening)?', (_, { today }) => daySpan(addDays(today, -1))],
  ['today|tonight|this (?:morning|afternoon|evening)s?', (_, { today }) => daySpan(today)],
  ['tomorrow(?: morning| evening| night)?', (_, { today }) => daySpan(addDays(today, 1))],

  // Holidays, seasons and years.
  [
    '(?:over|during|around) (?:the )?(?:christmas|xmas|holidays)(?: break| holidays| week)?|(?:christmas|xmas) (?:week|break|holidays)',
    (_, context) => {
      const date = parseDay('25 december', context);
      return date ? unitsFrom(date, 0, 'week') : null;
    },
  ],
  ...Object.entries(HOLIDAYS).map(([pattern, date]): DateWording => [
    pattern,
    (_, context) => readDay(date, context),
  ]),
  ...Object.entries(MONTHS_BEFORE_SEASON).map(([season, monthsIn]): DateWording => [
    `(?:last |this |the )?${season}(?: (?:of )?(${YEAR}))?`,
    ([year], { today }) => threeMonths(monthsIn, year, today),
  ]),
  ['(?:last|past|this) quarter', (_, context) => readRolling(['3', 'month'], context)],
  [`(${YEAR})`, ([year]) => unitsFrom(`${year}-01-01`, 0, 'year')],

  // Periods counted from today, or from the last one named. A "#" is a date that was already taken.
  ['(last|this|next|the) weekend', readWeekend],
  [`${UNIT} before last`, ([unit], { today }) => unitsFrom(today, -2, unit)],
  ['the [0-9]+ (?:[a-z]+ )?(?:before|prior)(?: that| it| those)?', readPeriodBefore],
  [`the ${UNIT} (before|after|prior)(?: that| it| to that)?(?! (?:a |my |i |#))`, readNeighbour],
  [`(?<![0-9] )${UNIT} (before|after)(?: that|(?= [?]|$))`, readNeighbour],
  [`(?:previous|prior) ${UNIT}`, readNeighbour],
  [`${COUNT} ${UNIT} (?:ago|back)`, readAgo],
  [
    'same (week|month|day) last year',
    ([unit], context) =>
      unitsFrom(addUnits(anchorDate(context) ?? context.today, -1, 'year'), 0, unit),
  ],
  ['(?:this|same) (?:time|month) last year', (_, { today }) => unitsFrom(today, -12, 'month')],
  [
    `(?:last|past|previous|recent|in|over|within) ${NUMBER} (day|night|week|month|year)s`,
    readRolling,
  ],
  [
    `(?:the last|past|this past) ${UNIT}(?! of)`,
    ([unit = ''], context) => readRolling(['1', unit], context),
  ],
  [`last ${UNIT}(?! of)`, ([unit], { today }) => unitsFrom(today, -1, unit)],
  ['(?:next|coming) (week|month|year)s?', ([unit], { today }) => unitsFrom(today, 1, unit)],
  [
    '(?:this|current|my|the) (week|month|year)s?(?! of| before| after| [0-9])',
    ([unit], { today }) => unitsFrom(today, 0, unit),
  ],
  ['ytd|year to date', (_, { today }) => unitsFrom(today, 0, 'year')],
  [
    'lately|(?<!most )recently|these days|recent (?:weeks|sessions)',
    (_, { today }) => datesSpan(daysUpTo(today, DAYS_OF_LATELY)),
  ],
  ['that (day|session|week|month|year)', readCited],

  // The program.
  ['week ([0-9]{1,2})', ([week]) => ({ kind: 'program_week', week: toCount(week) })],
  [
    '(?:in|during|over|on) (?:this|the current|my current) (?:program|block|plan)',
    () => ({ kind: 'program' }),
  ],
  [
    'since (?:i started|i began|starting|the start of) (?:this|the|my) (?:program|block|plan)',
    () => ({ kind: 'program' }),
  ],

  // Sessions by their place in the history. Nothing here knows the dates of a "first month".
  ['(?:first|1st) (?:[0-9]+ )?(?:week|month|year)s?', () => null],
  [
    `${SESSION} before last|(?:second|2nd) (?:to )?last`,
    (_, { today }) => latestSpan(today, { skip: 1 }),
  ],
  [`the (?:next )?${SESSION} after(?: that| it)?(?! [a-z])`, readSessionAfter],
  [`the (${SESSION}) before(?: that| it)?|(?:${SESSION} )?before that`, readSessionBefore],
  [
    `${NUMBER} sessions (?:ago|back)`,
    ([count], { today }) => latestSpan(today, { skip: toCount(count) - 1 }),
  ],
  [
    `(?:${LAST}|past|recent) ${NUMBER}`,
    ([count], { today }) => latestSpan(today, { count: toCount(count) }),
  ],
  [`${LAST}(?: time)?`, (_, { today }) => latestSpan(today)],
  [
    '(?:(?:my|the|very) first|first(?= [a-z0-9])|1st|earliest)(?: time| day)?|day 1',
    () => ({ kind: 'first', from: null }),
  ],
];
