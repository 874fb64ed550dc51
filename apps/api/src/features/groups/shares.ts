import { sharedViewOf } from '@rung/domain';
import { eq, inArray } from 'drizzle-orm';
import type { Queries } from '../../database/connect.ts';
import { isAmong } from '../../database/isAmong.ts';
import { readSessions } from '../history/readSessions.ts';
import { sessions } from '../history/tables.ts';
import { sharedSessions } from './tables.ts';

/** Brings the shared copies of these sessions up to date after a correction. */
export async function refreshShares(db: Queries, sessionIds: string[]): Promise<void> {
  if (sessionIds.length === 0) return;
  const sharedIds = db
    .select({ id: sharedSessions.sessionId })
    .from(sharedSessions)
    .where(isAmong(sharedSessions.sessionId, sessionIds));
  for (const session of await readSessions(db, inArray(sessions.id, sharedIds))) {
    await db
      .update(sharedSessions)
      .set(sharedViewOf(session))
      .where(eq(sharedSessions.sessionId, session.id));
  }
}
