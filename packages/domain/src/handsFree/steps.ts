import type { CountedMovement } from '../catalogue/lift.ts';
import { exerciseOf, isComplex, liftOf, movementsOf } from '../catalogue/lifts.ts';
import type { Timing } from '../formats/timeline.ts';
import { slotsByTimedSet, testSecondsOf, timingOf } from '../formats/timing.ts';
import { rungOf } from '../history/rounds.ts';
import type { Target } from '../history/session.ts';
import type { Slot } from '../history/sets.ts';
import { sum } from '../numbers.ts';
import type { DrillId } from '../warmUp/drills.ts';
import { DRILL_S, type WarmUpPlan } from '../warmUp/plan.ts';
import type { RampUpSet } from '../warmUp/rampUp.ts';
import { secondsPerRep } from './pace.ts';

/** One round of a lift, or one side of it where a format times each side. */
export type SetStep = Timing & {
  /** A `round` has a fixed time, as in a complex or on the minute. A `test` is for most reps. */
  kind: 'reps' | 'hold' | 'round' | 'test';
  target: Target;
  slots: Slot[];
  /** The reps or seconds that each slot asks for. */
  amount: number;
  /** What a camera could count of it. */
  movement: CountedMovement | null;
};

export type HandsFreeStep =
  | SetStep
  | (Timing & { kind: 'drill'; drillId: DrillId })
  | (Timing & RampUpSet & { kind: 'ramp_up' });

/** Time to change bells, even after a format that has no rest of its own. */
const BETWEEN_LIFTS_S = 30;
/** No rest comes before a ramp-up set, so its own time must do for hearing it and fetching the bell. */
const RAMP_UP_SET_UP_S = 20;

export function isSetStep(step: HandsFreeStep | undefined): step is SetStep {
  return step !== undefined && step.kind !== 'drill' && step.kind !== 'ramp_up';
}

export function usesCamera(steps: HandsFreeStep[]): boolean {
  return steps.some(step => isSetStep(step) && step.movement !== null);
}

function withRestAtEnd<Step extends Timing>(steps: Step[]): Step[] {
  return steps.map(step =>
    step === steps.at(-1) ? { ...step, restS: Math.max(step.restS, BETWEEN_LIFTS_S) } : step,
  );
}

function rampUpStep(set: RampUpSet): HandsFreeStep {
  const repS = sum(movementsOf(set.liftId).map(liftId => secondsPerRep({ liftId })));
  const liftingS = set.reps * liftOf(set.liftId).sides * repS;
  return { kind: 'ramp_up', ...set, workS: RAMP_UP_SET_UP_S + liftingS, restS: 0 };
}

export function stepsOfWarmUp({ drills, rampUps }: WarmUpPlan): HandsFreeStep[] {
  return withRestAtEnd([
    ...drills.map((drillId): HandsFreeStep => ({
      kind: 'drill',
      drillId,
      workS: DRILL_S,
      restS: 0,
    })),
    ...rampUps.map(rampUpStep),
  ]);
}

function workOf(target: Target, amount: number): Pick<SetStep, 'kind' | 'workS' | 'movement'> {
  const { liftId } = target;
  const movement = isComplex(liftId) ? null : (exerciseOf(liftId).counter ?? null);
  const testS = testSecondsOf(target);
  if (testS !== null) return { kind: 'test', workS: testS, movement };

  const timing = timingOf(liftId, target);
  if (timing) return { kind: 'round', workS: timing.workS, movement: null };
  if (liftOf(liftId).measure === 'seconds') return { kind: 'hold', workS: amount, movement: null };
  return { kind: 'reps', workS: amount * secondsPerRep(target), movement };
}

export function stepsOfLift(target: Target, openSlots: Slot[]): SetStep[] {
  const turns = slotsByTimedSet(openSlots, target.ranges.format);
  const { restS } = timingOf(target.liftId, target) ?? target;
  return withRestAtEnd(
    turns.map(slots => {
      const amount = rungOf(target, slots[0]?.round ?? 1)?.rung ?? target.reps;
      return {
        ...workOf(target, amount),
        target,
        slots,
        amount,
        restS: slots === turns.at(-1) ? target.restS : restS,
      };
    }),
  );
}
