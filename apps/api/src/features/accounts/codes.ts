import type { LoginCode } from '@rung/contract';
import { and, desc, eq, gt, lt, ne, sql } from 'drizzle-orm';
import type { Queryable, Transaction } from '../../database/connect.ts';
import { sha256 } from '../../sha256.ts';
import type { SignInAttempt } from './attempts.ts';
import { hashSecret, verifySecret } from './secrets.ts';
import { loginCodes } from './tables.ts';

// Each network that asks has a code of its own, so that a stranger can neither replace the code
// that the owner is typing nor use up its tries.

export type CodeRow = typeof loginCodes.$inferSelect;

export async function saveCode(
  db: Queryable,
  { email, network }: SignInAttempt,
  { code, expiresAt, triesLeft }: LoginCode,
): Promise<void> {
  const fresh = { hash: await hashSecret(code), expiresAt, triesLeft };
  await db.delete(loginCodes).where(lt(loginCodes.expiresAt, Date.now()));
  await db
    .insert(loginCodes)
    .values({ email, networkHash: sha256(network), ...fresh })
    .onConflictDoUpdate({ target: [loginCodes.email, loginCodes.networkHash], set: fresh });
}

/**
 * Compares a guess with this network's code, at the cost of a try if it is wrong, and with the
 * latest from any other, since a phone may change networks while it waits for the email.
 */
export async function tryCode(
  db: Queryable,
  { email, network }: SignInAttempt,
  code: string,
): Promise<CodeRow | null> {
  const { hash, networkHash, triesLeft, expiresAt } = loginCodes;
  const isLive = and(eq(loginCodes.email, email), gt(triesLeft, 0), gt(expiresAt, Date.now()));

  const [own] = await db
    .update(loginCodes)
    .set({ triesLeft: sql`${triesLeft} - 1` })
    .where(and(isLive, eq(networkHash, sha256(network))))
    .returning();
  if (own && (await verifySecret(own.hash, code))) {
    await db
      .update(loginCodes)
      .set({ triesLeft: sql`${triesLeft} + 1` })
      .where(and(eq(loginCodes.email, email), eq(hash, own.hash)));
    return own;
  }

  const [other] = await db
    .select()
    .from(loginCodes)
    .where(and(isLive, ne(networkHash, sha256(network))))
    .orderBy(desc(expiresAt))
    .limit(1);
  return other && (await verifySecret(other.hash, code)) ? other : null;
}

/** Ends every code of the address. Returns false if another request has used this one already. */
export async function redeemCode(
  transaction: Transaction,
  { email, hash }: CodeRow,
): Promise<boolean> {
  const ended = await transaction.delete(loginCodes).where(eq(loginCodes.email, email)).returning();
  return ended.some(row => row.hash === hash);
}
