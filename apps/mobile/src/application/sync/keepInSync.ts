import type { Unsubscribe } from '@/ports/phone';
import type { UserContext } from '../context';
import { isTemporary } from '../errors';
import { requestSync } from '../refresh';

const FIRST_RETRY_MS = 5000;
const LONGEST_RETRY_MS = 5 * 60_000;

/** Syncs whenever the phone comes online, and tries again after a temporary failure. */
export function keepInSync(context: UserContext): Unsubscribe {
  let retryMs = FIRST_RETRY_MS;
  let retry: ReturnType<typeof setTimeout> | undefined;

  const stopRetrying = context.sync.subscribe(({ status, error }) => {
    clearTimeout(retry);
    if (status === 'idle') retryMs = FIRST_RETRY_MS;
    if (status === 'failed' && isTemporary(error)) {
      retry = setTimeout(() => requestSync(context), retryMs);
      retryMs = Math.min(2 * retryMs, LONGEST_RETRY_MS);
    }
  });
  const stopWatching = context.services.watchOnline(isOnline => {
    if (!isOnline) return;
    retryMs = FIRST_RETRY_MS;
    requestSync(context);
  });

  return () => {
    clearTimeout(retry);
    stopRetrying();
    stopWatching();
  };
}
