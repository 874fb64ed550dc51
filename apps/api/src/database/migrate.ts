import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate as applyMigrations } from 'drizzle-orm/node-postgres/migrator';
import { fileURLToPath } from 'node:url';
import { storeCatalogue } from '../features/catalogue/store.ts';
import type { Database } from './connect.ts';

export const MIGRATIONS_FOLDER = fileURLToPath(new URL('../../migrations', import.meta.url));

export async function migrate(db: Database): Promise<void> {
  const client = await db.$client.connect();
  try {
    // Instances that start together take turns. The lock ends with the connection.
    await client.query("select pg_advisory_lock(hashtext('rung migrations'))");
    await applyMigrations(drizzle(client), { migrationsFolder: MIGRATIONS_FOLDER });
    await storeCatalogue(db);
  } finally {
    client.release(true);
  }
}
