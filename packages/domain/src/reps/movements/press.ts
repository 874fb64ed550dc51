import type { Side } from '../../history/session.ts';
import { median } from '../median.ts';
import { forearmHeight, type Posture } from '../posture.ts';
import type { MovementRule, Rep } from '../rep.ts';
import { hasArmOverhead, isFolded, isOverhead, reachOf } from './arms.ts';
import { withEitherArm } from './eitherArm.ts';
import { between, isAbove, isBelow, leftAt, lowest } from './postures.ts';

/** With room for the far elbow, which a pose model has to guess. */
const SHOULDER_LEVEL = 0.1;
const RACK_TO_SHOULDER_LEVEL_MS = 700;
const SLOWEST_LOCKOUT_MS = 5000;
/** Someone who stoops to the bell may lift the free arm behind them. */
const UPRIGHT_DEGREES = 40;
const RAISED_FOREARM = 0.25;

/** A bell is pressed on a raised forearm, while a stretch sweeps up from hanging. */
function cameFromRack(side: Side, firstHalf: readonly Posture[]): boolean {
  // A clean that flows into a press only passes through the rack.
  if (firstHalf.some(posture => isFolded(posture[side]))) return true;
  const forearms = firstHalf.flatMap(posture => forearmHeight(posture[side]) ?? []);
  return !isBelow(median(forearms), RAISED_FOREARM);
}

function findRep(side: Side, recent: readonly Posture[], now: Posture): Rep | null {
  if (now.trunkLean > UPRIGHT_DEGREES || !isOverhead(now[side])) return null;
  const elbowOf = (posture: Posture): number | null => posture[side].elbowHeight;
  const lowered = recent.filter(
    posture => !isAbove(elbowOf(posture), SHOULDER_LEVEL) && !hasArmOverhead(posture),
  );
  const leaving = lowered.at(-1);
  if (!leaving || now.t - leaving.t > SLOWEST_LOCKOUT_MS) return null;

  const firstHalf = between(lowered, leaving.t - RACK_TO_SHOULDER_LEVEL_MS, leaving.t);
  if (!cameFromRack(side, firstHalf)) return null;
  const bottom = lowest(firstHalf, elbowOf) ?? leaving;
  return { startMs: leftAt(bottom, firstHalf, elbowOf), finishMs: now.t, bottom, top: now };
}

export const PRESS: MovementRule = { findRep: withEitherArm(findRep), heightOf: reachOf };
