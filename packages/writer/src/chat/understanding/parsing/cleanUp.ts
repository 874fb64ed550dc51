import type { LiftNames } from '@rung/domain';
import { DATE_WORDS } from '../dates/wordings.ts';
import { HEALTH_WORDS } from '../health/signs.ts';
import { once } from '../once.ts';
import { normalize } from '../text/normalize.ts';
import { wordsIn } from '../text/patterns.ts';
import { createSpeller } from '../text/spelling.ts';
import { wordsOfPhrases } from '../vocabulary/index.ts';
import { wordsOfNames, wordsOfOwnLifts } from './names.ts';

/** The commonest words of a question, and those that `normalize` rewrites before any list sees them. */
const COMMON_WORDS = wordsIn(`sleep stuck recap started skipped going workout kettlebell programme
  whats hows whens thats havent hasnt didnt doesnt couldnt isnt versus fortnight couple three four
  five twenty`);

const speller = once(() =>
  createSpeller(
    [...wordsOfNames(), ...DATE_WORDS, ...COMMON_WORDS],
    [...HEALTH_WORDS, ...wordsOfPhrases()],
  ),
);

/** What was typed, normalized and with its slips mended. */
export function cleanUp(typed: string, names: LiftNames): string {
  const mendSlips = speller();
  return normalize(mendSlips(normalize(typed), wordsOfOwnLifts(names)));
}
