import type { Standing } from '../groups.ts';

/** Leaves out what is easily taken for something else: 0 O Q, 1 I L, 2 Z, 5 S, 8 B and U. */
const JOIN_CODE_ALPHABET = 'ACDEFGHJKMNPRTVWXY34679';

const LEADERS_SHOWN = 20;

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
