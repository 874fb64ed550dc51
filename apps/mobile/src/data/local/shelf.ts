import type { Storage } from '@/ports/storage';

/** A typed part of the phone's storage, with its own prefix. */
export type Shelf<Schema> = {
  get: <Key extends keyof Schema & string>(key: Key) => Schema[Key] | null;
  set: <Key extends keyof Schema & string>(key: Key, value: Schema[Key]) => void;
  remove: (key: keyof Schema & string) => void;
  /** Takes time in proportion to all that is stored, so it is not for the training path. */
  keysUnder: <Folder extends string>(folder: Folder) => `${Folder}/${string}`[];
  clear: () => void;
};

export function createShelf<Schema>(
  storage: Storage,
  prefix: string,
  onDamage: (key: string) => void,
): Shelf<Schema> {
  const ownKeys = (): string[] =>
    storage
      .getAllKeys()
      .filter(key => key.startsWith(prefix))
      .map(key => key.slice(prefix.length));

  return {
    get(key) {
      const text = storage.getString(prefix + key);
      if (text === undefined) return null;
      try {
        // Only `set` writes here, so text that parses has the type of its key.
        return JSON.parse(text) as Schema[typeof key];
      } catch {
        storage.set(`${prefix}damaged/${key}`, text);
        storage.remove(prefix + key);
        onDamage(key);
        return null;
      }
    },
    set: (key, value) => storage.set(prefix + key, JSON.stringify(value)),
    remove: key => void storage.remove(prefix + key),
    keysUnder: folder =>
      ownKeys().filter((key): key is `${typeof folder}/${string}` => key.startsWith(`${folder}/`)),
    clear: () => ownKeys().forEach(key => storage.remove(prefix + key)),
  };
}
