import { plannedReps } from '../history/rounds.ts';
import type { Target } from '../history/session.ts';
import { clamp } from '../numbers.ts';
import { isRoutineDay, type TrainingDay } from '../routines/day.ts';
import { queuedDay, upcomingDays } from './queue.ts';
import { trimTo } from './reduce.ts';
import type { CoachState } from './state.ts';
import { targetsOfDay } from './targets.ts';
import { weeklyRepsIn } from './weeklyReps.ts';

/** Tendons and skin adapt more slowly than a beginner's strength does. */
export const MOST_WEEKLY_GROWTH_PERCENT = 40;

/** A change of days can repeat a week, which must still leave sessions to do. */
const LEAST_SHARE_KEPT = 0.4;

/** How much of their reps this week's remaining days can keep: 1, unless a beginner's week would grow too fast. */
export function shareKeptThisWeek(coach: CoachState): number {
  const { enrollment, profile } = coach;
  if (profile.level !== 'new' || !enrollment) return 1;
  const { program, week, isRetest } = queuedDay(enrollment);
  const { reps, biggestEarlierMean } = weeklyRepsIn(enrollment.weeklyReps, week);
  if (biggestEarlierMean === 0 || isRetest) return 1;

  const most =
    (biggestEarlierMean * program.daysPerWeek * (100 + MOST_WEEKLY_GROWTH_PERCENT)) / 100;
  const toCome = upcomingDays(coach)
    .filter(day => isInQueuedWeek(coach, day))
    .flatMap(day => targetsOfDay(coach, day));
  return clamp((most - reps) / plannedReps(toCome), LEAST_SHARE_KEPT, 1);
}

export function isInQueuedWeek({ enrollment }: CoachState, day: TrainingDay): boolean {
  if (isRoutineDay(day) || day.isRetest) return false;
  return enrollment?.programId === day.program.id && queuedDay(enrollment).week === day.week;
}

export function shareOfRepsKept(coach: CoachState, day: TrainingDay): number {
  return isInQueuedWeek(coach, day) ? shareKeptThisWeek(coach) : 1;
}

/** Makes a light day of it when the week needs one. The full targets, and so every add, stay. */
export function limitGrowth(targets: Target[], share: number): Target[] {
  return share < 1 ? trimTo(share * plannedReps(targets), plannedReps, targets) : targets;
}
