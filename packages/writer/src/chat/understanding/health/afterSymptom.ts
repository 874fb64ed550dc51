import type { Understanding } from '../../query.ts';
import { APP_TOPICS } from '../../topics/app.ts';
import { isAboutHistory, type Topic } from '../../topics/index.ts';

/** Asked just after a symptom, these are about whether to train with it. */
const ABOUT_GOING_ON: Topic[] = [
  'should_train',
  'what_to_work_on',
  'swap',
  'too_hard',
  'move_day',
  'rest_days',
  'rest_between_sets',
  'target',
  'next_bell',
  'cardio_advice',
  'extra_work',
  'cool_down',
];
/** So are these, after a grave one or when they ask for leave. */
const ABOUT_TRAINING_SOON: Topic[] = [
  'next_session',
  'short_time',
  'tired',
  'readiness',
  'technique',
];

const GRAVE: Topic[] = ['injury', 'dizziness'];
const SAYS_MORE_OF_IT = /^(it|since|for|about|only|when i|started|every time) (?!.*\?$)/;
const ASKS_LEAVE = /\b(can i|ok|okay|safe|fine|still)\b/;

/** Whether a question that follows an answer about a symptom is to get that answer again. */
export function isStillAboutSymptom(
  understanding: Understanding,
  text: string,
  symptom: Topic,
): boolean {
  if (understanding.kind === 'unclear' || SAYS_MORE_OF_IT.test(text)) return true;
  const { topic } = understanding.query;
  // After an emergency there is no advice on training, and "I am fine now" does not call it off.
  if (symptom === 'emergency') return !isAboutHistory(topic) && !(topic in APP_TOPICS);
  if (ABOUT_GOING_ON.includes(topic)) return true;
  return ABOUT_TRAINING_SOON.includes(topic) && (GRAVE.includes(symptom) || ASKS_LEAVE.test(text));
}
