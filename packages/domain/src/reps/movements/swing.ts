import { higherWristHeight, riseBetween, type Arm, type Posture } from '../posture.ts';
import type { MovementRule, Rep } from '../rep.ts';
import { between, highest, isAbove, isBelow } from './postures.ts';

const WRIST_AT_RIBS = -0.42;
const WRIST_AT_SHOULDER = -0.15;
const ELBOW_OFF_RIBS = -0.25;
const UPRIGHT_FOREARM = 0.3;
const UPRIGHT_DEGREES = 30;
/** What standing up from a hinge of 45 degrees gives. */
const HIP_DRIVE = 0.3;
/** The hips throw the bell, so it is up just after they open. */
const DRIVE_MS = 500;
/** For a bell that is partly lifted, which must then reach the shoulders to count. */
const SLOWEST_DRIVE_MS = 800;
/** A bell spends no longer than this in the backswing, or afloat. */
const HALF_CYCLE_MS = 1000;
const TURN_MS = 60;
const FALL = 0.15;

function isFloating(posture: Posture): boolean {
  return posture.trunkLean <= UPRIGHT_DEGREES && isAbove(higherWristHeight(posture), WRIST_AT_RIBS);
}

function isLevel({ wristHeight, elbowHeight }: Arm): boolean {
  return isAbove(wristHeight, WRIST_AT_SHOULDER) && isAbove(elbowHeight, ELBOW_OFF_RIBS);
}

/** Up, and not folded as in a clean or with a hand at the face. */
function reachesOut({ wristHeight, elbowHeight }: Arm): boolean {
  const isFolded =
    isBelow(elbowHeight, ELBOW_OFF_RIBS) &&
    isAbove(wristHeight, (elbowHeight ?? 0) + UPRIGHT_FOREARM);
  return isAbove(wristHeight, WRIST_AT_RIBS) && !isFolded;
}

/**
 * A low swing looks like standing up to read a watch. It shows itself by a hinge too brief for
 * parking the bell, or by hands that fall again.
 */
function isLowSwing(
  recent: readonly Posture[],
  hinge: Posture,
  top: Posture,
  now: Posture,
): boolean {
  if (now.t - top.t < TURN_MS || ![top.left, top.right].some(reachesOut)) return false;
  const wasBrief = between(recent, hinge.t - HALF_CYCLE_MS, hinge.t).some(
    posture => riseBetween(posture, top) < HIP_DRIVE / 2,
  );
  return wasBrief || isBelow(higherWristHeight(now), (higherWristHeight(top) ?? 0) - FALL);
}

function findRep(recent: readonly Posture[], now: Posture): Rep | null {
  const flight = between(recent, now.t - DRIVE_MS - HALF_CYCLE_MS, now.t);
  const standing = flight.findLast(isFloating);
  if (!standing) return null;
  const hinge = flight.findLast(
    posture => posture.t < standing.t && riseBetween(posture, standing) >= HIP_DRIVE,
  );
  if (!hinge) return null;

  const float = between(flight, hinge.t, now.t).filter(isFloating);
  const [arrival = standing] = float;
  const top = highest(float, higherWristHeight) ?? standing;
  const riseMs = arrival.t - hinge.t;
  const isSwing = [top.left, top.right].some(isLevel)
    ? riseMs <= SLOWEST_DRIVE_MS
    : riseMs <= DRIVE_MS && isLowSwing(recent, hinge, top, now);
  if (!isSwing) return null;

  const drive = between(recent, arrival.t - DRIVE_MS, arrival.t);
  const bottom = highest(drive, posture => riseBetween(posture, top)) ?? hinge;
  return { startMs: bottom.t, finishMs: now.t, bottom, top };
}

export const SWING: MovementRule = { findRep, heightOf: higherWristHeight };
