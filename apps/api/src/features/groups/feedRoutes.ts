import { FEED_PAGE_SIZE, rankMembers, routes, toFeedLifts } from '@rung/contract';
import { addDays, isoWeekOf, isOwnLift, mondayOf, utcDateOf } from '@rung/domain';
import { and, between, desc, eq, lt, notInArray, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../database/connect.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../http/router.ts';
import { readOwnLifts } from '../history/readOwnLifts.ts';
import { requireGroup } from './membership.ts';
import { blocks, groupMembers, sharedSessions } from './tables.ts';

/** A block hides each of the two from the other. */
function isVisibleTo(db: Queryable, userId: string): SQL | undefined {
  const blocked = db.select({ id: blocks.blockedId }).from(blocks).where(eq(blocks.userId, userId));
  const blockers = db
    .select({ id: blocks.userId })
    .from(blocks)
    .where(eq(blocks.blockedId, userId));
  return and(notInArray(groupMembers.userId, blocked), notInArray(groupMembers.userId, blockers));
}

const isSharedByMember = and(
  eq(sharedSessions.groupId, groupMembers.groupId),
  eq(sharedSessions.userId, groupMembers.userId),
);

export function serveFeeds(router: Router, { db }: Dependencies): void {
  router.signedIn(routes.getFeed, async ({ id, before }, { userId }) => {
    await requireGroup(db, userId, id);
    const isOnPage = before === undefined ? undefined : lt(sharedSessions.id, before);
    const shares = await db
      .select({
        memberId: groupMembers.id,
        displayName: groupMembers.displayName,
        isMe: sql<boolean>`${groupMembers.userId} = ${userId}`,
        sharerId: sharedSessions.userId,
        shareId: sharedSessions.id,
        date: sharedSessions.date,
        volumeKg: sharedSessions.volumeKg,
        cardioS: sharedSessions.cardioS,
        lifts: sharedSessions.lifts,
      })
      .from(sharedSessions)
      .innerJoin(groupMembers, isSharedByMember)
      .where(and(eq(sharedSessions.groupId, id), isOnPage, isVisibleTo(db, userId)))
      .orderBy(desc(sharedSessions.id))
      .limit(FEED_PAGE_SIZE);

    const withOwnLifts = shares.filter(({ lifts }) => lifts.some(lift => isOwnLift(lift.liftId)));
    const ownLiftsByUser = await readOwnLifts(
      db,
      withOwnLifts.map(({ sharerId }) => sharerId),
    );
    const items = shares.map(({ sharerId, lifts, ...item }) => ({
      ...item,
      lifts: toFeedLifts(lifts, { ownLifts: ownLiftsByUser.get(sharerId) ?? {} }),
    }));
    return { items };
  });

  router.signedIn(routes.getLeaderboard, async (input, { userId }) => {
    const { id, today = utcDateOf(Date.now()) } = input;
    await requireGroup(db, userId, id);
    const monday = mondayOf(today);
    const isThisWeek = between(sharedSessions.date, monday, addDays(monday, 6));
    const members = await db
      .select({
        memberId: groupMembers.id,
        displayName: groupMembers.displayName,
        isMe: sql<boolean>`${groupMembers.userId} = ${userId}`,
        volumeKg: sql`coalesce(sum(${sharedSessions.volumeKg}), 0)`.mapWith(Number),
      })
      .from(groupMembers)
      .leftJoin(sharedSessions, and(isSharedByMember, isThisWeek))
      .where(and(eq(groupMembers.groupId, id), isVisibleTo(db, userId)))
      .groupBy(groupMembers.id)
      .orderBy(groupMembers.joinOrder);
    return { week: isoWeekOf(today), standings: rankMembers(members) };
  });
}
