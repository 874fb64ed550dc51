import { MODALITIES, type Modality } from '@rung/domain';

const SPORT_WORDS: Record<Modality, string> = {
  run: 'runs?|running|ran|jog\\w*',
  row: 'row(ed|er|ing)|erg',
  bike: 'bik\\w+|cycl(e|ed|ing)|rides?|rode',
  ski: 'ski(ing)?',
  swim: 'sw[iau]m\\w*',
  sled: 'sled',
  other: 'other cardio',
};
const DISTANCE_WORDS = '\\d+ ?km?|met(er|re)s|miles?|pace';

export const CARDIO_WORDS = new RegExp(
  `\\b(${[...Object.values(SPORT_WORDS), DISTANCE_WORDS].join('|')})\\b`,
  'g',
);

/** For a question about cardio, in which a bare "row" is the sport and not the lift. */
export function sportIn(text: string): Modality | null {
  const said = text.replace(/\brows?\b/, 'rowing');
  return MODALITIES.find(sport => new RegExp(`\\b(${SPORT_WORDS[sport]})\\b`).test(said)) ?? null;
}
