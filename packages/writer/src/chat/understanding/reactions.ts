import { QUERY_MEASURES } from '../details.ts';
import { distinct } from '../distinct.ts';
import type { LastAnswer, Query } from '../query.ts';
import { isAboutHistory, isFixed, type Topic } from '../topics/index.ts';
import { detailsGiven, type ParsedQuestion } from './parse.ts';

// These questions name nothing, and only react to the last answer: "why?", "is that good?".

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
    after: {
      decision: 'stall',
      why_hold: 'stall',
      why_back_off: 'stall',
      total: 'stall',
      progress: 'next_bell',
    },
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

const SMALL_TALK =
  `it then also what how past my mine not now thanks yes good define summary to_date
  how_to can should`.split(/\s+/);
const COMPARATIVES =
  `compare differ decision harder near more less progress heavier lowered best most
  least or pace should`.split(/\s+/);
const OF_A_CHOICE = [
  ...COMPARATIVES,
  ...QUERY_MEASURES,
  'which',
  'number',
  'session',
  'per_session',
  'per_week',
  'per_month',
];
const POINTS_TO_TWO = /\b(which|the 2|those 2|them|they|both|the (difference|change|increase))\b/;

function saysMoreThan({ terms }: ParsedQuestion, allowed: string[]): boolean {
  const isAllowed = (meaning: string): boolean =>
    allowed.includes(meaning) || SMALL_TALK.includes(meaning);
  return terms.some(
    ({ isKnown, meanings }) => !isKnown || (meanings.length > 0 && !meanings.some(isAllowed)),
  );
}

/** "Why?", "when was that?", "what should I do about it?". */
export function asReaction(
  question: ParsedQuestion,
  { query, namedLift }: LastAnswer,
): Query | null {
  const { details, has } = question;
  const reaction = REACTIONS.find(({ meaning }) => has(meaning));
  if (!reaction || detailsGiven(details).length > 0) return null;

  const { meaning, after } = reaction;
  const isOnlyThanks = meaning === 'good' && (has('thanks') || !has('it'));
  const hasNoAdvice = meaning === 'advice' && isFixed(query.topic);
  if (isOnlyThanks || hasNoAdvice || saysMoreThan(question, [meaning, 'overall'])) return null;

  const topic = after[query.topic] ?? query.topic;
  const isOfNamedLift = namedLift && query.lifts.length === 0 && !isAboutHistory(topic);
  return { ...query, topic, lifts: isOfNamedLift ? [[namedLift]] : query.lifts };
}

function pairOf<Item>(before: Item[] = [], latest: Item[]): Item[] {
  return latest.length > 1 ? latest : distinct([...before.slice(-1), ...latest]);
}

function topicOfTwoLifts({ has }: ParsedQuestion, topic: Topic): Topic {
  if (has('differ')) return 'difference';
  if (has('near')) return 'next_bell';
  if (isAboutHistory(topic) || !has('past', 'my')) return topic;
  return has('progress') ? 'progress' : 'total';
}

/** "Which was harder?", "compare the two", "in percent?". */
export function asChoice(
  question: ParsedQuestion,
  { query, queryBefore }: LastAnswer,
): Query | null {
  const { has, details, text } = question;
  const isChoice = (POINTS_TO_TWO.test(text) && has(...COMPARATIVES)) || text.includes('percent');
  if (!isChoice || has('lift', 'span', 'sport') || saysMoreThan(question, OF_A_CHOICE)) return null;

  const spans = pairOf(queryBefore?.spans, query.spans);
  const measure = details.measure ?? (has('harder') ? 'effort' : query.measure);
  if (spans.length > 1) return { ...query, topic: 'compare', spans, measure };
  const lifts = pairOf(queryBefore?.lifts, query.lifts);
  return lifts.length > 1
    ? { ...query, lifts, topic: topicOfTwoLifts(question, query.topic) }
    : null;
}
