import { daysBetween, type LocalDate } from '../calendar.ts';
import type { ChoiceDetails } from '../history/choice.ts';
import type { ReplayState } from './state.ts';

export const DAYS_TO_EASE_BACK = 14;
export const DAYS_TO_GO_LIGHTER = 42;

export type BreakFromTraining = { daysAway: number; goLighter: boolean };

export function isAfterBreak({ lastRegularLiftingDate }: ReplayState, date: LocalDate): boolean {
  return (
    lastRegularLiftingDate !== null &&
    daysBetween(lastRegularLiftingDate, date) >= DAYS_TO_EASE_BACK
  );
}

/** The break that a session on this date would end, unless the user has eased back from it already. */
export function breakBefore(
  { lastRegularLiftingDate: since, easeBack }: ReplayState,
  date: LocalDate,
): BreakFromTraining | null {
  if (since === null) return null;
  const daysAway = daysBetween(since, date);
  const goLighter = daysAway >= DAYS_TO_GO_LIGHTER;

  // Someone who eased back and then still stayed away may need the lighter bells after all.
  const daysAllowedFor = easeBack ? daysBetween(since, easeBack.date) : 0;
  const threshold = goLighter ? DAYS_TO_GO_LIGHTER : DAYS_TO_EASE_BACK;
  return daysAway >= threshold && daysAllowedFor < threshold ? { daysAway, goLighter } : null;
}

export function easeBackChoice(date: LocalDate, { goLighter }: BreakFromTraining): ChoiceDetails {
  return { kind: 'ease_back', date, goLighter };
}
