import { newJoinCode, apiErrors, type Group } from '@rung/contract';
import { and, eq, sql } from 'drizzle-orm';
import { randomInt } from 'node:crypto';
import type { Queries } from '../../database/connect.ts';
import { prepared } from '../../database/prepared.ts';
import { groupMembers, groups } from './tables.ts';

type GroupRow = typeof groups.$inferSelect;
type MemberRow = typeof groupMembers.$inferSelect;

const selectGroups = prepared('select_groups', db =>
  db
    .select({
      id: groups.id,
      name: groups.name,
      joinCode: groups.joinCode,
      isOwner: sql<boolean>`${groups.ownerId} = ${sql.placeholder('userId')}`,
      memberCount: sql<number>`(select count(*)::int from group_members everyone where everyone.group_id = ${groups.id})`,
      displayName: groupMembers.displayName,
    })
    .from(groupMembers)
    .innerJoin(groups, eq(groups.id, groupMembers.groupId))
    .where(eq(groupMembers.userId, sql.placeholder('userId')))
    .orderBy(groupMembers.joinOrder),
);

export function groupsOf(db: Queries, userId: string): Promise<Group[]> {
  return selectGroups(db).execute({ userId });
}

/** To anyone outside it, a group does not exist. */
export async function requireGroup(db: Queries, userId: string, groupId: string): Promise<Group> {
  const group = (await groupsOf(db, userId)).find(({ id }) => id === groupId);
  if (!group) throw apiErrors.notFound('group');
  return group;
}

export async function requireMember(
  db: Queries,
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

/** Makes a change with the group locked, so that joins, removals and handovers never cross. */
export function changeGroup(
  db: Queries,
  { userId, groupId, role }: { userId: string; groupId: string; role: 'member' | 'owner' },
  change: (transaction: Queries, group: GroupRow) => Promise<unknown>,
): Promise<Record<string, never>> {
  return db.transaction(async transaction => {
    const [group] = await transaction
      .select()
      .from(groups)
      .where(eq(groups.id, groupId))
      .for('update');
    const { isOwner } = await requireGroup(transaction, userId, groupId);
    if (!group || (role === 'owner' && !isOwner)) throw apiErrors.notOwner();
    await change(transaction, group);
    return {};
  });
}

export async function unusedJoinCode(db: Queries): Promise<string> {
  const code = newJoinCode(randomInt);
  return (await db.$count(groups, eq(groups.joinCode, code))) === 0 ? code : unusedJoinCode(db);
}

/** An owner hands over to the longest-standing member. The last one out ends the group. */
export function leaveGroup(
  db: Queries,
  userId: string,
  groupId: string,
): Promise<Record<string, never>> {
  return changeGroup(db, { userId, groupId, role: 'member' }, async (transaction, { ownerId }) => {
    const inGroup = eq(groupMembers.groupId, groupId);
    await transaction.delete(groupMembers).where(and(inGroup, eq(groupMembers.userId, userId)));
    if (ownerId !== userId) return;

    const [heir] = await transaction
      .select()
      .from(groupMembers)
      .where(inGroup)
      .orderBy(groupMembers.joinOrder)
      .limit(1);
    if (heir) {
      await transaction.update(groups).set({ ownerId: heir.userId }).where(eq(groups.id, groupId));
    } else {
      await transaction.delete(groups).where(eq(groups.id, groupId));
    }
  });
}
