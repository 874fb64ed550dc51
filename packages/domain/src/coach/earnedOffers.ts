import type { LiftId } from '../catalogue/ids.ts';
import { liftOf, variantsOf } from '../catalogue/lifts.ts';
import type { Target } from '../history/session.ts';
import { LIMITS } from '../limits.ts';
import type { Profile } from '../profile.ts';
import { fromKg, toKg, type Unit } from '../units.ts';
import { isFromBeforeBreak, streakOf } from './currentPosition.ts';
import { hasEarnedHarderLift, SESSIONS_TO_EARN_BELL } from './liftState.ts';
import {
  bellCountOf,
  bellKgOf,
  heavierLoad,
  isTooHeavyToStart,
  ownedLoads,
  usesBell,
} from './loads.ts';
import { offerBasics, type Offer, type PlannedLift } from './offer.ts';
import { cautiousStart, changeBell, type Position } from './position.ts';
import type { CoachState } from './state.ts';
import { rangesInPlaceOf } from './variantRanges.ts';

/** A lift, and the one of the program whose place it has. */
type PlacedLift = Pick<Target, 'liftId' | 'programLiftId'>;

const USUAL_BELL_STEP: Record<Unit, number> = { kg: 4, lb: 10 };
const SOLD_IN_STEPS_OF: Record<Unit, number> = { kg: 2, lb: 5 };
const BIG_JUMP_KG = 5;

/** The next size up in the shops, for one bell of this load. */
function usualNextBell(liftId: LiftId, loadKg: number, unit: Unit): number {
  const weight = Math.round(fromKg(bellKgOf(liftId, loadKg), unit) + USUAL_BELL_STEP[unit]);
  return toKg(weight - (weight % SOLD_IN_STEPS_OF[unit]), unit);
}

/** The load at the end of a lift's ladder, whether or not the user owns it yet. */
export function loadToEarn(liftId: LiftId, loadKg: number, profile: Profile): number | null {
  const ownedKg = heavierLoad(liftId, loadKg, profile);
  if (ownedKg !== null || !usesBell(liftId)) return ownedKg;
  const usualKg = usualNextBell(liftId, loadKg, profile.unit) * bellCountOf(liftId);
  return usualKg <= LIMITS.loadKg.max ? usualKg : null;
}

export function bellOffer(
  coach: CoachState,
  { liftId, programLiftId }: PlacedLift,
  from: Position,
): Offer | null {
  const { profile } = coach;
  const loadKg = loadToEarn(liftId, from.loadKg, profile);
  if (loadKg === null || streakOf(coach, liftId, from) < SESSIONS_TO_EARN_BELL) return null;

  const offer = {
    liftId,
    programLiftId,
    from,
    to: { ...changeBell(liftId, from, loadKg), liftId },
  };
  if (heavierLoad(liftId, from.loadKg, profile) === null) return { ...offer, kind: 'add_bell' };

  const isBigJump = usesBell(liftId) && bellKgOf(liftId, loadKg - from.loadKg) > BIG_JUMP_KG;
  return {
    ...offer,
    kind: 'heavier_bell',
    betweenKg: isBigJump ? usualNextBell(liftId, from.loadKg, profile.unit) : null,
  };
}

/** The next lift on the way from a variant back to the program's own, with the load that it would have. */
export function wayBack(
  coach: CoachState,
  { liftId, programLiftId }: PlacedLift,
  loadKg: number,
): Pick<Target, 'liftId' | 'loadKg'> | null {
  const harderId = variantsOf(coach.swaps[programLiftId] ?? programLiftId).find(
    id => liftOf(id).easier === liftId,
  );
  if (!harderId) return null;

  const failedKg = coach.lifts[harderId]?.position.loadKg;
  const harderKg = usesBell(harderId) ? ownedLoads(harderId, coach.profile)[0] : failedKg;
  if (harderKg === undefined) return null;

  const hasShownStrength =
    liftOf(liftId).pattern === liftOf(harderId).pattern && loadKg >= bellKgOf(harderId, harderKg);
  const isSafe = hasShownStrength || !isTooHeavyToStart(harderId, harderKg, coach.profile);
  return isSafe ? { liftId: harderId, loadKg: harderKg } : null;
}

export function harderLiftOffer(coach: CoachState, planned: PlannedLift): Offer | null {
  const { target } = planned;
  const variant = coach.lifts[target.liftId];
  const harder = wayBack(coach, target, target.loadKg);
  if (!variant || !harder || isFromBeforeBreak(coach, variant)) return null;
  if (!hasEarnedHarderLift(variant, coach.lifts[harder.liftId])) return null;

  const start = cautiousStart(
    harder.liftId,
    harder.loadKg,
    rangesInPlaceOf(coach, planned, harder.liftId),
  );
  return { ...offerBasics(target), kind: 'harder_lift', to: { ...start, liftId: harder.liftId } };
}
