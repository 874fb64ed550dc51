import { simulateHistory } from '@dev/samples/histories';
import { INITIAL_COACH_STATE, isChoice, replay } from '@rung/domain';
import { aChoice, aProfile, aSessionOf, aTarget } from '@test/support/builders';
import { holdLock } from '@test/support/database';
import { callRoute, useApi } from '@test/support/http';
import { expect } from 'expect';
import { describe, it } from 'node:test';
import seedrandom from 'seedrandom';
import { sendChoice } from '@/application/sync/sendChoice';

/** The goblet squat at the top of its ladder. Each such session in a row adds one to its streak. */
function topSessionAt(time, how = {}) {
  const at = Date.parse(time);
  return aSessionOf(aTarget({ reps: 8, rounds: 4 }), how, { at, date: time.slice(0, 10) });
}

const ratedHard = session => ({
  ...session,
  sets: session.sets.map(set => ({ ...set, effort: 9 })),
});

describe('the stored replay', () => {
  const api = useApi();
  const askCoach = user => user.post('/ai/adapt');
  const lockRowOf = user =>
    holdLock(api.env.DATABASE_URL, 'select from users where id = $1 for no key update', [user.id]);

  async function subscriberWith(...sessions) {
    const user = await api.subscriber();
    await user.put('/me', { ...aProfile(), at: 1 });
    await user.upload(...sessions);
    await askCoach(user);
    return user;
  }

  async function storedStreak({ id }) {
    const [squat] = await api.query('select streak from load_progress where user_id = $1', [id]);
    return squat.streak;
  }

  async function storedReports({ id }) {
    const rows = await api.query(
      'select report from session_reports where user_id = $1 order by at',
      [id],
    );
    return rows.map(({ report }) => report);
  }

  /** Marks the reports, to tell which of them are written again. */
  const markReports = ({ id }) =>
    api.query(`update session_reports set report = '"marked"' where user_id = $1`, [id]);

  it('goes on from the month before when a new month begins', async () => {
    const user = await subscriberWith(topSessionAt('2026-09-30'));

    await user.upload(topSessionAt('2026-10-02'));
    await askCoach(user);

    expect(await storedStreak(user)).toBe(2);
  });

  it('leaves earlier months alone when a session is added', async () => {
    const user = await subscriberWith(topSessionAt('2026-09-10'), topSessionAt('2026-10-10'));
    await markReports(user);

    await user.upload(topSessionAt('2026-10-12'));
    await askCoach(user);

    expect(await storedReports(user)).toMatchObject([
      'marked',
      { date: '2026-10-10' },
      { date: '2026-10-12' },
    ]);
  });

  it('carries a correction through the months after it', async () => {
    const first = topSessionAt('2026-09-30');
    const user = await subscriberWith(first, topSessionAt('2026-10-02'));

    await user.upload(ratedHard(first));
    await askCoach(user);

    expect(await storedStreak(user)).toBe(1);
  });

  it('carries the deletion of a month’s only session through the months after it', async () => {
    const first = topSessionAt('2026-09-30');
    const user = await subscriberWith(first, topSessionAt('2026-10-02'));

    await user.upload({ id: first.id, isDeleted: true });
    await askCoach(user);

    expect(await storedStreak(user)).toBe(1);
  });

  it('fits a late arrival into a month that had nothing', async () => {
    const user = await subscriberWith(topSessionAt('2026-10-02'));

    await user.upload(topSessionAt('2026-09-30'));
    await askCoach(user);

    expect(await storedStreak(user)).toBe(2);
  });

  it('is rebuilt when an earlier version of the rules stored it', async () => {
    const user = await subscriberWith(topSessionAt('2026-09-30'), topSessionAt('2026-10-02'));
    await markReports(user);
    await api.query('update coach_states set rules_version = 0 where user_id = $1', [user.id]);
    await api.query(
      `update coach_months set checkpoint = '{"rulesVersion":0}' where user_id = $1`,
      [user.id],
    );

    await askCoach(user);

    expect(await storedReports(user)).toMatchObject([
      { date: '2026-09-30' },
      { date: '2026-10-02' },
    ]);
  });

  it(
    'is read without waiting for a sync when it is up to date',
    { timeout: 30_000 },
    async context => {
      const user = await subscriberWith(topSessionAt('2026-09-30'));
      const lock = await lockRowOf(user);
      context.after(lock.release);

      expect((await askCoach(user)).status).toBe(200);
    },
  );

  it('starts again when a correction overtakes it', async () => {
    const first = topSessionAt('2026-09-30');
    const user = await subscriberWith(first);
    await user.upload(topSessionAt('2026-10-02'));

    // The correction queues for the user's row, and behind it a replay that has not seen it.
    const lock = await lockRowOf(user);
    const correction = user.upload(ratedHard(first));
    await lock.untilWaiting(1);
    const answer = askCoach(user);
    await lock.untilWaiting(2);
    await lock.release();
    await Promise.all([correction, answer]);

    expect(await storedStreak(user)).toBe(1);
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
      if (isChoice(entry)) await sendChoice((route, input) => callRoute(user, route, input), entry);
      else await user.upload(entry);
      await askCoach(user);
    }

    expect(await storedReports(user)).toEqual(replay(INITIAL_COACH_STATE, entries).reports);
  });

  it('gives the phone’s reports for a month that is too large to replay at once', async () => {
    const profile = aChoice('change_profile', { changes: aProfile(), at: 1 });
    const sessions = ['2026-10-08', '2026-10-02', '2026-10-06', '2026-10-04'].map(date =>
      topSessionAt(date, { reps: Array(600).fill(8) }),
    );

    const user = await subscriberWith(...sessions);

    expect(await storedReports(user)).toEqual(
      replay(INITIAL_COACH_STATE, [profile, ...sessions]).reports,
    );
  });

  it('gives the phone’s reports for sessions on either side of a month’s first instant', async () => {
    const sessions = [
      topSessionAt('2026-10-31T23:59:59.999Z'),
      topSessionAt('2026-11-01T00:00:00.000Z'),
    ];
    const profile = aChoice('change_profile', { changes: aProfile(), at: 1 });

    const user = await subscriberWith(...sessions);

    expect(await storedReports(user)).toEqual(
      replay(INITIAL_COACH_STATE, [profile, ...sessions]).reports,
    );
  });
});
