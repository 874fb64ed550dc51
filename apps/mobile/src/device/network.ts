import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import type { ReportError } from '@/ports/errors';
import type { Unsubscribe } from '@/ports/phone';

const RECHECK_MS = 3000;

/**
 * Android can report an old network's loss after the new one's arrival, and then says no more. So
 * this also asks for the state, on coming to the front and for as long as it is offline.
 */
export function watchOnline(
  listener: (isOnline: boolean) => void,
  reportError: ReportError,
): Unsubscribe {
  let isWatching = true;
  let wasOnline: boolean | undefined;

  function update({ isConnected }: NetworkState): void {
    // An unknown state counts as online, so that a request is at least tried.
    const isOnline = isConnected !== false;
    if (!isWatching || isOnline === wasOnline) return;
    wasOnline = isOnline;
    listener(isOnline);
  }
  const check = (): void => void getNetworkStateAsync().then(update, reportError);

  const subscriptions = [
    addNetworkStateListener(update),
    AppState.addEventListener('change', state => {
      if (state === 'active') check();
    }),
  ];
  const rechecks = setInterval(() => {
    if (!wasOnline) check();
  }, RECHECK_MS);
  check();

  return () => {
    isWatching = false;
    clearInterval(rechecks);
    subscriptions.forEach(subscription => subscription.remove());
  };
}
