import { apiErrors, routes } from '@rung/contract';
import { eq } from 'drizzle-orm';
import type { Router } from '../../http/router.ts';
import type { Services } from '../../services.ts';
import { groupsOf, leaveGroup } from '../groups/membership.ts';
import { removeClips } from '../videos/files.ts';
import { hashSecret } from './secrets.ts';
import { loginCodes, tokens, users } from './tables.ts';
import { endToken, endTokensOf } from './tokens.ts';
import { callersRow, getUser, lockUser, toUser } from './users.ts';

export function serveAccount(router: Router, { db, settings }: Services): void {
  router.signedIn(routes.getMe, async (_input, { userId }) => toUser(await getUser(db, userId)));

  router.signedIn(routes.logOut, async (_input, { tokenHash }) => {
    await endToken(db, tokenHash);
    return {};
  });

  router.signedIn(routes.setPassword, async ({ password }, { userId, tokenHash }) => {
    const passwordHash = await hashSecret(password);
    await db.transaction(async transaction => {
      await lockUser(transaction, userId);
      // The token may have been ended while the password was being hashed.
      if ((await transaction.$count(tokens, eq(tokens.hash, tokenHash))) === 0) {
        throw apiErrors.signedOut();
      }
      await transaction.update(users).set({ passwordHash }).where(eq(users.id, userId));
      await endTokensOf(transaction, userId, tokenHash);
    });
    return {};
  });

  router.signedIn(routes.deleteMe, async (_input, { userId }) => {
    await db.transaction(async transaction => {
      for (const { id } of await groupsOf(transaction, userId)) {
        await leaveGroup(transaction, userId, id);
      }
      const { email } = callersRow(
        await transaction.delete(users).where(eq(users.id, userId)).returning(),
      );
      await transaction.delete(loginCodes).where(eq(loginCodes.email, email));
    });
    await removeClips(settings.VIDEO_FOLDER, userId);
    return {};
  });
}
