import type { KeyValueStore } from '@/ports/storage';

/** A part of the phone's storage, under its own prefix, that holds typed values as JSON. */
export type TypedStorage<Schema> = {
  /** Null for a value that is missing or damaged. */
  get: <Key extends keyof Schema & string>(key: Key) => Schema[Key] | null;
  set: <Key extends keyof Schema & string>(key: Key, value: Schema[Key]) => void;
  remove: (key: keyof Schema & string) => void;
  /** Moves a damaged value under `damaged/`, where nothing reads it. */
  quarantine: (key: string) => void;
  /** Takes time in proportion to all that is stored, so it is not for the training path. */
  keysUnder: <Folder extends string>(folder: Folder) => `${Folder}/${string}`[];
  clear: () => void;
};

export function createTypedStorage<Schema>(
  store: KeyValueStore,
  prefix: string,
  onDamage: (error: unknown, key: string) => void,
): TypedStorage<Schema> {
  const ownKeys = (): string[] =>
    store
      .getAllKeys()
      .filter(key => key.startsWith(prefix))
      .map(key => key.slice(prefix.length));

  return {
    get(key) {
      const text = store.getString(prefix + key);
      if (text === undefined) return null;
      try {
        // Only `set` writes here, so text that parses has the type of its key.
        return JSON.parse(text) as Schema[typeof key];
      } catch (error) {
        onDamage(error, key);
        return null;
      }
    },
    set: (key, value) => store.set(prefix + key, JSON.stringify(value)),
    remove: key => void store.remove(prefix + key),
    quarantine(key) {
      const text = store.getString(prefix + key);
      if (text !== undefined) store.set(`${prefix}damaged/${key}`, text);
      store.remove(prefix + key);
    },
    keysUnder: folder =>
      ownKeys().filter((key): key is `${typeof folder}/${string}` => key.startsWith(`${folder}/`)),
    clear: () => ownKeys().forEach(key => store.remove(prefix + key)),
  };
}
