import { CARDIO_MEASURES, QUERY_MEASURES } from '../details.ts';
import { distinct } from '../distinct.ts';
import type { Query } from '../query.ts';
import { isAboutHistory, usesDetail, type Topic } from '../topics/index.ts';
import type { Meaning, ParsedQuestion, ParsedSentence } from './parsing/parse.ts';
import { meaningsCoveredBy, type TopicRule } from './rules/rule.ts';
import { asksForAdvice, isSubject } from './vocabulary/index.ts';

// A rule takes a question only if its answer would pass over nothing that changes the question.

/** What a rule leaves of a question: words, and parts such as a lift or the past tense. */
export type LeftOver = { words: string[]; parts: Meaning[] };

const SUPERLATIVES = ['most', 'least'];
const JOINS_TWO = /\b(and|or|vs|than|to|with|against|compar\w+|then)\b| , /;

/** A loose pattern answers only for the subjects and the tense of the question itself. */
export function leftByLoose(rule: TopicRule, { asked }: ParsedSentence, query: Query): LeftOver {
  const covered = meaningsCovered(rule, query);
  const asksOfPast = asked.has('past') && asked.has('question') && !covered.includes('past');
  return { words: wordsLeft(asked, covered, isSubject), parts: asksOfPast ? ['past'] : [] };
}

/** A strict one also answers for unknown words, for details, and for the subjects of any statement. */
export function leftByStrict(
  rule: TopicRule,
  { asked, whole }: ParsedSentence,
  query: Query,
): LeftOver {
  const covered = meaningsCovered(rule, query);
  const words = [
    ...unknownWordsOf(asked),
    ...wordsLeft(whole, covered, isSubject),
    ...(isAboutHistory(rule.topic) ? wordsLeft(asked, covered, isBeyondHistory) : []),
  ];
  const parts = partsUnusedBy(query.topic).filter(
    part => asked.has(part) && !covered.includes(part),
  );
  if (isAboutHistory(query.topic)) parts.push(...partsThatClash(asked));
  if (isRemark(asked) && !covered.includes('statement')) parts.push('statement');
  return { words: distinct(words), parts };
}

export function unknownWordsOf({ terms }: ParsedQuestion): string[] {
  return terms.filter(({ isKnown }) => !isKnown).map(({ text }) => text);
}

function meaningsCovered(rule: TopicRule, { topic, measure }: Query): string[] {
  return [
    ...meaningsCoveredBy(rule),
    ...(isAboutHistory(rule.topic) ? ['past'] : []),
    ...(usesDetail(rule.topic, 'sport') ? ['sport', ...CARDIO_MEASURES] : []),
    ...(usesDetail(topic, 'measure') && measure ? [measure] : []),
  ];
}

/** "Hardest" is an effort too, but only an answer that ranks covers it. */
function toCover(meanings: string[]): string[] {
  return meanings.some(meaning => SUPERLATIVES.includes(meaning))
    ? meanings.filter(meaning => !QUERY_MEASURES.some(measure => measure === meaning))
    : meanings;
}

function wordsLeft(
  { terms }: ParsedQuestion,
  covered: string[],
  matters: (meaning: string) => boolean,
): string[] {
  const isCovered = (meaning: string): boolean =>
    covered.includes(meaning) && (matters(meaning) || isSubject(meaning) || meaning === 'goal');
  return terms
    .filter(({ meanings }) => meanings.some(matters) && !toCover(meanings).some(isCovered))
    .map(({ text }) => text);
}

/** A query has no place for these, so they would be lost in a look-up of the history. */
function isBeyondHistory(meaning: string): boolean {
  return asksForAdvice(meaning) || meaning === 'number';
}

/** "I felt strong today" asks nothing, though it names a day. */
function isRemark({ has, meanings }: ParsedQuestion): boolean {
  return has('statement') && ![...meanings].some(isSubject);
}

/** What an answer on this topic passes over, unless its rule covers it. */
function partsUnusedBy(topic: Topic): Meaning[] {
  const parts: Meaning[] = ['past'];
  if (!usesDetail(topic, 'lifts')) parts.push('lift');
  if (topic !== 'compare') parts.push('spans');
  if (!isAboutHistory(topic)) return parts;

  if (!usesDetail(topic, 'spans')) parts.push('span');
  if (!usesDetail(topic, 'bellKg')) parts.push('bell');
  return [...parts, 'future', 'program_name', 'that_amount'];
}

/** No one query holds these. "3 weeks ago on Friday" reads as two spans with nothing to join them. */
function partsThatClash({ has, details, text }: ParsedQuestion): Meaning[] {
  if (has('signal') && has('lift', 'sport')) return ['signal'];
  if (has('sessions', 'how_many') && /\bsince (my|i) last\b/.test(text)) return ['latest'];
  if (details.spans.length > 2 || (has('spans') && !JOINS_TWO.test(text))) return ['spans'];
  return has('lifts') && !JOINS_TWO.test(text) ? ['lifts'] : [];
}
