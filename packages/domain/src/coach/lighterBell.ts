import type { LiftId } from '../catalogue/ids.ts';
import { mainLiftsOf } from '../catalogue/programDay.ts';
import { toKg, type Unit } from '../units.ts';
import { bellCountOf, isTooHeavyToStart, startingLoad } from './loads.ts';
import { nextProgramDay } from './queue.ts';
import type { CoachState } from './state.ts';

const USUAL_LIGHT_BELLS: Record<Unit, number[]> = {
  kg: [24, 20, 16, 12, 8],
  lb: [53, 45, 35, 25, 15],
};

export type LighterBellAdvice = { bellKg: number; liftIds: LiftId[] };

/** The main lifts of the program for which every bell owned is too heavy, and one that suits them all. */
export function lighterBellAdvice(coach: CoachState): LighterBellAdvice | null {
  const { profile, lifts } = coach;
  const liftIds = mainLiftsOf(nextProgramDay(coach).program.family).filter(liftId => {
    const loadKg = startingLoad(liftId, profile);
    return !lifts[liftId] && loadKg !== null && isTooHeavyToStart(liftId, loadKg, profile);
  });
  const bellKg = USUAL_LIGHT_BELLS[profile.unit]
    .map(weight => toKg(weight, profile.unit))
    .find(kg =>
      liftIds.every(liftId => !isTooHeavyToStart(liftId, kg * bellCountOf(liftId), profile)),
    );
  return liftIds.length > 0 && bellKg !== undefined ? { bellKg, liftIds } : null;
}
