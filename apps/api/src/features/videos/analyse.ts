import { analysisOf, type Analysis } from '@rung/domain';
import { and, eq } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import { rm } from 'node:fs/promises';
import type { Queryable } from '../../database/connect.ts';
import type { Dependencies } from '../../dependencies.ts';
import { IS_UNANALYSED, isOverQuota } from './quota.ts';
import { clipPath } from './storage.ts';
import { videos } from './tables.ts';

const PROGRESS_STEPS = 20;

export type VideoRow = typeof videos.$inferSelect;

/** A video's session may be deleted while it waits, and a job may be run again after it is done. */
export async function findUnanalysed(db: Queryable, id: string): Promise<VideoRow | undefined> {
  const [video] = await db
    .select()
    .from(videos)
    .where(and(eq(videos.id, id), IS_UNANALYSED));
  return video;
}

async function saveAnalysis(db: Queryable, id: string, analysis: Analysis): Promise<void> {
  await db.update(videos).set({ analysis }).where(eq(videos.id, id));
}

/** A clip over the quota is analysed like any other, and only its picture is not kept. */
async function finishAnalysis(
  dependencies: Dependencies,
  video: VideoRow,
  analysis: Analysis,
): Promise<void> {
  const { db, settings } = dependencies;
  if (analysis.status === 'failed' || (await isOverQuota(dependencies, video.userId))) {
    await rm(clipPath(settings.VIDEO_FOLDER, video), { force: true });
  }
  await saveAnalysis(db, video.id, analysis);
}

export function giveUpAnalysis(dependencies: Dependencies, video: VideoRow): Promise<void> {
  return finishAnalysis(dependencies, video, {
    status: 'failed',
    message: 'This clip could not be read. Try filming it again.',
  });
}

export async function analyseVideo(
  dependencies: Dependencies,
  log: FastifyBaseLogger,
  video: VideoRow,
): Promise<void> {
  const { db, settings, traceClip } = dependencies;

  let savedShare = 0;
  async function saveProgress(exactShare: number): Promise<void> {
    const share = Math.floor(exactShare * PROGRESS_STEPS) / PROGRESS_STEPS;
    if (share === savedShare) return;
    savedShare = share;
    // The analysis is worth finishing even if its progress cannot be shown.
    await saveAnalysis(db, video.id, { status: 'working', share }).catch((error: unknown) =>
      log.warn(error, 'The progress of an analysis was not saved.'),
    );
  }

  const trace = await traceClip(clipPath(settings.VIDEO_FOLDER, video), saveProgress);
  await finishAnalysis(dependencies, video, analysisOf(video.exerciseId, trace));
}
