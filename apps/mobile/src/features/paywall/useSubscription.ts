import { isEntitled } from '@rung/contract';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useTraining } from '@/hooks/useUserContext';
import type { PaidScreen } from '@/routes';

export function useIsSubscriber(): boolean {
  return useTraining(({ subscription }) => isEntitled(subscription.entitlement));
}

/** Opens a paid screen, by way of the paywall if it has to. */
export function useOpenPaidScreen(): (screen: PaidScreen) => void {
  const navigation = useStackNavigation();
  const isSubscriber = useIsSubscriber();
  return screen =>
    isSubscriber
      ? navigation.navigate(screen)
      : navigation.navigate('Paywall', { leadsTo: screen });
}
