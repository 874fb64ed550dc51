import type { ByLift } from '../catalogue/byLift.ts';
import type { Variation } from '../catalogue/harder.ts';

import { liftOf } from '../catalogue/lifts.ts';
import type { Target } from '../history/session.ts';

// These err on the slow side, since a voice that hurries a lifter could hurt them.

const USUAL_REP_S = 4;
const GET_UP_S = 45;

const REP_S_OF_LIFT: ByLift<number> = {
  'two-hand-swing': 2,
  'one-arm-swing': 2,
  'hand-to-hand-swing': 2,
  'double-swing': 2,
  'high-pull': 2,
  'half-snatch': 5,
  'clean-and-press': 7,
  'double-clean-and-press': 7,
  'long-cycle': 7,
  'paused-row': 6,
  'single-leg-deadlift': 6,
  'single-leg-squat': 6,
  'negative-pull-up': 10,
  windmill: 10,
  'half-get-up': 20,
};

const SLOWER_BY: Record<Variation, number> = { pause: 1.5, slow: 2, dead_stop: 2, one_leg: 1 };

/** How long the voice allows for a rep that no camera counts. */
export function secondsPerRep({ liftId, variation }: Pick<Target, 'liftId' | 'variation'>): number {
  const ofPattern = liftOf(liftId).pattern === 'get-up' ? GET_UP_S : USUAL_REP_S;
  const plain = REP_S_OF_LIFT[liftId] ?? ofPattern;
  return variation ? plain * SLOWER_BY[variation] : plain;
}
