import type { Instant } from '../calendar.ts';
import { COMPLEXES } from '../catalogue/complexes.ts';
import type { ComplexId } from '../catalogue/ids.ts';
import { isComplex } from '../catalogue/lifts.ts';
import { sum } from '../numbers.ts';
import { logsOf } from './logs.ts';
import { targetOf, type CardioLog, type Session, type SetLog } from './session.ts';

/** After this long with nothing logged, the user has stopped training, and is not resting. */
export const LONGEST_GAP_MS = 30 * 60_000;

/** The longest warm-up, with time to set up for the first set and do it. */
const WARM_UP_MS = 8 * 60_000;

/** One round of a complex, with its rest. */
export function roundSeconds(session: Session, complexId: ComplexId): number {
  return COMPLEXES[complexId].roundS + (targetOf(session, complexId)?.restS ?? 0);
}

/** Cardio and a complex's rounds are logged only once they are over, however long they take. */
function secondsBehind(log: SetLog | CardioLog, session: Session): number {
  if ('modality' in log) return log.durationS;
  if (!isComplex(log.liftId)) return 0;
  const { movements, sides } = COMPLEXES[log.liftId];
  return roundSeconds(session, log.liftId) / (movements.length * sides);
}

/**
 * How long a session had taken by `until`, without its long gaps or the wait before its warm-up.
 * `unloggedS` is work done just before then that has no log yet.
 */
export function trainedSeconds(session: Session, until: Instant, unloggedS = 0): number {
  const { startedAt, cardio } = session;
  const latestFirst = logsOf(session).sort((a, b) => b.loggedAt - a.loggedAt);

  let idleMs = 0;
  let busySince = until - unloggedS * 1000;
  for (const log of latestFirst) {
    const gapMs = busySince - log.loggedAt;
    if (gapMs > LONGEST_GAP_MS) idleMs += gapMs;
    busySince = Math.min(busySince, log.loggedAt) - secondsBehind(log, session) * 1000;
  }
  idleMs += Math.max(0, busySince - WARM_UP_MS - startedAt);

  // Cardio that is typed in afterwards takes longer than the typing did.
  const cardioS = sum(cardio.map(log => log.durationS));
  return Math.max(cardioS, Math.floor((until - startedAt - idleMs) / 1000));
}

/** The length of a completed session. */
export function durationOf(session: Session): number {
  return trainedSeconds(session, session.endedAt ?? session.startedAt);
}
