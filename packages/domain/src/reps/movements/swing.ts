import type { Side } from '../../history/session.ts';
import { higherWristHeight, riseBetween, type Arm, type Posture } from '../posture.ts';
import type { MovementRule, Rep } from '../rep.ts';
import { isFolded } from './arms.ts';
import { withEitherArm } from './eitherArm.ts';
import { isUpright, roseFromHinge } from './hinge.ts';
import { between, deepest, highest, isAbove, isBelow } from './postures.ts';

const RIBS = -0.45;

/** What standing up from a hinge of 40 degrees gives. */
const HIP_DRIVE = 0.25;
/** Reaches back to the backswing, but not to the set-up of a swing off the floor. */
const UPSWING_MS = 800;
/** Parking a bell keeps the lifter down for longer than this. */
const DOWNSWING_MS = 1000;
const AFLOAT_MS = 900;
/** A bell has fallen once the hand is this far down from its top, and below the face. */
const FALL = 0.2;
const FACE = 0.3;

function reachesOut(arm: Arm): boolean {
  return isAbove(arm.wristHeight, RIBS) && !isFolded(arm);
}

function findRep(side: Side, recent: readonly Posture[], now: Posture): Rep | null {
  const wristOf = (posture: Posture): number | null => posture[side].wristHeight;
  const afloat = between(recent, now.t - AFLOAT_MS, now.t).filter(
    posture => isUpright(posture) && reachesOut(posture[side]),
  );
  const top = highest(afloat, wristOf);
  if (!top) return null;

  const bottom = deepest(between(recent, top.t - UPSWING_MS, top.t));
  if (!bottom || !roseFromHinge(bottom, top, HIP_DRIVE)) return null;
  // A free arm is already up, behind the lifter, as the upswing begins.
  const upswing = between(recent, bottom.t, top.t);
  if (upswing.every(posture => isAbove(wristOf(posture), RIBS))) return null;

  // Standing up from a parked bell to read a watch looks like a swing off the floor, so such
  // a swing counts only as the bell falls.
  const wasTooBriefToPark = between(recent, bottom.t - DOWNSWING_MS, bottom.t).some(
    posture => riseBetween(posture, top) < HIP_DRIVE,
  );
  const hasFallen = isBelow(wristOf(now), Math.min((wristOf(top) ?? 0) - FALL, FACE));
  if (!wasTooBriefToPark && !hasFallen) return null;
  return { startMs: bottom.t, finishMs: now.t, bottom, top };
}

export const SWING: MovementRule = { findRep: withEitherArm(findRep), heightOf: higherWristHeight };
