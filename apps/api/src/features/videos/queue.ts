import type { FastifyInstance } from 'fastify';
import PgBoss from 'pg-boss';
import type { Dependencies } from '../../dependencies.ts';
import { analyseVideo, findUnanalysed, giveUpAnalysis } from './analyse.ts';
import { TRACE_TIMEOUT_MS } from './clips/traceClip.ts';
import { sweepClips } from './sweep.ts';

const QUEUE = 'analyse-video';
const DEAD_LETTER_QUEUE = 'analyse-video-given-up';
const SWEEP_QUEUE = 'sweep-clips';
const HOURLY = '0 * * * *';

const POLICY = {
  // An expired job is tried again, so it must outlast the tracer or a slow clip would run twice.
  expireInSeconds: TRACE_TIMEOUT_MS / 1000 + 60,
  retryLimit: 2,
  // Lets another clip go between the tries.
  retryDelay: 5,
  deadLetter: DEAD_LETTER_QUEUE,
};

type Job = { videoId: string };

/** `ownAhead` counts the clips of the same user that are in the queue already. */
type Enqueue = (videoId: string, ownAhead: number) => Promise<unknown>;

/** Works through the queue for as long as the app runs. Returns the way to add to it. */
export function startQueue(app: FastifyInstance, dependencies: Dependencies): Enqueue {
  const { db } = dependencies;
  const boss = new PgBoss({
    db: { executeSql: (text, values) => db.$client.query(text, values) },
    maintenanceIntervalSeconds: 10,
  });
  boss.on('error', error => app.log.error(error));

  async function work<Data>(
    queue: string,
    pollingIntervalSeconds: number,
    handle: (data: Data) => Promise<void>,
  ): Promise<void> {
    await boss.createQueue(queue);
    await boss.work<Data>(queue, { pollingIntervalSeconds }, async jobs => {
      try {
        for (const { data } of jobs) await handle(data);
      } catch (error) {
        // pg-boss tries a failed job again, but tells nobody.
        app.log.error(error, `A job of ${queue} failed.`);
        throw error;
      }
    });
  }

  app.addHook('onReady', async () => {
    await boss.start();
    await work<Job>(DEAD_LETTER_QUEUE, 2, async ({ videoId }) => {
      const video = await findUnanalysed(db, videoId);
      if (video) await giveUpAnalysis(dependencies, video);
    });
    await work<Job>(QUEUE, 0.5, async ({ videoId }) => {
      const video = await findUnanalysed(db, videoId);
      if (video) await analyseVideo(dependencies, app.log, video);
    });
    await work(SWEEP_QUEUE, 30, () => sweepClips(dependencies));
    await boss.schedule(SWEEP_QUEUE, HOURLY);
  });
  app.addHook('preClose', () => boss.stop({ timeout: 20_000 }));

  // Users take turns: everyone's first clip goes before anyone's second.
  return (videoId, ownAhead) => boss.send(QUEUE, { videoId }, { ...POLICY, priority: -ownAhead });
}
