import type { ChatMessage } from '@rung/contract';
import {
  isChoice,
  type Analysis,
  type Checkpoint,
  type Choice,
  type Entry,
  type HealthSnapshot,
  type Library,
  type LiftId,
  type LiftRecord,
  type LiftState,
  type LocalDate,
  type Month,
  type ReadinessDay,
  type ReplayState,
  type Report,
  type ReportSummary,
  type Session,
} from '@rung/domain';
import type { ErrorReport } from '@/ports/errors';
import type { Account, Preferences, SignedOutAccount, Subscription } from '@/types/account';
import type { LiveCardio } from '@/types/cardio';
import type { KeptRead } from '@/types/reads';
import type { AcceptedAdaptation, SessionProgress } from '@/types/session';
import type { QueuedStore } from './queuedStore';
import { createTypedStorage, type TypedStorage } from './typedStorage';

// A change to a released shape here needs a migration. See migrations.ts.

type DeviceSchema = {
  formatVersion: number;
  account: Account;
  [key: `signedOut/${string}`]: SignedOutAccount;
  errors: ErrorReport[];
};

export type DeviceStorage = TypedStorage<DeviceSchema>;

type StoredRow<Row> = {
  row: Row;
  /** Why the server turned this version of it down. */
  refusal: string | null;
};

/** How far the phone has downloaded, and from which copy of the history. */
export type SyncPoint = {
  epoch: string | null;
  lastWriteId?: string;
  cursor: number;
  isRestoring: boolean;
};

type SessionKey = `session/${string}`;
type ChoiceKey = `choice/${string}`;
type DayKey = `day/${LocalDate}`;
/** Ends in the key that the record would have, like `unknown/session/<id>`. */
type UnknownKey = `unknown/${string}`;
export type EntryKey = SessionKey | ChoiceKey;
export type RowKey = EntryKey | DayKey | UnknownKey;

export type UserSchema = {
  // The truth. A deleted session stays as a null row, so that its deletion can be synced.
  [key: SessionKey]: StoredRow<Session | null>;
  [key: ChoiceKey]: StoredRow<Choice>;
  [key: DayKey]: StoredRow<ReadinessDay>;
  /** From a later release, as it came. */
  [key: UnknownKey]: StoredRow<object>;
  /** The rows of which the server may lack something. It may name too many. */
  outbox: RowKey[];

  // Indexes, which can be rebuilt from the keys above. They may name rows that do not exist.
  months: Month[];
  [key: `entries/${Month}`]: EntryKey[];

  // The replay of the history, which can be rebuilt too.
  [key: `report/${string}`]: { rulesVersion: number; basisJson: string; report: Report };
  [key: `summaries/${Month}`]: ReportSummary[];
  /** Tells a search whether to read the month's summaries. A month with no session has none. */
  [key: `overview/${Month}`]: { firstDate: LocalDate; liftIds: LiftId[] };
  /** Of a month or of a year. */
  [key: `checkpoint/${string}`]: Checkpoint;

  // What the replay comes to. The library and the lifts count only while `coachState` is there.
  coachState: { rulesVersion: number; state: Omit<ReplayState, 'lifts'>; liftIds: LiftId[] };
  library: Library;
  [key: `lift/${string}`]: { state?: LiftState; record?: LiftRecord };

  activity: SessionProgress;
  liveCardio: LiveCardio;
  /** It lacks any that were added after it was saved, and those take their defaults. */
  preferences: Partial<Preferences>;
  /** The last read of this phone's health store, against which the next shows what has changed. */
  healthSnapshot: HealthSnapshot;
  syncPoint: SyncPoint;
  subscription: Subscription;
  accepted: AcceptedAdaptation;

  // What the coach has written, kept to be read offline. A read is under its session or its kind.
  [key: `read/${string}`]: KeptRead;
  chat: ChatMessage[];
  /** The finished analyses of a session's filmed sets, by video. */
  [key: `analyses/${string}`]: Record<string, Analysis>;
};

export type UserStorage = TypedStorage<UserSchema>;

export function openDeviceStorage(
  store: QueuedStore,
  onDamage: (error: unknown) => void,
): DeviceStorage {
  return createTypedStorage<DeviceSchema>(store, 'device/', onDamage);
}

export function userPrefix(userId: string): string {
  return `user/${userId}/`;
}

export function entryKeyOf(entry: Entry): EntryKey {
  return isChoice(entry) ? `choice/${entry.id}` : `session/${entry.id}`;
}

/** The id of a session or a choice, or the date of a day. */
export function idIn(key: RowKey): string {
  return key.slice(key.lastIndexOf('/') + 1);
}
