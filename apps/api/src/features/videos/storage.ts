import type { Instant } from '@rung/domain';
import { and, eq } from 'drizzle-orm';
import { readdir, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { z } from 'zod';
import type { Transaction } from '../../database/connect.ts';
import { isAmong } from '../../database/isAmong.ts';
import { videos } from './tables.ts';

type ClipKey = { userId: string; sessionId: string; id: string };

/** Ends the name of a clip as it was sent, which still has its sound and location. */
export const UPLOAD_SUFFIX = '.upload';

type ClipFile = { path: string; sessionId: string; bytes: number; writtenAt: Instant };

/** Every part of the path is a uuid that the contract has checked. */
export function clipPath(folder: string, { userId, sessionId, id }: ClipKey): string {
  return join(folder, userId, sessionId, `${id}.mp4`);
}

/** A folder is made only for its first clip, and any file may be removed while it is listed. */
function nullIfMissing(error: NodeJS.ErrnoException): null {
  if (error.code !== 'ENOENT') throw error;
  return null;
}

/** Null for a clip that is not kept. */
export async function findClipBytes(path: string): Promise<number | null> {
  return (await stat(path).catch(nullIfMissing))?.size ?? null;
}

export async function listUserIds(folder: string): Promise<string[]> {
  const names = (await readdir(folder).catch(nullIfMissing)) ?? [];
  return names.filter(name => z.uuid().safeParse(name).success);
}

/** Whatever is on the disk, which after a crash can be more than the database knows of. */
export async function listClipFiles(folder: string, userId: string): Promise<ClipFile[]> {
  const names = await readdir(join(folder, userId), { recursive: true }).catch(nullIfMissing);
  const files: ClipFile[] = [];
  for (const name of names ?? []) {
    const path = join(folder, userId, name);
    const stats = name.includes('.mp4') && (await stat(path).catch(nullIfMissing));
    if (stats) {
      files.push({ path, sessionId: dirname(name), bytes: stats.size, writtenAt: stats.mtimeMs });
    }
  }
  return files;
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
  if (sessionIds.length === 0) return;
  await transaction
    .delete(videos)
    .where(and(eq(videos.userId, userId), isAmong(videos.sessionId, sessionIds)));
}
