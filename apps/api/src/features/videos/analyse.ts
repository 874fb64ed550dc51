import { analysisOf } from '@rung/domain';
import { eq } from 'drizzle-orm';
import type { Queries } from '../../database/connect.ts';
import { traceClip } from './clips/traceClip.ts';
import { clipPath } from './files.ts';
import { videos } from './tables.ts';

const PROGRESS_STEPS = 20;

export async function setAnalysis(
  db: Queries,
  id: string,
  analysis: (typeof videos.$inferSelect)['analysis'],
): Promise<void> {
  await db.update(videos).set({ analysis }).where(eq(videos.id, id));
}

export async function analyseVideo(db: Queries, folder: string, id: string): Promise<void> {
  const [video] = await db.select().from(videos).where(eq(videos.id, id));
  // Its session may have been deleted while it waited.
  if (!video) return;

  let shown = 0;
  let writing = Promise.resolve();
  const trace = await traceClip(clipPath(folder, video), exact => {
    const share = Math.floor(exact * PROGRESS_STEPS) / PROGRESS_STEPS;
    // Progress is a courtesy, so failing to record it does not fail the analysis.
    if (share > shown) {
      writing = writing
        .then(() => setAnalysis(db, id, { status: 'working', share }))
        .catch(() => undefined);
    }
    shown = share;
  }).finally(() => writing);
  await setAnalysis(db, id, analysisOf(video.exerciseId, trace));
}
