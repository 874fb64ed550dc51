import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { choose } from '@/application/choices';
import { useAttempt } from '@/hooks/useAttempt';
import { useStack } from '@/hooks/useStack';
import { useTraining } from '@/hooks/useUser';

/** Opens the paywall once for each account, on coming back to the tabs after a first session. */
export function useFirstOffer(): void {
  const stack = useStack();
  const attempt = useAttempt();
  const isFocused = useIsFocused();
  const isDue = useTraining(
    ({ coach, subscription, open }) =>
      coach.lastSessionDate !== null &&
      !coach.hasSeenPaywall &&
      subscription.entitlement.status === 'none' &&
      !open,
  );

  useEffect(() => {
    if (!isDue || !isFocused) return;
    attempt(user => {
      choose(user, { kind: 'see_paywall' });
      stack.navigate('Paywall');
    });
  }, [isDue, isFocused, attempt, stack]);
}
