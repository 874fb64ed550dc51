import { guideToVariation, type Variation } from '../catalogue/harder.ts';
import type { LiftId } from '../catalogue/ids.ts';
import { isComplex, LIFTS } from '../catalogue/lifts.ts';

/** "the goblet squat". A complex has a proper name, and keeps it as it is. */
export function nameInSentence(liftId: LiftId): string {
  const { name } = LIFTS[liftId];
  return isComplex(liftId) ? name : `the ${name.charAt(0).toLowerCase()}${name.slice(1)}`;
}

/** "Goblet squat", or "Goblet squat with a pause". */
export function nameWithVariation(liftId: LiftId, variation: Variation | undefined): string {
  const guide = guideToVariation(liftId, variation);
  return guide ? `${LIFTS[liftId].name} ${guide.name}` : LIFTS[liftId].name;
}
