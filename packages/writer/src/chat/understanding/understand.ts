import type { LiftNames } from '@rung/domain';
import type { Training } from '../../training.ts';
import type { Details } from '../details.ts';
import { contextOf, type LastAnswer, type Understanding } from '../query.ts';
import type { HealthTopic } from '../topics/health.ts';
import { isAboutHealth, type Topic } from '../topics/index.ts';
import { isStillAboutSymptom } from './afterSymptom.ts';
import { DATE_WORDS } from './dateWordings.ts';
import { areaIn, HEALTH_WORDS, healthTopicIn, withoutDeniedSymptoms } from './health.ts';
import { markOwnLifts, wordsOfNames, wordsOfOwnLifts } from './names.ts';
import { normalize } from './normalize.ts';
import { once } from './once.ts';
import { parseQuestion } from './parse.ts';
import { sentencesIn } from './sentences.ts';
import { createSpeller } from './spelling.ts';
import { understandSentence } from './understandSentence.ts';
import { wordsOfPhrases } from './vocabulary/index.ts';

/** The commonest words of a question, and those that `normalize` rewrites before any list sees them. */
const EVERYDAY_WORDS =
  `sleep stuck recap started skipped going workout kettlebell programme whats hows
  whens thats havent hasnt didnt doesnt couldnt isnt versus fortnight couple three four five twenty`.split(
    /\s+/,
  );

const speller = once(() =>
  createSpeller(
    [...wordsOfNames(), ...DATE_WORDS, ...EVERYDAY_WORDS],
    [...HEALTH_WORDS, ...wordsOfPhrases()],
  ),
);

function spelled(typed: string, names: LiftNames): string {
  const mendSlips = speller();
  return normalize(mendSlips(normalize(typed), wordsOfOwnLifts(names)));
}

/** A lift of the user's own may be called "Pain train", but no name hides an emergency. */
function healthTopicAmong(spellings: string[], names: LiftNames): HealthTopic | undefined {
  if (healthTopicIn(...spellings) === 'emergency') return 'emergency';
  return healthTopicIn(...spellings.map(spelling => markOwnLifts(spelling, names).marked));
}

export function healthTopicOf(
  typed: string,
  names: LiftNames = { ownLifts: {} },
): HealthTopic | undefined {
  return healthTopicAmong([normalize(typed), spelled(typed, names)], names);
}

export function detailsNamedIn(
  typed: string,
  training: Training,
  last: LastAnswer | null,
): Details {
  return parseQuestion(spelled(typed, training.coach), training, last).details;
}

const isCourtesy = (understanding: Understanding): boolean =>
  understanding.kind === 'understood' &&
  ['thanks', 'abilities'].includes(understanding.query.topic);

function understandEach(
  text: string,
  training: Training,
  last: LastAnswer | null,
): Understanding[] {
  const understandings: Understanding[] = [];
  let before = last;
  for (const sentence of sentencesIn(text)) {
    const understanding = understandSentence(sentence, training, before);
    understandings.push(understanding);
    if (understanding.kind === 'understood' && !isCourtesy(understanding)) {
      before = contextOf(understanding.query, training.today);
    }
  }
  const questions = understandings.filter(each => !isCourtesy(each));
  return questions.length > 0 ? questions : understandings.slice(0, 1);
}

/** What each question of a message asks. A sign of ill health sets all of them aside. */
export function understand(
  typed: string,
  training: Training,
  last: LastAnswer | null,
): Understanding[] {
  const withDenials = spelled(typed, training.coach);
  const text = withoutDeniedSymptoms(withDenials);
  const aboutHealth = (topic: Topic): Understanding[] => {
    const { lifts } = parseQuestion(text, training, last).details;
    const query = { topic, lifts, spans: [], area: areaIn(text) ?? last?.query.area };
    return [{ kind: 'understood', query }];
  };

  const symptom = last && isAboutHealth(last.query.topic) ? last.query.topic : null;
  const healthTopic = healthTopicAmong([normalize(typed), withDenials], training.coach);
  if (healthTopic) return aboutHealth(symptom === 'emergency' ? symptom : healthTopic);

  const understandings = understandEach(text, training, last);
  // That a sign of an emergency has passed does not make it safe.
  const hasPassed = text !== withDenials && symptom !== 'emergency';
  if (!symptom || hasPassed) return understandings;
  const goesOn = understandings.some(each => isStillAboutSymptom(each, text, symptom));
  return goesOn ? aboutHealth(symptom) : understandings;
}
