import type { StoreApi } from 'zustand/vanilla';
import type { DeviceShelf, UserShelf } from '@/data/local/schema';
import type { Services } from '@/ports/services';
import type { AppState } from '@/stores/app';
import type { HeartState } from '@/stores/heart';
import type { SyncState } from '@/stores/sync';
import type { TrainingState } from '@/stores/training';

// Every operation in this folder is a plain function that takes one of these first.

export type AppContext = {
  services: Services;
  device: DeviceShelf;
  app: StoreApi<AppState>;
};

export type UserContext = AppContext & {
  userId: string;
  shelf: UserShelf;
  training: StoreApi<TrainingState>;
  heart: StoreApi<HeartState>;
  sync: StoreApi<SyncState>;
};
