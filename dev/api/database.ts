import {
  entitlementFrom,
  FREE_READS,
  isEntitled,
  type ChatMessage,
  type LoginCode,
  type SignOutReason,
  type Read,
} from '@rung/contract';
import type { Choice, ExerciseId, Instant, ReadinessDay, Session } from '@rung/domain';
import type { LastAnswer } from '@rung/writer';
import { v4 as randomId, v5 as derivedId } from 'uuid';

/** Rows by their keys, each with the revision at which it was written. */
export type HistoryTable<Row> = Map<string, { row: Row; revision: number }>;

export type StoredRead = { content: Read; fingerprint: string; freeRewrites: number };

export type StoredUser = {
  id: string;
  email: string;
  password: string | null;
  isEmailConfirmed: boolean;
  epoch: string;
  restoredEpochs: Set<string>;
  revision: number;
  writeIds: string[];
  sessions: HistoryTable<Session>;
  deletedSessionIds: HistoryTable<string>;
  choices: HistoryTable<Choice>;
  days: HistoryTable<ReadinessDay>;
  purchases: { expiresAt: number; isTrial: boolean }[];
  freeReadsLeft: number;
  reads: Map<string, StoredRead>;
  messages: ChatMessage[];
  lastAnswer?: LastAnswer;
  videos: Map<string, ExerciseId>;
  blocked: Set<StoredUser>;
};

export type StoredMember = {
  memberId: string;
  user: StoredUser;
  displayName: string;
  shareIdsBySession: Map<string, number>;
};

export type StoredGroup = {
  id: string;
  name: string;
  joinCode: string;
  owner: StoredUser;
  /** In the order in which they joined. */
  members: StoredMember[];
};

export type MemoryDatabase = {
  usersByEmail: Map<string, StoredUser>;
  deletedEmails: Set<string>;
  usersByToken: Map<string, StoredUser>;
  /** When a code was traded for each token, until it has been used to set a password. */
  codeUsedAtByToken: Map<string, Instant>;
  revokedTokens: Map<string, SignOutReason>;
  codesByEmail: Map<string, LoginCode>;
  groups: Set<StoredGroup>;
  lastShareId: number;
};

export function createMemoryDatabase(): MemoryDatabase {
  return {
    usersByEmail: new Map(),
    deletedEmails: new Set(),
    usersByToken: new Map(),
    codeUsedAtByToken: new Map(),
    revokedTokens: new Map(),
    codesByEmail: new Map(),
    groups: new Set(),
    lastShareId: 0,
  };
}

/** An address's first account takes its id from it, so that a restart orphans no history on a device. */
export function addUser(db: MemoryDatabase, email: string, password: string | null): StoredUser {
  const user: StoredUser = {
    id: db.deletedEmails.has(email) ? randomId() : derivedId(`mailto:${email}`, derivedId.URL),
    email,
    password,
    isEmailConfirmed: false,
    epoch: randomId(),
    restoredEpochs: new Set(),
    revision: 0,
    writeIds: [],
    sessions: new Map(),
    deletedSessionIds: new Map(),
    choices: new Map(),
    days: new Map(),
    purchases: [],
    freeReadsLeft: FREE_READS,
    reads: new Map(),
    messages: [],
    videos: new Map(),
    blocked: new Set(),
  };
  db.usersByEmail.set(email, user);
  return user;
}

export function isSubscriber({ purchases }: StoredUser): boolean {
  return isEntitled(entitlementFrom(purchases, Date.now()));
}

export function rowsOf<Row>(table: HistoryTable<Row>): Row[] {
  return [...table.values()].map(({ row }) => row);
}

export function saveRow<Row>(
  user: StoredUser,
  table: HistoryTable<Row>,
  key: string,
  row: Row,
): void {
  user.revision += 1;
  user.writeIds.push(randomId());
  table.set(key, { row, revision: user.revision });
}
