import type { ChatMessage, Entitlement, Writing } from '@rung/contract';
import type {
  Adaptation,
  ByLift,
  CardioLog,
  Choice,
  Coach,
  Instant,
  LiftId,
  LocalDate,
  Modality,
  Month,
  ReadinessDay,
  Recording,
  Report,
  Session,
} from '@rung/domain';
import type { Monitor } from '@/ports/heartRate';
import type { Shelf } from './shelf';

/** Raise this, and add a migration, whenever a released shape below changes. */
export const FORMAT_VERSION = 1;

export type Account = { id: string; email: string; isEmailConfirmed: boolean };

export type DeviceShelf = Shelf<{ formatVersion: number; account: Account }>;

/** A row and its "not synced yet" mark are one value, so that no crash can separate them. */
type Synced<Row> = {
  row: Row;
  /** What the server has not confirmed: the row's own id, and for a session the ids of logs. */
  unsyncedIds: string[];
  /** Why the server turned the last upload down. */
  refusal: string | null;
};

export type Timer = {
  kind: 'rest' | 'hold' | 'round';
  liftId: LiftId;
  startsAt: Instant;
  endsAt: Instant;
};

export type Tracking = 'camera' | 'manual' | 'video' | 'cardio';

export type Feedback = { praise: string; cue: string };

/** How the session in progress is going, beyond what it has logged. */
export type Activity = {
  sessionId: string;
  /** Typed in for an earlier day, so no timer runs. */
  isBackdated: boolean;
  isWarmedUp: boolean;
  pickedLiftId: LiftId | null;
  addedLiftIds: LiftId[];
  skippedLiftIds: LiftId[];
  /** Barbell lifts whose first weight has been asked for. */
  weighedLiftIds: LiftId[];
  /** Rounds of a complex that are done, and whose reps are not confirmed yet. */
  complexRounds: ByLift<number>;
  timer: Timer | null;
  /** What the camera made of the last set, if it counted that one. */
  feedback: Feedback | null;
};

/** Where a cardio log goes: into the session in progress, or into one of its own. */
export type CardioPlace =
  { kind: 'alone' } | { kind: 'in_session'; replaces: CardioLog['replaces'] };

export type LiveCardio = {
  modality: Modality;
  place: CardioPlace;
  startedAt: Instant;
  recording: Recording;
};

/** What belongs to this phone, and so is not synced. */
export type Preferences = {
  hasSounds: boolean;
  readsHealth: boolean;
  monitor: Monitor | null;
  tracking: ByLift<Tracking>;
};

/** As the API last stated it. */
export type Subscription = { entitlement: Entitlement; freeReadsLeft: number };

export type AcceptedAdaptation = { date: LocalDate; adaptation: Adaptation };

export type SyncPoint = { epoch: string | null; cursor: number; isRestoring: boolean };

export type SessionKey = `session/${string}`;
type ChoiceKey = `choice/${string}`;
type DayKey = `day/${LocalDate}`;
export type EntryKey = SessionKey | ChoiceKey;
export type RowKey = EntryKey | DayKey;

export type UserSchema = {
  // The truth. A deleted session stays as a null row, so that its deletion can be synced.
  [key: SessionKey]: Synced<Session | null>;
  [key: ChoiceKey]: Synced<Choice>;
  [key: DayKey]: Synced<ReadinessDay>;

  // Indexes, which can be rebuilt from the keys above. They may name rows that do not exist.
  months: Month[];
  [key: `entries/${Month}`]: EntryKey[];
  outbox: RowKey[];

  // The replay of the history: each month's reports, and the coach at that month's end.
  [key: `reports/${Month}`]: Report[];
  [key: `coach/${Month}`]: Coach;
  /** Months whose replay is out of date. */
  staleMonths: Month[];

  activity: Activity;
  liveCardio: LiveCardio;
  preferences: Preferences;
  syncPoint: SyncPoint;
  subscription: Subscription;
  accepted: AcceptedAdaptation;

  // What the coach has written, kept to be read offline. A read is under its session or its kind.
  [key: `read/${string}`]: { date: LocalDate; writing: Writing };
  chat: ChatMessage[];
};

export type UserShelf = Shelf<UserSchema>;
