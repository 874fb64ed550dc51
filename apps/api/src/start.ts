import type { FastifyInstance } from 'fastify';
import { buildApp } from './app.ts';
import { connect } from './database/connect.ts';
import { migrate } from './database/migrate.ts';
import { createMailer } from './features/accounts/mailer.ts';
import { storesFrom } from './features/billing/stores.ts';
import { SettingError, type Settings } from './settings.ts';

/** Builds the API on a migrated database. Closing it closes the database's connections too. */
export async function createApi(
  settings: Settings,
  stores = storesFrom(settings),
): Promise<FastifyInstance> {
  const db = await connect(settings.DATABASE_URL);
  await migrate(db);
  const app = buildApp({ db, settings, stores, mailer: createMailer(settings) });
  return app.addHook('onClose', () => db.$client.end());
}

/** Returns the address. */
export function listen(app: FastifyInstance, { PORT, HOST }: Settings): Promise<string> {
  return app.listen({ port: PORT, host: HOST }).catch((error: NodeJS.ErrnoException) => {
    const setting = error.code === 'EADDRINUSE' || error.code === 'EACCES' ? 'PORT' : 'HOST';
    throw error.syscall
      ? new SettingError(`${setting} cannot be listened on: ${error.message}.`)
      : error;
  });
}
