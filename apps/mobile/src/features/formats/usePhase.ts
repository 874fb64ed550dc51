import { phaseAt, type Instant, type TimelinePhase } from '@rung/domain';
import { useClock } from '@/hooks/useClock';

/** Where a timeline has come to, or null once it is over. It redraws only when the phase changes. */
export function usePhase(
  timeline: TimelinePhase[],
  pausedAt: Instant | null,
): TimelinePhase | null {
  const startsAt = useClock(now => phaseAt(timeline, pausedAt ?? now)?.startsAt ?? Infinity);
  return phaseAt(timeline, startsAt);
}
