import {
  blankDay,
  editFields,
  editSession,
  groupBy,
  isEmptySession,
  LIMITS,
  mergeFields,
  mergeSessions,
  withLogs,
  type Instant,
  type ReadinessDay,
  type Session,
} from '@rung/domain';
import { dequal } from 'dequal/lite';
import type { ItemErrors, SaveItems } from '../batch.ts';
import { ApiError, ITEM_ERRORS } from '../errors.ts';
import { idsInUpload, type SessionEdit, type SessionUpload, type SetUpload } from '../sync.ts';
import { sizeOf } from './downloads.ts';

/** In characters of JSON. The most sets that a session can have take half of this. */
export const LARGEST_SESSION = 500_000;

/** How a batch of uploads arrived. */
export type Arrival = { hasEditTimes: boolean; at: Instant };

/** What a server holds under the ids that one user's uploads name. */
export type StoredSessions = {
  userId: string;
  sessions: Map<string, Session>;
  deletedSessionIds: Set<string>;
  /** Removed under the first release, whose sessions did not list them. */
  removedLogIds: Set<string>;
  /** Where each id of a session or a log is in use, by any user. */
  owners: Map<string, { userId: string; sessionId: string }>;
};

/** What a server must store for a batch of uploads. A repeat gives nothing. */
type MergedUploads = {
  sessions: Session[];
  deletedSessionIds: string[];
  errors: ItemErrors<SessionUpload>;
};

function usesTakenId({ userId, owners }: StoredSessions, upload: SessionUpload): boolean {
  return idsInUpload(upload).some(id => {
    const owner = owners.get(id);
    return owner !== undefined && (owner.userId !== userId || owner.sessionId !== upload.id);
  });
}

function hasTooManyLogs({ sets, cardio, removedLogIds = [] }: Session): boolean {
  return (
    Math.max(sets.length, removedLogIds.length) > LIMITS.setsInSession.max ||
    cardio.length > LIMITS.cardioInSession.max
  );
}

/** For the app, so that it never stores a session that could not be uploaded. */
export function requireRoomForLogs(session: Session): void {
  if (hasTooManyLogs(session)) throw new ApiError(422, ITEM_ERRORS.sessionFull);
}

function faultIn(session: Session): string | null {
  const { startedAt, endedAt } = session;
  if (endedAt !== null && endedAt < startedAt) return 'A session cannot end before it starts.';
  const isFull = hasTooManyLogs(session) || sizeOf(session) > LARGEST_SESSION;
  return isFull ? ITEM_ERRORS.sessionFull : null;
}

/** Two phones can each remove a different log, and between them leave none. */
function isEmptied(session: Session): boolean {
  return session.endedAt !== null && session.removedLogIds !== undefined && isEmptySession(session);
}

function mergeEdit(stored: StoredSessions, edit: SessionEdit, arrival: Arrival): Session {
  const { isDeleted: _, removedLogIds = [], ...session } = edit;
  const removedEarlier = idsInUpload(edit).filter(id => stored.removedLogIds.has(id));
  const sent = withLogs(session, { removedLogIds: [...removedLogIds, ...removedEarlier] });

  const before = stored.sessions.get(edit.id);
  if (!before) return sent;
  if (arrival.hasEditTimes || before.endedAt === null) return mergeSessions(before, sent);

  // The first release sends the logs that it changed, with its own old copy of everything else.
  const logs = { sets: sent.sets, cardio: sent.cardio, removedLogIds: sent.removedLogIds };
  return editSession(before, { ...before, ...logs }, arrival.at);
}

/** A deletion beats any edit, however late that arrives. */
export function mergeUploads(
  stored: StoredSessions,
  uploads: SessionUpload[],
  arrival: Arrival,
): MergedUploads {
  const merged: MergedUploads = { sessions: [], deletedSessionIds: [], errors: new Map() };
  for (const upload of uploads.filter(({ id }) => !stored.deletedSessionIds.has(id))) {
    if (usesTakenId(stored, upload)) {
      merged.errors.set(upload, ITEM_ERRORS.idTaken);
    } else if (upload.isDeleted) {
      merged.deletedSessionIds.push(upload.id);
    } else {
      const session = mergeEdit(stored, upload, arrival);
      const fault = faultIn(session);
      if (fault) merged.errors.set(upload, fault);
      else if (isEmptied(session)) merged.deletedSessionIds.push(upload.id);
      else if (!dequal(session, stored.sessions.get(upload.id))) merged.sessions.push(session);
    }
  }
  return merged;
}

/** Saves sets that were sent by themselves, as edits of the stored sessions that they name. */
export async function saveSetsAsEdits(
  sets: SetUpload[],
  storedSessions: Session[],
  saveEdits: SaveItems<SessionUpload>,
): Promise<ItemErrors<SetUpload>> {
  const edits = new Map<string, SessionEdit>();
  for (const [id, ofSession] of groupBy(sets, set => set.sessionId)) {
    const session = storedSessions.find(stored => stored.id === id);
    const logs = ofSession.map(({ sessionId: _, ...log }) => log);
    if (session) edits.set(id, { ...session, sets: logs, cardio: [] });
  }
  const editErrors = await saveEdits([...edits.values()]);

  const errors: ItemErrors<SetUpload> = new Map();
  for (const set of sets) {
    const edit = edits.get(set.sessionId);
    const error = edit ? editErrors.get(edit) : ITEM_ERRORS.unknownSession;
    if (error) errors.set(set, error);
  }
  return errors;
}

/** The days that a server must store for a batch of uploads. A repeat gives none. */
export function mergeDayUploads(
  storedDays: ReadinessDay[],
  uploads: ReadinessDay[],
  { hasEditTimes, at }: Arrival,
): ReadinessDay[] {
  return uploads.flatMap(upload => {
    const stored = storedDays.find(({ date }) => date === upload.date);
    const merged = hasEditTimes
      ? mergeFields(stored ?? upload, upload)
      : editFields(stored ?? blankDay(upload.date), upload, at);
    return dequal(merged, stored) ? [] : merged;
  });
}
