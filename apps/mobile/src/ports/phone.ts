import type { Instant } from '@rung/domain';

export type Unsubscribe = () => void;

/** Reports the current value as soon as it is known, and then each change. */
export type Watch<Value> = (listener: (value: Value) => void) => Unsubscribe;

export type Clock = { now: () => Instant };

/** The start of its name is how `removeSharedFiles` finds it. */
export type TextFile = { name: `rung-${string}`; mimeType: string; text: string };

export type FileSharing = (file: TextFile) => Promise<void>;

/** `size` is in bytes, and is known before any of the file is read. */
export type PickedFile = {
  size: number;
  text: () => Promise<string>;
};

/** Null when the user cancels. */
export type FilePicker = () => Promise<PickedFile | null>;
