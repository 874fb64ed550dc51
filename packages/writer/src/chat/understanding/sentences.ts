/** One question, with and without the statements that were made around it. */
export type Sentence = { asked: string; whole: string };

const ASKING_WORD =
  '(?:how|what|when|why|which|where|who|is|are|am|was|were|do|does|did|can|could|should|shall|will|would|have|has|any|show|tell|give|compare|explain|list)';
const OPENS_A_QUESTION = new RegExp(
  `^(?:(?:and|so|but|also|ok|okay|then|hey|now) )*${ASKING_WORD}\\b`,
);
const CLAUSE_END =
  /(?<=[?,]) | (?=(?:and|also|plus|so|but) (?:how|what|when|why|which|am i|should i|can i)\b)/;

const QUESTION_WITHIN =
  / (?=(?:how|what|when|why|which) (?:is|was|are|am|did|do|does|should|can|will|many|much|long|often|far|come)\b|(?:am|can|should|did|have|do|will) i\b|is (?:my|it|that)\b|was (?:it|that)\b)/;

const COURTESIES =
  /\b(sorry to bother you|(random|quick|dumb|stupid|silly|newbie|noob|another|one more) question( but)?|i (was|am) (just )?(wondering|curious)( if| whether| about)?|i (just )?(want|would like|need) to know( if| whether)?|(can|could|would) you (please )?tell me(?! (about|more)\b)( if| whether)?|do you know|if you do not mind|thanks in advance)\b ?/g;

const MOST_QUESTIONS = 3;

/** For those who type no stops: "kids are in bed what is on tonight". */
function splitOffStatement(clause: string): string[] {
  const at = clause.search(QUESTION_WITHIN);
  const opening = clause.slice(0, at);
  const isStatement = !OPENS_A_QUESTION.test(opening) && !/\b(how|what|which)\b/.test(opening);
  return at > 0 && isStatement && opening.split(' ').length > 2
    ? [opening, clause.slice(at + 1)]
    : [clause];
}

/** A statement belongs to the question after it, or at the end, to the one before. */
export function sentencesIn(message: string): Sentence[] {
  const text = message
    .replace(COURTESIES, '')
    .replace(/(?<=\w \w+) (thanks|thank you|cheers)$/, '')
    .trim();
  const sentences: Sentence[] = [];
  let statements: string[] = [];

  for (const clause of text.split(CLAUSE_END).flatMap(splitOffStatement)) {
    const open = sentences.at(-1);
    const isQuestion = OPENS_A_QUESTION.test(clause) || clause.endsWith('?');
    const continues =
      open && statements.length === 0 && open.asked.endsWith(',') && !OPENS_A_QUESTION.test(clause);
    if (
      continues ||
      (open &&
        /^((or|like|i mean) |(why|how come|what else|what now|now what|what gives|any ideas|any tips)( \?)?$)/.test(
          clause,
        ))
    ) {
      open.asked += ` ${clause}`;
      open.whole += ` ${clause}`;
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
