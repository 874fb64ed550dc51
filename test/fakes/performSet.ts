import type { CountedMovement, Side } from '@rung/domain';
import type { Move } from './figure';
import {
  AT_BELL,
  clean,
  GOBLET,
  leftHanded,
  oneArmSwing,
  park,
  press,
  RACK,
  row,
  snatch,
  squat,
  SUPPORTED,
  swing,
  times,
} from './moves';

function repsOf(movement: CountedMovement, count: number, side: Side | null): Move[] {
  switch (movement) {
    case 'squat':
      return side
        ? [...clean(), ...times(count, squat({}, RACK))]
        : [[1000, GOBLET], ...times(count, squat())];
    case 'press':
      return [...clean(), ...times(count, press())];
    case 'row':
      return [[800, SUPPORTED], [2500, SUPPORTED], ...times(count, row())];
    case 'swing':
      return times(count, side ? oneArmSwing() : swing());
    case 'snatch':
      return times(count, snatch());
  }
}

/** The jointed figure picks the bell up, does the reps on each side in turn, and parks it. */
export function performSet(
  movement: CountedMovement,
  count: number,
  sides: readonly (Side | null)[] = [null],
): Move[] {
  const reps = sides.flatMap(side => {
    const moves = repsOf(movement, count, side);
    return side === 'left' ? leftHanded(moves) : moves;
  });
  return [[1000, AT_BELL], [500, AT_BELL], ...reps, ...park()];
}
