import type { LiftId } from '../catalogue/ids.ts';
import type { BellClass, Lift } from '../catalogue/lift.ts';
import { liftOf } from '../catalogue/lifts.ts';
import type { Target } from '../history/session.ts';
import { isWithin, LIMITS } from '../limits.ts';
import type { Level, Profile } from '../profile.ts';
import { fromKg, toKg, type Unit } from '../units.ts';

const GUIDE_KG: Record<BellClass, Record<Level, number>> = {
  lightest: { new: 8, intermediate: 12, advanced: 16 },
  light: { new: 8, intermediate: 16, advanced: 20 },
  medium: { new: 12, intermediate: 16, advanced: 24 },
  heavy: { new: 12, intermediate: 24, advanced: 32 },
};

/** A 53 lb bell is sold as the 24 kg one, and weighs a little more. */
const POUND_BELL_SLACK_KG = 0.25;

/** These stay low, and can be put down at any moment, so a beginner is safe with a big bell. */
const FORGIVING_LIFTS: LiftId[] = [
  'deadlift',
  'dead-stop-swing',
  'goblet-squat',
  'two-hand-row',
  'suitcase-carry',
  'doorstep',
];
const FORGIVING_LIMIT_KG = 24;

const EMPTY_BAR: Record<Unit, number> = { kg: 20, lb: 45 };
const LIGHTEST_WEIGHT: Record<Unit, number> = { kg: 2.5, lb: 5 };
const LEG_PLATE_STEP: Record<Unit, number> = { kg: 5, lb: 10 };
const ARM_PLATE_STEP: Record<Unit, number> = { kg: 2.5, lb: 5 };

const SMALLEST_PLATE_PAIR: Record<Unit, number> = { kg: 2.5, lb: 5 };

/** A barbell load further than this from the prescription is more likely a slip of the thumb. */
const BARBELL_SHARE_FOLLOWED = { min: 0.5, max: 1.25 };

export function bellCountOf(liftId: LiftId): number {
  return liftOf(liftId).needsPair ? 2 : 1;
}

/** A barbell, a dumbbell or a machine, whose load goes up in even steps. */
export function usesPlates(liftId: LiftId): boolean {
  const { loadClass } = liftOf(liftId);
  return loadClass === 'barbell' || loadClass === 'weight';
}

function isBellClass(loadClass: Lift['loadClass']): loadClass is BellClass {
  return loadClass in GUIDE_KG;
}

export function usesBell(liftId: LiftId): boolean {
  return isBellClass(liftOf(liftId).loadClass);
}

/** In the given unit, for a lift that uses plates. */
function lightestWeight(liftId: LiftId, unit: Unit): number {
  return liftOf(liftId).loadClass === 'barbell' ? EMPTY_BAR[unit] : LIGHTEST_WEIGHT[unit];
}

/** The loads that the user's bells make for this lift, lightest first. A pair counts as its total. */
export function ownedLoads(liftId: LiftId, { bellsKg }: Profile): number[] {
  if (!usesBell(liftId)) return [];
  const count = bellCountOf(liftId);
  const usableKg =
    count === 1 ? bellsKg : bellsKg.filter((kg, index) => bellsKg.indexOf(kg) < index);
  return [...new Set(usableKg)]
    .map(kg => kg * count)
    .filter(kg => kg <= LIMITS.loadKg.max)
    .sort((a, b) => a - b);
}

function plateChange(liftId: LiftId, loadKg: number, direction: 1 | -1, unit: Unit): number | null {
  const { pattern } = liftOf(liftId);
  const step = pattern === 'squat' || pattern === 'hinge' ? LEG_PLATE_STEP : ARM_PLATE_STEP;
  const plates = SMALLEST_PLATE_PAIR[unit];
  const weight = Math.round((fromKg(loadKg, unit) + direction * step[unit]) / plates) * plates;
  const isPossible =
    direction === 1
      ? toKg(weight, unit) <= LIMITS.loadKg.max
      : weight >= lightestWeight(liftId, unit);
  return isPossible ? toKg(weight, unit) : null;
}

export function heavierLoad(liftId: LiftId, loadKg: number, profile: Profile): number | null {
  if (usesPlates(liftId)) return plateChange(liftId, loadKg, 1, profile.unit);
  return ownedLoads(liftId, profile).find(kg => kg > loadKg) ?? null;
}

export function lighterLoad(liftId: LiftId, loadKg: number, profile: Profile): number | null {
  if (usesPlates(liftId)) return plateChange(liftId, loadKg, -1, profile.unit);
  return ownedLoads(liftId, profile).findLast(kg => kg < loadKg) ?? null;
}

/** Whether a load that the user chose for themselves can become the lift's own. */
export function canFollowLoad(
  { liftId, loadKg }: Target,
  usedKg: number,
  profile: Profile,
): boolean {
  if (usesPlates(liftId)) {
    return isWithin(usedKg / loadKg, BARBELL_SHARE_FOLLOWED);
  }
  return ownedLoads(liftId, profile).includes(usedKg);
}

/** The weight of one bell of a load. */
export function bellKgOf(liftId: LiftId, loadKg: number): number {
  return loadKg / bellCountOf(liftId);
}

/** A pull-up is logged with no load, but it lifts the whole body, which is more than any row does. */
export function liftedKgOf({ liftId, loadKg }: Pick<Target, 'liftId' | 'loadKg'>): number {
  return liftOf(liftId).needsPullUpBar ? Infinity : loadKg;
}

/** Whether one bell is harder work in `a` than in `b`, as it is in a press against a push press. */
export function takesLighterBell(a: LiftId, b: LiftId): boolean {
  const [ofA, ofB] = [liftOf(a).loadClass, liftOf(b).loadClass];
  return isBellClass(ofA) && isBellClass(ofB) && GUIDE_KG[ofA].advanced < GUIDE_KG[ofB].advanced;
}

function isAtMost(liftId: LiftId, loadKg: number, bellKg: number): boolean {
  return bellKgOf(liftId, loadKg) <= bellKg + POUND_BELL_SLACK_KG;
}

/** The bell that suits a lift, going by what the user has said they can do. */
function knownBellFor(
  liftId: LiftId,
  loadClass: BellClass,
  { knownBellsKg }: Profile,
): number | undefined {
  const { press, squat, swing } = knownBellsKg;
  const { pattern } = liftOf(liftId);
  const scaled = (kg: number | undefined, from: BellClass): number | undefined =>
    kg && kg * Math.min(1, GUIDE_KG[loadClass].advanced / GUIDE_KG[from].advanced);

  if (pattern === 'push' || loadClass === 'light' || loadClass === 'lightest') {
    return scaled(press, 'light');
  }
  if (pattern === 'squat') return squat;
  return pattern === 'hinge' || pattern === 'ballistic' ? scaled(swing, 'heavy') : undefined;
}

/** However strong the press, a snatch is also a swing, and an overhead squat a squat. */
function knownLimitOf(liftId: LiftId, { knownBellsKg }: Profile): number {
  const { swing = Infinity, squat = Infinity } = knownBellsKg;
  const { pattern } = liftOf(liftId);
  if (pattern === 'ballistic') return swing;
  return pattern === 'squat' ? squat : Infinity;
}

/** Two bells are more than twice as hard as one, so what the user knows never raises a pair. */
function guideBell(liftId: LiftId, loadClass: BellClass, profile: Profile): number {
  const usualKg = GUIDE_KG[loadClass][profile.level];
  const knownKg = Math.min(
    knownBellFor(liftId, loadClass, profile) ?? usualKg,
    knownLimitOf(liftId, profile),
  );
  return liftOf(liftId).needsPair ? Math.min(usualKg, knownKg) : knownKg;
}

/** Null when the user has nothing to do the lift with, such as no pair. */
export function startingLoad(liftId: LiftId, profile: Profile): number | null {
  const { loadClass } = liftOf(liftId);
  if (loadClass === 'bodyweight') return 0;
  if (!isBellClass(loadClass)) return toKg(lightestWeight(liftId, profile.unit), profile.unit);
  const loads = ownedLoads(liftId, profile);
  const guideKg = guideBell(liftId, loadClass, profile);
  return loads.findLast(kg => isAtMost(liftId, kg, guideKg)) ?? loads[0] ?? null;
}

/** Over a quarter above the guide, in one of the light lifts, which mostly go overhead. */
export function isHeavyForOverhead(liftId: LiftId, loadKg: number, profile: Profile): boolean {
  const { loadClass } = liftOf(liftId);
  if (loadClass !== 'light' && loadClass !== 'lightest') return false;
  return !isAtMost(liftId, loadKg, 1.25 * guideBell(liftId, loadClass, profile));
}

export function isFarOverGuide(liftId: LiftId, loadKg: number, profile: Profile): boolean {
  const { loadClass } = liftOf(liftId);
  if (!isBellClass(loadClass)) return false;
  const limitKg = Math.max(
    1.5 * GUIDE_KG[loadClass][profile.level],
    guideBell(liftId, loadClass, profile),
  );
  return !isAtMost(liftId, loadKg, limitKg);
}

export function isTooHeavyToStart(liftId: LiftId, loadKg: number, profile: Profile): boolean {
  const isForgiven =
    FORGIVING_LIFTS.includes(liftId) && isAtMost(liftId, loadKg, FORGIVING_LIMIT_KG);
  return isFarOverGuide(liftId, loadKg, profile) && !isForgiven;
}
