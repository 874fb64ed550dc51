import {
  accountErrors,
  ApiError,
  apiErrors,
  newLoginCode,
  routes,
  shouldClearPassword,
  type SignedIn,
} from '@rung/contract';
import { eq } from 'drizzle-orm';
import { randomInt } from 'node:crypto';
import type { Queryable, Transaction } from '../../database/connect.ts';
import { inTransaction } from '../../database/inTransaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { networkOf } from '../../http/network.ts';
import type { Router } from '../../http/router.ts';
import { createRateLimiter } from '../../rateLimits/rateLimiter.ts';
import { createAttemptLimiter } from './attempts.ts';
import { redeemCode, saveCode } from './codes.ts';
import { createCredentialChecker } from './credentials.ts';
import { hashSecret } from './secrets.ts';
import { users } from './tables.ts';
import { findBearerToken, issueToken, revokeAllTokens } from './tokens.ts';
import { lockUser, toUser, updateUser, type UserRow } from './users.ts';

async function signInByPassword(db: Queryable, user: UserRow): Promise<SignedIn> {
  const token = await issueToken(db, { userId: user.id, codeUsedAt: null });
  return { token, user: toUser(user), wasPasswordCleared: false };
}

/** Confirms the address, and creates its account if it has none yet. */
async function signInByCode(
  transaction: Transaction,
  email: string,
  claims: { signedInUserId: string | undefined; knowsPassword: boolean; mayClearPassword: boolean },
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
    isSignedIn: claims.signedInUserId === user.id,
    knowsPassword: claims.knowsPassword,
  });
  if (clearsPassword) {
    if (!claims.mayClearPassword) throw accountErrors.wouldClearPassword();
    await updateUser(transaction, user, { passwordHash: null });
    await revokeAllTokens(transaction, user.id, 'email_confirmed');
  }
  return {
    token: await issueToken(transaction, { userId: user.id, codeUsedAt: Date.now() }),
    user: await updateUser(transaction, user, { isEmailConfirmed: true }),
    wasPasswordCleared: clearsPassword,
  };
}

export function serveSignIn(router: Router, { db, mailer }: Dependencies): void {
  const serve = router.publicLimitedBy(
    createRateLimiter(db, 'address', { attempts: 100, minutes: 15 }),
  );
  const codeRequests = createAttemptLimiter(db, 'code', { perNetwork: 5, inAll: 50, minutes: 60 });
  const { checkPassword, checkCode } = createCredentialChecker(db);

  serve(routes.signUp, async ({ email, password }) => {
    const [user] = await db
      .insert(users)
      .values({ email, passwordHash: await hashSecret(password) })
      .onConflictDoNothing()
      .returning();
    if (!user) throw accountErrors.emailTaken();
    return signInByPassword(db, user);
  });

  serve(routes.logIn, async ({ email, password }, request) => {
    const found = await checkPassword({ email, network: networkOf(request) }, password);
    if (!found) throw accountErrors.wrongPassword();

    return inTransaction(db, async transaction => {
      // The password may have been ended while it was being checked.
      const user = await lockUser(transaction, found.id);
      if (user.passwordHash !== found.passwordHash) throw accountErrors.wrongPassword();
      return signInByPassword(transaction, user);
    });
  });

  serve(routes.requestCode, async ({ email }, request) => {
    if (!mailer) throw new ApiError(503, 'Codes by email are unavailable. Use a password.');
    const attempt = { email, network: networkOf(request) };
    await codeRequests.consume(attempt);

    const loginCode = newLoginCode(randomInt, Date.now());
    try {
      await mailer.sendCode(email, loginCode.code);
    } catch (cause) {
      await codeRequests.refund(attempt);
      throw accountErrors.codeNotSent(cause);
    }
    // Only now, so that a failure leaves the last code that did arrive in place.
    await saveCode(db, attempt, loginCode);
    return {};
  });

  serve(routes.verifyCode, async ({ email, code, password, mayClearPassword }, request) => {
    const attempt = { email, network: networkOf(request) };
    const sent = await checkCode(attempt, code);
    if (!sent) throw accountErrors.wrongCode();
    const knowsPassword = password !== undefined;
    if (knowsPassword && !(await checkPassword(attempt, password))) {
      throw accountErrors.wrongPassword();
    }
    const signedInUserId = (await findBearerToken(db, request.headers.authorization))?.userId;

    return inTransaction(db, async transaction => {
      const claims = { signedInUserId, knowsPassword, mayClearPassword };
      const signedIn = await signInByCode(transaction, email, claims);
      // After the user's row, which every transaction locks before that user's codes.
      if (!(await redeemCode(transaction, sent))) throw accountErrors.wrongCode();
      return signedIn;
    });
  });
}
