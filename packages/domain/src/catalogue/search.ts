import type { OwnLifts } from '../ownLifts/ownLift.ts';
import { entriesOf } from './byLift.ts';
import { LIFT_IDS, type LiftId } from './ids.ts';
import type { Lift } from './lift.ts';
import { implementOf, liftOf, LIFTS } from './lifts.ts';
import { OTHER_NAMES } from './otherNames.ts';

const KETTLEBELL = ['kettlebell', 'kb'];

const IMPLEMENT_WORDS = {
  bell: KETTLEBELL,
  pair: KETTLEBELL,
  bodyweight: ['bodyweight'],
  barbell: ['barbell'],
  weight: [],
};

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

/** In lower case and the singular, without punctuation. */
export function wordsOfName(text: string): string[] {
  return text
    .toLowerCase()
    .replace(/kettle\s+b/g, 'kettleb')
    .replace(/['’]/g, '')
    .replace(/[&+]/g, ' and ')
    .split(/[\s(),./-]+/)
    .filter(Boolean)
    .map(singular);
}

/** Is the same for "Push-up", "push ups" and "PUSHUP". */
export function nameKeyOf(name: string): string {
  return wordsOfName(name).join('');
}

/** Words that are true of a lift without being in its name. */
function tagsOf(liftId: LiftId): string[] {
  const { pattern } = liftOf(liftId);
  return [
    pattern,
    ...(OTHER_PATTERN_WORDS[pattern] ?? []),
    ...IMPLEMENT_WORDS[implementOf(liftId)],
  ];
}

/** A typed word may stop short, or run on into the next: "pushu" is in "incline push-up". */
function isInName(typed: string, name: string[]): boolean {
  return name.some((_, index) => name.slice(index).join('').startsWith(typed));
}

type IndexedLift = { liftId: LiftId; mainName: string[]; names: string[][]; tags: string[] };

function indexLift(liftId: LiftId, name: string): IndexedLift {
  const mainName = wordsOfName(name);
  const otherNames = (OTHER_NAMES[liftId] ?? []).map(wordsOfName);
  return { liftId, mainName, names: [mainName, ...otherNames], tags: tagsOf(liftId) };
}

const CATALOGUE_INDEX = LIFT_IDS.map(liftId => indexLift(liftId, LIFTS[liftId].name));

const CATALOGUE_BY_NAME = new Map(
  CATALOGUE_INDEX.flatMap(({ liftId, names }) => names.map(name => [name.join(''), liftId])),
);

/** The catalogue's lift that has exactly this among its names. */
export function catalogueLiftCalled(name: string): LiftId | undefined {
  return CATALOGUE_BY_NAME.get(nameKeyOf(name));
}

/** The lifts that a search finds, best match first. An empty search finds all but the archived. */
export function searchLifts(search: string, ownLifts: OwnLifts = {}): LiftId[] {
  const words = wordsOfName(search);
  const letters = words.filter(word => !KETTLEBELL.includes(word)).join('');
  const beginsWithSearch = (name: string[]): boolean => name.join('').startsWith(words.join(''));
  const hasEveryWord = (name: string[]): boolean => words.every(word => isInName(word, name));

  const index = [
    ...CATALOGUE_INDEX,
    ...entriesOf(ownLifts)
      .filter(([, { isArchived }]) => !isArchived)
      .map(([liftId, { name }]) => indexLift(liftId, name)),
  ];
  const bestFirst = [
    ...index.filter(({ names }) => names.some(name => name.join('') === letters)),
    ...index.filter(({ mainName }) => beginsWithSearch(mainName)),
    ...index.filter(({ mainName }) => hasEveryWord(mainName)),
    ...index.filter(({ names }) => names.some(beginsWithSearch)),
    ...index.filter(({ names, tags }) => names.some(name => hasEveryWord([...name, ...tags]))),
  ];
  return [...new Set(bestFirst.map(({ liftId }) => liftId))];
}
