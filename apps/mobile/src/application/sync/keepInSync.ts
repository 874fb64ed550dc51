import type { Stop } from '@/ports/phone';
import type { UserContext } from '../context';
import { requestSync } from '../refresh';
import { download } from './download';
import { upload } from './upload';

const FIRST_RETRY_MS = 5000;
const LONGEST_RETRY_MS = 5 * 60_000;

/** Downloads first, so that what is sent has been merged with the other phones' changes. */
export async function syncOnce(context: UserContext): Promise<void> {
  await download(context);
  await upload(context);
}

/** Syncs now, on reconnecting and on request, one run at a time, backing off after failures. */
export function keepInSync(context: UserContext): Stop {
  const { app, sync } = context;
  let failures = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  async function run(): Promise<void> {
    const { status, requests } = sync.getState();
    if (isStopped || status === 'syncing') return;
    if (!app.getState().isOnline) return sync.setState({ status: 'failed', answered: requests });
    clearTimeout(retry);
    sync.setState({ status: 'syncing' });
    try {
      await syncOnce(context);
      failures = 0;
    } catch {
      retry = setTimeout(
        () => void run(),
        Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS),
      );
      failures += 1;
    }
    sync.setState({ status: failures === 0 ? 'idle' : 'failed', answered: requests });
    if (sync.getState().requests !== requests) void run();
  }

  const stopOnRequests = sync.subscribe(
    (now, before) => now.requests !== before.requests && void run(),
  );
  const stopOnReconnect = app.subscribe(
    (now, before) => now.isOnline && !before.isOnline && void run(),
  );
  void run();

  return () => {
    isStopped = true;
    clearTimeout(retry);
    stopOnRequests();
    stopOnReconnect();
  };
}

/** Asks for a sync, and waits until one that began after the asking has ended. */
export function whenSynced(context: UserContext): Promise<void> {
  const wanted = context.sync.getState().requests + 1;
  return new Promise((resolve, reject) => {
    const stop = context.sync.subscribe(({ answered, status }) => {
      if (answered < wanted) return;
      stop();
      if (status === 'failed') reject(new Error('The sync failed.'));
      else resolve();
    });
    requestSync(context);
  });
}
