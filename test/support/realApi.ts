import { fakeStore } from '@dev/billing/fakeStore';
import { catchMail } from '@dev/mailCatcher';
import { readSettings } from '@rung/api/src/settings.ts';
import { createApi, listen } from '@rung/api/src/start.ts';
import { TRACES } from '@test/fakes/traces';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { createThrowAwayDatabase, query } from './database';

/** The pose model takes seconds over any clip, so only the tests that need it hand it in. */
const findFiveSquats = async () => TRACES.squat;

/**
 * The real API on a throw-away database, with a real mail server on loopback.
 * `dump` is SQL that fills the database before the API first sees it.
 */
export async function startRealApi({
  stores = { apple: fakeStore },
  traceClip = findFiveSquats,
  dump = undefined,
} = {}) {
  const database = await createThrowAwayDatabase();
  if (dump) await query(database.url, dump);
  const pool = new pg.Pool({ connectionString: database.url });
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
    const app = await createApi(settings, { stores, traceClip });
    apps.push(app);
    return listen(app, settings);
  }

  return {
    url: await startInstance(),
    env,
    codes,
    startInstance,
    query: async (text, values?) => (await pool.query(text, values)).rows,
    async close() {
      await Promise.all([pool.end(), ...apps.map(app => app.close())]);
      mail.close();
      await database.drop();
      await rm(env.VIDEO_FOLDER, { recursive: true });
    },
  };
}
