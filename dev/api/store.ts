import { FREE_READS, type ChatMessage, type CoachText } from '@rung/contract';
import type { Choice, ExerciseId, ReadinessDay, Session } from '@rung/domain';
import { v4 as randomId, v5 as derivedId } from 'uuid';

export type Revised<Row> = { row: Row; revision: number };

export type Member = {
  id: string;
  email: string;
  password: string | null;
  isEmailConfirmed: boolean;
  epoch: string;
  revision: number;
  sessions: Map<string, Revised<Session | null>>;
  removedLogIds: Set<string>;
  choices: Map<string, Revised<Choice>>;
  days: Map<string, Revised<ReadinessDay>>;
  purchases: { expiresAt: number; isTrial: boolean }[];
  freeReadsLeft: number;
  reads: Map<string, CoachText>;
  messages: ChatMessage[];
  videos: Map<string, ExerciseId>;
  blocked: Set<Member>;
};

/** A member's place in a group, with the ids of their shares by session. */
export type Seat = {
  memberId: string;
  member: Member;
  displayName: string;
  shares: Map<string, number>;
};

/** One with no seats has been deleted. */
export type StoredGroup = { id: string; name: string; joinCode: string; seats: Seat[] };

export type Store = {
  members: Map<string, Member>;
  tokens: Map<string, Member>;
  codes: Map<string, { code: string; expiresAt: number; triesLeft: number }>;
  groups: StoredGroup[];
  lastShareId: number;
  sendCode: (email: string, code: string) => void;
};

/** The id comes from the email, so that a restart strands no history on a device. */
export function addMember({ members }: Store, email: string, password: string | null): Member {
  const member: Member = {
    id: derivedId(`mailto:${email}`, derivedId.URL),
    email,
    password,
    isEmailConfirmed: false,
    epoch: randomId(),
    revision: 0,
    sessions: new Map(),
    removedLogIds: new Set(),
    choices: new Map(),
    days: new Map(),
    purchases: [],
    freeReadsLeft: FREE_READS,
    reads: new Map(),
    messages: [],
    videos: new Map(),
    blocked: new Set(),
  };
  members.set(email, member);
  return member;
}

export function isSubscriber({ purchases }: Member): boolean {
  return purchases.some(({ expiresAt }) => expiresAt > Date.now());
}

export function revise<Row>(
  member: Member,
  table: Map<string, Revised<Row>>,
  key: string,
  row: Row,
): void {
  member.revision += 1;
  table.set(key, { row, revision: member.revision });
}
