import type { Instant } from '../calendar.ts';
import { timelineOf, type TimelinePhase, type Timing } from '../formats/timeline.ts';
import type { Limit } from '../limits.ts';
import type { Level } from '../profile.ts';
import type { Recording } from './recording.ts';

export type CardioIntervals = Timing & { sets: number; warmUpMinutes: number; zone: number };

export const CARDIO_INTERVAL_LIMITS = {
  workS: { min: 10, max: 1200 },
  restS: { min: 10, max: 600 },
  sets: { min: 1, max: 20 },
  warmUpMinutes: { min: 0, max: 20 },
} satisfies Record<string, Limit>;

export const WORK_ZONES = [3, 4, 5];

const EASY_ZONE = 2;
const SHORTEST_LEAD_IN_S = 10;

export function suggestedCardioIntervals(level: Level): CardioIntervals {
  return level === 'new'
    ? { workS: 60, restS: 120, sets: 4, warmUpMinutes: 5, zone: 3 }
    : { workS: 60, restS: 60, sets: 8, warmUpMinutes: 5, zone: 4 };
}

/** The warm-up, the rests and the cool-down after the last phase are all easy. */
export function zoneToAimFor({ zone }: CardioIntervals, phase: TimelinePhase | null): number {
  return phase?.kind === 'work' ? zone : EASY_ZONE;
}

/** Intervals go by the cardio's own clock, so they stand still while it is paused. */
export function cardioTimeline(
  intervals: CardioIntervals,
  { bankedMs, runningSince }: Pick<Recording, 'bankedMs' | 'runningSince'>,
): { timeline: TimelinePhase[]; pausedAt: Instant | null } {
  const leadInS = Math.max(SHORTEST_LEAD_IN_S, intervals.warmUpMinutes * 60);
  const schedule = { ...intervals, leadInS };
  return runningSince === null
    ? { timeline: timelineOf(schedule, 0), pausedAt: bankedMs }
    : { timeline: timelineOf(schedule, runningSince - bankedMs), pausedAt: null };
}
