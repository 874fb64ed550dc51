import { addDays, type LocalDate } from '@rung/domain';
import {
  addUnits,
  allTimeTo,
  dayCount,
  daysUpTo,
  unitAround,
  unitOf,
  type Dates,
} from '../../calendar.ts';
import type { QuerySpan } from '../details.ts';
import { distinct } from '../distinct.ts';
import type { LastAnswer } from '../query.ts';
import { usesDetail, type Topic } from '../topics/index.ts';
import { DATE_WORDINGS } from './dateWordings.ts';

/** A span, and the words that lead up to it from the span before. */
type Mention = { lead: string; span: QuerySpan };

const WORDINGS = DATE_WORDINGS.map(([pattern, read]) => ({
  pattern: new RegExp(`\\b(?:${pattern})\\b`, 'g'),
  read,
}));

const PAST_TENSE =
  /\b(did|was|were|had|been|since|went|slept|ran|done|missed|lifted|logged|compare|how many)\b/;
const FUTURE_TENSE =
  /\b(will|next|should|(can|could) i|is|am|do i|until|till|by|planned|plan|coming|going|away)\b/;

const TOPICS_AHEAD: Topic[] = ['next_session', 'week_plan', 'target', 'should_train', 'move_day'];
const COMPARED_WITH =
  /\b(than|vs|against|same( \w+)? as|(compar|differ)\w* (\w+ ){0,3}(to|with|from))\b/;

/** "This week or last" leaves out its second "week". */
const SHORTENED = /\b(this (week|month|year)\b.* last)(?= \?| ,|$)/;
/** "Compare my last 2 sessions" compares them with each other. */
const LAST_TWO =
  /\b(compare (?:\w+ )*?)(?:the |my )?last 2 (session|week|month|year)s\b(?! (?:with|to|vs|against))/;
/** In January, "this December" and "last December" would be the same month. */
const THIS_AND_LAST =
  /\b(this ((?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)\w*) .*)last \2\b/;
const HALVES = /(first half of (\w+(?: year| month)?) .*second half)\b(?! of)/;
/** "1 to 15 December" leaves out its first "December". */
const DAYS_OF_A_MONTH =
  /\b(\d\d?(?:st|nd|rd|th)?)( to | and |-)((?:the )?\d\d?(?:st|nd|rd|th)? (?:of )?((?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)\w*))/;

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
  // In "back after 6 weeks", the weeks are a length of time, and have no after.
  const isLength =
    mention.span.kind === 'dates' && mention.span.from < today && mention.span.to === today;
  if (isLength) return mention;
  return MODIFIERS.reduce(({ lead, span }, [words, modify]) => {
    const bare = lead.replace(/\s*(\bthe)?\s*$/, '');
    if (span.kind !== 'dates' || !words.test(bare)) return { lead, span };
    return { lead: bare.replace(words, ''), span: { kind: 'dates', ...modify(span, today) } };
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
    ['until', 'till', 'through', 'thru'].includes(link) ||
    (!isComparing && (link === 'to' || (link === 'and' && /\bbetween\b/.test(first.lead))));
  return first.span.kind === 'dates' && isRange && first.span.from <= to
    ? { ...first.span, to }
    : null;
}

function spansOf(mentions: Mention[], text: string): QuerySpan[] {
  const [first, second, ...others] = mentions;
  const isComparing = /\b(compar\w+|vs|differ\w*|than|against|or)\b/.test(text);
  const one = first && second && joined(first, second, isComparing);
  return distinct((one ? [{ span: one }, ...others] : mentions).map(({ span }) => span));
}

/** What "the week before" counts from. It reaches back past an aside that has no span. */
function spanInHand(last: LastAnswer | null): QuerySpan | undefined {
  if (!last) return undefined;
  return usesDetail(last.query.topic, 'spans') ? last.query.spans[0] : last.queryBefore?.spans[0];
}

function looksAhead(text: string, today: LocalDate, last: LastAnswer | null): boolean {
  if (/\b(plan\w*|scheduled?) for\b/.test(text)) return true;
  if (PAST_TENSE.test(text)) return false;
  const [span] = last?.query.spans ?? [];
  const wasAhead =
    (last !== null && TOPICS_AHEAD.includes(last.query.topic)) ||
    (span?.kind === 'dates' && span.from > today);
  return FUTURE_TENSE.test(text) || wasAhead;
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
    citedDate: last?.citedDate ?? null,
  };
  const whole = text
    .replace(HALVES, '$1 of $2')
    .replace(LAST_TWO, '$1 last $2 vs the $2 before')
    .replace(SHORTENED, '$1 $2')
    .replace(THIS_AND_LAST, '$1same month last year')
    .replace(DAYS_OF_A_MONTH, '$1 $4 until $3');

  // What is found is blanked out, so that the places of the rest stay as they are.
  let unmatched = whole;
  const matches = WORDINGS.flatMap(({ pattern, read }) =>
    [...unmatched.matchAll(pattern)].map(match => {
      const [words, ...groups] = match;
      const end = match.index + words.length;
      unmatched = unmatched.slice(0, match.index) + '#'.repeat(words.length) + unmatched.slice(end);
      return { start: match.index, end, words, groups: groups.map(group => group ?? ''), read };
    }),
  );

  let position = 0;
  for (const { start, end, words, groups, read } of matches.sort((a, b) => a.start - b.start)) {
    const span = read(groups, {
      ...context,
      anchor: mentions.at(-1)?.span ?? spanInHand(last),
    });
    const lead = whole.slice(position, start);
    const isSinceFirst = span?.kind === 'first' && /\bsince (my |the |i )?(very )?$/.test(lead);
    if (isSinceFirst) mentions.push({ lead, span: { kind: 'dates', ...allTimeTo(today) } });
    else if (span) mentions.push(modified({ lead, span }, today));
    else unread.push(words);
    position = end;
  }

  // The comma keeps the words on either side from reading as one phrase.
  const rest = [...mentions.map(({ lead }) => lead), whole.slice(position)].join(' , ');
  const spans = spansOf(mentions, text);
  const namesSecondOfTwo = spans.length === 1 && COMPARED_WITH.test(mentions[0]?.lead ?? '');
  return { spans, unread, namesSecondOfTwo, rest };
}
