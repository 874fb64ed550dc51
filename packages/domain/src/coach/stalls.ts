import type { LiftId } from '../catalogue/ids.ts';
import { implementOf, repStepOf, variantsOf } from '../catalogue/lifts.ts';
import { placeLastHeld } from './currentPosition.ts';
import { EFFORT_TO_QUALIFY } from './judge.ts';
import { stepUp } from './ladder.ts';
import { SESSIONS_TO_STALL, type LiftState } from './liftState.ts';
import { lighterLoad, takesLighterBell } from './loads.ts';
import { offerBasics, type Offer, type PlannedLift, type StallRemedy } from './offer.ts';
import { atMostStart, compareDoses, fullPositionOf, isAtTop, type Position } from './position.ts';
import type { CoachState } from './state.ts';
import { swapOptions } from './swaps.ts';
import { isTimed } from './wording.ts';

/** Under this, someone who does every rep has one more in them. */
const EFFORT_TO_TRY_NEXT_STEP = 9;
const EXTRA_REST_S = 30;
const SHORTEST_HOLD_S = 10;

/** Balance and mobility limit these, so they cannot carry on another lift's strength work. */
const BALANCE_LIFTS: LiftId[] = ['overhead-squat', 'bottom-up-press', 'windmill'];

function isStalled(lift: LiftState | undefined): lift is LiftState {
  return lift !== undefined && lift.sessionsHere >= SESSIONS_TO_STALL;
}

function isEasy({ lastCause, lastEffort }: LiftState): boolean {
  return lastCause === 'all_done' && lastEffort <= EFFORT_TO_QUALIFY;
}

function remediesFor(lift: LiftState): StallRemedy[] {
  const { position, lastCause, lastEffort } = lift;
  // Work that is easy already is not helped by making it easier.
  if (isEasy(lift)) return ['other_lift'];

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

/** A step sideways, with the same kind of load: no easier variant, and no lift that is stuck too. */
function otherLift(
  coach: CoachState,
  { day, target }: PlannedLift,
  lift: LiftState,
  inUse: LiftId[],
): Offer['to'] | null {
  // Each bodyweight lift of a pattern is easier or harder than the next, so none is a step sideways.
  const implement = implementOf(target.liftId);
  if (implement === 'bodyweight') return null;

  const other = swapOptions(coach, day, target)
    .filter(({ liftId }) => implementOf(liftId) === implement)
    .filter(({ liftId }) => !isEasy(lift) || takesLighterBell(liftId, target.liftId))
    .filter(({ liftId }) => ![...variantsOf(target.liftId), ...BALANCE_LIFTS].includes(liftId))
    .find(({ liftId }) => !inUse.includes(liftId) && !isStalled(coach.lifts[liftId]));
  return other ? { ...fullPositionOf(other), liftId: other.liftId } : null;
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
      return rounds < ranges.rounds.top && fewerReps >= (isTimed(liftId) ? SHORTEST_HOLD_S : 1)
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
  planned: PlannedLift,
  inUse: LiftId[],
): Offer | null {
  const basics = offerBasics(planned.target);
  const { liftId, from } = basics;
  const lift = coach.lifts[liftId];
  if (!isStalled(lift)) return null;

  for (const remedy of remediesFor(lift)) {
    if (remedy === 'other_lift') {
      const to = otherLift(coach, planned, lift, inUse);
      if (to) return { ...basics, kind: 'stalled', remedy, to };
    } else {
      const position = positionAfter(remedy, coach, liftId, from);
      if (position && compareDoses(position, from) !== 0) {
        return { ...basics, kind: 'stalled', remedy, to: { ...position, liftId } };
      }
    }
  }
  return null;
}
