import { and, eq } from 'drizzle-orm';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Transaction } from '../../database/connect.ts';
import { videos } from './tables.ts';

type ClipKey = { userId: string; sessionId: string; id: string };

/** Every part of the path is a uuid that the contract has checked. */
export function clipPath(folder: string, { userId, sessionId, id }: ClipKey): string {
  return join(folder, userId, sessionId, `${id}.mp4`);
}

export function removeClipsOfSession(
  folder: string,
  userId: string,
  sessionId: string,
): Promise<void> {
  return rm(join(folder, userId, sessionId), { recursive: true, force: true });
}

export function removeClipsOfUser(folder: string, userId: string): Promise<void> {
  return rm(join(folder, userId), { recursive: true, force: true });
}

export async function deleteVideosOfSessions(
  transaction: Transaction,
  userId: string,
  sessionIds: string[],
): Promise<void> {
  for (const sessionId of sessionIds) {
    await transaction
      .delete(videos)
      .where(and(eq(videos.userId, userId), eq(videos.sessionId, sessionId)));
  }
}
