import { entriesOf, omit } from '../catalogue/byLift.ts';
import type { LiftId } from '../catalogue/ids.ts';
import type { ReplayState } from './state.ts';

/** A lift that is put in its own place ends the swap. */
type Swap = { inPlaceOf: LiftId; liftId: LiftId };

export function withSwap(state: ReplayState, { inPlaceOf, liftId }: Swap): ReplayState {
  const swaps =
    liftId === inPlaceOf ? omit(state.swaps, [inPlaceOf]) : { ...state.swaps, [inPlaceOf]: liftId };
  return { ...state, swaps };
}

/** The user's own choice, which holds in every program. */
export function withSwapForGood(state: ReplayState, swap: Swap): ReplayState {
  return { ...withSwap(state, swap), beforeOffers: omit(state.beforeOffers, [swap.inPlaceOf]) };
}

export function withOfferedSwap(state: ReplayState, swap: Swap): ReplayState {
  const { inPlaceOf } = swap;
  const earlier = state.beforeOffers[inPlaceOf] ?? state.swaps[inPlaceOf] ?? inPlaceOf;
  return {
    ...withSwap(state, swap),
    beforeOffers: { ...state.beforeOffers, [inPlaceOf]: earlier },
  };
}

/** An offer fits the program that it was made in. In another it could double a lift, or lose one. */
export function withoutOfferedSwaps(state: ReplayState): ReplayState {
  return entriesOf(state.beforeOffers)
    .map(([inPlaceOf, liftId]) => ({ inPlaceOf, liftId }))
    .reduce<ReplayState>(withSwap, { ...state, beforeOffers: {} });
}
