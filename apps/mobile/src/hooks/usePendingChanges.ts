import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { readPendingChanges, type PendingChanges } from '@/application/sync/unsynced';
import { useUserContext } from './useUserContext';

/** What the server has not confirmed. It is read again with each sync, and on returning to the screen. */
export function usePendingChanges(): PendingChanges {
  const { storage, sync } = useUserContext();
  const isFocused = useIsFocused();
  const [waiting, setWaiting] = useState(() => readPendingChanges(storage));

  useEffect(() => {
    if (!isFocused) return;
    const read = (): void => setWaiting(readPendingChanges(storage));
    read();
    return sync.subscribe(read);
  }, [isFocused, storage, sync]);

  return waiting;
}
