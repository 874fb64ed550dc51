import { omit } from '../catalogue/byLift.ts';
import type { LiftId } from '../catalogue/ids.ts';
import { dayCountOf } from '../catalogue/programDay.ts';
import { getProgram } from '../catalogue/programs.ts';
import type { Choice } from '../history/choice.ts';
import { withProfileChanges } from '../profile.ts';
import { stateOn, statesOf, withOtherLadders } from '../routines/ladders.ts';
import { passRoutine } from '../routines/schedule.ts';
import { hasEarnedBell, hasEarnedHarderLift, newLiftState, type LiftState } from './liftState.ts';
import { heavierLoad, usesBell } from './loads.ts';
import { cautiousStart, changeBell } from './position.ts';
import { markReturn, passDay, queuedDay } from './queue.ts';
import type { ReplayState } from './state.ts';
import { NO_WEEKLY_REPS } from './weeklyReps.ts';

type ChoiceOf<Kind extends Choice['kind']> = Choice & { kind: Kind };

function startProgram(
  state: ReplayState,
  { id, programId, continuesAtWeek }: ChoiceOf<'start_program'>,
): ReplayState {
  const { enrollment } = state;
  if (continuesAtWeek === null || enrollment === null) {
    return {
      ...state,
      routineQueue: [],
      enrollment: {
        id,
        programId,
        nextDayIndex: 0,
        lastSessionDate: null,
        returnedInWeek: null,
        weeklyReps: NO_WEEKLY_REPS,
        firstPerformances: {},
      },
    };
  }

  const program = getProgram(programId);
  const nextDayIndex = queuedDay(enrollment).isRetest
    ? dayCountOf(program)
    : (continuesAtWeek - 1) * program.daysPerWeek;
  return { ...state, enrollment: { ...enrollment, id, programId, nextDayIndex } };
}

function scheduleRoutines(state: ReplayState, routineQueue: string[]): ReplayState {
  if (routineQueue.length === 0) return { ...state, routineQueue };
  return { ...state, routineQueue, enrollment: null, completedProgramId: null };
}

function setLift(state: ReplayState, liftId: LiftId, lift: LiftState): ReplayState {
  const before = state.lifts[liftId];
  const swap = lift.undo?.swap;
  const undo = { to: before ?? null, ...before?.undo, ...(swap && { swap }) };
  const isFromRoutine = stateOn(before, lift.position.ranges)?.isFromRoutine ?? false;
  const changed = withOtherLadders({ ...lift, undo, isFromRoutine }, statesOf(before));
  return { ...state, lifts: { ...state.lifts, [liftId]: changed } };
}

function setSwap(
  state: ReplayState,
  { inPlaceOf, liftId }: { inPlaceOf: LiftId; liftId: LiftId },
): ReplayState {
  const swaps =
    liftId === inPlaceOf ? omit(state.swaps, [inPlaceOf]) : { ...state.swaps, [inPlaceOf]: liftId };
  return { ...state, swaps };
}

function changeLift(
  state: ReplayState,
  { liftId, position, inPlaceOf, earnedWith, at }: ChoiceOf<'change_lift'>,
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
  return setSwap(setLift(state, liftId, { ...lift, undo }), { inPlaceOf, liftId });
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
  return undo.swap ? setSwap({ ...state, lifts }, undo.swap) : { ...state, lifts };
}

function easeBack(state: ReplayState, { date, at, goLighter }: ChoiceOf<'ease_back'>): ReplayState {
  const lighterAt = goLighter ? at : (state.easeBack?.lighterAt ?? null);
  return {
    ...state,
    easeBack: { date, at, lighterAt },
    enrollment: state.enrollment && markReturn(state.enrollment),
  };
}

export function afterChoice(state: ReplayState, choice: Choice): ReplayState {
  switch (choice.kind) {
    case 'change_profile':
      return {
        ...state,
        profile: withProfileChanges(state.profile, choice.changes, choice.previousBellsKg),
      };
    case 'start_program':
      return startProgram(state, choice);
    case 'skip_day':
      return state.enrollment?.id === choice.enrollmentId
        ? passDay(state, state.enrollment, choice.dayIndex)
        : state;
    case 'schedule_routines':
      return scheduleRoutines(state, choice.routineIds);
    case 'skip_routine':
      return passRoutine(state, choice.routineId);
    case 'move_bell':
      return moveBell(state, choice);
    case 'take_up_lift':
      return takeUpLift(state, choice);
    case 'change_lift':
      return changeLift(state, choice);
    case 'end_swap':
      return { ...state, swaps: omit(state.swaps, [choice.inPlaceOf]) };
    case 'go_without_bell':
      return { ...state, withoutBellUntil: choice.until };
    case 'undo_lift_change':
      return undoLiftChange(state, choice.liftId);
    case 'save_routine':
    case 'delete_routine':
    case 'import_history':
    case 'save_own_lift':
    case 'note_lift':
      // No decision rests on these.
      return state;
    case 'see_paywall':
      return { ...state, hasSeenPaywall: true };
    case 'ease_back':
      return easeBack(state, choice);
  }
}
