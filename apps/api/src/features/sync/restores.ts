import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Database } from '../../database/connect.ts';
import { inTransaction } from '../../database/inTransaction.ts';
import type { Caller } from '../../http/router.ts';
import { users } from '../accounts/tables.ts';
import { revokeOtherTokens } from '../accounts/tokens.ts';
import { lockUser } from '../accounts/users.ts';
import { restoredEpochs } from './tables.ts';

/**
 * The new epoch has every phone compare its history with the server's. The account's other tokens
 * end, because the backup may have brought back some that had been revoked.
 */
export function recordRestore(db: Database, caller: Caller, phonesEpoch?: string): Promise<void> {
  const { userId } = caller;
  return inTransaction(db, async transaction => {
    const user = await lockUser(transaction, userId);
    const added = await transaction
      .insert(restoredEpochs)
      .values({ userId, epoch: phonesEpoch ?? user.epoch })
      .onConflictDoNothing()
      .returning();
    if (added.length === 0) return;

    await transaction.update(users).set({ epoch: randomUUID() }).where(eq(users.id, userId));
    await revokeOtherTokens(transaction, caller, 'backup_restored');
  });
}
