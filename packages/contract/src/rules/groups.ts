import { liftName, type LiftNames, type Session, type SharedView } from '@rung/domain';
import { ApiError } from '../errors.ts';
import type { FeedItem, Standing } from '../groups.ts';
import { visibleFormOf } from '../names.ts';

/** Leaves out what is easily taken for something else: 0 O Q, 1 I L, 2 Z, 5 S, 8 B and U. */
const JOIN_CODE_ALPHABET = 'ACDEFGHJKMNPRTVWXY34679';

const LEADERS_SHOWN = 20;
const MOST_GROUPS = 50;
const MOST_MEMBERS = 1000;

/** Refuses a new member who is in too many groups already, or for whom this one has no room. */
export function requireRoomToJoin(counts: { groupsOfUser: number; membersOfGroup: number }): void {
  if (counts.groupsOfUser >= MOST_GROUPS) {
    throw new ApiError(409, `You can be in at most ${MOST_GROUPS} groups.`);
  }
  if (counts.membersOfGroup >= MOST_MEMBERS) {
    throw new ApiError(409, `This group is full, at ${MOST_MEMBERS} members.`);
  }
}

export function requireUnusedName(name: string, otherMembers: { displayName: string }[]): void {
  const wanted = visibleFormOf(name);
  if (otherMembers.some(({ displayName }) => visibleFormOf(displayName) === wanted)) {
    throw new ApiError(409, 'Someone in this group has that name. Add an initial.', {
      field: 'displayName',
    });
  }
}

export function requireShareable({ importId }: Session): void {
  if (importId) throw new ApiError(409, 'An imported session cannot be shared.');
}

/** `names` are those of the member who shared them. */
export function toFeedLifts(lifts: SharedView['lifts'], names: LiftNames): FeedItem['lifts'] {
  return lifts.map(lift => ({ ...lift, name: liftName(names, lift.liftId) }));
}

export function newJoinCode(randomBelow: (limit: number) => number): string {
  return Array.from(
    { length: 6 },
    () => JOIN_CODE_ALPHABET[randomBelow(JOIN_CODE_ALPHABET.length)],
  ).join('');
}

/** The leaders, and the viewer. Equal volumes share a rank, and keep the order in which they came. */
export function rankMembers(members: Omit<Standing, 'rank'>[]): Standing[] {
  const byVolume = [...members].sort((a, b) => b.volumeKg - a.volumeKg);
  return byVolume
    .filter(({ isMe }, index) => isMe || index < LEADERS_SHOWN)
    .map(member => ({
      ...member,
      rank: 1 + members.filter(other => other.volumeKg > member.volumeKg).length,
    }));
}
