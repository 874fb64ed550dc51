import {
  differencesBetween,
  isEmptySession,
  logsOf,
  withLogs,
  type CardioLog,
  type Decision,
  type Differences,
  type LocalDate,
  type LogChanges,
} from '@rung/domain';
import { readSession, saveDeletion, saveEditedSession } from '@/data/local/rows';
import { saveCardioSession } from './cardio/log';
import type { UserContext } from './context';
import { saveSessionNote } from './notes';
import { refreshAndSync } from './refresh';
import { represcribeOpenSession } from './session/represcribe';

/** What replaying the coaching after a correction changed. */
export type Consequences = Differences & {
  isDeleted: boolean;
  decision: { before: Decision; after: Decision } | null;
};

function withConsequences(
  context: UserContext,
  sessionId: string,
  change: () => void,
): Consequences {
  const was = context.training.getState();
  const before = was.history.pastSession(sessionId)?.report.decision;

  change();
  refreshAndSync(context);
  represcribeOpenSession(context);

  const is = context.training.getState();
  const after = is.history.pastSession(sessionId)?.report.decision;
  return {
    ...differencesBetween(was.coach, is.coach),
    isDeleted: after === undefined,
    decision: before && after && before !== after ? { before, after } : null,
  };
}

export function deleteSession(context: UserContext, sessionId: string): Consequences {
  return withConsequences(context, sessionId, () => saveDeletion(context.storage, sessionId));
}

/** Removing a session's last log deletes the session. */
function saveCorrection(
  { services, storage }: UserContext,
  sessionId: string,
  changes: LogChanges,
): void {
  const stored = readSession(storage, sessionId);
  const session = stored && withLogs(stored, changes);
  if (!session || isEmptySession(session)) saveDeletion(storage, sessionId);
  else saveEditedSession(storage, session, services.clock.now());
}

export function correctSession(
  context: UserContext,
  sessionId: string,
  changes: LogChanges,
): Consequences {
  return withConsequences(context, sessionId, () => saveCorrection(context, sessionId, changes));
}

/**
 * Gives a cardio log another date. The server never changes a completed session's own date, so the
 * log moves into a new session, which is not shared with any group.
 */
export function moveCardio(
  context: UserContext,
  sessionId: string,
  log: CardioLog,
  date: LocalDate,
): { newSessionId: string; consequences: Consequences } {
  // The copy comes first, so that a kill between the two writes loses nothing.
  const newSessionId = saveCardioSession(context, date, log);
  const left = readSession(context.storage, sessionId);
  if (left?.note && logsOf(left).length === 1) saveSessionNote(context, newSessionId, left.note);
  const consequences = correctSession(context, sessionId, { removedLogIds: [log.id] });
  return { newSessionId, consequences };
}
