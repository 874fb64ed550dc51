// A program gives a lift one ladder. With routines it can be on several at once, such as a heavy
// day's and a light day's, and it has a place of its own on each.

import { dequal } from 'dequal/lite';
import { DAY_MS } from '../calendar.ts';
import type { Ranges } from '../catalogue/ranges.ts';
import type { LiftState } from '../coach/liftState.ts';
import { maxBy } from '../lists.ts';

/** A ladder or a routine that has gone unused for this long is no longer part of the training. */
export const DAYS_REMEMBERED = 42;

const MOST_OTHER_LADDERS = 5;

export function isOnLadder({ position }: LiftState, ranges: Ranges): boolean {
  return dequal(position.ranges, ranges);
}

/** The lift's state on this ladder, or else on the one most like it. */
export function stateOn(lift: LiftState | undefined, ranges: Ranges): LiftState | undefined {
  if (!lift?.onOtherLadders) return lift;

  const states = [lift, ...lift.onOtherLadders];
  const inFormat = states.filter(
    ({ position }) => position.ranges.format?.kind === ranges.format?.kind,
  );
  return (
    states.find(state => isOnLadder(state, ranges)) ??
    maxBy(
      inFormat.length > 0 ? inFormat : states,
      ({ position }) => -Math.abs(position.ranges.reps.start - ranges.reps.start),
    )
  );
}

function isRuledOutBy(failed: LiftState, other: LiftState): boolean {
  return failed.isTooHeavy && other.position.loadKg >= failed.position.loadKg;
}

/**
 * A lift's new state, with those of its earlier ones that still stand. A load is too heavy on every
 * ladder or on none, so an earlier state that says otherwise goes.
 */
export function withOtherLadders(
  { onOtherLadders: _, ...latest }: LiftState,
  earlier: LiftState[],
): LiftState {
  const onOtherLadders = earlier
    .filter(state => !isOnLadder(state, latest.position.ranges))
    .filter(state => latest.at - state.at <= DAYS_REMEMBERED * DAY_MS)
    .filter(state => !isRuledOutBy(latest, state) && !isRuledOutBy(state, latest))
    .slice(0, MOST_OTHER_LADDERS);
  return onOtherLadders.length > 0 ? { ...latest, onOtherLadders } : latest;
}

/** A lift's state on each of its ladders, the latest first, as they are to be kept. */
export function statesOf(lift: LiftState | undefined): LiftState[] {
  if (!lift) return [];
  const { onOtherLadders = [], ...latest } = lift;
  return [{ ...latest, undo: null }, ...onOtherLadders];
}
