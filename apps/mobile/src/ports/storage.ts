export type KeyValueStore = {
  getString: (key: string) => string | undefined;
  /** Throws if the value could not be written. */
  set: (key: string, value: string) => void;
  remove: (key: string) => unknown;
  getAllKeys: () => string[];
};

export type TokenStore = {
  read: () => Promise<string | null>;
  write: (token: string) => Promise<void>;
  clear: () => Promise<void>;
};
