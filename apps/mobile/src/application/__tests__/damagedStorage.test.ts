import { simulateHistory } from '@dev/samples/histories';
import { routes } from '@rung/contract';
import { INITIAL_COACH_STATE, isSession, replay } from '@rung/domain';
import { aProfile } from '@test/support/builders';
import { storedEntries } from '@test/support/headlessApp';
import { aPhoneWith } from '@test/support/signedInPhone';
import { userPrefix } from '@/data/local/schema';
import { agendaOf } from '../session/agenda';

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
  const phone = await aPhoneWith(entries);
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

it.each([
  'months',
  'entries/2026-12',
  'coachState',
  'summaries/2026-11',
  'overview/2026-11',
  `report/${sessions[0].id}`,
])('loses nothing when %s is damaged', async key => {
  const phone = await phoneWithDamageAt(key);

  expect(phone.reports()).toHaveLength(sessions.length);
});

it.each(['library', 'lift/goblet-squat'])('coaches as before when %s is damaged', async key => {
  const phone = await phoneWithDamageAt(key);

  expect(phone.state().coach).toEqual(replay(INITIAL_COACH_STATE, entries).coach);
});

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

it('fetches a damaged session again', async () => {
  const phone = await phoneWithDamageAt(`session/${sessions[0].id}`);
  phone.network.turn(true);

  await phone.sync();

  expect(phone.reports()).toHaveLength(sessions.length);
});

describe('with a session open', () => {
  async function restartWithDamageAt(phone, key) {
    phone.services.storage.set(userPrefix(phone.context().userId) + key, CUT_SHORT);
    await phone.restart();
  }

  it('its sets stay in view when the record of its progress is damaged', async () => {
    const phone = await aPhoneWith(entries);
    phone.network.turn(false);
    phone.logASet();

    await restartWithDamageAt(phone, 'activity');

    expect(agendaOf(phone.state().open)).toMatchObject([
      { liftId: 'goblet-squat', sets: [{ reps: 5 }] },
    ]);
  });

  it('it is fetched again when it is damaged itself', async () => {
    const phone = await aPhoneWith(entries);
    phone.logASet();
    await phone.sync();

    await restartWithDamageAt(phone, `session/${phone.state().open.session.id}`);
    await phone.sync();

    expect(phone.state().open.session.sets).toMatchObject([{ reps: 5 }]);
  });

  it('it is still sent when the outbox is damaged', async () => {
    const phone = await aPhoneWith([]);
    phone.logASet();
    const openSessionId = phone.state().open.session.id;

    await restartWithDamageAt(phone, 'outbox');
    await phone.sync();

    expect(
      (await phone.callServer(routes.downloadChanges, { openSessionId })).sessions,
    ).toHaveLength(1);
  });
});
