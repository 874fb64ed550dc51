import { useIsFocused } from '@react-navigation/native';
import { Banner, Button, IconButton, Intro, Screen, Skeleton, Text } from '@rung/ui';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { restorePurchases, subscribe, type PurchaseResult } from '@/application/subscription';
import { PageLinks } from '@/components/PageLinks';
import { RequestBanner } from '@/components/RequestBanner';
import { SubmitButton } from '@/components/SubmitButton';
import { useUserContext } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import type { ScreenProps } from '@/routes';
import { Benefits } from './Benefits';
import { describeTerms, Plans } from './Plans';
import { ENTITLEMENT_QUERY } from './useKeepEntitlementFresh';
import { usePlans } from './usePlans';
import { useIsSubscriber } from './useSubscription';

export function PaywallScreen({ route, navigation }: ScreenProps<'Paywall'>): ReactNode {
  const context = useUserContext();
  const queryClient = useQueryClient();
  const isSubscriber = useIsSubscriber();
  const isFocused = useIsFocused();
  const leadsTo = route.params?.leadsTo;

  const { plans, isFetching, refetch } = usePlans();
  const [planId, setPlanId] = useState<string | null>(null);
  const plan = plans.find(({ id }) => id === planId) ?? plans[0];

  const transaction = useMutation({
    mutationFn: (purchaseOrRestore: () => Promise<PurchaseResult>) => purchaseOrRestore(),
    // Whatever the attempt left undone goes on in the background.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: ENTITLEMENT_QUERY }),
  });
  const result = transaction.data;

  // A closed paywall is still mounted as it slides away, and would then replace the screen under it.
  useEffect(() => {
    if (!isSubscriber || !isFocused) return;
    if (leadsTo) navigation.replace(leadsTo);
    else navigation.goBack();
  }, [isSubscriber, isFocused, leadsTo, navigation]);

  return (
    <Screen
      header={
        <View className="flex-row items-center justify-between px-gutter pt-2 pb-1">
          <IconButton icon="x" label={t('common.close')} onPress={() => navigation.goBack()} />
          <Button
            label={t('paywall.restore')}
            variant="link"
            isDisabled={transaction.isPending}
            onPress={() => transaction.mutate(() => restorePurchases(context))}
          />
        </View>
      }
      footer={
        plan &&
        result !== 'unsent' && (
          <SubmitButton
            label={
              plan.trialDays
                ? t('paywall.startTrial', { days: plan.trialDays })
                : t('paywall.subscribe')
            }
            isBusy={transaction.isPending}
            onPress={() => transaction.mutate(() => subscribe(context, plan))}
          />
        )
      }
    >
      <Intro title={t('paywall.name')} text={t('paywall.pitch')} />
      <RequestBanner error={transaction.error} />
      {result && result !== 'subscribed' && (
        <Banner tone="caution" message={t(`paywall.results.${result}`)} />
      )}
      {plan && <Plans plans={plans} selected={plan} onSelect={({ id }) => setPlanId(id)} />}
      {plan && (
        <Text variant="small" tone="quiet">
          {describeTerms(plan)}
        </Text>
      )}
      {!plan && isFetching && <Skeleton label={t('common.loading')} />}
      {!plan && !isFetching && (
        <>
          <Banner message={t('paywall.storeDown')} />
          <Button label={t('common.tryAgain')} onPress={() => void refetch()} />
        </>
      )}
      <Benefits />
      <PageLinks />
    </Screen>
  );
}
