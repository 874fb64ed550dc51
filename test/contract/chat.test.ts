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

  it('answers an emergency, even for someone with no profile', async () => {
    const user = await api.subscriber();

    const { body } = await user.post('/ai/chat', { text: 'I passed out during swings' });

    expect(body.messages.at(-1)).toMatchObject({
      text: expect.stringMatching(/^Stop, and call emergency services/),
      isEmergency: true,
    });
  });

  it('keeps one question and one answer when the same id is sent twice', async () => {
    const { user } = await withSessions(await api.subscriber(), 1);
    const question = { id: crypto.randomUUID(), text: 'which bells do I own', today };
    await user.post('/ai/chat', question);

    const { body } = await user.post('/ai/chat', question);

    expect(body.messages.map(({ role }) => role)).toEqual(['user', 'coach']);
  });

  it('leads from pain to Adapt today in the way that the first release knows', async () => {
    const { ask } = await withSessions(await api.subscriber(), 1);

    expect((await ask('my knee hurts')).leadsToAdapting).toBe(true);
  });

  it('answers for a month that lies before the latest 60 sessions', async () => {
    const user = await api.subscriber();
    await user.upload(aSessionOf(aTarget(), {}, { date: '2026-03-10' }));
    await withSessions(user, 30);
    const { ask } = await withSessions(user, 31);

    expect((await ask('how much did I lift in March?')).text).toMatch(
      /^You lifted 120 kg in March 2026/,
    );
  });

  it('keeps the lift and the topic for a follow-up', async () => {
    const { ask } = await withSessions(await api.subscriber(), 1);
    await ask('how many squats this week?');

    expect((await ask('and last week?')).text).toBe('You logged no goblet squat last week.');
  });

  it('keeps them past a question that it asked back', async () => {
    const { ask } = await withSessions(await api.subscriber(), 1);
    await ask('how many squats this week?');
    await ask('what about my aunt?');

    expect((await ask('and last week?')).text).toBe('You logged no goblet squat last week.');
  });

  it('starts afresh on a new day', async () => {
    const { user, ask } = await withSessions(await api.subscriber(), 1);
    await ask('how many squats this week?');

    const { body } = await user.post('/ai/chat', { text: 'and last week?', today: '2027-01-06' });

    expect(body.messages.at(-1).text).toBe('You logged no session last week.');
  });

  it('keeps an answer’s buttons and questions to tap', async () => {
    const { user, ask } = await withSessions(await api.subscriber(), 1);
    await ask('how do I do a goblet squat');

    expect((await user.get('/ai/chat')).body.messages.at(-1)).toMatchObject({
      actions: [{ kind: 'lift', liftId: 'goblet-squat' }],
      suggestions: [
        'Which muscles does my goblet squat work?',
        'How is my goblet squat progressing?',
      ],
    });
  });

  it('cites the sessions that an answer rests on', async () => {
    const { sessions, ask } = await withSessions(await api.subscriber(), 1);

    expect(await ask('squats this week?')).toMatchObject({
      text: expect.stringMatching(/^You did 10 reps of the goblet squat with 12 kg this week/),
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

    expect((await ask('best goblet squat')).text).toBe('You have logged no goblet squat yet.');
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
