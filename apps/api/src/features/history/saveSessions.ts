import { idsInUpload, mergeUploads, type ItemErrors, type SessionUpload } from '@rung/contract';
import { chunksOf, logsOf, type Session } from '@rung/domain';
import { and, eq } from 'drizzle-orm';
import { insertAll, ROWS_PER_INSERT } from '../../database/insertAll.ts';
import { isAmong } from '../../database/isAmong.ts';
import { readStoredSessions } from './readStoredSessions.ts';
import type { HistoryTransaction } from './revisions.ts';
import { cardioLogs, deletedSessions, removedLogs, sessions, setLogs } from './tables.ts';

type SavedSessions = {
  /** Those that were stored before, as they now stand. */
  changedSessions: Session[];
  deletedSessionIds: string[];
  errors: ItemErrors<SessionUpload>;
};

function toRow(session: Session, userId: string, revision: number): typeof sessions.$inferSelect {
  const { plan, sets: _sets, cardio: _cardio, ...details } = session;
  const planColumns = plan ?? { programId: null, dayIndex: null, enrollmentId: null };
  return { ...details, ...planColumns, userId, revision };
}

async function insertSessions(
  { transaction, userId, nextRevision }: HistoryTransaction,
  added: Session[],
): Promise<void> {
  const rows = added.map(session => toRow(session, userId, nextRevision()));
  await insertAll(transaction, sessions, rows);
}

async function updateSessions(
  { transaction, userId, nextRevision }: HistoryTransaction,
  changed: Session[],
): Promise<void> {
  for (const session of changed) {
    await transaction
      .update(sessions)
      .set(toRow(session, userId, nextRevision()))
      .where(eq(sessions.id, session.id));
  }
}

async function deleteLogs(
  { transaction, userId }: HistoryTransaction,
  ids: string[],
): Promise<void> {
  if (ids.length === 0) return;
  for (const table of [setLogs, cardioLogs]) {
    await transaction.delete(table).where(and(eq(table.userId, userId), isAmong(table.id, ids)));
  }
}

/** Inserts those of the sessions' logs that have one of the ids. */
async function insertLogs(
  { transaction, userId }: HistoryTransaction,
  merged: Session[],
  ids: Set<string>,
): Promise<void> {
  const setRows = merged.flatMap(({ id: sessionId, sets }) =>
    sets.filter(({ id }) => ids.has(id)).map(set => ({ sessionId, userId, ...set })),
  );
  await insertAll(transaction, setLogs, setRows);

  const cardioRows = merged.flatMap(({ id: sessionId, cardio }) =>
    cardio.filter(({ id }) => ids.has(id)).map(log => ({ sessionId, userId, ...log })),
  );
  await insertAll(transaction, cardioLogs, cardioRows);
}

async function removeLogsForGood(history: HistoryTransaction, ids: string[]): Promise<void> {
  await deleteLogs(history, ids);
  const tombstones = ids.map(id => ({ userId: history.userId, id }));
  for (const rows of chunksOf(tombstones, ROWS_PER_INSERT)) {
    await history.transaction.insert(removedLogs).values(rows).onConflictDoNothing();
  }
}

async function deleteSessions(
  { transaction, userId, nextRevision }: HistoryTransaction,
  ids: string[],
): Promise<void> {
  for (const id of ids) {
    const [deleted] = await transaction
      .delete(sessions)
      .where(and(eq(sessions.userId, userId), eq(sessions.id, id)))
      .returning({ at: sessions.at });
    await transaction
      .insert(deletedSessions)
      .values({ userId, id, revision: nextRevision(), at: deleted?.at });
  }
}

export async function saveSessions(
  history: HistoryTransaction,
  uploads: SessionUpload[],
): Promise<SavedSessions> {
  const stored = await readStoredSessions(history.transaction, history.userId, uploads);
  const {
    sessions: merged,
    deletedSessionIds,
    removedLogIds,
    errors,
  } = mergeUploads(stored, uploads);

  const addedSessions = merged.filter(({ id }) => !stored.sessions.has(id));
  const changedSessions = merged.filter(({ id }) => stored.sessions.has(id));
  await insertSessions(history, addedSessions);
  await updateSessions(history, changedSessions);

  // Only the logs that were sent are written. Each takes the place of its stored version.
  const sentIds = new Set(uploads.flatMap(idsInUpload));
  const replacedIds = changedSessions
    .flatMap(logsOf)
    .map(({ id }) => id)
    .filter(id => sentIds.has(id));
  await deleteLogs(history, replacedIds);
  await insertLogs(history, merged, sentIds);

  await removeLogsForGood(history, removedLogIds);
  await deleteSessions(history, deletedSessionIds);
  return { changedSessions, deletedSessionIds, errors };
}
