import {
  apiErrors,
  requireRoomToJoin,
  requireUnusedName,
  type GroupMember,
  type Route,
} from '@rung/contract';
import { v4 as randomId } from 'uuid';
import type { MemoryDatabase, StoredGroup, StoredMember, StoredUser } from './database';
import { handle, type Handler } from './handler';

/** A group, as one of its members sees it. */
export type Membership = { group: StoredGroup; me: StoredMember };

export function membershipsOf(db: MemoryDatabase, user: StoredUser): Membership[] {
  return [...db.groups].flatMap(group =>
    group.members.filter(member => member.user === user).map(me => ({ group, me })),
  );
}

/** Adds a member to a group, or changes the name of one who is in it. */
export function saveMember(
  db: MemoryDatabase,
  group: StoredGroup,
  user: StoredUser,
  displayName: string,
): Membership {
  requireUnusedName(
    displayName,
    group.members.filter(member => member.user !== user),
  );
  let me = group.members.find(member => member.user === user);
  if (me) {
    me.displayName = displayName;
  } else {
    requireRoomToJoin({
      groupsOfUser: membershipsOf(db, user).length,
      membersOfGroup: group.members.length,
    });
    me = { memberId: randomId(), user, displayName, shareIdsBySession: new Map() };
    group.members.push(me);
  }
  return { group, me };
}

export function leaveGroup(db: MemoryDatabase, group: StoredGroup, user: StoredUser): void {
  group.members = group.members.filter(member => member.user !== user);
  const [longestStanding] = group.members;
  if (!longestStanding) db.groups.delete(group);
  else if (group.owner === user) group.owner = longestStanding.user;
}

/** Handles a route of one group, which does not exist for anyone outside it. */
export function handleInGroup<Parsed extends { id: string }, Reply>(
  route: Route<unknown, Parsed, Reply>,
  answer: (input: Parsed, membership: Membership, db: MemoryDatabase) => NoInfer<Reply>,
): Handler {
  return handle(route, (input, { db, user }) => {
    const membership = membershipsOf(db, user).find(({ group }) => group.id === input.id);
    if (!membership) throw apiErrors.notFound('group');
    return answer(input, membership, db);
  });
}

export function toMember(
  member: StoredMember,
  me: StoredMember,
): Pick<GroupMember, 'memberId' | 'displayName' | 'isMe'> {
  return { memberId: member.memberId, displayName: member.displayName, isMe: member === me };
}
