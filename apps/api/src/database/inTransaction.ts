import { drizzle } from 'drizzle-orm/node-postgres';
import { DRIZZLE_OPTIONS, type Database, type Transaction } from './connect.ts';

/** Like `db.transaction`, which never gives its connection back to the pool when `begin` fails. */
export async function inTransaction<Result>(
  db: Database,
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const connection = await db.$client.connect();
  try {
    return await drizzle(connection, DRIZZLE_OPTIONS).transaction(work);
  } finally {
    connection.release();
  }
}
