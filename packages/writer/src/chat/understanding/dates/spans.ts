import { addDays, type LocalDate } from '@rung/domain';
import {
  addUnits,
  allTimeTo,
  dayCount,
  daysUpTo,
  unitAround,
  unitOf,
  type Dates,
} from '../../../calendar.ts';
import { datesSpan, isSignal, type QuerySpan } from '../../details.ts';
import { distinct } from '../../distinct.ts';
import type { LastAnswer } from '../../query.ts';
import { usesDetail, type Topic } from '../../topics/index.ts';
import { isPastTense } from '../text/grammar.ts';
import { anyOf, everyOf } from '../text/patterns.ts';
import { DATE_WORDINGS, DAY, MONTH, NOT_DATES } from './wordings.ts';

/** A span, and the words that lead up to it from the span before. */
type Mention = { lead: string; span: QuerySpan };

type Match = {
  start: number;
  words: string;
  groups: string[];
  read: (typeof DATE_WORDINGS)[number][1];
};

const WORDINGS = DATE_WORDINGS.map(([pattern, read]) => ({ pattern: everyOf(pattern), read }));
const NOT_A_DATE = everyOf(...NOT_DATES);
/** Enough for two ranges. It bounds the work that a message can cause. */
const MOST_DATES_READ = 4;

const LOOKS_BACK = anyOf('since|done|missed|lifted|logged|compare|how many');
const LOOKS_AHEAD = anyOf(
  'will|next|should|(can|could|do) i|is|am|until|till|by|plan|planned|coming|going|away',
);
const TOPICS_AHEAD: Topic[] = ['next_session', 'week_plan', 'target', 'should_train', 'move_day'];

const COMPARES = anyOf('compar[a-z]+|differ[a-z]*|vs|than|against|or');
const COMPARED_WITH = anyOf(
  'than|vs|against|beat|ahead of|on pace with|same( [a-z]+)? as',
  '(compar|differ)[a-z]* ([a-z]+ ){0,3}(to|with|from)',
);

/** Each of these writes out what a wording of two spans leaves out. */
const SHORTENINGS: [RegExp, string][] = [
  // "The first half of May with the second half".
  [/(first half of (\w+(?: year| month)?) .*second half)\b(?! of)/, '$1 of $2'],
  // "Compare my last 2 sessions".
  [
    /\b(compare .*?)(?:the |my )?last 2 (session|week|month|year)s( \?)?$/,
    '$1last $2 vs the $2 before',
  ],
  // "This week or last".
  [/\b(this (week|month|year)\b.* last)(?= \?| ,|$)/, '$1 $2'],
  // "December and last December", which in January would be the same month.
  [anyOf(`((${MONTH}) .*)last \\2`), '$1same month last year'],
  // "1 to 15 December".
  [anyOf(`(${DAY})(?: to | and |-)((?:the )?${DAY} (?:of )?(${MONTH}))`), '$1 $3 until $2'],
];

/** Words before a period that stretch it, or pick a part of it. */
const MODIFIERS: [RegExp, (dates: Dates, today: LocalDate) => Dates][] = [
  [/\b(?:first|1st) week (?:of|in)$/, ({ from }) => ({ from, to: addDays(from, 6) })],
  [/\b(?:second|2nd) week (?:of|in)$/, ({ from }) => daysUpTo(addDays(from, 13), 7)],
  [/\b(?:third|3rd) week (?:of|in)$/, ({ from }) => daysUpTo(addDays(from, 20), 7)],
  [/\b(?:last|final) week (?:of|in)$/, ({ to }) => daysUpTo(to, 7)],
  [/\bweek (?:of|starting|beginning|commencing)$/, ({ from }) => unitAround(from, 'week')],
  [/\b(?:day|night) before$/, ({ from }) => daysUpTo(addDays(from, -1), 1)],
  [/\bday after$/, ({ to }) => daysUpTo(addDays(to, 1), 1)],
  [/\bweek before$/, ({ from }) => daysUpTo(addDays(from, -1), 7)],
  [/\bweek after$/, ({ to }) => daysUpTo(addDays(to, 7), 7)],
  [/\b(?:first|1st) half of$/, dates => partOf(dates, 0, 1 / 2)],
  [/\b(?:second|2nd) half of$/, dates => partOf(dates, 1 / 2, 1)],
  [/\b(?:(?<=in |since |^)early|(?:start|beginning) of)$/, dates => partOf(dates, 0, 1 / 3)],
  [/\b(?:mid|middle of)$/, dates => partOf(dates, 1 / 3, 2 / 3)],
  [/\b(?:late|end of)$/, dates => partOf(dates, 2 / 3, 1)],
  [/\bsince$/, ({ from }, today) => ({ from, to: today })],
  [
    /\bbefore$/,
    (dates, today) => (dates.from < today ? allTimeTo(addDays(dates.from, -1)) : dates),
  ],
  [
    /\bafter$/,
    ({ to }, today) => ({ from: addDays(to, 1), to: to < today ? today : addDays(to, 1) }),
  ],
];

function partOf(dates: Dates, start: number, end: number): Dates {
  const dayAt = (share: number): LocalDate =>
    unitOf(dates) === 'year'
      ? addUnits(dates.from, Math.round(12 * share), 'month')
      : addDays(dates.from, Math.floor(dayCount(dates) * share));
  return dates.from === dates.to ? dates : { from: dayAt(start), to: addDays(dayAt(end), -1) };
}

function modified(mention: Mention, today: LocalDate): Mention {
  const isSinceFirst =
    mention.span.kind === 'first' && /\bsince (my |the |i )?$/.test(mention.lead);
  if (isSinceFirst) return { ...mention, span: datesSpan(allTimeTo(today)) };

  return MODIFIERS.reduce(({ lead, span }, [words, modify]) => {
    const bare = lead.replace(/\s*(\bthe)?\s*$/, '');
    if (span.kind !== 'dates' || !words.test(bare)) return { lead, span };
    return { lead: bare.replace(words, ''), span: datesSpan(modify(span, today)) };
  }, mention);
}

/** "From March to May" and "my last session in May" each name one span with two mentions. */
function joined(first: Mention, second: Mention, isComparing: boolean): QuerySpan | null {
  if (second.span.kind !== 'dates') return null;
  const { from, to } = second.span;
  const isWithin = /\b(in|of) (the )?$/.test(second.lead) || !isComparing;
  if (first.span.kind === 'latest' && isWithin) return { ...first.span, to };
  if (first.span.kind === 'first' && isWithin) return { kind: 'first', from };

  const link = second.lead.replace(/\bthe\b/, '').trim();
  const isRange =
    ['until', 'till', 'through'].includes(link) ||
    (!isComparing && (link === 'to' || (link === 'and' && /\bbetween\b/.test(first.lead))));
  return first.span.kind === 'dates' && isRange && first.span.from <= to
    ? { ...first.span, to }
    : null;
}

function spansOf(mentions: Mention[], text: string): QuerySpan[] {
  const [first, second, ...others] = mentions;
  const one = first && second && joined(first, second, COMPARES.test(text));
  return distinct((one ? [{ span: one }, ...others] : mentions).map(({ span }) => span));
}

/** What "the week before" counts from. It reaches back past an aside that has no span. */
function lastSpanOf(last: LastAnswer | null): QuerySpan | undefined {
  if (!last) return undefined;
  return usesDetail(last.query.topic, 'spans') ? last.query.spans[0] : last.queryBefore?.spans[0];
}

function looksAhead(text: string, today: LocalDate, last: LastAnswer | null): boolean {
  if (/\b(plan\w*|scheduled?) for\b/.test(text)) return true;
  if (isPastTense(text) || LOOKS_BACK.test(text)) return false;
  const [span] = last?.query.spans ?? [];
  const wasAhead =
    (last !== null && TOPICS_AHEAD.includes(last.query.topic)) ||
    (span?.kind === 'dates' && span.from > today);
  return LOOKS_AHEAD.test(text) || wasAhead;
}

/** The wordings in a text, in its order. */
function matchesIn(text: string): Match[] {
  // What is taken is blanked out, so that the places of the rest stay as they are.
  const blank = (words: string): string => '#'.repeat(words.length);
  let untaken = text.replace(NOT_A_DATE, blank);
  const matches: Match[] = [];
  for (const { pattern, read } of WORDINGS) {
    for (const match of untaken.matchAll(pattern)) {
      const [words, ...groups] = match;
      matches.push({ start: match.index, words, groups: groups.map(group => group ?? ''), read });
    }
    untaken = untaken.replace(pattern, blank);
  }
  return matches.sort((a, b) => a.start - b.start).slice(0, MOST_DATES_READ);
}

/**
 * The spans that a text names, in its order, and the text without them. A date that does not exist,
 * such as 31 February, is listed in `unread`.
 */
export function takeSpans(
  text: string,
  today: LocalDate,
  last: LastAnswer | null,
): { spans: QuerySpan[]; unread: string[]; namesSecondOfTwo: boolean; rest: string } {
  const mentions: Mention[] = [];
  const unread: string[] = [];
  const context = {
    today,
    looksAhead: looksAhead(text, today, last),
    isAboutSleep: /\b(sleep|slept|hrv|heart rate)\b/.test(text) || isSignal(last?.query.measure),
    citedDate: last?.citedDate ?? null,
  };
  const whole = SHORTENINGS.reduce((result, [short, full]) => result.replace(short, full), text);

  let position = 0;
  for (const { start, words, groups, read } of matchesIn(whole)) {
    const span = read(groups, { ...context, anchor: mentions.at(-1)?.span ?? lastSpanOf(last) });
    const lead = whole.slice(position, start);
    if (!span) {
      unread.push(words);
      continue;
    }
    mentions.push(modified({ lead, span }, today));
    position = start + words.length;
  }

  // The comma keeps the words on either side from reading as one phrase.
  const rest = [...mentions.map(({ lead }) => lead), whole.slice(position)].join(' , ');
  const spans = spansOf(mentions, text);
  const namesSecondOfTwo = spans.length === 1 && COMPARED_WITH.test(mentions[0]?.lead ?? '');
  return { spans, unread, namesSecondOfTwo, rest };
}
