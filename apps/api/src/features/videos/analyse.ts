import { analysisOf, type Analysis } from '@rung/domain';
import { eq } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import type { Queryable } from '../../database/connect.ts';
import type { Dependencies } from '../../dependencies.ts';
import { traceClip } from './clips/traceClip.ts';
import { clipPath } from './storage.ts';
import { videos } from './tables.ts';

const PROGRESS_STEPS = 20;

export async function saveAnalysis(db: Queryable, id: string, analysis: Analysis): Promise<void> {
  await db.update(videos).set({ analysis }).where(eq(videos.id, id));
}

export async function analyseVideo(
  { db, settings }: Dependencies,
  log: FastifyBaseLogger,
  id: string,
): Promise<void> {
  const [video] = await db.select().from(videos).where(eq(videos.id, id));
  // Its session may have been deleted while it waited.
  if (!video) return;

  let savedShare = 0;
  async function saveProgress(exactShare: number): Promise<void> {
    const share = Math.floor(exactShare * PROGRESS_STEPS) / PROGRESS_STEPS;
    if (share === savedShare) return;
    savedShare = share;
    // The analysis is worth finishing even if its progress cannot be shown.
    await saveAnalysis(db, id, { status: 'working', share }).catch((error: unknown) =>
      log.warn(error, 'The progress of an analysis was not saved.'),
    );
  }

  const trace = await traceClip(clipPath(settings.VIDEO_FOLDER, video), saveProgress);
  await saveAnalysis(db, id, analysisOf(video.exerciseId, trace));
}
