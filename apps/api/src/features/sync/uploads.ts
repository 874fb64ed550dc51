import {
  apiErrors,
  saveSetsAsEdits,
  type Arrival,
  type ItemErrors,
  type SessionUpload,
  type SetUpload,
} from '@rung/contract';
import type { Choice, ReadinessDay } from '@rung/domain';
import type { Database } from '../../database/connect.ts';
import type { Dependencies } from '../../dependencies.ts';
import { updateSharedCopies } from '../groups/shares.ts';
import { saveDays } from '../history/days.ts';
import { readSessionsById } from '../history/readSessions.ts';
import { inHistoryTransaction, type HistoryTransaction } from '../history/revisions.ts';
import { saveChoices } from '../history/saveChoices.ts';
import { saveSessions } from '../history/saveSessions.ts';
import { deleteVideosOfSessions, removeClipsOfSession } from '../videos/storage.ts';

export function uploadChoices(
  db: Database,
  userId: string,
  choices: Choice[],
): Promise<ItemErrors<Choice>> {
  return inHistoryTransaction(db, userId, history => saveChoices(history, choices));
}

/** For a choice that has a route of its own. */
export async function uploadChoice(db: Database, userId: string, choice: Choice): Promise<void> {
  const errors = await uploadChoices(db, userId, [choice]);
  if (errors.has(choice)) throw apiErrors.idTaken();
}

/** Saves sessions, and has their shared copies and their videos follow. */
async function saveWithDependants(
  history: HistoryTransaction,
  uploads: SessionUpload[],
): Promise<ItemErrors<SessionUpload>> {
  const { changedSessions, deletedSessionIds, errors } = await saveSessions(history, uploads);
  await updateSharedCopies(history.transaction, changedSessions);
  await deleteVideosOfSessions(history.transaction, history.userId, deletedSessionIds);
  return errors;
}

export async function uploadSessions(
  { db, settings }: Dependencies,
  userId: string,
  uploads: SessionUpload[],
): Promise<ItemErrors<SessionUpload>> {
  const errors = await inHistoryTransaction(db, userId, history =>
    saveWithDependants(history, uploads),
  );
  // Files cannot be rolled back, so they go after the commit.
  for (const { id, isDeleted } of uploads) {
    if (isDeleted) await removeClipsOfSession(settings.VIDEO_FOLDER, userId, id);
  }
  return errors;
}

export function uploadSets(
  db: Database,
  userId: string,
  sets: SetUpload[],
): Promise<ItemErrors<SetUpload>> {
  return inHistoryTransaction(db, userId, async history => {
    const sessionIds = sets.map(({ sessionId }) => sessionId);
    const stored = await readSessionsById(history.transaction, userId, sessionIds);
    return saveSetsAsEdits(sets, stored, edits => saveWithDependants(history, edits));
  });
}

export async function uploadDays(
  db: Database,
  userId: string,
  days: ReadinessDay[],
  arrival: Arrival,
): Promise<ItemErrors<ReadinessDay>> {
  await inHistoryTransaction(db, userId, history => saveDays(history, days, arrival));
  // A day is keyed by its user, so none can be refused.
  return new Map();
}
