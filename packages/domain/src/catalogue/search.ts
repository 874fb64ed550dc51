import { LIFT_IDS, type LiftId } from './ids.ts';
import type { Lift } from './lift.ts';
import { LIFTS } from './lifts.ts';
import { OTHER_NAMES } from './otherNames.ts';

const KETTLEBELL = ['kettlebell', 'kb'];

const OTHER_PATTERN_WORDS: Partial<Record<Lift['pattern'], string[]>> = {
  ballistic: ['fast', 'hinge'],
  trunk: ['core', 'abs'],
};

function singular(word: string): string {
  return word
    .replace(/ies$/, 'y')
    .replace(/(ss|ch|x)es?$/, '$1')
    .replace(/(\w[^s])s$/, '$1');
}

function wordsOf(text: string): string[] {
  const plain = text.toLowerCase().replace(/['’]/g, '').replace(/[&+]/g, ' and ');
  return plain
    .split(/[\s(),./-]+/)
    .filter(Boolean)
    .map(singular);
}

/** Words that are true of a lift without being in its name. */
function tagsOf({ pattern, loadClass }: Lift): string[] {
  const equipment =
    loadClass === 'bodyweight' || loadClass === 'barbell' ? [loadClass] : KETTLEBELL;
  return [pattern, ...(OTHER_PATTERN_WORDS[pattern] ?? []), ...equipment];
}

/** A typed word may stop short, or run on into the next: "pushu" is in "incline push-up". */
function isInName(typed: string, name: string[]): boolean {
  return name.some((_, index) => name.slice(index).join('').startsWith(typed));
}

const INDEX = LIFT_IDS.map(liftId => {
  const ownName = wordsOf(LIFTS[liftId].name);
  const otherNames = (OTHER_NAMES[liftId] ?? []).map(wordsOf);
  return { liftId, ownName, names: [ownName, ...otherNames], tags: tagsOf(LIFTS[liftId]) };
});

/** The lifts that a search finds, best match first. An empty search finds them all. */
export function searchLifts(search: string): LiftId[] {
  const words = wordsOf(search.replace(/kettle\s+b/gi, 'kettleb'));
  const letters = words.filter(word => !KETTLEBELL.includes(word)).join('');
  const beginsWithSearch = (name: string[]): boolean => name.join('').startsWith(words.join(''));
  const hasEveryWord = (name: string[]): boolean => words.every(word => isInName(word, name));

  const bestFirst = [
    ...INDEX.filter(({ names }) => names.some(name => name.join('') === letters)),
    ...INDEX.filter(({ ownName }) => beginsWithSearch(ownName)),
    ...INDEX.filter(({ ownName }) => hasEveryWord(ownName)),
    ...INDEX.filter(({ names }) => names.some(beginsWithSearch)),
    ...INDEX.filter(({ names, tags }) => names.some(name => hasEveryWord([...name, ...tags]))),
  ];
  return [...new Set(bestFirst.map(({ liftId }) => liftId))];
}
