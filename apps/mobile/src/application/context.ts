import type { StoreApi } from 'zustand/vanilla';
import type { QueuedStore } from '@/data/local/queuedStore';
import type { DeviceStorage, UserStorage } from '@/data/local/schema';
import type { Services } from '@/ports/services';
import type { AppState } from '@/stores/app';
import type { HeartState } from '@/stores/heart';
import type { SyncState } from '@/stores/sync';
import type { TrainingState } from '@/stores/training';
import type { SignedOutAccount } from '@/types/account';

// Every action in this folder is a plain function that takes one of these first.

export type AppContext = {
  services: Services;
  /** Under the device's storage and every user's, so that their writes keep their order. */
  store: QueuedStore;
  deviceStorage: DeviceStorage;
  app: StoreApi<AppState>;
  /** Null while nobody is signed in. */
  signedIn: StoreApi<UserContext | null>;
  /** Set while the user is being asked what to do with one. */
  orphanedHistory: StoreApi<OrphanedHistory | null>;
};

/** What this phone holds of an account that the server no longer has. */
export type OrphanedHistory = { account: SignedOutAccount; context: UserContext };

export type UserContext = AppContext & {
  userId: string;
  storage: UserStorage;
  training: StoreApi<TrainingState>;
  heart: StoreApi<HeartState>;
  sync: StoreApi<SyncState>;
  /** Settles with a sync that began after the call. Syncs run one at a time. */
  runSync: () => Promise<void>;
};
