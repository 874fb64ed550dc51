import type { Training } from '../../training.ts';
import { contextOf, queryOf, understood, type LastAnswer, type Understanding } from '../query.ts';
import { isAboutHealth, type Topic } from '../topics/index.ts';
import { isStillAboutSymptom } from './health/afterSymptom.ts';
import { withoutDeniedSymptoms } from './health/denials.ts';
import { healthTopicOf } from './health/healthTopic.ts';
import { areaIn, hasVitalWord } from './health/signs.ts';
import { cleanUp } from './parsing/cleanUp.ts';
import { parseQuestion } from './parsing/parse.ts';
import { sentencesIn } from './text/sentences.ts';
import { understandSentence } from './understandSentence.ts';

/** What each question of a message asks. A sign of ill health sets all of them aside. */
export function understand(
  typed: string,
  training: Training,
  last: LastAnswer | null,
): Understanding[] {
  const withDenials = cleanUp(typed, training.coach);
  const text = withoutDeniedSymptoms(withDenials);
  const lastSign = last && isAboutHealth(last.query.topic) ? last.query.topic : null;

  // A milder sign does not call an emergency off, and nor does saying that it has passed.
  const isEmergency = lastSign === 'emergency';
  const sign = healthTopicOf(typed, training.coach);
  if (sign) return [aboutHealth(isEmergency ? lastSign : sign, text, training, last)];

  const understandings = understandEach(text, training, last);
  const hasPassed = text !== withDenials && !isEmergency;
  if (
    lastSign &&
    !hasPassed &&
    understandings.some(each => isStillAboutSymptom(each, text, lastSign))
  ) {
    return [aboutHealth(lastSign, text, training, last)];
  }
  if (!hasVitalWord(text)) return understandings;
  return understandings.map(each =>
    each.kind === 'unclear' ? { ...each, guess: null, mayBeSymptom: true } : each,
  );
}

function aboutHealth(
  topic: Topic,
  text: string,
  training: Training,
  last: LastAnswer | null,
): Understanding {
  const { lifts } = parseQuestion(text, training, last).details;
  return understood(queryOf(topic, { lifts, area: areaIn(text) ?? last?.query.area }));
}

/** Each question of a message follows up the one before it. Beside one, a "thanks" gets no answer. */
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

function isCourtesy(each: Understanding): boolean {
  return each.kind === 'understood' && ['thanks', 'abilities'].includes(each.query.topic);
}
