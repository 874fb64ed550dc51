import { createFakeBilling } from '@dev/billing/fakeBilling';
import { inHistoryOrder, type Entry, type Instant } from '@rung/domain';
import { createFakePhone, type FakePhone } from '@test/fakes/phone';
import type { AppContext, UserContext } from '@/application/context';
import { createAppContext, startApp } from '@/application/openApp';
import { entriesIn, monthsOf } from '@/data/local/indexes';
import type { UserStorage } from '@/data/local/schema';
import type { Api } from '@/ports/api';
import type { KeyValueStore } from '@/ports/storage';

type Setup = { api: Api; storage?: KeyValueStore; now?: () => Instant };

export type HeadlessApp = FakePhone & {
  /** The signed-in user's context. It is a new one after a restart. */
  context: () => UserContext;
  app: () => AppContext;
  restart: () => Promise<void>;
};

/** The app without its screens. */
export async function startHeadlessApp({
  api,
  storage,
  now = Date.now,
}: Setup): Promise<HeadlessApp> {
  const phone = createFakePhone({ api, storage, billing: createFakeBilling() });
  const services = { ...phone.services, clock: { now } };
  let app = createAppContext(services);
  await startApp(app);

  return {
    ...phone,
    app: () => app,
    context() {
      const context = app.signedIn.getState();
      if (!context) throw new Error('Nobody is signed in.');
      return context;
    },
    restart() {
      // A killed app finishes nothing that it had begun.
      app.signedIn.setState(null, true);
      app = createAppContext(services);
      return startApp(app);
    },
  };
}

/** Every session and choice on a phone, in order. */
export function storedEntries(storage: UserStorage): Entry[] {
  return monthsOf(storage)
    .flatMap(month => entriesIn(storage, month))
    .sort(inHistoryOrder);
}
