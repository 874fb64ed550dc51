import type { QueuedStore } from './queuedStore';

export type Damage = { key: string; text: string };

/** A part of the phone's storage, under its own prefix, that holds typed values as JSON. */
export type TypedStorage<Schema> = {
  /** Null for a value that is missing or damaged. */
  get: <Key extends keyof Schema & string>(key: Key) => Schema[Key] | null;
  /** Does not parse the value. */
  has: (key: keyof Schema & string) => boolean;
  /** While the storage is full, the value is held in memory. */
  set: <Key extends keyof Schema & string>(key: Key, value: Schema[Key]) => void;
  /** For the user's own work, which must not seem to be saved when it is not. */
  setOrThrow: <Key extends keyof Schema & string>(key: Key, value: Schema[Key]) => void;
  remove: (key: keyof Schema & string) => void;
  /** Moves a damaged value under `damaged/`, where nothing reads it. */
  quarantine: (damage: Damage) => void;
  /** Takes time in proportion to all that is stored, so it is not for the training path. */
  keysUnder: <Folder extends string>(folder: Folder) => `${Folder}/${string}`[];
  clear: () => void;
};

export function isKeyUnder<Folder extends string>(
  folder: Folder,
  key: string,
): key is `${Folder}/${string}` {
  return key.startsWith(`${folder}/`);
}

export function createTypedStorage<Schema>(
  store: QueuedStore,
  prefix: string,
  onDamage: (error: unknown, damage: Damage) => void,
): TypedStorage<Schema> {
  const ownKeys = (): string[] =>
    store
      .getAllKeys()
      .filter(key => key.startsWith(prefix))
      .map(key => key.slice(prefix.length));

  function parse<Key extends keyof Schema & string>(key: Key, text: string): Schema[Key] | null {
    try {
      // Only `set` writes here, so text that parses has the type of its key.
      return JSON.parse(text) as Schema[Key];
    } catch (error) {
      onDamage(error, { key, text });
      return null;
    }
  }

  return {
    get(key) {
      const text = store.getString(prefix + key);
      return text === undefined ? null : parse(key, text);
    },
    has: key => store.getString(prefix + key) !== undefined,
    set: (key, value) => store.set(prefix + key, JSON.stringify(value)),
    setOrThrow: (key, value) => store.setOrThrow(prefix + key, JSON.stringify(value)),
    remove: key => void store.remove(prefix + key),
    quarantine({ key, text }) {
      store.set(`${prefix}damaged/${key}`, text);
      // A good value may have been written since the damage was found.
      if (store.getString(prefix + key) === text) store.remove(prefix + key);
    },
    keysUnder: folder => ownKeys().filter(key => isKeyUnder(folder, key)),
    clear: () => ownKeys().forEach(key => store.remove(prefix + key)),
  };
}
