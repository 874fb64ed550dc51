import { createStore, type StoreApi } from 'zustand/vanilla';

export type SyncState = {
  status: 'idle' | 'syncing' | 'failed';
  /** Why the latest sync failed. */
  error: unknown;
  /** True until this phone has had the whole history once. */
  isRestoring: boolean;
  /** From 0 to 1. */
  restoredShare: number;
  /** Whether the phone holds records from a later release, which it cannot show. */
  unknownRecords: 'unchecked' | 'none' | 'some';
};

export function createSyncStore(isRestoring: boolean): StoreApi<SyncState> {
  return createStore<SyncState>(() => ({
    status: 'idle',
    error: null,
    isRestoring,
    restoredShare: 0,
    unknownRecords: 'unchecked',
  }));
}
