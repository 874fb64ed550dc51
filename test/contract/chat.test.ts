import { aProfile, aSessionOf, aTarget } from '@test/support/builders';
import { describeContract } from '@test/support/http';
import { expect } from 'expect';
import { it } from 'node:test';

const today = '2027-01-05';

describeContract('chat', api => {
  async function withSessions(user, count) {
    const sessions = Array.from({ length: count }, () => aSessionOf(aTarget()));
    await user.put('/me', { ...aProfile(), at: 1 });
    await user.upload(...sessions);
    const ask = async text => (await user.post('/ai/chat', { text, today })).body.messages.at(-1);
    return { user, sessions, ask };
  }

  it('keeps to itself that an answer is about pain', async () => {
    const { ask } = await withSessions(await api.subscriber(), 1);

    expect(await ask('my knee hurts')).not.toHaveProperty('isAboutPain');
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
