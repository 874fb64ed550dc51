import { useAppState } from '@/hooks/useAppContext';
import type { Account } from '@/types/account';

/** Null for the moment between a sign-out and the signed-in screens going. */
export function useAccount(): Account | null {
  return useAppState(({ auth }) => (auth.status === 'signed_in' ? auth.account : null));
}
