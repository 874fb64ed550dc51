import { ApiError, apiErrors, routes, type SignedIn } from '@rung/contract';
import { eq } from 'drizzle-orm';
import type { Queries } from '../../database/connect.ts';
import type { Caller, Router } from '../../http/router.ts';
import type { Services } from '../../services.ts';
import { issueCode, redeemCode } from './codes.ts';
import { createLimiter } from './limits.ts';
import { hashSecret, isSecretOf } from './secrets.ts';
import { users } from './tables.ts';
import { endTokensOf, issueToken } from './tokens.ts';
import { callersRow, lockUser, toUser, type UserRow } from './users.ts';

async function signIn(db: Queries, user: UserRow, wasPasswordCleared = false): Promise<SignedIn> {
  return { token: await issueToken(db, user.id), user: toUser(user), wasPasswordCleared };
}

/**
 * Anyone can sign up with any address. So the first proof of an address ends the password and the
 * tokens from before it, unless it comes from a phone that is signed in to that account.
 */
async function proveEmail(
  transaction: Queries,
  email: string,
  caller: Caller | null,
): Promise<SignedIn> {
  const user = callersRow(
    await transaction
      .insert(users)
      .values({ email })
      .onConflictDoUpdate({ target: users.email, set: { email } })
      .returning(),
  );
  const isOwnPhone = caller?.userId === user.id;
  const isTakenBack = !user.isEmailConfirmed && user.passwordHash !== null && !isOwnPhone;

  const changes = { isEmailConfirmed: true, passwordHash: isTakenBack ? null : user.passwordHash };
  await transaction.update(users).set(changes).where(eq(users.id, user.id));
  if (isTakenBack) await endTokensOf(transaction, user.id);
  return signIn(transaction, { ...user, ...changes }, isTakenBack);
}

export function serveSignIn(router: Router, { db, mailer }: Services): void {
  const byAddress = createLimiter(db, 'address', { attempts: 100, minutes: 15 });
  const passwordTries = createLimiter(db, 'password', { attempts: 10, minutes: 15 });
  const codeRequests = createLimiter(db, 'code', { attempts: 5, minutes: 60 });

  router.public(routes.signUp, async ({ email, password }, { ip }) => {
    await byAddress.spend(ip);
    const [user] = await db
      .insert(users)
      .values({ email, passwordHash: await hashSecret(password) })
      .onConflictDoNothing()
      .returning();
    if (!user) throw apiErrors.emailTaken();
    return signIn(db, user);
  });

  router.public(routes.logIn, async ({ email, password }, { ip }) => {
    await byAddress.spend(ip);
    await passwordTries.spend(email);
    const [found] = await db.select().from(users).where(eq(users.email, email));
    if (!(await isSecretOf(found?.passwordHash, password)) || !found) {
      throw apiErrors.wrongPassword();
    }
    await passwordTries.forgive(email);

    return db.transaction(async transaction => {
      // The password may have been ended while it was being checked.
      const user = await lockUser(transaction, found.id);
      if (user.passwordHash !== found.passwordHash) throw apiErrors.wrongPassword();
      return signIn(transaction, user);
    });
  });

  router.public(routes.requestCode, async ({ email }, { ip, log }) => {
    if (!mailer) throw new ApiError(503, 'Codes by email are unavailable. Use a password.');
    await byAddress.spend(ip);
    await codeRequests.spend(email);
    await mailer.sendCode(email, await issueCode(db, email)).catch((error: unknown) => {
      log.error(error);
      throw new ApiError(
        503,
        'The code could not be sent. Check the address, or try again shortly.',
      );
    });
    return {};
  });

  router.public(routes.verifyCode, async ({ email, code }, request) => {
    await byAddress.spend(request.ip);
    if (!(await redeemCode(db, email, code))) throw apiErrors.wrongCode();
    await passwordTries.forgive(email);
    const caller = await router.authenticate(request);
    return db.transaction(transaction => proveEmail(transaction, email, caller));
  });
}
