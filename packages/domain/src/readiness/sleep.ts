import type { Instant } from '../calendar.ts';
import type { Interval } from './day.ts';

const HOUR_MS = 3_600_000;
/** Someone who lies awake for less than this is still in the same night. */
const WAKING_THAT_ENDS_SLEEP_MS = 2 * HOUR_MS;

export type SleepStretch = { end: Instant; hours: number };

/** Joins records of sleep across short wakings. Time that records share counts once. */
export function stretchesOf(asleep: Interval[]): SleepStretch[] {
  const stretches: SleepStretch[] = [];
  for (const { start, end } of [...asleep].sort((a, b) => a.start - b.start)) {
    const last = stretches.at(-1);
    if (!last || start - last.end >= WAKING_THAT_ENDS_SLEEP_MS) {
      stretches.push({ end, hours: (end - start) / HOUR_MS });
    } else if (end > last.end) {
      last.hours += (end - Math.max(start, last.end)) / HOUR_MS;
      last.end = end;
    }
  }
  return stretches;
}
