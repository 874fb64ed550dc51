import { entriesOf } from '../catalogue/byLift.ts';
import type { LiftId } from '../catalogue/ids.ts';
import type { ChoiceDetails } from '../history/choice.ts';
import { groupBy } from '../lists.ts';
import { isOnLadder, stateOn } from '../routines/ladders.ts';
import { isFromBeforeBreak, positionOf } from './currentPosition.ts';
import { bellOffer, harderLiftOffer } from './earnedOffers.ts';
import { hasEarnedBell, SESSIONS_TO_STALL, type LiftState } from './liftState.ts';
import type { Offer, PlannedLift } from './offer.ts';
import { compareDoses, fullPositionOf, type Position } from './position.ts';
import { plannedLifts } from './prescribe.ts';
import { earlierDays } from './queue.ts';
import { stalledOffer } from './stalls.ts';
import type { CoachState } from './state.ts';
import { harderVariantOffer, tooEasyOffer } from './waysOut.ts';

function isStuckAtTop(lift: LiftState): boolean {
  return (
    hasEarnedBell(lift) || (lift.sessionsHere >= SESSIONS_TO_STALL && lift.lastCause === 'all_done')
  );
}

/** What the last sessions showed says nothing of a position that a break or a new program has moved. */
function hasMoved(coach: CoachState, lift: LiftState, position: Position): boolean {
  return isFromBeforeBreak(coach, lift) || compareDoses(position, lift.position) !== 0;
}

/** A heavier bell is no way out for a lift that is struggling with this one. */
function isBellEnough(bell: Offer | null, lift: LiftState): boolean {
  return bell?.kind === 'heavier_bell' && lift.lastCause === 'all_done';
}

function isSmallJump(bell: Offer | null): boolean {
  return bell?.kind === 'heavier_bell' && bell.betweenKg === null;
}

function offersFor(coach: CoachState, planned: PlannedLift[], inUse: LiftId[]): (Offer | null)[] {
  const [first] = planned;
  const lift = first && coach.lifts[first.target.liftId];
  if (!first || !lift) return [];

  const { target } = first;
  const position = fullPositionOf(target);
  const bell = bellOffer(coach, target, position);
  const wayUp =
    planned.map(each => harderLiftOffer(coach, each)).find(offer => offer !== null) ?? null;
  if (wayUp || isSmallJump(bell) || hasMoved(coach, lift, position)) return [wayUp, bell];

  const harder = isStuckAtTop(lift) ? harderVariantOffer(coach, first, inUse) : null;
  if (harder || isBellEnough(bell, lift)) return [harder, bell];
  return [stalledOffer(coach, first, inUse) ?? tooEasyOffer(coach, target), bell];
}

/** A lift that is on several ladders has the offers of one at a time, the latest trained first. */
function offersOnAnyLadder(
  coach: CoachState,
  liftId: LiftId,
  planned: PlannedLift[],
  inUse: LiftId[],
): Offer[] {
  const lift = coach.lifts[liftId];
  if (!lift) return [];

  for (const state of [lift, ...(lift.onOtherLadders ?? [])]) {
    const ofState = planned.filter(({ target }) => stateOn(lift, target.ranges) === state);
    const trained = ofState.filter(({ target }) => isOnLadder(state, target.ranges));
    // A ladder that has not been trained yet goes by this state too, but it has earned nothing.
    const onLadder = [...trained, ...ofState.filter(other => !trained.includes(other))];
    const lifts = { ...coach.lifts, [liftId]: state };
    const offers = offersFor({ ...coach, lifts }, onLadder, inUse).filter(offer => offer !== null);
    if (offers.length > 0) return offers;
  }
  return [];
}

/** The offers that are open for these lifts, or with none named, for those of the days in use. */
export function openOffers(coach: CoachState, liftIds?: LiftId[]): Offer[] {
  const byLift = groupBy(plannedLifts(coach), ({ target }) => target.liftId);
  const upcoming = [...byLift.keys()];
  // In a program's last week, the days that are left no longer have all its lifts.
  const lately = earlierDays(coach).flatMap(({ items }) => items);
  const inUse = [...upcoming, ...lately.map(({ liftId }) => coach.swaps[liftId] ?? liftId)];

  return (liftIds ?? upcoming)
    .flatMap(liftId => {
      const planned = byLift.get(liftId);
      if (planned) return offersOnAnyLadder(coach, liftId, planned, inUse);
      const position = positionOf(coach, liftId);
      return position && bellOffer(coach, { liftId, programLiftId: liftId }, position);
    })
    .filter(offer => offer !== null);
}

/** Null for an offer that the user takes by getting a bell. */
export function choiceToTake({ kind, liftId, programLiftId, to }: Offer): ChoiceDetails | null {
  const { liftId: newLiftId, ...position } = to;
  const change = {
    kind: 'change_lift',
    liftId: newLiftId,
    position,
    ...(newLiftId !== liftId && { inPlaceOf: programLiftId, endsWithProgram: true }),
  } as const;

  switch (kind) {
    case 'heavier_bell':
      return { kind: 'move_bell', liftId, loadKg: to.loadKg };
    case 'harder_lift':
      return {
        kind: 'take_up_lift',
        liftId: newLiftId,
        loadKg: to.loadKg,
        ranges: to.ranges,
        earnedWith: liftId,
      };
    case 'harder_variant':
      return { ...change, earnedWith: liftId };
    case 'too_easy':
    case 'stalled':
      return change;
    case 'add_bell':
      return null;
  }
}

/** The lifts that the user has changed and not trained since. Each change can still be undone. */
export function changedLifts({ lifts, swaps }: CoachState): LiftId[] {
  const isSwappedOutAgain = (liftId: LiftId, { undo }: LiftState): boolean =>
    undo?.swap !== undefined && (swaps[undo.swap.inPlaceOf] ?? undo.swap.inPlaceOf) !== liftId;
  return entriesOf(lifts)
    .filter(([liftId, lift]) => lift.undo !== null && !isSwappedOutAgain(liftId, lift))
    .map(([liftId]) => liftId);
}
