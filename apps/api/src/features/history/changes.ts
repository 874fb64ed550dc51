import { REVISIONS_PER_PAGE, type ChangesPage } from '@rung/contract';
import { and, isNotNull } from 'drizzle-orm';
import type { Queries } from '../../database/connect.ts';
import { getUser } from '../accounts/users.ts';
import { readChoices } from './choices.ts';
import { readDays } from './days.ts';
import { readSessions } from './readSessions.ts';
import { inSpan } from './revisions.ts';
import { deletedSessions, readinessDays, sessions } from './tables.ts';

/** Needs no transaction: a row written meanwhile takes a later revision, and comes in a later page. */
export async function readChanges(
  db: Queries,
  userId: string,
  after: number,
): Promise<ChangesPage> {
  const { epoch, revision: latest } = await getUser(db, userId);
  const cursor = Math.min(after + REVISIONS_PER_PAGE, latest);
  if (cursor <= after)
    return { epoch, cursor, latest, sessions: [], deletedSessionIds: [], choices: [], days: [] };

  const span = { userId, after, upTo: cursor };
  const deleted = await db
    .select({ id: deletedSessions.id })
    .from(deletedSessions)
    .where(inSpan(deletedSessions, span));
  return {
    epoch,
    cursor,
    latest,
    sessions: await readSessions(db, and(inSpan(sessions, span), isNotNull(sessions.endedAt))),
    deletedSessionIds: deleted.map(({ id }) => id),
    choices: await readChoices(db, span),
    days: await readDays(db, inSpan(readinessDays, span)),
  };
}
