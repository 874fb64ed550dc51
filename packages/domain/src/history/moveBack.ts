import { localDateOf, type Instant } from '../calendar.ts';
import { inHistoryOrder, isSession, type Entry } from './entry.ts';
import type { Session } from './session.ts';

function startingAt(session: Session, startedAt: Instant): Session {
  const shiftMs = startedAt - session.startedAt;
  // A log from before the start was made after the clock had been put right.
  const shifted = <Log extends { loggedAt: Instant }>(log: Log): Log =>
    log.loggedAt < session.startedAt ? log : { ...log, loggedAt: log.loggedAt + shiftMs };
  return {
    ...session,
    date: localDateOf(startedAt),
    startedAt,
    endedAt: session.endedAt === null ? null : session.endedAt + shiftMs,
    sets: session.sets.map(shifted),
    cardio: session.cardio.map(shifted),
  };
}

type Bounds = {
  /** No entry can truly be from after this. */
  latestPossible: Instant;
  /** Those whose true time is unknown go just before this. */
  before: Instant;
};

/**
 * Takes entries that are filed in the future back into the past, in the same order. A session
 * that was only filed behind such an entry returns to its own start.
 */
export function moveBack(entries: Entry[], { latestPossible, before }: Bounds): Entry[] {
  const trueStarts = entries
    .filter(isSession)
    .map(({ startedAt }) => startedAt)
    .filter(startedAt => startedAt <= latestPossible);
  let at = Math.max(before, Math.max(...trueStarts) + entries.length);

  const moved: Entry[] = [];
  for (const entry of [...entries].sort(inHistoryOrder).reverse()) {
    at = isSession(entry) ? Math.min(at - 1, entry.startedAt) : at - 1;
    const isMisdated = isSession(entry) && entry.startedAt > latestPossible;
    moved.push({ ...(isMisdated ? startingAt(entry, at) : entry), at });
  }
  return moved.reverse();
}
