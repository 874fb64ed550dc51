import { FEED_PAGE_SIZE, LEADERS_SHOWN, routes } from '@rung/contract';
import { addDays, isoWeekOf, mondayOf, utcDateOf } from '@rung/domain';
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

const weekVolume = sql`coalesce(sum(${volumeKg}), 0)`;

const selectStandings = prepared('select_standings', db => {
  const ranked = db
    .select({
      ...member,
      isMe: member.isMe.as('is_me'),
      volumeKg: sql<number>`${weekVolume}::float8`.as('volume_kg'),
      rank: sql<number>`rank() over (order by ${weekVolume} desc)::int`.as('rank'),
      place: sql`row_number() over (order by ${weekVolume} desc, ${groupMembers.joinOrder})`.as(
        'place',
      ),
    })
    .from(groupMembers)
    .leftJoin(
      sharedSessions,
      and(isSharer, between(date, sql.placeholder('monday'), sql.placeholder('sunday'))),
    )
    .where(and(eq(groupMembers.groupId, group), isVisible))
    .groupBy(groupMembers.id)
    .as('ranked');
  const { memberId, displayName, isMe, rank, place } = ranked;

  return db
    .select({ memberId, displayName, isMe, rank, volumeKg: ranked.volumeKg })
    .from(ranked)
    .where(sql`${place} <= ${LEADERS_SHOWN} or ${isMe}`)
    .orderBy(place);
});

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
      const standings = await selectStandings(db).execute({
        id,
        userId,
        monday,
        sunday: addDays(monday, 6),
      });
      return { week: isoWeekOf(today), standings };
    },
  );
}
