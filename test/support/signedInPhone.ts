import { connectInProcess } from '@dev/api/inProcess';
import { createStandIn } from '@dev/api/standIn';
import { TEST_PASSWORD } from '@dev/samples/logins';
import { seedAccount } from '@dev/samples/seed';
import { signIn } from '@/application/account/signIn';
import { logSets } from '@/application/session/sets';
import { startFreeSession } from '@/application/session/start';
import { MONDAY } from './builders';
import { startHeadlessApp } from './headlessApp';

export const aStandInApi = () => connectInProcess(createStandIn(() => undefined));

/** A headless phone that has downloaded this history. */
export async function aPhoneWith(entries, api = aStandInApi()) {
  const credentials = { email: 'ada@example.com', password: TEST_PASSWORD };
  const token = await seedAccount(api, credentials.email, { entries, days: [] });
  const phone = await startHeadlessApp({ api, now: () => MONDAY });
  await signIn(phone.app(), credentials);
  await phone.context().runSync();

  return {
    ...phone,
    credentials,
    state: () => phone.context().training.getState(),
    sync: () => phone.context().runSync(),
    callServer: (route, input = {}) => api(route, input, token),
    /** Opens a session, and logs one set of 5 goblet squats in it. */
    logASet() {
      startFreeSession(phone.context(), 'goblet-squat', '2027-01-04');
      const entry = { amount: 5, loadKg: 12, effort: 7 };
      logSets(phone.context(), 'goblet-squat', [{ round: 1, side: null }], entry);
    },
  };
}
