import { higherWristHeight, type Posture } from '../posture.ts';
import type { MovementRule, Rep } from '../rep.ts';
import { between, highest, isAbove, isBelow, leftAt, lowest } from './postures.ts';

/** Thighs within about 25 degrees of level. */
const DEEP_HIPS = 0.36;
/** Nobody stands lower, whatever their build. */
const STANDING_HIPS = 0.52;
const SHARE_OF_STARTING_HEIGHT = 0.82;
const FIRST_HALF_OF_DESCENT_MS = 1000;
const WRIST_AT_CHEST = -0.4;
const STOOPED_TRUNK = 0.5;
const UPRIGHT_TRUNK = 0.75;
const LEVEL_THIGHS = 0.15;

function heightOf({ hipHeight }: Posture): number | null {
  return hipHeight;
}

function hasHandAtChest(posture: Posture): boolean {
  return isAbove(higherWristHeight(posture), WRIST_AT_CHEST);
}

/** A free hand may hang low in a rack squat, but then the chest is up and so is the bell. */
function reachesForFloor(posture: Posture): boolean {
  const { trunkHeight, hipHeight, left, right } = posture;
  const knees = -trunkHeight - (hipHeight ?? 0);
  const carriesBell = trunkHeight > STOOPED_TRUNK && hasHandAtChest(posture);
  return !carriesBell && (isBelow(left.wristHeight, knees) || isBelow(right.wristHeight, knees));
}

/** Fetching a bell is done higher or more stooped than this, or changes what the hands hold. */
function isSquatWithArmsHanging(start: Posture, bottom: Posture, finish: Posture): boolean {
  return (
    bottom.trunkHeight >= UPRIGHT_TRUNK &&
    isBelow(bottom.hipHeight, LEVEL_THIGHS) &&
    !hasHandAtChest(start) &&
    !hasHandAtChest(finish)
  );
}

function isDeep({ hipHeight }: Posture): boolean {
  return isBelow(hipHeight, DEEP_HIPS);
}

function isUp({ hipHeight }: Posture): boolean {
  return isAbove(hipHeight, STANDING_HIPS);
}

function findRep(recent: readonly Posture[], now: Posture): Rep | null {
  if (!isUp(now)) return null;
  const lastDeep = recent.findLast(isDeep);
  if (!lastDeep) return null;

  const sankAt =
    recent.findLast(posture => posture.t < lastDeep.t && isUp(posture))?.t ?? -Infinity;
  const standing = highest(between(recent, sankAt - FIRST_HALF_OF_DESCENT_MS, sankAt), heightOf);
  if (isBelow(now.hipHeight, (standing?.hipHeight ?? 0) * SHARE_OF_STARTING_HEIGHT)) return null;

  const deep = between(recent, sankAt, now.t).filter(isDeep);
  const bottom = lowest(deep, heightOf) ?? lastDeep;
  const start = standing ?? bottom;
  if (deep.some(reachesForFloor) && !isSquatWithArmsHanging(start, bottom, now)) return null;
  const startMs = leftAt(start, between(recent, start.t, bottom.t), heightOf);
  return { startMs, finishMs: now.t, bottom, top: now };
}

export const SQUAT: MovementRule = { findRep, heightOf };
