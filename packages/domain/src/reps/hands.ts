import type { CountedMovement } from '../catalogue/lift.ts';
import type { Side } from '../history/session.ts';
import { difference } from './geometry.ts';
import { forearmHeight, type Arm } from './posture.ts';
import type { Rep } from './rep.ts';

/** Greater for the arm that has the bell. */
type Work = (top: Arm, bottom: Arm) => number | null;

function height({ wristHeight, elbowHeight }: Arm): number | null {
  return wristHeight ?? elbowHeight;
}

function travel(top: Arm, bottom: Arm): number | null {
  return (
    difference(top.wristHeight, bottom.wristHeight) ??
    difference(top.elbowHeight, bottom.elbowHeight)
  );
}

const WORK: Record<CountedMovement, Work> = {
  squat: forearmHeight,
  press: height,
  row: travel,
  swing: travel,
  snatch: height,
};

/** A free arm that moves along with the bell comes closer than this. */
const CLEAR_LEAD = 0.45;

/** The lifter's own left or right. Null when both arms did much the same. */
export function handOf(movement: CountedMovement, { top, bottom }: Rep): Side | null {
  const workOf = (side: Side): number => WORK[movement](top[side], bottom[side]) ?? 0;
  const leadOfLeft = workOf('left') - workOf('right');
  if (Math.abs(leadOfLeft) < CLEAR_LEAD) return null;
  return leadOfLeft > 0 ? 'left' : 'right';
}

/** How many reps came before the bell changed hands, or null while it has not. */
export function repsBeforeHandChange(
  movement: CountedMovement,
  reps: readonly Rep[],
): number | null {
  const hands = reps.map(rep => handOf(movement, rep));
  const first = hands.find(hand => hand !== null);
  const index = hands.findIndex(hand => hand !== null && hand !== first);
  return index === -1 ? null : index;
}
