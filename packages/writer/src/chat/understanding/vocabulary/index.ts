import { groupBy, type Goal, type Modality } from '@rung/domain';
import { once } from '../once.ts';
import { wordsIn } from '../text/patterns.ts';
import { keyOf, phrasesIn } from '../text/phrases.ts';
import { ADVICE_WORDS, QUESTION_WORDS } from './asking.ts';
import { COACHING_SUBJECTS } from './coaching.ts';
import { EVERYDAY_WORDS } from './everyday.ts';
import { FILLER_PHRASES, FILLER_WORDS } from './filler.ts';
import { HISTORY_SUBJECTS } from './history.ts';
import { OTHER_SUBJECTS, SITUATION_SUBJECTS } from './situations.ts';

// Each meaning lists the phrases that carry it, as `normalize` writes them. One phrase may carry
// several meanings, and any form of a word will do. To teach chat a wording, add it to a list.

const SPORT_NAMES: Record<Modality | 'cardio', string> = {
  run: 'run, ran, jog, parkrun, treadmill',
  row: 'rowing, rowed, rower, erg, rowing machine',
  bike: 'bike, cycle, ride, rode, ridden, spin',
  ski: 'ski, skierg, ski erg',
  swim: 'swim, swam, swum, pool',
  sled: 'sled, sled push',
  other: 'other cardio',
  cardio: 'cardio, aerobic',
};

const GOAL_NAMES: Record<`for_${Goal}`, string> = {
  for_strength: 'strength, stronger, strong',
  for_hypertrophy: `hypertrophy, muscle, mass, bulk, bigger, jacked, bigger arms/legs/shoulders,
    build/gain muscle, put on muscle/size`,
  for_power: 'power, explosive, explosiveness, athletic',
  for_density: 'density, work capacity',
  for_conditioning: `conditioning, endurance, stamina, fitter, cardio, fat/weight loss,
    lose weight/fat`,
  for_skill: 'skill, technique',
};

/** Nobody brings one of these up in passing. An answer that ignores it is to another question. */
const SUBJECTS = {
  ...HISTORY_SUBJECTS,
  ...COACHING_SUBJECTS,
  ...SITUATION_SUBJECTS,
  ...OTHER_SUBJECTS,
  ...SPORT_NAMES,
  sport: Object.values(SPORT_NAMES).join(),
};

export const VOCABULARY = {
  ...SUBJECTS,
  ...ADVICE_WORDS,
  ...QUESTION_WORDS,
  ...EVERYDAY_WORDS,
  ...GOAL_NAMES,
  goal: Object.values(GOAL_NAMES).join(),
};

export type WordMeaning = keyof typeof VOCABULARY;

export function isSubject(meaning: string): boolean {
  return meaning in SUBJECTS;
}

export function asksForAdvice(meaning: string): boolean {
  return meaning in ADVICE_WORDS;
}

/** Filler is known, and has no meaning. */
const allPhrases = once(() => [
  ...Object.entries(VOCABULARY).flatMap(([meaning, list]) =>
    phrasesIn(list).map(phrase => ({ phrase, meanings: [meaning] })),
  ),
  ...[...wordsIn(FILLER_WORDS), ...phrasesIn(FILLER_PHRASES)].map(phrase => ({
    phrase,
    meanings: [],
  })),
]);
const phrasesByKey = once(() => groupBy(allPhrases(), ({ phrase }) => keyOf(phrase)));

export function wordsOfPhrases(): string[] {
  return allPhrases().flatMap(({ phrase }) => phrase.split(' '));
}

/** Undefined for an unknown phrase. */
export function meaningsOf(key: string): string[] | undefined {
  return phrasesByKey()
    .get(key)
    ?.flatMap(({ meanings }) => meanings);
}
