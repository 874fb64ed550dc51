import { groupBy, type Goal, type Modality } from '@rung/domain';
import { once } from '../once.ts';
import { keyOf, phrasesIn } from '../phrases.ts';
import { ASKING } from './asking.ts';
import { COACHING } from './coaching.ts';
import { FIGURES } from './figures.ts';
import { FILLER_PHRASES, FILLER_WORDS } from './filler.ts';
import { SITUATIONS } from './situations.ts';

// Each meaning lists the phrases that carry it, as `normalize` writes them. One phrase may carry
// several meanings, and any form of a word will do. To teach chat a wording, add it to a list.

const SPORTS: Record<Modality | 'cardio', string> = {
  run: 'run, ran, jog, parkrun, treadmill',
  row: 'rowing, rowed, rower, erg, rowing machine',
  bike: 'bike, cycle, ride, rode, ridden, spin',
  ski: 'ski, skierg, ski erg',
  swim: 'swim, swam, swum, pool',
  sled: 'sled, sled push',
  other: 'other cardio',
  cardio: 'cardio, aerobic',
};

const GOALS: Record<`for_${Goal}`, string> = {
  for_strength: 'strength, stronger, strong',
  for_hypertrophy: `hypertrophy, muscle, mass, bulk, bigger, jacked, bigger arms/legs/shoulders,
    build/gain muscle, put on muscle/size`,
  for_power: 'power, explosive, explosiveness, athletic',
  for_density: 'density, work capacity',
  for_conditioning: `conditioning, endurance, stamina, fitter, cardio, fat/weight loss,
    lose weight/fat`,
  for_skill: 'skill, technique',
};

const LISTS = { ...ASKING, ...FIGURES, ...COACHING, ...SITUATIONS, ...SPORTS, ...GOALS };

export const WORD_MEANINGS = Object.keys(LISTS);

/** Filler is known, and has no meaning. */
const allPhrases = once(() => [
  ...Object.entries(LISTS).flatMap(([meaning, list]) =>
    phrasesIn(list).map(phrase => ({ phrase, meanings: [meaning] })),
  ),
  ...[...FILLER_WORDS.trim().split(/\s+/), ...phrasesIn(FILLER_PHRASES)].map(phrase => ({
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
