import { TEST_PASSWORD } from '@dev/samples/logins';
import { inHistoryOrder, isChoice, NEW_COACH, replay } from '@rung/domain';
import { createFakePhone } from '@test/fakes/phone';
import { aCardioLog, aProfile, MONDAY } from '@test/support/builders';
import { anEmail, clientOf, describeContract, useApi } from '@test/support/http';
import { expect } from 'expect';
import { describe, it } from 'node:test';
import seedrandom from 'seedrandom';
import { signIn, signUp } from '@/application/account/signIn';
import { logCardio } from '@/application/cardio/log';
import { changeProfile, completeOnboarding } from '@/application/choices';
import { correctSession, deleteSession } from '@/application/corrections';
import { createAppContext } from '@/application/openApp';
import { createUserContext } from '@/application/openUser';
import { saveSleep } from '@/application/readiness';
import { agendaOf } from '@/application/session/agenda';
import { finishSession } from '@/application/session/finish';
import { logSets } from '@/application/session/sets';
import { startPlannedSession } from '@/application/session/start';
import { syncOnce } from '@/application/sync/keepInSync';
import { waitingToSync } from '@/application/sync/unsynced';
import { entriesIn, monthsOf } from '@/data/local/indexes';
import { createApiClient } from '@/data/remote/client';

const DAY_MS = 86_400_000;

/** The app without its screens. `line.carry` decides what becomes of each request. */
async function aPhone(url, enter, email, clock = { now: () => MONDAY }) {
  const client = createApiClient({ baseURL: url });
  const line = { carry: send => send() };
  const { services } = createFakePhone((...request) => line.carry(() => client(...request)));
  const app = createAppContext({ ...services, clock });
  await enter(app, { email, password: TEST_PASSWORD });
  const { account, token } = app.app.getState().auth;

  const phone = {
    line,
    server: clientOf(url, token),
    user: createUserContext(app, account.id),
    restart: () => (phone.user = createUserContext(app, account.id)),
    state: () => phone.user.training.getState(),
    entries: () =>
      monthsOf(phone.user.shelf)
        .flatMap(month => entriesIn(phone.user.shelf, month))
        .sort(inHistoryOrder),
  };
  return phone;
}

function logASet({ user, state }) {
  startPlannedSession(user);
  const [{ liftId, nextSlots }] = agendaOf(state().open);
  logSets(user, liftId, nextSlots, { amount: 5, loadKg: 12, effort: 7 });
  return state().open.session;
}

/** Does random things on two phones, and keeps its own account of the sets that must survive. */
function createChaos(random) {
  const pick = list => list[Math.floor(random() * list.length)];
  const sessionBySet = new Map();
  const gone = new Set();

  const withPastSession = act => phone => {
    const session = pick(
      phone.entries().filter(entry => !isChoice(entry) && entry.endedAt && entry.sets.length > 1),
    );
    if (session) act(phone.user, session, pick(session.sets));
  };
  const train = phone => {
    const session = logASet(phone);
    session.sets.forEach(({ id }) => sessionBySet.set(id, session.id));
  };
  const actions = [
    ...Array(6).fill(train),
    ({ user, state }) => state().open && finishSession(user),
    ({ user, state }) => logCardio(user, { kind: 'alone' }, state().today, aCardioLog()),
    ({ user }) => changeProfile(user, { bellsKg: pick([[12], [12, 16], [8, 16]]) }),
    ({ user }) => saveSleep(user, pick([5, 7, 9])),
    withPastSession((user, { id }, set) =>
      correctSession(user, id, { sets: [{ ...set, reps: pick([1, 4, 9]) }] }),
    ),
    withPastSession((user, { id }, set) => {
      const isWhole = random() < 0.3;
      gone.add(isWhole ? id : set.id);
      return isWhole
        ? deleteSession(user, id)
        : correctSession(user, id, { removedLogIds: [set.id] });
    }),
  ];
  const act = phone => pick(actions)(phone);

  const lost = () => Promise.reject(new Error('Network Error'));
  const fates = phone => [
    ...Array(12).fill(send => send()),
    lost,
    send => send().then(lost),
    send => send().then(send),
    // The user does something while the request is under way.
    send => send().finally(() => act(phone)),
  ];

  return {
    survivingSetIds: () =>
      [...sessionBySet].filter(ids => !ids.some(id => gone.has(id))).map(([id]) => id),
    async step(phones) {
      const phone = pick(phones);
      phone.line.carry = send => pick(fates(phone))(send);
      const roll = random();
      if (roll < 0.7) act(phone);
      else if (roll < 0.8) phone.restart();
      else await syncOnce(phone.user).catch(error => expect(error.message).toBe('Network Error'));
      phone.line.carry = send => send();
    },
  };
}

describeContract('two phones on a bad network, one with a wrong clock', api => {
  for (const seed of ['one', 'two', 'three', 'four']) {
    it(`end equal to the server, with no set lost or doubled (seed ${seed})`, async () => {
      const random = seedrandom(seed);
      const email = anEmail();
      let now = MONDAY;
      const first = await aPhone(api.url, signUp, email, { now: () => (now += 600_000) });
      completeOnboarding(first.user, aProfile());
      await syncOnce(first.user);
      const second = await aPhone(api.url, signIn, email, {
        now: () => now + Math.round((random() - 0.7) * 90 * DAY_MS),
      });
      await syncOnce(second.user);
      const chaos = createChaos(random);

      for (let step = 0; step < 250; step += 1) await chaos.step([first, second]);
      for (const { user, state } of [first, second, first, second]) {
        if (state().open) finishSession(user);
        await syncOnce(user);
      }

      const { sessions, choices } = await first.server.changes();
      const onServer = [...sessions, ...choices].sort(inHistoryOrder);
      expect(sessions.flatMap(({ sets }) => sets.map(({ id }) => id)).sort()).toEqual(
        chaos.survivingSetIds().sort(),
      );
      for (const phone of [first, second]) {
        expect(phone.entries()).toEqual(onServer);
        expect(phone.state().coach).toEqual(replay(NEW_COACH, onServer).coach);
        expect(waitingToSync(phone.user.shelf).sessions).toBe(0);
      }
    });
  }
});

describe('after the server goes back to a backup', () => {
  const api = useApi();

  it('a phone sends again what the server has lost', async () => {
    const phone = await aPhone(api.url, signUp, anEmail());
    completeOnboarding(phone.user, aProfile());
    const { id, sets } = logASet(phone);
    finishSession(phone.user);
    await syncOnce(phone.user);
    await api.query('delete from sessions; update users set epoch = gen_random_uuid()');

    await syncOnce(phone.user);

    expect((await phone.server.changes()).sessions).toMatchObject([{ id, sets }]);
  });
});
