import { QUERY_MEASURES } from '../../details.ts';
import { distinct } from '../../distinct.ts';
import type { LastAnswer, Query } from '../../query.ts';
import { isAboutHistory, type Topic } from '../../topics/index.ts';
import type { Meaning, ParsedQuestion } from '../parsing/parse.ts';
import { isOneOf } from '../parsing/terms.ts';
import { fitsPattern, meaningsIn } from '../rules/rule.ts';
import { anyOf, wordsIn } from '../text/patterns.ts';
import { spansPointedTo } from './carryOver.ts';
import { REACTION_RULES } from './reactionRules.ts';
import { liftsOf } from './referents.ts';

// These questions name nothing, and only react to the last answer: "why?", "which was harder?".

const SMALL_TALK = wordsIn(
  'it then also what which how not now only overall thanks yes good can should will',
);

/** No term carries these, and a reaction would pass over them. */
const NEW_DETAILS: Meaning[] = ['span', 'since', 'bell', 'program_name'];

const COMPARATIVES: Meaning[] = [
  'compare',
  'differ',
  'decision',
  'harder',
  'near',
  'more',
  'less',
  'progress',
  'heavier',
  'best',
  'most',
  'least',
  'pace',
];
const OF_A_CHOICE = [
  ...COMPARATIVES,
  ...QUERY_MEASURES,
  ...wordsIn('or number session per_session per_week per_month'),
];
const POINTS_TO_TWO = anyOf('which|the 2|those 2|them|they|both|the (difference|change|increase)');

function saysOnly({ terms }: ParsedQuestion, meanings: string[]): boolean {
  return terms.every(term => isOneOf(term, [...meanings, ...SMALL_TALK]));
}

/** "Why?", "when was that?", "what should I do about it?". */
export function asReaction(question: ParsedQuestion, last: LastAnswer): Query | null {
  const { query } = last;
  const rule = REACTION_RULES.find(({ after, pattern, covers = '' }) => {
    const covered = [...meaningsIn(pattern), ...wordsIn(covers)];
    return (
      after.includes(query.topic) &&
      fitsPattern(pattern, question) &&
      saysOnly(question, covered) &&
      NEW_DETAILS.every(detail => !question.has(detail) || covered.includes(detail))
    );
  });
  if (!rule) return null;

  const { topic = query.topic } = rule;
  if (!isAboutHistory(topic)) return { ...query, topic, lifts: liftsOf(last) };
  if (topic !== 'total' && topic !== 'session') return { ...query, topic };
  const { measure } = question.details;
  return {
    ...query,
    topic,
    measure,
    per: undefined,
    lifts: liftsOf(last),
    spans: spansPointedTo(last),
  };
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
  if (!isChoice || has('span') || !saysOnly(question, OF_A_CHOICE)) return null;

  const spans = pairOf(queryBefore?.spans, query.spans);
  const measure = details.measure ?? (has('harder') ? 'effort' : query.measure);
  if (spans.length > 1) return { ...query, topic: 'compare', spans, measure };
  const lifts = pairOf(queryBefore?.lifts, query.lifts);
  return lifts.length > 1
    ? { ...query, lifts, topic: topicOfTwoLifts(question, query.topic) }
    : null;
}
