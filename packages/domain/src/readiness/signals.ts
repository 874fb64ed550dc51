import { addDays, instantAt, type Instant, type LocalDate } from '../calendar.ts';
import { isWithin, LIMITS, type Limit } from '../limits.ts';
import { mean, roundTo } from '../numbers.ts';

/** Sources measure differently, so a reading is only ever compared with others from its own. */
export type Reading = { value: number; source: string };

export const TYPED_SOURCE = 'typed';
export const MONITOR_SOURCE = 'monitor';
const HEALTH_SLEEP_SOURCE = 'health';

export type ReadinessDay = {
  date: LocalDate;
  /** In hours. */
  sleep: Reading | null;
  /** In milliseconds. */
  hrv: Reading | null;
  restingHeartRate: Reading | null;
  /** The last score worked out on that day. */
  score: number | null;
};

export type Interval = { start: Instant; end: Instant };
export type HealthSample = Reading & { at: Instant };

/** What a health store holds, in any order. Intervals may overlap. */
export type HealthSamples = {
  asleep: Interval[];
  hrv: HealthSample[];
  restingHeartRate: HealthSample[];
};

/** A night runs from the evening before until early afternoon, which leaves room for a lie-in. */
const NIGHT = { fromHour: 18, untilHour: 14 };
const HOUR_MS = 3_600_000;

export function blankDay(date: LocalDate): ReadinessDay {
  return { date, sleep: null, hrv: null, restingHeartRate: null, score: null };
}

export function nightEnding(date: LocalDate): Interval {
  return {
    start: instantAt(addDays(date, -1), NIGHT.fromHour),
    end: instantAt(date, NIGHT.untilHour),
  };
}

function sleepOn(date: LocalDate, asleep: Interval[]): Reading | null {
  const night = nightEnding(date);
  let sleptMs = 0;
  let countedUntil = night.start;
  for (const { start, end } of [...asleep].sort((a, b) => a.start - b.start)) {
    const until = Math.min(end, night.end);
    sleptMs += Math.max(0, until - Math.max(start, countedUntil));
    countedUntil = Math.max(countedUntil, until);
  }
  return sleptMs === 0
    ? null
    : { value: roundTo(sleptMs / HOUR_MS, 2), source: HEALTH_SLEEP_SOURCE };
}

/** The mean of the day's samples from whichever source measured last. */
function readingOn(date: LocalDate, samples: HealthSample[], possible: Limit): Reading | null {
  const from = instantAt(date, 0);
  const until = instantAt(addDays(date, 1), 0);
  const ofDay = samples
    .filter(({ at, value }) => at >= from && at < until && isWithin(value, possible))
    .sort((a, b) => a.at - b.at);
  const source = ofDay.at(-1)?.source;
  const value = mean(ofDay.filter(sample => sample.source === source).map(sample => sample.value));
  return source === undefined || value === null ? null : { value: roundTo(value, 1), source };
}

function isOwn(reading: Reading | null): boolean {
  return reading?.source === TYPED_SOURCE || reading?.source === MONITOR_SOURCE;
}

/** The later reading wins, except over one that the user typed or measured themselves. */
export function mergeDays(earlier: ReadinessDay, later: ReadinessDay): ReadinessDay {
  const pick = (signal: 'sleep' | 'hrv' | 'restingHeartRate'): Reading | null =>
    isOwn(earlier[signal]) && !isOwn(later[signal])
      ? earlier[signal]
      : (later[signal] ?? earlier[signal]);
  return {
    ...later,
    sleep: pick('sleep'),
    hrv: pick('hrv'),
    restingHeartRate: pick('restingHeartRate'),
  };
}

export function withHealthSamples(day: ReadinessDay, samples: HealthSamples): ReadinessDay {
  return mergeDays(day, {
    ...day,
    sleep: sleepOn(day.date, samples.asleep),
    hrv: readingOn(day.date, samples.hrv, LIMITS.hrvMs),
    restingHeartRate: readingOn(day.date, samples.restingHeartRate, LIMITS.heartRate),
  });
}
