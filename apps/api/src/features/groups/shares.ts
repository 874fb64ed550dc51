import { sharedViewOf, type Session } from '@rung/domain';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../../database/connect.ts';
import { sharedSessions } from './tables.ts';

/** Brings the copies that groups see up to date after a correction. */
export async function updateSharedCopies(
  transaction: Transaction,
  sessions: Session[],
): Promise<void> {
  for (const session of sessions) {
    await transaction
      .update(sharedSessions)
      .set({ date: session.date, ...sharedViewOf(session) })
      .where(eq(sharedSessions.sessionId, session.id));
  }
}
