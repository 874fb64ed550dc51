import { dayCountOf } from '../catalogue/programDay.ts';
import { getProgram } from '../catalogue/programs.ts';
import type { Choice } from '../history/choice.ts';
import { withProfileChanges } from '../profile.ts';
import { passRoutine } from '../routines/schedule.ts';
import { afterLiftChoice, type ChoiceOf } from './afterLiftChoice.ts';
import { markReturn, passDay, queuedDay } from './queue.ts';
import { withoutOfferedSwaps, withSwapForGood } from './standingSwaps.ts';
import type { ReplayState } from './state.ts';
import { NO_WEEKLY_REPS } from './weeklyReps.ts';

function isRepeat({ enrollment, completedProgramId }: ReplayState, programId: string): boolean {
  const previousId = enrollment?.programId ?? completedProgramId;
  return previousId !== null && getProgram(previousId).family === getProgram(programId).family;
}

function startProgram(
  state: ReplayState,
  { id, programId, continuesAtWeek }: ChoiceOf<'start_program'>,
): ReplayState {
  const { enrollment } = state;
  if (continuesAtWeek === null || enrollment === null) {
    return {
      ...(isRepeat(state, programId) ? state : withoutOfferedSwaps(state)),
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

function skipDay(
  state: ReplayState,
  { enrollmentId, dayIndex }: ChoiceOf<'skip_day'>,
): ReplayState {
  return state.enrollment?.id === enrollmentId ? passDay(state, state.enrollment, dayIndex) : state;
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
  if ('liftId' in choice) return afterLiftChoice(state, choice);

  switch (choice.kind) {
    case 'change_profile':
      return {
        ...state,
        profile: withProfileChanges(state.profile, choice.changes, choice.previousBellsKg),
      };
    case 'start_program':
      return startProgram(state, choice);
    case 'skip_day':
      return skipDay(state, choice);
    case 'schedule_routines':
      return scheduleRoutines(state, choice.routineIds);
    case 'skip_routine':
      return passRoutine(state, choice.routineId);
    case 'end_swap':
      return withSwapForGood(state, { inPlaceOf: choice.inPlaceOf, liftId: choice.inPlaceOf });
    case 'go_without_bell':
      return { ...state, withoutBellUntil: choice.until };
    case 'save_routine':
    case 'delete_routine':
    case 'import_history':
      // No decision rests on these.
      return state;
    case 'see_paywall':
      return { ...state, hasSeenPaywall: true };
    case 'ease_back':
      return easeBack(state, choice);
  }
}
