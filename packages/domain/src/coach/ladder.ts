import type { LiftId } from '../catalogue/ids.ts';
import { isSlowLift, liftOf, repStepOf } from '../catalogue/lifts.ts';
import type { Ranges } from '../catalogue/ranges.ts';
import type { Profile } from '../profile.ts';
import { lighterLoad } from './loads.ts';
import { repFloor, type Position } from './position.ts';

type Change =
  | 'more_reps'
  | 'more_rounds'
  | 'less_rest'
  | 'fewer_rounds'
  | 'none'
  | 'fewer_reps'
  | 'no_variation'
  | 'lighter_load'
  | 'easier_variant';

/** For a lighter load or an easier variant, `next` is the place that failed, and `prescribe` finds the new one. */
export type LadderStep = { change: Change; next: Position };

export const REST_STEP_S = 15;
const BACK_OFF_SHARE = 0.1;

const EXTRA_REPS = 2;
const MOST_STRENGTH_REPS = 10;

/** A few reps past the top, but never so many that strength work turns into something else. */
export function mostReps(liftId: LiftId, { reps: { top }, format }: Ranges): number {
  const { pattern, measure } = liftOf(liftId);
  if (format || pattern === 'complex' || pattern === 'get-up' || measure === 'seconds') return top;
  const isStrengthWork = isSlowLift(liftId) && top <= MOST_STRENGTH_REPS;
  return isStrengthWork ? Math.min(top + EXTRA_REPS, MOST_STRENGTH_REPS) : top + EXTRA_REPS;
}

/** One step up: reps, then rounds, then less rest. Extra reps wait until the next bell is earned. */
export function stepUp(
  liftId: LiftId,
  position: Position,
  { lowestSet, hasEarned }: { lowestSet: number; hasEarned: boolean },
): LadderStep {
  const { reps, rounds, restS, ranges } = position;
  const step = repStepOf(liftId);

  if (reps < ranges.reps.top) {
    const shown = Math.max(reps, Math.floor(lowestSet / step) * step);
    return {
      change: 'more_reps',
      next: { ...position, reps: Math.min(shown + step, ranges.reps.top) },
    };
  }
  if (rounds < ranges.rounds.top) {
    return { change: 'more_rounds', next: { ...position, rounds: rounds + 1 } };
  }
  if (restS > ranges.restS.floor) {
    const shorterS = Math.max(ranges.restS.floor, restS - REST_STEP_S);
    return { change: 'less_rest', next: { ...position, restS: shorterS } };
  }

  if (!hasEarned || reps >= mostReps(liftId, ranges)) {
    return { change: 'none', next: position };
  }
  return { change: 'more_reps', next: { ...position, reps: reps + step } };
}

/** One step down: fewer reps, or when that cannot be enough, a lighter bell or an easier lift. */
export function stepDown(
  liftId: LiftId,
  position: Position,
  wasFarShort: boolean,
  profile: Profile,
): LadderStep {
  const floor = repFloor(liftId, position.ranges);
  const isAtFloor = position.reps <= floor;

  if (!isAtFloor && !wasFarShort) {
    const step = repStepOf(liftId);
    const cut = Math.max(1, Math.round((position.reps / step) * BACK_OFF_SHARE)) * step;
    return {
      change: 'fewer_reps',
      next: { ...position, reps: Math.max(floor, position.reps - cut) },
    };
  }

  const { variation, ...plain } = position;
  if (variation) return { change: 'no_variation', next: plain };
  if (lighterLoad(liftId, position.loadKg, profile) !== null) {
    return { change: 'lighter_load', next: position };
  }
  if (liftOf(liftId).easier) return { change: 'easier_variant', next: position };
  if (!isAtFloor) return { change: 'fewer_reps', next: { ...position, reps: floor } };
  if (position.rounds === 1) return { change: 'none', next: position };
  return { change: 'fewer_rounds', next: { ...position, rounds: position.rounds - 1 } };
}

export type LadderStage = {
  kind: 'reps' | 'seconds' | 'rounds' | 'rest';
  steps: number;
  climbed: number;
};

export function ladderStages(
  liftId: LiftId,
  { reps, rounds, restS, ranges }: Position,
): LadderStage[] {
  // After a back-off or another program, the climb begins below this program's start.
  function stage(kind: LadderStage['kind'], span: number, toGo: number, step: number): LadderStage {
    const steps = Math.ceil(Math.max(span, toGo) / step);
    return { kind, steps, climbed: steps - Math.ceil(Math.max(0, toGo) / step) };
  }

  return [
    stage(
      liftOf(liftId).measure,
      ranges.reps.top - ranges.reps.start,
      ranges.reps.top - reps,
      repStepOf(liftId),
    ),
    stage('rounds', ranges.rounds.top - ranges.rounds.start, ranges.rounds.top - rounds, 1),
    stage('rest', ranges.restS.start - ranges.restS.floor, restS - ranges.restS.floor, REST_STEP_S),
  ];
}
