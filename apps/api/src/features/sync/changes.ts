import { nextCursor, type ChangesPage } from '@rung/contract';
import type { Queryable } from '../../database/connect.ts';
import { getUser } from '../accounts/users.ts';
import { readDays } from '../history/days.ts';
import { readChoices } from '../history/readChoices.ts';
import { readCompletedSessions, readDeletedSessionIds } from '../history/readSessions.ts';
import { inRevisionRange } from '../history/revisions.ts';
import { deletedSessions, readinessDays, sessions } from '../history/tables.ts';

/** Needs no transaction: a row written meanwhile takes a later revision, and comes in a later page. */
export async function readChanges(
  db: Queryable,
  userId: string,
  after: number,
): Promise<ChangesPage> {
  const { epoch, revision: latest } = await getUser(db, userId);
  const cursor = nextCursor(after, latest);
  if (cursor <= after) {
    return { epoch, cursor, latest, sessions: [], deletedSessionIds: [], choices: [], days: [] };
  }

  const range = { userId, after, upTo: cursor };
  return {
    epoch,
    cursor,
    latest,
    sessions: await readCompletedSessions(db, inRevisionRange(sessions, range)),
    deletedSessionIds: await readDeletedSessionIds(db, inRevisionRange(deletedSessions, range)),
    choices: await readChoices(db, table => inRevisionRange(table, range)),
    days: await readDays(db, inRevisionRange(readinessDays, range)),
  };
}
