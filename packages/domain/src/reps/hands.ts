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

/**
 * The hand of each rep of a one-arm lift. The bell stays where it was unless a rep shows otherwise,
 * and one rep between two in the same hand is taken for a misreading.
 */
export function handsOfReps(movement: CountedMovement, reps: readonly Rep[], first: Side): Side[] {
  const seen = reps.map(rep => handOf(movement, rep));
  let hand = first;
  return seen.map((side, index) => {
    if (side && seen[index + 1] !== hand) hand = side;
    return hand;
  });
}
