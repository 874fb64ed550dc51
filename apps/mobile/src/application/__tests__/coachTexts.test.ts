import { NO_ADAPTATION } from '@rung/domain';
import { aSession, aSessionOf, aTarget, setsFor } from '@test/support/builders';
import { acceptAdaptation } from '../adaptation';
import { changeProfile } from '../choices';
import { fetchRead, isReadCurrent, keptRead } from '../coachTexts';
import { correctSession, deleteSession } from '../corrections';
import { aSubscribersPhone } from './subscribersPhone';

const rows = aSessionOf(aTarget({ liftId: 'two-hand-row' }), {}, { date: '2026-12-28' });
const earlier = aSessionOf(aTarget(), {}, { date: '2026-12-30' });
const latest = aSessionOf(aTarget(), {}, { date: '2027-01-01' });
const READ_OF_LATEST = { kind: 'session', sessionId: latest.id };

const correct =
  ({ id, sets }) =>
  context =>
    correctSession(context, id, { sets: [{ ...sets[0], reps: 9 }] });

async function isCurrentAfter(change, wanted, keep = fetchRead) {
  const phone = await aSubscribersPhone([rows, earlier, latest]);
  const kept = await keep(phone.context(), wanted);
  change(phone.context());
  return isReadCurrent(phone.state(), wanted, kept);
}

describe('a kept session read', () => {
  it('is outdated by a correction to its session', async () => {
    expect(await isCurrentAfter(correct(latest), READ_OF_LATEST)).toBe(false);
  });

  it('is outdated when the session that it compares with is deleted', async () => {
    expect(
      await isCurrentAfter(context => deleteSession(context, earlier.id), READ_OF_LATEST),
    ).toBe(false);
  });

  it('is outdated by a correction to the bell of a carry, which adds no volume', async () => {
    const carries = aSession({ sets: setsFor(aTarget({ liftId: 'suitcase-carry', loadKg: 21 })) });
    const wanted = { kind: 'session', sessionId: carries.id };
    const phone = await aSubscribersPhone([carries]);
    const kept = await fetchRead(phone.context(), wanted);

    const sets = carries.sets.map(set => ({ ...set, loadKg: 12 }));
    correctSession(phone.context(), carries.id, { sets });

    expect(isReadCurrent(phone.state(), wanted, kept)).toBe(false);
  });

  it.each([{ unit: 'lb' }, { distanceUnit: 'mi' }])('is outdated by a switch to %j', async to => {
    expect(await isCurrentAfter(context => changeProfile(context, to), READ_OF_LATEST)).toBe(false);
  });

  it('is removed with its session', async () => {
    const phone = await aSubscribersPhone([latest]);
    await fetchRead(phone.context(), READ_OF_LATEST);

    deleteSession(phone.context(), latest.id);

    expect(keptRead(phone.context(), READ_OF_LATEST)).toBeUndefined();
  });

  it('stands after a correction to a session that it does not rest on', async () => {
    expect(await isCurrentAfter(correct(rows), READ_OF_LATEST)).toBe(true);
  });
});

it('a kept review is outdated by a correction to any of its sessions', async () => {
  expect(await isCurrentAfter(correct(rows), { kind: 'weekly' })).toBe(false);
});

it('a kept brief is outdated by adapting today', async () => {
  const adapt = context => acceptAdaptation(context, { ...NO_ADAPTATION, painAreas: ['knee'] });

  expect(await isCurrentAfter(adapt, { kind: 'brief' })).toBe(false);
});

describe('a read that the first release kept', () => {
  const released = () => ({
    date: '2027-01-01',
    writing: { text: 'That was 120 kg.', citations: [], leadsToAdapting: false },
  });

  it('stands while its session is as it was logged', async () => {
    expect(await isCurrentAfter(correct(rows), READ_OF_LATEST, released)).toBe(true);
  });

  it('is outdated by a correction to its session', async () => {
    expect(await isCurrentAfter(correct(latest), READ_OF_LATEST, released)).toBe(false);
  });
});
