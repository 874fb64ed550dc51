import type { LiftId } from '../catalogue/ids.ts';
import { implementOf } from '../catalogue/lifts.ts';
import { mainLiftsOf } from '../catalogue/programDay.ts';
import { toKg, type Unit } from '../units.ts';
import { isTooHeavyToStart } from './loads.ts';
import { nextProgramDay } from './queue.ts';
import type { CoachState } from './state.ts';

const USUAL_LIGHT_BELLS: Record<Unit, number[]> = {
  kg: [24, 20, 16, 12, 8, 6, 4],
  lb: [53, 45, 35, 25, 15, 10],
};

/** A 35 lb bell is no help to someone who has the 16 kg one. */
const LEAST_DIFFERENCE_KG = 1.5;

export type LighterBellAdvice = { bellKg: number; liftIds: LiftId[] };

/** The main lifts of the program for which every bell owned is too heavy, and one that suits them all. */
export function lighterBellAdvice(coach: CoachState): LighterBellAdvice | null {
  const { profile, lifts, swaps } = coach;
  const lightestKg = Math.min(...profile.bellsKg);

  // One bad day is no reason to buy a bell, so a lift has to have failed a second try.
  function needsLighterBell(liftId: LiftId): boolean {
    const lift = lifts[liftId];
    if (!lift) return isTooHeavyToStart(liftId, lightestKg, profile);
    return lift.isTooHeavy && lift.isRetried && lift.position.loadKg <= lightestKg;
  }

  const liftIds = mainLiftsOf(nextProgramDay(coach).program.family)
    .filter(liftId => implementOf(liftId) === 'bell' && !swaps[liftId])
    .filter(needsLighterBell);
  const bellKg = USUAL_LIGHT_BELLS[profile.unit]
    .map(weight => toKg(weight, profile.unit))
    .filter(kg => kg <= lightestKg - LEAST_DIFFERENCE_KG)
    .find(kg => liftIds.every(liftId => !isTooHeavyToStart(liftId, kg, profile)));
  return liftIds.length > 0 && bellKg !== undefined ? { bellKg, liftIds } : null;
}
