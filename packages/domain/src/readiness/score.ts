import { addDays } from '../calendar.ts';
import { maxBy } from '../lists.ts';
import { clamp, mean, roundTo } from '../numbers.ts';
import {
  isEnteredByUser,
  readingsOf,
  sleepHoursOf,
  valuesFrom,
  type ReadinessDay,
  type Reading,
} from './day.ts';

export const BASELINE_DAYS = 14;
export const NEUTRAL_SCORE = 50;

const HEART_POINTS = 20;
const SLEEP_POINTS = 10;
export const USUAL_SLEEP_HOURS = 7;
const HARD_SESSION = { effort: 9, points: -10 };

export type Signal = { value: number; points: number };
export type HeartSignal = Signal & { baseline: number | null };

export type Readiness = {
  /** Null when there is nothing to go on. It then drives no decision. */
  score: number | null;
  sleep: Signal | null;
  hrv: HeartSignal | null;
  restingHeartRate: HeartSignal | null;
  lastEffort: Signal | null;
};

function heartSignal(
  name: 'hrv' | 'restingHeartRate',
  today: ReadinessDay,
  earlier: ReadinessDay[],
): HeartSignal | null {
  const since = addDays(today.date, -BASELINE_DAYS);
  const baselineDays = earlier.filter(({ date }) => date >= since && date < today.date);
  const pastValuesOf = ({ source }: Reading): number[] => valuesFrom(baselineDays, name, source);

  // A seated reading counts once it has a baseline. Otherwise the source with the longest one does.
  const readings = readingsOf(today, name);
  const reading =
    readings.find(own => isEnteredByUser(own) && pastValuesOf(own).length > 0) ??
    maxBy(readings, any => pastValuesOf(any).length);
  if (!reading) return null;

  const baseline = mean(pastValuesOf(reading));
  if (baseline === null) return { value: reading.value, baseline, points: 0 };
  // More variability is a good sign, and a faster resting pulse is a bad one.
  const gain = name === 'hrv' ? reading.value - baseline : baseline - reading.value;
  return { value: reading.value, baseline, points: HEART_POINTS * clamp(gain / baseline, -1, 1) };
}

function sleepSignal(hours: number | null): Signal | null {
  if (hours === null) return null;
  return { value: hours, points: SLEEP_POINTS * clamp((hours - USUAL_SLEEP_HOURS) / 2, -1, 1) };
}

function effortSignal(effort: number | null): Signal | null {
  if (effort === null) return null;
  return { value: effort, points: effort >= HARD_SESSION.effort ? HARD_SESSION.points : 0 };
}

export function readinessOf(
  today: ReadinessDay,
  earlier: ReadinessDay[],
  previousEffort: number | null,
): Readiness {
  const sleep = sleepSignal(sleepHoursOf(today));
  const hrv = heartSignal('hrv', today, earlier);
  const restingHeartRate = heartSignal('restingHeartRate', today, earlier);
  const lastEffort = effortSignal(previousEffort);

  const withBaseline = [hrv, restingHeartRate].filter(signal => signal?.baseline !== null);
  const usable = [sleep, lastEffort, ...withBaseline].filter(signal => signal !== null);
  const total = usable.reduce((score, { points }) => score + points, NEUTRAL_SCORE);
  // Rounding twice keeps an exact half from slipping down through floating-point error.
  const score = usable.length === 0 ? null : clamp(Math.round(roundTo(total, 6)), 0, 100);
  return { score, sleep, hrv, restingHeartRate, lastEffort };
}

export type ReadinessBand = 'run_down' | 'low' | 'tired' | 'normal' | 'fresh';

export function readinessBand(score: number): ReadinessBand {
  if (score < 35) return 'run_down';
  if (score < 40) return 'low';
  if (score < 46) return 'tired';
  return score < 55 ? 'normal' : 'fresh';
}
