import { useIsFocused } from '@react-navigation/native';
import { useHasOpenSheet } from '@rung/ui';
import { useEffect } from 'react';
import { choose } from '@/application/choices';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useRunAction } from '@/hooks/useRunAction';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useTraining } from '@/hooks/useUserContext';
import { usePlans } from './usePlans';

/**
 * Opens the paywall once for each account, on coming back to the tabs after a first session that
 * was not imported. It waits until no training is under way, and something can be bought.
 */
export function useFirstOffer(): void {
  const navigation = useStackNavigation();
  const run = useRunAction();
  const isFocused = useIsFocused();
  const isDue = useTraining(
    ({ coach, history, subscription, open, liveCardio }) =>
      coach.lastSessionDate !== null &&
      !coach.hasSeenPaywall &&
      subscription.entitlement.status === 'none' &&
      !open &&
      !liveCardio &&
      history.latestReports(1).reports.some(({ importId }) => !importId),
  );

  const { plans } = usePlans({ isWanted: isDue });
  const canBuy = useIsOnline() && plans.length > 0;
  const isInFront = !useHasOpenSheet() && isFocused;

  useEffect(() => {
    if (!isDue || !canBuy || !isInFront) return;
    run(context => {
      choose(context, { kind: 'see_paywall' });
      navigation.navigate('Paywall');
    });
  }, [isDue, canBuy, isInFront, run, navigation]);
}
