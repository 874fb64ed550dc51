import { isKnownChoice, isKnownDay, isKnownSession } from '@rung/contract';
import type { UserStorage } from '@/data/local/schema';
import { addToOutbox, resetCursor } from '@/data/local/syncState';
import { requireSignedIn } from '../auth';
import type { UserContext } from '../context';
import { refresh } from '../refresh';
import { yieldThread } from '../yieldThread';
import { receiveChoice, receiveDay, receiveSession, type MergeResult } from './receive';

const RECORDS_AT_A_TIME = 5;

/** Null if this release does not understand it either. */
function receiveIfKnown(storage: UserStorage, row: unknown): MergeResult | null {
  if (isKnownSession(row)) return receiveSession(storage, row);
  if (isKnownChoice(row)) return receiveChoice(storage, row);
  return isKnownDay(row) ? receiveDay(storage, row) : null;
}

/** Tries again, once after each start, what was not understood before. The app may have been updated. */
export async function rereadUnknownRecords(context: UserContext): Promise<void> {
  const { storage, sync } = context;
  const keys = storage.keysUnder('unknown');
  let understood = 0;

  for (const [index, key] of keys.entries()) {
    if (index > 0 && index % RECORDS_AT_A_TIME === 0) await yieldThread();
    requireSignedIn(context);
    const result = receiveIfKnown(storage, storage.get(key)?.row);
    if (!result) continue;

    // Had the server been restored meanwhile, either side may lack something of it.
    addToOutbox(storage, [result.key]);
    resetCursor(storage);
    storage.remove(key);
    understood += 1;
  }

  if (understood > 0) refresh(context);
  sync.setState({ unknownRecords: understood < keys.length ? 'some' : 'none' });
}
