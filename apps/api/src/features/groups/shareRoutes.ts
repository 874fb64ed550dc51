import { FEED_PAGE_SIZE, refusals, routes } from '@rung/contract';
import { addDays, isoWeekOf, mondayOf, rankByVolume, sharedViewOf, utcDateOf } from '@rung/domain';
import { and, between, desc, eq, isNotNull, lt, sql, type SQL } from 'drizzle-orm';
import type { Router } from '../../http/router.ts';
import type { Services } from '../../services.ts';
import { lockUser } from '../accounts/users.ts';
import { readSessions } from '../history/readSessions.ts';
import { sessions } from '../history/tables.ts';
import { changeGroup, requireGroup } from './membership.ts';
import { groupMembers, sharedSessions } from './tables.ts';

const isSharer = and(
  eq(sharedSessions.groupId, groupMembers.groupId),
  eq(sharedSessions.userId, groupMembers.userId),
);

/** A block hides each of the two from the other. */
function isVisibleTo(userId: string): SQL {
  return sql`${groupMembers.userId} not in (
    select blocked_id from blocks where user_id = ${userId}
    union all select user_id from blocks where blocked_id = ${userId})`;
}

const member = { memberId: groupMembers.id, displayName: groupMembers.displayName };
const isUser = (userId: string): SQL<boolean> => sql`${groupMembers.userId} = ${userId}`;

export function serveShares(router: Router, { db }: Services): void {
  router.signedIn(routes.shareSession, ({ id, sessionId }, { userId }) =>
    changeGroup(db, { userId, groupId: id, role: 'member' }, async transaction => {
      // Keeps a correction from slipping in between the reading and the copy.
      await lockUser(transaction, userId);
      const [session] = await readSessions(
        transaction,
        and(eq(sessions.id, sessionId), eq(sessions.userId, userId), isNotNull(sessions.endedAt)),
      );
      if (!session) throw refusals.notFound('session');
      await transaction
        .insert(sharedSessions)
        .values({ groupId: id, userId, sessionId, date: session.date, ...sharedViewOf(session) })
        .onConflictDoNothing();
    }),
  );

  router.signedIn(routes.unshareSession, ({ id, sessionId }, { userId }) =>
    changeGroup(db, { userId, groupId: id, role: 'member' }, transaction =>
      transaction
        .delete(sharedSessions)
        .where(
          and(
            eq(sharedSessions.groupId, id),
            eq(sharedSessions.sessionId, sessionId),
            eq(sharedSessions.userId, userId),
          ),
        ),
    ),
  );

  router.signedIn(routes.listShares, async ({ sessionId }, { userId }) => {
    const shares = await db
      .select()
      .from(sharedSessions)
      .where(and(eq(sharedSessions.sessionId, sessionId), eq(sharedSessions.userId, userId)));
    return { groupIds: shares.map(({ groupId }) => groupId) };
  });

  router.signedIn(routes.getFeed, async ({ id, before }, { userId }) => {
    await requireGroup(db, userId, id);
    const { id: shareId, date, volumeKg, cardioS, lifts } = sharedSessions;
    const items = await db
      .select({ ...member, isMe: isUser(userId), shareId, date, volumeKg, cardioS, lifts })
      .from(sharedSessions)
      .innerJoin(groupMembers, isSharer)
      .where(
        and(
          eq(sharedSessions.groupId, id),
          before === undefined ? undefined : lt(shareId, before),
          isVisibleTo(userId),
        ),
      )
      .orderBy(desc(shareId))
      .limit(FEED_PAGE_SIZE);
    return { items };
  });

  router.signedIn(
    routes.getLeaderboard,
    async ({ id, today = utcDateOf(Date.now()) }, { userId }) => {
      await requireGroup(db, userId, id);
      const monday = mondayOf(today);
      const rows = await db
        .select({
          ...member,
          isMe: isUser(userId),
          volumeKg: sql<number>`coalesce(sum(${sharedSessions.volumeKg}), 0)::float8`,
        })
        .from(groupMembers)
        .leftJoin(
          sharedSessions,
          and(isSharer, between(sharedSessions.date, monday, addDays(monday, 6))),
        )
        .where(and(eq(groupMembers.groupId, id), isVisibleTo(userId)))
        .groupBy(groupMembers.id)
        .orderBy(groupMembers.joinOrder);
      return { week: isoWeekOf(today), standings: rankByVolume(rows) };
    },
  );
}
