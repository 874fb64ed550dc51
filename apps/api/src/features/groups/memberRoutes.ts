import { apiErrors, routes } from '@rung/contract';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { inTransaction } from '../../database/inTransaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../http/router.ts';
import {
  lockGroup,
  lockOwnedGroup,
  requireGroup,
  requireMember,
  unusedJoinCode,
} from './membership.ts';
import { blocks, groupMembers, groups, nameReports } from './tables.ts';

export function serveMembers(router: Router, { db }: Dependencies): void {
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
    inTransaction(db, async transaction => {
      await lockOwnedGroup(transaction, userId, id);
      const member = await requireMember(transaction, id, memberId);
      if (member.userId === userId) throw apiErrors.notYourself();
      await transaction.delete(groupMembers).where(eq(groupMembers.id, memberId));
      await transaction
        .update(groups)
        .set({ joinCode: await unusedJoinCode(transaction) })
        .where(eq(groups.id, id));
      return {};
    }),
  );

  router.signedIn(routes.blockMember, ({ id, memberId, isBlocked }, { userId }) =>
    inTransaction(db, async transaction => {
      await lockGroup(transaction, userId, id);
      const { userId: blockedId } = await requireMember(transaction, id, memberId);
      if (blockedId === userId) throw apiErrors.notYourself();
      if (isBlocked) {
        await transaction.insert(blocks).values({ userId, blockedId }).onConflictDoNothing();
      } else {
        await transaction
          .delete(blocks)
          .where(and(eq(blocks.userId, userId), eq(blocks.blockedId, blockedId)));
      }
      return {};
    }),
  );

  router.signedIn(routes.reportName, ({ id, memberId }, { userId }) =>
    inTransaction(db, async transaction => {
      const group = await lockGroup(transaction, userId, id);
      const member = memberId ? await requireMember(transaction, id, memberId) : null;
      const reported = member
        ? { reportedId: member.userId, name: member.displayName }
        : { reportedId: group.ownerId, name: group.name };
      await transaction
        .insert(nameReports)
        .values({ reporterId: userId, groupId: id, ...reported })
        .onConflictDoNothing();
      router.app.log.warn({ groupId: id }, 'A name was reported.');
      return {};
    }),
  );
}
