import { anId } from '@test/support/builders';
import { useApi } from '@test/support/http';
import { uploadClip, waitForAnalysis } from '@test/support/videos';
import { expect } from 'expect';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { request } from 'node:http';
import { describe, it } from 'node:test';

describe('a filmed set', () => {
  const api = useApi();
  const filesOf = ({ id }) =>
    readdirSync(api.env.VIDEO_FOLDER, { recursive: true }).filter(
      path => path.startsWith(id) && path.includes('.mp4'),
    );

  it('gives a free user no form scores', async () => {
    const user = await api.signUp();

    const { reps } = await waitForAnalysis(user, (await uploadClip(user)).body.id);

    expect(reps.map(({ form }) => form)).toEqual([null, null, null, null, null]);
  });

  it('is analysed after all when its worker was killed', async () => {
    const user = await api.signUp();
    const { id } = (await uploadClip(user)).body;
    await waitForAnalysis(user, id);

    // What a killed worker leaves behind: half a result, and a job that stays active.
    await api.query(
      `update videos set analysis = '{"status":"working","share":0.5}' where id = $1`,
      [id],
    );
    await api.query(
      `insert into pgboss.job (name, data, retry_limit, expire_in, state, started_on)
       select name, data, retry_limit, expire_in, 'active', now() - expire_in from pgboss.job where data->>'videoId' = $1`,
      [id],
    );

    expect((await waitForAnalysis(user, id)).reps).toHaveLength(5);
  });

  it('that is no video is refused', async () => {
    expect((await uploadClip(await api.signUp(), anId(), 'Dear diary')).status).toBe(422);
  });

  it('that is refused leaves no file', async () => {
    const user = await api.signUp();

    await uploadClip(user, anId(), 'Dear diary');

    expect(filesOf(user)).toEqual([]);
  });

  it('has no analysis once its session is deleted', async () => {
    const user = await api.signUp();
    const sessionId = anId();
    const { id } = (await uploadClip(user, sessionId)).body;
    await waitForAnalysis(user, id);

    await user.upload({ id: sessionId, isDeleted: true });

    expect((await user.get(`/videos/${id}/analysis`)).status).toBe(404);
  });

  it('that is too large is refused before any of it is read', async () => {
    const { token } = await api.signUp();
    const headers = {
      authorization: `Bearer ${token}`,
      'content-type': 'video/mp4',
      'content-length': 401 * 2 ** 20,
    };
    const upload = request(`${api.url}/videos?sessionId=${anId()}&exerciseId=press`, {
      method: 'POST',
      headers,
    });

    upload.flushHeaders();
    const [response] = await once(upload, 'response');
    upload.destroy();

    expect(response.statusCode).toBe(413);
  });

  for (const [owner, remove] of [
    ['session', (user, id) => user.upload({ id, isDeleted: true })],
    ['account', user => user.delete('/me')],
  ]) {
    it(`goes with its ${owner}`, async () => {
      const user = await api.signUp();
      const sessionId = anId();
      await waitForAnalysis(user, (await uploadClip(user, sessionId)).body.id);
      expect(filesOf(user)).toHaveLength(1);

      await remove(user, sessionId);

      expect(filesOf(user)).toEqual([]);
    });
  }
});
