import { PAIN_ADVICE } from '../adaptation.ts';
import type { Draft } from '../draft.ts';
import { describeNextSession } from '../findings/today.ts';
import type { Training } from '../training.ts';
import { compose } from '../words.ts';
import { answerBest } from './aboutBests.ts';
import { answerCardio } from './aboutCardio.ts';
import { answerNextBell, answerWhy } from './aboutDecisions.ts';
import { answerConsistency, answerMissed, answerStreak } from './aboutHabits.ts';
import { answerLighterWeek, answerNextSession, answerProgram } from './aboutPlan.ts';
import { answerBalance, answerProgress, answerStall } from './aboutProgress.ts';
import { answerReadiness } from './aboutRecovery.ts';
import { answerEffort, answerLastSession, answerTotals } from './aboutSessions.ts';
import { answerTechnique } from './aboutTechnique.ts';
import { parseQuestion, type Answerer } from './question.ts';
import type { Topic } from './topics.ts';

const THINGS_TO_ASK =
  'You can ask about a lift’s progress, your bests, totals over a period, why a target changed, your next bell or session, readiness, consistency, cardio or technique.';

const answerTime: Answerer = (_question, training) => ({
  ...compose([describeNextSession(training), 'Adapt today can trim it to the time you have.']),
  leadsToAdapting: true,
});

const answerPain: Answerer = () => ({
  ...compose([
    'I cannot tell what is causing that.',
    PAIN_ADVICE,
    'Adapt today can take out the lifts that load the area.',
  ]),
  leadsToAdapting: true,
});

const ANSWERERS: Record<Topic, Answerer> = {
  balance: answerBalance,
  bell: answerNextBell,
  best: answerBest,
  cardio: answerCardio,
  consistency: answerConsistency,
  effort: answerEffort,
  last: answerLastSession,
  lighter: answerLighterWeek,
  missed: answerMissed,
  next: answerNextSession,
  pain: answerPain,
  program: answerProgram,
  progress: answerProgress,
  readiness: answerReadiness,
  stall: answerStall,
  streak: answerStreak,
  technique: answerTechnique,
  time: answerTime,
  totals: answerTotals,
  why: answerWhy,
  greeting: () => compose(['Glad to help.', THINGS_TO_ASK]),
  elsewhere: () => compose(['I cannot answer that from your training.', THINGS_TO_ASK]),
};

export function answer(typed: string, training: Training): Draft {
  const question = parseQuestion(typed, training);
  return {
    content: ANSWERERS[question.topic](question, training),
    isAboutPain: question.topic === 'pain',
  };
}
