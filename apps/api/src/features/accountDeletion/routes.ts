import { routes } from '@rung/contract';
import { eq, sql } from 'drizzle-orm';
import type { Transaction } from '../../database/connect.ts';
import { inTransaction } from '../../database/inTransaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../http/router.ts';
import { loginCodes, users } from '../accounts/tables.ts';
import { lockUser } from '../accounts/users.ts';
import { leaveGroup, readGroups } from '../groups/membership.ts';
import { groupMembers, groups } from '../groups/tables.ts';
import { removeClipsOfUser } from '../videos/storage.ts';

async function leaveEveryGroup(transaction: Transaction, userId: string): Promise<void> {
  // Locked before they are listed, so that no owner deletes one or removes the user in between.
  await transaction
    .select()
    .from(groups)
    .innerJoin(groupMembers, eq(groupMembers.groupId, groups.id))
    .where(eq(groupMembers.userId, userId))
    .for('update', { of: groups });
  for (const { id } of await readGroups(transaction, userId)) {
    await leaveGroup(transaction, userId, id);
  }
}

async function deleteUser(transaction: Transaction, userId: string): Promise<void> {
  // Two users can share groups, blocks and reports, which their deletions would lock in opposite
  // orders. So deletions, which are rare, take turns.
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('rung account deletion'))`);
  // Before their shared sessions, as a sync from their other phone locks them.
  const { email } = await lockUser(transaction, userId);
  await leaveEveryGroup(transaction, userId);
  // Foreign keys take every other row of the user with this one.
  await transaction.delete(users).where(eq(users.id, userId));
  await transaction.delete(loginCodes).where(eq(loginCodes.email, email));
}

export function serveAccountDeletion(router: Router, { db, settings }: Dependencies): void {
  router.signedIn(routes.deleteMe, async (_input, { userId }) => {
    await inTransaction(db, async transaction => {
      await deleteUser(transaction, userId);
      // Before the commit, since nothing comes back for the clips of an account that is gone.
      await removeClipsOfUser(settings.VIDEO_FOLDER, userId);
    });
    return {};
  });
}
