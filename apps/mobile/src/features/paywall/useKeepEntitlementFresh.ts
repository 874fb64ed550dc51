import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { refreshEntitlement } from '@/application/subscription';
import { useUserContext } from '@/hooks/useUserContext';

export const ENTITLEMENT_QUERY = ['entitlement'];

/** Slow enough to stay under the API's limit on receipts through an outage of any length. */
const RESEND_MS = 60_000;

/**
 * Brings the store and the API into step at start, on coming to the front, on reconnecting and when
 * the store has news. A purchase that did not reach the API is sent again until it does.
 */
export function useKeepEntitlementFresh(): void {
  const context = useUserContext();
  const { refetch } = useQuery({
    queryKey: ENTITLEMENT_QUERY,
    queryFn: () => refreshEntitlement(context),
    // Without data, a refetch would join the run under way, which began before the purchase.
    initialData: { hasUnsentPurchase: false },
    refetchInterval: ({ state }) => (state.data?.hasUnsentPurchase ? RESEND_MS : false),
  });
  useEffect(
    () => context.services.billing.watchPurchases(() => void refetch()),
    [context, refetch],
  );
}
