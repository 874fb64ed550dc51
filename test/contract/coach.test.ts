import { fakeReceipt } from '@dev/billing/fakeBilling';
import { routes } from '@rung/contract';
import { aProfile, aSessionOf, aTarget } from '@test/support/builders';
import { describeContract } from '@test/support/http';
import { expect } from 'expect';
import { it } from 'node:test';

const today = '2027-01-05';

describeContract('the paid coach', api => {
  async function withSessions(user, count) {
    const sessions = Array.from({ length: count }, () => aSessionOf(aTarget()));
    await user.put('/me', { ...aProfile(), at: 1 });
    await user.upload(...sessions);
    const read = index =>
      user.post('/ai/read', { kind: 'session', sessionId: sessions[index].id, today });
    const ask = async text => (await user.post('/ai/chat', { text, today })).body.messages.at(-1);
    return { user, sessions, read, ask };
  }

  for (const { method, path } of Object.values(routes).filter(route =>
    route.path.startsWith('/ai/'),
  )) {
    it(`answers ${method} ${path} with 402 for a free user, whatever the body`, async () => {
      const reply = await (
        await api.signUp()
      ).send(method, path, method === 'POST' ? { nonsense: true } : undefined);

      expect(reply.status).toBe(402);
    });
  }

  it('grants nothing on the client’s word', async () => {
    const user = await api.signUp();

    await user.put('/me', { entitlement: { status: 'active' } });
    await user.post('/purchases', { store: 'apple', proof: 'trust me' });

    expect((await user.get('/entitlement')).body).toEqual({
      status: 'none',
      renewsAt: null,
      trialUsed: false,
    });
  });

  it('marks the trial as used once it has begun', async () => {
    const user = await api.signUp();

    expect(
      (await user.post('/purchases', fakeReceipt(user.id, { days: 7, isTrial: true }))).body,
    ).toMatchObject({ status: 'trial', trialUsed: true });
  });

  it('lets one purchase serve one account', async () => {
    const buyer = await api.subscriber();

    expect(
      (await (await api.signUp()).post('/purchases', fakeReceipt(buyer.id, { days: 30 }))).status,
    ).toBe(409);
  });

  it('gives two free reads, however many are asked for at once', async () => {
    const { read } = await withSessions(await api.signUp(), 4);

    const replies = await Promise.all([0, 1, 2, 3].map(read));

    expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 402, 402]);
  });

  it('charges nothing for opening a read again', async () => {
    const { read } = await withSessions(await api.signUp(), 1);
    await Promise.all([read(0), read(0)]);

    expect((await read(0)).body.freeReadsLeft).toBe(1);
  });

  it('gives no review as a free sample', async () => {
    const { user } = await withSessions(await api.signUp(), 1);

    expect((await user.post('/ai/read', { kind: 'weekly' })).status).toBe(402);
  });

  it('still gives a read that was written before the subscription ended', async () => {
    const { user } = await withSessions(await api.subscriber(), 1);
    const written = await user.post('/ai/read', { kind: 'weekly', today });

    await user.post('/purchases', fakeReceipt(user.id, { days: -1 }));

    expect(await user.post('/ai/read', { kind: 'weekly', today })).toEqual(written);
  });

  it('cites the sessions that an answer rests on', async () => {
    const { sessions, ask } = await withSessions(await api.subscriber(), 1);

    expect(await ask('squats this week?')).toMatchObject({
      text: 'You did 10 reps of the goblet squat this week, over 1 session.',
      citations: [{ sessionId: sessions[0].id }],
    });
  });

  it('answers from a session as it was corrected', async () => {
    const { user, sessions, ask } = await withSessions(await api.subscriber(), 2);
    await ask('hello');

    await user.post('/sets', {
      sets: [{ ...sessions[0].sets[0], sessionId: sessions[0].id, reps: 25 }],
    });

    expect((await ask('best squat')).text).toContain('25 reps');
  });

  it('forgets a session that was deleted', async () => {
    const { user, sessions, ask } = await withSessions(await api.subscriber(), 1);
    await ask('hello');

    await user.upload({ id: sessions[0].id, isDeleted: true });

    expect((await ask('best goblet squat')).text).toContain('not logged');
  });

  it('keeps the thread', async () => {
    const { user, ask } = await withSessions(await api.subscriber(), 1);
    await ask('hows my squat');

    expect((await user.get('/ai/chat')).body.messages).toMatchObject([
      { role: 'user', text: 'hows my squat' },
      { role: 'coach' },
    ]);
  });
});
