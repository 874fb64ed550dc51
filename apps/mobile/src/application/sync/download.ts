import { routes, type ChangesPage } from '@rung/contract';
import type { Instant } from '@rung/domain';
import { readOpenSession } from '@/data/local/rows';
import type { SyncPoint } from '@/data/local/schema';
import { markAllUnsynced, readSyncPoint } from '@/data/local/syncState';
import { callApi } from '../callApi';
import type { UserContext } from '../context';
import { refresh } from '../refresh';
import { receivePage } from './receive';

function showHistory(context: UserContext): void {
  refresh(context);
  // One that was damaged on this phone may have come back.
  const { storage, training } = context;
  if (!training.getState().open) training.setState({ open: readOpenSession(storage) });
}

function savePage(context: UserContext, asked: SyncPoint, page: ChangesPage): void {
  const { storage, sync } = context;
  const { epoch, lastWriteId, cursor, latest } = page;

  // The server has gone back to a backup, so this phone may hold the only copy of what came after.
  if (asked.epoch !== null && asked.epoch !== epoch) {
    markAllUnsynced(storage);
    storage.set('syncPoint', { ...asked, epoch, lastWriteId, cursor: 0 });
    return;
  }

  const hasChanged = receivePage(context, page);
  storage.set('syncPoint', { ...asked, epoch, lastWriteId, cursor });
  // A first download replays once, at its end.
  if (asked.isRestoring) sync.setState({ restoredShare: cursor / Math.max(1, latest) });
  else if (hasChanged) showHistory(context);
}

/** Returns the server's time. */
export async function download(context: UserContext): Promise<Instant> {
  const { storage, sync } = context;
  let page: ChangesPage;

  do {
    const asked = readSyncPoint(storage);
    page = await callApi(context, routes.downloadChanges, {
      after: asked.cursor,
      epoch: asked.epoch ?? undefined,
      lastWriteId: asked.lastWriteId,
      openSessionId: storage.get('activity')?.sessionId,
    });
    // Damage that was found meanwhile has reset the cursor.
    if (readSyncPoint(storage).cursor === asked.cursor) savePage(context, asked, page);
  } while (readSyncPoint(storage).cursor < page.latest);

  const point = readSyncPoint(storage);
  if (point.isRestoring) {
    showHistory(context);
    storage.set('syncPoint', { ...point, isRestoring: false });
    sync.setState({ isRestoring: false });
  }
  return page.serverTime;
}
