import type { FastifyInstance } from 'fastify';
import PgBoss from 'pg-boss';
import type { Services } from '../../services.ts';
import { analyseVideo, setAnalysis } from './analyse.ts';

const QUEUE = 'analyse-video';
const GIVEN_UP = 'analyse-video-given-up';

/** A job whose worker was killed counts as failed after this long, and is then tried again. */
const POLICY = { expireInSeconds: 300, retryLimit: 2, deadLetter: GIVEN_UP };

type Job = { videoId: string };

/** Works through the queue for as long as the app runs. Returns the way to add to it. */
export function startQueue(
  app: FastifyInstance,
  { db, settings }: Services,
): (videoId: string) => Promise<unknown> {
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
    return boss.work<Job>(queue, { pollingIntervalSeconds }, jobs =>
      Promise.all(jobs.map(({ data }) => handle(data.videoId))),
    );
  }

  app.addHook('onReady', async () => {
    await boss.start();
    await boss.createQueue(GIVEN_UP);
    await boss.createQueue(QUEUE);
    await work(QUEUE, 0.5, id => analyseVideo(db, settings.VIDEO_FOLDER, id));
    await work(GIVEN_UP, 2, id =>
      setAnalysis(db, id, {
        status: 'failed',
        message: 'This clip could not be read. Try filming it again.',
      }),
    );
  });
  app.addHook('preClose', () => boss.stop({ timeout: 20_000 }));

  return videoId => boss.send(QUEUE, { videoId }, POLICY);
}
