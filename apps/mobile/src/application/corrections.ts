import {
  differencesBetween,
  isEmptySession,
  withLogs,
  type Decision,
  type Differences,
  type LogChanges,
} from '@rung/domain';
import { saveDeletion, readSession, saveEditedSession } from '@/data/local/rows';
import type { UserContext } from './context';
import { refreshAndSync } from './refresh';
import { discardIfUntouched } from './session/finish';
import { idsIn } from './session/open';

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
  discardIfUntouched(context);
  const was = context.training.getState();
  const before = was.history.pastSession(sessionId)?.report.decision;

  change();
  refreshAndSync(context);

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
export function correctSession(
  context: UserContext,
  sessionId: string,
  changes: LogChanges,
): Consequences {
  return withConsequences(context, sessionId, () => {
    const stored = readSession(context.storage, sessionId);
    const session = stored && withLogs(stored, changes);
    if (session && !isEmptySession(session))
      saveEditedSession(context.storage, session, idsIn(changes));
    else saveDeletion(context.storage, sessionId);
  });
}
