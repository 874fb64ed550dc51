// A key joins the outbox before its row is written. After a kill the outbox may name a row too
// many, which does no harm, because sending a row again changes nothing.

import { rowKeys } from './indexes';
import type { RowKey, SyncPoint, UserStorage } from './schema';

export function outboxOf(storage: UserStorage): RowKey[] {
  return storage.get('outbox') ?? [];
}

export function addToOutbox(storage: UserStorage, keys: RowKey[]): void {
  const outbox = outboxOf(storage);
  const extended = new Set([...outbox, ...keys]);
  if (extended.size > outbox.length) storage.set('outbox', [...extended]);
}

export function removeFromOutbox(storage: UserStorage, keys: RowKey[]): void {
  const outbox = outboxOf(storage);
  const removed = new Set(keys);
  const left = outbox.filter(key => !removed.has(key));
  if (left.length < outbox.length) storage.set('outbox', left);
}

export function readSyncPoint(storage: UserStorage): SyncPoint {
  return storage.get('syncPoint') ?? { epoch: null, cursor: 0, isRestoring: false };
}

/** Has the next sync download the whole history again. */
export function resetCursor(storage: UserStorage): void {
  storage.set('syncPoint', { ...readSyncPoint(storage), cursor: 0 });
}

/** Has the next sync compare every row with the server's, and send those that the server lacks. */
export function markAllUnsynced(storage: UserStorage): void {
  addToOutbox(storage, rowKeys(storage));
  resetCursor(storage);
}
