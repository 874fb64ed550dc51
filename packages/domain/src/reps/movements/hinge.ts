import { riseBetween, straighteningBetween, type Posture } from '../posture.ts';

const UPRIGHT_DEGREES = 30;
const TALL_TRUNK = 0.7;
const SLIGHT_STRAIGHTENING = 0.1;

/** From the front a hinge shows no angle, only a short trunk. */
export function isUpright({ trunkLean, trunkHeight }: Posture): boolean {
  return trunkLean <= UPRIGHT_DEGREES && trunkHeight >= TALL_TRUNK;
}

/** A rise alone is not enough, because walking up to a low phone also lifts the shoulders. */
export function roseFromHinge(bottom: Posture, top: Posture, rise: number): boolean {
  const wasBent = !isUpright(bottom) || straighteningBetween(bottom, top) >= SLIGHT_STRAIGHTENING;
  return wasBent && riseBetween(bottom, top) >= rise;
}
