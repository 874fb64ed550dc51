import { higherElbowHeight, type Posture } from '../posture.ts';
import type { MovementRule, Rep } from '../rep.ts';
import { hasArmOverhead, reachOf } from './overhead.ts';
import { between, isBelow, leftAt, lowest } from './postures.ts';

/** With room for the far elbow, which a pose model has to guess. */
const SHOULDER_LEVEL = 0.06;
const RACK_TO_SHOULDER_LEVEL_MS = 700;
/** Someone who stoops to the bell may lift the free arm behind them. */
const UPRIGHT_DEGREES = 40;

function findRep(recent: readonly Posture[], now: Posture): Rep | null {
  if (now.trunkLean > UPRIGHT_DEGREES || !hasArmOverhead(now)) return null;
  const lowered = recent.findLast(posture => isBelow(higherElbowHeight(posture), SHOULDER_LEVEL));
  if (!lowered) return null;

  const firstHalf = between(recent, lowered.t - RACK_TO_SHOULDER_LEVEL_MS, lowered.t);
  const bottom = lowest(firstHalf, higherElbowHeight) ?? lowered;
  return {
    startMs: leftAt(bottom, firstHalf, higherElbowHeight),
    finishMs: now.t,
    bottom,
    top: now,
  };
}

export const PRESS: MovementRule = { findRep, heightOf: reachOf };
