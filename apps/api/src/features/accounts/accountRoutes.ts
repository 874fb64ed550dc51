import { accountErrors, isCodeFresh, routes } from '@rung/contract';
import { inTransaction } from '../../database/inTransaction.ts';
import { isUniqueViolation } from '../../database/isUniqueViolation.ts';
import type { Dependencies } from '../../dependencies.ts';
import { networkOf } from '../../http/network.ts';
import type { Router } from '../../http/router.ts';
import { redeemCode } from './codes.ts';
import { createCredentialChecker } from './credentials.ts';
import { hashSecret } from './secrets.ts';
import { clearCodeUse, getToken, revokeOtherTokens, revokeToken } from './tokens.ts';
import { getUser, lockUser, toUser, updateUser } from './users.ts';

export function serveAccount(router: Router, { db }: Dependencies): void {
  const { checkPassword, checkCode } = createCredentialChecker(db);

  router.signedIn(routes.getMe, async (_input, { userId }) => toUser(await getUser(db, userId)));

  router.signedIn(routes.logOut, async (_input, { tokenHash }) => {
    await revokeToken(db, tokenHash);
    return {};
  });

  router.signedIn(routes.setPassword, async (input, caller, request) => {
    const { password, currentPassword, code } = input;
    const { email } = await getUser(db, caller.userId);
    const attempt = { email, network: networkOf(request) };
    if (currentPassword && !(await checkPassword(attempt, currentPassword))) {
      throw accountErrors.wrongCurrentPassword();
    }
    const sent = code ? await checkCode(attempt, code) : null;
    if (code && !sent) throw accountErrors.wrongCodeWhileSignedIn();
    const passwordHash = await hashSecret(password);

    return inTransaction(db, async transaction => {
      const user = await lockUser(transaction, caller.userId);
      // Read again, since the token may have been revoked while the password was being hashed.
      const { codeUsedAt } = await getToken(transaction, caller.tokenHash);
      if (!currentPassword && !code && !isCodeFresh(codeUsedAt, Date.now())) {
        throw accountErrors.proofNeeded();
      }
      if (sent && !(await redeemCode(transaction, sent))) {
        throw accountErrors.wrongCodeWhileSignedIn();
      }
      await clearCodeUse(transaction, caller.tokenHash);
      await revokeOtherTokens(transaction, caller, 'password_changed');
      const isEmailConfirmed = user.isEmailConfirmed || sent !== null;
      return updateUser(transaction, user, { passwordHash, isEmailConfirmed });
    });
  });

  router.signedIn(routes.correctEmail, async (input, { userId }, request) => {
    const { email, code, currentPassword } = input;
    const network = networkOf(request);
    const { email: mistyped } = await getUser(db, userId);
    if (!(await checkPassword({ email: mistyped, network }, currentPassword))) {
      throw accountErrors.wrongCurrentPassword();
    }
    const sent = await checkCode({ email, network }, code);
    if (!sent) throw accountErrors.wrongCodeWhileSignedIn();

    return inTransaction(db, async transaction => {
      const user = await lockUser(transaction, userId);
      if (user.isEmailConfirmed) throw accountErrors.alreadyConfirmed();
      if (!(await redeemCode(transaction, sent))) throw accountErrors.wrongCodeWhileSignedIn();
      return updateUser(transaction, user, { email, isEmailConfirmed: true });
    }).catch((error: unknown) => {
      throw isUniqueViolation(error) ? accountErrors.emailOfAnotherAccount() : error;
    });
  });
}
