import type { LiftId } from '../catalogue/ids.ts';
import type { BodyArea } from '../catalogue/lift.ts';
import { EXERCISES, movementsOf, repStepOf } from '../catalogue/lifts.ts';
import { estimatedSeconds } from '../history/rounds.ts';
import type { Adaptation, Target } from '../history/session.ts';
import { readinessBand } from '../readiness/score.ts';
import { reduceTarget, trimTo } from './reduce.ts';

export const NO_ADAPTATION: Adaptation = { painAreas: [], isTired: false, minutes: null };

export const TIRED_PERCENT = 70;

export function isAdapted({ painAreas, isTired, minutes }: Adaptation): boolean {
  return painAreas.length > 0 || isTired || minutes !== null;
}

/** Being run down has the same effect as bad sleep, and the two do not add up. */
export function withReadiness(adaptation: Adaptation, readiness: number | null): Adaptation {
  return readiness !== null && readinessBand(readiness) === 'run_down'
    ? { ...adaptation, isTired: true }
    : adaptation;
}

export function loadsAnyOf(liftId: LiftId, areas: BodyArea[]): boolean {
  return movementsOf(liftId).some(id => EXERCISES[id].areas.some(area => areas.includes(area)));
}

function withFewerReps(target: Target): Target {
  const step = repStepOf(target.liftId);
  const reps = Math.max(1, Math.round((target.reps * TIRED_PERCENT) / (100 * step))) * step;
  return reduceTarget(target, { reps });
}

export function adapt(targets: Target[], { painAreas, isTired, minutes }: Adaptation): Target[] {
  const painless = targets.filter(({ liftId }) => !loadsAnyOf(liftId, painAreas));
  const rested = isTired ? painless.map(withFewerReps) : painless;
  return minutes === null ? rested : trimTo(minutes * 60, estimatedSeconds, rested);
}

/** The part of an adaptation that changes these targets, so that nothing claims a trim that never was. */
export function effectivePart(adaptation: Adaptation, targets: Target[]): Adaptation {
  const { painAreas, isTired, minutes } = adaptation;
  const untrimmedS = estimatedSeconds(adapt(targets, { ...adaptation, minutes: null }));
  return {
    painAreas: painAreas.filter(area => targets.some(({ liftId }) => loadsAnyOf(liftId, [area]))),
    isTired,
    minutes: minutes !== null && untrimmedS > minutes * 60 ? minutes : null,
  };
}
