import { connectInProcess } from '@dev/api/inProcess';
import { createStandIn } from '@dev/api/standIn';
import { simulateHistory } from '@dev/samples/histories';
import { TEST_PASSWORD } from '@dev/samples/logins';
import { seedAccount } from '@dev/samples/seed';
import { isSession } from '@rung/domain';
import { aProfile, MONDAY } from '@test/support/builders';
import { startHeadlessApp, storedEntries } from '@test/support/headlessApp';
import { userPrefix } from '@/data/local/schema';
import { signIn } from '../account/signIn';

const { entries } = simulateHistory({
  seed: 'damage',
  answers: aProfile(),
  from: '2026-11-02',
  until: '2027-01-02',
});
const sessions = entries.filter(isSession);
const CUT_SHORT = '{"cut sho';

/** Starts a phone on which this value has been damaged, and reads its whole history. */
async function phoneWithDamageAt(key) {
  const api = connectInProcess(createStandIn(jest.fn()));
  await seedAccount(api, 'ada@example.com', { entries, days: [] });
  const phone = await startHeadlessApp({ api, now: () => MONDAY });
  await signIn(phone.app(), { email: 'ada@example.com', password: TEST_PASSWORD });
  await phone.context().runSync();
  phone.network.turn(false);

  const prefix = userPrefix(phone.context().userId);
  phone.services.storage.set(prefix + key, CUT_SHORT);
  await phone.restart();
  const reports = () => phone.context().training.getState().history.reportsSince(null);
  storedEntries(phone.context().storage);
  reports();
  await Promise.resolve();
  return { ...phone, prefix, reports };
}

it.each(['months', 'entries/2026-12', 'coachState', 'reports/2026-11'])(
  'loses nothing when %s is damaged',
  async key => {
    const phone = await phoneWithDamageAt(key);

    expect(phone.reports()).toHaveLength(sessions.length);
  },
);

it('sets a damaged session aside', async () => {
  const key = `session/${sessions[0].id}`;

  const { services, prefix } = await phoneWithDamageAt(key);

  expect(services.storage.getString(`${prefix}damaged/${key}`)).toBe(CUT_SHORT);
});

it('keeps every other session when one is damaged', async () => {
  const phone = await phoneWithDamageAt(`session/${sessions[0].id}`);

  expect(phone.reports().map(report => report.sessionId)).toEqual(
    sessions.slice(1).map(({ id }) => id),
  );
});

it('tells the user of a damaged session', async () => {
  const phone = await phoneWithDamageAt(`session/${sessions[0].id}`);

  expect(phone.app().app.getState().notice.message).toMatch('damaged');
});
