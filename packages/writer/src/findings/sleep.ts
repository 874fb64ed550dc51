import {
  formatEffort,
  mean,
  sleepHoursOf,
  USUAL_SLEEP_HOURS,
  type ReadinessDay,
  type Report,
} from '@rung/domain';
import { NOTABLE_EFFORT } from './effort.ts';
import { isLifting } from './liftSessions.ts';

const NIGHTS_TO_COMPARE = 3;

/** Null unless sessions after short nights were clearly the harder ones. */
export function describeCostOfShortNights(reports: Report[], days: ReadinessDay[]): string | null {
  const hoursBefore = new Map(days.map(day => [day.date, sleepHoursOf(day)]));
  const tired: number[] = [];
  const rested: number[] = [];
  for (const { date, effort } of reports.filter(isLifting)) {
    const hours = hoursBefore.get(date) ?? null;
    if (hours === null || effort === null) continue;
    if (hours < USUAL_SLEEP_HOURS) tired.push(effort);
    else rested.push(effort);
  }
  if (tired.length < NIGHTS_TO_COMPARE || rested.length < NIGHTS_TO_COMPARE) return null;

  const tiredEffort = mean(tired) ?? 0;
  const restedEffort = mean(rested) ?? 0;
  if (tiredEffort - restedEffort < NOTABLE_EFFORT) return null;
  return `Your ${tired.length} sessions after less than ${USUAL_SLEEP_HOURS} hours of sleep averaged effort ${formatEffort(tiredEffort)}, against ${formatEffort(restedEffort)} after longer nights.`;
}
