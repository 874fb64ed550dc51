import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { waitingToSync, type Waiting } from '@/application/sync/unsynced';
import { useUser } from './useUser';

/** What the server has not confirmed. It is read again with each sync, and on returning to the screen. */
export function useWaiting(): Waiting {
  const { shelf, sync } = useUser();
  const isFocused = useIsFocused();
  const [waiting, setWaiting] = useState(() => waitingToSync(shelf));

  useEffect(() => {
    if (!isFocused) return;
    const read = (): void => setWaiting(waitingToSync(shelf));
    read();
    return sync.subscribe(read);
  }, [isFocused, shelf, sync]);

  return waiting;
}
