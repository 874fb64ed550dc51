import helmet from '@fastify/helmet';
import { MAX_BODY_BYTES, openApiDocument, ApiError } from '@rung/contract';
import { sql } from 'drizzle-orm';
import Fastify, { type FastifyInstance } from 'fastify';
import { serveAccount } from './features/accounts/accountRoutes.ts';
import { serveSignIn } from './features/accounts/signInRoutes.ts';
import { createAuthenticator } from './features/accounts/tokens.ts';
import { serveBilling } from './features/billing/routes.ts';
import { serveCoach } from './features/coach/routes.ts';
import { serveFeeds } from './features/groups/feedRoutes.ts';
import { serveGroups } from './features/groups/groupRoutes.ts';
import { serveMembers } from './features/groups/memberRoutes.ts';
import { serveShares } from './features/groups/shareRoutes.ts';
import { serveHistory } from './features/history/routes.ts';
import { servePages } from './features/pages/routes.ts';
import { serveVideos } from './features/videos/routes.ts';
import { answerError } from './http/errors.ts';
import { createRouter } from './http/router.ts';
import type { Services } from './services.ts';

const FEATURES = [
  serveSignIn,
  serveAccount,
  serveHistory,
  serveVideos,
  serveBilling,
  serveCoach,
  serveGroups,
  serveMembers,
  serveShares,
  serveFeeds,
  servePages,
];

export function buildApp(services: Services): FastifyInstance {
  const { db, settings } = services;
  const app = Fastify({
    logger: { level: settings.LOG_LEVEL },
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 10 * 60_000,
    trustProxy: (_address, hop) => hop < settings.PROXY_HOPS,
  });

  app.register(helmet);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => {
    throw new ApiError(404, 'There is no such route.');
  });

  app.get('/health', async () => {
    await db.execute(sql`select 1`);
    return { status: 'ok' };
  });
  const openApi = openApiDocument();
  app.get('/openapi.json', () => openApi);

  const router = createRouter(app, createAuthenticator(db));
  FEATURES.forEach(serve => serve(router, services));
  return app;
}
