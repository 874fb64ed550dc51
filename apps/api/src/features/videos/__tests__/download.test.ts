import { useApi } from '@test/support/http';
import { uploadClip, waitForAnalysis } from '@test/support/videos';
import { expect } from 'expect';
import { readFileSync, rmSync } from 'node:fs';
import { randomUUID } from 'node:crypto';
import { before, describe, it } from 'node:test';
import { clipPath } from '../storage.ts';

describe('a clip', () => {
  const api = useApi();
  let owner;
  let id;
  let path;
  before(async () => {
    const sessionId = randomUUID();
    owner = await api.signUp();
    ({ id } = (await uploadClip(owner, sessionId)).body);
    await waitForAnalysis(owner, id);
    path = clipPath(api.env.VIDEO_FOLDER, { userId: owner.id, sessionId, id });
  });

  describe('that is kept', () => {
    it('is downloaded by its owner as it is stored', async () => {
      const headers = { authorization: `Bearer ${owner.token}` };

      const response = await fetch(`${api.url}/videos/${id}/clip`, { headers });

      expect(readFileSync(path).equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
    });

    it('has its size told beforehand', async () => {
      expect((await owner.get(`/videos/${id}`)).body.clipBytes).toBe(readFileSync(path).length);
    });

    for (const part of ['', '/clip']) {
      it(`does not exist for another user on /videos/:id${part}`, async () => {
        expect((await (await api.signUp()).get(`/videos/${id}${part}`)).status).toBe(404);
      });
    }
  });

  describe('that was swept', () => {
    before(() => rmSync(path));

    it('has no size', async () => {
      expect((await owner.get(`/videos/${id}`)).body).toEqual({ clipBytes: null });
    });

    it('cannot be downloaded', async () => {
      expect((await owner.get(`/videos/${id}/clip`)).status).toBe(404);
    });
  });
});
