import { apiErrors, routes } from '@rung/contract';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import type { Router } from '../../http/router.ts';
import type { Services } from '../../services.ts';
import { changeGroup, requireGroup, requireMember, unusedJoinCode } from './membership.ts';
import { blocks, groupMembers, groups, nameReports } from './tables.ts';

export function serveMembers(router: Router, { db }: Services): void {
  router.signedIn(routes.listMembers, async ({ id }, { userId }) => {
    await requireGroup(db, userId, id);
    const members = await db
      .select({
        memberId: groupMembers.id,
        displayName: groupMembers.displayName,
        isMe: sql<boolean>`${groupMembers.userId} = ${userId}`,
        isOwner: sql<boolean>`${groupMembers.userId} = ${groups.ownerId}`,
        isBlocked: isNotNull(blocks.userId).mapWith(Boolean),
      })
      .from(groupMembers)
      .innerJoin(groups, eq(groups.id, groupMembers.groupId))
      .leftJoin(blocks, and(eq(blocks.userId, userId), eq(blocks.blockedId, groupMembers.userId)))
      .where(eq(groupMembers.groupId, id))
      .orderBy(groupMembers.joinOrder);
    return { members };
  });

  router.signedIn(routes.removeMember, ({ id, memberId }, { userId }) =>
    changeGroup(db, { userId, groupId: id, role: 'owner' }, async transaction => {
      if ((await requireMember(transaction, id, memberId)).userId === userId) {
        throw apiErrors.notYourself();
      }
      await transaction.delete(groupMembers).where(eq(groupMembers.id, memberId));
      await transaction
        .update(groups)
        .set({ joinCode: await unusedJoinCode(transaction) })
        .where(eq(groups.id, id));
    }),
  );

  router.signedIn(routes.blockMember, ({ id, memberId, isBlocked }, { userId }) =>
    changeGroup(db, { userId, groupId: id, role: 'member' }, async transaction => {
      const { userId: blockedId } = await requireMember(transaction, id, memberId);
      if (blockedId === userId) throw apiErrors.notYourself();
      if (isBlocked) {
        await transaction.insert(blocks).values({ userId, blockedId }).onConflictDoNothing();
      } else {
        await transaction
          .delete(blocks)
          .where(and(eq(blocks.userId, userId), eq(blocks.blockedId, blockedId)));
      }
    }),
  );

  router.signedIn(routes.reportName, ({ id, memberId }, { userId }) =>
    changeGroup(db, { userId, groupId: id, role: 'member' }, async (transaction, group) => {
      const member = memberId ? await requireMember(transaction, id, memberId) : null;
      const reported = member
        ? { reportedId: member.userId, name: member.displayName }
        : { reportedId: group.ownerId, name: group.name };
      await transaction
        .insert(nameReports)
        .values({ reporterId: userId, groupId: id, ...reported })
        .onConflictDoNothing();
      router.app.log.warn({ groupId: id }, 'A name was reported.');
    }),
  );
}
