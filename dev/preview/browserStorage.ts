import * as database from 'idb-keyval';
import type { KeyValueStore } from '@/ports/storage';
import { createMemoryStorage } from '@test/fakes/storage';

/** Outlives a reload. It is kept in IndexedDB, because years of history outgrow localStorage. */
export async function openBrowserStorage(): Promise<KeyValueStore> {
  const memory = createMemoryStorage(await database.entries<string, string>());
  return {
    ...memory,
    set(key, value) {
      memory.set(key, value);
      void database.set(key, value);
    },
    remove(key) {
      memory.remove(key);
      void database.del(key);
    },
  };
}
