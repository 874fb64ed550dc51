import {
  accessToRead,
  apiErrors,
  fingerprintOf,
  type Read,
  type ReadRequest,
} from '@rung/contract';
import { utcDateOf } from '@rung/domain';
import { SESSIONS_READ, writeRead } from '@rung/writer';
import type { Database } from '../../database/connect.ts';
import { inTransaction } from '../../database/inTransaction.ts';

import { sha256 } from '../../sha256.ts';
import { getUser } from '../accounts/users.ts';
import { hasSubscription } from '../billing/entitlements.ts';
import type { Reword } from './model.ts';
import { rewordRead } from './rewordRead.ts';
import { findRead, saveRead, stillHolds } from './storedReads.ts';
import { readTraining } from './training.ts';
import { updateReplay } from './updateReplay.ts';

/** Writes a read when there is none, or when its facts have changed since it was written. */
export async function updateRead(
  db: Database,
  reword: Reword,
  userId: string,
  request: ReadRequest,
): Promise<Read> {
  const { kind, sessionId, onPhone, today = utcDateOf(Date.now()) } = request;
  const isSubscriber = await hasSubscription(db, userId);
  const { freeReadsLeft } = await getUser(db, userId);
  const stored = await findRead(db, userId, request);
  const access = accessToRead(kind, { isSubscriber, freeReadsLeft }, stored);
  if (access === 'unpaid') throw apiErrors.unpaid();

  const coach = await updateReplay(db, userId);
  if (access === 'stored_only') {
    if (stored && (await stillHolds(db, stored))) return stored;
    throw apiErrors.unpaid();
  }

  const training = await readTraining(db, userId, {
    coach,
    today,
    onPhone,
    upToSessionId: sessionId,
    reportCount: SESSIONS_READ[kind],
  });
  const draft = writeRead(kind, training);
  const sessionsHash = sha256(fingerprintOf(draft.sources));
  const factsHash = sha256(JSON.stringify([draft.content, sessionsHash]));
  if (stored?.factsHash === factsHash) return stored;

  const read = await rewordRead(reword, draft);
  await inTransaction(db, transaction =>
    saveRead(transaction, { userId, isSubscriber }, request, { ...read, factsHash, sessionsHash }),
  );
  return read;
}
