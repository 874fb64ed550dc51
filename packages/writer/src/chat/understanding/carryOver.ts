import { addDays, type LiftId, type LocalDate } from '@rung/domain';
import { dayCount, daysUpTo, unitAround, unitOf } from '../../calendar.ts';
import { isOfCardio, isOneDay, isSignal, type QuerySpan } from '../details.ts';
import { distinct } from '../distinct.ts';
import type { LastAnswer, Query } from '../query.ts';
import { isAboutHistory, type Topic } from '../topics/index.ts';
import type { ParsedQuestion } from './parse.ts';

// A question with a topic of its own may still leave out the lift or the period of the last one.

/** With no lift named, these are about the lift in hand rather than about every lift. */
const OF_THE_LIFT_IN_HAND: Topic[] = [
  'best',
  'first',
  'last',
  'estimate',
  'bell_history',
  'balance',
  'stall',
  'decision',
  'why_back_off',
  'why_hold',
  'why_add',
  'next_bell',
  'too_easy',
  'too_hard',
  'target',
  'rest_between_sets',
  'swap',
  'technique',
  'purpose',
  'difference',
  'variants',
  'grip',
  'banging',
];

/** With no period named, these are about the period in hand. */
const OF_THE_PERIOD_IN_HAND: Topic[] = [
  'session',
  'total',
  'average',
  'compare',
  'zones',
  'missed',
  'consistency',
  'decision',
];

const OF_THE_MEASURE_IN_HAND: Topic[] = ['compare', 'trend', 'average', 'most', 'least'];

/** These answers point to one session, which "it" then means. */
const POINT_TO_A_SESSION: Topic[] = ['best', 'most', 'least', 'first', 'last'];

export function pointsBack({ has, text }: ParsedQuestion): boolean {
  return has('it', 'then', 'also') || /^(\w+ ,? ?)?and\b|\b(since|of each|one)( \?)?$/.test(text);
}

const MOST_WORDS_OF_A_FOLLOW_UP = 6;

export function isShort({ text }: ParsedQuestion): boolean {
  return text.replace(/ [?,]/g, '').split(' ').length <= MOST_WORDS_OF_A_FOLLOW_UP;
}

/** A question in full that does not point back is taken as a new one. */
export function standsAlone(question: ParsedQuestion): boolean {
  const hasOwnSubject =
    question.has('define') ||
    (question.has('lift') &&
      question.has('how_many', 'span', 'best', 'most') &&
      !question.has('counts'));
  return (
    (!isShort(question) || hasOwnSubject) && !pointsBack(question) && !question.has('statement')
  );
}

/** "How many reps?" leaves open of what. "When was my last record?" asks about every lift. */
function lacksSubject({ has, text }: ParsedQuestion, topic: Topic): boolean {
  if (has('period')) return false;
  if (!isAboutHistory(topic)) return OF_THE_LIFT_IN_HAND.includes(topic);

  const isOfAnyRecord = /\b(a|last|latest) (pr|pb|personal)|\b(prs|pbs|records)\b/.test(text);
  const isOfAnyBell = has('which_bell') && has('most', 'least');
  if (has('earlier', 'today', 'variety', 'started') || isOfAnyRecord || isOfAnyBell) return false;
  const isBareFigure = has('measure', 'how_many', 'average', 'most', 'least') && !has('my');
  return isBareFigure || OF_THE_LIFT_IN_HAND.includes(topic);
}

/** Whether a question that names no lift or sport is about the last one. */
function keepsSubject(question: ParsedQuestion, topic: Topic): boolean {
  const { has, text, namesSecondOfTwo } = question;
  const isOfProgram = has('program') && topic !== 'target';
  if (isOfProgram || has('lift', 'sport', 'overall', 'which_lift', 'signal', 'conditioning_load')) {
    return false;
  }
  if (has('it') || (namesSecondOfTwo && !standsAlone(question))) {
    return !has('statement') || OF_THE_LIFT_IN_HAND.includes(topic);
  }

  const isOfAllTraining =
    (isAboutHistory(topic) || has('span')) &&
    /(?<!the last \d+ )\b(sessions?|train\w*)\b/.test(text);
  if (isOfAllTraining || has('lifting', 'owned')) {
    return has('per_session') && has('average', 'how_many') && !has('my');
  }
  if (pointsBack(question)) return topic !== 'session';
  return lacksSubject(question, topic);
}

/** "Can I swap it for lunges?" and "or lunges instead?" name only the second of two lifts. */
function namesSecondLift({ has, text }: ParsedQuestion, topic: Topic): boolean {
  if (!has('lift') || has('lifts')) return false;
  if (has('it')) return has('swap', 'differ', 'compare') && !has('span');
  return (
    topic === 'swap' &&
    /\binstead\b(?! of)|^(or|with|for) |\bhelp\b/.test(text) &&
    !has('what', 'advice')
  );
}

function liftsFor(question: ParsedQuestion, topic: Topic, last: LastAnswer): LiftId[][] {
  const { lifts } = question.details;
  const named = last.namedLift && question.has('it') ? [[last.namedLift]] : [];
  const inHand = last.query.lifts.length > 0 ? last.query.lifts : named;
  if (namesSecondLift(question, topic)) return distinct([...inHand.slice(0, 1), ...lifts]);
  return keepsSubject(question, topic) ? inHand : lifts;
}

function spansAskedAbout({ query }: LastAnswer): QuerySpan[] {
  return isAboutHistory(query.topic) ? query.spans : [];
}

/** What "it" means: the session that the last answer found, or else the period that it was about. */
function spansPointedTo(last: LastAnswer): QuerySpan[] {
  const { query, citedDate } = last;
  if (!citedDate || !POINT_TO_A_SESSION.includes(query.topic)) return spansAskedAbout(last);
  const unit = query.per === 'week' || query.per === 'month' ? query.per : 'day';
  return [{ kind: 'dates', ...unitAround(citedDate, unit) }];
}

function periodInHand(question: ParsedQuestion, topic: Topic, last: LastAnswer): QuerySpan[] {
  const { has } = question;
  const isOfTheOneFound = topic === 'session' && isShort(question) && !has('my');
  if (has('it', 'then') || isOfTheOneFound) return spansPointedTo(last);
  const isOfThePresent = !has('past') && (has('my', 'usually') || standsAlone(question));
  return isOfThePresent ? [] : spansAskedAbout(last);
}

function spansLeftOut(question: ParsedQuestion, topic: Topic, last: LastAnswer): QuerySpan[] {
  const { has, text } = question;
  if (topic === 'progress' || topic === 'trend') {
    const isOfThatTime = has('past', 'compare', 'most') && !has('my') && !/\bsince\b/.test(text);
    return isOfThatTime ? spansPointedTo(last) : [];
  }
  if (OF_THE_PERIOD_IN_HAND.includes(topic)) return periodInHand(question, topic, last);
  const isAmongThose =
    POINT_TO_A_SESSION.includes(topic) &&
    !has('my', 'when', 'lift', 'signal') &&
    (!standsAlone(question) || /^which .* (was|had)\b/.test(text));
  return isAmongThose ? spansAskedAbout(last) : [];
}

function spansFor(question: ParsedQuestion, topic: Topic, last: LastAnswer): QuerySpan[] {
  const { has, text, details, namesSecondOfTwo } = question;
  const isComparedWithLast =
    topic === 'compare' && namesSecondOfTwo && (has('it') || !has('now', 'my'));
  if (isComparedWithLast) return distinct([...spansPointedTo(last).slice(0, 1), ...details.spans]);

  // "Why was November lower?" is still about both months.
  const isOneOfThePair = distinct([...last.query.spans, ...details.spans]).length === 2;
  if (topic === 'compare' && last.query.spans.length === 2 && isOneOfThePair) {
    return last.query.spans;
  }

  const isOfAllTime =
    has('ever', 'now', 'to_date') && !/\bwas (it|that)\b|\b(it|that) compare/.test(text);
  return has('span') || isOfAllTime ? details.spans : spansLeftOut(question, topic, last);
}

function measureFor(question: ParsedQuestion, topic: Topic, { measure }: Query): Query['measure'] {
  const { details, has } = question;
  // "For how many reps?" asks about the same best set, and not for another.
  if (topic === 'best' && !has('best', 'most')) return measure;
  if (details.measure || !keepsSubject(question, topic)) return details.measure;

  const isTheSubject = isSignal(measure) || isOfCardio(measure);
  const isMeant = OF_THE_MEASURE_IN_HAND.includes(topic) || (has('it') && topic !== 'session');
  return isMeant || (isTheSubject && !has('my')) ? measure : undefined;
}

/** Fills in what a question leaves to be understood from the answer before it. */
export function carryOver(question: ParsedQuestion, topic: Topic, last: LastAnswer): Query {
  const { details, has, text } = question;
  const { query } = last;
  const isSameSubject = keepsSubject(question, topic);
  const keepsSport = isSameSubject || (details.sport === 'any' && !has('cardio'));
  const keepsBell = /\b(with|used?) it\b/.test(text) || (isSameSubject && topic === 'total');
  const keepsPer = isSameSubject && (topic === 'most' || topic === 'least');
  const kept = <Value>(keeps: boolean, value: Value): Value | undefined =>
    keeps ? value : undefined;
  return {
    ...details,
    topic,
    lifts: liftsFor(question, topic, last),
    spans: spansFor(question, topic, last),
    measure: measureFor(question, topic, query),
    sport: kept(keepsSport, query.sport) ?? details.sport,
    bellKg: details.bellKg ?? kept(keepsBell, query.bellKg),
    per: details.per ?? kept(keepsPer, query.per),
    familyId:
      details.familyId ??
      kept(
        has('it') || (topic === 'about_program' && !has('goal', 'lift', 'program')),
        query.familyId,
      ),
  };
}

/** What "than last month" or "than last time" is said of, when nothing else is. */
function presentOf(span: QuerySpan, today: LocalDate): QuerySpan {
  if (span.kind !== 'dates' || isOneDay(span)) {
    return { kind: 'latest', count: 1, skip: 0, to: today };
  }
  const unit = unitOf(span);
  const current = unit && unitAround(today, unit);
  const isNext = current?.from === addDays(span.to, 1);
  return { kind: 'dates', ...(isNext ? current : daysUpTo(today, dayCount(span))) };
}

/** "More than last month" compares the present with it, and "stronger than in May" runs from May. */
export function withPresent(query: Query, question: ParsedQuestion, today: LocalDate): Query {
  const { topic } = query;
  const [span, second] = query.spans;
  if (!span || second || !(question.namesSecondOfTwo || question.has('now'))) return query;

  if (topic === 'compare') return { ...query, spans: distinct([presentOf(span, today), span]) };
  if (topic === 'progress' && span.kind === 'dates') {
    return { ...query, spans: [{ ...span, to: today }] };
  }
  if (topic === 'progress' && span.kind === 'first') return { ...query, spans: [] };
  // "Why is it lower than last week?" asks about the latest decision, and not last week's.
  return question.namesSecondOfTwo && !isAboutHistory(topic) ? { ...query, spans: [] } : query;
}
