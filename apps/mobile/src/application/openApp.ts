import { FORMAT_VERSION } from '@/data/local/schema';
import type { Services } from '@/ports/services';
import { createAppStore, type Auth } from '@/stores/app';
import type { AppContext } from './context';
import { openDeviceShelf } from './shelves';

export function createAppContext(services: Services): AppContext {
  const app = createAppStore();
  return { services, app, device: openDeviceShelf({ services, app }) };
}

export async function resumeSignIn({ services, device, app }: AppContext): Promise<void> {
  let auth: Auth = { status: 'signed_out', expiredEmail: null };
  try {
    // iOS keeps the token through a reinstall, and nothing else. A new install starts signed out.
    if (device.get('formatVersion') === null) {
      await services.tokenVault.clear();
      device.set('formatVersion', FORMAT_VERSION);
    }
    const account = device.get('account');
    const token = await services.tokenVault.read();
    if (account && token) auth = { status: 'signed_in', account, token, needsPassword: false };
  } finally {
    app.setState({ auth });
  }
}
