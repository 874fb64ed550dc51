import { newLoginCode } from '@rung/contract';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { randomInt } from 'node:crypto';
import type { Queryable } from '../../database/connect.ts';
import { hashSecret, verifySecret } from './secrets.ts';
import { loginCodes } from './tables.ts';

/** Takes the place of any earlier code for the address. */
export async function issueCode(db: Queryable, email: string): Promise<string> {
  const { code, expiresAt, triesLeft } = newLoginCode(randomInt, Date.now());
  const fresh = { hash: await hashSecret(code), expiresAt, triesLeft };
  await db.delete(loginCodes).where(lt(loginCodes.expiresAt, Date.now()));
  await db
    .insert(loginCodes)
    .values({ email, ...fresh })
    .onConflictDoUpdate({ target: loginCodes.email, set: fresh });
  return code;
}

/** A try is used up before the code is compared, so that guesses sent all at once are counted too. */
export async function redeemCode(db: Queryable, email: string, code: string): Promise<boolean> {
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
  const isRight = await verifySecret(sent?.hash, code);
  if (!sent || !isRight) return false;

  const used = await db
    .delete(loginCodes)
    .where(and(eq(loginCodes.email, email), eq(loginCodes.hash, sent.hash)))
    .returning();
  return used.length === 1;
}
