import type { LiftId } from '../catalogue/ids.ts';
import type { Profile } from '../profile.ts';
import { placeLastHeld, positionOf } from './currentPosition.ts';
import { heavierLoad, isTooHeavyToStart, lighterLoad, ownedLoads, usesBell } from './loads.ts';
import {
  cautiousStart,
  changeBell,
  fullPositionOf,
  isSteepRise,
  type Position,
} from './position.ts';
import { upcomingTargets } from './prescribe.ts';
import { daysInUse } from './queue.ts';
import type { CoachState } from './state.ts';

/** Where a lift stands: as it is next planned, or else as it was last trained. */
export function nextPositionOf(coach: CoachState, liftId: LiftId): Position | null {
  const planned = upcomingTargets(coach).find(target => target.liftId === liftId);
  return planned ? fullPositionOf(planned) : positionOf(coach, liftId);
}

/** Every bell owned, or with plates, two steps either way. */
function loadsAround(liftId: LiftId, loadKg: number, profile: Profile): number[] {
  if (usesBell(liftId)) return ownedLoads(liftId, profile);
  const twoSteps = (step: typeof heavierLoad): (number | null)[] => {
    const firstKg = step(liftId, loadKg, profile);
    return [firstKg, firstKg && step(liftId, firstKg, profile)];
  };
  const loads = [...twoSteps(lighterLoad).reverse(), loadKg, ...twoSteps(heavierLoad)];
  return loads.filter(kg => kg !== null);
}

/** Where a lift would stand with each load that the user could give it themselves. */
export function loadOptions(coach: CoachState, liftId: LiftId): Position[] {
  const position = nextPositionOf(coach, liftId);
  if (position) {
    return loadsAround(liftId, position.loadKg, coach.profile).map(loadKg => {
      if (loadKg === position.loadKg) return position;
      return loadKg > position.loadKg
        ? changeBell(liftId, position, loadKg)
        : placeLastHeld(coach, liftId, loadKg, position.ranges);
    });
  }

  // An easier variant may have the lift's place, and the user may know that they are past that.
  const item = daysInUse(coach)
    .flatMap(day => day.items)
    .find(planned => planned.liftId === liftId && planned.role !== 'test');
  if (!item || coach.swaps[liftId]) return [];
  return ownedLoads(liftId, coach.profile).map(kg => cautiousStart(liftId, kg, item.ranges));
}

/** A load that Rung would not pick, and that the user should be sure of. */
export function isBigLeap(coach: CoachState, liftId: LiftId, loadKg: number): boolean {
  const position = nextPositionOf(coach, liftId);
  if (!position) return true;
  return isSteepRise(position.loadKg, loadKg) && isTooHeavyToStart(liftId, loadKg, coach.profile);
}
