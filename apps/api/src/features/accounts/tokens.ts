import { accountErrors, apiErrors, type SignOutReason } from '@rung/contract';
import { DAY_MS } from '@rung/domain';
import { and, eq, gte, ne, type SQL } from 'drizzle-orm';
import { randomBytes } from 'node:crypto';
import type { Queryable, Transaction } from '../../database/connect.ts';
import { insertAll } from '../../database/insertAll.ts';
import type { Caller } from '../../http/router.ts';
import { sha256 } from '../../sha256.ts';
import { revokedTokens, tokens } from './tables.ts';

const UNUSED_DAYS_TO_EXPIRE = 90;

type TokenRow = typeof tokens.$inferSelect;

export async function issueToken(
  db: Queryable,
  details: Pick<TokenRow, 'userId' | 'codeUsedAt'>,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db.insert(tokens).values({ ...details, hash: sha256(token), lastUsedAt: Date.now() });
  return token;
}

function hashOfBearer(authorization: string | undefined): string | undefined {
  const sent = authorization?.match(/^Bearer (\S+)$/i)?.[1];
  return sent && sha256(sent);
}

/** The token in an Authorization header, if it is still good. */
export async function findBearerToken(
  db: Queryable,
  authorization: string | undefined,
): Promise<TokenRow | undefined> {
  const hash = hashOfBearer(authorization);
  if (!hash) return undefined;
  const usedSince = Date.now() - UNUSED_DAYS_TO_EXPIRE * DAY_MS;
  const [token] = await db
    .select()
    .from(tokens)
    .where(and(eq(tokens.hash, hash), gte(tokens.lastUsedAt, usedSince)));
  return token;
}

/** Refuses any other request, and says why if its token was revoked from another phone. */
export async function requireBearerToken(
  db: Queryable,
  authorization: string | undefined,
): Promise<TokenRow> {
  const token = await findBearerToken(db, authorization);
  if (token) return token;
  const hash = hashOfBearer(authorization);
  if (!hash) throw apiErrors.signedOut();
  const [revoked] = await db.select().from(revokedTokens).where(eq(revokedTokens.hash, hash));
  throw revoked ? accountErrors.revoked(revoked.reason) : apiErrors.signedOut();
}

/** The row is missing only if the token was revoked while the request ran. */
export async function getToken(db: Queryable, tokenHash: string): Promise<TokenRow> {
  const [token] = await db.select().from(tokens).where(eq(tokens.hash, tokenHash));
  if (!token) throw apiErrors.signedOut();
  return token;
}

/** Once a day is enough to keep a token alive, and spares every other request a write. */
export async function renewToken(db: Queryable, { hash, lastUsedAt }: TokenRow): Promise<void> {
  if (Date.now() - lastUsedAt <= DAY_MS) return;
  await db.update(tokens).set({ lastUsedAt: Date.now() }).where(eq(tokens.hash, hash));
}

export async function clearCodeUse(db: Queryable, tokenHash: string): Promise<void> {
  await db.update(tokens).set({ codeUsedAt: null }).where(eq(tokens.hash, tokenHash));
}

export async function revokeToken(db: Queryable, tokenHash: string): Promise<void> {
  await db.delete(tokens).where(eq(tokens.hash, tokenHash));
}

async function revokeTokens(
  transaction: Transaction,
  where: SQL | undefined,
  reason: SignOutReason,
): Promise<void> {
  const revoked = await transaction.delete(tokens).where(where).returning();
  const rows = revoked.map(({ hash, userId }) => ({ hash, userId, reason }));
  await insertAll(transaction, revokedTokens, rows);
}

export function revokeAllTokens(
  transaction: Transaction,
  userId: string,
  reason: SignOutReason,
): Promise<void> {
  return revokeTokens(transaction, eq(tokens.userId, userId), reason);
}

export function revokeOtherTokens(
  transaction: Transaction,
  { userId, tokenHash }: Caller,
  reason: SignOutReason,
): Promise<void> {
  return revokeTokens(
    transaction,
    and(eq(tokens.userId, userId), ne(tokens.hash, tokenHash)),
    reason,
  );
}
