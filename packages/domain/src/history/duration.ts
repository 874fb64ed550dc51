import type { Instant } from '../calendar.ts';
import type { LiftId } from '../catalogue/ids.ts';
import { liftOf, movementsOf } from '../catalogue/lifts.ts';
import { isTimedBySide, timingOf } from '../formats/timing.ts';
import { sum } from '../numbers.ts';
import { logsOf } from './logs.ts';
import { targetOf, type CardioLog, type Session, type SetLog } from './session.ts';

/** After this long with nothing logged, the user has stopped training, and is not resting. */
export const LONGEST_GAP_MS = 30 * 60_000;

/** The longest warm-up, with time to set up for the first set and do it. */
const WARM_UP_MS = 8 * 60_000;

/** One turn of the clock, with its rest. 0 for a lift that is done at the user's own pace. */
export function timedSetSeconds(session: Session, liftId: LiftId): number {
  const timing = timingOf(liftId, targetOf(session, liftId) ?? { restS: 0 });
  return timing ? timing.workS + timing.restS : 0;
}

/** Cardio and sets done by the clock are logged only once they are over, however long they take. */
function secondsBehind(log: SetLog | CardioLog, session: Session): number {
  if ('modality' in log) return log.durationS;
  const { liftId } = log;
  const sides = isTimedBySide(targetOf(session, liftId)?.ranges.format) ? 1 : liftOf(liftId).sides;
  return timedSetSeconds(session, liftId) / (movementsOf(liftId).length * sides);
}

/** Cardio that is typed in afterwards takes longer than the typing did. */
function secondsWithCardio({ cardio }: Session, lengthMs: number): number {
  return Math.max(sum(cardio.map(log => log.durationS)), Math.floor(lengthMs / 1000));
}

/**
 * How long a session had taken by `until`, without its long gaps or the wait before its warm-up.
 * `unloggedS` is work done just before then that has no log yet.
 */
export function trainedSeconds(session: Session, until: Instant, unloggedS = 0): number {
  const { startedAt } = session;
  const latestFirst = logsOf(session).sort((a, b) => b.loggedAt - a.loggedAt);

  let idleMs = 0;
  let busySince = until - unloggedS * 1000;
  for (const log of latestFirst) {
    const gapMs = busySince - log.loggedAt;
    if (gapMs > LONGEST_GAP_MS) idleMs += gapMs;
    busySince = Math.min(busySince, log.loggedAt) - secondsBehind(log, session) * 1000;
  }
  idleMs += Math.max(0, busySince - WARM_UP_MS - startedAt);
  return secondsWithCardio(session, until - startedAt - idleMs);
}

/** The length of a completed session. */
export function durationOf(session: Session): number {
  const { startedAt, endedAt, importId } = session;
  if (!importId) return trainedSeconds(session, endedAt ?? startedAt);

  // Its file did not say when each set was done, so no gap is known.
  return secondsWithCardio(session, (endedAt ?? startedAt) - startedAt);
}
