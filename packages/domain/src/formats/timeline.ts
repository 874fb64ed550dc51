// Every phase is worked out from one instant, so a late tick, a locked phone or a restart loses no time.

import type { Instant } from '../calendar.ts';
import { countTo } from '../lists.ts';

/** How long a set has, and the rest between it and the next. */
export type Timing = { workS: number; restS: number };

/** Sets that follow one another by the clock. */
export type Schedule = Timing & { sets: number; leadInS: number };

export type TimelinePhase = {
  kind: 'lead_in' | 'work' | 'rest';
  /** The set that is under way, or else the one that comes next. Counts from 1. */
  set: number;
  startsAt: Instant;
  endsAt: Instant;
};

/** Someone who gives up at the signal for a set takes about this long to reach the phone. */
const WALK_TO_PHONE_MS = 10_000;

/** The lead-in, then work and rest in turn. No rest follows the last set. */
export function timelineOf(
  { workS, restS, sets, leadInS }: Schedule,
  startedAt: Instant,
): TimelinePhase[] {
  return countTo(sets)
    .flatMap((set): TimelinePhase[] => {
      const workAt = startedAt + (leadInS + (set - 1) * (workS + restS)) * 1000;
      return [
        set === 1
          ? { kind: 'lead_in', set, startsAt: startedAt, endsAt: workAt }
          : { kind: 'rest', set, startsAt: workAt - restS * 1000, endsAt: workAt },
        { kind: 'work', set, startsAt: workAt, endsAt: workAt + workS * 1000 },
      ];
    })
    .filter(({ startsAt, endsAt }) => endsAt > startsAt);
}

/** Null once the timeline is over. */
export function phaseAt(timeline: TimelinePhase[], now: Instant): TimelinePhase | null {
  return timeline.find(({ endsAt }) => now < endsAt) ?? null;
}

export function setsBegunIn({ kind, set }: TimelinePhase): number {
  return kind === 'work' ? set : set - 1;
}

/** From the start of the first set to the end of the last. */
export function scheduledSeconds({ workS, restS, sets }: Omit<Schedule, 'leadInS'>): number {
  return sets * (workS + restS) - restS;
}

/** The sets to ask about if the clock stops now. A later set that has only just begun is not one. */
export function setsDoneBy(timeline: TimelinePhase[], now: Instant): number {
  return timeline
    .filter(({ kind, startsAt }) => kind === 'work' && now > startsAt)
    .filter(
      ({ set, startsAt, endsAt }) =>
        set === 1 || now >= Math.min(endsAt, startsAt + WALK_TO_PHONE_MS),
    ).length;
}
