import {
  entriesOf,
  phaseAt,
  scheduledSeconds,
  sum,
  timedSetSeconds,
  timelineOf,
  trainedSeconds,
  type Instant,
  type TimelinePhase,
} from '@rung/domain';
import type { OpenSession, SessionProgress, TimedBlock } from '@/types/session';

/** Null once the block's last set is over. */
export function phaseOfBlock(block: TimedBlock, now: Instant): TimelinePhase | null {
  return phaseAt(timelineOf(block, block.startedAt), block.pausedAt ?? now);
}

/** What the countdown of a rest, a hold or a block reads. 0 when none is running. */
export function secondsLeft({ block, timer }: SessionProgress, now: Instant): number {
  const running = block ? phaseOfBlock(block, now) : timer;
  if (!running) return 0;
  return Math.max(0, Math.ceil((running.endsAt - (block?.pausedAt ?? now)) / 1000));
}

function secondsInto(block: TimedBlock, now: Instant): number {
  const sinceStartS = ((block.pausedAt ?? now) - block.startedAt) / 1000;
  return Math.min(sinceStartS, block.leadInS + scheduledSeconds(block));
}

function unloggedSeconds({ session, progress }: OpenSession, now: Instant): number {
  const timedS = entriesOf(progress.timedSets).map(
    ([liftId, sets]) => sets * timedSetSeconds(session, liftId),
  );
  return sum(timedS) + (progress.block ? secondsInto(progress.block, now) : 0);
}

/** The running clock, which reads what the summary would if the session were finished now. */
export function clockSeconds(open: OpenSession, now: Instant): number {
  return trainedSeconds(open.session, now, unloggedSeconds(open, now));
}
