import type { CardioLog } from '../history/session.ts';
import type { Limit } from '../limits.ts';
import { sum } from '../numbers.ts';

const DEFAULT_MAX_HEART_RATE = 190;
const ZONE_START_PERCENTS = [50, 60, 70, 80, 90];

export const ZONE_COUNT = ZONE_START_PERCENTS.length;
export const NO_ZONE_TIME: number[] = [0, 0, 0, 0, 0];

export function maxHeartRateAtAge(age: number): number {
  return 220 - age;
}

/** The heart rate at which each of the five zones begins. */
export function zoneStarts(maxHeartRate: number | null): number[] {
  return ZONE_START_PERCENTS.map(percent =>
    Math.round(((maxHeartRate ?? DEFAULT_MAX_HEART_RATE) * percent) / 100),
  );
}

/** The heart rates of a zone. The fifth ends at the maximum. */
export function zoneRange(zone: number, maxHeartRate: number | null): Limit {
  const [min = 0, next] = zoneStarts(maxHeartRate).slice(zone - 1);
  return { min, max: next === undefined ? (maxHeartRate ?? DEFAULT_MAX_HEART_RATE) : next - 1 };
}

/** From 1 to 5, or 0 below the first zone. */
export function zoneOf(bpm: number, maxHeartRate: number | null): number {
  return zoneStarts(maxHeartRate).filter(start => bpm >= start).length;
}

/** The seconds in each zone times the zone's number. */
export function zoneWeightedSeconds(zoneS: number[]): number {
  return sum(zoneS.map((seconds, index) => seconds * (index + 1)));
}

/**
 * A log's seconds in each zone, once it lasts `newDurationS`. They shrink with the log and never
 * grow. Older releases stored more time in zones than in all, so read them only through this.
 */
export function zoneSecondsOf(
  { zoneS, durationS }: Pick<CardioLog, 'zoneS' | 'durationS'>,
  newDurationS = durationS,
): number[] {
  const recordedS = Math.max(durationS, sum(zoneS));
  if (newDurationS >= recordedS) return zoneS;
  return zoneS.map(seconds => Math.floor((seconds * newDurationS) / recordedS));
}
