import {
  apiErrors,
  ITEM_ERRORS,
  listPrograms,
  mergeDayUploads,
  mergeUploads,
  nextCursor,
  revealsRestore,
  REVISIONS_PER_PAGE,
  routes,
  saveBatch,
  saveSetsAsEdits,
  sizeOf,
  type ChangesPage,
  type ChangesQuery,
  type ItemErrors,
  type SessionUpload,
  type StoredSessions,
} from '@rung/contract';
import { logsOf, mergeChoices, type Choice } from '@rung/domain';
import { v4 as randomId } from 'uuid';
import { revokeOtherTokens, toUser } from './accounts';
import {
  rowsOf,
  saveRow,
  type HistoryTable,
  type MemoryDatabase,
  type StoredUser,
} from './database';
import { handle, handlePublic, type Handler } from './handler';

function saveChoices(db: MemoryDatabase, user: StoredUser, choices: Choice[]): ItemErrors<Choice> {
  const others = [...db.usersByEmail.values()].filter(other => other !== user);
  const errors: ItemErrors<Choice> = new Map();
  for (const choice of choices) {
    const stored = user.choices.get(choice.id)?.row;
    const merged = mergeChoices(stored ?? choice, choice);
    if (others.some(other => other.choices.has(choice.id))) errors.set(choice, ITEM_ERRORS.idTaken);
    else if (merged.at !== stored?.at) saveRow(user, user.choices, choice.id, merged);
  }
  return errors;
}

function saveChoice(db: MemoryDatabase, user: StoredUser, choice: Choice): void {
  if (saveChoices(db, user, [choice]).has(choice)) throw apiErrors.idTaken();
}

function ownersIn(db: MemoryDatabase): StoredSessions['owners'] {
  const owners: StoredSessions['owners'] = new Map();
  for (const user of db.usersByEmail.values()) {
    for (const session of rowsOf(user.sessions)) {
      const owner = { userId: user.id, sessionId: session.id };
      for (const { id } of [session, ...logsOf(session)]) owners.set(id, owner);
    }
  }
  return owners;
}

function saveSessions(
  db: MemoryDatabase,
  user: StoredUser,
  uploads: SessionUpload[],
  hasEditTimes: boolean,
): ItemErrors<SessionUpload> {
  const stored = {
    userId: user.id,
    sessions: new Map(rowsOf(user.sessions).map(session => [session.id, session])),
    deletedSessionIds: new Set(user.deletedSessionIds.keys()),
    removedLogIds: new Set<string>(),
    owners: ownersIn(db),
  };
  const { sessions, deletedSessionIds, errors } = mergeUploads(stored, uploads, {
    hasEditTimes,
    at: Date.now(),
  });

  for (const session of sessions) saveRow(user, user.sessions, session.id, session);
  for (const id of deletedSessionIds) {
    user.sessions.delete(id);
    saveRow(user, user.deletedSessionIds, id, id);
  }
  return errors;
}

function readPage(user: StoredUser, { after, openSessionId }: ChangesQuery): ChangesPage {
  const sizes = [...user.sessions.values(), ...user.choices.values()]
    .filter(({ revision }) => revision > after && revision <= after + REVISIONS_PER_PAGE)
    .map(({ revision, row }) => ({ revision, size: sizeOf(row) }));
  const cursor = nextCursor(after, user.revision, sizes);
  const pageOf = <Row>(table: HistoryTable<Row>): Row[] =>
    [...table.values()]
      .filter(({ revision }) => revision > after && revision <= cursor)
      .map(({ row }) => row);
  return {
    epoch: user.epoch,
    lastWriteId: user.writeIds.at(-1),
    serverTime: Date.now(),
    cursor,
    latest: user.revision,
    sessions: pageOf(user.sessions).filter(
      ({ id, endedAt }) => endedAt !== null || id === openSessionId,
    ),
    deletedSessionIds: pageOf(user.deletedSessionIds),
    choices: pageOf(user.choices),
    days: pageOf(user.days),
  };
}

export const historyHandlers: Handler[] = [
  handle(routes.listPrograms, listPrograms),

  handle(routes.updateMe, (input, { db, user }) => {
    const { id = randomId(), at = Date.now(), previousBellsKg, ...changes } = input;
    saveChoice(db, user, { kind: 'change_profile', id, at, changes, previousBellsKg });
    return toUser(user);
  }),

  handle(routes.enroll, (enrollment, { db, user }) => {
    saveChoice(db, user, { kind: 'start_program', ...enrollment });
    return {};
  }),

  handle(routes.uploadChoices, ({ choices }, { db, user }) =>
    saveBatch<Choice>(choices, valid => saveChoices(db, user, valid)),
  ),

  handle(routes.uploadSessions, ({ sessions, hasEditTimes }, { db, user }) =>
    saveBatch(sessions, valid => saveSessions(db, user, valid, hasEditTimes)),
  ),

  handle(routes.uploadSets, ({ sets }, { db, user }) =>
    saveBatch(sets, valid =>
      saveSetsAsEdits(valid, rowsOf(user.sessions), edits => saveSessions(db, user, edits, false)),
    ),
  ),

  handle(routes.uploadReadiness, ({ days, hasEditTimes }, { user }) =>
    saveBatch(days, valid => {
      const merged = mergeDayUploads(rowsOf(user.days), valid, { hasEditTimes, at: Date.now() });
      for (const day of merged) saveRow(user, user.days, day.date, day);
      return new Map();
    }),
  ),

  handlePublic(routes.checkAccount, ({ id }, { db }) => ({
    exists: [...db.usersByEmail.values()].some(user => user.id === id),
  })),

  handle(routes.downloadChanges, async (query, { db, user, token }) => {
    const wasRestored = await revealsRestore(query, {
      latest: user.revision,
      hasWrite: id => user.writeIds.includes(id),
    });
    const { epoch = user.epoch } = query;
    if (wasRestored && !user.restoredEpochs.has(epoch)) {
      user.restoredEpochs.add(epoch);
      user.epoch = randomId();
      revokeOtherTokens(db, user, token, 'backup_restored');
    }
    return readPage(user, query);
  }),
];
