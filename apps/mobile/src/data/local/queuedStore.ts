import type { KeyValueStore } from '@/ports/storage';

/** A key-value store that goes on working when the phone's storage is full. */
export type QueuedStore = KeyValueStore & {
  /** Stores the value for good, or throws a `StorageFullError` and changes nothing. */
  setOrThrow: (key: string, value: string) => void;
};

export class StorageFullError extends Error {
  override name = 'StorageFullError';

  constructor(cause: unknown) {
    super('A value could not be stored.', { cause });
  }
}

/** One without a value removes its key. */
type Write = { key: string; value?: string };

/**
 * A write that fails waits in memory, where reads see it, and later ones wait behind it. So what
 * is stored is always what a kill at some earlier write would have left.
 */
export function createQueuedStore(
  store: KeyValueStore,
  onFull: (error: unknown) => void,
): QueuedStore {
  const queue: Write[] = [];
  const queuedValues = new Map<string, string | undefined>();

  function write({ key, value }: Write): void {
    if (value !== undefined) return store.set(key, value);
    store.remove(key);
    // MMKV needs room to record a removal too, and does not throw when it has none.
    if (store.getString(key) !== undefined) throw new Error('A value could not be removed.');
  }

  function flush(): void {
    for (let [next] = queue; next; [next] = queue) {
      write(next);
      queue.shift();
    }
    queuedValues.clear();
  }

  function enqueue(next: Write): void {
    const wasFull = queue.length > 0;
    queue.push(next);
    queuedValues.set(next.key, next.value);
    try {
      flush();
    } catch (error) {
      if (!wasFull) onFull(error);
    }
  }

  return {
    getString: key => (queuedValues.has(key) ? queuedValues.get(key) : store.getString(key)),
    set: (key, value) => enqueue({ key, value }),
    remove: key => enqueue({ key }),
    getAllKeys() {
      const keys = new Set(store.getAllKeys());
      for (const [key, value] of queuedValues) {
        if (value === undefined) keys.delete(key);
        else keys.add(key);
      }
      return [...keys];
    },
    setOrThrow(key, value) {
      try {
        flush();
        store.set(key, value);
      } catch (error) {
        throw new StorageFullError(error);
      }
    },
  };
}
