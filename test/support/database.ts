import { randomUUID } from 'node:crypto';
import pg from 'pg';

const ADVICE =
  'Start PostgreSQL, and set DATABASE_URL to a role that may create databases, like postgres://rung:rung@127.0.0.1:5432/rung.';

export async function query(
  url: string,
  text: string,
  values?: unknown[],
): Promise<Record<string, unknown>[]> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 5000 });
  await client.connect();
  const { rows } = await client
    .query<Record<string, unknown>>(text, values)
    .finally(() => client.end());
  return rows;
}

/** A database of its own on the server that DATABASE_URL names. */
export async function createThrowAwayDatabase(): Promise<{
  url: string;
  drop: () => Promise<unknown>;
}> {
  const serverUrl = process.env.DATABASE_URL;
  if (!serverUrl) throw new Error(`DATABASE_URL is not set. ${ADVICE}`);

  const name = `rung_test_${randomUUID().replaceAll('-', '')}`;
  await query(serverUrl, `create database ${name} template template0 encoding 'UTF8'`).catch(
    (cause: unknown) => {
      throw new Error(`No database could be made (${String(cause)}). ${ADVICE}`, { cause });
    },
  );
  const url = new URL(serverUrl);
  url.pathname = name;
  return { url: url.href, drop: () => query(serverUrl, `drop database ${name}`) };
}

type HeldLock = {
  /** Resolves once this many other connections are waiting for a lock. */
  untilWaiting: (count: number) => Promise<void>;
  release: () => Promise<void>;
};

/** Runs a query that locks something, in a transaction that stays open. */
export async function holdLock(url: string, text: string, values: unknown[]): Promise<HeldLock> {
  const client = new pg.Client({ connectionString: url });
  await client.connect();
  await client.query('begin');
  await client.query(text, values);

  return {
    async untilWaiting(count) {
      for (let tries = 0; tries < 1000; tries += 1) {
        const waiting = await query(
          url,
          "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
        );
        if (waiting.length >= count) return;
      }
      await client.end();
      throw new Error(`Fewer than ${count} connections came to wait for the lock.`);
    },
    release: () => client.end(),
  };
}
