import type { Level } from '../profile.ts';
import type { Format } from './format.ts';
import type { LiftId } from './ids.ts';
import type { Range } from './lift.ts';
import { liftOf } from './lifts.ts';

/** The ladder that a program sets for one lift. */
export type Ranges = {
  reps: Range;
  rounds: Range;
  restS: { start: number; floor: number };
  format?: Format;
};

const SHORTEST_REST_S = 30;

type FromTo = [from: number, to: number];

/** A ladder as a program writes it down. On the minute there is no rest to give. */
export function ladder({
  rounds,
  reps,
  restS = [SHORTEST_REST_S, SHORTEST_REST_S],
  ...format
}: {
  rounds: FromTo;
  reps: FromTo;
  restS?: FromTo;
  format?: Format;
}): Ranges {
  return {
    reps: { start: reps[0], top: reps[1] },
    rounds: { start: rounds[0], top: rounds[1] },
    restS: { start: restS[0], floor: restS[1] },
    ...format,
  };
}

export function supportRanges(level: Level, liftId: LiftId): Ranges {
  const { pattern, range } = liftOf(liftId);
  const reps: FromTo = [range.start, range.top];
  if (level === 'new') return ladder({ rounds: [2, 3], reps, restS: [45, 30] });

  // Experienced lifters press more, so they row more to balance it.
  const isRow = pattern === 'pull' && liftId !== 'prone-y-raise';
  return ladder({ rounds: isRow ? [3, 4] : [2, 3], reps, restS: [60, 30] });
}
