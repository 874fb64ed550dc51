import type { ByLift } from '../catalogue/byLift.ts';
import type { Variation } from '../catalogue/harder.ts';
import type { Lift } from '../catalogue/lift.ts';
import { liftOf } from '../catalogue/lifts.ts';
import type { Target } from '../history/session.ts';

// These err on the slow side, since a voice that hurries a lifter could hurt them.

const USUAL_REP_S = 4;

const REP_S_OF_PATTERN: Partial<Record<Lift['pattern'], number>> = { ballistic: 2, 'get-up': 45 };

const REP_S_OF_LIFT: ByLift<number> = {
  'dead-stop-swing': 4,
  clean: 4,
  'double-clean': 4,
  snatch: 4,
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

const SLOWER_BY: Record<Variation, number> = { pause: 1.5, slow: 2, dead_stop: 2 };

/** How long the voice allows for a rep that no camera counts. */
export function secondsPerRep({ liftId, variation }: Target): number {
  const plain = REP_S_OF_LIFT[liftId] ?? REP_S_OF_PATTERN[liftOf(liftId).pattern] ?? USUAL_REP_S;
  return variation ? plain * SLOWER_BY[variation] : plain;
}
