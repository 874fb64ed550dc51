import type { Writing } from '@rung/contract';
import { MODALITIES, type LiftId, type Modality } from '@rung/domain';
import type { Period } from '../periods.ts';
import type { Training } from '../training.ts';
import { liftsNamed } from './liftNames.ts';
import { periodIn } from './periodNames.ts';
import { plain, respell } from './spelling.ts';
import { topicOf, type Topic } from './topics.ts';

const SPORT_WORDS: Record<Modality, RegExp> = {
  run: /\b(run|ran\b|jog)/,
  row: /\b(row|erg)/,
  bike: /\b(bik|cycl|rode)/,
  ski: /\bski(ing)?\b/,
  swim: /\bsw[iau]m/,
  sled: /\bsled/,
  other: /\bother cardio/,
};

export type Question = {
  topic: Topic;
  /** The lifts that it may mean, the likeliest first. */
  liftIds: LiftId[];
  period: Period | null;
  sport: Modality | null;
  text: string;
};

export type Answer = (question: Question, training: Training) => Writing;

export function readQuestion(typed: string, training: Training): Question {
  // Days "in a row" are about neither the lift nor the sport.
  const text = respell(plain(typed)).replace(' in a row', ' streak');
  const liftIds = liftsNamed(text, training);
  const period = periodIn(respell(typed.toLowerCase()), training.today);
  const sport = MODALITIES.find(modality => SPORT_WORDS[modality].test(text)) ?? null;

  return { topic: topicOf(text), liftIds, period, sport, text };
}
