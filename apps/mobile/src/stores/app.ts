import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Account } from '@/data/local/schema';

export type Auth =
  | { status: 'starting' }
  | {
      status: 'signed_out';
      /** Set when it was the server that ended the sign-in. */
      expiredEmail: string | null;
    }
  | { status: 'signed_in'; account: Account; token: string; needsPassword: boolean };

/** A short message that floats above whichever screen is showing. */
type Notice = { message: string; isError: boolean };

export type AppState = { auth: Auth; isOnline: boolean; notice: Notice | null };

export function createAppStore(): StoreApi<AppState> {
  return createStore<AppState>(() => ({
    auth: { status: 'starting' },
    isOnline: true,
    notice: null,
  }));
}
