import { ApiError, apiErrors, routes } from '@rung/contract';
import { eq } from 'drizzle-orm';
import type { Queries } from '../../database/connect.ts';
import type { Router } from '../../http/router.ts';
import type { Services } from '../../services.ts';
import { createLimiter } from '../accounts/limits.ts';
import { changeGroup, groupsOf, leaveGroup, requireGroup, unusedJoinCode } from './membership.ts';
import { groupMembers, groups } from './tables.ts';

const MOST_GROUPS = 50;
const MOST_MEMBERS = 1000;

async function join(transaction: Queries, member: typeof groupMembers.$inferInsert): Promise<void> {
  if (
    (await transaction.$count(groupMembers, eq(groupMembers.userId, member.userId))) >= MOST_GROUPS
  ) {
    throw new ApiError(409, `You can be in at most ${MOST_GROUPS} groups.`);
  }
  if (
    (await transaction.$count(groupMembers, eq(groupMembers.groupId, member.groupId))) >=
    MOST_MEMBERS
  ) {
    throw new ApiError(409, `This group is full, at ${MOST_MEMBERS} members.`);
  }
  await transaction
    .insert(groupMembers)
    .values(member)
    .onConflictDoUpdate({
      target: [groupMembers.groupId, groupMembers.userId],
      set: { displayName: member.displayName },
    });
}

export function serveGroups(router: Router, { db }: Services): void {
  const guessesByUser = createLimiter(db, 'join', { attempts: 15, minutes: 15 });
  const guessesByAddress = createLimiter(db, 'join-address', { attempts: 100, minutes: 15 });

  router.signedIn(routes.listGroups, async (_input, { userId }) => ({
    groups: await groupsOf(db, userId),
  }));
  router.signedIn(routes.getGroup, ({ id }, { userId }) => requireGroup(db, userId, id));
  router.signedIn(routes.leaveGroup, ({ id }, { userId }) => leaveGroup(db, userId, id));

  router.signedIn(routes.createGroup, ({ name, displayName }, { userId }) =>
    db.transaction(async transaction => {
      const groupId = crypto.randomUUID();
      await transaction.insert(groups).values({
        id: groupId,
        name,
        ownerId: userId,
        joinCode: await unusedJoinCode(transaction),
      });
      await join(transaction, { groupId, userId, displayName });
      return requireGroup(transaction, userId, groupId);
    }),
  );

  router.signedIn(routes.joinGroup, async ({ code, displayName }, { userId, address }) => {
    await guessesByUser.spend(userId);
    await guessesByAddress.spend(address);
    return db.transaction(async transaction => {
      const [group] = await transaction
        .select()
        .from(groups)
        .where(eq(groups.joinCode, code))
        .for('update');
      if (!group) throw apiErrors.unknownJoinCode();
      await join(transaction, { groupId: group.id, userId, displayName });
      return requireGroup(transaction, userId, group.id);
    });
  });

  router.signedIn(routes.renameGroup, ({ id, name }, { userId }) =>
    changeGroup(db, { userId, groupId: id, role: 'owner' }, transaction =>
      transaction.update(groups).set({ name }).where(eq(groups.id, id)),
    ),
  );

  router.signedIn(routes.deleteGroup, ({ id }, { userId }) =>
    changeGroup(db, { userId, groupId: id, role: 'owner' }, transaction =>
      transaction.delete(groups).where(eq(groups.id, id)),
    ),
  );
}
