import type { FastifyInstance } from 'fastify';
import { serveApi } from './app.ts';
import { connect } from './database/connect.ts';
import { inTransaction } from './database/inTransaction.ts';
import { migrate } from './database/migrate.ts';
import type { Dependencies } from './dependencies.ts';
import { createMailer } from './features/accounts/mailer.ts';
import { createStoreClients } from './features/billing/storeClients.ts';
import { saveCatalogue } from './features/catalogue/saveCatalogue.ts';
import { traceClip as traceWithPoseModel } from './features/videos/clips/traceClip.ts';
import { createServer } from './http/server.ts';
import { SettingError, type Settings } from './settings.ts';

type Services = Partial<Pick<Dependencies, 'stores' | 'traceClip'>>;

/** Builds the API on a migrated database. Closing it closes the database's connections too. */
export async function createApi(
  settings: Settings,
  { stores = createStoreClients(settings), traceClip = traceWithPoseModel }: Services = {},
): Promise<FastifyInstance> {
  const app = createServer(settings);
  const db = await connect(settings.DATABASE_URL, app.log);
  app.addHook('onClose', () => db.$client.end());
  await migrate(db);
  await inTransaction(db, saveCatalogue);
  serveApi(app, { db, settings, stores, traceClip, mailer: createMailer(settings) });
  return app;
}

/** Returns the address. */
export function listen(app: FastifyInstance, { PORT, HOST }: Settings): Promise<string> {
  return app.listen({ port: PORT, host: HOST }).catch((cause: NodeJS.ErrnoException) => {
    if (!cause.syscall) throw cause;
    const setting = cause.code === 'EADDRINUSE' || cause.code === 'EACCES' ? 'PORT' : 'HOST';
    throw new SettingError(`${setting} cannot be listened on: ${cause.message}.`, { cause });
  });
}
