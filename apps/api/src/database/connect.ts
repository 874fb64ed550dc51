import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase, PgTransaction } from 'drizzle-orm/pg-core';
import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';
import { SettingError } from '../settings.ts';

/** The database, or a transaction in it. `inTransaction` takes the place of Drizzle's own method. */
export type Queryable = Omit<PgDatabase<NodePgQueryResultHKT>, 'transaction'>;
export type Database = Queryable & { $client: pg.Pool };
export type Transaction = Queryable & Pick<PgTransaction<NodePgQueryResultHKT>, 'rollback'>;

export const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

export async function connect(url: string, log: FastifyBaseLogger): Promise<Database> {
  const pool = new pg.Pool({ connectionString: url, connectionTimeoutMillis: 10_000 });
  // When the database restarts, every connection emits an error that would end the process if
  // nobody listened. Only the message is logged, as the pool attaches the whole connection.
  const logLoss = ({ message }: Error): void =>
    log.warn(`A database connection was lost: ${message}`);
  pool.on('error', logLoss);
  pool.on('connect', connection => connection.on('error', logLoss));

  try {
    await pool.query('select 1');
  } catch (cause) {
    await pool.end();
    const [reason] = cause instanceof AggregateError ? cause.errors.map(String) : [String(cause)];
    throw new SettingError(`DATABASE_URL does not lead to a database (${reason}).`, { cause });
  }
  return drizzle(pool, DRIZZLE_OPTIONS);
}
