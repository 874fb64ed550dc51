import { higherElbowHeight, riseBetween, type Arm, type Posture } from '../posture.ts';
import type { MovementRule, Rep } from '../rep.ts';
import { between, isAbove, isBelow, lowest } from './postures.ts';

const BENT_OVER_DEGREES = 25;
const SHORT_TRUNK = 0.9;
const WIDE_SHOULDERS = 0.6;
const HANGING_ELBOW = -0.38;
const HANGING_WRIST = -0.7;
const LONGEST_PULL_MS = 2500;
const SHORTEST_PULL = 0.2;
/** Sinking onto a supporting hand bends that arm just as a row does. */
const SINKING = -0.15;

/** From the front a lean shows no angle, only a trunk that is short for its shoulders. */
function isBentOver({ trunkLean, trunkHeight, shoulderWidth }: Posture): boolean {
  return (
    trunkLean >= BENT_OVER_DEGREES ||
    (trunkHeight <= SHORT_TRUNK && shoulderWidth >= WIDE_SHOULDERS)
  );
}

function hangs({ elbowHeight, wristHeight }: Arm): boolean {
  return isBelow(elbowHeight, HANGING_ELBOW) && !isAbove(wristHeight, HANGING_WRIST);
}

/** The ribs lie further below the shoulder the more upright the trunk is. */
function isAtRibs(arm: Arm, hanging: Arm, trunkHeight: number): boolean {
  if (hanging.elbowHeight === null) return false;
  const ribs = hanging.elbowHeight * Math.max(0.35, 0.8 * trunkHeight);
  const handStayedDown = isBelow(
    arm.wristHeight,
    (hanging.wristHeight ?? -Infinity) + SHORTEST_PULL,
  );
  return isAbove(arm.elbowHeight, ribs) && !handStayedDown;
}

function findRepOf(side: 'left' | 'right', recent: readonly Posture[], now: Posture): Rep | null {
  if (!isAbove(now[side].elbowHeight, HANGING_ELBOW)) return null;
  const hanging = between(recent, now.t - LONGEST_PULL_MS, now.t).filter(
    posture => isBentOver(posture) && hangs(posture[side]),
  );
  const bottom = lowest(hanging, posture => posture[side].elbowHeight);
  if (!bottom || riseBetween(bottom, now) < SINKING) return null;
  if (!isAtRibs(now[side], bottom[side], now.trunkHeight)) return null;
  return { startMs: bottom.t, finishMs: now.t, bottom, top: now };
}

function findRep(recent: readonly Posture[], now: Posture): Rep | null {
  if (!isBentOver(now)) return null;
  return findRepOf('left', recent, now) ?? findRepOf('right', recent, now);
}

export const ROW: MovementRule = { findRep, heightOf: higherElbowHeight };
