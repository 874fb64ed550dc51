import {
  FEED_PAGE_SIZE,
  LEADERS_SHOWN,
  newJoinCode,
  apiErrors,
  routes,
  type FeedItem,
  type Group,
  type Route,
} from '@rung/contract';
import { isoWeekOf, mondayOf, roundTo, sharedViewOf, sum, utcDateOf } from '@rung/domain';
import { v4 as randomId } from 'uuid';
import { handle, type Handler } from './handler';
import type { StoredGroup, Member, Seat, Store } from './store';

const newCode = (): string => newJoinCode(limit => Math.floor(Math.random() * limit));

/** Seats are in the order of joining, so the first is always the owner's. */
function toGroup({ id, name, joinCode, seats }: StoredGroup, seat: Seat): Group {
  return {
    id,
    name,
    joinCode,
    isOwner: seat === seats[0],
    memberCount: seats.length,
    displayName: seat.displayName,
  };
}

function takeSeat(group: StoredGroup, member: Member, displayName: string): Group {
  const seat = group.seats.find(taken => taken.member === member) ?? {
    memberId: randomId(),
    member,
    displayName,
    shares: new Map<string, number>(),
  };
  seat.displayName = displayName;
  if (!group.seats.includes(seat)) group.seats.push(seat);
  return toGroup(group, seat);
}

function seatsOf({ groups }: Store, member: Member): { group: StoredGroup; seat: Seat }[] {
  return groups.flatMap(group =>
    group.seats.filter(seat => seat.member === member).map(seat => ({ group, seat })),
  );
}

function inGroup<Parsed extends { id: string }, Reply>(
  route: Route<unknown, Parsed, Reply>,
  answer: (input: Parsed, group: StoredGroup, mine: Seat, store: Store) => NoInfer<Reply>,
): Handler {
  return handle(route, (input, member, { store }) => {
    const found = seatsOf(store, member).find(({ group }) => group.id === input.id);
    if (!found) throw apiErrors.notFound('group');
    return answer(input, found.group, found.seat, store);
  });
}

function requireOwner({ seats }: StoredGroup, mine: Seat): void {
  if (mine !== seats[0]) throw apiErrors.notOwner();
}

function otherSeat({ seats }: StoredGroup, mine: Seat, memberId: string): Seat {
  const seat = seats.find(other => other.memberId === memberId);
  if (!seat) throw apiErrors.notFound('member');
  if (seat === mine) throw apiErrors.notYourself();
  return seat;
}

function nameplate(seat: Seat, mine: Seat): Pick<FeedItem, 'memberId' | 'displayName' | 'isMe'> {
  return { memberId: seat.memberId, displayName: seat.displayName, isMe: seat === mine };
}

function visibleSeats({ seats }: StoredGroup, { member: me }: Seat): Seat[] {
  return seats.filter(({ member }) => !me.blocked.has(member) && !member.blocked.has(me));
}

function sharedBy(seat: Seat, mine: Seat): FeedItem[] {
  return [...seat.shares].flatMap(([sessionId, shareId]) => {
    const session = seat.member.sessions.get(sessionId)?.row;
    return session
      ? [{ ...nameplate(seat, mine), shareId, date: session.date, ...sharedViewOf(session) }]
      : [];
  });
}

export const groupHandlers: Handler[] = [
  handle(routes.listGroups, (_input, member, { store }) => ({
    groups: seatsOf(store, member).map(({ group, seat }) => toGroup(group, seat)),
  })),

  handle(routes.createGroup, ({ name, displayName }, member, { store }) => {
    const group = { id: randomId(), name, joinCode: newCode(), seats: [] };
    store.groups.push(group);
    return takeSeat(group, member, displayName);
  }),

  handle(routes.joinGroup, ({ code, displayName }, member, { store }) => {
    const group = store.groups.find(({ joinCode, seats }) => joinCode === code && seats.length > 0);
    if (!group) throw apiErrors.unknownJoinCode();
    return takeSeat(group, member, displayName);
  }),

  handle(routes.listShares, ({ sessionId }, member, { store }) => ({
    groupIds: seatsOf(store, member)
      .filter(({ seat }) => seat.shares.has(sessionId))
      .map(({ group }) => group.id),
  })),

  inGroup(routes.getGroup, (_input, group, mine) => toGroup(group, mine)),

  inGroup(routes.renameGroup, ({ name }, group, mine) => {
    requireOwner(group, mine);
    group.name = name;
    return {};
  }),

  inGroup(routes.deleteGroup, (_input, group, mine) => {
    requireOwner(group, mine);
    group.seats = [];
    return {};
  }),

  inGroup(routes.leaveGroup, (_input, group, mine) => {
    group.seats = group.seats.filter(seat => seat !== mine);
    return {};
  }),

  inGroup(routes.listMembers, (_input, { seats }, mine) => ({
    members: seats.map((seat, index) => ({
      ...nameplate(seat, mine),
      isOwner: index === 0,
      isBlocked: mine.member.blocked.has(seat.member),
    })),
  })),

  inGroup(routes.removeMember, ({ memberId }, group, mine) => {
    requireOwner(group, mine);
    const removed = otherSeat(group, mine, memberId);
    group.seats = group.seats.filter(seat => seat !== removed);
    group.joinCode = newCode();
    return {};
  }),

  inGroup(routes.blockMember, ({ memberId, isBlocked }, group, mine) => {
    const { member } = otherSeat(group, mine, memberId);
    if (isBlocked) mine.member.blocked.add(member);
    else mine.member.blocked.delete(member);
    return {};
  }),

  // There is no operator here to read a report.
  inGroup(routes.reportName, () => ({})),

  inGroup(routes.shareSession, ({ sessionId }, _group, { member, shares }, store) => {
    if (!member.sessions.get(sessionId)?.row?.endedAt) throw apiErrors.notFound('session');
    store.lastShareId += 1;
    if (!shares.has(sessionId)) shares.set(sessionId, store.lastShareId);
    return {};
  }),

  inGroup(routes.unshareSession, ({ sessionId }, _group, { shares }) => {
    shares.delete(sessionId);
    return {};
  }),

  inGroup(routes.getFeed, ({ before = Infinity }, group, mine) => ({
    items: visibleSeats(group, mine)
      .flatMap(seat => sharedBy(seat, mine))
      .filter(({ shareId }) => shareId < before)
      .sort((a, b) => b.shareId - a.shareId)
      .slice(0, FEED_PAGE_SIZE),
  })),

  inGroup(routes.getLeaderboard, ({ today = utcDateOf(Date.now()) }, group, mine) => {
    const rows = visibleSeats(group, mine).map(seat => {
      const thisWeek = sharedBy(seat, mine).filter(
        ({ date }) => mondayOf(date) === mondayOf(today),
      );
      return {
        ...nameplate(seat, mine),
        volumeKg: roundTo(sum(thisWeek.map(({ volumeKg }) => volumeKg)), 2),
      };
    });
    const standings = rows
      .map(row => ({
        ...row,
        rank: 1 + rows.filter(other => other.volumeKg > row.volumeKg).length,
      }))
      .sort((a, b) => a.rank - b.rank)
      .filter(({ isMe }, index) => isMe || index < LEADERS_SHOWN);
    return { week: isoWeekOf(today), standings };
  }),
];
