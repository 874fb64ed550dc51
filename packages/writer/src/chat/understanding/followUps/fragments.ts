import { UNITS } from '@rung/domain';
import { isOfCardio, isSignal, QUERY_MEASURES, type Details } from '../../details.ts';
import { queryOf, type Query } from '../../query.ts';
import { usesDetail, type Topic } from '../../topics/index.ts';
import type { Meaning, ParsedQuestion } from '../parsing/parse.ts';
import { isOneOf } from '../parsing/terms.ts';
import { isPastTense, isShort } from '../text/grammar.ts';
import { wordsIn } from '../text/patterns.ts';

// These questions ask the last one again with another detail: "and my squat?", "in November?".

const NAMEABLE = [
  'lifts',
  'spans',
  'measure',
  'per',
  'sport',
  'bellKg',
  'distanceM',
  'unit',
] as const;

/** A term with one of these meanings gives a detail, or only joins the question to the last. */
const DETAILS_AND_LINKS = [
  ...QUERY_MEASURES,
  ...UNITS,
  ...wordsIn('lift sport session per_session per_week per_month ever overall now'),
  ...wordsIn('also it then not yes thanks only or'),
];
/** A term with one of these meanings asks something new, whatever else it means. */
const NEW_QUESTIONS: Meaning[] = ['most', 'least', 'best', 'progress', 'how_long', 'how_often'];
const ASKS_ANEW = /\b(how many|total \w|which (day|session|week|month))/;
/** Words with a meaning of their own that here only link: "and over the summer instead". */
const LINKING_WORDS = ['over', 'instead'];
const OPENS_AS_FOLLOW_UP =
  /^(\w+ (, )?)?(and|also|what about|how about|same|just|only|no|i meant?|for|in|on|with|or)\b/;

function detailsGiven(details: Details): (keyof Details)[] {
  return NAMEABLE.filter(key => {
    const value = details[key];
    return Array.isArray(value) ? value.length > 0 : value !== undefined;
  });
}

function namesOnlyDetails({ terms, details, has, text }: ParsedQuestion): boolean {
  // "What is that in pounds?"
  if (details.unit && has('it')) return terms.every(({ isKnown }) => isKnown);
  if (has(...NEW_QUESTIONS) || isPastTense(text) || ASKS_ANEW.test(text)) return false;
  return terms.every(term => isOneOf(term, DETAILS_AND_LINKS) || LINKING_WORDS.includes(term.text));
}

/** "Just swings" only narrows the last question, where "and tomorrow?" can stand by itself. */
export function onlyNarrows(question: ParsedQuestion): boolean {
  return /^(just|only|for|with) /.test(question.text) && namesOnlyDetails(question);
}

/** A bare "swings last month?" is a new question, and a bare "last month?" is not. */
function dependsOn(last: Query, { details, text, has }: ParsedQuestion): boolean {
  const [only, another] = detailsGiven(details);
  if (!only || OPENS_AS_FOLLOW_UP.test(text)) return true;
  return !another && (detailsGiven(last).includes(only) || !has('my', 'signal'));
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
  return isPair && named.length === 1 ? [...last.slice(0, 1), ...named] : named;
}

function isPairOfLifts({ text }: ParsedQuestion, { topic, lifts }: Query): boolean {
  if (topic === 'swap') return lifts.length === 2 || /^(with|for|or) |\binstead\b/.test(text);
  return topic === 'difference';
}

function mergeDetails(question: ParsedQuestion, last: Query): Query {
  const { details, has } = question;
  const kept = subjectKept(last, question);
  const spans = has('ever') || (has('now') && !has('lift')) ? [] : last.spans;
  const isSportImplied = details.sport === 'any' && !has('cardio');
  return {
    ...details,
    topic: topicKept(question, last.topic),
    lifts: replaceIn(kept.lifts ?? last.lifts, details.lifts, isPairOfLifts(question, last)),
    spans: replaceIn(spans, details.spans, spans.length === 2),
    measure: details.measure ?? (asksForSessions(question) ? 'sessions' : kept.measure),
    sport: isSportImplied ? (last.sport ?? 'any') : (details.sport ?? kept.sport),
    bellKg: details.bellKg ?? kept.bellKg,
    distanceM: details.distanceM ?? kept.distanceM,
    per: details.per ?? last.per,
    unit: details.unit ?? last.unit,
  };
}

export function asFragment(question: ParsedQuestion, last: Query): Query | null {
  const { details, has, text } = question;
  const { topic } = last;
  const { goal } = details;
  if (goal && usesDetail(topic, 'goal') && isShort(text) && !has('my', 'past', 'it')) {
    return queryOf(topic, { goal });
  }
  if (!namesOnlyDetails(question) || !dependsOn(last, question)) return null;

  const given = asksForSessions(question) ? ['measure' as const] : detailsGiven(details);
  const changesSomething = given.length > 0 || has('ever', 'overall', 'now');
  const isUsed = given.every(key => usesDetail(topic, key));
  return changesSomething && isUsed ? mergeDetails(question, last) : null;
}
