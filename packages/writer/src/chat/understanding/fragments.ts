import { GOALS, MODALITIES, ROAD_UNITS, UNITS } from '@rung/domain';
import { isOfCardio, isSignal, QUERY_MEASURES, type Details } from '../details.ts';
import type { Query } from '../query.ts';
import { isAboutHistory, usesDetail, type Topic } from '../topics/index.ts';
import { detailsGiven, type ParsedQuestion } from './parse.ts';

// These questions ask the last one again with another detail: "and my squat?", "in November?".

/** A term with one of these meanings gives a detail, or only joins the question to the last. */
const DETAILS_AND_JOINTS = [
  ...QUERY_MEASURES,
  ...MODALITIES,
  ...UNITS,
  ...ROAD_UNITS,
  ...GOALS.map(goal => `for_${goal}`),
  ...['cardio', 'per_session', 'per_week', 'per_month', 'ever', 'overall', 'now'],
  ...['also', 'it', 'then', 'not', 'yes', 'thanks', 'only'],
];
const JOINING_WORDS = /^(my|ok|okay|over|sessions?|instead)$/;
/** A term with one of these meanings asks something new, whatever else it means. */
const NEW_QUESTIONS = ['most', 'least', 'best', 'progress', 'technique', 'how_long', 'how_often'];
const OPENS_AS_FOLLOW_UP =
  /^(\w+ ,? ?)?(and|also|(what|how) about|same|just|only|no|i meant?|for|in|on|with)\b/;

const PAIR_TOPICS: Topic[] = ['swap', 'difference'];

function namesOnlyDetails({ terms, details, has }: ParsedQuestion): boolean {
  if (details.unit && has('it')) return terms.every(({ isKnown }) => isKnown);
  return terms.every(({ text, isKnown, meanings }) => {
    const asksAnew =
      /^(how many|have|got|can not|total|going|feel)/.test(text) ||
      meanings.some(each => NEW_QUESTIONS.includes(each));
    if (!isKnown || asksAnew) return false;
    return (
      meanings.length === 0 ||
      JOINING_WORDS.test(text) ||
      meanings.some(each => DETAILS_AND_JOINTS.includes(each))
    );
  });
}

/** A bare "swings last month?" is a new question, and a bare "last month?" is not. */
function leansOn(last: Query, { details, text, has }: ParsedQuestion): boolean {
  const [only, another] = detailsGiven(details);
  if (!only || OPENS_AS_FOLLOW_UP.test(text)) return true;
  if (another) return false;
  const isAwaited = only === 'lifts' && !isAboutHistory(last.topic);
  return (
    isAwaited || detailsGiven(last).includes(only) || !has('lift', 'session', 'signal', 'sport')
  );
}

/** What the last query was of, less whatever cannot go with the new details. */
function subjectKept(last: Query, { details, has }: ParsedQuestion): Partial<Details> {
  const { lifts, sport, measure } = details;
  if (isSignal(measure) || measure === 'conditioning_load') return { lifts: [] };
  const lastMeasure = isSignal(last.measure) ? undefined : last.measure;
  if (lifts.length > 0) return { measure: isOfCardio(lastMeasure) ? undefined : lastMeasure };
  if (has('overall')) return { lifts: [] };
  if (sport === undefined) return last;
  return { lifts: [], measure: last.sport || lastMeasure === 'sessions' ? lastMeasure : undefined };
}

/** "And now?" asks for the latest session, and "all time?" leaves nothing to compare. */
function topicKept({ details, has }: ParsedQuestion, topic: Topic): Topic {
  if (detailsGiven(details).length > 0) return topic;
  if (has('now') && ['first', 'total', 'best'].includes(topic)) return 'session';
  return has('ever') && topic === 'compare' ? 'total' : topic;
}

/** "Sessions" is mostly a word in passing. By itself, it is what to count. */
function asksForSessions({ details, text }: ParsedQuestion): boolean {
  return detailsGiven(details).length === 0 && /\bsessions\b/.test(text);
}

/** One new lift or span takes the place of the second of a pair. */
function replaceIn<Item>(last: Item[], named: Item[], isPair: boolean): Item[] {
  if (named.length === 0) return last;
  return isPair && last.length === 2 && named.length === 1
    ? [...last.slice(0, 1), ...named]
    : named;
}

function mergeLifts(
  { details, text }: ParsedQuestion,
  topic: Topic,
  kept: Query['lifts'],
): Query['lifts'] {
  const isSwappedFor = topic === 'swap' && /^(with|for) /.test(text);
  if (isSwappedFor) return [...kept.slice(0, 1), ...details.lifts];
  return replaceIn(kept, details.lifts, PAIR_TOPICS.includes(topic));
}

function mergeDetails(question: ParsedQuestion, last: Query): Query {
  const { details, has } = question;
  const kept = subjectKept(last, question);
  const dropsSpans = has('ever') || (has('now') && !has('lift'));

  const isSportImplied = details.sport === 'any' && !has('cardio');
  return {
    ...details,
    topic: topicKept(question, last.topic),
    lifts: mergeLifts(question, last.topic, kept.lifts ?? last.lifts),
    spans: replaceIn(dropsSpans ? [] : last.spans, details.spans, true),
    measure: details.measure ?? (asksForSessions(question) ? 'sessions' : kept.measure),
    sport: isSportImplied ? (last.sport ?? 'any') : (details.sport ?? kept.sport),
    bellKg: details.bellKg ?? kept.bellKg,
    distanceM: details.distanceM ?? kept.distanceM,
    per: details.per ?? last.per,
    unit: details.unit ?? last.unit,
  };
}

export function asFragment(question: ParsedQuestion, last: Query): Query | null {
  const { details, has } = question;
  if (!namesOnlyDetails(question) || !leansOn(last, question)) return null;

  const given = detailsGiven(details);
  const changesSomething =
    given.length > 0 ||
    has('ever', 'overall', 'now') ||
    (asksForSessions(question) && usesDetail(last.topic, 'measure'));
  const fitsTopic = changesSomething && given.every(key => usesDetail(last.topic, key));
  const isNewGoal = has('goal') && usesDetail(last.topic, 'goal');
  return fitsTopic || isNewGoal ? mergeDetails(question, last) : null;
}
