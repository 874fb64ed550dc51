import {
  entriesOf,
  FAMILIES,
  groupBy,
  isComplex,
  LIFT_IDS,
  LIFTS,
  OTHER_NAMES,
  type ByLift,
  type CatalogueLiftId,
  type LiftId,
  type LiftNames,
} from '@rung/domain';
import { lastDoneFirst } from '../../../findings/liftSessions.ts';
import type { Training } from '../../../training.ts';
import { once } from '../once.ts';
import { normalize } from '../text/normalize.ts';
import { keyOf, keyOfName } from '../text/phrases.ts';

/** What people say in passing, and would not type into a search. */
const NICKNAMES: ByLift<string[]> = {
  'two-hand-swing': ['two hander', 'two handed', 'double handed swing'],
  'one-arm-swing': ['single hand swing'],
  'hand-to-hand-swing': ['hand to hand'],
  'rack-squat': ['rack'],
  'single-leg-deadlift': ['single leg dl'],
  'reverse-lunge': ['back lunge'],
  'suitcase-carry': ['suitcase'],
  'farmer-carry': ['farmer'],
  'dead-bug': ['deadbug'],
  'get-up': ['turkish'],
};

/** By themselves, these last words name no lift. */
const COMMON_ENDINGS = /^(up|pull|cycle|bug|raise|(and|to|hand|arm|leg|stop|up) .*)$/;
const SESSIONS_IN_VIEW = 12;

/** "get-up" is also typed as "getup". */
function spellingsOf(name: string): string[] {
  const spellings = [name, name.replace(/-up/g, 'up')].map(normalize);
  return [...spellings, ...spellings.map(spelling => `bell ${spelling}`)];
}

/** "Double front squat" is also a "front squat" and a "squat". */
function endingsOf(liftId: CatalogueLiftId): string[] {
  if (isComplex(liftId)) return [];
  return spellingsOf(LIFTS[liftId].name)
    .map(spelling => spelling.split(' '))
    .flatMap(words => words.map((_, index) => words.slice(index).join(' ')))
    .filter(ending => !COMMON_ENDINGS.test(ending));
}

type Naming = { name: string; liftId: LiftId; isProper: boolean };

function namings(namesOf: (liftId: CatalogueLiftId) => string[], isProper: boolean): Naming[] {
  return LIFT_IDS.flatMap(liftId => namesOf(liftId).map(name => ({ name, liftId, isProper })));
}

const allNamings = once(() => [
  ...namings(liftId => spellingsOf(LIFTS[liftId].name), true),
  ...namings(
    liftId => [...(OTHER_NAMES[liftId] ?? []), ...(NICKNAMES[liftId] ?? [])].flatMap(spellingsOf),
    false,
  ),
  { name: 'squat', liftId: 'goblet-squat', isProper: false } satisfies Naming,
  ...namings(endingsOf, false),
]);
const namingsByKey = once(() => groupBy(allNamings(), ({ name }) => keyOf(name)));

export function wordsOfNames(): string[] {
  const titles = FAMILIES.map(({ title }) => normalize(title));
  return [...allNamings().map(({ name }) => name), ...titles].flatMap(name => name.split(' '));
}

/**
 * The lifts that a phrase may mean. A lift's own name means that lift alone, while the user trains
 * it. Otherwise that lift comes first, then those trained most of late, then the last trained.
 */
export function liftsCalled(key: string, { coach, recent }: Training): LiftId[] | undefined {
  const named = namingsByKey().get(key);
  if (!named) return undefined;

  const lately = recent.slice(-SESSIONS_IN_VIEW).flatMap(({ lifts }) => lifts);
  const timesLately = (liftId: LiftId): number =>
    lately.filter(lift => lift.liftId === liftId).length;
  const exactIds = named.filter(({ isProper }) => isProper).map(({ liftId }) => liftId);
  if (exactIds.some(liftId => timesLately(liftId) > 0)) return exactIds.slice(0, 1);

  const liftIds = lastDoneFirst(
    coach,
    named.map(({ liftId }) => liftId),
  );
  return [...new Set([...exactIds, ...liftIds.sort((a, b) => timesLately(b) - timesLately(a))])];
}

export function wordsOfOwnLifts({ ownLifts }: LiftNames): string[] {
  return Object.values(ownLifts).flatMap(({ name }) => normalize(name).split(' '));
}

/**
 * Puts one word in the place of each of the user's own lifts, before any other reading, since such a
 * name may hold a number or a day. The map gives the lift for that word.
 */
export function markOwnLifts(
  text: string,
  { ownLifts }: LiftNames,
): { marked: string; liftsByMark: Map<string, LiftId[]> } {
  const words = text.split(' ');
  const stems = words.map(keyOf);
  const liftsByMark = new Map<string, LiftId[]>();
  const longestFirst = entriesOf(ownLifts).sort(([, a], [, b]) => b.name.length - a.name.length);

  for (const [liftId, { name }] of longestFirst) {
    const nameStems = keyOfName(name).split(' ');
    const start = stems.findIndex((_, at) => nameStems.every((stem, i) => stems[at + i] === stem));
    if (start === -1) continue;
    const mark = `#${liftsByMark.size}own`;
    words.splice(start, nameStems.length, mark);
    stems.splice(start, nameStems.length, mark);
    liftsByMark.set(mark, [liftId]);
  }
  return { marked: words.join(' '), liftsByMark };
}

/** "Curls" for a "Zottman curl". */
export function ownLiftsWith(phrase: string, { ownLifts }: LiftNames): LiftId[] {
  return entriesOf(ownLifts)
    .filter(([, { name }]) => ` ${keyOfName(name)} `.includes(` ${keyOf(phrase)} `))
    .map(([liftId]) => liftId);
}

/** Titles that are everyday words too, such as "Twenty Minutes", count only beside "program". */
const EVERYDAY_TITLES = /^(\d+ minutes|own weight|more breath|matched pair|little by little)$/;

export function takeProgram(text: string): { familyId: string | undefined; rest: string } {
  const named = FAMILIES.map(({ id, title }) => ({ id, title: normalize(title) })).find(
    ({ title }) =>
      ` ${text} `.includes(` ${title} `) &&
      (!EVERYDAY_TITLES.test(title) || /\bprogram/.test(text)),
  );
  return { familyId: named?.id, rest: named ? text.replace(named.title, '') : text };
}
