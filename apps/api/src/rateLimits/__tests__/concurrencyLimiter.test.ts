import { aSession } from '@test/support/builders';
import { holdLock } from '@test/support/database';
import { useApi } from '@test/support/http';
import { expect } from 'expect';
import { describe, it } from 'node:test';
import { createConcurrencyLimiter } from '../concurrencyLimiter.ts';

const neverEnds = () => new Promise(() => {});

describe('work that takes turns', () => {
  it('does not wait for another key’s', async () => {
    const inTurn = createConcurrencyLimiter(1);
    inTurn('ada', neverEnds);

    expect(await inTurn('bo', () => 'done')).toBe('done');
  });

  it('goes on after a failure', async () => {
    const inTurn = createConcurrencyLimiter(1);

    const [, second] = await Promise.allSettled([
      inTurn('ada', () => Promise.reject(new Error('failed'))),
      inTurn('ada', () => 'done'),
    ]);

    expect(second.value).toBe('done');
  });

  it('is refused when a hundred are waiting', async () => {
    const inTurn = createConcurrencyLimiter(1);
    for (let count = 0; count < 101; count += 1) inTurn('ada', neverEnds);

    await expect(inTurn('ada', () => 'done')).rejects.toMatchObject({ status: 429 });
  });
});

describe('thirty requests of one user that are stuck', () => {
  const api = useApi();

  for (const [kind, send, underWay] of [
    ['uploads', user => user.upload(aSession()), 1],
    ['first reads', user => user.post('/ai/read', { kind: 'weekly' }), 1],
    ['new groups', user => user.post('/groups', { name: 'Crew', displayName: 'Ada' }), 4],
  ]) {
    it(`leave connections for another user when they are ${kind}`, async () => {
      const [ada, bo] = [await api.subscriber(), await api.signUp()];
      const lock = await holdLock(
        api.env.DATABASE_URL,
        'select from users where id = $1 for update',
        [ada.id],
      );
      const requests = Array.from({ length: 30 }, () => send(ada));
      await lock.untilWaiting(underWay);

      const { status } = await bo.get('/me');
      await lock.release();
      await Promise.all(requests);

      expect(status).toBe(200);
    });
  }
});
