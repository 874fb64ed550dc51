import { FEED_PAGE_SIZE, routes } from '@rung/contract';
import { addDays, isoWeekOf, mondayOf, rankByVolume, utcDateOf } from '@rung/domain';
import { and, between, desc, eq, lt, sql } from 'drizzle-orm';
import { prepared } from '../../database/prepared.ts';
import type { Router } from '../../http/router.ts';
import type { Services } from '../../services.ts';
import { requireGroup } from './membership.ts';
import { groupMembers, sharedSessions } from './tables.ts';

const viewer = sql.placeholder('userId');
const group = sql.placeholder('id');
const { id: shareId, date, volumeKg, cardioS, lifts } = sharedSessions;

const member = {
  memberId: groupMembers.id,
  displayName: groupMembers.displayName,
  isMe: sql<boolean>`${groupMembers.userId} = ${viewer}`,
};

const isSharer = and(
  eq(sharedSessions.groupId, groupMembers.groupId),
  eq(sharedSessions.userId, groupMembers.userId),
);

/** A block hides each of the two from the other. */
const isVisible = sql`${groupMembers.userId} not in (
  select blocked_id from blocks where user_id = ${viewer}
  union all select user_id from blocks where blocked_id = ${viewer})`;

const selectFeed = prepared('select_feed', db =>
  db
    .select({ ...member, shareId, date, volumeKg, cardioS, lifts })
    .from(sharedSessions)
    .innerJoin(groupMembers, isSharer)
    .where(
      and(eq(sharedSessions.groupId, group), lt(shareId, sql.placeholder('before')), isVisible),
    )
    .orderBy(desc(shareId))
    .limit(FEED_PAGE_SIZE),
);

const selectVolumes = prepared('select_volumes', db =>
  db
    .select({ ...member, volumeKg: sql<number>`coalesce(sum(${volumeKg}), 0)::float8` })
    .from(groupMembers)
    .leftJoin(
      sharedSessions,
      and(isSharer, between(date, sql.placeholder('monday'), sql.placeholder('sunday'))),
    )
    .where(and(eq(groupMembers.groupId, group), isVisible))
    .groupBy(groupMembers.id)
    .orderBy(groupMembers.joinOrder),
);

export function serveFeeds(router: Router, { db }: Services): void {
  router.signedIn(routes.getFeed, async ({ id, before = Number.MAX_SAFE_INTEGER }, { userId }) => {
    await requireGroup(db, userId, id);
    return { items: await selectFeed(db).execute({ id, userId, before }) };
  });

  router.signedIn(
    routes.getLeaderboard,
    async ({ id, today = utcDateOf(Date.now()) }, { userId }) => {
      await requireGroup(db, userId, id);
      const monday = mondayOf(today);
      const rows = await selectVolumes(db).execute({
        id,
        userId,
        monday,
        sunday: addDays(monday, 6),
      });
      return { week: isoWeekOf(today), standings: rankByVolume(rows) };
    },
  );
}
