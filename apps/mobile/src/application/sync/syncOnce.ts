import type { RowKey } from '@/data/local/schema';
import { outboxOf } from '@/data/local/syncState';
import type { UserContext } from '../context';
import { hasStatus } from '../errors';
import { download } from './download';
import { correctFutureEntries } from './futureEntries';
import { rereadUnknownRecords } from './unknownRecords';
import { nextBatch, saveResults, upload } from './upload';

/** Returns the keys of the rows that the server refused. */
async function syncBatch(context: UserContext, batch: RowKey[]): Promise<RowKey[]> {
  const unsentKeys = outboxOf(context.storage);
  const results = await upload(context, batch).catch(async (error: unknown) => {
    // A row on which the server fails must not keep the other phones' work away.
    if (hasStatus(error, 500)) await download(context);
    throw error;
  });
  const serverTime = await download(context);
  correctFutureEntries(context, serverTime, unsentKeys);

  // Only now does the phone know the id of its own write, by which it would notice a restore.
  saveResults(context, results);
  return results.filter(({ refusal }) => refusal !== null).map(({ key }) => key);
}

/** Uploads first, so that nothing that the server sends can keep this phone's work from it. */
export async function syncOnce(context: UserContext): Promise<void> {
  const { storage, sync } = context;
  sync.setState({ status: 'syncing' });
  try {
    if (sync.getState().unknownRecords === 'unchecked') await rereadUnknownRecords(context);

    const refusedKeys: RowKey[] = [];
    let batch = nextBatch(storage, refusedKeys);
    do {
      refusedKeys.push(...(await syncBatch(context, batch)));
      batch = nextBatch(storage, refusedKeys);
    } while (batch.length > 0);
    sync.setState({ status: 'idle', error: null });
  } catch (error) {
    sync.setState({ status: 'failed', error });
    throw error;
  }
}
