import { fakeReceipt } from '@dev/billing/fakeBilling';
import { routes } from '@rung/contract';
import { countTo } from '@rung/domain';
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
    return { user, sessions, read };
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

  for (const [claim, send] of [
    ['a profile that claims it', user => user.put('/me', { entitlement: { status: 'active' } })],
    ['a made-up receipt', user => user.post('/purchases', { store: 'apple', proof: 'trust me' })],
  ]) {
    it(`grants no subscription for ${claim}`, async () => {
      const user = await api.signUp();

      await send(user);

      expect((await user.get('/entitlement')).body.status).toBe('none');
    });
  }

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
    await read(0);

    expect((await read(0)).body.freeReadsLeft).toBe(1);
  });

  it('charges once for a read that is asked for twice at the same moment', async () => {
    const { read } = await withSessions(await api.signUp(), 1);

    const replies = await Promise.all([read(0), read(0)]);

    expect(replies.map(({ body }) => body.freeReadsLeft)).toEqual([1, 1]);
  });

  it('writes a free read again after its session is corrected', async () => {
    const { user, sessions, read } = await withSessions(await api.signUp(), 2);
    await read(0);
    await read(1);

    await user.upload({ ...sessions[0], sets: [{ ...sessions[0].sets[0], reps: 20 }] });

    expect((await read(0)).body.text).toContain('300 kg');
  });

  const withReps = (session, reps, editedAt = 1) => ({
    ...session,
    sets: [{ ...session.sets[0], reps, editedAt: { reps: editedAt } }],
  });

  it('writes a read again after the session that it compares with is corrected', async () => {
    const { user, sessions, read } = await withSessions(await api.subscriber(), 2);
    await read(1);

    await user.upload(withReps(sessions[0], 20));

    expect((await read(1)).body.text).toContain('against 300 kg');
  });

  it('stops citing a session that was deleted', async () => {
    const { user, sessions, read } = await withSessions(await api.subscriber(), 2);
    await read(1);

    await user.upload({ id: sessions[0].id, isDeleted: true });

    expect((await read(1)).body.citations).toEqual([]);
  });

  async function afterTenFreeRewrites() {
    const { user, sessions, read } = await withSessions(await api.signUp(), 1);
    await read(0);
    for (const turn of countTo(10)) {
      await user.upload(withReps(sessions[0], 5 + turn, turn));
      await read(0);
    }
    return { user, sessions, read };
  }

  it('still gives a free read after its tenth rewrite', async () => {
    const { read } = await afterTenFreeRewrites();

    expect((await read(0)).body.text).toContain('That was 240 kg');
  });

  it('withholds a free read that an eleventh correction has made untrue', async () => {
    const { user, sessions, read } = await afterTenFreeRewrites();

    await user.upload(withReps(sessions[0], 30, 11));

    expect((await read(0)).status).toBe(402);
  });

  it('gives a stored review just as it gave the new one', async () => {
    const { user } = await withSessions(await api.subscriber(), 2);
    const { body } = await user.post('/ai/read', { kind: 'weekly', today });

    expect((await user.post('/ai/read', { kind: 'weekly', today })).body).toEqual(body);
  });

  it('withholds an ended subscription’s review once one of its sessions is corrected', async () => {
    const { user, sessions } = await withSessions(await api.subscriber(), 1);
    await user.post('/ai/read', { kind: 'weekly', today });
    await user.post('/purchases', fakeReceipt(user.id, { days: -1 }));

    await user.upload(withReps(sessions[0], 20));

    expect((await user.post('/ai/read', { kind: 'weekly', today })).status).toBe(402);
  });

  it('gives substitutes for a sore wrist to an app that asks for them', async () => {
    const { user } = await withSessions(await api.subscriber(), 1);

    const { body } = await user.post('/ai/adapt', {
      painAreas: ['wrist'],
      takesSubstitutes: true,
      today,
    });

    expect(body.after[0]).toMatchObject({
      liftId: 'bodyweight-squat',
      programLiftId: 'goblet-squat',
    });
  });

  it('gives none to the first release, which could not start them', async () => {
    const { user } = await withSessions(await api.subscriber(), 1);

    expect((await user.post('/ai/adapt', { painAreas: ['wrist'], today })).body.after).toEqual([]);
  });

  it('gives no review as a free sample', async () => {
    const { user } = await withSessions(await api.signUp(), 1);

    expect((await user.post('/ai/read', { kind: 'weekly' })).status).toBe(402);
  });

  it('still gives a review as it was written, once the subscription has ended', async () => {
    const { user } = await withSessions(await api.subscriber(), 1);
    const { text } = (await user.post('/ai/read', { kind: 'weekly', today })).body;

    await user.post('/purchases', fakeReceipt(user.id, { days: -1 }));
    await user.upload(aSessionOf(aTarget()));

    expect(await user.post('/ai/read', { kind: 'weekly', today })).toMatchObject({
      status: 200,
      body: { text },
    });
  });
});
