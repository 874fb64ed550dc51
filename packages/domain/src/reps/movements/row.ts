import { riseBetween, type Arm, type Posture } from '../posture.ts';
import type { MovementRule, Rep } from '../rep.ts';
import { between, isAbove, isBelow, leftAt, lowest } from './postures.ts';

const BENT_OVER_DEGREES = 25;
const SHORT_TRUNK = 0.9;
const WIDE_SHOULDERS = 0.6;
const HANGING_ELBOW = -0.38;
const HANGING_WRIST = -0.7;
const SHORTEST_PULL = 0.3;
const LONGEST_PULL_MS = 2500;
const LOADED_FOREARM = 0.2;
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

function isAtRibs({ elbowHeight, wristHeight }: Arm, hanging: Arm): boolean {
  if (elbowHeight === null || hanging.elbowHeight === null) return false;
  // The elbow is half way up once the upper arm has turned 60 degrees.
  if (elbowHeight < Math.max(HANGING_ELBOW, hanging.elbowHeight / 2)) return false;
  if (wristHeight === null) return true;

  // A bell keeps the forearm steeper than the upper arm, unlike a free arm held out behind.
  const isLoaded = elbowHeight - wristHeight > Math.max(LOADED_FOREARM, -elbowHeight);
  return isLoaded && !isAbove(hanging.wristHeight, wristHeight - SHORTEST_PULL);
}

/** Both elbows, because the supporting one may be the higher. */
function heightOf({ left, right }: Posture): number {
  return (left.elbowHeight ?? HANGING_ELBOW) + (right.elbowHeight ?? HANGING_ELBOW);
}

function findRepOf(side: 'left' | 'right', recent: readonly Posture[], now: Posture): Rep | null {
  const hanging = between(recent, now.t - LONGEST_PULL_MS, now.t).filter(
    posture => isBentOver(posture) && hangs(posture[side]),
  );
  const elbowHeightOf = (posture: Posture): number | null => posture[side].elbowHeight;
  const bottom = lowest(hanging, elbowHeightOf);
  if (!bottom || riseBetween(bottom, now) < SINKING) return null;
  if (!isAtRibs(now[side], bottom[side])) return null;
  return { startMs: leftAt(bottom, hanging, elbowHeightOf), finishMs: now.t, bottom, top: now };
}

function findRep(recent: readonly Posture[], now: Posture): Rep | null {
  if (!isBentOver(now)) return null;
  return findRepOf('left', recent, now) ?? findRepOf('right', recent, now);
}

export const ROW: MovementRule = { findRep, heightOf };
