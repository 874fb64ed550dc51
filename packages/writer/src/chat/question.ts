import type { CoachText } from '@rung/contract';
import type { LiftId, Modality } from '@rung/domain';
import type { Period } from '../periods.ts';
import type { Training } from '../training.ts';
import { liftsNamed } from './liftNames.ts';
import { periodIn } from './periodNames.ts';
import { fixTypos, normalize } from './spelling.ts';
import { sportIn } from './sportNames.ts';
import { topicOf, type Topic } from './topics.ts';

export type Question = {
  topic: Topic;
  /** The lifts that it may mean, the likeliest first. */
  liftIds: LiftId[];
  period: Period | null;
  sport: Modality | null;
  /** Normalized, and with its typos fixed. */
  text: string;
};

export type Answerer = (question: Question, training: Training) => CoachText;

export function parseQuestion(typed: string, training: Training): Question {
  // Days "in a row" are about neither the lift nor the sport.
  const text = fixTypos(normalize(typed)).replace(' in a row', ' streak');
  const liftIds = liftsNamed(text, training);
  const period = periodIn(fixTypos(typed.toLowerCase()), training.today);
  const sport = sportIn(text);

  return { topic: topicOf(text), liftIds, period, sport, text };
}
