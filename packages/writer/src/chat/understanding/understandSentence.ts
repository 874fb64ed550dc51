import type { Training } from '../../training.ts';
import { understood, type LastAnswer, type Query, type Understanding } from '../query.ts';
import { isAboutHistory } from '../topics/index.ts';
import { chooseTopic } from './chooseTopic.ts';
import { comparedWithNow } from './comparedWithNow.ts';
import { carryOver, pointsBack } from './followUps/carryOver.ts';
import { asFragment, onlyNarrows } from './followUps/fragments.ts';
import { asChoice, asReaction } from './followUps/reactions.ts';
import { referentsOf, unlessItIsLost } from './followUps/referents.ts';
import { parseQuestion, type ParsedQuestion, type ParsedSentence } from './parsing/parse.ts';
import type { Term } from './parsing/terms.ts';
import { refineQuery } from './refineQuery.ts';
import { isShort } from './text/grammar.ts';
import type { Sentence } from './text/sentences.ts';

/** A statement settles what advice is wanted. Beside a whole question of fact, it is only a story. */
export function understandSentence(
  sentence: Sentence,
  training: Training,
  last: LastAnswer | null,
): Understanding {
  const { asked, whole } = sentence;
  const withStatement = interpret(sentence, training, last);
  if (asked === whole || needsStatement(parseSentence(sentence, training, last))) {
    return withStatement;
  }

  const alone = interpret({ asked, whole: asked }, training, last);
  if (alone.kind === 'unclear') return withStatement;
  return isAboutHistory(alone.query.topic) || withStatement.kind === 'unclear'
    ? alone
    : withStatement;
}

function needsStatement({ asked, whole }: ParsedSentence): boolean {
  if (asked.has('it', 'held') || !asked.has('span', 'lift', 'measure', 'schedule')) return true;
  return asked.has('lift') !== whole.has('lift') || asked.has('span') !== whole.has('span');
}

/** Reads a sentence as a bare follow-up, or else by the rules, with "it" for what it stands for. */
function interpret(sentence: Sentence, training: Training, last: LastAnswer | null): Understanding {
  if (!last) return byRules(sentence, training, null);

  const question = parseQuestion(sentence.whole, training, last);
  const followUp = asBareFollowUp(question, last);
  if (followUp) return understood(refineQuery(followUp, training.today));
  if (onlyNarrows(question)) return { kind: 'unclear', words: [], guess: null };

  const referents = referentsOf(question, last);
  if (referents.length > 0) {
    const understanding = byRules(sentence, training, last, referents);
    // In a longer question, "it" may stand for nothing: "is it bad to skip the warm-up?".
    if (understanding.kind === 'understood' || isShort(question.text)) return understanding;
  }
  return unlessItIsLost(byRules(sentence, training, last), question, last);
}

/** A question that has no topic of its own, and goes on from the last answer. */
function asBareFollowUp(question: ParsedQuestion, last: LastAnswer): Query | null {
  const query =
    asFragment(question, last.query) ?? asChoice(question, last) ?? asReaction(question, last);
  // "And the week before?" can reach back past an aside that has no period.
  if (query || !last.queryBefore || !pointsBack(question)) return query;
  return asFragment(question, last.queryBefore);
}

function byRules(
  sentence: Sentence,
  training: Training,
  last: LastAnswer | null,
  referents: Term[] = [],
): Understanding {
  const { today } = training;
  const asTyped = parseQuestion(sentence.whole, training, last);
  const parsed = parseSentence(sentence, training, last, referents);
  return chooseTopic(parsed, topic => {
    const named = { ...parsed.whole.details, topic };
    const filledIn = last ? carryOver(named, asTyped, last) : named;
    return refineQuery(comparedWithNow(filledIn, asTyped, today), today);
  });
}

function parseSentence(
  { asked, whole }: Sentence,
  training: Training,
  last: LastAnswer | null,
  referents: Term[] = [],
): ParsedSentence {
  const parsed = parseQuestion(whole, training, last, referents);
  return {
    whole: parsed,
    asked: asked === whole ? parsed : parseQuestion(asked, training, last, referents),
  };
}
