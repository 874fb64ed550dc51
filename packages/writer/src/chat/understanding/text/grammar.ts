import { anyOf } from './patterns.ts';

const QUESTION_WORD = 'how|what|when|why|which|where|who';
const AUXILIARY = 'is|are|am|was|were|do|does|did|can|could|should|shall|will|would|have|has';
const REQUEST = 'any|show|tell|give|compare|explain|list';
const LEAD_IN = 'and|so|but|also|ok|okay|then|hey|now';

const QUESTION_OPENING = new RegExp(
  `^((${LEAD_IN}) )*(${QUESTION_WORD}|${AUXILIARY}|${REQUEST})\\b`,
);
/** "Can not train today" and "did not sleep" are statements. */
const WITHOUT_ITS_I = new RegExp(`^(${AUXILIARY}) not (?!(i|you|it|that|my) )`);
const STATEMENT_OPENINGS = [
  /^(i|it|that|you|we|feel|felt|feeling|not sure) /,
  /^(my|the) (\S+ ){1,3}(is|are|was|were|has|have|feels?|felt|keeps?|went|gave|says)\b/,
];
const OPEN_QUESTION = anyOf(QUESTION_WORD);
const PAST_TENSE = anyOf(
  'did|was|were|had|went|gone|been|happened|slept|ran|have i(?! got)',
  // "I lifted" and "I have ever done", but not "how is it calculated".
  '(?<!(am|is|are) )(i|you|it) (have )?(ever )?([a-z]+[^e]ed|done|made|took|taken|gave)',
);

const MOST_WORDS_WHEN_SHORT = 6;

export function opensAsQuestion(text: string): boolean {
  return QUESTION_OPENING.test(text) && !WITHOUT_ITS_I.test(text);
}

/** Whether it asks for more than a yes or a no. */
export function isOpenQuestion(text: string): boolean {
  return OPEN_QUESTION.test(text);
}

/** "My press went up", but not "my press last week" or "I want to see my press". */
export function isStatement(text: string): boolean {
  return (
    STATEMENT_OPENINGS.some(opening => opening.test(text)) &&
    !/\?|\b(how|what|know|see|show|tell)\b/.test(text)
  );
}

/** "What if I slept badly?" only supposes. */
export function isPastTense(text: string): boolean {
  return PAST_TENSE.test(text) && !text.includes('what if');
}

export function isShort(text: string): boolean {
  return text.replace(/ [?,]/g, '').split(' ').length <= MOST_WORDS_WHEN_SHORT;
}
