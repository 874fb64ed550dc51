import { daysBetween, type LocalDate } from '../calendar.ts';
import type { CoachState } from './state.ts';

export type EaseBackOffer = { daysAway: number; goLighter: boolean };

const DAYS_TO_EASE_BACK = 14;
const DAYS_TO_GO_LIGHTER = 42;

export function easeBackOffer(
  { lastLiftingDate, easedBackDate }: CoachState,
  today: LocalDate,
): EaseBackOffer | null {
  if (lastLiftingDate === null || (easedBackDate !== null && easedBackDate > lastLiftingDate)) {
    return null;
  }
  const daysAway = daysBetween(lastLiftingDate, today);
  return daysAway < DAYS_TO_EASE_BACK
    ? null
    : { daysAway, goLighter: daysAway >= DAYS_TO_GO_LIGHTER };
}
