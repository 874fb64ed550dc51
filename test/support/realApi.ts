import { fakeStore } from '@dev/billing/fakeStore';
import { catchMail } from '@dev/mailCatcher';
import { readSettings } from '@rung/api/src/settings.ts';
import { createApi, listen } from '@rung/api/src/start.ts';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createThrowAwayDatabase, query } from './database';

/**
 * The real API on a throw-away database, with a real mail server on loopback.
 * `dump` is SQL that fills the database before the API first sees it.
 */
export async function startRealApi({ stores = { apple: fakeStore }, dump = undefined } = {}) {
  const database = await createThrowAwayDatabase();
  if (dump) await query(database.url, dump);
  const codes = new Map();
  const mail = await catchMail((email, code) => codes.set(email, code));
  const env = {
    ...mail.settings,
    DATABASE_URL: database.url,
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'error',
    VIDEO_FOLDER: await mkdtemp(join(tmpdir(), 'rung-videos-')),
  };
  const apps = [];

  async function startInstance(changes = {}) {
    const settings = readSettings({ ...env, ...changes });
    const app = await createApi(settings, stores);
    apps.push(app);
    return listen(app, settings);
  }

  return {
    url: await startInstance(),
    env,
    codes,
    startInstance,
    query: (text, values?) => query(database.url, text, values),
    async close() {
      await Promise.all(apps.map(app => app.close()));
      mail.close();
      await database.drop();
      await rm(env.VIDEO_FOLDER, { recursive: true });
    },
  };
}
