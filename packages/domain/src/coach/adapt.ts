import type { LiftId } from '../catalogue/ids.ts';
import { repStepOf } from '../catalogue/lifts.ts';
import { estimatedSeconds } from '../history/rounds.ts';
import type { Adaptation, Target } from '../history/session.ts';
import { readinessBand } from '../readiness/score.ts';
import { loadsAnyOf, withSubstitutes } from './pain.ts';
import { reduceTarget, trimTo } from './reduce.ts';
import type { CoachState } from './state.ts';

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

function withFewerReps(target: Target): Target {
  const step = repStepOf(target.liftId);
  const reps = Math.max(1, Math.round((target.reps * TIRED_PERCENT) / (100 * step))) * step;
  return reduceTarget(target, { reps });
}

/** An all-out test has no easier form, so it is left out of a session that has other lifts. */
function forTiredDay(targets: Target[]): Target[] {
  const paced = targets.filter(({ ranges }) => ranges.format?.kind !== 'max_reps');
  return paced.length > 0 ? paced.map(withFewerReps) : targets;
}

/** A lift whose one round is already too long goes first, so that it does not crowd out the rest. */
function fitInto(minutes: number, targets: Target[]): Target[] {
  const limitS = minutes * 60;
  const possible = targets.filter(target => estimatedSeconds([{ ...target, rounds: 1 }]) <= limitS);
  return trimTo(limitS, estimatedSeconds, possible);
}

/** Only takes away. `adaptSession` also brings in substitutes. */
export function adapt(targets: Target[], { painAreas, isTired, minutes }: Adaptation): Target[] {
  const painless = targets.filter(({ liftId }) => !loadsAnyOf(liftId, painAreas));
  const rested = isTired ? forTiredDay(painless) : painless;
  return minutes === null ? rested : fitInto(minutes, rested);
}

export function adaptSession(
  coach: CoachState,
  planned: Target[],
  adaptation: Adaptation,
): Target[] {
  const { takesSubstitutes, painAreas } = adaptation;
  return adapt(takesSubstitutes ? withSubstitutes(coach, planned, painAreas) : planned, adaptation);
}

/** What an adaptation really did to a session, so that no text claims a trim that never was. */
export type Trims = {
  /** The lifts that went because they load a sore area. */
  soreLiftIds: LiftId[];
  hasFewerReps: boolean;
  isCutToTime: boolean;
};

export function hasTrims({ soreLiftIds, hasFewerReps, isCutToTime }: Trims): boolean {
  return soreLiftIds.length > 0 || hasFewerReps || isCutToTime;
}

/** `targets` may be those of a session that was opened before the adaptation was known. */
export function trimsOf(
  coach: CoachState,
  adaptation: Adaptation,
  planned: Target[],
  targets: Target[],
): Trims {
  const { painAreas, isTired, minutes } = adaptation;
  const untimed = adaptSession(coach, planned, { ...adaptation, minutes: null });
  const full = adaptSession(coach, planned, { ...adaptation, minutes: null, isTired: false });
  const limitS = minutes === null ? Infinity : minutes * 60;
  const isGone = (liftId: LiftId): boolean => !targets.some(target => target.liftId === liftId);
  const hasFewerReps = ({ liftId, reps }: Target): boolean =>
    full.some(target => target.liftId === liftId && target.reps > reps);

  return {
    soreLiftIds: planned
      .map(({ liftId }) => liftId)
      .filter(liftId => loadsAnyOf(liftId, painAreas) && isGone(liftId)),
    hasFewerReps: isTired && targets.some(hasFewerReps),
    isCutToTime:
      targets.length > 0 &&
      estimatedSeconds(untimed) > limitS &&
      estimatedSeconds(targets) <= limitS,
  };
}
