import type { LiftId } from '../catalogue/ids.ts';
import type { BellClass } from '../catalogue/lift.ts';
import { liftOf, movementsOf } from '../catalogue/lifts.ts';
import { lighterLoad, startingLoad } from '../coach/loads.ts';
import type { Target } from '../history/session.ts';
import { maxBy } from '../lists.ts';
import type { Profile } from '../profile.ts';

/** A short, easy set before a lift's working sets. As in a target, `reps` is for one side. */
export type RampUpSet = { liftId: LiftId; loadKg: number; reps: number };

/** The load from which a lift is too heavy to start cold. */
const HEAVY_FROM_KG: Record<BellClass | 'barbell' | 'weight', number> = {
  lightest: 12,
  light: 12,
  medium: 16,
  heavy: 20,
  barbell: 25,
  weight: 25,
};

/** A lifter with a full rack of bells would ramp up with these shares of the working load. */
const LOAD_SHARES = [0.5, 0.75];
const MOST_REPS = { firstSet: 5, laterSets: 3 };

const SECONDS_PER_REP = 3;
const SECONDS_PER_GET_UP = 25;
const PAUSE_S = 20;

export function isHeavy({ liftId, loadKg }: Target): boolean {
  const { loadClass, measure } = liftOf(liftId);
  if (loadClass === 'bodyweight' || measure === 'seconds') return false;
  // A 35 lb bell is sold as the 16 kg one, and weighs a little less.
  return Math.round(loadKg) >= HEAVY_FROM_KG[loadClass];
}

function everyLoadUnder(liftId: LiftId, loadKg: number, profile: Profile): number[] {
  const lighterKg = lighterLoad(liftId, loadKg, profile);
  return lighterKg === null ? [] : [...everyLoadUnder(liftId, lighterKg, profile), lighterKg];
}

function lighterLoads({ liftId, loadKg }: Target, profile: Profile): number[] {
  // A barbell lift starts with the empty bar. Nothing is known of the user's plates.
  const loads =
    liftOf(liftId).loadClass === 'barbell'
      ? [startingLoad(liftId, profile)]
      : everyLoadUnder(liftId, loadKg, profile);
  const lighter = loads.filter(kg => kg !== null).filter(kg => kg < loadKg);
  const nearest = LOAD_SHARES.flatMap(
    share => maxBy(lighter, kg => -Math.abs(kg - share * loadKg)) ?? [],
  );
  return [...new Set(nearest)];
}

/** The sets that lead up to a heavy lift, lightest first. */
export function rampUpTo(target: Target, profile: Profile): RampUpSet[] {
  const { liftId } = target;
  const loads = lighterLoads(target, profile);
  if (loads.length === 0) {
    // With nothing lighter, a few reps with the working load have to do.
    const reps = Math.min(Math.floor(target.reps / 3), MOST_REPS.firstSet);
    return reps > 0 ? [{ liftId, loadKg: target.loadKg, reps }] : [];
  }
  return loads.map((loadKg, index) => ({
    liftId,
    loadKg,
    reps: Math.min(
      Math.ceil(target.reps / 2),
      index === 0 ? MOST_REPS.firstSet : MOST_REPS.laterSets,
    ),
  }));
}

/** With the pause that follows it. */
export function secondsOfRampUp({ liftId, reps }: RampUpSet): number {
  const { pattern, sides } = liftOf(liftId);
  const repS = pattern === 'get-up' ? SECONDS_PER_GET_UP : SECONDS_PER_REP;
  return reps * sides * movementsOf(liftId).length * repS + PAUSE_S;
}
