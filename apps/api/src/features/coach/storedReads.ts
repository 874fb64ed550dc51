import { accessToRead, apiErrors, fingerprintOf, type ReadRequest } from '@rung/contract';
import { and, eq, inArray, isNull } from 'drizzle-orm';
import type { Queryable, Transaction } from '../../database/connect.ts';

import { sha256 } from '../../sha256.ts';
import { users } from '../accounts/tables.ts';
import { lockUser } from '../accounts/users.ts';
import { isSessionDeleted } from '../history/readSessions.ts';
import { aiReads, sessionReports } from './tables.ts';

type ReadRow = typeof aiReads.$inferSelect;
type WrittenRead = Omit<typeof aiReads.$inferInsert, 'userId' | 'kind'>;

export async function findRead(
  db: Queryable,
  userId: string,
  { kind, sessionId }: ReadRequest,
): Promise<ReadRow | undefined> {
  const ofSession = sessionId ? eq(aiReads.sessionId, sessionId) : isNull(aiReads.sessionId);
  const [row] = await db
    .select()
    .from(aiReads)
    .where(and(eq(aiReads.userId, userId), eq(aiReads.kind, kind), ofSession));
  return row;
}

/** Whether its sessions are as they were. The first release did not record that, so its reads stand. */
export async function stillHolds(
  db: Queryable,
  { userId, restsOn, sessionsHash }: ReadRow,
): Promise<boolean> {
  if (sessionsHash === null) return true;
  const rows = await db
    .select({ report: sessionReports.report })
    .from(sessionReports)
    .where(and(eq(sessionReports.userId, userId), inArray(sessionReports.sessionId, restsOn)));
  return sessionsHash === sha256(fingerprintOf(rows.map(({ report }) => report)));
}

/** A free read or rewrite is used up only here, with its text in hand and the user's row locked. */
export async function saveRead(
  transaction: Transaction,
  { userId, isSubscriber }: { userId: string; isSubscriber: boolean },
  request: ReadRequest,
  written: WrittenRead,
): Promise<void> {
  const { freeReadsLeft } = await lockUser(transaction, userId);
  if (request.sessionId && (await isSessionDeleted(transaction, userId, request.sessionId))) {
    throw apiErrors.notFound('session');
  }
  const stored = await findRead(transaction, userId, request);
  if (stored?.factsHash === written.factsHash) return;

  const access = accessToRead(request.kind, { isSubscriber, freeReadsLeft }, stored);
  if (access === 'unpaid' || access === 'stored_only') throw apiErrors.unpaid();
  if (access === 'costs_free_read') {
    await transaction
      .update(users)
      .set({ freeReadsLeft: freeReadsLeft - 1 })
      .where(eq(users.id, userId));
  }

  const freeRewrites = (stored?.freeRewrites ?? 0) + (access === 'costs_free_rewrite' ? 1 : 0);
  const read = { ...written, freeRewrites };
  await transaction
    .insert(aiReads)
    .values({ userId, kind: request.kind, sessionId: request.sessionId, ...read })
    .onConflictDoUpdate({ target: [aiReads.userId, aiReads.kind, aiReads.sessionId], set: read });
}
