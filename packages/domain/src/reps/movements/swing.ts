import { higherWristHeight, riseBetween, type Arm, type Posture } from '../posture.ts';
import type { MovementRule, Rep } from '../rep.ts';
import { between, highest, isAbove, isBelow } from './postures.ts';

const RIBS = -0.42;
const CHEST = -0.25;
const UPRIGHT_FOREARM = 0.3;
const LONG_ARM_DEGREES = 35;
const UPRIGHT_DEGREES = 30;
/** What standing up from a hinge of 45 degrees gives. */
const HIP_DRIVE = 0.3;
/** From the hips opening to the hands passing the ribs. */
const SLOWEST_RISE_MS = 800;
const THROWN_RISE_MS = 450;
/** A bell spends no longer than this in the backswing, or afloat. */
const HALF_CYCLE_MS = 1000;
/** Reaches back to the backswing, but not to the set-up of a swing off the floor. */
const UPSWING_MS = 600;
const FALL = 0.15;

function isFloating(posture: Posture): boolean {
  return posture.trunkLean <= UPRIGHT_DEGREES && isAbove(higherWristHeight(posture), RIBS);
}

function isLevel({ wristHeight, elbowHeight }: Arm): boolean {
  return isAbove(wristHeight, CHEST) && isAbove(elbowHeight, CHEST);
}

/** Up, and not folded as in the rack or with a hand at the face. */
function reachesOut({ wristHeight, elbowHeight }: Arm): boolean {
  const isFolded =
    isBelow(elbowHeight, CHEST) && isAbove(wristHeight, (elbowHeight ?? 0) + UPRIGHT_FOREARM);
  return isAbove(wristHeight, RIBS) && !isFolded;
}

/** The last moment in the hinge, the first with the hands up, and their highest so far. */
type Upswing = { hinge: Posture; arrival: Posture; top: Posture };

function latestUpswing(postures: readonly Posture[]): Upswing | null {
  const standing = postures.findLast(isFloating);
  if (!standing) return null;
  const hinge = postures.findLast(
    posture =>
      posture.t < standing.t && !isFloating(posture) && riseBetween(posture, standing) >= HIP_DRIVE,
  );
  if (!hinge) return null;

  const float = between(postures, hinge.t, standing.t).filter(isFloating);
  const [arrival = standing] = float;
  if (arrival.t - hinge.t > SLOWEST_RISE_MS) return null;
  return { hinge, arrival, top: highest(float, higherWristHeight) ?? standing };
}

/** Parking the bell and standing up to read a watch also ends with the hands up after a hinge. */
function isSwing(
  { hinge, arrival, top }: Upswing,
  recent: readonly Posture[],
  now: Posture,
): boolean {
  const arms = [top.left, top.right].filter(reachesOut);
  if (arms.length === 0) return false;
  if (arms.some(isLevel)) return true;

  const wasTooBriefToPark = between(recent, hinge.t - HALF_CYCLE_MS, hinge.t).some(
    posture => riseBetween(posture, top) < HIP_DRIVE / 2,
  );
  if (wasTooBriefToPark) return true;

  const wasThrown =
    arrival.t - hinge.t <= THROWN_RISE_MS ||
    arms.some(arm => isBelow(arm.elbowBend, LONG_ARM_DEGREES));
  const hasFallen = isBelow(higherWristHeight(now), (higherWristHeight(top) ?? 0) - FALL);
  return wasThrown && hasFallen;
}

function findRep(recent: readonly Posture[], now: Posture): Rep | null {
  const upswing = latestUpswing(between(recent, now.t - SLOWEST_RISE_MS - HALF_CYCLE_MS, now.t));
  if (!upswing || !isSwing(upswing, recent, now)) return null;

  const { hinge, arrival, top } = upswing;
  const drive = between(recent, arrival.t - UPSWING_MS, hinge.t);
  const bottom = highest(drive, posture => riseBetween(posture, top)) ?? hinge;
  return { startMs: bottom.t, finishMs: now.t, bottom, top };
}

export const SWING: MovementRule = { findRep, heightOf: higherWristHeight };
