import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { ReportError } from '@/ports/errors';
import type { Unsubscribe } from '@/ports/phone';

export function watchOnline(
  listener: (isOnline: boolean) => void,
  reportError: ReportError,
): Unsubscribe {
  // An unknown state counts as online, so that a request is at least tried.
  const notify = ({ isConnected }: NetworkState): void => listener(isConnected !== false);
  const subscription = addNetworkStateListener(notify);
  getNetworkStateAsync().then(notify, reportError);
  return () => subscription.remove();
}
