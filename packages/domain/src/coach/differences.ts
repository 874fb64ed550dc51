import { entriesOf, liftIdsIn, type ByLift } from '../catalogue/byLift.ts';
import type { LiftId } from '../catalogue/ids.ts';
import type { TrainingDay } from '../routines/day.ts';
import { scheduledRoutines } from '../routines/schedule.ts';
import { positionOf } from './currentPosition.ts';
import type { Position } from './position.ts';
import { prescribe } from './prescribe.ts';
import { nextDay } from './queue.ts';
import type { CoachState } from './state.ts';

/** A null dose means that the lift is not being trained on that side of the change. */
export type LiftDifference = { liftId: LiftId; before: Position | null; after: Position | null };

export type Differences = {
  lifts: LiftDifference[];
  /** Lifts whose move to a heavier bell or a harder lift is no longer earned. */
  takenBack: { liftId: LiftId; loadKg: number }[];
  /** Set when the queue has moved. */
  nextDay: TrainingDay | null;
};

function dosesOf(coach: CoachState): ByLift<Position> {
  const doses: ByLift<Position> = {};
  for (const [liftId] of entriesOf(coach.lifts)) {
    doses[liftId] = positionOf(coach, liftId) ?? undefined;
  }
  // A lift that has never been trained has no position, but it does have a prescription.
  for (const target of prescribe(coach, nextDay(coach))) doses[target.liftId] = target;
  return doses;
}

function isSameDose(a: Position | null, b: Position | null): boolean {
  return (
    a?.loadKg === b?.loadKg &&
    a?.reps === b?.reps &&
    a?.rounds === b?.rounds &&
    a?.restS === b?.restS
  );
}

function hasQueueMoved(before: CoachState, after: CoachState): boolean {
  if (after.enrollment) return after.enrollment.nextDayIndex !== before.enrollment?.nextDayIndex;
  const [routine] = scheduledRoutines(after);
  return routine !== undefined && routine.id !== scheduledRoutines(before)[0]?.id;
}

/** What a correction or a choice does to the training ahead. */
export function differencesBetween(before: CoachState, after: CoachState): Differences {
  const [was, is] = [dosesOf(before), dosesOf(after)];
  return {
    lifts: liftIdsIn({ ...was, ...is })
      .map(liftId => ({
        liftId,
        before: was[liftId] ?? null,
        after: is[liftId] ?? null,
      }))
      .filter(lift => !isSameDose(lift.before, lift.after)),
    takenBack: entriesOf(before.lifts)
      .filter(([liftId, { undo }]) => undo && !after.lifts[liftId]?.undo)
      .map(([liftId, { position }]) => ({ liftId, loadKg: position.loadKg })),
    nextDay: hasQueueMoved(before, after) ? nextDay(after) : null,
  };
}
