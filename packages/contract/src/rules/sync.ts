import {
  blankDay,
  editFields,
  groupBy,
  LIMITS,
  mergeFields,
  withLogs,
  type Instant,
  type ReadinessDay,
  type Session,
} from '@rung/domain';
import { dequal } from 'dequal/lite';
import type { ItemErrors, SaveItems } from '../batch.ts';
import { ITEM_ERRORS } from '../errors.ts';
import { idsInUpload, type SessionEdit, type SessionUpload, type SetUpload } from '../sync.ts';

/** A download covers this many revisions, so it holds at most this many rows. */
const REVISIONS_PER_PAGE = 400;

export function nextCursor(after: number, latest: number): number {
  return Math.min(after + REVISIONS_PER_PAGE, latest);
}

/** What a server holds under the ids that one user's uploads name. */
export type StoredSessions = {
  userId: string;
  sessions: Map<string, Session>;
  deletedSessionIds: Set<string>;
  removedLogIds: Set<string>;
  /** Where each id of a session or a log is in use, by any user. */
  owners: Map<string, { userId: string; sessionId: string }>;
};

/** What a server must store for a batch of uploads. */
type MergedUploads = {
  sessions: Session[];
  deletedSessionIds: string[];
  removedLogIds: string[];
  errors: ItemErrors<SessionUpload>;
};

function usesTakenId({ userId, owners }: StoredSessions, upload: SessionUpload): boolean {
  return idsInUpload(upload).some(id => {
    const owner = owners.get(id);
    return owner !== undefined && (owner.userId !== userId || owner.sessionId !== upload.id);
  });
}

function hasTooManyLogs({ sets, cardio }: Session): boolean {
  return sets.length > LIMITS.setsInSession.max || cardio.length > LIMITS.cardioInSession.max;
}

function mergeEdit(stored: StoredSessions, edit: SessionEdit): Session {
  const { sets, cardio, removedLogIds, isDeleted: _, ...details } = edit;
  const before = stored.sessions.get(edit.id) ?? { ...details, sets: [], cardio: [] };
  // Once a session is completed, only its logs can change.
  const session = before.endedAt === null ? { ...before, ...details } : before;
  const isKept = ({ id }: { id: string }): boolean => !stored.removedLogIds.has(id);

  return withLogs(session, {
    sets: sets.filter(isKept),
    cardio: cardio.filter(isKept),
    removedLogIds,
  });
}

/** A deletion beats any edit, however late that arrives. Otherwise the last version of a log wins. */
export function mergeUploads(stored: StoredSessions, uploads: SessionUpload[]): MergedUploads {
  const merged: MergedUploads = {
    sessions: [],
    deletedSessionIds: [],
    removedLogIds: [],
    errors: new Map(),
  };

  for (const upload of uploads.filter(({ id }) => !stored.deletedSessionIds.has(id))) {
    if (usesTakenId(stored, upload)) {
      merged.errors.set(upload, ITEM_ERRORS.idTaken);
    } else if (upload.isDeleted) {
      merged.deletedSessionIds.push(upload.id);
    } else {
      const session = mergeEdit(stored, upload);
      if (hasTooManyLogs(session)) {
        merged.errors.set(upload, ITEM_ERRORS.sessionFull);
      } else {
        merged.sessions.push(session);
        merged.removedLogIds.push(...upload.removedLogIds);
      }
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
    if (session) edits.set(id, { ...session, sets: logs, cardio: [], removedLogIds: [] });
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

/** How a batch of uploads arrived. */
export type Arrival = { hasEditTimes: boolean; at: Instant };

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
