import type { CountedMovement } from '../catalogue/lift.ts';
import { hasHandAtChest, hasHandBelowKnees, isFolded } from './movements/arms.ts';
import { riseBetween, type Posture } from './posture.ts';
import type { Rep } from './rep.ts';

/** A set has not begun while `waiting`, and is over at any of the last three. */
export type Activity = 'waiting' | 'lifting' | 'parked' | 'idle' | 'away';

/** Longer than a change of hands or a passer-by takes. */
const AFTER_MS = { parked: 1500, away: 3000, idle: 6000 };
/** A hand at the face looks like a bell in the rack, so no pause lasts for ever. */
export const LONGEST_PAUSE_MS = 30_000;

/** In trunk lengths. Shoulders move less with a breath or a shift of the feet. */
const CHANGE_OF_STANCE = 0.3;
/** Two steps to the side, in trunk lengths, or toward the phone, as a ratio of sizes. */
const OFF_SPOT = { aside: 2, nearer: 1.5 };

function isOnSpot(posture: Posture, { top }: Rep): boolean {
  const aside = Math.abs(posture.neck.x - top.neck.x) / top.trunkLength;
  const sizes = [posture.trunkLength, top.trunkLength];
  return aside < OFF_SPOT.aside && Math.max(...sizes) / Math.min(...sizes) < OFF_SPOT.nearer;
}

/** A bell is seldom held up in a set of swings or rows, so there it takes a plain rack. */
function holdsBellUp(movement: CountedMovement, posture: Posture): boolean {
  if (movement === 'swing' || movement === 'row') {
    return [posture.left, posture.right].some(isFolded);
  }
  return hasHandAtChest(posture);
}

/** A row ends bent over, and every other rep standing. */
function isStanding(movement: CountedMovement, posture: Posture, { top }: Rep): boolean {
  const rise = riseBetween(top, posture);
  return movement === 'row' ? rise > CHANGE_OF_STANCE : rise > -CHANGE_OF_STANCE;
}

/** `postures` are those since the last rep. */
export function activityAfter(
  last: Rep,
  movement: CountedMovement,
  postures: readonly Posture[],
  nowMs: number,
): Activity {
  const msSince = (test: (posture: Posture) => boolean): number =>
    nowMs - (postures.findLast(test)?.t ?? last.finishMs);
  const isThere = (posture: Posture): boolean =>
    holdsBellUp(movement, posture) || isOnSpot(posture, last);
  const isAtWork = (posture: Posture): boolean =>
    holdsBellUp(movement, posture) || !isStanding(movement, posture, last);

  if (msSince(isThere) >= AFTER_MS.away) return 'away';
  const restingMs = msSince(isAtWork);
  if (restingMs >= AFTER_MS.idle || nowMs - last.finishMs >= LONGEST_PAUSE_MS) return 'idle';
  const reachedFloor = postures.some(hasHandBelowKnees);
  return reachedFloor && restingMs >= AFTER_MS.parked ? 'parked' : 'lifting';
}
