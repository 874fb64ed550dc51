import { idsInUpload, ITEM_ERRORS, type SessionEdit, type SessionUpload } from '@rung/contract';
import { groupBy, LIMITS } from '@rung/domain';
import { and, eq } from 'drizzle-orm';
import { isAmong } from '../../database/isAmong.ts';
import { upserter } from '../../database/upserter.ts';
import { refreshShares } from '../groups/shares.ts';
import { videos } from '../videos/tables.ts';
import { findKnownIds, type Known } from './knownIds.ts';
import type { Writer } from './revisions.ts';
import { cardioLogs, deletedSessions, removedLogs, sessions, setLogs } from './tables.ts';

const upsertRemovedLogs = upserter(removedLogs, { key: [removedLogs.userId, removedLogs.id] });
const upsertDeletedSessions = upserter(deletedSessions, {
  key: [deletedSessions.userId, deletedSessions.id],
});
const upsertSessions = upserter(sessions, { key: [sessions.id], owner: sessions.userId });
const upsertSetLogs = upserter(setLogs, { key: [setLogs.id], owner: setLogs.userId });
const upsertCardioLogs = upserter(cardioLogs, { key: [cardioLogs.id], owner: cardioLogs.userId });

function isTaken(upload: SessionUpload, userId: string, known: Map<string, Known>): boolean {
  return idsInUpload(upload).some(id => {
    const holder = known.get(id);
    return (
      holder &&
      holder.kind !== 'tombstone' &&
      (holder.userId !== userId || holder.sessionId !== upload.id)
    );
  });
}

function isOverfull({ sets, cardio, removedLogIds }: SessionEdit, stored: Known[]): boolean {
  const countOf = (kind: Known['kind'], sent: { id: string }[]): number => {
    const ids = new Set([...stored.filter(log => log.kind === kind), ...sent].map(({ id }) => id));
    removedLogIds.forEach(id => ids.delete(id));
    return ids.size;
  };
  return (
    countOf('set', sets) > LIMITS.setsInSession.max ||
    countOf('cardio', cardio) > LIMITS.cardioInSession.max
  );
}

async function removeLogs({ transaction, userId }: Writer, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  await upsertRemovedLogs(
    transaction,
    [...new Set(ids)].map(id => ({ userId, id })),
  );
  for (const table of [setLogs, cardioLogs]) {
    await transaction.delete(table).where(and(eq(table.userId, userId), isAmong(table.id, ids)));
  }
}

async function deleteSessions(
  { transaction, userId, nextRevision }: Writer,
  ids: string[],
): Promise<void> {
  if (ids.length === 0) return;
  await transaction
    .delete(videos)
    .where(and(eq(videos.userId, userId), isAmong(videos.sessionId, ids)));
  const deleted = await transaction
    .delete(sessions)
    .where(and(eq(sessions.userId, userId), isAmong(sessions.id, ids)))
    .returning({ id: sessions.id, at: sessions.at });
  const tombstones = ids.map(id => ({
    userId,
    id,
    revision: nextRevision(),
    at: deleted.find(session => session.id === id)?.at ?? null,
  }));
  await upsertDeletedSessions(transaction, tombstones);
}

async function applyEdits(
  writer: Writer,
  edits: SessionEdit[],
  known: Map<string, Known>,
): Promise<void> {
  const { transaction, userId, nextRevision } = writer;
  const isCompleted = ({ id }: SessionEdit): boolean => known.get(id)?.kind === 'completed_session';
  const logRows = <Log extends { id: string }>(
    logsIn: (edit: SessionEdit) => Log[],
  ): (Log & { sessionId: string; userId: string })[] =>
    edits.flatMap(edit =>
      logsIn(edit)
        .filter(({ id }) => known.get(id)?.kind !== 'tombstone')
        .map(log => ({ sessionId: edit.id, userId, ...log })),
    );

  // Once a session is completed, only its logs can change.
  for (const { id } of edits.filter(isCompleted)) {
    await transaction.update(sessions).set({ revision: nextRevision() }).where(eq(sessions.id, id));
  }
  const headers = edits
    .filter(edit => !isCompleted(edit))
    .map(({ plan, sets: _sets, cardio: _cardio, ...header }) => ({
      ...header,
      ...(plan ?? { programId: null, dayIndex: null, enrollmentId: null }),
      userId,
      revision: nextRevision(),
    }));
  await upsertSessions(transaction, headers);
  await upsertSetLogs(
    transaction,
    logRows(({ sets }) => sets),
  );
  await upsertCardioLogs(
    transaction,
    logRows(({ cardio }) => cardio),
  );
  await removeLogs(
    writer,
    edits.flatMap(({ removedLogIds }) => removedLogIds),
  );
  await refreshShares(
    transaction,
    edits.filter(isCompleted).map(({ id }) => id),
  );
}

/** Returns the uploads that were refused, with the reason for each. */
export async function saveSessions(
  writer: Writer,
  uploads: SessionUpload[],
): Promise<Map<SessionUpload, string>> {
  const found = await findKnownIds(writer, uploads);
  const known = new Map(found.map(row => [row.id, row]));
  const bySession = groupBy(found, row => row.sessionId);

  const refused = new Map<SessionUpload, string>();
  for (const upload of uploads) {
    if (isTaken(upload, writer.userId, known)) {
      refused.set(upload, ITEM_ERRORS.idTaken);
    } else if (!upload.isDeleted && isOverfull(upload, bySession.get(upload.id) ?? [])) {
      refused.set(upload, ITEM_ERRORS.sessionFull);
    }
  }

  const accepted = uploads.filter(
    upload => !refused.has(upload) && known.get(upload.id)?.kind !== 'tombstone',
  );
  await applyEdits(
    writer,
    accepted.flatMap(upload => (upload.isDeleted ? [] : [upload])),
    known,
  );
  await deleteSessions(
    writer,
    accepted.flatMap(upload => (upload.isDeleted ? [upload.id] : [])),
  );
  return refused;
}
