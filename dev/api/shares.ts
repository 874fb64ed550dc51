import {
  apiErrors,
  FEED_PAGE_SIZE,
  rankMembers,
  requireShareable,
  routes,
  toFeedLifts,
  type FeedItem,
} from '@rung/contract';
import {
  INITIAL_COACH_STATE,
  isoWeekOf,
  mondayOf,
  replay,
  roundTo,
  sharedViewOf,
  sum,
  utcDateOf,
} from '@rung/domain';
import { rowsOf, type StoredMember } from './database';
import { handle, type Handler } from './handler';
import { handleInGroup, membershipsOf, toMember, type Membership } from './membership';

function visibleMembers({ group, me }: Membership): StoredMember[] {
  return group.members.filter(
    ({ user }) => !me.user.blocked.has(user) && !user.blocked.has(me.user),
  );
}

function sharedBy(member: StoredMember, me: StoredMember): FeedItem[] {
  const { coach } = replay(INITIAL_COACH_STATE, rowsOf(member.user.choices));
  return [...member.shareIdsBySession].flatMap(([sessionId, shareId]) => {
    const session = member.user.sessions.get(sessionId)?.row;
    if (!session) return [];
    const { lifts, ...view } = sharedViewOf(session);
    return {
      ...toMember(member, me),
      shareId,
      date: session.date,
      ...view,
      lifts: toFeedLifts(lifts, coach),
    };
  });
}

export const shareHandlers: Handler[] = [
  handle(routes.listShares, ({ sessionId }, { db, user }) => ({
    groupIds: membershipsOf(db, user)
      .filter(({ me }) => me.shareIdsBySession.has(sessionId))
      .map(({ group }) => group.id),
  })),

  handleInGroup(routes.shareSession, ({ sessionId }, { me }, db) => {
    const session = me.user.sessions.get(sessionId)?.row;
    if (!session?.endedAt) throw apiErrors.notFound('session');
    requireShareable(session);
    db.lastShareId += 1;
    if (!me.shareIdsBySession.has(sessionId)) me.shareIdsBySession.set(sessionId, db.lastShareId);
    return {};
  }),

  handleInGroup(routes.unshareSession, ({ sessionId }, { me }) => {
    me.shareIdsBySession.delete(sessionId);
    return {};
  }),

  handleInGroup(routes.getFeed, ({ before }, membership) => ({
    items: visibleMembers(membership)
      .flatMap(member => sharedBy(member, membership.me))
      .filter(({ shareId }) => before === undefined || shareId < before)
      .sort((a, b) => b.shareId - a.shareId)
      .slice(0, FEED_PAGE_SIZE),
  })),

  handleInGroup(routes.getLeaderboard, ({ today = utcDateOf(Date.now()) }, membership) => {
    const { me } = membership;
    const members = visibleMembers(membership).map(member => {
      const thisWeek = sharedBy(member, me).filter(
        ({ date }) => mondayOf(date) === mondayOf(today),
      );
      const volumeKg = roundTo(sum(thisWeek.map(item => item.volumeKg)), 2);
      return { ...toMember(member, me), volumeKg };
    });
    return { week: isoWeekOf(today), standings: rankMembers(members) };
  }),
];
