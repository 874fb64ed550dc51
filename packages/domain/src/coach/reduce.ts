import { repStepOf } from '../catalogue/lifts.ts';
import type { Dose, Target } from '../history/session.ts';

const LIGHT_SHARE = 2 / 3;

export function reduceTarget(target: Target, changes: Partial<Dose>): Target {
  const { reps, rounds } = target.reducedFrom ?? target;
  return { ...target, ...changes, reducedFrom: { reps, rounds } };
}

/** About two thirds of the reps, or where there are too few to cut, of the rounds. */
function lighten(target: Target): Target {
  const step = repStepOf(target.liftId);
  const reps = Math.round((target.reps * LIGHT_SHARE) / step) * step;
  return reduceTarget(
    target,
    reps < target.reps ? { reps } : { rounds: Math.round(target.rounds * LIGHT_SHARE) },
  );
}

/** What the plan itself makes of a full target, for a light lift and in a lighter week. */
export function reduceByPlan(
  target: Target,
  { isLight, isLighter }: { isLight: boolean; isLighter: boolean },
): Target {
  const ofDay = isLight ? lighten(target) : target;
  return isLighter ? reduceTarget(ofDay, { rounds: Math.max(1, ofDay.rounds - 1) }) : ofDay;
}

/** Takes a round from the lift with most, the later on a tie, until the size fits. When all have one, the last goes. */
export function trimTo(
  most: number,
  sizeOf: (targets: Target[]) => number,
  targets: Target[],
): Target[] {
  const counted = targets.filter(target => sizeOf([target]) > 0);
  const rounds = Math.max(...counted.map(target => target.rounds));
  const trimmed = counted.findLast(target => target.rounds === rounds);
  if (!trimmed || sizeOf(targets) <= most) return targets;

  const smaller = rounds > 1 ? [reduceTarget(trimmed, { rounds: rounds - 1 })] : [];
  return trimTo(
    most,
    sizeOf,
    targets.flatMap(target => (target === trimmed ? smaller : target)),
  );
}
