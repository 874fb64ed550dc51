import type { KeyValueStore, TokenStore } from '@/ports/storage';

export type MemoryStorage = KeyValueStore & { isFull: boolean };

/** When it is full, a write throws and a removal fails quietly, as in MMKV. */
export function createMemoryStorage(entries: [string, string][] = []): MemoryStorage {
  const values = new Map(entries);
  const storage: MemoryStorage = {
    isFull: false,
    getString: key => values.get(key),
    set(key, value) {
      if (storage.isFull) throw new Error(`Failed to set value for key "${key}"!`);
      values.set(key, value);
    },
    remove: key => !storage.isFull && values.delete(key),
    getAllKeys: () => [...values.keys()],
  };
  return storage;
}

export const TOKEN_KEY = 'keychain/token';

export function createFakeTokenStore(storage: KeyValueStore): TokenStore {
  return {
    read: () => Promise.resolve(storage.getString(TOKEN_KEY) ?? null),
    write: token => Promise.resolve(storage.set(TOKEN_KEY, token)),
    clear: () => Promise.resolve(void storage.remove(TOKEN_KEY)),
  };
}
