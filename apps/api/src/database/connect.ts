import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import { SettingError } from '../settings.ts';

export type Database = NodePgDatabase & { $client: pg.Pool };

/** The database, or a transaction in it. */
export type Queries = PgDatabase<NodePgQueryResultHKT>;

export const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

export async function connect(url: string): Promise<Database> {
  const pool = new pg.Pool({ connectionString: url, connectionTimeoutMillis: 10_000 });
  // When the database restarts, every connection emits an error that would end the process.
  // The pool replaces them, and a query that was under way reports its own failure.
  pool.on('error', () => undefined).on('connect', client => client.on('error', () => undefined));

  try {
    await pool.query('select 1');
  } catch (error) {
    await pool.end();
    const [cause] = error instanceof AggregateError ? error.errors.map(String) : [String(error)];
    throw new SettingError(`DATABASE_URL does not lead to a database (${cause}).`);
  }
  return drizzle(pool, DRIZZLE_OPTIONS);
}
