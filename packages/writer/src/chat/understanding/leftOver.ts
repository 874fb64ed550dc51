import { LIMITS } from '@rung/domain';
import type { LastAnswer, Query } from '../query.ts';
import { isAboutHistory, usesDetail, type Topic } from '../topics/index.ts';
import { isShort } from './carryOver.ts';
import { detailsGiven, type ParsedQuestion } from './parse.ts';
import type { TopicRule } from './rules/rule.ts';

/** Each of these would change a question about the history in a way that no query can say. */
const NARROWING = `number not sides warm_up body muscle should can other_sport time_of_day rest
  between_sets rest_day missed complex travel ill gap target swap retest technique why skip dislike
  lighter_week define how_to advice stuck next zones restart focus purpose too_easy too_hard tired
  returning off my_goal affect will if back_to_back`.split(/\s+/);

/** These have an answer for any question, so nothing shows when they are given the wrong one. */
const CATCH_ALLS: Topic[] = ['session', 'total', 'average', 'trend', 'compare', 'first', 'last'];

const OBJECT_IT =
  /\b(of|do|done|make|made|hit|reach|use|used|for|about|get|got|have|had) (it|that|them|one)\b|\bone( before| \?|$)/;
const JOINS_TWO = /\b(and|or|vs|than|to|with|against|compar\w+|then)\b| , /;

/** The words that a rule does not account for. */
export function wordsLeftOver(question: ParsedQuestion, rule: TopicRule | undefined): string[] {
  if (rule?.allowsOtherWords) return [];

  const accountedFor = rule?.needs.flat() ?? [];
  const narrows = (meanings: string[]): boolean =>
    rule !== undefined &&
    isAboutHistory(rule.topic) &&
    meanings.some(meaning => NARROWING.includes(meaning)) &&
    !meanings.some(meaning => accountedFor.includes(meaning));
  return question.terms
    .filter(({ isKnown, meanings }) => !isKnown || narrows(meanings))
    .map(({ text }) => text);
}

/** Whether "it" stands for something of the last answer that the query has not taken over. */
function hasLostReference(
  { text }: ParsedQuestion,
  query: Query,
  last: LastAnswer | null,
): boolean {
  const isTakenOver =
    last === null ||
    usesDetail(last.query.topic, 'sport') ||
    query.lifts.length > 0 ||
    !!query.bellKg;
  const isOfSameMeasure = query.measure !== undefined && query.measure === last?.query.measure;
  return (
    CATCH_ALLS.includes(query.topic) && OBJECT_IT.test(text) && !isTakenOver && !isOfSameMeasure
  );
}

/** "Is it in my plan?" is about the last answer, so a query that takes nothing from that has missed it. */
export function takesNothingOver(
  question: ParsedQuestion,
  query: Query,
  last: LastAnswer,
): boolean {
  const { has, details } = question;
  const namesItsOwn =
    has('statement', 'my', 'lift', 'signal', 'sport', 'other_equipment', 'log') ||
    !isShort(question);
  if (!has('it') || namesItsOwn || last.query.topic === query.topic) return false;
  const given = detailsGiven(details);
  const hasNoMore = detailsGiven(query).every(key => given.includes(key));
  return hasNoMore && query.spans.length <= details.spans.length && !query.familyId;
}

/** Whether a talk about the plan is taken to have turned to the history, with nothing to show that it has. */
function isAbruptTurn({ has }: ParsedQuestion, { topic }: Query, last: LastAnswer | null): boolean {
  const wasOfThePlan = last !== null && !isAboutHistory(last.query.topic);
  const isMarked = has(
    'past',
    'to_date',
    'my',
    'mine',
    'earlier',
    'period',
    'latest',
    'ever',
    'lift',
    'sport',
    'signal',
    'average',
    'grouping',
    'progress',
    'summary',
    'volume',
  );
  return wasOfThePlan && CATCH_ALLS.includes(topic) && !isMarked;
}

/** Whether the question names a lift, a bell, a sport or a period that the answer would pass over. */
export function hasDetailLeftOver(
  question: ParsedQuestion,
  query: Query,
  last: LastAnswer | null,
): boolean {
  const { has, details, text } = question;
  const { topic } = query;
  if (has('earlier') && !has('will') && !usesDetail(topic, 'spans')) return true;
  if (!isAboutHistory(topic)) return false;
  return [
    details.spans.length > 2,
    has('spans', 'lifts') && !JOINS_TWO.test(text),
    has('lift') && !usesDetail(topic, 'lifts'),
    has('signal') && has('lift', 'sport'),
    (details.bellKg ?? 0) > LIMITS.loadKg.max,
    details.leastReps !== query.leastReps,
    has('bell') && !usesDetail(topic, 'bellKg'),
    has('sport') && !usesDetail(topic, 'sport'),
    has('program_name') && topic !== 'past_programs',
    hasLostReference(question, query, last),
    isAbruptTurn(question, query, last),
  ].includes(true);
}
