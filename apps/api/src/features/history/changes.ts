import { REVISIONS_PER_PAGE, type ChangesPage } from '@rung/contract';
import type { Queries } from '../../database/connect.ts';
import { getUser } from '../accounts/users.ts';
import { readChoices } from './readChoices.ts';
import { readDaysIn } from './days.ts';
import { readCompletedSessions, readDeletedSessionIds } from './readSessions.ts';

/** Needs no transaction: a row written meanwhile takes a later revision, and comes in a later page. */
export async function readChanges(
  db: Queries,
  userId: string,
  after: number,
): Promise<ChangesPage> {
  const { epoch, revision: latest } = await getUser(db, userId);
  const cursor = Math.min(after + REVISIONS_PER_PAGE, latest);
  if (cursor <= after) {
    return { epoch, cursor, latest, sessions: [], deletedSessionIds: [], choices: [], days: [] };
  }

  const span = { userId, after, upTo: cursor };
  return {
    epoch,
    cursor,
    latest,
    sessions: await readCompletedSessions(db, span),
    deletedSessionIds: await readDeletedSessionIds(db, span),
    choices: await readChoices(db, span),
    days: await readDaysIn(db, span),
  };
}
