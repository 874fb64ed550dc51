import type { LiftId, LocalDate } from '@rung/domain';
import { dayCount, daysUpTo, unitAround, unitOf } from '../calendar.ts';
import { isOfCardio, isSignal, type LastAnswer, type Query, type QuerySpan } from '../query.ts';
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

function pointsBack({ has, text }: ParsedQuestion): boolean {
  return (
    has('it', 'then', 'also') ||
    /\b(since|of each)( \?)?$/.test(text) ||
    /^(\w+ ,? ?)?and\b/.test(text)
  );
}

function keepsSubject(question: ParsedQuestion, topic: Topic): boolean {
  const { has } = question;
  if (has('overall', 'which_lift', 'signal', 'conditioning_load', 'program')) return false;
  if (has('it') || (topic === 'compare' && question.namesSecondOfTwo && !has('lifting')))
    return true;
  const isOfAllTraining = isAboutHistory(topic) && /\b(sessions?|train\w*)\b/.test(question.text);
  if (has('lifting', 'owned') || isOfAllTraining) {
    return has('grouping', 'average') && !has('my');
  }
  if (pointsBack(question)) return topic !== 'session';
  if (has('period', 'earlier')) return false;
  return (
    OF_THE_LIFT_IN_HAND.includes(topic) ||
    (has('measure', 'how_many', 'average', 'most', 'least', 'compare') && !has('my'))
  );
}

function liftsFor(question: ParsedQuestion, topic: Topic, last: LastAnswer): LiftId[][] {
  const { lifts, sport } = question.details;
  const named = last.namedLift && question.has('it') ? [[last.namedLift]] : [];
  const inHand = last.query.lifts.length > 0 ? last.query.lifts : named;
  const isOtherOfPair =
    lifts.length === 1 &&
    ((question.has('it') && question.has('swap', 'differ', 'compare') && !question.has('span')) ||
      (/\binstead\b(?! of)|^or |\bhelp\b/.test(question.text) &&
        topic === 'swap' &&
        !question.has('what', 'advice')));
  if (isOtherOfPair && inHand[0]?.[0] !== lifts[0]?.[0]) return [...inHand.slice(0, 1), ...lifts];
  return lifts.length === 0 && !sport && keepsSubject(question, topic) ? inHand : lifts;
}

function spansInHand({ query, citedDate }: LastAnswer): QuerySpan[] {
  if (citedDate && POINT_TO_A_SESSION.includes(query.topic)) {
    const unit = query.per === 'week' || query.per === 'month' ? query.per : 'day';
    return [{ kind: 'dates', ...unitAround(citedDate, unit) }];
  }
  return isAboutHistory(query.topic) ? query.spans : [];
}

function spansFor(question: ParsedQuestion, topic: Topic, last: LastAnswer): QuerySpan[] {
  const { has, details, namesSecondOfTwo } = question;
  const inHand = spansInHand(last);
  if (topic === 'compare' && namesSecondOfTwo && (has('it') || !has('now', 'my'))) {
    return [...inHand.slice(0, 1), ...details.spans];
  }
  if (
    details.spans.length > 0 ||
    (has('ever', 'now', 'to_date') && !/\bwas (it|that)\b/.test(question.text))
  ) {
    return details.spans;
  }
  if (topic === 'compare') return inHand;
  if (topic === 'progress' || topic === 'trend') {
    const runsOn = /\bsince\b/.test(question.text);
    return has('past', 'compare') && !has('my') && !runsOn ? inHand : [];
  }
  if (OF_THE_PERIOD_IN_HAND.includes(topic)) {
    if (has('it', 'then')) return inHand;
    const isOfThePresent = has('my', 'usually') && !has('past') && !pointsBack(question);
    return isOfThePresent || !isAboutHistory(last.query.topic) ? [] : last.query.spans;
  }
  const isAmongThose = POINT_TO_A_SESSION.includes(topic) && (has('then') || !has('my', 'when'));
  return isAmongThose && isAboutHistory(last.query.topic) ? last.query.spans : [];
}

/** Fills in what a question leaves to be understood from the answer before it. */
export function carryOver(question: ParsedQuestion, topic: Topic, last: LastAnswer): Query {
  const { details, has } = question;
  const { sport, measure, bellKg } = last.query;
  const isSameSubject = details.lifts.length === 0 && keepsSubject(question, topic);
  const isSportImplied = details.sport === 'any' && !has('cardio');
  const keepsSport = isSportImplied || (isSameSubject && !details.sport);
  const keepsMeasure =
    isSameSubject &&
    !details.sport &&
    (isSignal(measure) ||
      isOfCardio(measure) ||
      (has('it') && topic !== 'session') ||
      OF_THE_MEASURE_IN_HAND.includes(topic));
  const keepsBell =
    /\b(with|used?) it\b/.test(question.text) ||
    (isSameSubject && topic === 'total' && !has('ever'));
  const isSameBest = topic === 'best' && !has('best', 'most');
  return {
    ...details,
    topic,
    lifts: liftsFor(question, topic, last),
    spans: spansFor(question, topic, last),
    sport: (keepsSport ? sport : undefined) ?? details.sport,
    // "For how many reps?" asks about the same best set, and not for another.
    measure: isSameBest ? measure : (details.measure ?? (keepsMeasure ? measure : undefined)),
    familyId: details.familyId ?? (has('goal') ? undefined : last.query.familyId),
    per: details.per ?? (topic === 'most' || topic === 'least' ? last.query.per : undefined),
    bellKg: details.bellKg ?? (keepsBell ? bellKg : undefined),
  };
}

/** What "than last month" or "than last time" is said of, when nothing else is. */
export function presentOf(span: QuerySpan, today: LocalDate): QuerySpan {
  if (span.kind !== 'dates') return { kind: 'latest', count: 1, skip: 0, to: today };
  const unit = unitOf(span);
  if (unit === 'day') return { kind: 'latest', count: 1, skip: 0, to: today };
  const current = unit && unitAround(today, unit);
  const isNext = current && dayCount({ from: span.to, to: current.from }) === 2;
  return { kind: 'dates', ...(isNext ? current : daysUpTo(today, dayCount(span))) };
}
