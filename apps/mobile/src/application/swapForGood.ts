import { swapChoice, type LiftId, type Target } from '@rung/domain';
import { choose } from './choices';
import type { UserContext } from './context';
import { swapLift } from './session/swaps';

/** Swaps a lift of the session in progress, and in every session after it. */
export function swapForGood(context: UserContext, liftId: LiftId, replacement: Target): void {
  swapLift(context, liftId, replacement);
  choose(context, swapChoice(replacement));
}
