import {
  apiErrors,
  ITEM_ERRORS,
  listPrograms,
  mergeDayUploads,
  mergeUploads,
  nextCursor,
  routes,
  saveBatch,
  saveSetsAsEdits,
  type ItemErrors,
  type SessionUpload,
  type StoredSessions,
} from '@rung/contract';
import { logsOf, type Choice } from '@rung/domain';
import { v4 as randomId } from 'uuid';
import { toUser } from './accounts';
import {
  rowsOf,
  saveRow,
  type HistoryTable,
  type MemoryDatabase,
  type StoredUser,
} from './database';
import { handle, type Handler } from './handler';

function saveChoices(db: MemoryDatabase, user: StoredUser, choices: Choice[]): ItemErrors<Choice> {
  const others = [...db.usersByEmail.values()].filter(other => other !== user);
  const errors: ItemErrors<Choice> = new Map();
  for (const choice of choices) {
    if (others.some(other => other.choices.has(choice.id))) errors.set(choice, ITEM_ERRORS.idTaken);
    else if (!user.choices.has(choice.id)) saveRow(user, user.choices, choice.id, choice);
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
): ItemErrors<SessionUpload> {
  const stored = {
    userId: user.id,
    sessions: new Map(rowsOf(user.sessions).map(session => [session.id, session])),
    deletedSessionIds: new Set(user.deletedSessionIds.keys()),
    removedLogIds: user.removedLogIds,
    owners: ownersIn(db),
  };
  const { sessions, deletedSessionIds, removedLogIds, errors } = mergeUploads(stored, uploads);

  for (const session of sessions) saveRow(user, user.sessions, session.id, session);
  for (const id of removedLogIds) user.removedLogIds.add(id);
  for (const id of deletedSessionIds) {
    user.sessions.delete(id);
    saveRow(user, user.deletedSessionIds, id, id);
  }
  return errors;
}

export const historyHandlers: Handler[] = [
  handle(routes.listPrograms, listPrograms),

  handle(routes.updateMe, ({ id = randomId(), at = Date.now(), ...changes }, { db, user }) => {
    saveChoice(db, user, { kind: 'change_profile', id, at, changes });
    return toUser(user);
  }),

  handle(routes.enroll, (enrollment, { db, user }) => {
    saveChoice(db, user, { kind: 'start_program', ...enrollment });
    return {};
  }),

  handle(routes.uploadChoices, ({ choices }, { db, user }) =>
    saveBatch<Choice>(choices, valid => saveChoices(db, user, valid)),
  ),

  handle(routes.uploadSessions, ({ sessions }, { db, user }) =>
    saveBatch(sessions, valid => saveSessions(db, user, valid)),
  ),

  handle(routes.uploadSets, ({ sets }, { db, user }) =>
    saveBatch(sets, valid =>
      saveSetsAsEdits(valid, rowsOf(user.sessions), edits => saveSessions(db, user, edits)),
    ),
  ),

  handle(routes.uploadReadiness, ({ days, hasEditTimes }, { user }) =>
    saveBatch(days, valid => {
      const merged = mergeDayUploads(rowsOf(user.days), valid, { hasEditTimes, at: Date.now() });
      for (const day of merged) saveRow(user, user.days, day.date, day);
      return new Map();
    }),
  ),

  handle(routes.downloadChanges, ({ after }, { user }) => {
    const cursor = nextCursor(after, user.revision);
    const pageOf = <Row>(table: HistoryTable<Row>): Row[] =>
      [...table.values()]
        .filter(({ revision }) => revision > after && revision <= cursor)
        .map(({ row }) => row);
    return {
      epoch: user.epoch,
      cursor,
      latest: user.revision,
      sessions: pageOf(user.sessions).filter(({ endedAt }) => endedAt !== null),
      deletedSessionIds: pageOf(user.deletedSessionIds),
      choices: pageOf(user.choices),
      days: pageOf(user.days),
    };
  }),
];
