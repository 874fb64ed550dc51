import { omit } from '../catalogue/byLift.ts';
import type { LiftId } from '../catalogue/ids.ts';
import type { Choice } from '../history/choice.ts';
import { stateOn, statesOf, withOtherLadders } from '../routines/ladders.ts';
import { hasEarnedBell, hasEarnedHarderLift, newLiftState, type LiftState } from './liftState.ts';
import { heavierLoad, usesBell } from './loads.ts';
import { cautiousStart, changeBell } from './position.ts';
import { withOfferedSwap, withSwap, withSwapForGood } from './standingSwaps.ts';
import type { ReplayState } from './state.ts';

export type ChoiceOf<Kind extends Choice['kind']> = Choice & { kind: Kind };

function setLift(state: ReplayState, liftId: LiftId, lift: LiftState): ReplayState {
  const before = state.lifts[liftId];
  const swap = lift.undo?.swap;
  const undo = { to: before ?? null, ...before?.undo, ...(swap && { swap }) };
  const isFromRoutine = stateOn(before, lift.position.ranges)?.isFromRoutine ?? false;
  const changed = withOtherLadders({ ...lift, undo, isFromRoutine }, statesOf(before));
  return { ...state, lifts: { ...state.lifts, [liftId]: changed } };
}

function changeLift(
  state: ReplayState,
  { liftId, position, inPlaceOf, endsWithProgram, earnedWith, at }: ChoiceOf<'change_lift'>,
): ReplayState {
  const earner = earnedWith && state.lifts[earnedWith];
  if (earnedWith && !statesOf(earner).some(({ hasToppedOut }) => hasToppedOut)) return state;

  // With the same bell the next one stays earned, and only a heavier one goes on trial.
  const before = stateOn(state.lifts[liftId], position.ranges);
  const lift = {
    ...newLiftState(position, at),
    ...(before?.position.loadKg === position.loadKg && { streak: before.streak }),
    ...(before && before.position.loadKg >= position.loadKg && { trialSessionsLeft: 0 }),
  };
  if (!inPlaceOf) return setLift(state, liftId, lift);

  const undo = { to: null, swap: { inPlaceOf, liftId: state.swaps[inPlaceOf] ?? inPlaceOf } };
  const changed = setLift(state, liftId, { ...lift, undo });
  const swap = { inPlaceOf, liftId };
  return endsWithProgram ? withOfferedSwap(changed, swap) : withSwapForGood(changed, swap);
}

/** A correction can take away what had earned the bell, and the move then never happened. */
function moveBell(state: ReplayState, { liftId, loadKg, at }: ChoiceOf<'move_bell'>): ReplayState {
  // A corrected load can also leave it earning a lighter bell than the one that was taken.
  const leadsToLoad = ({ position }: LiftState): boolean =>
    !usesBell(liftId) || heavierLoad(liftId, position.loadKg, state.profile) === loadKg;
  const lift = statesOf(state.lifts[liftId]).filter(hasEarnedBell).find(leadsToLoad);
  if (!lift) return state;
  return setLift(state, liftId, {
    ...newLiftState(changeBell(liftId, lift.position, loadKg), at),
    trialSessionsLeft: 0,
  });
}

function takeUpLift(
  state: ReplayState,
  { liftId, loadKg, ranges, earnedWith, at }: ChoiceOf<'take_up_lift'>,
): ReplayState {
  const before = state.lifts[liftId];
  if (earnedWith) {
    const isEarned = statesOf(state.lifts[earnedWith]).some(variant =>
      hasEarnedHarderLift(variant, before),
    );
    if (!isEarned) return state;
  }
  const lift = newLiftState(cautiousStart(liftId, loadKg, ranges), at);
  return setLift(state, liftId, {
    ...lift,
    trialSessionsLeft: 0,
    isRetried: before?.isTooHeavy ?? false,
  });
}

function undoLiftChange(state: ReplayState, liftId: LiftId): ReplayState {
  const undo = state.lifts[liftId]?.undo;
  if (!undo) return state;

  const lifts = undo.to ? { ...state.lifts, [liftId]: undo.to } : omit(state.lifts, [liftId]);
  return undo.swap ? withSwap({ ...state, lifts }, undo.swap) : { ...state, lifts };
}

export function afterLiftChoice(
  state: ReplayState,
  choice: Extract<Choice, { liftId: LiftId }>,
): ReplayState {
  switch (choice.kind) {
    case 'move_bell':
      return moveBell(state, choice);
    case 'take_up_lift':
      return takeUpLift(state, choice);
    case 'change_lift':
      return changeLift(state, choice);
    case 'undo_lift_change':
      return undoLiftChange(state, choice.liftId);
    case 'save_own_lift':
    case 'note_lift':
      // No decision rests on these.
      return state;
  }
}
