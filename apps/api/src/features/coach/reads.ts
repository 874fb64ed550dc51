import { accessToRead, apiErrors, type CoachText, type ReadRequest } from '@rung/contract';
import { utcDateOf } from '@rung/domain';
import { periodOfRead, writeRead } from '@rung/writer';
import { and, eq, isNull } from 'drizzle-orm';
import type { Database, Queryable, Transaction } from '../../database/connect.ts';
import { inTransaction } from '../../database/inTransaction.ts';
import type { Caller } from '../../http/router.ts';
import { sha256 } from '../../sha256.ts';
import { users } from '../accounts/tables.ts';
import { getUser, lockUser } from '../accounts/users.ts';
import type { Reword } from './model.ts';
import { aiReads } from './tables.ts';
import { readTraining } from './training.ts';
import { updateReplay } from './updateReplay.ts';

type StoredRead = CoachText & { factsHash: string };

async function findRead(
  db: Queryable,
  userId: string,
  { kind, sessionId }: ReadRequest,
): Promise<StoredRead | undefined> {
  const { text, citations, leadsToAdapting, factsHash } = aiReads;
  const ofSession = sessionId ? eq(aiReads.sessionId, sessionId) : isNull(aiReads.sessionId);
  const [read] = await db
    .select({ text, citations, leadsToAdapting, factsHash })
    .from(aiReads)
    .where(and(eq(aiReads.userId, userId), eq(aiReads.kind, kind), ofSession));
  return read;
}

/** A free read is used up only here, with its text in hand and the user's row locked. */
async function saveRead(
  transaction: Transaction,
  { userId, isSubscriber }: Caller,
  request: ReadRequest,
  read: StoredRead,
): Promise<void> {
  const { freeReadsLeft } = await lockUser(transaction, userId);
  const hasStoredRead = (await findRead(transaction, userId, request)) !== undefined;
  const access = accessToRead(request.kind, { isSubscriber, hasStoredRead, freeReadsLeft });
  if (access === 'unpaid') throw apiErrors.unpaid();
  if (access === 'costs_free_read') {
    await transaction
      .update(users)
      .set({ freeReadsLeft: freeReadsLeft - 1 })
      .where(eq(users.id, userId));
  }

  await transaction
    .insert(aiReads)
    .values({ userId, kind: request.kind, sessionId: request.sessionId, ...read })
    .onConflictDoUpdate({ target: [aiReads.userId, aiReads.kind, aiReads.sessionId], set: read });
}

/** Writes a read when there is none, or when its facts have changed since it was written. */
export async function updateRead(
  db: Database,
  reword: Reword,
  caller: Caller,
  request: ReadRequest,
): Promise<StoredRead> {
  const { userId, isSubscriber } = caller;
  const { kind, sessionId, today = utcDateOf(Date.now()) } = request;
  const { freeReadsLeft } = await getUser(db, userId);
  const stored = await findRead(db, userId, request);
  const hasStoredRead = stored !== undefined;
  const access = accessToRead(kind, { isSubscriber, hasStoredRead, freeReadsLeft });
  if (access === 'unpaid') throw apiErrors.unpaid();
  if (access === 'stored_only' && stored) return stored;

  const training = await readTraining(db, userId, {
    coach: await updateReplay(db, userId),
    today,
    onPhone: request.onPhone,
    totalsFrom: periodOfRead(kind, today).from,
    upToSessionId: sessionId,
  });
  const draft = writeRead(kind, training);
  // A session's read stands until that session's report changes, whatever has happened since.
  const factsHash = sha256(JSON.stringify(sessionId ? training.recent.at(-1) : draft.content));
  if (stored?.factsHash === factsHash) return stored;

  const read = { ...(await reword(draft)), factsHash };
  await inTransaction(db, transaction => saveRead(transaction, caller, request, read));
  return read;
}
