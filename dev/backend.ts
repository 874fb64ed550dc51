import cors from '@fastify/cors';
import { readSettings } from '@rung/api/src/settings.ts';
import { createApi, listen } from '@rung/api/src/start.ts';
import { once } from 'node:events';
import { serveOverHttp } from './api/overHttp';
import { createStandIn } from './api/standIn';
import { fakeStore } from './billing/fakeStore';
import { catchMail } from './mailCatcher';

function showCode(email: string, code: string): void {
  console.log(`The code for ${email} is ${code}`);
}

/** Starts an API on every interface, so that a phone can reach it, and says which kind it is. */
export async function startBackend(port: number): Promise<string> {
  // Never DATABASE_URL, so that the test logins cannot end up in a real database by accident.
  const databaseUrl = process.env.DEV_DATABASE_URL;
  if (!databaseUrl) {
    await once(serveOverHttp(createStandIn(showCode)).listen(port), 'listening');
    return 'the in-memory stand-in';
  }

  const mail = await catchMail(showCode);
  const settings = readSettings({
    ...mail.settings,
    DATABASE_URL: databaseUrl,
    PORT: String(port),
    LOG_LEVEL: 'warn',
  });
  const app = await createApi(settings, { stores: { apple: fakeStore } });
  // Only the preview needs this. A phone is not bound by a browser's rules.
  await app.register(cors, { methods: ['GET', 'POST', 'PUT', 'DELETE'] });
  await listen(app, settings);
  return 'the real API, on DEV_DATABASE_URL';
}
