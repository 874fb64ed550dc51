import { anId } from '@test/support/builders';
import { useApi } from '@test/support/http';
import { startRealApi } from '@test/support/realApi';
import { aClipOfThreeSquats, uploadClip, waitForAnalysis } from '@test/support/videos';
import { execa } from 'execa';
import { expect } from 'expect';
import { before, describe, it } from 'node:test';
import { traceClip } from '../clips/traceClip.ts';

describe('with the pose model', () => {
  const api = useApi(() => startRealApi({ traceClip }));

  it('a subscriber gets a form score for each rep of a clip', async () => {
    const user = await api.subscriber();
    const { id } = (await uploadClip(user, anId(), aClipOfThreeSquats())).body;

    const { reps } = await waitForAnalysis(user, id);

    expect(reps.map(({ form }) => typeof form.score)).toEqual(['number', 'number', 'number']);
  });

  describe('a clip of an empty room', () => {
    let user, id, analysis;
    before(async () => {
      const { stdout } = await execa({ encoding: 'buffer' })`ffmpeg
        -f lavfi -i color=gray:320x240:d=1 -codec:v mpeg4 -f matroska -`;
      user = await api.signUp();
      ({ id } = (await uploadClip(user, anId(), Buffer.from(stdout))).body);
      analysis = await waitForAnalysis(user, id);
    });

    it('fails its analysis', () => {
      expect(analysis.status).toBe('failed');
    });

    it('is not kept', async () => {
      expect((await user.get(`/videos/${id}`)).body).toEqual({ clipBytes: null });
    });
  });
});
