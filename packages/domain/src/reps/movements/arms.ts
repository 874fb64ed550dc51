import { forearmHeight, higherArm, higherWristHeight, type Arm, type Posture } from '../posture.ts';
import { isAbove, isBelow } from './postures.ts';

const ELBOW_BESIDE_HEAD = 0.28;
const WRIST_OVER_HEAD = 0.66;
const ELBOW_AT_CHEST = -0.25;
const WRIST_AT_CHEST = -0.4;
const UPRIGHT_FOREARM = 0.3;

/** The wrist need not be seen, since overhead it is often out of the picture or behind the bell. */
export function isOverhead({ elbowHeight, wristHeight }: Arm): boolean {
  return isAbove(elbowHeight, ELBOW_BESIDE_HEAD) && !isBelow(wristHeight, WRIST_OVER_HEAD);
}

export function hasArmOverhead({ left, right }: Posture): boolean {
  return isOverhead(left) || isOverhead(right);
}

/** Greatest with the arm both upright and straight. */
export function reachOf(posture: Posture): number | null {
  const { elbowHeight, wristHeight } = higherArm(posture, 'elbowHeight');
  return elbowHeight === null ? null : elbowHeight + (wristHeight ?? elbowHeight);
}

/** As in the rack, or with a hand at the face. */
export function isFolded(arm: Arm): boolean {
  return isBelow(arm.elbowHeight, ELBOW_AT_CHEST) && isAbove(forearmHeight(arm), UPRIGHT_FOREARM);
}

/** Or higher, as with a bell overhead. */
export function hasHandAtChest(posture: Posture): boolean {
  return isAbove(higherWristHeight(posture), WRIST_AT_CHEST);
}

export function hasHandBelowKnees({ trunkHeight, hipHeight, left, right }: Posture): boolean {
  const knees = -trunkHeight - (hipHeight ?? 0);
  return isBelow(left.wristHeight, knees) || isBelow(right.wristHeight, knees);
}
