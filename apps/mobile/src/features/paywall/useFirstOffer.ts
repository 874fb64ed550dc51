import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { choose } from '@/application/choices';
import { useRunAction } from '@/hooks/useRunAction';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useTraining } from '@/hooks/useUserContext';

/** Opens the paywall once for each account, on coming back to the tabs after a first session. */
export function useFirstOffer(): void {
  const navigation = useStackNavigation();
  const run = useRunAction();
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
    run(context => {
      choose(context, { kind: 'see_paywall' });
      navigation.navigate('Paywall');
    });
  }, [isDue, isFocused, run, navigation]);
}
