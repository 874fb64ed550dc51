import { rm } from 'node:fs/promises';
import { join } from 'node:path';

type ClipKey = { userId: string; sessionId: string; id: string };

/** Every part of the path is a uuid that the contract has checked. */
export function clipPath(folder: string, { userId, sessionId, id }: ClipKey): string {
  return join(folder, userId, sessionId, `${id}.mp4`);
}

/** Removes the clips of one session, or with none named, all of the user's. */
export function removeClips(folder: string, userId: string, sessionId = ''): Promise<void> {
  return rm(join(folder, userId, sessionId), { recursive: true, force: true });
}
