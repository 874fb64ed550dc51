import { apiErrors, newJoinCode, routes, type Group } from '@rung/contract';
import { v4 as randomId } from 'uuid';
import type { StoredUser } from './database';
import { handle, type Handler } from './handler';
import {
  handleInGroup,
  saveMember,
  leaveGroup,
  membershipsOf,
  toMember,
  type Membership,
} from './membership';
import { randomBelow } from './randomBelow';

function toGroup({ group, me }: Membership): Group {
  return {
    id: group.id,
    name: group.name,
    joinCode: group.joinCode,
    isOwner: group.owner === me.user,
    memberCount: group.members.length,
    displayName: me.displayName,
  };
}

function requireOwner({ group, me }: Membership): void {
  if (group.owner !== me.user) throw apiErrors.notOwner();
}

function requireOtherUser({ group, me }: Membership, memberId: string): StoredUser {
  const member = group.members.find(other => other.memberId === memberId);
  if (!member) throw apiErrors.notFound('member');
  if (member === me) throw apiErrors.notYourself();
  return member.user;
}

export const groupHandlers: Handler[] = [
  handle(routes.listGroups, (_input, { db, user }) => ({
    groups: membershipsOf(db, user).map(toGroup),
  })),

  handle(routes.createGroup, ({ id = randomId(), name, displayName }, { db, user }) => {
    const earlier = [...db.groups].find(other => other.id === id);
    const group = earlier ?? {
      id,
      name,
      joinCode: newJoinCode(randomBelow),
      owner: user,
      members: [],
    };
    if (group.owner !== user) throw apiErrors.idTaken();
    const membership = saveMember(db, group, user, displayName);
    group.name = name;
    db.groups.add(group);
    return toGroup(membership);
  }),

  handle(routes.joinGroup, ({ code, displayName }, { db, user }) => {
    const group = [...db.groups].find(({ joinCode }) => joinCode === code);
    if (!group) throw apiErrors.unknownJoinCode();
    return toGroup(saveMember(db, group, user, displayName));
  }),

  handleInGroup(routes.getGroup, (_input, membership) => toGroup(membership)),

  handleInGroup(routes.renameGroup, ({ name }, membership) => {
    requireOwner(membership);
    membership.group.name = name;
    return {};
  }),

  handleInGroup(routes.deleteGroup, (_input, membership, db) => {
    requireOwner(membership);
    db.groups.delete(membership.group);
    return {};
  }),

  handleInGroup(routes.renameMe, ({ displayName }, { group, me }, db) => {
    saveMember(db, group, me.user, displayName);
    return {};
  }),

  handleInGroup(routes.leaveGroup, (_input, { group, me }, db) => {
    leaveGroup(db, group, me.user);
    return {};
  }),

  handleInGroup(routes.listMembers, (_input, { group, me }) => ({
    members: group.members.map(member => ({
      ...toMember(member, me),
      isOwner: member.user === group.owner,
      isBlocked: me.user.blocked.has(member.user),
    })),
  })),

  handleInGroup(routes.removeMember, ({ memberId }, membership, db) => {
    requireOwner(membership);
    leaveGroup(db, membership.group, requireOtherUser(membership, memberId));
    membership.group.joinCode = newJoinCode(randomBelow);
    return {};
  }),

  handleInGroup(routes.blockMember, ({ memberId, isBlocked }, membership) => {
    const other = requireOtherUser(membership, memberId);
    const { blocked } = membership.me.user;
    if (isBlocked) blocked.add(other);
    else blocked.delete(other);
    return {};
  }),

  // There is no operator here to read a report.
  handleInGroup(routes.reportName, () => ({})),
];
