import { aSessionOf, aTarget } from '@test/support/builders';
import { holdLock } from '@test/support/database';
import { useApi } from '@test/support/http';
import { expect } from 'expect';
import { describe, it } from 'node:test';

describe('the read of a session that is deleted while it is written', () => {
  const api = useApi();

  it('finds no such session', async () => {
    const user = await api.subscriber();
    const session = aSessionOf(aTarget());
    await user.upload(session);
    await user.post('/ai/read', { kind: 'weekly' });
    const lock = await holdLock(
      api.env.DATABASE_URL,
      'select from users where id = $1 for no key update',
      [user.id],
    );
    const deletion = user.upload({ id: session.id, isDeleted: true });
    await lock.untilWaiting(1);
    const read = user.post('/ai/read', { kind: 'session', sessionId: session.id });
    await lock.untilWaiting(2);

    await lock.release();
    await deletion;

    expect((await read).status).toBe(404);
  });
});
