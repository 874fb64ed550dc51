import { apiErrors, routes } from '@rung/contract';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { inTransaction } from '../../database/inTransaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { networkOf } from '../../http/network.ts';
import type { Router } from '../../http/router.ts';
import { createRateLimiter } from '../../rateLimits/rateLimiter.ts';
import { lockUser } from '../accounts/users.ts';
import {
  leaveGroup,
  lockGroup,
  lockOwnedGroup,
  readGroups,
  requireGroup,
  saveMember,
  unusedJoinCode,
} from './membership.ts';
import { groups } from './tables.ts';

export function serveGroups(router: Router, { db }: Dependencies): void {
  const guessesByUser = createRateLimiter(db, 'join', { attempts: 15, minutes: 15 });
  const guessesByAddress = createRateLimiter(db, 'join-address', { attempts: 100, minutes: 15 });

  router.signedIn(routes.listGroups, async (_input, { userId }) => ({
    groups: await readGroups(db, userId),
  }));

  router.signedIn(routes.getGroup, ({ id }, { userId }) => requireGroup(db, userId, id));

  router.signedIn(routes.createGroup, ({ id = randomUUID(), name, displayName }, { userId }) =>
    inTransaction(db, async transaction => {
      await lockUser(transaction, userId);
      const [group] = await transaction
        .insert(groups)
        .values({ id, name, ownerId: userId, joinCode: await unusedJoinCode(transaction) })
        .onConflictDoUpdate({
          target: groups.id,
          set: { name },
          setWhere: eq(groups.ownerId, userId),
        })
        .returning();
      if (!group) throw apiErrors.idTaken();
      await saveMember(transaction, { groupId: id, userId, displayName });
      return requireGroup(transaction, userId, id);
    }),
  );

  router.signedIn(routes.joinGroup, async ({ code, displayName }, { userId }, request) => {
    await guessesByUser.consume(userId);
    await guessesByAddress.consume(networkOf(request));
    return inTransaction(db, async transaction => {
      await lockUser(transaction, userId);
      const [group] = await transaction
        .select()
        .from(groups)
        .where(eq(groups.joinCode, code))
        .for('update');
      if (!group) throw apiErrors.unknownJoinCode();
      await saveMember(transaction, { groupId: group.id, userId, displayName });
      return requireGroup(transaction, userId, group.id);
    });
  });

  router.signedIn(routes.renameMe, ({ id, displayName }, { userId }) =>
    inTransaction(db, async transaction => {
      await lockGroup(transaction, userId, id);
      await saveMember(transaction, { groupId: id, userId, displayName });
      return {};
    }),
  );

  router.signedIn(routes.leaveGroup, async ({ id }, { userId }) => {
    await inTransaction(db, transaction => leaveGroup(transaction, userId, id));
    return {};
  });

  router.signedIn(routes.renameGroup, ({ id, name }, { userId }) =>
    inTransaction(db, async transaction => {
      await lockOwnedGroup(transaction, userId, id);
      await transaction.update(groups).set({ name }).where(eq(groups.id, id));
      return {};
    }),
  );

  router.signedIn(routes.deleteGroup, ({ id }, { userId }) =>
    inTransaction(db, async transaction => {
      await lockOwnedGroup(transaction, userId, id);
      await transaction.delete(groups).where(eq(groups.id, id));
      return {};
    }),
  );
}
