import type { Training } from '../../training.ts';
import type { LastAnswer, Query, Understanding } from '../query.ts';
import { isAboutHistory } from '../topics/index.ts';
import { carryOver, pointsBack, standsAlone, withPresent } from './carryOver.ts';
import { asFragment } from './fragments.ts';
import { hasDetailLeftOver, takesNothingOver, wordsLeftOver } from './leftOver.ts';
import { parseQuestion, type ParsedQuestion } from './parse.ts';
import { asChoice, asReaction } from './reactions.ts';
import { RULES_AFTER } from './rules/afterTopic.ts';
import { nearestTopic, RULES } from './rules/index.ts';
import { fits, type TopicRule } from './rules/rule.ts';
import type { Sentence } from './sentences.ts';
import { settle } from './settle.ts';
import { subjectsIn, subjectsLeftOver } from './subjects.ts';

function rulesThatFit(question: ParsedQuestion, last: LastAnswer | null): TopicRule[] {
  const fitting = (rules: TopicRule[] = []): TopicRule[] =>
    rules.filter(rule => fits(rule, question.meanings));
  const general = fitting(RULES);
  const inThread = last ? fitting(RULES_AFTER[last.query.topic]) : [];

  return standsAlone(question) ? [...general, ...inThread] : [...inThread, ...general];
}

function guessAt(question: ParsedQuestion, today: string): Query | null {
  const topic = nearestTopic(question.meanings, subjectsIn(question));
  if (!topic && !question.has('lift')) return null;
  return settle({ ...question.details, topic: topic ?? 'progress' }, today);
}

/** `asked` is the part of `question` whose every word has to be accounted for. */
function interpret(
  question: ParsedQuestion,
  asked: ParsedQuestion,
  today: string,
  last: LastAnswer | null,
): Understanding {
  const followUp =
    last &&
    (asFragment(question, last.query) ??
      asChoice(question, last) ??
      asReaction(question, last) ??
      asEarlierFragment(question, last));
  if (followUp) return { kind: 'understood', query: settle(followUp, today) };

  const rules = rulesThatFit(question, last);
  const subjectsIgnoredBy = ({ topic, allowsOtherWords }: TopicRule): string[] =>
    subjectsLeftOver(allowsOtherWords ? asked : question, topic);
  const rule = rules.find(each => subjectsIgnoredBy(each).length === 0) ?? rules[0];
  if (!rule) {
    return { kind: 'unclear', words: wordsLeftOver(asked, rule), guess: guessAt(question, today) };
  }

  const { topic, allowsOtherWords } = rule;
  const filled = last ? carryOver(question, topic, last) : { ...question.details, topic };
  const query = settle(withPresent(filled, question, today), today);
  const words = [...new Set([...subjectsIgnoredBy(rule), ...wordsLeftOver(asked, rule)])];
  const isAdrift = last !== null && RULES.includes(rule) && takesNothingOver(asked, query, last);
  const isClear =
    words.length === 0 && !isAdrift && (allowsOtherWords || !hasDetailLeftOver(asked, query, last));
  return isClear ? { kind: 'understood', query } : { kind: 'unclear', words, guess: query };
}

/** "And the week before?" can reach back past an aside that has no period. */
function asEarlierFragment(question: ParsedQuestion, { queryBefore }: LastAnswer): Query | null {
  return queryBefore && pointsBack(question) ? asFragment(question, queryBefore) : null;
}

export function understandSentence(
  sentence: Sentence,
  training: Training,
  last: LastAnswer | null,
): Understanding {
  const { today } = training;
  const whole = parseQuestion(sentence.whole, training, last);
  if (sentence.asked === sentence.whole) return interpret(whole, whole, today, last);

  const asked = parseQuestion(sentence.asked, training, last);
  const ofWhole = interpret(whole, asked, today, last);
  const ofAsked = interpret(asked, asked, today, last);
  const needsStatement =
    asked.has('lift') !== whole.has('lift') || (whole.has('earlier') && !asked.has('span'));
  if (ofAsked.kind === 'unclear' || needsStatement) return ofWhole;

  // A statement settles what advice is wanted. Beside a question of fact, it is only a story.
  const isOfFact =
    isAboutHistory(ofAsked.query.topic) &&
    asked.has('span', 'lift', 'measure') &&
    !asked.has('it', 'held');
  const isIdle =
    ofWhole.kind === 'unclear'
      ? subjectsIn(whole).length === subjectsIn(asked).length
      : ofWhole.query.topic === 'thanks';
  return isOfFact || isIdle ? ofAsked : ofWhole;
}
