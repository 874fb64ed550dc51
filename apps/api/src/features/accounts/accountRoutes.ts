import { apiErrors, routes } from '@rung/contract';
import { eq } from 'drizzle-orm';
import { inTransaction } from '../../database/inTransaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../http/router.ts';
import { hashSecret } from './secrets.ts';
import { tokens, users } from './tables.ts';
import { revokeOtherTokens, revokeToken } from './tokens.ts';
import { getUser, lockUser, toUser } from './users.ts';

export function serveAccount(router: Router, { db }: Dependencies): void {
  router.signedIn(routes.getMe, async (_input, { userId }) => toUser(await getUser(db, userId)));

  router.signedIn(routes.logOut, async (_input, { tokenHash }) => {
    await revokeToken(db, tokenHash);
    return {};
  });

  router.signedIn(routes.setPassword, async ({ password }, caller) => {
    const passwordHash = await hashSecret(password);
    await inTransaction(db, async transaction => {
      await lockUser(transaction, caller.userId);
      // The token may have been revoked while the password was being hashed.
      if ((await transaction.$count(tokens, eq(tokens.hash, caller.tokenHash))) === 0) {
        throw apiErrors.signedOut();
      }
      await transaction.update(users).set({ passwordHash }).where(eq(users.id, caller.userId));
      await revokeOtherTokens(transaction, caller);
    });
    return {};
  });
}
