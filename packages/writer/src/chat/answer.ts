import { PAIN_ADVICE } from '../adaptation.ts';
import type { Draft } from '../draft.ts';
import { describeNextSession } from '../findings/today.ts';
import type { Training } from '../training.ts';
import { compose } from '../words.ts';
import { best } from './aboutBests.ts';
import { cardio } from './aboutCardio.ts';
import { consistency, missed, streak } from './aboutHabits.ts';
import { balance, bell, progress, stall, technique, why } from './aboutLifts.ts';
import { lighter, next, program } from './aboutPlan.ts';
import { readiness } from './aboutRecovery.ts';
import { effort, last, totals } from './aboutSessions.ts';
import { readQuestion, type Answer } from './question.ts';
import type { Topic } from './topics.ts';

const THINGS_TO_ASK =
  'You can ask about a lift’s progress, your bests, totals over a period, why a target changed, your next bell or session, readiness, consistency, cardio or technique.';

const ANSWERS: Record<Topic, Answer> = {
  balance,
  bell,
  best,
  cardio,
  consistency,
  effort,
  last,
  lighter,
  missed,
  next,
  program,
  progress,
  readiness,
  stall,
  streak,
  technique,
  totals,
  why,
  time: (_question, training) => ({
    ...compose([describeNextSession(training), 'Adapt today can trim it to the time you have.']),
    leadsToAdapting: true,
  }),

  pain: () => ({
    ...compose([
      'I cannot tell what is causing that.',
      PAIN_ADVICE,
      'Adapt today can take out the lifts that load the area.',
    ]),
    leadsToAdapting: true,
  }),
  greeting: () => compose(['Glad to help.', THINGS_TO_ASK]),
  elsewhere: () => compose(['I cannot answer that from your training.', THINGS_TO_ASK]),
};

export function answer(typed: string, training: Training): Draft {
  const question = readQuestion(typed, training);
  return {
    content: ANSWERS[question.topic](question, training),
    isAboutPain: question.topic === 'pain',
  };
}
