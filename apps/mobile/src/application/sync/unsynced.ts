import { BATCH_SIZE } from '@rung/contract';
import { isEmptySession } from '@rung/domain';
import { idIn, type RowKey, type UserStorage } from '@/data/local/schema';
import { outboxOf } from '@/data/local/syncState';
import { isKeyUnder } from '@/data/local/typedStorage';

/** A session that was opened and has nothing in it yet is not worth sending. */
export function isWorthSending(storage: UserStorage, key: RowKey): boolean {
  if (!isKeyUnder('session', key)) return storage.get(key) !== null;
  const stored = storage.get(key);
  return stored !== null && !(stored.row?.endedAt === null && isEmptySession(stored.row));
}

export type PendingChanges = {
  sessions: number;
  others: number;
  /** Those that the server has turned down. */
  rejectedIds: string[];
};

/** A longer outbox, as after an import, is only counted. Reading it all would hold up the screen. */
const MOST_ROWS_TO_READ = BATCH_SIZE;

export function readPendingChanges(storage: UserStorage): PendingChanges {
  const outbox = outboxOf(storage);
  const first = outbox.slice(0, MOST_ROWS_TO_READ).filter(key => isWorthSending(storage, key));
  const keys = [...first, ...outbox.slice(MOST_ROWS_TO_READ)];
  const sessions = keys.filter(key => isKeyUnder('session', key)).length;
  const rejectedIds = first.filter(key => storage.get(key)?.refusal).map(idIn);
  return { sessions, others: keys.length - sessions, rejectedIds };
}
