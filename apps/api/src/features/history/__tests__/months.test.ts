import { aChoice, aSessionOf, aTarget } from '@test/support/builders';
import { useApi } from '@test/support/http';
import { expect } from 'expect';
import { describe, it } from 'node:test';
import { connect } from '../../../database/connect.ts';
import { readEntriesInParts } from '../months.ts';

describe('a month of thousands of sets', () => {
  const api = useApi();
  const on = day => ({ at: Date.UTC(2026, 9, day) });
  const aLongSessionOn = day => aSessionOf(aTarget(), { reps: Array(600).fill(5) }, on(day));

  it('is read in parts, in the order of the history', async context => {
    const user = await api.signUp();
    await user.upload(aLongSessionOn(9), aLongSessionOn(1), aLongSessionOn(5));
    await user.post('/choices', { choices: [aChoice('see_paywall', on(7))] });
    const db = await connect(api.env.DATABASE_URL, console);
    context.after(() => db.$client.end());

    const parts = [];
    for await (const entries of readEntriesInParts(db, user.id, '2026-10')) {
      parts.push(entries.map(({ at }) => new Date(at).getUTCDate()).sort());
    }

    expect(parts).toEqual([
      [1, 5],
      [7, 9],
    ]);
  });
});
