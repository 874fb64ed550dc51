import type { ChangesQuery } from '../sync.ts';

/** A page covers at most this many revisions, so it holds at most this many rows. */
export const REVISIONS_PER_PAGE = 400;
/** A page ends with the session or choice that takes it past this size. Every other row is small. */
const PAGE_SIZE = 500_000;

/** In characters of JSON. */
export function sizeOf(record: unknown): number {
  return JSON.stringify(record).length;
}

/** Where a page ends. `rows` are the sessions and choices that were written since `after`. */
export function nextCursor(
  after: number,
  latest: number,
  rows: { revision: number; size: number }[],
): number {
  const farthest = Math.min(after + REVISIONS_PER_PAGE, latest);
  let total = 0;
  for (const { revision, size } of [...rows].sort((a, b) => a.revision - b.revision)) {
    total += size;
    if (total >= PAGE_SIZE) return Math.min(revision, farthest);
  }
  return farthest;
}

/**
 * Whether a phone has seen a write that the server no longer has. The first release sends no id of
 * a write, so it shows that only while its cursor is past the server's latest revision.
 */
export async function revealsRestore(
  { after, lastWriteId }: ChangesQuery,
  server: { latest: number; hasWrite: (id: string) => boolean | Promise<boolean> },
): Promise<boolean> {
  return lastWriteId === undefined ? after > server.latest : !(await server.hasWrite(lastWriteId));
}
