import type { KeyValueStore, TokenStore } from '@/ports/storage';

export function createMemoryStorage(entries: [string, string][] = []): KeyValueStore {
  const values = new Map(entries);
  return {
    getString: key => values.get(key),
    set: (key, value) => void values.set(key, value),
    remove: key => values.delete(key),
    getAllKeys: () => [...values.keys()],
  };
}

export const TOKEN_KEY = 'keychain/token';

export function createFakeTokenStore(storage: KeyValueStore): TokenStore {
  return {
    read: () => Promise.resolve(storage.getString(TOKEN_KEY) ?? null),
    write: token => Promise.resolve(storage.set(TOKEN_KEY, token)),
    clear: () => Promise.resolve(void storage.remove(TOKEN_KEY)),
  };
}
