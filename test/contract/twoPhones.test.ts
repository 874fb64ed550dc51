import { TEST_PASSWORD } from '@dev/samples/logins';
import { DAY_MS, inHistoryOrder, INITIAL_COACH_STATE, isSession, replay } from '@rung/domain';
import { aProfile, MONDAY } from '@test/support/builders';
import { storedEntries } from '@test/support/headlessApp';
import { anEmail, describeContract } from '@test/support/http';
import { createRandomUser } from '@test/support/randomUser';
import { startUnreliablePhone } from '@test/support/unreliablePhone';
import { expect } from 'expect';
import { after, before, describe, it, mock } from 'node:test';
import seedrandom from 'seedrandom';
import { signIn, signUp } from '@/application/account/signIn';
import { completeOnboarding } from '@/application/choices';
import { readPendingChanges } from '@/application/sync/unsynced';

async function twoPhonesOfOneUser(url, random) {
  const credentials = { email: anEmail(), password: TEST_PASSWORD };
  let now = MONDAY;
  const rightClock = () => (now += 600_000);
  const wrongClock = () => now + Math.round((random() - 0.7) * 90 * DAY_MS);

  const first = await startUnreliablePhone(url, rightClock, random);
  await signUp(first.app(), credentials);
  completeOnboarding(first.context(), aProfile());
  await first.syncReliably();

  const second = await startUnreliablePhone(url, wrongClock, random);
  await signIn(second.app(), credentials);
  await second.syncReliably();
  return [first, second];
}

describeContract('two phones on a bad network, one with a wrong clock', api => {
  // The servers' clock decides which entries are ahead, so a seed would take another path each day.
  before(() => mock.timers.enable({ apis: ['Date'], now: MONDAY }));
  after(() => mock.timers.reset());

  for (const seed of ['one', 'two', 'three', 'four']) {
    describe(`after 250 random steps (seed ${seed})`, () => {
      const random = seedrandom(seed);
      const user = createRandomUser(random);
      let phones;
      let onServer;

      before(async () => {
        phones = await twoPhonesOfOneUser(api.url, random);
        for (let step = 0; step < 250; step += 1) {
          const phone = phones[Math.round(random())];
          const roll = random();
          if (roll < 0.7) user.act(phone.context());
          else if (roll < 0.8) await phone.restart();
          else await phone.syncUnreliably({ meanwhile: () => user.act(phone.context()) });
        }

        // The second round brings each phone what the other sent in the first.
        for (const phone of [...phones, ...phones]) {
          user.finish(phone.context());
          await phone.syncReliably();
        }
        const { sessions, choices } = await phones[0].downloadAll();
        onServer = [...sessions, ...choices].sort(inHistoryOrder);
      });

      it('the server has each set that was not removed, once', () => {
        const sets = onServer.filter(isSession).flatMap(session => session.sets);

        expect(sets.map(set => set.id).sort()).toEqual(user.keptSetIds().sort());
      });

      it('each phone has the history that the server has', () => {
        for (const phone of phones) {
          expect(storedEntries(phone.context().storage)).toEqual(onServer);
        }
      });

      it('each phone coaches from that history', () => {
        const { coach } = replay(INITIAL_COACH_STATE, onServer);

        for (const phone of phones) {
          expect(phone.context().training.getState().coach).toEqual(coach);
        }
      });

      it('no session is left to send', () => {
        for (const phone of phones) {
          expect(readPendingChanges(phone.context().storage).sessions).toBe(0);
        }
      });
    });
  }
});
