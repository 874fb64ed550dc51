import type { FastifyInstance } from 'fastify';
import PgBoss from 'pg-boss';
import type { Dependencies } from '../../dependencies.ts';
import { analyseVideo, saveAnalysis } from './analyse.ts';

const QUEUE = 'analyse-video';
const DEAD_LETTER_QUEUE = 'analyse-video-given-up';

/** A job whose worker was killed counts as failed after this long, and is then tried again. */
const POLICY = { expireInSeconds: 300, retryLimit: 2, deadLetter: DEAD_LETTER_QUEUE };

type Job = { videoId: string };

/** Works through the queue for as long as the app runs. Returns the way to add to it. */
export function startQueue(
  app: FastifyInstance,
  dependencies: Dependencies,
): (videoId: string) => Promise<unknown> {
  const { db } = dependencies;
  const boss = new PgBoss({
    db: { executeSql: (text, values) => db.$client.query(text, values) },
    schedule: false,
    maintenanceIntervalSeconds: 10,
  });
  boss.on('error', error => app.log.error(error));

  function work(
    queue: string,
    pollingIntervalSeconds: number,
    handle: (videoId: string) => Promise<void>,
  ): Promise<string> {
    return boss.work<Job>(queue, { pollingIntervalSeconds }, async jobs => {
      try {
        for (const { data } of jobs) await handle(data.videoId);
      } catch (error) {
        // pg-boss tries a failed job again, but tells nobody.
        app.log.error(error, `A job of ${queue} failed.`);
        throw error;
      }
    });
  }

  app.addHook('onReady', async () => {
    await boss.start();
    await boss.createQueue(DEAD_LETTER_QUEUE);
    await boss.createQueue(QUEUE);
    await work(QUEUE, 0.5, id => analyseVideo(dependencies, app.log, id));
    await work(DEAD_LETTER_QUEUE, 2, id =>
      saveAnalysis(db, id, {
        status: 'failed',
        message: 'This clip could not be read. Try filming it again.',
      }),
    );
  });
  app.addHook('preClose', () => boss.stop({ timeout: 20_000 }));

  return videoId => boss.send(QUEUE, { videoId }, POLICY);
}
