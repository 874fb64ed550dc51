import {
  nextCursor,
  revealsRestore,
  REVISIONS_PER_PAGE,
  type ChangesPage,
  type ChangesQuery,
} from '@rung/contract';
import { and, eq, isNotNull, or } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import type { Database, Queryable } from '../../database/connect.ts';
import type { Caller } from '../../http/router.ts';
import { getUser, type UserRow } from '../accounts/users.ts';
import { readDays } from '../history/days.ts';
import { CHOICE_SIZE, readChoices } from '../history/readChoices.ts';
import { readDeletedSessionIds, readSessions } from '../history/readSessions.ts';
import { findLastWriteId, hasWrite, inRevisionRange } from '../history/revisions.ts';
import { choices, deletedSessions, readinessDays, sessions } from '../history/tables.ts';
import { recordRestore } from './restores.ts';

/** Needs no transaction: a row written meanwhile takes a later revision, and comes in a later page. */
async function readPage(
  db: Queryable,
  { id: userId, epoch, revision: latest }: UserRow,
  { after, openSessionId }: ChangesQuery,
): Promise<ChangesPage> {
  const lastWriteId = await findLastWriteId(db, userId);
  const state = { epoch, latest, lastWriteId, serverTime: Date.now() };
  if (after >= latest) {
    return { ...state, cursor: latest, sessions: [], deletedSessionIds: [], choices: [], days: [] };
  }

  const widest = { userId, after, upTo: after + REVISIONS_PER_PAGE };
  const sizes = await unionAll(
    db
      .select({ revision: sessions.revision, size: sessions.size })
      .from(sessions)
      .where(inRevisionRange(sessions, widest)),
    db
      .select({ revision: choices.revision, size: CHOICE_SIZE })
      .from(choices)
      .where(inRevisionRange(choices, widest)),
  );
  const range = { ...widest, upTo: nextCursor(after, latest, sizes) };
  const isWanted = or(
    isNotNull(sessions.endedAt),
    openSessionId ? eq(sessions.id, openSessionId) : undefined,
  );
  return {
    ...state,
    cursor: range.upTo,
    sessions: await readSessions(db, and(inRevisionRange(sessions, range), isWanted)),
    deletedSessionIds: await readDeletedSessionIds(db, inRevisionRange(deletedSessions, range)),
    choices: await readChoices(db, table => inRevisionRange(table, range)),
    days: await readDays(db, inRevisionRange(readinessDays, range)),
  };
}

export async function downloadChanges(
  db: Database,
  caller: Caller,
  query: ChangesQuery,
): Promise<ChangesPage> {
  const user = await getUser(db, caller.userId);
  const wasRestored = await revealsRestore(query, {
    latest: user.revision,
    hasWrite: id => hasWrite(db, user.id, id),
  });
  if (!wasRestored) return readPage(db, user, query);

  await recordRestore(db, caller, query.epoch);
  return readPage(db, await getUser(db, user.id), query);
}
