import { drizzle } from 'drizzle-orm/node-postgres';
import type { PoolClient } from 'pg';
import { DRIZZLE_OPTIONS, type Database, type Queries } from './connect.ts';

const byConnection = new WeakMap<PoolClient, Queries>();

/** Like `db.transaction`, which hands out a new object each time and so has `prepared` build anew. */
export async function inTransaction<Result>(
  db: Database,
  work: (transaction: Queries) => Promise<Result>,
): Promise<Result> {
  const connection = await db.$client.connect();
  const queries = byConnection.get(connection) ?? drizzle(connection, DRIZZLE_OPTIONS);
  byConnection.set(connection, queries);

  return queries.transaction(() => work(queries)).finally(() => connection.release());
}
