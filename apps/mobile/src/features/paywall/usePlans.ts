import { useQuery } from '@tanstack/react-query';
import { mayHaveTrial, plansAmong } from '@/application/subscription';
import { useTraining, useUserContext } from '@/hooks/useUserContext';
import type { SubscriptionOffer } from '@/ports/billing';

type PlansQuery = { plans: SubscriptionOffer[]; isFetching: boolean; refetch: () => unknown };

/** What the store sells to this user. There are none until it has answered. */
export function usePlans({ isWanted = true } = {}): PlansQuery {
  const { data, isFetching, refetch } = useQuery({
    queryKey: ['offers'],
    queryFn: useUserContext().services.billing.getOffers,
    enabled: isWanted,
    networkMode: 'always',
    refetchOnReconnect: true,
  });
  return { plans: plansAmong(data ?? [], useTraining(mayHaveTrial)), isFetching, refetch };
}
