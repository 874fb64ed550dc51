import { isEntitled } from '@rung/contract';
import { useStack } from '@/hooks/useStack';
import { useTraining } from '@/hooks/useUser';
import type { PaidScreen } from '@/routes';

export function useIsSubscriber(): boolean {
  return useTraining(({ subscription }) => isEntitled(subscription.entitlement));
}

/** Opens a paid screen, by way of the paywall if it has to. */
export function useGate(): (screen: PaidScreen) => void {
  const stack = useStack();
  const isSubscriber = useIsSubscriber();
  return screen =>
    isSubscriber ? stack.navigate(screen) : stack.navigate('Paywall', { leadsTo: screen });
}
