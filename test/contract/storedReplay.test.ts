import { simulateHistory } from '@dev/samples/histories';
import { INITIAL_COACH_STATE, isChoice, replay } from '@rung/domain';
import { aChoice, aProfile, aSessionOf, aTarget } from '@test/support/builders';
import { callRoute, useApi } from '@test/support/http';
import { expect } from 'expect';
import { describe, it } from 'node:test';
import seedrandom from 'seedrandom';
import { sendChoice } from '@/application/sync/sendChoice';

/** A session of the goblet squat at the top of its ladder, so that each one builds on the last. */
function topSessionAt(time, how = {}) {
  const at = Date.parse(time);
  return aSessionOf(aTarget({ reps: 8, rounds: 4 }), how, { at, date: time.slice(0, 10) });
}

describe('the stored replay', () => {
  const api = useApi();

  async function subscriberWith(...sessions) {
    const user = await api.subscriber();
    await user.put('/me', { ...aProfile(), at: 1 });
    await user.upload(...sessions);
    await user.post('/ai/adapt');
    return user;
  }

  async function bestSquatOf(user) {
    return (await user.post('/ai/chat', { text: 'best squat' })).body.messages.at(-1).text;
  }

  async function storedReplay(user) {
    await user.post('/ai/adapt');
    const reports = await api.query(
      'select report from session_reports where user_id = $1 order by at',
      [user.id],
    );
    const [squat] = await api.query('select streak from load_progress where user_id = $1', [
      user.id,
    ]);
    return { reports: reports.map(({ report }) => report), streak: squat?.streak };
  }

  it('carries a correction through the months after it', async () => {
    const first = topSessionAt('2026-09-10');
    const user = await subscriberWith(
      first,
      topSessionAt('2026-10-10'),
      topSessionAt('2026-12-10'),
    );

    await user.upload({ ...first, sets: [{ ...first.sets[0], reps: 25 }] });

    expect(await bestSquatOf(user)).toContain('25 reps');
  });

  it('carries the deletion of a month’s only session through the months after it', async () => {
    const middle = topSessionAt('2026-10-10', { reps: 25 });
    const user = await subscriberWith(
      topSessionAt('2026-09-10'),
      middle,
      topSessionAt('2026-12-10'),
    );

    await user.upload({ id: middle.id, isDeleted: true });

    expect(await bestSquatOf(user)).toContain('8 reps');
  });

  it('fits a late arrival into a month that had nothing', async () => {
    const user = await subscriberWith(topSessionAt('2026-09-10'), topSessionAt('2026-12-10'));

    await user.upload(topSessionAt('2026-11-10', { effort: 9 }));

    expect((await storedReplay(user)).streak).toBe(1);
  });

  it('gives the phone’s reports in whatever order a history arrives', async () => {
    const { entries } = simulateHistory({
      seed: 'order',
      answers: aProfile(),
      from: '2026-10-20',
      until: '2026-12-10',
    });
    const user = await api.subscriber();
    const random = seedrandom('order');
    const shuffled = entries
      .map(entry => ({ entry, turn: random() }))
      .sort((a, b) => a.turn - b.turn);

    for (const { entry } of shuffled) {
      await (isChoice(entry)
        ? sendChoice((route, input) => callRoute(user, route, input), entry)
        : user.upload(entry));
      await user.post('/ai/adapt');
    }

    expect((await storedReplay(user)).reports).toEqual(
      replay(INITIAL_COACH_STATE, entries).reports,
    );
  });

  it('gives the phone’s reports for sessions on either side of a month’s first instant', async () => {
    const sessions = ['2026-10-31T23:59:59.999Z', '2026-11-01T00:00:00.000Z'].map(time =>
      topSessionAt(time),
    );
    const profile = aChoice('change_profile', { changes: aProfile(), at: 1 });

    const { reports } = await storedReplay(await subscriberWith(...sessions));

    expect(reports).toEqual(replay(INITIAL_COACH_STATE, [profile, ...sessions]).reports);
  });
});
