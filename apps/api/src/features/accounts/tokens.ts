import { DAY_MS } from '@rung/domain';
import { and, eq, exists, getTableColumns, gt, ne, sql } from 'drizzle-orm';
import type { Queries } from '../../database/connect.ts';
import type { Authenticate } from '../../http/router.ts';
import { entitlements } from '../billing/tables.ts';
import { fingerprint, newToken } from './secrets.ts';
import { tokens } from './tables.ts';

const UNUSED_DAYS_TO_EXPIRE = 90;

export async function issueToken(db: Queries, userId: string): Promise<string> {
  const token = newToken();
  await db.insert(tokens).values({ hash: fingerprint(token), userId, lastUsedAt: Date.now() });
  return token;
}

export async function endToken(db: Queries, tokenHash: string): Promise<void> {
  await db.delete(tokens).where(eq(tokens.hash, tokenHash));
}

export async function endTokensOf(db: Queries, userId: string, exceptHash = ''): Promise<void> {
  await db.delete(tokens).where(and(eq(tokens.userId, userId), ne(tokens.hash, exceptHash)));
}

export function createAuthenticator(db: Queries): Authenticate {
  const isSubscriber = exists(
    db
      .select()
      .from(entitlements)
      .where(and(eq(entitlements.userId, tokens.userId), gt(entitlements.expiresAt, sql`now()`))),
  );
  const findToken = db
    .select({ ...getTableColumns(tokens), isSubscriber: isSubscriber.mapWith(Boolean) })
    .from(tokens)
    .where(eq(tokens.hash, sql.placeholder('hash')))
    .prepare('find_token');

  return async ({ headers, ip }) => {
    const sent = /^Bearer (\S+)$/i.exec(headers.authorization ?? '')?.[1];
    const [token] = sent ? await findToken.execute({ hash: fingerprint(sent) }) : [];
    if (!token) return null;

    const unusedDays = (Date.now() - token.lastUsedAt) / DAY_MS;
    if (unusedDays > UNUSED_DAYS_TO_EXPIRE) return null;
    // Once a day is enough to keep it alive, and spares every other request a write.
    if (unusedDays > 1) {
      await db.update(tokens).set({ lastUsedAt: Date.now() }).where(eq(tokens.hash, token.hash));
    }
    return {
      userId: token.userId,
      tokenHash: token.hash,
      isSubscriber: token.isSubscriber,
      address: ip,
    };
  };
}
