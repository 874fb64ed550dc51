import { DAY_MS } from '@rung/domain';
import { and, eq, gte, ne } from 'drizzle-orm';
import { randomBytes } from 'node:crypto';
import type { Queryable } from '../../database/connect.ts';
import type { Caller } from '../../http/router.ts';
import { sha256 } from '../../sha256.ts';
import { tokens } from './tables.ts';

const UNUSED_DAYS_TO_EXPIRE = 90;

type TokenRow = typeof tokens.$inferSelect;

export async function issueToken(db: Queryable, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db.insert(tokens).values({ hash: sha256(token), userId, lastUsedAt: Date.now() });
  return token;
}

/** The token in an Authorization header, if it is still good. */
export async function findBearerToken(
  db: Queryable,
  authorization: string | undefined,
): Promise<TokenRow | undefined> {
  const sent = authorization?.match(/^Bearer (\S+)$/i)?.[1];
  if (!sent) return undefined;
  const usedSince = Date.now() - UNUSED_DAYS_TO_EXPIRE * DAY_MS;
  const [token] = await db
    .select()
    .from(tokens)
    .where(and(eq(tokens.hash, sha256(sent)), gte(tokens.lastUsedAt, usedSince)));
  return token;
}

/** Once a day is enough to keep a token alive, and spares every other request a write. */
export async function renewToken(db: Queryable, { hash, lastUsedAt }: TokenRow): Promise<void> {
  if (Date.now() - lastUsedAt <= DAY_MS) return;
  await db.update(tokens).set({ lastUsedAt: Date.now() }).where(eq(tokens.hash, hash));
}

export async function revokeToken(db: Queryable, tokenHash: string): Promise<void> {
  await db.delete(tokens).where(eq(tokens.hash, tokenHash));
}

export async function revokeAllTokens(db: Queryable, userId: string): Promise<void> {
  await db.delete(tokens).where(eq(tokens.userId, userId));
}

export async function revokeOtherTokens(
  db: Queryable,
  { userId, tokenHash }: Caller,
): Promise<void> {
  await db.delete(tokens).where(and(eq(tokens.userId, userId), ne(tokens.hash, tokenHash)));
}
