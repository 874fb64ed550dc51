import type { LiftId } from '../catalogue/ids.ts';
import { LIFTS, repStepOf } from '../catalogue/lifts.ts';
import { clamp } from '../numbers.ts';
import type { Profile } from '../profile.ts';
import { heavierLoad, lighterLoad } from './loads.ts';
import { changeBell, hasEarnedBell, repFloor, type Position } from './position.ts';

type Change =
  | 'more_reps'
  | 'more_rounds'
  | 'less_rest'
  | 'round_waits'
  | 'none'
  | 'fewer_reps'
  | 'lighter_load'
  | 'easier_variant';

export type LadderStep = { change: Change; next: Position };

const REST_STEP_S = 15;
const BACK_OFF_SHARE = 0.1;

function stopsAtTop(liftId: LiftId): boolean {
  const { pattern, measure } = LIFTS[liftId];
  return pattern === 'complex' || pattern === 'get-up' || measure === 'seconds';
}

/** One step up: reps, then rounds, then less rest, and then reps again if no bell is to be earned. */
export function stepUp(
  liftId: LiftId,
  position: Position,
  lowestSet: number,
  profile: Profile,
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
    return { change: 'less_rest', next: { ...position, restS: restS - REST_STEP_S } };
  }

  const isEarningBell =
    !hasEarnedBell(position) && heavierLoad(liftId, position.loadKg, profile) !== null;
  if (isEarningBell || stopsAtTop(liftId) || reps >= 2 * ranges.reps.top) {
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

  const lighterKg = lighterLoad(liftId, position.loadKg, profile);
  if (lighterKg !== null) {
    return { change: 'lighter_load', next: changeBell(liftId, position, lighterKg) };
  }
  if (LIFTS[liftId].easier) return { change: 'easier_variant', next: position };
  if (isAtFloor) return { change: 'none', next: position };
  return { change: 'fewer_reps', next: { ...position, reps: floor } };
}

export type LadderStage = {
  kind: 'reps' | 'seconds' | 'rounds' | 'rest';
  steps: number;
  climbed: number;
};

export function ladderStages(liftId: LiftId, position: Position): LadderStage[] {
  const { reps, rounds, restS } = position.ranges;
  const stage = (
    kind: LadderStage['kind'],
    span: number,
    gained: number,
    step: number,
  ): LadderStage => ({
    kind,
    steps: span / step,
    climbed: clamp(gained, 0, span) / step,
  });
  // After a back-off or a much heavier bell, the climb begins below the program's start.
  const lowestReps = Math.min(reps.start, position.reps);
  return [
    stage(
      LIFTS[liftId].measure,
      reps.top - lowestReps,
      position.reps - lowestReps,
      repStepOf(liftId),
    ),
    stage('rounds', rounds.top - rounds.start, position.rounds - rounds.start, 1),
    stage('rest', restS.start - restS.floor, restS.start - position.restS, REST_STEP_S),
  ];
}
