import type { LiftId } from '../catalogue/ids.ts';
import type { Target } from '../history/session.ts';
import type { TrainingDay } from '../routines/day.ts';
import { fullPositionOf, type Position } from './position.ts';

export type StallRemedy =
  | 'next_step'
  | 'more_rest'
  | 'more_rounds'
  | 'fewer_rounds'
  | 'lighter_bell'
  | 'restart'
  | 'other_lift';

/** A change that goes beyond the decision. Nothing changes until the user takes it. */
export type Offer = {
  liftId: LiftId;
  programLiftId: LiftId;
  from: Position;
  /** What the user would train next. */
  to: Position & { liftId: LiftId };
} & (
  | {
      kind: 'heavier_bell';
      /** Set when the jump is a big one: a bell that would bridge it. */
      betweenKg: number | null;
    }
  | { kind: 'add_bell' | 'harder_lift' | 'harder_variant' | 'too_easy' }
  | { kind: 'stalled'; remedy: StallRemedy }
);

/** A target, with the day that it is part of. */
export type PlannedLift = { day: TrainingDay; target: Target };

export function offerBasics(target: Target): Pick<Offer, 'liftId' | 'programLiftId' | 'from'> {
  return {
    liftId: target.liftId,
    programLiftId: target.programLiftId,
    from: fullPositionOf(target),
  };
}
