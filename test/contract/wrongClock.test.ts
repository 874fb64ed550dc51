import { storedEntries } from '@test/support/headlessApp';
import { describeContract } from '@test/support/http';
import { syncInTurn, twoPhones } from '@test/support/syncingPhones';
import { expect } from 'expect';
import { it } from 'node:test';
import { changeProfile } from '@/application/choices';
import { readSession } from '@/data/local/rows';

const A_YEAR = 365;
const PAST_2200 = 200 * 365;

describeContract('after a clock ran ahead', api => {
  /** One session with the clock ahead, and one after it was put right. */
  async function trainAcrossAFix(daysAhead) {
    const phones = await twoPhones(api.url);
    const { a, sessionId } = phones;
    a.setClockAhead(daysAhead);
    const misdatedId = a.train();
    await a.sync();
    a.setClockAhead(0);
    const laterId = a.train();
    return { ...phones, ids: [sessionId, misdatedId, laterId] };
  }

  const reportsOn = phone => phone.state().history.reportsSince(null);

  it('sessions keep the order in which they were done', async () => {
    const { a, b, ids } = await trainAcrossAFix(A_YEAR);

    await syncInTurn(a, b);

    expect(reportsOn(b).map(({ sessionId }) => sessionId)).toEqual(ids);
  });

  it('the misdated session is dated today', async () => {
    const { a } = await trainAcrossAFix(A_YEAR);

    await a.sync();

    expect(reportsOn(a)[1].date).toBe(a.state().today);
  });

  it('the next session is filed at its own start', async () => {
    const { a } = await trainAcrossAFix(A_YEAR);
    await a.sync();
    a.setClockAhead(0.1);

    const session = readSession(a.context().storage, a.train());

    expect(session.at).toBe(session.startedAt);
  });

  it('sessions that were refused in the 23rd century go up', async () => {
    const { a, b, ids } = await trainAcrossAFix(PAST_2200);

    await syncInTurn(a, b);

    expect(reportsOn(b).map(({ sessionId }) => sessionId)).toEqual(ids);
  });

  it('a later change on another phone wins', async () => {
    const { a, b, client } = await twoPhones(api.url);
    a.setClockAhead(A_YEAR);
    changeProfile(a.context(), { goal: 'power' });
    await a.sync();
    changeProfile(b.context(), { goal: 'skill' });

    await b.sync();

    expect((await client.get('/me')).body.profile.goal).toBe('skill');
  });

  it('the paid coach, which had read a session in the wrong year, still reads it', async () => {
    const { a, client, ids } = await trainAcrossAFix(A_YEAR);
    const read = () => client.post('/ai/read', { kind: 'session', sessionId: ids[1] });
    await read();

    await a.sync();

    expect((await read()).status).toBe(200);
  });

  it('a clock that is behind moves nothing', async () => {
    const { a } = await twoPhones(api.url);
    const before = storedEntries(a.context().storage);
    a.setClockAhead(-A_YEAR);

    await a.sync();

    expect(storedEntries(a.context().storage)).toEqual(before);
  });
});
