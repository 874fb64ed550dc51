import { TEST_PASSWORD } from '@dev/samples/logins';
import { DAY_MS } from '@rung/domain';
import { signIn, signUp } from '@/application/account/signIn';
import { requireSignedIn } from '@/application/auth';
import { completeOnboarding } from '@/application/choices';
import { correctSession } from '@/application/corrections';
import { refresh } from '@/application/refresh';
import { finishSession } from '@/application/session/finish';
import { logSets } from '@/application/session/sets';
import { startFreeSession } from '@/application/session/start';
import { readSession } from '@/data/local/rows';
import { aProfile } from './builders';
import { anEmail, clientOf } from './http';
import { startUnreliablePhone } from './unreliablePhone';

/** A phone that syncs only when a test says so. Its clock runs `clock.aheadMs` ahead. */
export async function aPhone(url) {
  const clock = { aheadMs: 0 };
  const phone = await startUnreliablePhone(url, () => Date.now() + clock.aheadMs);
  const setsOf = id => readSession(phone.context().storage, id).sets;

  return {
    ...phone,
    sync: phone.syncReliably,
    state: () => phone.context().training.getState(),
    repsIn: id => setsOf(id).map(({ reps }) => reps),
    setClockAhead(days) {
      clock.aheadMs = days * DAY_MS;
      refresh(phone.context());
    },
    /** Two sets of 5 goblet squats. Returns the session's id. */
    train() {
      const context = phone.context();
      startFreeSession(context, 'goblet-squat', context.training.getState().today);
      for (const round of [1, 2]) {
        logSets(context, 'goblet-squat', [{ round, side: null }], {
          amount: 5,
          loadKg: 12,
          effort: 7,
        });
      }
      return finishSession(context);
    },
    correctSet: (id, index, changes) =>
      correctSession(phone.context(), id, { sets: [{ ...setsOf(id)[index], ...changes }] }),
    removeSet: (id, index) =>
      correctSession(phone.context(), id, { removedLogIds: [setsOf(id)[index].id] }),
  };
}

export async function syncInTurn(...phones) {
  for (const phone of phones) await phone.sync();
}

/** Two phones of one new user, who owns 12 and 16 kg. Both have the one session so far. */
export async function twoPhones(url) {
  const credentials = { email: anEmail(), password: TEST_PASSWORD };
  const [a, b] = [await aPhone(url), await aPhone(url)];
  await signUp(a.app(), credentials);
  completeOnboarding(a.context(), aProfile());
  const sessionId = a.train();
  await signIn(b.app(), credentials);
  await syncInTurn(a, b, a);
  return {
    a,
    b,
    sessionId,
    credentials,
    client: clientOf(url, requireSignedIn(a.context()).token),
  };
}
