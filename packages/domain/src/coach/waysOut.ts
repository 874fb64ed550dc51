import { compareVariations, HARDER_LIFTS, variationsOf } from '../catalogue/harder.ts';
import type { LiftId } from '../catalogue/ids.ts';
import { liftOf } from '../catalogue/lifts.ts';
import type { Target } from '../history/session.ts';
import type { Profile } from '../profile.ts';
import { bellKgOf, heavierLoad, isTooHeavyToStart, ownedLoads, usesBell } from './loads.ts';
import { offerBasics, type Offer, type PlannedLift } from './offer.ts';
import { cautiousStart, changeBell, fullPositionOf, isAtTop, startPosition } from './position.ts';
import type { CoachState } from './state.ts';
import { suitsUser } from './swaps.ts';
import { rangesInPlaceOf } from './variantRanges.ts';

function nextVariation(target: Target): Offer['to'] | null {
  const next = variationsOf(target.liftId).find(
    ({ variation }) => compareVariations(variation, target.variation) > 0,
  );
  return next
    ? {
        ...startPosition(target.loadKg, target.ranges),
        liftId: target.liftId,
        variation: next.variation,
      }
    : null;
}

/** The target's own bell, or a pair of bells that are no heavier each and weigh more together. */
function loadOfHarderLift(liftId: LiftId, target: Target, profile: Profile): number | undefined {
  if (!usesBell(liftId)) return 0;
  const bellKg = bellKgOf(target.liftId, target.loadKg);
  return ownedLoads(liftId, profile).findLast(kg =>
    liftOf(liftId).needsPair ? bellKgOf(liftId, kg) <= bellKg && kg > target.loadKg : kg === bellKg,
  );
}

function harderLifts(coach: CoachState, planned: PlannedLift, inUse: LiftId[]): Offer['to'][] {
  const { target } = planned;
  const { profile } = coach;
  const isStrengthShown = (liftId: LiftId, loadKg: number): boolean =>
    liftOf(liftId).pattern === liftOf(target.liftId).pattern ||
    !isTooHeavyToStart(liftId, loadKg, profile);

  return (HARDER_LIFTS[target.liftId] ?? [])
    .filter(liftId => !inUse.includes(liftId) && !coach.lifts[liftId]?.isTooHeavy)
    .filter(liftId => suitsUser(coach, liftId))
    .flatMap(liftId => {
      const loadKg = loadOfHarderLift(liftId, target, profile);
      if (loadKg === undefined || !isStrengthShown(liftId, loadKg)) return [];
      return { ...cautiousStart(liftId, loadKg, rangesInPlaceOf(coach, planned, liftId)), liftId };
    });
}

/**
 * More work from the bells owned: a pair, or else a pause or a tempo, or else one arm or one leg.
 * `inUse` are the lifts that have a place in the plan already.
 */
export function harderVariantOffer(
  coach: CoachState,
  planned: PlannedLift,
  inUse: LiftId[],
): Offer | null {
  const { target } = planned;
  const harder = harderLifts(coach, planned, inUse);
  const to =
    harder.find(({ liftId }) => liftOf(liftId).needsPair) ?? nextVariation(target) ?? harder[0];
  const isAtItsTop = coach.lifts[target.liftId]?.hasToppedOut && isAtTop(fullPositionOf(target));
  return to && isAtItsTop ? { ...offerBasics(target), kind: 'harder_variant', to } : null;
}

/** Finds the starting bell. A beginner first has all the trial sessions, since the lift is new to them too. */
export function tooEasyOffer({ lifts, profile }: CoachState, target: Target): Offer | null {
  const { liftId } = target;
  const lift = lifts[liftId];
  if (!lift?.isTooEasy || (profile.level === 'new' && lift.trialSessionsLeft > 0)) return null;

  const offer = { ...offerBasics(target), kind: 'too_easy' } as const;
  const { reps, ranges } = offer.from;
  const isBelowTop = reps < ranges.reps.top;
  // Fewer than the starting reps are meant to be easy, and show nothing.
  if (reps <= ranges.reps.start && isBelowTop) return null;

  const heavierKg = heavierLoad(liftId, target.loadKg, profile);
  if (heavierKg !== null && !isTooHeavyToStart(liftId, heavierKg, profile)) {
    return { ...offer, to: { ...changeBell(liftId, offer.from, heavierKg), liftId } };
  }
  return isBelowTop ? { ...offer, to: { ...offer.from, reps: ranges.reps.top, liftId } } : null;
}
