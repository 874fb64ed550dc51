import { aSessionOf, aTarget } from '@test/support/builders';
import { holdLock } from '@test/support/database';
import { aGroupOf } from '@test/support/groups';
import { useApi } from '@test/support/http';
import { expect } from 'expect';
import { describe, it } from 'node:test';

describe('a member who deletes their account while their other phone shares a session', () => {
  const api = useApi();

  it('has both requests answered', async () => {
    const { id, path, bo } = await aGroupOf(api, ['Bo']);
    const session = aSessionOf(aTarget());
    await bo.upload(session);
    const lock = await holdLock(
      api.env.DATABASE_URL,
      'select from groups where id = $1 for update',
      [id],
    );
    const sharing = bo.put(`${path}/sessions/${session.id}`);
    await lock.untilWaiting(1);
    const deletion = bo.delete('/me');
    await lock.untilWaiting(2);

    await lock.release();

    expect(await Promise.all([sharing, deletion])).toMatchObject([
      { status: 200 },
      { status: 200 },
    ]);
  });
});
