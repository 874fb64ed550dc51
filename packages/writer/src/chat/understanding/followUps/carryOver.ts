import { allTimeTo, unitAround } from '../../../calendar.ts';
import {
  datesSpan,
  isOfCardio,
  isOneDay,
  isSignal,
  type Details,
  type QuerySpan,
} from '../../details.ts';
import { distinct } from '../../distinct.ts';
import type { LastAnswer, Query } from '../../query.ts';
import { isAboutHistory, type Topic } from '../../topics/index.ts';
import type { ParsedQuestion } from '../parsing/parse.ts';
import { isShort } from '../text/grammar.ts';

// A question with a topic of its own may still leave out the lift or the period of the last one.

/** With no lift named, these are as likely to be about all training. Other topics need a lift. */
const OF_ALL_TRAINING: Topic[] = [
  'session',
  'total',
  'average',
  'compare',
  'trend',
  'most',
  'least',
  'progress',
  'consistency',
  'next_session',
  'about_program',
];

/** These answers find one session, week or month, which "it" then means. */
const SEARCHES: Topic[] = ['best', 'most', 'least', 'first', 'last'];

const NEED_A_MEASURE: Topic[] = ['compare', 'trend', 'average', 'most', 'least'];

/** "And…", or "ok, and…". */
const OPENS_WITH_AND = /^(\w+ (, )?)?and\b/;

export function pointsBack({ has, text }: ParsedQuestion): boolean {
  return has('it', 'then', 'also') || OPENS_WITH_AND.test(text) || /\bsince( \?)?$/.test(text);
}

/** "How many sessions?" and "how much did I lift?" name all training as their subject. */
function namesAllTraining({ has, text }: ParsedQuestion): boolean {
  return (has('lifting') || /\b(sessions?|train\w*)\b/.test(text)) && !has('per_session');
}

/** Whether a question is about the lift or the sport of the last one. */
function keepsSubject(question: ParsedQuestion, topic: Topic): boolean {
  const { has, text, namesSecondOfTwo } = question;
  if (has('lift', 'sport', 'overall', 'which_lift', 'signal', 'conditioning_load')) return false;
  if (has('it') || (namesSecondOfTwo && isShort(text))) return true;

  const isLookUp = isAboutHistory(topic);
  if (isLookUp && namesAllTraining(question)) return false;
  if (pointsBack(question)) return topic !== 'session';
  if (has('period') || (isLookUp && has('one_day') && !has('latest', 'first'))) return false;

  const isBareFigure = has('measure', 'how_many', 'average', 'most', 'least') && !has('my');
  return isBareFigure || !OF_ALL_TRAINING.includes(topic);
}

function spansAskedAbout({ query }: LastAnswer): QuerySpan[] {
  return isAboutHistory(query.topic) ? query.spans : [];
}

/** What "it" means: the session that the last answer found, or else the period that it was about. */
export function spansPointedTo(last: LastAnswer): QuerySpan[] {
  const { query, citedDate } = last;
  const { topic, per = 'session' } = query;
  const isTime = per === 'session' || per === 'week' || per === 'month';
  if (!citedDate || !isTime || !SEARCHES.includes(topic)) return spansAskedAbout(last);
  return [datesSpan(unitAround(citedDate, per === 'session' ? 'day' : per))];
}

/** "Since then" and "now" run from the time of the last answer to today. */
function spansSince(last: LastAnswer): QuerySpan[] {
  const [span] = spansPointedTo(last);
  if (span?.kind === 'dates') return [datesSpan({ from: span.from, to: last.date })];
  return span?.kind === 'first' ? [datesSpan(allTimeTo(last.date))] : [];
}

/** "Which was the longest?" looks within the last period, and "what is my longest?" does not. */
function periodToSearch(question: ParsedQuestion, topic: Topic, last: LastAnswer): QuerySpan[] {
  const { has, text, details } = question;
  const isWithin = !has('my', 'when', 'lift', 'signal') && (isShort(text) || has('past'));
  const fitsOneDay = has('past') && (topic === 'best' || details.per === 'lift');
  return isWithin ? spansAskedAbout(last).filter(span => fitsOneDay || !isOneDay(span)) : [];
}

/** A whole question in the present tense starts afresh. */
function isNewQuestion({ has, text }: ParsedQuestion): boolean {
  return !has('past') && (has('my', 'lift') || !isShort(text));
}

/** The spans of a question that names none. */
function spansLeftOut(question: ParsedQuestion, topic: Topic, last: LastAnswer): QuerySpan[] {
  const { has, text } = question;
  const isOfChange = ['progress', 'trend'].includes(topic);
  if (has('since') || (isOfChange && has('now'))) return spansSince(last);
  if (has('now', 'so_far')) return [];
  // "Was that a record?" takes the best ever of a lift or a sport, and a session's new bests.
  if (topic === 'best' && /\b(is|was) (it|that)\b/.test(text)) {
    return last.query.lifts.length > 0 || last.query.sport ? [] : spansAskedAbout(last);
  }
  if (isOfChange || SEARCHES.includes(topic)) return periodToSearch(question, topic, last);
  if (has('it', 'then') || (topic === 'session' && isShort(text))) return spansPointedTo(last);
  return isNewQuestion(question) ? [] : spansAskedAbout(last);
}

/** After one session or period, "how many reps in total?" adds that up, and not the whole history. */
function addsUpLast({ has, text, details }: ParsedQuestion, last: Query): boolean {
  const isBare = isShort(text) && !has('lift', 'sport', 'span', 'sessions');
  return isBare && /\bin (total|all)\b/.test(text) && details.measure !== last.measure;
}

function spansFor(question: ParsedQuestion, topic: Topic, last: LastAnswer): QuerySpan[] {
  const { has, details, namesSecondOfTwo } = question;
  if (topic === 'compare') {
    // "Why was November lower?" is still about both months.
    const { spans } = last.query;
    if (spans.length === 2 && distinct([...spans, ...details.spans]).length === 2) return spans;
    const isWithLast = namesSecondOfTwo && (has('it') || !has('now', 'my'));
    if (isWithLast) return distinct([...spansPointedTo(last).slice(0, 1), ...details.spans]);
  }
  if (addsUpLast(question, last.query)) return spansAskedAbout(last);
  const looksBack = isAboutHistory(topic) || topic === 'decision';
  return has('span', 'ever') || !looksBack ? details.spans : spansLeftOut(question, topic, last);
}

function keepsMeasure({ has }: ParsedQuestion, topic: Topic, { measure }: Query): boolean {
  if (NEED_A_MEASURE.includes(topic) || (has('it') && topic !== 'session')) return true;
  return (isSignal(measure) || isOfCardio(measure)) && !has('my');
}

/** What a question leaves out of `query`, filled in from the answer before it. */
export function carryOver(query: Query, question: ParsedQuestion, last: LastAnswer): Query {
  const { topic } = query;
  const { has, text } = question;
  const kept: Details = keepsSubject(question, topic) ? last.query : { lifts: [], spans: [] };
  const keptIf = <Value>(isKept: boolean, value: Value): Value | undefined =>
    isKept ? value : undefined;
  // "How far?" implies some cardio, and the last answer says which.
  const isSportImplied = query.sport === 'any' && !has('cardio');

  return {
    ...query,
    lifts: query.lifts.length > 0 ? query.lifts : kept.lifts,
    spans: spansFor(question, topic, last),
    sport: keptIf(isSportImplied, last.query.sport) ?? query.sport ?? kept.sport,
    measure: query.measure ?? keptIf(keepsMeasure(question, topic, last.query), kept.measure),
    per: query.per ?? keptIf(topic === 'most' || topic === 'least', kept.per),
    bellKg:
      query.bellKg ?? keptIf(topic === 'total' || /\b(with|used?) it\b/.test(text), kept.bellKg),
    familyId: query.familyId ?? keptIf(has('it'), last.query.familyId),
  };
}
