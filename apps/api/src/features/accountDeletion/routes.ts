import { routes } from '@rung/contract';
import { eq } from 'drizzle-orm';
import { inTransaction } from '../../database/inTransaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../http/router.ts';
import { loginCodes, users } from '../accounts/tables.ts';
import { lockUser } from '../accounts/users.ts';
import { leaveGroup, readGroups } from '../groups/membership.ts';
import { removeClipsOfUser } from '../videos/storage.ts';

export function serveAccountDeletion(router: Router, { db, settings }: Dependencies): void {
  router.signedIn(routes.deleteMe, async (_input, { userId }) => {
    await inTransaction(db, async transaction => {
      for (const { id } of await readGroups(transaction, userId)) {
        await leaveGroup(transaction, userId, id);
      }
      const { email } = await lockUser(transaction, userId);
      // Foreign keys take every other row of the user with this one.
      await transaction.delete(users).where(eq(users.id, userId));
      await transaction.delete(loginCodes).where(eq(loginCodes.email, email));
    });
    await removeClipsOfUser(settings.VIDEO_FOLDER, userId);
    return {};
  });
}
