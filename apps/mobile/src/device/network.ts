import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { Watch } from '@/ports/phone';

export const watchOnline: Watch<boolean> = listener => {
  // An unknown state counts as online, so that a request is at least tried.
  const report = ({ isConnected }: NetworkState): void => listener(isConnected !== false);
  const subscription = addNetworkStateListener(report);
  void getNetworkStateAsync().then(report);
  return () => subscription.remove();
};
