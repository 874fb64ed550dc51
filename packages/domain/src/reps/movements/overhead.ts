import { higherArm, type Arm, type Posture } from '../posture.ts';
import { isAbove, isBelow } from './postures.ts';

const ELBOW_BESIDE_HEAD = 0.28;
const WRIST_OVER_HEAD = 0.66;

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
