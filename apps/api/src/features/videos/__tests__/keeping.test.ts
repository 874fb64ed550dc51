import { anId, aSessionOf, aTarget } from '@test/support/builders';
import { useApi } from '@test/support/http';
import { uploadClip, waitForAnalysis } from '@test/support/videos';
import { expect } from 'expect';
import { existsSync } from 'node:fs';
import { mkdir, truncate, utimes, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { before, describe, it } from 'node:test';
import { connect } from '../../../database/connect.ts';
import { sweepClips } from '../sweep.ts';

const GB = 2 ** 30;
const DAY = 24 * 60;

describe('the clips on the server', () => {
  const api = useApi();
  const pathOf = (user, sessionId, name) => join(api.env.VIDEO_FOLDER, user.id, sessionId, name);

  /** The file is sparse, so it takes no room whatever its size. */
  async function aFile(
    user,
    { sessionId = anId(), name = `${anId()}.mp4`, bytes = 1, minutesOld = 0 },
  ) {
    const path = pathOf(user, sessionId, name);
    const writtenAt = new Date(Date.now() - minutesOld * 60_000);
    await mkdir(dirname(path), { recursive: true });
    await writeFile(path, '');
    await truncate(path, bytes);
    await utimes(path, writtenAt, writtenAt);
    return path;
  }

  /** A video that is still to be analysed, and that no job will come for. */
  async function aWaitingVideo(user, minutesOld = 0) {
    const id = anId();
    await api.query(
      `insert into videos (id, user_id, session_id, exercise_id, duration_ms, analysis, created_at)
       values ($1, $2, $1, 'press', 5000, '{"status":"working","share":0}', now() - make_interval(mins => $3))`,
      [id, user.id, minutesOld],
    );
    return id;
  }

  async function film(user) {
    const sessionId = anId();
    const { id } = (await uploadClip(user, sessionId)).body;
    const { status } = await waitForAnalysis(user, id);
    return { status, isKept: existsSync(pathOf(user, sessionId, `${id}.mp4`)) };
  }

  it('are analysed but not kept once a free account holds 2 GB', async () => {
    const user = await api.signUp();
    await aFile(user, { bytes: 2 * GB });

    expect(await film(user)).toEqual({ status: 'done', isKept: false });
  });

  it('are kept beyond that for a subscriber', async () => {
    const user = await api.subscriber();
    await aFile(user, { bytes: 19 * GB });

    expect(await film(user)).toEqual({ status: 'done', isKept: true });
  });

  describe('when they are swept', () => {
    async function sweep() {
      const db = await connect(api.env.DATABASE_URL, console);
      await sweepClips({ db, settings: api.env }).finally(() => db.$client.end());
    }

    for (const [outcome, file, isKept] of [
      [
        'lose an upload that a crash left half written',
        { name: 'a.mp4.upload', minutesOld: 16 },
        false,
      ],
      ['keep an upload that is under way', { name: 'a.mp4.upload', minutesOld: 9 }, true],
      ['lose a clip that has been no set’s for a week', { minutesOld: 7 * DAY + 1 }, false],
      ['keep a clip whose set may still be on a phone', { minutesOld: 6 * DAY }, true],
    ]) {
      it(outcome, async () => {
        const path = await aFile(await api.signUp(), file);

        await sweep();

        expect(existsSync(path)).toBe(isKept);
      });
    }

    it('keep the clip of a set for good', async () => {
      const user = await api.signUp();
      const session = aSessionOf(aTarget());
      const video = { id: anId(), formScores: null };
      await user.upload({ ...session, sets: [{ ...session.sets[0], video }] });
      const path = await aFile(user, {
        sessionId: session.id,
        name: `${video.id}.mp4`,
        minutesOld: 400 * DAY,
      });

      await sweep();

      expect(existsSync(path)).toBe(true);
    });

    it('keep the clips of users whom this database does not know', async () => {
      const path = await aFile({ id: anId() }, { minutesOld: 400 * DAY });

      await sweep();

      expect(existsSync(path)).toBe(true);
    });

    it('stop waiting for an analysis that has not come in a day', async () => {
      const user = await api.signUp();
      const id = await aWaitingVideo(user, DAY + 1);

      await sweep();

      expect((await user.get(`/videos/${id}/analysis`)).body.status).toBe('failed');
    });
  });

  it('are swept every hour', async () => {
    expect(await api.query('select name, cron from pgboss.schedule')).toEqual([
      { name: 'sweep-clips', cron: '0 * * * *' },
    ]);
  });

  describe('in the queue', () => {
    async function jobOfNewClip(user) {
      const { id } = (await uploadClip(user)).body;
      await waitForAnalysis(user, id);
      const [job] = await api.query(
        "select priority, extract(epoch from expire_in)::int as seconds from pgboss.job where data->>'videoId' = $1",
        [id],
      );
      return job;
    }

    let adasSecond, bosFirst;
    before(async () => {
      const ada = await api.signUp();
      await aWaitingVideo(ada);
      adasSecond = await jobOfNewClip(ada);
      bosFirst = await jobOfNewClip(await api.signUp());
    });

    it('put one user’s first before another’s second', () => {
      expect(bosFirst.priority).toBeGreaterThan(adasSecond.priority);
    });

    it('are not started again within the 15 minutes that the tracer may take', () => {
      expect(bosFirst.seconds).toBeGreaterThan(15 * 60);
    });

    it('are at most five of one user’s', async () => {
      const user = await api.signUp();
      for (let count = 0; count < 5; count += 1) await aWaitingVideo(user);

      expect(await uploadClip(user)).toEqual({
        status: 429,
        body: { message: '5 of your clips are still being analysed. Try again in a few minutes.' },
      });
    });
  });
});
