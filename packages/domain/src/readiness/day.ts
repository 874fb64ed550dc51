import type { Instant, LocalDate } from '../calendar.ts';
import type { Editable } from '../history/edits.ts';

/** Sources measure differently, so a reading is only ever compared with others from its own. */
export type Reading = { value: number; source: string };

export const TYPED_SOURCE = 'typed';
export const MONITOR_SOURCE = 'monitor';

/** Sleep is in hours, and variability in milliseconds. */
export const SIGNAL_NAMES = ['sleep', 'hrv', 'restingHeartRate'] as const;
export type SignalName = (typeof SIGNAL_NAMES)[number];

export type Interval = { start: Instant; end: Instant };

/** What the health stores hold for one day: of each signal, a reading from each source. */
export type HealthDay = Record<SignalName, Reading[]> & {
  /** The day where the user was when it was first read. Travel does not move it. */
  period: Interval;
};

/**
 * Each signal's own field holds what the user typed or measured. The first release also puts a
 * health store's reading there, so read a signal with `readingsOf`.
 */
export type ReadinessDay = Editable &
  Record<SignalName, Reading | null> & {
    date: LocalDate;
    health?: HealthDay;
    /** The last score worked out on that day. */
    score: number | null;
  };

export function blankDay(date: LocalDate): ReadinessDay {
  return { date, sleep: null, hrv: null, restingHeartRate: null, score: null };
}

export function isEnteredByUser({ source }: Reading): boolean {
  return source === TYPED_SOURCE || source === MONITOR_SOURCE;
}

export function readingFrom(readings: Reading[], source: string): Reading | undefined {
  return readings.find(reading => reading.source === source);
}

/** One from each source, with the user's own first. */
export function readingsOf(day: ReadinessDay, signal: SignalName): Reading[] {
  const single = day[signal];
  const tracked = day.health?.[signal] ?? [];
  return single && !readingFrom(tracked, single.source) ? [single, ...tracked] : tracked;
}

/** What the user typed stands over what was tracked. */
export function sleepHoursOf(day: ReadinessDay): number | null {
  return readingsOf(day, 'sleep')[0]?.value ?? null;
}

export function valuesFrom(days: ReadinessDay[], signal: SignalName, source: string): number[] {
  return days.flatMap(day => readingFrom(readingsOf(day, signal), source)?.value ?? []);
}
