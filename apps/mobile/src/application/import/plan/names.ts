import { LONGEST_NAME } from '@rung/contract';
import {
  exerciseOf,
  guessKind,
  implementNamedIn,
  isOwnLift,
  LIFT_IDS,
  nameKeyOf,
  ownLiftIdOf,
  ownLiftIds,
  shortLiftName,
  type CoachState,
  type Library,
  type OwnLiftId,
  type Unit,
} from '@rung/domain';
import { t } from '@/i18n';
import type { ImportAnswers, NameMapping, Workout } from '@/types/import';
import { idFor } from '../ids';
import { requireFewEnough } from '../limits';
import { createPacer } from '../pacer';
import { storableName } from '../text';
import { missingOwnLifts } from './library';
import { catalogueLiftFor, isMostlyLoaded, sportFor, type NameUsage } from './matching';
import { isCardio, loadKgOf, mappingKeyOf, mappingKeyOfLift, measureOfRow } from './rows';

type Match = Pick<NameMapping, 'destination' | 'newLiftName'>;

/** A lift that the user has, or that this import will create. */
type OwnMatch = Match & { destination: OwnLiftId; nameKey: string };

/** The parts of a file that name lifts. */
type Named = { workouts: Workout[]; library: Library };

/** Matching a name takes about as long as this many rows do. */
const ROWS_FOR_A_NAME = 50;

const NO_ROWS = { rows: 0, loadedRows: 0, heaviestKg: 0, hasDistance: false };

async function usagesIn(
  { workouts, library }: Named,
  coach: CoachState,
  unit: Unit,
): Promise<NameUsage[]> {
  const usages = new Map<string, NameUsage>();
  for (const destination of missingOwnLifts(library, coach)) {
    const key = mappingKeyOfLift(destination);
    const { measure } = exerciseOf(destination);
    const name = shortLiftName(library, destination);
    usages.set(key, { key, name, measure, destination, ...NO_ROWS });
  }

  const pause = createPacer();
  for (const { rows } of workouts) {
    for (const row of rows) {
      const key = mappingKeyOf(row);
      const usage = usages.get(key) ?? {
        key,
        name: row.name,
        measure: measureOfRow(row),
        destination: row.destination,
        ...NO_ROWS,
      };
      usages.set(key, usage);
      usage.rows += 1;
      if (row.weight > 0) usage.loadedRows += 1;
      usage.heaviestKg = Math.max(usage.heaviestKg, loadKgOf(row, unit));
      usage.hasDistance ||= row.distance > 0;
    }
    await pause(rows.length);
  }
  requireFewEnough('names', usages.size);
  return [...usages.values()].sort((a, b) => b.rows - a.rows);
}

function newLiftIdFor(usage: NameUsage, uuid: string): OwnLiftId {
  const { name, measure } = usage;
  const implement = implementNamedIn(name) ?? (isMostlyLoaded(usage) ? 'weight' : 'bodyweight');
  return ownLiftIdOf({ ...guessKind(name), measure, implement }, uuid);
}

/** "Snatch (imported)", when another lift is called "Snatch". */
function unusedName(name: string, takenKeys: Set<string>): string {
  const label = t('importing.importedLift');
  for (let attempt = 0; ; attempt += 1) {
    // Numbering from 2 would try every earlier number, for each of hundreds of names.
    const suffix = ['', ` (${label})`][attempt] ?? ` (${label} ${takenKeys.size + attempt})`;
    const stem = storableName(name, LONGEST_NAME - suffix.length) ?? t('importing.unnamedLift');
    if (!takenKeys.has(nameKeyOf(stem + suffix))) return stem + suffix;
  }
}

/** What each name becomes, by its key. */
export async function mapNames(
  named: Named,
  coach: CoachState,
  { unit, picks }: ImportAnswers,
): Promise<Map<string, NameMapping>> {
  const ownLifts = ownLiftIds(coach).map((destination): OwnMatch => ({
    destination,
    nameKey: nameKeyOf(shortLiftName(coach, destination)),
  }));
  const takenKeys = new Set([
    ...LIFT_IDS.map(liftId => nameKeyOf(shortLiftName(coach, liftId))),
    ...ownLifts.map(({ nameKey }) => nameKey),
  ]);

  /** The id of an imported lift comes from its name in the file, so a renamed one is found again. */
  const uuidOf = ({ name, measure }: NameUsage): string => idFor(nameKeyOf(name), measure);

  function findOwnLift(usage: NameUsage): Match | undefined {
    const [uuid, nameKey] = [uuidOf(usage), nameKeyOf(usage.name)];
    return (
      ownLifts.find(lift => lift.destination === usage.destination) ??
      ownLifts
        .filter(lift => lift.nameKey === nameKey || lift.destination.endsWith(uuid))
        .find(lift => exerciseOf(lift.destination).measure === usage.measure)
    );
  }

  function addOwnLift(usage: NameUsage, destination = newLiftIdFor(usage, uuidOf(usage))): Match {
    const newLiftName = unusedName(usage.name, takenKeys);
    const lift = { destination, newLiftName, nameKey: nameKeyOf(newLiftName) };
    ownLifts.push(lift);
    takenKeys.add(lift.nameKey);
    return lift;
  }

  /** For a row of Rung's own, which says what it is. */
  function statedMatch(usage: NameUsage): Match | undefined {
    const { destination } = usage;
    if (!destination) return undefined;
    if (isCardio(destination)) return { destination };
    if (exerciseOf(destination).measure !== usage.measure) return undefined;
    if (!isOwnLift(destination)) return { destination };
    return findOwnLift(usage) ?? addOwnLift(usage, destination);
  }

  function matchFor(usage: NameUsage): Match {
    const pick = picks[usage.key];
    if (pick === 'own_lift') return findOwnLift(usage) ?? addOwnLift(usage);
    if (pick) return { destination: pick };

    const known = statedMatch(usage) ?? findOwnLift(usage);
    if (known) return known;
    const destination = sportFor(usage) ?? catalogueLiftFor(usage, coach.profile);
    return destination ? { destination } : addOwnLift(usage);
  }

  const mappings = new Map<string, NameMapping>();
  const pause = createPacer();
  for (const usage of await usagesIn(named, coach, unit)) {
    const { key, name, measure } = usage;
    const { destination, newLiftName } = matchFor(usage);
    mappings.set(key, { key, name, measure, destination, newLiftName });
    await pause(ROWS_FOR_A_NAME);
  }
  return mappings;
}
