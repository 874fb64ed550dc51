import { aTarget } from '@test/support/builders';
import { describeContract } from '@test/support/http';
import { expect } from 'expect';
import { before, it } from 'node:test';

const bodyOf = bytes => ({ a: 'x'.repeat(bytes - '{"a":""}'.length) });

describeContract('the size of a body', api => {
  let user;
  before(async () => {
    user = await api.subscriber();
  });

  for (const [path, bytes, size] of [
    ['/auth/login', 4096, '4 KB'],
    ['/groups', 4096, '4 KB'],
    ['/purchases', 65_536, '64 KB'],
    ['/ai/chat', 65_536, '64 KB'],
    ['/sets', 524_288, '512 KB'],
    ['/sessions', 1_048_576, '1 MB'],
  ]) {
    it(`is read up to ${size} on ${path}`, async () => {
      expect((await user.post(path, bodyOf(bytes))).status).toBe(400);
    });

    it(`is refused above ${size} on ${path}`, async () => {
      expect(await user.post(path, bodyOf(bytes + 1))).toEqual({
        status: 413,
        body: { message: `The body is larger than ${size}.` },
      });
    });
  }

  it('leaves room for the longest question, asked in the largest session', async () => {
    const onPhone = { accepted: null, openTargets: Array(100).fill(aTarget()) };

    expect((await user.post('/ai/chat', { text: '💪'.repeat(500), onPhone })).status).toBe(200);
  });
});
