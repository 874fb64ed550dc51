import { dequal } from 'dequal/lite';
import { addDays, instantAt, type Instant, type LocalDate } from '../calendar.ts';
import { isWithin, LIMITS, type Limit } from '../limits.ts';
import { groupBy, maxBy } from '../lists.ts';
import { mean, roundTo } from '../numbers.ts';
import {
  readingFrom,
  SIGNAL_NAMES,
  type HealthDay,
  type Interval,
  type ReadinessDay,
  type Reading,
} from './day.ts';
import { stretchesOf, type SleepStretch } from './sleep.ts';

export type HealthSample = Reading & { at: Instant };

/** What a health store holds, in any order. Intervals may overlap. */
export type HealthSamples = {
  asleep: Interval[];
  hrv: HealthSample[];
  restingHeartRate: HealthSample[];
};

/** What one phone found in its health store at one time. */
export type HealthSnapshot = { at: Instant; days: Partial<Record<LocalDate, HealthDay>> };

export const NO_HEALTH_SNAPSHOT: HealthSnapshot = { at: 0, days: {} };

/** Trackers of sleep record the same hours, so together they are one source. */
const SLEEP_SOURCE = 'health';

function isDuring(at: Instant, { start, end }: Interval): boolean {
  return at >= start && at < end;
}

function periodOf({ date, health }: ReadinessDay, lastReadAt: Instant): Interval {
  if (health) return health.period;
  const period = { start: instantAt(date, 0), end: instantAt(addDays(date, 1), 0) };
  // After a flight east, this day's first hours may have been read as part of the day before.
  return isDuring(lastReadAt, period) ? { ...period, start: lastReadAt } : period;
}

/** The longest stretch that ends in the period. Any other is a nap. */
function nightIn(period: Interval, stretches: SleepStretch[]): Reading[] {
  const ending = stretches.filter(({ end, hours }) => hours > 0 && isDuring(end, period));
  const night = maxBy(ending, ({ hours }) => hours);
  if (!night) return [];
  const hours = Math.min(night.hours, LIMITS.sleepHours.max);
  return [{ value: roundTo(hours, 2), source: SLEEP_SOURCE }];
}

function meansIn(period: Interval, samples: HealthSample[], possible: Limit): Reading[] {
  const ofDay = samples.filter(
    ({ at, value }) => isDuring(at, period) && isWithin(value, possible),
  );
  return [...groupBy(ofDay, sample => sample.source)].flatMap(([source, ofSource]) => {
    const value = mean(ofSource.map(sample => sample.value));
    return value === null ? [] : { value: roundTo(value, 1), source };
  });
}

/** Sorts a store's samples into these days, which follow one another. */
export function sortIntoDays(
  samples: HealthSamples,
  days: ReadinessDay[],
  lastReadAt: Instant,
): HealthSnapshot['days'] {
  const stretches = stretchesOf(samples.asleep);
  const sorted: HealthSnapshot['days'] = {};
  for (const [index, day] of days.entries()) {
    const period = periodOf(day, lastReadAt);
    const next = days[index + 1];
    const end = next ? Math.min(period.end, periodOf(next, lastReadAt).start) : period.end;
    const untilNextDay = { start: period.start, end };
    sorted[day.date] = {
      period,
      sleep: nightIn(untilNextDay, stretches),
      hrv: meansIn(untilNextDay, samples.hrv, LIMITS.hrvMs),
      restingHeartRate: meansIn(untilNextDay, samples.restingHeartRate, LIMITS.heartRate),
    };
  }
  return sorted;
}

/**
 * Applies what has changed in one phone's health store. A reading that this store never had came
 * from another phone, and stays.
 */
export function withHealthChanges(
  day: ReadinessDay,
  previous: HealthSnapshot,
  current: HealthSnapshot,
): ReadinessDay {
  const before = previous.days[day.date];
  const after = current.days[day.date];
  if (!after) return day;

  const updated = { ...day, health: { ...after } };
  for (const signal of SIGNAL_NAMES) {
    const isUnchanged = ({ source }: Reading): boolean =>
      dequal(readingFrom(before?.[signal] ?? [], source), readingFrom(after[signal], source));
    const kept = day.health?.[signal].filter(isUnchanged) ?? [];
    const added = after[signal].filter(({ source }) => !readingFrom(kept, source));
    updated.health[signal] = [...kept, ...added].sort((a, b) => (a.source < b.source ? -1 : 1));

    const single = day[signal];
    if (single && !isUnchanged(single)) updated[signal] = null;
  }
  return updated;
}
