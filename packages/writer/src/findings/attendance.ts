import { datesFrom, isTrainingDay, type LocalDate } from '@rung/domain';
import type { Dates } from '../calendar.ts';
import type { Training } from '../training.ts';

/** The user's training days among these. Today is not one until its session is done. */
export function plannedDatesIn({ from, to }: Dates, { coach, today }: Training): LocalDate[] {
  return datesFrom(from, to)
    .filter(date => date < today || coach.lastLiftingDate === today)
    .filter(date => isTrainingDay(coach.profile, date));
}
