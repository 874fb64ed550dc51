import { createStore } from 'zustand/vanilla';
import { migrateStorage, NewerFormatError } from '@/data/local/migrations';
import { createQueuedStore } from '@/data/local/queuedStore';
import { openDeviceStorage } from '@/data/local/schema';
import { t } from '@/i18n';
import type { Services } from '@/ports/services';
import { createAppStore } from '@/stores/app';
import type { AppContext, OrphanedHistory, UserContext } from './context';
import { notifyError } from './notices';
import { openUser } from './openUser';

export function createAppContext(services: Services): AppContext {
  const app = createAppStore();
  const store = createQueuedStore(services.storage, error => {
    services.reportError(error);
    notifyError({ app }, t('app.storageFull'));
  });
  return {
    services,
    store,
    deviceStorage: openDeviceStorage(store, services.reportError),
    app,
    signedIn: createStore<UserContext | null>(() => null),
    orphanedHistory: createStore<OrphanedHistory | null>(() => null),
  };
}

async function readToken(context: AppContext): Promise<string | null> {
  const { tokenStore, reportError } = context.services;
  try {
    // iOS keeps the token through a reinstall, and nothing else. A new install starts signed out.
    if (context.deviceStorage.get('account') === null) await tokenStore.clear();
    return await tokenStore.read();
  } catch (error) {
    reportError(error);
    notifyError(context, t('account.lostSignIn'));
    return null;
  }
}

/** Brings the storage up to date, and resumes the last sign-in. */
export async function startApp(context: AppContext): Promise<void> {
  const { services, deviceStorage, app } = context;
  try {
    migrateStorage(context.store, services.clock.now(), services.reportError);
    const token = await readToken(context);
    const account = deviceStorage.get('account');
    if (account && token) openUser(context, { account, token, needsPassword: false });
    else app.setState({ auth: { status: 'signed_out', expiry: null } });
  } catch (error) {
    services.reportError(error);
    app.setState({
      auth: { status: error instanceof NewerFormatError ? 'needs_update' : 'failed' },
    });
  }
}
