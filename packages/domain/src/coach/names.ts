import { guideToVariation, type Variation } from '../catalogue/harder.ts';
import { isOwnLift, type ComplexId, type LiftId } from '../catalogue/ids.ts';
import { isComplex, LIFTS, movementsOf } from '../catalogue/lifts.ts';
import type { LiftNames } from '../ownLifts/ownLift.ts';

/** For a session that has synced ahead of its lift. */
const UNNAMED = 'Own lift';

function lowerFirst(name: string): string {
  return name.charAt(0).toLowerCase() + name.slice(1);
}

/** "Staircase". For exports and matching, and for a title that has the movements under it. */
export function shortLiftName({ ownLifts }: LiftNames, liftId: LiftId): string {
  return isOwnLift(liftId) ? (ownLifts[liftId]?.name ?? UNNAMED) : LIFTS[liftId].name;
}

/** "clean + press + rack squat". A complex is made of the catalogue's lifts alone. */
export function joinMovements(complexId: ComplexId): string {
  return movementsOf(complexId)
    .map(liftId => lowerFirst(shortLiftName({ ownLifts: {} }, liftId)))
    .join(' + ');
}

/** "Goblet squat". A complex's name says nothing by itself: "Staircase (clean + press + rack squat)". */
export function liftName(names: LiftNames, liftId: LiftId): string {
  const name = shortLiftName(names, liftId);
  return isComplex(liftId) ? `${name} (${joinMovements(liftId)})` : name;
}

/** "goblet squat". A complex has a proper name, and a user's lift stays as they spelled it. */
export function lowerCaseName(names: LiftNames, liftId: LiftId): string {
  const name = liftName(names, liftId);
  return isComplex(liftId) || isOwnLift(liftId) ? name : lowerFirst(name);
}

/** "the goblet squat". A complex takes no article. */
export function nameInSentence(names: LiftNames, liftId: LiftId): string {
  const name = lowerCaseName(names, liftId);
  return isComplex(liftId) ? name : `the ${name}`;
}

/** A title: "Goblet squat", "Goblet squat with a pause" or "Staircase". */
export function nameWithVariation(
  names: LiftNames,
  liftId: LiftId,
  variation: Variation | undefined,
): string {
  const name = shortLiftName(names, liftId);
  const guide = guideToVariation(liftId, variation);
  return guide ? `${name} ${guide.name}` : name;
}
