import type { Weekday } from './calendar.ts';
import { isWithin, LIMITS } from './limits.ts';
import type { RoadUnit, Unit } from './units.ts';

export const LEVELS = ['new', 'intermediate', 'advanced'] as const;
export type Level = (typeof LEVELS)[number];

export const GOALS = [
  'strength',
  'hypertrophy',
  'power',
  'density',
  'conditioning',
  'skill',
] as const;
export type Goal = (typeof GOALS)[number];

export const KNOWN_LIFTS = ['press', 'squat', 'swing'] as const;

/** The heaviest bell that the user has said they can do each of these well with. */
export type KnownBells = Partial<Record<(typeof KNOWN_LIFTS)[number], number>>;

export type Profile = {
  level: Level;
  goal: Goal;
  weekdays: Weekday[];
  /** A weight listed twice is a pair. */
  bellsKg: number[];
  knownBellsKg: KnownBells;
  unit: Unit;
  /** Null until the user picks one. Read it with `roadUnitOf`. */
  distanceUnit: RoadUnit | null;
  maxHeartRate: number | null;
};

/** The profile of someone who has not answered the opening questions yet. */
export const BLANK_PROFILE: Profile = {
  level: 'new',
  goal: 'strength',
  weekdays: [],
  bellsKg: [],
  knownBellsKg: {},
  unit: 'kg',
  distanceUnit: null,
  maxHeartRate: null,
};

export function isProfileComplete({ weekdays, bellsKg }: Profile): boolean {
  return weekdays.length > 0 && bellsKg.length > 0;
}

/** Until they say otherwise, people who lift in pounds run and ride in miles. */
export function roadUnitOf({ distanceUnit, unit }: Profile): RoadUnit {
  return distanceUnit ?? (unit === 'kg' ? 'km' : 'mi');
}

/** Each weight that was added, removed or paired becomes so in `ownedKg`, and any other stays. */
export function withBellChanges(
  ownedKg: number[],
  beforeKg: number[],
  afterKg: number[],
): number[] {
  const countIn = (bellsKg: number[], kg: number): number =>
    bellsKg.filter(other => other === kg).length;
  const isChanged = (kg: number): boolean => countIn(beforeKg, kg) !== countIn(afterKg, kg);
  return [...ownedKg.filter(kg => !isChanged(kg)), ...afterKg.filter(isChanged)].sort(
    (a, b) => a - b,
  );
}

export function withProfileChanges(
  profile: Profile,
  changes: Partial<Profile>,
  previousBellsKg?: number[],
): Profile {
  const changed = { ...profile, ...changes };
  if (!changes.bellsKg || !previousBellsKg) return changed;

  // Two phones can each remove one of two bells. The later list then stands as it is.
  const bellsKg = withBellChanges(profile.bellsKg, previousBellsKg, changes.bellsKg);
  return isWithin(bellsKg.length, LIMITS.bells) ? { ...changed, bellsKg } : changed;
}
