import { and, desc, eq, gt, lte, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Database, Queryable, Transaction } from '../../database/connect.ts';
import { inTransaction } from '../../database/inTransaction.ts';
import { users } from '../accounts/tables.ts';
import { lockUser } from '../accounts/users.ts';
import { historyWrites } from './tables.ts';

export type HistoryTransaction = {
  transaction: Transaction;
  userId: string;
  /** Each row that is written takes a revision of its own. */
  nextRevision: () => number;
};

/**
 * Runs a write to a user's history. Their row stays locked until the commit, so revisions become
 * visible in order and a download can never pass one that is still to appear.
 */
export function inHistoryTransaction<Result>(
  db: Database,
  userId: string,
  write: (history: HistoryTransaction) => Promise<Result>,
): Promise<Result> {
  return inTransaction(db, async transaction => {
    const user = await lockUser(transaction, userId);
    let { revision } = user;
    const result = await write({ transaction, userId, nextRevision: () => (revision += 1) });
    if (revision > user.revision) {
      await transaction.update(users).set({ revision }).where(eq(users.id, userId));
      await transaction.insert(historyWrites).values({ userId, revision });
    }
    return result;
  });
}

export async function findLastWriteId(db: Queryable, userId: string): Promise<string | undefined> {
  const [last] = await db
    .select()
    .from(historyWrites)
    .where(eq(historyWrites.userId, userId))
    .orderBy(desc(historyWrites.revision))
    .limit(1);
  return last?.id;
}

export async function hasWrite(db: Queryable, userId: string, id: string): Promise<boolean> {
  const isTheWrite = and(eq(historyWrites.userId, userId), eq(historyWrites.id, id));
  return (await db.$count(historyWrites, isTheWrite)) > 0;
}

/** The rows of one user that were written after one revision, up to and including another. */
type RevisionRange = { userId: string; after: number; upTo: number };

export function inRevisionRange(
  table: { userId: PgColumn; revision: PgColumn },
  { userId, after, upTo }: RevisionRange,
): SQL | undefined {
  return and(eq(table.userId, userId), gt(table.revision, after), lte(table.revision, upTo));
}
