import { CODE_MINUTES, CODE_TRIES } from '@rung/contract';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { randomInt } from 'node:crypto';
import type { Queries } from '../../database/connect.ts';
import { hashSecret, isSecretOf } from './secrets.ts';
import { loginCodes } from './tables.ts';

/** Takes the place of any earlier code for the address. */
export async function issueCode(db: Queries, email: string): Promise<string> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const fresh = {
    hash: await hashSecret(code),
    expiresAt: Date.now() + CODE_MINUTES * 60_000,
    triesLeft: CODE_TRIES,
  };
  await db.delete(loginCodes).where(lt(loginCodes.expiresAt, Date.now()));
  await db
    .insert(loginCodes)
    .values({ email, ...fresh })
    .onConflictDoUpdate({ target: loginCodes.email, set: fresh });
  return code;
}

/** A try is spent before the code is compared, so that guesses sent all at once are counted too. */
export async function redeemCode(db: Queries, email: string, code: string): Promise<boolean> {
  const [sent] = await db
    .update(loginCodes)
    .set({ triesLeft: sql`${loginCodes.triesLeft} - 1` })
    .where(
      and(
        eq(loginCodes.email, email),
        gt(loginCodes.triesLeft, 0),
        gt(loginCodes.expiresAt, Date.now()),
      ),
    )
    .returning();
  if (!(await isSecretOf(sent?.hash, code)) || !sent) return false;

  const used = await db
    .delete(loginCodes)
    .where(and(eq(loginCodes.email, email), eq(loginCodes.hash, sent.hash)))
    .returning();
  return used.length === 1;
}
