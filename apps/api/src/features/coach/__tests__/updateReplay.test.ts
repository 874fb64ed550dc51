import { aChoice, aProfile, aSessionOf, aTarget } from '@test/support/builders';
import { useApi } from '@test/support/http';
import { expect } from 'expect';
import { describe, it } from 'node:test';
import { connect } from '../../../database/connect.ts';
import { updateReplay } from '../updateReplay.ts';

const on = date => ({ at: Date.parse(date), date });

describe('a replay', () => {
  const api = useApi();

  async function databaseThatRunsAfterFirstQuery(context, interruption) {
    const db = await connect(api.env.DATABASE_URL, console);
    context.after(() => db.$client.end());
    const query = db.$client.query.bind(db.$client);
    context.mock.method(db.$client, 'query', (...args) => query(...args).finally(interruption), {
      times: 1,
    });
    return db;
  }

  it('leaves out no month when a sync moves an entry just as it begins', async context => {
    const user = await api.subscriber();
    const choice = aChoice('see_paywall', on('2026-10-20'));
    await user.put('/me', { ...aProfile(), at: 1 });
    await user.upload(aSessionOf(aTarget(), {}, on('2026-09-10')));
    await user.post('/choices', { choices: [choice] });
    await user.post('/ai/adapt');
    const db = await databaseThatRunsAfterFirstQuery(context, () =>
      user.post('/choices', { choices: [{ ...choice, ...on('2026-10-05') }] }),
    );
    await updateReplay(db, user.id);

    await user.post('/ai/adapt');

    expect(
      await api.query('select date::text from session_reports where user_id = $1', [user.id]),
    ).toEqual([{ date: '2026-09-10' }]);
  });
});
