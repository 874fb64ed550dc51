import type { CardioIntervals } from '../cardio/intervals.ts';
import { isRoutineDay } from '../routines/day.ts';
import type { Report } from './report.ts';
import type { Advice, Today } from './today.ts';

const ORDINARY_DAYS: Advice[] = ['training_day', 'recovery_day', 'rest_day'];

/** The program's cardio for this week, until some is logged. It is not shown on a day with any trouble. */
export function intervalsDue(
  { advice, day, adaptation }: Today,
  thisWeek: Report[],
): CardioIntervals | null {
  const isFit = ORDINARY_DAYS.includes(advice) && adaptation.painAreas.length === 0;
  const isDone = thisWeek.some(({ cardio }) => cardio.length > 0);
  if (isRoutineDay(day) || !isFit || isDone) return null;
  return day.phase.cardio ?? null;
}
