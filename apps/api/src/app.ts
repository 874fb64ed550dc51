import { openApiDocument } from '@rung/contract';
import { sql } from 'drizzle-orm';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Database } from './database/connect.ts';
import type { Dependencies } from './dependencies.ts';
import { serveAccountDeletion } from './features/accountDeletion/routes.ts';
import { serveAccount } from './features/accounts/accountRoutes.ts';
import { serveSignIn } from './features/accounts/signInRoutes.ts';
import { renewToken, requireBearerToken } from './features/accounts/tokens.ts';
import { hasSubscription } from './features/billing/entitlements.ts';
import { serveBilling } from './features/billing/routes.ts';
import { serveCatalogue } from './features/catalogue/routes.ts';
import { serveChat } from './features/chat/routes.ts';
import { serveCoach } from './features/coach/routes.ts';
import { serveFeeds } from './features/groups/feedRoutes.ts';
import { serveGroups } from './features/groups/groupRoutes.ts';
import { serveMembers } from './features/groups/memberRoutes.ts';
import { serveShares } from './features/groups/shareRoutes.ts';
import { servePages } from './features/pages/routes.ts';
import { serveSync } from './features/sync/routes.ts';
import { serveVideos } from './features/videos/routes.ts';
import { createRouter, type Caller } from './http/router.ts';

const FEATURES = [
  serveCatalogue,
  serveSignIn,
  serveAccount,
  serveBilling,
  serveVideos,
  serveCoach,
  serveChat,
  serveGroups,
  serveMembers,
  serveShares,
  serveFeeds,
  serveSync,
  serveAccountDeletion,
  servePages,
];

async function authenticate(db: Database, { headers }: FastifyRequest): Promise<Caller> {
  const token = await requireBearerToken(db, headers.authorization);
  await renewToken(db, token);
  return { userId: token.userId, tokenHash: token.hash };
}

export function serveApi(app: FastifyInstance, dependencies: Dependencies): void {
  const { db } = dependencies;
  app.get('/health', async () => {
    await db.execute(sql`select 1`);
    return { status: 'ok' };
  });
  const openApi = openApiDocument();
  app.get('/openapi.json', () => openApi);

  const router = createRouter(app, {
    authenticate: request => authenticate(db, request),
    hasSubscription: userId => hasSubscription(db, userId),
  });
  FEATURES.forEach(serve => serve(router, dependencies));
}
