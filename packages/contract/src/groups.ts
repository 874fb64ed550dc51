import { withAsciiDigits } from '@rung/domain';
import { z } from 'zod';
import { visibleFormOf, visibleName } from './names.ts';
import type { Route } from './route.ts';
import { emptyObject, id, liftId, localDate } from './values.ts';

export const FEED_PAGE_SIZE = 20;

const name = visibleName(40);
const displayName = name.refine(
  text => visibleFormOf(text) !== 'you',
  'Each member sees themselves as “You”. Pick another name.',
);
const joinCode = z
  .string()
  .max(40, { abort: true })
  .overwrite(code => withAsciiDigits(code).replace(/[\s-]/g, '').toUpperCase())
  .regex(/^[A-Z\d]{6}$/, 'Enter the six letters and digits of the code.');

const inGroup = z.object({ id });
const ofMember = inGroup.extend({ memberId: id });
const ofSession = inGroup.extend({ sessionId: id });

/** A member's id is their own for each group, so that it links them to nothing else. */
const member = z.object({ memberId: id, displayName: z.string(), isMe: z.boolean() });

const group = z.object({
  id,
  name: z.string(),
  joinCode: z.string(),
  isOwner: z.boolean(),
  memberCount: z.int(),
  displayName: z.string(),
});

const feedItem = member.extend({
  shareId: z.int(),
  date: localDate,
  volumeKg: z.number(),
  cardioS: z.int(),
  /** An app that is too old to know a lift reads its id as null, and still has its name. */
  lifts: z.array(
    z.object({ liftId: liftId.nullable().catch(null), loadKg: z.number(), name: z.string() }),
  ),
});

const listedMember = member.extend({ isOwner: z.boolean(), isBlocked: z.boolean() });
const standing = member.extend({ rank: z.int(), volumeKg: z.number() });

export type Group = z.output<typeof group>;
export type GroupMember = z.output<typeof listedMember>;
export type FeedItem = z.output<typeof feedItem>;
export type Standing = z.output<typeof standing>;

export const groupRoutes = {
  listGroups: {
    summary: 'List my groups',
    method: 'GET',
    path: '/groups',
    input: emptyObject,
    reply: z.object({ groups: z.array(group) }),
  },
  createGroup: {
    summary: 'Create a group. Sent again with the same `id`, it makes no second one',
    method: 'POST',
    path: '/groups',
    input: z.object({ id: id.optional(), name, displayName }),
    reply: group,
  },
  joinGroup: {
    summary: 'Join a group by its code',
    method: 'POST',
    path: '/groups/join',
    input: z.object({ code: joinCode, displayName }),
    reply: group,
  },
  getGroup: {
    summary: 'Read a group',
    method: 'GET',
    path: '/groups/:id',
    input: inGroup,
    reply: group,
  },
  renameGroup: {
    summary: 'Rename a group that I own',
    method: 'PUT',
    path: '/groups/:id',
    input: inGroup.extend({ name }),
    reply: emptyObject,
  },
  deleteGroup: {
    summary: 'Delete a group that I own',
    method: 'DELETE',
    path: '/groups/:id',
    input: inGroup,
    reply: emptyObject,
  },
  renameMe: {
    summary: 'Change my name in a group',
    method: 'PUT',
    path: '/groups/:id/membership',
    input: inGroup.extend({ displayName }),
    reply: emptyObject,
  },
  leaveGroup: {
    summary: 'Leave a group, with my shared sessions',
    method: 'DELETE',
    path: '/groups/:id/membership',
    input: inGroup,
    reply: emptyObject,
  },
  listMembers: {
    summary: 'List the members, longest-standing first',
    method: 'GET',
    path: '/groups/:id/members',
    input: inGroup,
    reply: z.object({ members: z.array(listedMember) }),
  },
  removeMember: {
    summary: 'Remove a member, which changes the join code',
    method: 'DELETE',
    path: '/groups/:id/members/:memberId',
    input: ofMember,
    reply: emptyObject,
  },
  blockMember: {
    summary: 'Hide a member and me from each other in every group, or stop',
    method: 'PUT',
    path: '/groups/:id/members/:memberId/block',
    input: ofMember.extend({ isBlocked: z.boolean() }),
    reply: emptyObject,
  },
  reportName: {
    summary: 'Report a member’s name, or with no member the group’s',
    method: 'POST',
    path: '/groups/:id/reports',
    input: inGroup.extend({ memberId: id.optional() }),
    reply: emptyObject,
  },
  shareSession: {
    summary: 'Share a completed session',
    method: 'PUT',
    path: '/groups/:id/sessions/:sessionId',
    input: ofSession,
    reply: emptyObject,
  },
  unshareSession: {
    summary: 'Take a shared session back',
    method: 'DELETE',
    path: '/groups/:id/sessions/:sessionId',
    input: ofSession,
    reply: emptyObject,
  },
  listShares: {
    summary: 'List the groups that a session is shared with',
    method: 'GET',
    path: '/sessions/:sessionId/shares',
    input: z.object({ sessionId: id }),
    reply: z.object({ groupIds: z.array(id) }),
  },
  getFeed: {
    summary: 'A page of shared sessions, the latest shared first',
    method: 'GET',
    path: '/groups/:id/feed',
    input: inGroup.extend({ before: z.coerce.number<number>().int().min(0).optional() }),
    reply: z.object({ items: z.array(feedItem) }),
  },
  getLeaderboard: {
    summary:
      'The leaders by shared volume, and me, in the ISO week of `today` or else of the date in UTC',
    method: 'GET',
    path: '/groups/:id/leaderboard',
    input: inGroup.extend({ today: localDate.optional() }),
    reply: z.object({ week: z.string(), standings: z.array(standing) }),
  },
} as const satisfies Record<string, Route>;
