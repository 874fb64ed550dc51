import { compareVariations, HARDER_LIFTS, variationsInFormat } from '../catalogue/harder.ts';
import type { LiftId } from '../catalogue/ids.ts';
import { liftOf } from '../catalogue/lifts.ts';
import type { Target } from '../history/session.ts';
import type { Profile } from '../profile.ts';
import { positionOn } from './currentPosition.ts';
import {
  bellKgOf,
  heavierLoad,
  isHeavyForOverhead,
  isTooHeavyToStart,
  ownedLoads,
  usesBell,
  usesPlates,
} from './loads.ts';
import { offerBasics, type Offer, type PlannedLift } from './offer.ts';
import {
  cautiousStart,
  changeBell,
  fullPositionOf,
  isAtTop,
  isSteepRise,
  startPosition,
  type Position,
} from './position.ts';
import type { CoachState } from './state.ts';
import { suitsUser } from './swaps.ts';
import { rangesInPlaceOf } from './variantRanges.ts';

function nextVariation({ liftId, loadKg, ranges, variation }: Target): Offer['to'] | null {
  const next = variationsInFormat(liftId, ranges.format).find(
    other => compareVariations(other, variation) > 0,
  );
  return next ? { ...startPosition(loadKg, ranges), liftId, variation: next } : null;
}

/** The target's own bell, or a pair of bells that are no heavier each and weigh more together. */
function loadOfHarderLift(liftId: LiftId, target: Target, profile: Profile): number | undefined {
  if (!usesBell(liftId)) return 0;
  const bellKg = bellKgOf(target.liftId, target.loadKg);
  return ownedLoads(liftId, profile).findLast(kg =>
    liftOf(liftId).needsPair ? bellKgOf(liftId, kg) <= bellKg && kg > target.loadKg : kg === bellKg,
  );
}

/** Null if the user has no bell that suits it. */
function startOfHarderLift(
  coach: CoachState,
  planned: PlannedLift,
  liftId: LiftId,
): Position | null {
  const { target } = planned;
  const { profile } = coach;
  const ranges = rangesInPlaceOf(coach, planned, liftId);
  const usual = positionOn(coach, liftId, ranges);
  // Bodyweight work shows no strength with a bell.
  if (!usesBell(target.liftId) && usesBell(liftId)) return usual;

  const loadKg = loadOfHarderLift(liftId, target, profile);
  if (loadKg === undefined) return null;
  if (coach.lifts[liftId] && usual?.loadKg === loadKg) return usual;

  const isSamePattern = liftOf(liftId).pattern === liftOf(target.liftId).pattern;
  const isSafe = isSamePattern || !isTooHeavyToStart(liftId, loadKg, profile);
  return isSafe ? cautiousStart(liftId, loadKg, ranges) : null;
}

function harderLifts(coach: CoachState, planned: PlannedLift, inUse: LiftId[]): Offer['to'][] {
  return (HARDER_LIFTS[planned.target.liftId] ?? [])
    .filter(liftId => !inUse.includes(liftId) && !coach.lifts[liftId]?.isTooHeavy)
    .filter(liftId => suitsUser(coach, liftId))
    .flatMap(liftId => {
      const position = startOfHarderLift(coach, planned, liftId);
      return position ? { ...position, liftId } : [];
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

/** Plates go up by little, so a bar that is far too light takes two steps unless that is steep. */
function loadToTry({ liftId, loadKg }: Target, profile: Profile): number | null {
  const nextKg = heavierLoad(liftId, loadKg, profile);
  const afterThatKg = nextKg && usesPlates(liftId) ? heavierLoad(liftId, nextKg, profile) : null;
  return afterThatKg && !isSteepRise(loadKg, afterThatKg) ? afterThatKg : nextKg;
}

/**
 * Finds the starting bell. One easy session is enough, but not for a beginner, to whom the lift is
 * new too, nor for a much heavier bell overhead.
 */
export function tooEasyOffer({ lifts, profile }: CoachState, target: Target): Offer | null {
  const { liftId } = target;
  const lift = lifts[liftId];
  if (!lift?.isTooEasy || (profile.level === 'new' && lift.trialSessionsLeft > 0)) return null;

  const offer = { ...offerBasics(target), kind: 'too_easy' } as const;
  const { reps, ranges } = offer.from;
  const isBelowTop = reps < ranges.reps.top;
  // Fewer than the starting reps are meant to be easy, and show nothing.
  if (reps <= ranges.reps.start && isBelowTop) return null;

  const heavierKg = loadToTry(target, profile);
  if (heavierKg !== null && !isTooHeavyToStart(liftId, heavierKg, profile)) {
    if (lift.trialSessionsLeft > 0 && isHeavyForOverhead(liftId, heavierKg, profile)) return null;
    return { ...offer, to: { ...changeBell(liftId, offer.from, heavierKg), liftId } };
  }
  return isBelowTop ? { ...offer, to: { ...offer.from, reps: ranges.reps.top, liftId } } : null;
}
