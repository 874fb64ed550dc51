import { riseBetween, type Posture } from '../posture.ts';
import type { MovementRule, Rep } from '../rep.ts';
import { hasArmOverhead, isOverhead, reachOf } from './overhead.ts';
import { between, highest, isAbove } from './postures.ts';

/** A bell that takes longer from the waist to overhead has stopped at the shoulder. */
const LONGEST_FLIGHT_MS = 1200;
const UPSWING_MS = 600;
const WRIST_AT_WAIST = -0.55;
const UPRIGHT_DEGREES = 30;
const SLIGHT_DIP = 0.1;
const SLIGHT_HINGE_DEGREES = 15;

/** Asks far less than a swing does, because a snatch in the sport style has little hinge. */
function cameFromHips(bottom: Posture, top: Posture): boolean {
  return (
    riseBetween(bottom, top) >= SLIGHT_DIP ||
    bottom.trunkLean - top.trunkLean >= SLIGHT_HINGE_DEGREES
  );
}

function hasBellDown(side: 'left' | 'right', posture: Posture): boolean {
  return !isAbove(posture[side].wristHeight, WRIST_AT_WAIST) && !hasArmOverhead(posture);
}

function findRepOf(side: 'left' | 'right', recent: readonly Posture[], now: Posture): Rep | null {
  if (!isOverhead(now[side])) return null;
  const withBellDown = recent.filter(posture => hasBellDown(side, posture));
  const leaving = withBellDown.at(-1);
  if (!leaving || now.t - leaving.t > LONGEST_FLIGHT_MS) return null;

  const upswing = between(withBellDown, leaving.t - UPSWING_MS, leaving.t);
  const bottom = highest(upswing, posture => riseBetween(posture, now));
  if (!bottom || !cameFromHips(bottom, now)) return null;
  return { startMs: bottom.t, finishMs: now.t, bottom, top: now };
}

function findRep(recent: readonly Posture[], now: Posture): Rep | null {
  if (now.trunkLean > UPRIGHT_DEGREES) return null;
  return findRepOf('left', recent, now) ?? findRepOf('right', recent, now);
}

export const SNATCH: MovementRule = { findRep, heightOf: reachOf };
