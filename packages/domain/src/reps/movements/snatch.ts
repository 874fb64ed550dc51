import type { Side } from '../../history/session.ts';
import type { Posture } from '../posture.ts';
import type { MovementRule, Rep } from '../rep.ts';
import { hasArmOverhead, isOverhead, reachOf } from './arms.ts';
import { withEitherArm } from './eitherArm.ts';
import { isUpright, roseFromHinge } from './hinge.ts';
import { between, deepest, isAbove } from './postures.ts';

/** A bell that takes longer from the waist to overhead has stopped at the shoulder. */
const LONGEST_FLIGHT_MS = 1200;
const UPSWING_MS = 600;
const WRIST_AT_WAIST = -0.55;
/** Less than a swing needs, because a snatch in the sport style has little hinge. */
const HIP_DRIVE = 0.2;

function hasBellDown(side: Side, posture: Posture): boolean {
  return !isAbove(posture[side].wristHeight, WRIST_AT_WAIST) && !hasArmOverhead(posture);
}

function findRep(side: Side, recent: readonly Posture[], now: Posture): Rep | null {
  if (!isUpright(now) || !isOverhead(now[side])) return null;
  const withBellDown = recent.filter(posture => hasBellDown(side, posture));
  const leaving = withBellDown.at(-1);
  if (!leaving || now.t - leaving.t > LONGEST_FLIGHT_MS) return null;

  const bottom = deepest(between(withBellDown, leaving.t - UPSWING_MS, leaving.t));
  if (!bottom || !roseFromHinge(bottom, now, HIP_DRIVE)) return null;
  return { startMs: bottom.t, finishMs: now.t, bottom, top: now };
}

export const SNATCH: MovementRule = { findRep: withEitherArm(findRep), heightOf: reachOf };
