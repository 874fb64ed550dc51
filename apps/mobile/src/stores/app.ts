import type { ApiError } from '@rung/contract';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Account } from '@/types/account';

export type SignIn = { account: Account; token: string; needsPassword: boolean };

/** Whose sign-in the server ended, and its answer. */
export type Expiry = { email: string; error: ApiError };

type Auth =
  | { status: 'starting' | 'failed' | 'needs_update' }
  | {
      status: 'signed_out';
      /** Set when it was the server that ended the sign-in. */
      expiry: Expiry | null;
    }
  | ({ status: 'signed_in' } & SignIn);

/** A short message that floats above whichever screen is showing. */
type Notice = { message: string; isError: boolean };

export type AppState = { auth: Auth; notice: Notice | null };

export function createAppStore(): StoreApi<AppState> {
  return createStore<AppState>(() => ({
    auth: { status: 'starting' },
    notice: null,
  }));
}
