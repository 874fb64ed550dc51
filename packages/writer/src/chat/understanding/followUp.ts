import { GOALS, MODALITIES, ROAD_UNITS, UNITS } from '@rung/domain';
import {
  isOfCardio,
  isSignal,
  QUERY_MEASURES,
  type Details,
  type LastAnswer,
  type Query,
} from '../query.ts';
import { isAboutHistory, isFixed, usesDetail, type Topic } from '../topics/index.ts';
import type { ParsedQuestion } from './parse.ts';

// These questions have no topic of their own: "and my squat?", "why?", "is that good?".

/** A term with one of these meanings gives a detail, or only joins the question to the last. */
const DETAILS_AND_JOINTS = [
  ...QUERY_MEASURES,
  ...MODALITIES,
  ...UNITS,
  ...ROAD_UNITS,
  ...GOALS.map(goal => `for_${goal}`),
  ...'cardio per_session per_week per_month also it then ever overall now not yes thanks only'.split(
    ' ',
  ),
];
const JOINING_WORDS = /^(my|ok|okay|sessions?|instead|left|right|side)$/;
/** A term with one of these meanings asks something new, whatever else it means. */
const NEW_QUESTIONS = ['most', 'least', 'best', 'progress', 'technique', 'how_long', 'how_often'];
const OPENS_AS_FOLLOW_UP =
  /^(\w+ ,? ?)?(and|also|(what|how) about|same|just|only|no|i meant?|for|in|on|with)\b/;
const SMALL_TALK =
  'it then also what how past my mine not now thanks yes good define summary to_date'.split(' ');

const PAIR_TOPICS: Topic[] = ['swap', 'difference'];

function namesOnlyDetails({ terms, details, has }: ParsedQuestion): boolean {
  if (details.unit && has('it')) return terms.every(({ isKnown }) => isKnown);
  return terms.every(
    ({ text, isKnown, meanings }) =>
      isKnown &&
      !/^(how many|have|got)/.test(text) &&
      !meanings.some(meaning => NEW_QUESTIONS.includes(meaning)) &&
      (meanings.length === 0 ||
        JOINING_WORDS.test(text) ||
        meanings.some(meaning => DETAILS_AND_JOINTS.includes(meaning))),
  );
}

function givenIn(details: Details): (keyof Details)[] {
  const { lifts, spans } = details;
  const lists = (['lifts', 'spans'] as const).filter(key => ({ lifts, spans })[key].length > 0);
  const others = (
    ['measure', 'per', 'sport', 'bellKg', 'distanceM', 'unit', 'familyId'] as const
  ).filter(key => details[key] !== undefined);
  return [...lists, ...others];
}

/** What the last query was of, less whatever cannot go with the new details. */
function subjectKept(last: Query, { lifts, sport, measure }: Details): Partial<Details> {
  if (isSignal(measure) || measure === 'conditioning_load') return { lifts: [] };
  const lastMeasure = isSignal(last.measure) ? undefined : last.measure;
  if (lifts.length > 0) return { measure: isOfCardio(lastMeasure) ? undefined : lastMeasure };
  if (sport === undefined) return last;
  return { lifts: [], measure: last.sport || lastMeasure === 'sessions' ? lastMeasure : undefined };
}

/** One new lift or span takes the place of the second of a pair. */
function replaceIn<Item>(last: Item[], named: Item[], isPair: boolean): Item[] {
  if (named.length === 0) return last;
  return isPair && last.length === 2 && named.length === 1
    ? [...last.slice(0, 1), ...named]
    : named;
}

/** "And my squat?", "what about November?", "in pounds". */
function withOtherDetails(question: ParsedQuestion, last: Query): Query | null {
  const { details, text, has } = question;
  const given = givenIn(details);
  const isGoal = details.goal !== undefined && usesDetail(last.topic, 'goal');
  const isOfSameKind = givenIn(last).some(key => given.includes(key));
  const isOneChange =
    given.length === 1 && (isOfSameKind || !has('lift', 'session', 'signal', 'sport'));
  const isAwaited =
    last.lifts.length === 0 && !isAboutHistory(last.topic) && given.join() === 'lifts';
  const fitsTopic =
    (given.length > 0 || has('ever', 'overall', 'now')) &&
    given.every(key => usesDetail(last.topic, key));
  const isJoined =
    OPENS_AS_FOLLOW_UP.test(text) || isOneChange || isAwaited || given.every(key => key === 'unit');
  if (!namesOnlyDetails(question) || !isJoined || !(fitsTopic || isGoal)) return null;
  return mergeDetails(question, last);
}

/** "And now?" asks for the latest session, and "all time?" leaves nothing to compare. */
function topicKept({ details, has }: ParsedQuestion, topic: Topic): Topic {
  if (givenIn(details).length > 0) return topic;
  if (has('now') && ['first', 'total', 'best'].includes(topic)) return 'session';
  return has('ever') && topic === 'compare' ? 'total' : topic;
}

function mergeDetails(question: ParsedQuestion, last: Query): Query {
  const { details, has } = question;
  const kept = subjectKept(last, details);
  const lastLifts = has('overall') ? [] : (kept.lifts ?? last.lifts);
  const isSportImplied = details.sport === 'any' && !has('cardio');
  return {
    ...details,
    topic: topicKept(question, last.topic),
    lifts: replaceIn(lastLifts, details.lifts, PAIR_TOPICS.includes(last.topic)),
    spans: replaceIn(
      has('ever') || (has('now') && !has('lift')) ? [] : last.spans,
      details.spans,
      true,
    ),
    measure: details.measure ?? kept.measure,
    sport: isSportImplied ? (last.sport ?? 'any') : (details.sport ?? kept.sport),
    bellKg: details.bellKg ?? kept.bellKg,
    distanceM: details.distanceM ?? kept.distanceM,
    per: details.per ?? last.per,
    unit: details.unit ?? last.unit,
    area: last.area,
  };
}

type Reaction = {
  meaning: string;
  /** The topic that follows each topic. After one that is not listed, the answer is given again. */
  after: Partial<Record<Topic, Topic>>;
};

const REACTIONS: Reaction[] = [
  {
    meaning: 'advice',
    after: {
      progress: 'stall',
      best: 'stall',
      decision: 'stall',
      why_hold: 'stall',
      why_back_off: 'stall',
      session: 'what_to_work_on',
      total: 'what_to_work_on',
      average: 'what_to_work_on',
      compare: 'what_to_work_on',
      trend: 'what_to_work_on',
      readiness: 'should_train',
      missed: 'move_day',
      consistency: 'move_day',
      last: 'next_session',
      program: 'next_session',
    },
  },
  {
    meaning: 'why',
    after: {
      progress: 'decision',
      target: 'decision',
      session: 'decision',
      next_session: 'why_today',
      total: 'compare',
      too_easy: 'next_bell',
    },
  },
  { meaning: 'when', after: { total: 'last' } },
  {
    meaning: 'requirement',
    after: { decision: 'stall', why_hold: 'stall', why_back_off: 'stall', progress: 'next_bell' },
  },
  { meaning: 'good', after: { total: 'compare', average: 'trend', best: 'progress' } },
  {
    meaning: 'define',
    after: {
      decision: 'about_progression',
      why_hold: 'about_progression',
      why_back_off: 'about_progression',
      next_bell: 'about_progression',
      target: 'about_sets',
      readiness: 'about_readiness',
      zones: 'about_zones',
    },
  },
  { meaning: 'more_detail', after: { last: 'session', first: 'session', total: 'session' } },
];

function saysMoreThan({ terms }: ParsedQuestion, allowed: string[]): boolean {
  const isAllowed = (meaning: string): boolean =>
    allowed.includes(meaning) || SMALL_TALK.includes(meaning);
  return terms.some(
    ({ isKnown, meanings }) => !isKnown || (meanings.length > 0 && !meanings.some(isAllowed)),
  );
}

/** "Why?", "when was that?", "what should I do about it?". */
function asReaction(question: ParsedQuestion, last: LastAnswer): Query | null {
  const { details, has } = question;
  const reaction = REACTIONS.find(({ meaning }) => has(meaning));
  const isOnlyThanks = reaction?.meaning === 'good' && (has('thanks') || !has('it'));
  if (!reaction || isOnlyThanks || givenIn(details).length > 0) return null;

  const saysMore = saysMoreThan(question, [reaction.meaning, 'how_to', 'can', 'should', 'overall']);
  const { query, namedLift } = last;
  if (saysMore || (isFixed(query.topic) && reaction.meaning === 'advice')) return null;

  const topic = reaction.after[query.topic] ?? query.topic;
  const isOfNamedLift = namedLift && query.lifts.length === 0 && !isAboutHistory(topic);
  return { ...query, topic, lifts: isOfNamedLift ? [[namedLift]] : query.lifts };
}

const COMPARATIVES =
  'compare differ decision harder near more less progress heavier lowered best most least or'.split(
    ' ',
  );

function pairOf<Item>(before: Item[], latest: Item[]): Item[] {
  if (latest.length > 1) return latest;
  const both = [...before.slice(-1), ...latest];
  return [...new Map(both.map(item => [JSON.stringify(item), item])).values()];
}

/** "Which was harder?", "compare the two". */
function asChoice(question: ParsedQuestion, { query, queryBefore }: LastAnswer): Query | null {
  const { has, details, text } = question;
  const isOfTwo =
    has('which') ||
    /\b(the 2|those 2|them|they|both|the difference|percent\w*|the change|the increase)\b/.test(
      text,
    );
  const allowed = [
    'which',
    'number',
    'session',
    'per_session',
    'per_month',
    'per_week',
    'should',
    'how_to',
  ];
  if (
    !isOfTwo ||
    !(has(...COMPARATIVES, 'pace', 'should') || /percent/.test(text)) ||
    has('lift', 'span', 'sport', 'which_lift')
  )
    return null;
  if (saysMoreThan(question, [...COMPARATIVES, ...QUERY_MEASURES, ...allowed])) return null;

  const spans = pairOf(queryBefore?.spans ?? [], query.spans);
  const measure = details.measure ?? (/harder|easier/.test(text) ? 'effort' : query.measure);
  if (spans.length > 1) return { ...query, topic: 'compare', spans, measure };
  const lifts = pairOf(queryBefore?.lifts ?? [], query.lifts);
  if (lifts.length < 2 || has('grouping')) return null;
  const isOfHistory = has('past', 'my') && !isAboutHistory(query.topic);
  if (has('differ')) return { ...query, lifts, topic: 'difference' };
  if (!isOfHistory) return { ...query, lifts };
  return { ...query, lifts, topic: has('progress') ? 'progress' : 'total' };
}

export function asFollowUp(question: ParsedQuestion, last: LastAnswer): Query | null {
  return (
    withOtherDetails(question, last.query) ??
    (last.queryBefore && OPENS_AS_FOLLOW_UP.test(question.text)
      ? withOtherDetails(question, last.queryBefore)
      : null) ??
    asChoice(question, last) ??
    asReaction(question, last)
  );
}
