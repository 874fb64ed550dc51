import type { Posture } from './posture.ts';

/** Times are on the frames' clock. */
export type Rep = {
  startMs: number;
  /** The moment at which it counted. */
  finishMs: number;
  bottom: Posture;
  /** Follows the lifter after the count, to the highest point. */
  top: Posture;
};

export type MovementRule = {
  /** The rep that finishes now, if any. `recent` runs from after the last rep up to `now`. */
  findRep: (recent: readonly Posture[], now: Posture) => Rep | null;
  /** Greatest at the top of a rep. */
  heightOf: (posture: Posture) => number | null;
};
