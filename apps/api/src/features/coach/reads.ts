import { apiErrors, type ReadRequest, type CoachText } from '@rung/contract';
import { utcDateOf } from '@rung/domain';
import { periodOfRead, writeRead } from '@rung/writer';
import { and, eq, isNull } from 'drizzle-orm';
import type { Queries } from '../../database/connect.ts';
import type { Caller } from '../../http/router.ts';
import { fingerprint } from '../accounts/secrets.ts';
import { users } from '../accounts/tables.ts';
import { getUser, lockUser } from '../accounts/users.ts';
import type { Reword } from './model.ts';
import { aiReads } from './tables.ts';
import { readTraining } from './training.ts';

type Read = CoachText & { basis: string };

async function findRead(
  db: Queries,
  userId: string,
  { kind, sessionId }: ReadRequest,
): Promise<Read | undefined> {
  const { text, citations, leadsToAdapting, basis } = aiReads;
  const ofSession = sessionId ? eq(aiReads.sessionId, sessionId) : isNull(aiReads.sessionId);
  const [read] = await db
    .select({ text, citations, leadsToAdapting, basis })
    .from(aiReads)
    .where(and(eq(aiReads.userId, userId), eq(aiReads.kind, kind), ofSession));
  return read;
}

/** A sample is spent only here, with its text in hand and the user's row locked. */
function keepRead(
  db: Queries,
  { userId, isSubscriber }: Caller,
  request: ReadRequest,
  read: Read,
): Promise<void> {
  return db.transaction(async transaction => {
    const { freeReadsLeft } = await lockUser(transaction, userId);
    if (!isSubscriber && !(await findRead(transaction, userId, request))) {
      if (freeReadsLeft === 0) throw apiErrors.unpaid();
      await transaction
        .update(users)
        .set({ freeReadsLeft: freeReadsLeft - 1 })
        .where(eq(users.id, userId));
    }
    await transaction
      .insert(aiReads)
      .values({ userId, kind: request.kind, sessionId: request.sessionId, ...read })
      .onConflictDoUpdate({ target: [aiReads.userId, aiReads.kind, aiReads.sessionId], set: read });
  });
}

/** Writes a read again only when its facts have changed: for a session, when it was corrected. */
async function upToDate(
  db: Queries,
  reword: Reword,
  caller: Caller,
  request: ReadRequest,
  written?: Read,
): Promise<Read> {
  const { kind, sessionId, today = utcDateOf(Date.now()) } = request;
  const training = await readTraining(db, caller.userId, {
    today,
    totalsFrom: periodOfRead(kind, today).from,
    upToSessionId: sessionId,
  });
  const draft = writeRead(kind, training);
  const basis = fingerprint(JSON.stringify(sessionId ? training.recent.at(-1) : draft.content));
  if (written?.basis === basis) return written;

  const read = { ...(await reword(draft)), basis };
  await keepRead(db, caller, request, read);
  return read;
}

export async function getRead(
  db: Queries,
  reword: Reword,
  caller: Caller,
  request: ReadRequest,
): Promise<CoachText & { freeReadsLeft: number }> {
  const samplesLeft = async (): Promise<number> => (await getUser(db, caller.userId)).freeReadsLeft;
  const written = await findRead(db, caller.userId, request);
  const mayWrite =
    caller.isSubscriber ||
    (request.kind === 'session' && (written !== undefined || (await samplesLeft()) > 0));

  const read = mayWrite ? await upToDate(db, reword, caller, request, written) : written;
  if (!read) throw apiErrors.unpaid();
  const { basis: _, ...writing } = read;
  return { ...writing, freeReadsLeft: await samplesLeft() };
}
