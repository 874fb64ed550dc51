import { compareVariations, HARDER_LIFTS, variationsOf } from '../catalogue/harder.ts';
import type { LiftId } from '../catalogue/ids.ts';
import { liftOf, repStepOf } from '../catalogue/lifts.ts';
import type { Target } from '../history/session.ts';
import { placeLastHeld } from './currentPosition.ts';
import { stepUp } from './ladder.ts';
import { SESSIONS_TO_STALL, type LiftState } from './liftState.ts';
import {
  bellCountOf,
  bellKgOf,
  heavierLoad,
  isTooHeavyToStart,
  lighterLoad,
  ownedLoads,
  usesBell,
} from './loads.ts';
import { offerBasics, type Offer, type PlannedLift, type StallRemedy } from './offer.ts';
import {
  atMostStart,
  cautiousStart,
  compareDoses,
  fullPositionOf,
  isAtTop,
  startPosition,
  type Position,
} from './position.ts';
import type { CoachState } from './state.ts';
import { suitsUser, swapOptions } from './swaps.ts';
import { rangesInPlaceOf } from './variantRanges.ts';

/** Under this, someone who does every rep has one more in them. */
const EFFORT_TO_TRY_NEXT_STEP = 9;
const EXTRA_REST_S = 30;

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

function harderLift(coach: CoachState, planned: PlannedLift, inUse: LiftId[]): Offer['to'] | null {
  const { target } = planned;
  const loadOf = (liftId: LiftId): number =>
    bellKgOf(target.liftId, target.loadKg) * bellCountOf(liftId);
  const isStrengthShown = (liftId: LiftId): boolean =>
    liftOf(liftId).pattern === liftOf(target.liftId).pattern ||
    !isTooHeavyToStart(liftId, loadOf(liftId), coach.profile);
  const liftId = HARDER_LIFTS[target.liftId]?.find(
    harderId =>
      !inUse.includes(harderId) &&
      !coach.lifts[harderId]?.isTooHeavy &&
      suitsUser(coach, harderId) &&
      isStrengthShown(harderId) &&
      (!usesBell(harderId) || ownedLoads(harderId, coach.profile).includes(loadOf(harderId))),
  );
  return liftId
    ? { ...cautiousStart(liftId, loadOf(liftId), rangesInPlaceOf(coach, planned, liftId)), liftId }
    : null;
}

/** More work from the same bell. `inUse` are the lifts that the week has already. */
export function harderVariantOffer(
  coach: CoachState,
  planned: PlannedLift,
  inUse: LiftId[],
): Offer | null {
  const { target } = planned;
  const to = nextVariation(target) ?? harderLift(coach, planned, inUse);
  const isAtItsTop = coach.lifts[target.liftId]?.hasToppedOut && isAtTop(fullPositionOf(target));
  return to && isAtItsTop ? { ...offerBasics(target), kind: 'harder_variant', to } : null;
}

/** Finds the starting bell. A beginner first has all the trial sessions, since the lift is new to them too. */
export function tooEasyOffer({ lifts, profile }: CoachState, target: Target): Offer | null {
  const { liftId, ranges } = target;
  const lift = lifts[liftId];
  if (!lift?.isTooEasy || (profile.level === 'new' && lift.trialSessionsLeft > 0)) return null;

  const offer = { ...offerBasics(target), kind: 'too_easy' } as const;
  const heavierKg = heavierLoad(liftId, target.loadKg, profile);
  if (heavierKg !== null && !isTooHeavyToStart(liftId, heavierKg, profile)) {
    return { ...offer, to: { ...startPosition(heavierKg, ranges), liftId } };
  }
  return offer.from.reps < ranges.reps.top
    ? { ...offer, to: { ...offer.from, reps: ranges.reps.top, liftId } }
    : null;
}

function remediesFor({ position, lastCause, lastEffort }: LiftState): StallRemedy[] {
  const hasRepInHand = lastCause === 'high_effort' && lastEffort < EFFORT_TO_TRY_NEXT_STEP;
  if (lastCause === 'all_done' || (hasRepInHand && isAtTop(position))) {
    return ['more_rest', 'other_lift', 'restart'];
  }
  if (lastCause === 'stopped_early') return ['fewer_rounds', 'other_lift', 'restart'];
  const easier: StallRemedy[] = [
    'more_rest',
    'more_rounds',
    'restart',
    'lighter_bell',
    'other_lift',
    'fewer_rounds',
  ];
  if (lastCause === 'lighter_load') return ['lighter_bell', ...easier];
  return hasRepInHand ? ['next_step', ...easier] : easier;
}

function positionAfter(
  remedy: Exclude<StallRemedy, 'other_lift'>,
  coach: CoachState,
  liftId: LiftId,
  from: Position,
): Position | null {
  const { loadKg, reps, rounds, restS, ranges } = from;
  switch (remedy) {
    case 'next_step':
      return stepUp(liftId, from, { lowestSet: reps, hasEarned: false }).next;
    case 'more_rest':
      return restS < ranges.restS.start
        ? { ...from, restS: Math.min(restS + EXTRA_REST_S, ranges.restS.start) }
        : null;
    case 'more_rounds': {
      const step = repStepOf(liftId);
      const fewerReps = Math.floor((reps * rounds) / (rounds + 1) / step) * step;
      return rounds < ranges.rounds.top && fewerReps > 0
        ? { ...from, rounds: rounds + 1, reps: fewerReps }
        : null;
    }
    case 'fewer_rounds':
      return rounds > 1 ? { ...from, rounds: rounds - 1 } : null;
    case 'restart':
      return atMostStart(from, ranges);
    case 'lighter_bell': {
      const lighterKg = lighterLoad(liftId, loadKg, coach.profile);
      return lighterKg === null ? null : placeLastHeld(coach, liftId, lighterKg, ranges);
    }
  }
}

/** One change for a lift that is stuck: the first that suits the cause and is possible. */
export function stalledOffer(
  coach: CoachState,
  { day, target }: PlannedLift,
  inUse: LiftId[],
): Offer | null {
  const { liftId } = target;
  const lift = coach.lifts[liftId];
  if (!lift || lift.sessionsHere < SESSIONS_TO_STALL) return null;

  const basics = offerBasics(target);
  for (const remedy of remediesFor(lift)) {
    if (remedy === 'other_lift') {
      // Rung cannot know that the user has a bar to hang from, so it keeps to their kind of load.
      const other = swapOptions(coach, day, target).find(
        option => !inUse.includes(option.liftId) && option.loadKg > 0,
      );
      if (other) {
        return {
          ...basics,
          kind: 'stalled',
          remedy,
          to: { ...fullPositionOf(other), liftId: other.liftId },
        };
      }
    } else {
      const position = positionAfter(remedy, coach, liftId, basics.from);
      if (position && compareDoses(position, basics.from) !== 0) {
        return { ...basics, kind: 'stalled', remedy, to: { ...position, liftId } };
      }
    }
  }
  return null;
}
