import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate as applyMigrations } from 'drizzle-orm/node-postgres/migrator';
import { fileURLToPath } from 'node:url';
import type { Database } from './connect.ts';

export const MIGRATIONS_FOLDER = fileURLToPath(new URL('../../migrations', import.meta.url));

export async function migrate(db: Database): Promise<void> {
  const connection = await db.$client.connect();
  try {
    // Instances that start together take turns. The lock ends with the connection.
    await connection.query("select pg_advisory_lock(hashtext('rung migrations'))");
    await applyMigrations(drizzle(connection), { migrationsFolder: MIGRATIONS_FOLDER });
  } finally {
    connection.release(true);
  }
}
