import type { LiftId } from '@rung/domain';
import type { Training } from '../../../training.ts';
import { CARDIO_MEASURES } from '../../details.ts';
import { distinct } from '../../distinct.ts';
import { cutIntoPhrases } from '../text/phrases.ts';
import { meaningsOf } from '../vocabulary/index.ts';
import { liftsCalled, ownLiftsWith } from './names.ts';

/** A word or a phrase of a question. A known one has meanings, or names lifts. Filler has neither. */
export type Term = { text: string; isKnown: boolean; meanings: string[]; liftIds: LiftId[] };

const SIGNS_OF_SPORT = ['sport', 'zones', 'time', ...CARDIO_MEASURES];
const SIGNS_OF_LIFTING = ['reps', 'sets', 'weight', 'rest', 'between_sets'];

export function termOf(text: string, found?: Partial<Pick<Term, 'meanings' | 'liftIds'>>): Term {
  return { text, isKnown: found !== undefined, meanings: [], liftIds: [], ...found };
}

/** Whether a term is filler, or has one of these meanings. */
export function isOneOf({ isKnown, meanings }: Term, allowed: string[]): boolean {
  return isKnown && (meanings.length === 0 || meanings.some(meaning => allowed.includes(meaning)));
}

export function termsIn(
  text: string,
  liftsByMark: Map<string, LiftId[]>,
  training: Training,
): Term[] {
  const phrases = cutIntoPhrases(text, key => {
    const liftIds = liftsByMark.get(key) ?? liftsCalled(key, training);
    if (liftIds) return { meanings: ['lift'], liftIds };
    const meanings = /^[\d./:-]+$/.test(key) ? ['number'] : meaningsOf(key);
    return meanings && { meanings, liftIds: [] };
  });
  return phrases
    .filter(({ text }) => text !== '?' && text !== ',')
    .map(({ text, found }) => {
      const mayBeOwn = !found || found.meanings.includes('own_lifts');
      const liftIds = mayBeOwn ? ownLiftsWith(text, training.coach) : [];
      return termOf(text, liftIds.length > 0 ? { meanings: ['lift'], liftIds } : found);
    });
}

/** Beside a distance, a pace or another sport, a "row" is not the lift. */
export function withRowAsSport(terms: Term[], isAboutCardio: boolean): Term[] {
  const meanings = terms.flatMap(term => term.meanings);
  const isSport =
    (isAboutCardio || SIGNS_OF_SPORT.some(sign => meanings.includes(sign))) &&
    meanings.filter(meaning => meaning === 'lift').length === 1 &&
    !SIGNS_OF_LIFTING.some(sign => meanings.includes(sign));
  return terms.map(term =>
    isSport && /^rows?$/.test(term.text) ? termOf(term.text, { meanings: ['row', 'sport'] }) : term,
  );
}

/**
 * "Swings, not squats" names one lift. In "lunges instead of squats" the squat comes first, as it
 * does in "swap squats for lunges".
 */
export function liftsIn(terms: Term[]): LiftId[][] {
  const meaningful = terms.filter(({ meanings }) => meanings.length > 0);
  const lifts = meaningful.filter(({ liftIds }) => liftIds.length > 0);
  const follows = (lift: Term, meaning: string): boolean =>
    meaningful[meaningful.indexOf(lift) - 1]?.meanings.includes(meaning) ?? false;

  const wanted = lifts.filter(lift => lifts.length === 1 || !follows(lift, 'not'));
  const replaced = wanted.filter(lift => follows(lift, 'instead_of'));
  return distinct([...replaced, ...wanted].map(({ liftIds }) => liftIds));
}
