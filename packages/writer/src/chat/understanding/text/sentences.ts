import { opensAsQuestion } from './grammar.ts';
import { anyOf, everyOf, wordsIn } from './patterns.ts';

/** One question, with and without the statements that were made around it. */
export type Sentence = { asked: string; whole: string };

const MOST_QUESTIONS = 3;

const COURTESIES = everyOf(
  'sorry to bother you|if you do not mind|thanks in advance|do you know',
  '(random|quick|dumb|stupid|silly|newbie|noob|another|one more) question( but)?',
  'i (was|am) (just )?(wondering|curious)( if| whether| about)?',
  'i (just )?(want|would like|need) to know( if| whether)?',
  '(can|could|would) you (please )?tell me(?! about| more)( if| whether)?',
);
const CLOSING_THANKS = /(\w \w+) (thanks|thank you|cheers)$/;

/** The space after a stop, or before "and how…". */
const CLAUSE_END =
  /(?<=[?,]) | (?=(?:and|also|plus|so|but) (?:how|what|when|why|which|am i|should i|can i)\b)/;

/** Where a question begins for those who type no stops: "kids are in bed what is on tonight". */
const QUESTION_START = anyOf(
  '(how|what|when|why|which) (is|was|are|am|did|do|does|should|can|will)',
  'how (many|much|long|often|far|come)',
  '(am|can|should|did|have|do|will) i',
  'is my|(is|was) (it|that)',
);

/** These add to the question before them, and ask nothing by themselves. */
const AFTERTHOUGHTS = [
  /^(or|like|i mean) /,
  /^(why|how come|what else|what now|now what|what gives|any ideas|any tips)( \?)?$/,
];

function splitOffStatement(clause: string): string[] {
  const start = clause.search(QUESTION_START);
  const opening = clause.slice(0, Math.max(0, start)).trim();
  const isStory =
    opening.split(' ').length > 2 &&
    !opensAsQuestion(opening) &&
    !/\b(how|what|which)\b/.test(opening);
  return isStory ? [opening, clause.slice(start)] : [clause];
}

function continues({ asked }: Sentence, clause: string): boolean {
  if (AFTERTHOUGHTS.some(pattern => pattern.test(clause))) return true;
  return asked.endsWith(',') && !opensAsQuestion(clause);
}

/** A statement belongs to the question after it, or at the end, to the one before. */
export function sentencesIn(message: string): Sentence[] {
  const text = wordsIn(message.replace(COURTESIES, '')).join(' ').replace(CLOSING_THANKS, '$1');
  const sentences: Sentence[] = [];
  let statements: string[] = [];

  for (const clause of text.split(CLAUSE_END).flatMap(splitOffStatement)) {
    const previous = sentences.at(-1);
    const isQuestion = opensAsQuestion(clause) || clause.endsWith('?');
    if (previous && continues(previous, clause)) {
      previous.asked += ` ${clause}`;
      previous.whole += ` ${clause}`;
    } else if (isQuestion && sentences.length < MOST_QUESTIONS) {
      sentences.push({ asked: clause, whole: [...statements, clause].join(' ') });
      statements = [];
    } else {
      statements.push(clause);
    }
  }

  const last = sentences.pop();
  if (!last) return [{ asked: text, whole: text }];
  return [...sentences, { ...last, whole: [last.whole, ...statements].join(' ') }];
}
