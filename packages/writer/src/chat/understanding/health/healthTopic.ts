import type { LiftNames } from '@rung/domain';
import type { HealthTopic } from '../../topics/health.ts';
import { cleanUp } from '../parsing/cleanUp.ts';
import { markOwnLifts } from '../parsing/names.ts';
import { normalize } from '../text/normalize.ts';
import { withoutDeniedSymptoms } from './denials.ts';
import { SIGNS } from './signs.ts';

function gravestSignIn(texts: string[]): HealthTopic | undefined {
  const undenied = texts.map(withoutDeniedSymptoms);
  return SIGNS.find(([, signs]) => undenied.some(text => signs.test(text)))?.[0];
}

/** The gravest sign of ill health in a message, whether as it was typed or with its slips mended. */
export function healthTopicOf(
  typed: string,
  names: LiftNames = { ownLifts: {} },
): HealthTopic | undefined {
  const spellings = [normalize(typed), cleanUp(typed, names)];
  // A lift of the user's own may be called "Pain train", but no name hides an emergency.
  if (gravestSignIn(spellings) === 'emergency') return 'emergency';
  return gravestSignIn(spellings.map(spelling => markOwnLifts(spelling, names).marked));
}
