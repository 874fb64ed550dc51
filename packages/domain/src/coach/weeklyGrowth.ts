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
export function shareOfRepsKept(coach: CoachState, day: TrainingDay): number {
  if (isRoutineDay(day)) return 1;
  const { program, week, isRetest } = day;
  const { enrollment, profile } = coach;
  if (profile.level !== 'new' || enrollment?.programId !== program.id || isRetest) return 1;
  const { reps, biggestEarlierMean } = weeklyRepsIn(enrollment.weeklyReps, week);
  if (biggestEarlierMean === 0 || week !== queuedDay(enrollment).week) return 1;

  const most =
    (biggestEarlierMean * program.daysPerWeek * (100 + MOST_WEEKLY_GROWTH_PERCENT)) / 100;
  const toCome = upcomingDays(coach)
    .filter(coming => coming.week === week && !coming.isRetest)
    .flatMap(coming => targetsOfDay(coach, coming));
  return clamp((most - reps) / plannedReps(toCome), LEAST_SHARE_KEPT, 1);
}

/** Makes a light day of it when the week needs one. The full targets, and so every add, stay. */
export function limitGrowth(coach: CoachState, day: TrainingDay, targets: Target[]): Target[] {
  const share = shareOfRepsKept(coach, day);
  return share < 1 ? trimTo(share * plannedReps(targets), plannedReps, targets) : targets;
}
