import {
  apiErrors,
  newJoinCode,
  requireRoomToJoin,
  requireUnusedName,
  type Group,
} from '@rung/contract';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { randomInt } from 'node:crypto';
import type { Queryable, Transaction } from '../../database/connect.ts';
import { groupMembers, groups } from './tables.ts';

type GroupRow = typeof groups.$inferSelect;
type MemberRow = typeof groupMembers.$inferSelect;

/** The user's groups, in the order in which they joined them. */
export function readGroups(db: Queryable, userId: string, where?: SQL): Promise<Group[]> {
  return db
    .select({
      id: groups.id,
      name: groups.name,
      joinCode: groups.joinCode,
      isOwner: sql<boolean>`${groups.ownerId} = ${userId}`,
      memberCount: db.$count(groupMembers, eq(groupMembers.groupId, groups.id)),
      displayName: groupMembers.displayName,
    })
    .from(groupMembers)
    .innerJoin(groups, eq(groups.id, groupMembers.groupId))
    .where(and(eq(groupMembers.userId, userId), where))
    .orderBy(groupMembers.joinOrder);
}

/** To anyone outside it, a group does not exist. */
export async function requireGroup(db: Queryable, userId: string, groupId: string): Promise<Group> {
  const [group] = await readGroups(db, userId, eq(groups.id, groupId));
  if (!group) throw apiErrors.notFound('group');
  return group;
}

export async function requireMember(
  db: Queryable,
  groupId: string,
  memberId: string,
): Promise<MemberRow> {
  const [member] = await db
    .select()
    .from(groupMembers)
    .where(and(eq(groupMembers.groupId, groupId), eq(groupMembers.id, memberId)));
  if (!member) throw apiErrors.notFound('member');
  return member;
}

/**
 * Holds one of the user's groups until the commit, so that joins, removals and handovers never cross.
 * A transaction that locks the user too does that first, as deleting an account does.
 */
export async function lockGroup(
  transaction: Transaction,
  userId: string,
  groupId: string,
): Promise<GroupRow> {
  const [group] = await transaction
    .select()
    .from(groups)
    .where(eq(groups.id, groupId))
    .for('update');
  if (!group) throw apiErrors.notFound('group');
  await requireGroup(transaction, userId, groupId);
  return group;
}

export async function lockOwnedGroup(
  transaction: Transaction,
  userId: string,
  groupId: string,
): Promise<void> {
  const { ownerId } = await lockGroup(transaction, userId, groupId);
  if (ownerId !== userId) throw apiErrors.notOwner();
}

export async function unusedJoinCode(db: Queryable): Promise<string> {
  const code = newJoinCode(randomInt);
  return (await db.$count(groups, eq(groups.joinCode, code))) === 0 ? code : unusedJoinCode(db);
}

/**
 * Adds a member, or changes the name of one who is in the group. Lock the group first, and before it
 * a user who may be new to it, or parallel requests would pass the caps together.
 */
export async function saveMember(
  transaction: Transaction,
  member: typeof groupMembers.$inferInsert,
): Promise<void> {
  const { groupId, userId, displayName } = member;
  const members = await transaction
    .select({ userId: groupMembers.userId, displayName: groupMembers.displayName })
    .from(groupMembers)
    .where(eq(groupMembers.groupId, groupId));
  if (!members.some(other => other.userId === userId)) {
    const groupsOfUser = await transaction.$count(groupMembers, eq(groupMembers.userId, userId));
    requireRoomToJoin({ groupsOfUser, membersOfGroup: members.length });
  }
  requireUnusedName(
    displayName,
    members.filter(other => other.userId !== userId),
  );
  await transaction
    .insert(groupMembers)
    .values(member)
    .onConflictDoUpdate({
      target: [groupMembers.groupId, groupMembers.userId],
      set: { displayName },
    });
}

/** An owner hands over to the longest-standing member. The last one out ends the group. */
export async function leaveGroup(
  transaction: Transaction,
  userId: string,
  groupId: string,
): Promise<void> {
  const { ownerId } = await lockGroup(transaction, userId, groupId);
  const inGroup = eq(groupMembers.groupId, groupId);
  await transaction.delete(groupMembers).where(and(inGroup, eq(groupMembers.userId, userId)));
  if (ownerId !== userId) return;

  const [nextOwner] = await transaction
    .select()
    .from(groupMembers)
    .where(inGroup)
    .orderBy(groupMembers.joinOrder)
    .limit(1);
  if (nextOwner) {
    await transaction
      .update(groups)
      .set({ ownerId: nextOwner.userId })
      .where(eq(groups.id, groupId));
  } else {
    await transaction.delete(groups).where(eq(groups.id, groupId));
  }
}
