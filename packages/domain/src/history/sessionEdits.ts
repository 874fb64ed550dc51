import type { Instant } from '../calendar.ts';
import { editFields, mergeFields } from './edits.ts';
import { withLogs } from './logs.ts';
import type { Session } from './session.ts';

/** The second logs, each combined with the first that has its id, if one has. */
function combineLogs<Log extends { id: string }>(
  firstLogs: Log[],
  secondLogs: Log[],
  combine: (first: Log, second: Log) => Log,
): Log[] {
  const firstById = new Map(firstLogs.map(log => [log.id, log]));
  return secondLogs.map(second => {
    const first = firstById.get(second.id);
    return first ? combine(first, second) : second;
  });
}

/** `editFields` for a session and each of its logs. A log that is left out stays. */
export function editSession(session: Session, edited: Session, now: Instant): Session {
  const { sets, cardio, removedLogIds, ...details } = edited;
  return withLogs(editFields(session, details, now), {
    sets: combineLogs(session.sets, sets, (set, changes) => editFields(set, changes, now)),
    cardio: combineLogs(session.cardio, cardio, (log, changes) => editFields(log, changes, now)),
    removedLogIds,
  });
}

/** Has the logs of both copies, less those that either has removed. */
export function mergeSessions(onServer: Session, onPhone: Session): Session {
  // Until the server has it finished, a session belongs to the one phone that began it.
  const [first, second] = onServer.endedAt === null ? [onPhone, onServer] : [onServer, onPhone];
  return withLogs(mergeFields(first, second), {
    sets: combineLogs(first.sets, second.sets, mergeFields),
    cardio: combineLogs(first.cardio, second.cardio, mergeFields),
    removedLogIds: second.removedLogIds,
  });
}
