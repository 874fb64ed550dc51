import { addDays, datesFrom, weekdayOf, type LocalDate } from '../calendar.ts';
import {
  dayCountOf,
  programDay,
  withoutLighterWeek,
  type ProgramDay,
} from '../catalogue/programDay.ts';
import { getProgram, matchProgram } from '../catalogue/programs.ts';
import type { Session, SessionPlan } from '../history/session.ts';
import { countTo } from '../lists.ts';
import type { Profile } from '../profile.ts';
import { isRoutineDay, routineDay, type TrainingDay } from '../routines/day.ts';
import { recentRoutines, scheduledRoutines } from '../routines/schedule.ts';
import type { CoachState, Enrollment, ReplayState } from './state.ts';

/** A break is rest enough, so the week of coming back and the next are never lighter ones. */
export function queuedDay({ programId, nextDayIndex, returnedInWeek }: Enrollment): ProgramDay {
  const day = programDay(getProgram(programId), nextDayIndex);
  return returnedInWeek !== null && day.week <= returnedInWeek + 1 ? withoutLighterWeek(day) : day;
}

export function markReturn(enrollment: Enrollment): Enrollment {
  return { ...enrollment, returnedInWeek: queuedDay(enrollment).week };
}

/** The queued day, or with no program, the first day of the one that matches the user. */
export function nextProgramDay({ enrollment, profile }: CoachState): ProgramDay {
  return enrollment ? queuedDay(enrollment) : programDay(matchProgram(profile), 0);
}

/** Whether the training days have something on them: a program, or routines. */
export function hasSchedule(coach: CoachState): boolean {
  return coach.enrollment !== null || scheduledRoutines(coach).length > 0;
}

export function nextDay(coach: CoachState): TrainingDay {
  const [routine] = scheduledRoutines(coach);
  return routine ? routineDay(routine, coach.profile) : nextProgramDay(coach);
}

/** One week of days from the queued one on, or as many as are left. */
export function upcomingDays({ enrollment }: CoachState): ProgramDay[] {
  if (!enrollment) return [];
  const program = getProgram(enrollment.programId);
  return countTo(program.daysPerWeek)
    .map(number => enrollment.nextDayIndex + number - 1)
    .filter(nextDayIndex => nextDayIndex <= dayCountOf(program))
    .map(nextDayIndex => queuedDay({ ...enrollment, nextDayIndex }));
}

/** One week of days before the queued one, or as many as there have been. */
export function earlierDays({ enrollment }: CoachState): ProgramDay[] {
  if (!enrollment) return [];
  const program = getProgram(enrollment.programId);
  return countTo(Math.min(program.daysPerWeek, enrollment.nextDayIndex)).map(daysBack =>
    programDay(program, enrollment.nextDayIndex - daysBack),
  );
}

/** What the user trains at present, the soonest first: their schedule, then routines done lately. */
export function daysInUse(coach: CoachState): TrainingDay[] {
  const routines = new Set([...scheduledRoutines(coach), ...recentRoutines(coach)]);
  const routineDays = [...routines].map(routine => routineDay(routine, coach.profile));
  return [...upcomingDays(coach), ...routineDays];
}

/** What a session records of the day that it follows. */
export type SessionOrigin = Pick<Session, 'plan' | 'routine'>;

export function originOf({ enrollment }: CoachState, day: TrainingDay): SessionOrigin {
  if (isRoutineDay(day)) return { plan: null, routine: day.routine };
  const enrollmentId = enrollment?.id ?? null;
  return { plan: { programId: day.program.id, dayIndex: day.index, enrollmentId } };
}

export function dayOfPlan({ programId, dayIndex }: SessionPlan): ProgramDay {
  return programDay(getProgram(programId), dayIndex);
}

/** The day of a session in progress, as this user is to do it. Null for one off the plan. */
export function dayOfSession(
  { enrollment, profile }: CoachState,
  { plan, routine }: SessionOrigin,
): TrainingDay | null {
  if (routine) return routineDay(routine, profile);
  if (!plan) return null;
  return enrollment?.id === plan.enrollmentId
    ? queuedDay({ ...enrollment, nextDayIndex: plan.dayIndex })
    : dayOfPlan(plan);
}

export function isTrainingDay({ weekdays }: Profile, date: LocalDate): boolean {
  return weekdays.some(weekday => weekday === weekdayOf(date));
}

export function nextTrainingDate(profile: Profile, today: LocalDate): LocalDate {
  const tomorrow = addDays(today, 1);
  return (
    datesFrom(tomorrow, addDays(today, 7)).find(date => isTrainingDay(profile, date)) ?? tomorrow
  );
}

/** Moves the queue past a day, and past any before it. Passing the retest ends the enrollment. */
export function passDay(coach: ReplayState, enrollment: Enrollment, dayIndex: number): ReplayState {
  if (dayIndex >= dayCountOf(getProgram(enrollment.programId))) {
    return { ...coach, enrollment: null, completedProgramId: enrollment.programId };
  }
  const nextDayIndex = Math.max(enrollment.nextDayIndex, dayIndex + 1);
  return { ...coach, enrollment: { ...enrollment, nextDayIndex } };
}
