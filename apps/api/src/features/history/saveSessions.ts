import {
  mergeUploads,
  sizeOf,
  type Arrival,
  type ItemErrors,
  type SessionUpload,
} from '@rung/contract';
import { logsOf, type Session } from '@rung/domain';
import { dequal } from 'dequal/lite';
import { and, eq } from 'drizzle-orm';
import { insertAll } from '../../database/insertAll.ts';
import { isAmong } from '../../database/isAmong.ts';
import { readStoredSessions } from './readStoredSessions.ts';
import type { HistoryTransaction } from './revisions.ts';
import { insertSets } from './sets.ts';
import { cardioLogs, deletedSessions, sessions, setLogs } from './tables.ts';

export type SavedSessions = {
  /** Those that were stored before, as they now stand. */
  changedSessions: Session[];
  deletedSessionIds: string[];
  /** Whether a finished session has left its place in the history. */
  hasMoved: boolean;
  errors: ItemErrors<SessionUpload>;
};

function toRow(session: Session, userId: string, revision: number): typeof sessions.$inferInsert {
  const { plan, sets: _sets, cardio: _cardio, ...details } = session;
  const planColumns = plan ?? { programId: null, dayIndex: null, enrollmentId: null };
  return { ...details, ...planColumns, userId, revision, size: sizeOf(session) };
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

function unchangedLogIds(before: Session[], after: Session[]): Set<string> {
  const logsBefore = new Map(before.flatMap(logsOf).map(log => [log.id, log]));
  const unchanged = after.flatMap(logsOf).filter(log => dequal(log, logsBefore.get(log.id)));
  return new Set(unchanged.map(({ id }) => id));
}

async function insertLogs(
  { transaction, userId }: HistoryTransaction,
  merged: Session[],
  isChanged: (log: { id: string }) => boolean,
): Promise<void> {
  const setRows = merged.flatMap(({ id: sessionId, sets }) =>
    sets.filter(isChanged).map(set => ({ sessionId, ...set })),
  );
  await insertSets(transaction, userId, setRows);

  const cardioRows = merged.flatMap(({ id: sessionId, cardio }) =>
    cardio.filter(isChanged).map(log => ({ sessionId, userId, ...log })),
  );
  await insertAll(transaction, cardioLogs, cardioRows);
}

async function deleteSessions(
  { transaction, userId, nextRevision }: HistoryTransaction,
  ids: string[],
): Promise<void> {
  if (ids.length === 0) return;
  const deleted = await transaction
    .delete(sessions)
    .where(and(eq(sessions.userId, userId), isAmong(sessions.id, ids)))
    .returning({ id: sessions.id, at: sessions.at });
  const rows = ids.map(id => ({
    userId,
    id,
    revision: nextRevision(),
    at: deleted.find(session => session.id === id)?.at,
  }));
  await insertAll(transaction, deletedSessions, rows);
}

export async function saveSessions(
  history: HistoryTransaction,
  uploads: SessionUpload[],
  arrival: Arrival,
): Promise<SavedSessions> {
  const stored = await readStoredSessions(history.transaction, history.userId, uploads);
  const { sessions: merged, deletedSessionIds, errors } = mergeUploads(stored, uploads, arrival);

  const addedSessions = merged.filter(({ id }) => !stored.sessions.has(id));
  const changedSessions = merged.filter(({ id }) => stored.sessions.has(id));
  await insertSessions(history, addedSessions);
  await updateSessions(history, changedSessions);

  const replaced = changedSessions.flatMap(({ id }) => stored.sessions.get(id) ?? []);
  const unchangedIds = unchangedLogIds(replaced, changedSessions);
  const isChanged = ({ id }: { id: string }): boolean => !unchangedIds.has(id);
  const outdatedLogs = replaced.flatMap(logsOf).filter(isChanged);
  await deleteLogs(
    history,
    outdatedLogs.map(({ id }) => id),
  );
  await insertLogs(history, merged, isChanged);

  await deleteSessions(history, deletedSessionIds);
  const hasMoved = changedSessions.some(({ id, at, endedAt }) => {
    const before = stored.sessions.get(id);
    return before && before.endedAt !== null && (at !== before.at || endedAt === null);
  });
  return { changedSessions, deletedSessionIds, hasMoved, errors };
}
