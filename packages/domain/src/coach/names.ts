import { guideToVariation, type Variation } from '../catalogue/harder.ts';
import { isOwnLift, type LiftId } from '../catalogue/ids.ts';
import { isComplex } from '../catalogue/lifts.ts';
import { liftName, type LiftNames } from '../ownLifts/ownLift.ts';

/** "goblet squat". A complex has a proper name, and a user's lift stays as they spelled it. */
export function lowerCaseName(names: LiftNames, liftId: LiftId): string {
  const name = liftName(names, liftId);
  if (isComplex(liftId) || isOwnLift(liftId)) return name;
  return name.charAt(0).toLowerCase() + name.slice(1);
}

/** "the goblet squat", or "Garden Path". */
export function nameInSentence(names: LiftNames, liftId: LiftId): string {
  const name = lowerCaseName(names, liftId);
  return isComplex(liftId) ? name : `the ${name}`;
}

/** "Goblet squat", or "Goblet squat with a pause". */
export function nameWithVariation(
  names: LiftNames,
  liftId: LiftId,
  variation: Variation | undefined,
): string {
  const name = liftName(names, liftId);
  const guide = guideToVariation(liftId, variation);
  return guide ? `${name} ${guide.name}` : name;
}
