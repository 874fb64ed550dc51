import { blankDay, chunksOf, datesFrom } from '@rung/domain';
import { aChoice, anId, aSessionOf, aTarget } from '@test/support/builders';
import { describeContract } from '@test/support/http';
import { expect } from 'expect';
import { it } from 'node:test';

const aSessionOfMostSets = () => aSessionOf(aTarget(), { reps: Array(1000).fill(5) });

describeContract('syncing a long history', api => {
  async function userWithDays(dates) {
    const user = await api.signUp();
    for (const days of chunksOf(dates.map(blankDay), 50)) await user.post('/readiness', { days });
    return user;
  }

  it('sends at most 400 rows in a page', async () => {
    const user = await userWithDays(datesFrom('2025-01-01', '2026-06-30'));

    expect((await user.changes()).days).toHaveLength(400);
  });

  it('loses and repeats nothing from one page to the next', async () => {
    const dates = datesFrom('2025-01-01', '2026-06-30');
    const user = await userWithDays(dates);

    const first = await user.changes();
    const second = await user.changes(first.cursor);

    expect([...first.days, ...second.days].map(({ date }) => date).sort()).toEqual(dates);
  });

  it('ends a page once its sessions pass half a megabyte', async () => {
    const user = await api.signUp();
    await user.upload(...Array.from({ length: 4 }, aSessionOfMostSets));

    expect(await user.changes()).toMatchObject({ cursor: 3, latest: 4, sessions: [{}, {}, {}] });
  });

  it('counts choices towards the size of a page', async () => {
    const user = await api.signUp();
    const aLongNote = () => aChoice('note_lift', { liftId: 'press', note: '"'.repeat(1000) });
    await user.upload(aSessionOfMostSets(), aSessionOfMostSets());
    await user.post('/choices', { choices: Array.from({ length: 50 }, aLongNote) });

    const { cursor, latest } = await user.changes();

    expect(cursor).toBeLessThan(latest);
  });
});

describeContract('syncing the largest sessions', api => {
  it('refuses a session of more than half a megabyte', async () => {
    const session = aSessionOfMostSets();
    const video = { id: anId(), formScores: Array(80).fill(100) };
    const filmed = { ...session, sets: session.sets.map(set => ({ ...set, video })) };

    expect(await (await api.signUp()).upload(filmed)).toEqual({
      status: 422,
      body: { message: 'This session holds as many logs as one can.' },
    });
  });

  it('refuses a set for a session that is full', async () => {
    const user = await api.signUp();
    const session = aSessionOfMostSets();
    await user.upload(session);

    const reply = await user.upload({ ...session, sets: [{ ...session.sets[0], id: anId() }] });

    expect(reply.body.message).toBe('This session holds as many logs as one can.');
  });

  it('saves a batch that removes as many logs as one can', async () => {
    const sessions = Array.from({ length: 25 }, () => ({
      ...aSessionOf(aTarget()),
      removedLogIds: Array.from({ length: 1000 }, anId),
    }));

    expect((await (await api.signUp()).upload(...sessions)).status).toBe(200);
  });
});
