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
import { discardReplay } from '../coach/storedReplay.ts';
import { updateSharedCopies } from '../groups/shares.ts';
import { saveDays } from '../history/days.ts';
import { readSessionsById } from '../history/readSessions.ts';
import { inHistoryTransaction, type HistoryTransaction } from '../history/revisions.ts';
import { saveChoices } from '../history/saveChoices.ts';
import { saveSessions, type SavedSessions } from '../history/saveSessions.ts';
import { deleteVideosOfSessions, removeClipsOfSession } from '../videos/storage.ts';

export function uploadChoices(
  db: Database,
  userId: string,
  choices: Choice[],
): Promise<ItemErrors<Choice>> {
  return inHistoryTransaction(db, userId, async history => {
    const { hasMoved, errors } = await saveChoices(history, choices);
    if (hasMoved) await discardReplay(history.transaction, userId);
    return errors;
  });
}

/** For a choice that has a route of its own. */
export async function uploadChoice(db: Database, userId: string, choice: Choice): Promise<void> {
  const errors = await uploadChoices(db, userId, [choice]);
  if (errors.has(choice)) throw apiErrors.idTaken();
}

/** Saves sessions, and has their shared copies, their videos and the stored replay follow. */
async function saveWithDependants(
  history: HistoryTransaction,
  uploads: SessionUpload[],
  arrival: Arrival,
): Promise<SavedSessions> {
  const { transaction, userId } = history;
  const saved = await saveSessions(history, uploads, arrival);
  await updateSharedCopies(transaction, saved.changedSessions);
  await deleteVideosOfSessions(transaction, userId, saved.deletedSessionIds);
  if (saved.hasMoved) await discardReplay(transaction, userId);
  return saved;
}

export async function uploadSessions(
  { db, settings }: Dependencies,
  userId: string,
  uploads: SessionUpload[],
  arrival: Arrival,
): Promise<ItemErrors<SessionUpload>> {
  const { deletedSessionIds, errors } = await inHistoryTransaction(db, userId, history =>
    saveWithDependants(history, uploads, arrival),
  );
  // Files cannot be rolled back, so they go after the commit.
  for (const id of deletedSessionIds) await removeClipsOfSession(settings.VIDEO_FOLDER, userId, id);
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
    return saveSetsAsEdits(sets, stored, async edits => {
      const arrival = { hasEditTimes: false, at: Date.now() };
      return (await saveWithDependants(history, edits, arrival)).errors;
    });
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
