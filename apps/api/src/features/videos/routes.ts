import { ApiError, apiErrors, MAX_CLIP, routes } from '@rung/contract';
import { withoutForm } from '@rung/domain';
import { and, eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { openAsBlob } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import { dirname } from 'node:path';
import type { Database } from '../../database/connect.ts';
import { inTransaction } from '../../database/inTransaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../http/router.ts';
import { createConcurrencyLimiter } from '../../rateLimits/concurrencyLimiter.ts';
import { createRateLimiter } from '../../rateLimits/rateLimiter.ts';
import { lockUser } from '../accounts/users.ts';
import { hasSubscription } from '../billing/entitlements.ts';
import { isSessionDeleted } from '../history/readSessions.ts';
import type { VideoRow } from './analyse.ts';
import { cleanClip } from './clips/cleanClip.ts';
import { startQueue } from './queue.ts';
import { requireRoomInQueue } from './quota.ts';
import { clipPath, findClipBytes, UPLOAD_SUFFIX } from './storage.ts';
import { videos } from './tables.ts';

const MAX_BYTES = MAX_CLIP.megabytes * 2 ** 20;

/** The request's body, refused as soon as it says that it is too large or turns out to be. */
async function* bodyOf(request: IncomingMessage): AsyncGenerator<Buffer> {
  const tooLarge = new ApiError(413, `A clip can be at most ${MAX_CLIP.megabytes} MB.`);
  if (Number(request.headers['content-length']) > MAX_BYTES) throw tooLarge;
  let bytes = 0;
  const chunks: AsyncIterable<Buffer> = request.iterator({ destroyOnReturn: false });
  for await (const chunk of chunks) {
    bytes += chunk.length;
    if (bytes > MAX_BYTES) throw tooLarge;
    yield chunk;
  }
}

/**
 * An upload is slow, so meanwhile its session may have been deleted or the queue filled.
 * Returns how many of the user's clips are ahead of it.
 */
function addVideo(
  db: Database,
  video: Omit<typeof videos.$inferInsert, 'analysis'>,
): Promise<number> {
  return inTransaction(db, async transaction => {
    await lockUser(transaction, video.userId);
    if (await isSessionDeleted(transaction, video.userId, video.sessionId)) {
      throw apiErrors.notFound('session');
    }
    const ownAhead = await requireRoomInQueue(transaction, video.userId);
    await transaction
      .insert(videos)
      .values({ ...video, analysis: { status: 'working', share: 0 } });
    return ownAhead;
  });
}

async function requireVideo(db: Database, userId: string, id: string): Promise<VideoRow> {
  const [video] = await db
    .select()
    .from(videos)
    .where(and(eq(videos.id, id), eq(videos.userId, userId)));
  if (!video) throw apiErrors.notFound('video');
  return video;
}

export function serveVideos(router: Router, dependencies: Dependencies): void {
  const { db, settings } = dependencies;
  const enqueue = startQueue(router.app, dependencies);
  const uploads = createRateLimiter(db, 'video', { attempts: 100, minutes: 60 });
  // An upload can hang for minutes on a bad connection, and must not hold up its user's other requests.
  const serveUpload = router.signedInLimitedBy(createConcurrencyLimiter(4));
  // Leaves the body unread, for the route to stream to the disk.
  router.app.addContentTypeParser(/^(video\/|application\/octet-stream)/, (_request, _body, done) =>
    done(null),
  );

  serveUpload(routes.uploadVideo, async (set, { userId }, { raw, body }) => {
    if (body !== undefined) {
      throw new ApiError(415, 'Send the clip itself as the body, with a video content type.');
    }
    await uploads.consume(userId);
    await requireRoomInQueue(db, userId);
    const video = { ...set, userId, id: randomUUID() };
    const path = clipPath(settings.VIDEO_FOLDER, video);
    const uploadPath = path + UPLOAD_SUFFIX;
    await mkdir(dirname(path), { recursive: true });
    try {
      await writeFile(uploadPath, bodyOf(raw));
      const { durationMs } = await cleanClip(uploadPath, path, MAX_CLIP.seconds);
      const ownAhead = await addVideo(db, { ...video, durationMs });
      await enqueue(video.id, ownAhead);
      return { id: video.id };
    } catch (error) {
      await rm(path, { force: true });
      throw error;
    } finally {
      await rm(uploadPath, { force: true });
    }
  });

  router.signedIn(routes.getAnalysis, async ({ id }, { userId }) => {
    const { analysis } = await requireVideo(db, userId, id);
    return (await hasSubscription(db, userId)) ? analysis : withoutForm(analysis);
  });

  router.signedIn(routes.getVideo, async ({ id }, { userId }) => {
    const path = clipPath(settings.VIDEO_FOLDER, await requireVideo(db, userId, id));
    return { clipBytes: await findClipBytes(path) };
  });

  router.signedIn(routes.downloadClip, async ({ id }, { userId }) => {
    const path = clipPath(settings.VIDEO_FOLDER, await requireVideo(db, userId, id));
    const bytes = await findClipBytes(path);
    if (bytes === null) throw apiErrors.notFound('clip');
    return new Response(await openAsBlob(path, { type: 'video/mp4' }), {
      headers: { 'content-length': String(bytes), 'cache-control': 'no-store' },
    });
  });
}
