import { ApiError, apiErrors, routes, shouldClearPassword, type SignedIn } from '@rung/contract';
import { eq } from 'drizzle-orm';
import type { Queryable, Transaction } from '../../database/connect.ts';
import { inTransaction } from '../../database/inTransaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Caller, Router } from '../../http/router.ts';
import { createRateLimiter } from '../../rateLimits/rateLimiter.ts';
import { issueCode, redeemCode } from './codes.ts';
import { hashSecret, verifySecret } from './secrets.ts';
import { users } from './tables.ts';
import { issueToken, revokeAllTokens } from './tokens.ts';
import { lockUser, toUser, type UserRow } from './users.ts';

async function signIn(db: Queryable, user: UserRow, wasPasswordCleared = false): Promise<SignedIn> {
  return { token: await issueToken(db, user.id), user: toUser(user), wasPasswordCleared };
}

/** Creates the account, if the address has none yet. */
async function confirmEmailAndSignIn(
  transaction: Transaction,
  email: string,
  caller: Caller | null,
): Promise<SignedIn> {
  await transaction.insert(users).values({ email }).onConflictDoNothing();
  const [user] = await transaction
    .select()
    .from(users)
    .where(eq(users.email, email))
    .for('no key update');
  if (!user) throw apiErrors.signedOut();

  const clearsPassword = shouldClearPassword({
    hasPassword: user.passwordHash !== null,
    isEmailConfirmed: user.isEmailConfirmed,
    isSignedIn: caller?.userId === user.id,
  });
  if (clearsPassword) {
    await transaction.update(users).set({ passwordHash: null }).where(eq(users.id, user.id));
    await revokeAllTokens(transaction, user.id);
  }
  await transaction.update(users).set({ isEmailConfirmed: true }).where(eq(users.id, user.id));
  return signIn(transaction, { ...user, isEmailConfirmed: true }, clearsPassword);
}

export function serveSignIn(router: Router, { db, mailer }: Dependencies): void {
  const serve = router.publicLimitedBy(
    createRateLimiter(db, 'address', { attempts: 100, minutes: 15 }),
  );
  const passwordTries = createRateLimiter(db, 'password', { attempts: 10, minutes: 15 });
  const codeRequests = createRateLimiter(db, 'code', { attempts: 5, minutes: 60 });

  serve(routes.signUp, async ({ email, password }) => {
    const [user] = await db
      .insert(users)
      .values({ email, passwordHash: await hashSecret(password) })
      .onConflictDoNothing()
      .returning();
    if (!user) throw apiErrors.emailTaken();
    return signIn(db, user);
  });

  serve(routes.logIn, async ({ email, password }) => {
    await passwordTries.consume(email);
    const [found] = await db.select().from(users).where(eq(users.email, email));
    const isRight = await verifySecret(found?.passwordHash, password);
    if (!found || !isRight) throw apiErrors.wrongPassword();
    await passwordTries.reset(email);

    return inTransaction(db, async transaction => {
      // The password may have been ended while it was being checked.
      const user = await lockUser(transaction, found.id);
      if (user.passwordHash !== found.passwordHash) throw apiErrors.wrongPassword();
      return signIn(transaction, user);
    });
  });

  serve(routes.requestCode, async ({ email }) => {
    if (!mailer) throw new ApiError(503, 'Codes by email are unavailable. Use a password.');
    await codeRequests.consume(email);
    await mailer.sendCode(email, await issueCode(db, email)).catch((cause: unknown) => {
      throw new ApiError(
        503,
        'The code could not be sent. Check the address, or try again shortly.',
        { cause },
      );
    });
    return {};
  });

  serve(routes.verifyCode, async ({ email, code }, request) => {
    if (!(await redeemCode(db, email, code))) throw apiErrors.wrongCode();
    await passwordTries.reset(email);
    const caller = await router.authenticate(request);
    return inTransaction(db, transaction => confirmEmailAndSignIn(transaction, email, caller));
  });
}
