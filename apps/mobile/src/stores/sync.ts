import { createStore, type StoreApi } from 'zustand/vanilla';

export type SyncState = {
  status: 'idle' | 'syncing' | 'failed';
  /** Set until this phone has had the whole history once: how far along that is, from 0 to 1. */
  restored: number | null;
  /** Each rise asks for a sync. */
  requests: number;
  /** How many of those the latest sync covered, whether or not it succeeded. */
  answered: number;
};

export function createSyncStore(isRestoring: boolean): StoreApi<SyncState> {
  return createStore<SyncState>(() => ({
    status: 'idle',
    restored: isRestoring ? 0 : null,
    requests: 0,
    answered: 0,
  }));
}
