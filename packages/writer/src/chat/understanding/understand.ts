import type { LiftNames } from '@rung/domain';
import type { Training } from '../../training.ts';
import {
  contextOf,
  type Details,
  type LastAnswer,
  type Query,
  type Understanding,
} from '../query.ts';
import type { HealthTopic } from '../topics/health.ts';
import { isAboutHealth, isAboutHistory, type Topic } from '../topics/index.ts';
import { carryOver, presentOf } from './carryOver.ts';
import { DATE_WORDS } from './dateWordings.ts';
import { asFollowUp } from './followUp.ts';
import { areaIn, HEALTH_WORDS, healthTopicIn, withoutDeniedSymptoms } from './health.ts';
import { hasDetailLeftOver, wordsLeftOver } from './leftOver.ts';
import { markOwnLifts, wordsOfNames, wordsOfOwnLifts } from './names.ts';
import { normalize } from './normalize.ts';
import { once } from './once.ts';
import { parseQuestion, type ParsedQuestion } from './parse.ts';
import { nearestTopic, rulesFor } from './rules/index.ts';
import type { TopicRule } from './rules/rule.ts';
import { sentencesIn, type Sentence } from './sentences.ts';
import { settle } from './settle.ts';
import { createSpeller } from './spelling.ts';
import { subjectsIn, subjectsLeftOver } from './subjects.ts';
import { wordsOfPhrases } from './vocabulary/index.ts';

/** `normalize` rewrites these, so no list of phrases has them. */
const REWRITTEN_WORDS = `workout kettlebell programme whats hows whens havent didnt doesnt isnt
  versus fortnight couple three four five twenty`.split(/\s+/);

const speller = once(() =>
  createSpeller([
    ...wordsOfNames(),
    ...DATE_WORDS,
    ...HEALTH_WORDS,
    ...REWRITTEN_WORDS,
    ...wordsOfPhrases(),
  ]),
);

function spelled(typed: string, names: LiftNames): string {
  const mendSlips = speller();
  return normalize(mendSlips(normalize(typed), wordsOfOwnLifts(names)));
}

export function healthTopicOf(typed: string): HealthTopic | undefined {
  return healthTopicIn(normalize(typed), spelled(typed, { ownLifts: {} }));
}

export function detailsNamedIn(
  typed: string,
  training: Training,
  last: LastAnswer | null,
): Details {
  return parseQuestion(spelled(typed, training.coach), training, last).details;
}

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
/** After a grave one, so are these. */
const ABOUT_TRAINING_SOON: Topic[] = [
  'next_session',
  'short_time',
  'tired',
  'readiness',
  'technique',
  'food',
  'thanks',
];

function isStillAboutHealth(
  understanding: Understanding,
  last: Topic,
  asksLeave: boolean,
): boolean {
  if (!isAboutHealth(last)) return false;
  const query = understanding.kind === 'understood' ? understanding.query : understanding.guess;
  if (!query || ABOUT_GOING_ON.includes(query.topic)) return true;
  if (asksLeave && (query.topic === 'technique' || query.topic === 'next_session')) return true;
  const isGrave = last === 'emergency' || last === 'injury' || last === 'dizziness';
  return understanding.kind === 'unclear' || (isGrave && ABOUT_TRAINING_SOON.includes(query.topic));
}

/** "More than last month" compares the present with it, and "stronger than in May" runs from May. */
function withPresent(query: Query, question: ParsedQuestion, { today }: Training): Query {
  const [span, second] = query.spans;
  if (!span || second || !(question.namesSecondOfTwo || question.has('now'))) return query;
  if (query.topic === 'compare' && span.kind !== 'latest') {
    return { ...query, spans: [presentOf(span, today), span] };
  }
  // "Why is it lower than last week?" asks about the latest decision, and not last week's.
  if (!isAboutHistory(query.topic) && question.namesSecondOfTwo) return { ...query, spans: [] };
  if (query.topic === 'progress' && span.kind === 'first') return { ...query, spans: [] };
  const runsOn = query.topic === 'progress' && span.kind === 'dates';
  return runsOn ? { ...query, spans: [{ ...span, to: today }] } : query;
}

/** Only the words of `asked` have to be accounted for. */
function byRules(
  question: ParsedQuestion,
  asked: ParsedQuestion,
  training: Training,
  last: LastAnswer | null,
): Understanding {
  const rules = rulesFor(question.meanings, last?.query.topic);
  const subjectsIgnoredBy = ({ topic, allowsOtherWords }: TopicRule): string[] =>
    subjectsLeftOver(allowsOtherWords ? asked : question, topic);
  const rule = rules.find(each => subjectsIgnoredBy(each).length === 0) ?? rules[0];
  if (!rule) {
    const nearest =
      nearestTopic(question.meanings, subjectsIn(question)) ??
      (question.has('lift') ? 'progress' : undefined);
    const guess = nearest ? settle({ ...question.details, topic: nearest }, training.today) : null;
    return { kind: 'unclear', words: wordsLeftOver(asked, rule), guess };
  }

  const words = [...new Set([...subjectsIgnoredBy(rule), ...wordsLeftOver(asked, rule)])];

  const { topic } = rule;
  const filled = last ? carryOver(question, topic, last) : { ...question.details, topic };
  const query = settle(withPresent(filled, question, training), training.today);
  return words.length > 0 || (!rule.allowsOtherWords && hasDetailLeftOver(asked, query, last))
    ? { kind: 'unclear', words, guess: query }
    : { kind: 'understood', query };
}

function understandSentence(
  sentence: Sentence,
  training: Training,
  last: LastAnswer | null,
): Understanding {
  const whole = parseQuestion(sentence.whole, training, last);
  const asked = parseQuestion(sentence.asked, training, last);
  const followUp = (question: ParsedQuestion): Understanding | null => {
    const query = last && asFollowUp(question, last);
    return query && { kind: 'understood', query: settle(query, training.today) };
  };
  const ofWhole = followUp(whole) ?? byRules(whole, asked, training, last);
  if (sentence.asked === sentence.whole) return ofWhole;

  // A statement settles what advice is wanted. Beside a question of fact, it is only a story.
  const ofAsked = followUp(asked) ?? byRules(asked, asked, training, last);
  const standsAlone =
    ofAsked.kind === 'understood' &&
    asked.has('lift') === whole.has('lift') &&
    (asked.has('span') || !whole.has('earlier')) &&
    (ofWhole.kind === 'unclear' ||
      ofWhole.query.topic === 'thanks' ||
      (isAboutHistory(ofAsked.query.topic) &&
        asked.has('span', 'lift', 'measure') &&
        !asked.has('it')));
  return standsAlone ? ofAsked : ofWhole;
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

  const lastTopic = last?.query.topic;
  const spellings = [normalize(typed), withDenials];
  // A lift of the user's own may be called "Pain train", but no name hides an emergency.
  const unnamed = spellings.map(spelling => markOwnLifts(spelling, training.coach).marked);
  const healthTopic =
    healthTopicIn(...spellings) === 'emergency' ? 'emergency' : healthTopicIn(...unnamed);
  if (healthTopic) return aboutHealth(lastTopic === 'emergency' ? lastTopic : healthTopic);

  const understandings = understandEach(text, training, last);
  // That a sign of an emergency has passed does not make it safe.
  const hasPassed = text !== withDenials && lastTopic !== 'emergency';
  const asksLeave = /\b(can i|ok|okay|safe|fine|still)\b/.test(text);
  const goesOn =
    lastTopic && understandings.some(each => isStillAboutHealth(each, lastTopic, asksLeave));
  return goesOn && !hasPassed ? aboutHealth(lastTopic) : understandings;
}
