import type { Side } from '../../history/session.ts';
import { riseBetween, type Arm, type Posture } from '../posture.ts';
import type { MovementRule, Rep } from '../rep.ts';
import { withEitherArm } from './eitherArm.ts';
import { between, isAbove, isBelow, leftAt, lowest } from './postures.ts';

const BENT_OVER_DEGREES = 20;
const SHORT_TRUNK = 0.9;
const WIDE_SHOULDERS = 0.6;
/** Shoulders this far under the hips are stretching toward the toes. */
const FOLDED_TRUNK = -0.25;
const HANGING_ELBOW = -0.38;
const HANGING_WRIST = -0.7;
const SHORTEST_PULL = 0.3;
const LONGEST_PULL_MS = 2500;
const LOADED_FOREARM = 0.2;
const BENT_ELBOW_DEGREES = 60;
/** Sinking onto a supporting hand bends that arm just as a row does. */
const SINKING = -0.15;

/** From the front a lean shows no angle, only a trunk that is short for its shoulders. */
function isBentOver({ trunkLean, trunkHeight, shoulderWidth }: Posture): boolean {
  if (trunkHeight < FOLDED_TRUNK) return false;
  return (
    trunkLean >= BENT_OVER_DEGREES ||
    (trunkHeight <= SHORT_TRUNK && shoulderWidth >= WIDE_SHOULDERS)
  );
}

function hangs({ elbowHeight, wristHeight }: Arm): boolean {
  return isBelow(elbowHeight, HANGING_ELBOW) && !isAbove(wristHeight, HANGING_WRIST);
}

function isAtRibs({ elbowHeight, wristHeight, elbowBend }: Arm, hanging: Arm): boolean {
  if (elbowHeight === null || hanging.elbowHeight === null) return false;
  // The elbow is half way up once the upper arm has turned 60 degrees.
  if (elbowHeight < Math.max(HANGING_ELBOW, hanging.elbowHeight / 2)) return false;
  if (wristHeight === null) return true;
  if (isAbove(hanging.wristHeight, wristHeight - SHORTEST_PULL)) return false;

  // A bell keeps the forearm steeper than the upper arm, unlike a free arm held out behind.
  if (elbowHeight - wristHeight > Math.max(LOADED_FOREARM, -elbowHeight)) return true;
  // The far forearm is behind the trunk, and is guessed too short to look steep.
  return wristHeight < elbowHeight && isAbove(elbowBend, BENT_ELBOW_DEGREES);
}

/** Both elbows, because the supporting one may be the higher. */
function heightOf({ left, right }: Posture): number {
  return (left.elbowHeight ?? HANGING_ELBOW) + (right.elbowHeight ?? HANGING_ELBOW);
}

function findRep(side: Side, recent: readonly Posture[], now: Posture): Rep | null {
  if (!isBentOver(now)) return null;
  const hanging = between(recent, now.t - LONGEST_PULL_MS, now.t).filter(
    posture => isBentOver(posture) && hangs(posture[side]),
  );
  const elbowOf = (posture: Posture): number | null => posture[side].elbowHeight;
  const bottom = lowest(hanging, elbowOf);
  if (!bottom || riseBetween(bottom, now) < SINKING) return null;
  if (!isAtRibs(now[side], bottom[side])) return null;
  return { startMs: leftAt(bottom, hanging, elbowOf), finishMs: now.t, bottom, top: now };
}

export const ROW: MovementRule = { findRep: withEitherArm(findRep), heightOf };
