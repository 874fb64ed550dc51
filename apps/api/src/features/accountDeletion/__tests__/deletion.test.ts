import { aSessionOf, aTarget } from '@test/support/builders';
import { holdLock } from '@test/support/database';
import { clientOf, useApi } from '@test/support/http';
import { expect } from 'expect';
import { describe, it } from 'node:test';

describe('deleting an account', () => {
  const api = useApi();

  async function groupOf(owner, member) {
    const { id, joinCode } = (await owner.post('/groups', { name: 'Crew', displayName: 'Owner' }))
      .body;
    return {
      id,
      join: () => member.post('/groups/join', { code: joinCode, displayName: 'Member' }),
    };
  }

  /** Starts the requests one by one behind a lock, and lets them all go at once. */
  async function statusesOf(requests, lockQuery, values) {
    const lock = await holdLock(api.env.DATABASE_URL, lockQuery, values);
    const replies = [];
    for (const request of requests) {
      replies.push(request());
      await lock.untilWaiting(replies.length);
    }
    await lock.release();
    return (await Promise.all(replies)).map(({ status }) => status);
  }

  it('can be tried again when its clips could not be removed', async () => {
    const ada = await api.signUp();
    const brokenUrl = await api.startInstance({ VIDEO_FOLDER: 'README.md', LOG_LEVEL: 'silent' });
    await clientOf(brokenUrl, ada.token).delete('/me');

    expect((await ada.delete('/me')).status).toBe(200);
  });

  it('works for two members of each other’s groups at the same moment', async () => {
    const [ada, bo] = [await api.signUp(), await api.signUp()];
    const groups = [await groupOf(ada, bo), await groupOf(bo, ada)];
    for (const { join } of groups) await join();

    const statuses = await statusesOf(
      [() => ada.delete('/me'), () => bo.delete('/me')],
      'select from groups where id = any($1) for update',
      [groups.map(({ id }) => id)],
    );

    expect(statuses).toEqual([200, 200]);
  });

  it('works while the owner of one of its groups deletes that group', async () => {
    const [ada, bo] = [await api.signUp(), await api.signUp()];
    const { id, join } = await groupOf(bo, ada);
    await join();

    const statuses = await statusesOf(
      [() => bo.delete(`/groups/${id}`), () => ada.delete('/me')],
      'select from groups where id = $1 for update',
      [id],
    );

    expect(statuses).toEqual([200, 200]);
  });

  it('works while its other phone corrects a shared session', async () => {
    const ada = await api.signUp();
    const { id } = await groupOf(ada);
    const session = aSessionOf(aTarget());
    await ada.upload(session);
    await ada.put(`/groups/${id}/sessions/${session.id}`);

    const statuses = await statusesOf(
      [
        () => ada.upload({ ...session, sets: [{ ...session.sets[0], reps: 1 }] }),
        () => ada.delete('/me'),
      ],
      'select from users where id = $1 for no key update',
      [ada.id],
    );

    expect(statuses).toEqual([200, 200]);
  });
});
