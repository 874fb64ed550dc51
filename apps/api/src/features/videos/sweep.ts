import { DAY_MS } from '@rung/domain';
import { and, eq, isNotNull, lt, sql } from 'drizzle-orm';
import { rm } from 'node:fs/promises';
import { isAmong } from '../../database/isAmong.ts';
import type { Dependencies } from '../../dependencies.ts';
import { users } from '../accounts/tables.ts';
import { setLogs } from '../history/tables.ts';
import { giveUpAnalysis } from './analyse.ts';
import { IS_UNANALYSED } from './quota.ts';
import { clipPath, listClipFiles, listUserIds, UPLOAD_SUFFIX } from './storage.ts';
import { videos } from './tables.ts';

/** Longer than any request may take. */
const UPLOAD_GRACE_MS = 15 * 60_000;
/** A phone may be offline for days between saving a filmed set and syncing it. */
const UNATTACHED_GRACE_MS = 7 * DAY_MS;

/** Removes the files that no set refers to, once they have had their time. */
async function sweepUser({ db, settings }: Dependencies, userId: string): Promise<void> {
  const files = await listClipFiles(settings.VIDEO_FOLDER, userId);
  const sessionIds = files.map(({ sessionId }) => sessionId);
  const filmedSets = await db
    .select({
      userId: setLogs.userId,
      sessionId: setLogs.sessionId,
      id: sql<string>`${setLogs.video}->>'id'`,
    })
    .from(setLogs)
    .where(
      and(
        eq(setLogs.userId, userId),
        isAmong(setLogs.sessionId, sessionIds),
        isNotNull(setLogs.video),
      ),
    );
  const attachedPaths = new Set(filmedSets.map(clip => clipPath(settings.VIDEO_FOLDER, clip)));

  for (const { path, writtenAt } of files.filter(file => !attachedPaths.has(file.path))) {
    const graceMs = path.endsWith(UPLOAD_SUFFIX) ? UPLOAD_GRACE_MS : UNATTACHED_GRACE_MS;
    if (Date.now() - writtenAt > graceMs) await rm(path, { force: true });
  }
}

export async function sweepClips(dependencies: Dependencies): Promise<void> {
  const { db, settings } = dependencies;

  // A crash can come between saving a video and queueing it, which would hold its place for ever.
  const isForgotten = and(IS_UNANALYSED, lt(videos.createdAt, Date.now() - DAY_MS));
  for (const video of await db.select().from(videos).where(isForgotten)) {
    await giveUpAnalysis(dependencies, video);
  }

  // Only known users' folders, so that a start on the wrong database removes nobody's clips.
  const userIds = await listUserIds(settings.VIDEO_FOLDER);
  const owners = await db.select({ id: users.id }).from(users).where(isAmong(users.id, userIds));
  for (const { id } of owners) await sweepUser(dependencies, id);
}
