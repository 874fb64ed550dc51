import { eq, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Database, Queries } from '../../database/connect.ts';
import { inTransaction } from '../../database/inTransaction.ts';
import { prepared } from '../../database/prepared.ts';
import { users } from '../accounts/tables.ts';
import { callersRow } from '../accounts/users.ts';

export type Writer = {
  transaction: Queries;
  userId: string;
  /** A fresh revision for each of the rows that were announced. */
  nextRevision: () => number;
};

const takeRevisions = prepared('take_revisions', db =>
  db
    .update(users)
    .set({ revision: sql`${users.revision} + ${sql.placeholder('rowCount')}` })
    .where(eq(users.id, sql.placeholder('userId')))
    .returning({ last: users.revision }),
);

/**
 * Runs a write to a user's history. Taking the revisions locks the user's row until the commit, so
 * revisions become visible in order and a download can never pass one that is still to appear.
 */
export function writeHistory<Result>(
  db: Database,
  userId: string,
  rowCount: number,
  write: (writer: Writer) => Promise<Result>,
): Promise<Result> {
  return inTransaction(db, async transaction => {
    const { last } = callersRow(await takeRevisions(transaction).execute({ userId, rowCount }));
    let revision = last - rowCount;
    return write({ transaction, userId, nextRevision: () => (revision += 1) });
  });
}

/** The rows of one user that were written after one revision, up to another. */
export type Span = { userId: string; after: number; upTo: number };

/** For a prepared query that is run with a `Span`. */
export function inSpan({ userId, revision }: { userId: PgColumn; revision: PgColumn }): SQL {
  return sql`${userId} = ${sql.placeholder('userId')}
    and ${revision} > ${sql.placeholder('after')} and ${revision} <= ${sql.placeholder('upTo')}`;
}
