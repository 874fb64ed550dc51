import { everyOf, wordsIn } from '../text/patterns.ts';
import { BODY_PART, BREATHLESS, HURTS, JOINT } from './signs.ts';

// A denial reaches only across these few words. "No idea why my chest hurts" denies nothing.
const BETWEEN = `any|a|the|more|much|real|really|even|at all|that|too|very|have|had|having|feel|feeling|felt|get|got|in|been|longer|actual|actually|sharp|lower|${BODY_PART}`;
const SYMPTOM = `${HURTS}|injur\\w+|sore\\w*|stiff\\w*|dizz\\w+|faint\\w*|numb|numbness|tingl\\w+|tight\\w*|swelling|swollen|niggles?|headaches?|light ?headed|(pass|black)(ed)? out|${BREATHLESS}`;
const DENIED = `( (${BETWEEN})){0,4} (${SYMPTOM})`;

const SUBJECT = `(my )?((${BODY_PART}) (does|do|did|is|are) )?`;
// "I can not squat without pain" denies nothing.
const NO = '(no|not|nothing|zero|(?<!(not|never|barely|hardly) .*)without)';
// Nor does "I have not had pain like this".
const NO_EXCEPTION = '(?! (\\w+ )?(like this|this bad|until|till|before|except|unless))';

const DENIALS = everyOf(
  `${SUBJECT}${NO}${DENIED}( n?or${DENIED})*${NO_EXCEPTION}`,
  '(pain|injury) ?free|painless\\w*',
  `((${JOINT}) )?(?<!chest )(pain|soreness|ache) (is |has )?(all |now |completely )?(gone|went away|cleared up)`,
);

/** "I have no pain, can I go heavier" becomes "I have , can I go heavier". */
export function withoutDeniedSymptoms(text: string): string {
  return wordsIn(text.replace(DENIALS, '')).join(' ');
}
