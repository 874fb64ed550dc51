import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import type { Unsubscribe } from '@/ports/phone';

function subscribe(onChange: () => void): Unsubscribe {
  return onlineManager.subscribe(onChange);
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribe, () => onlineManager.isOnline());
}
