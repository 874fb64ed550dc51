import type { LiftId, LocalDate } from '@rung/domain';
import type { Details } from './details.ts';
import type { Topic } from './topics/index.ts';

/** All that passes from understanding a question to answering it. */
export type Query = Details & { topic: Topic };

/** What a follow-up goes on from. */
export type LastAnswer = {
  query: Query;
  /** The query before that one, for "which was harder?". */
  queryBefore: Query | null;
  /** The day on which it was given. */
  date: LocalDate;
  /** What "that day" and "it" mean, when the answer named what the question did not. */
  citedDate: LocalDate | null;
  namedLift: LiftId | null;
};

export type Understanding =
  | { kind: 'understood'; query: Query }
  /** `words` are those that nothing accounted for, and `guess` is what the rest would mean. */
  | { kind: 'unclear'; words: string[]; guess: Query | null; mayBeSymptom?: boolean };

export function understood(query: Query): Understanding {
  return { kind: 'understood', query };
}

export function queryOf(topic: Topic, details: Partial<Details> = {}): Query {
  return { lifts: [], spans: [], ...details, topic };
}

/** For a query whose answer adds nothing that a follow-up could point to. */
export function contextOf(query: Query, date: LocalDate): LastAnswer {
  return { query, date, queryBefore: null, citedDate: null, namedLift: null };
}
