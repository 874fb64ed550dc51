import { isComplex, LIFT_IDS, LIFTS, type CatalogueLiftId, type LiftId } from '@rung/domain';
import { liftsEverTrained, type Training } from '../training.ts';
import { normalize, stemsOf } from './spelling.ts';

const NICKNAMES: [RegExp, string][] = [
  [/\b(tgu|getup)s?\b/g, 'get up'],
  [/\b(pushup|press ?up)s?\b/g, 'push up'],
  [/\b(dl|dead lift)s?\b/g, 'deadlift'],
  [/\brdls?\b/g, 'barbell romanian deadlift'],
  [/\bohp\b/g, 'press'],
  [/^((can|could) you |please )?pull up (?=my|the|last)/, 'show '],
  [/\bgoblets?\b(?! squat)/g, 'goblet squat'],
];

function expandNicknames(text: string): string {
  return NICKNAMES.reduce((result, [nickname, name]) => result.replace(nickname, name), text);
}

/** The last word names the movement, unless it is as common as "up", "pull" or "line". */
function endsInCommonWord(liftId: LiftId): boolean {
  return /-(up|pull|cycle)$/.test(liftId) || isComplex(liftId);
}

function includesPhrase(words: string[], phrase: string[]): boolean {
  return ` ${words.join(' ')} `.includes(` ${phrase.join(' ')} `);
}

/** How many words of a lift's name stand together in the question, counted from the name's end. */
function matchLength(liftId: CatalogueLiftId, questionStems: string[]): number {
  const nameStems = stemsOf(normalize(LIFTS[liftId].name));
  const shortest = nameStems.length > 1 && endsInCommonWord(liftId) ? 2 : 1;
  for (let length = nameStems.length; length >= shortest; length -= 1) {
    if (includesPhrase(questionStems, nameStems.slice(-length))) return length;
  }
  return 0;
}

/**
 * "Rack squat" means one lift, and "squat" means every squat: first those that the user trains, and
 * then the rest, with the plainest names first.
 */
export function liftsNamed(text: string, training: Training): LiftId[] {
  const stems = stemsOf(expandNicknames(text));
  const longest = Math.max(...LIFT_IDS.map(liftId => matchLength(liftId, stems)));
  if (longest === 0) return [];

  const named: LiftId[] = LIFT_IDS.filter(liftId => matchLength(liftId, stems) === longest);
  const trained = liftsEverTrained(training).filter(liftId => named.includes(liftId));
  const untrained = named.filter(liftId => !trained.includes(liftId));
  return [...trained, ...untrained.sort((a, b) => a.length - b.length)];
}
