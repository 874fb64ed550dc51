import { Banner, Button, IconButton, Intro, Screen, Skeleton, Text } from '@rung/ui';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { notify } from '@/application/notices';
import {
  mayHaveTrial,
  plansAmong,
  restorePurchases,
  subscribe,
  type PurchaseResult,
} from '@/application/subscription';
import { PageLinks } from '@/components/PageLinks';
import { RequestBanner } from '@/components/RequestBanner';
import { SubmitButton } from '@/components/SubmitButton';
import { useTraining, useUserContext } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import type { ScreenProps } from '@/routes';
import { Benefits } from './Benefits';
import { describeTerms, Plans } from './Plans';

export function PaywallScreen({ route, navigation }: ScreenProps<'Paywall'>): ReactNode {
  const context = useUserContext();

  const offers = useQuery({
    queryKey: ['offers'],
    queryFn: context.services.billing.getOffers,
    networkMode: 'always',
  });
  const plans = plansAmong(offers.data ?? [], useTraining(mayHaveTrial));
  const [planId, setPlanId] = useState<string | null>(null);

  const plan = plans.find(({ id }) => id === planId) ?? plans[0];

  const transaction = useMutation({ mutationFn: (run: () => Promise<PurchaseResult>) => run() });
  const result = transaction.data;

  function leaveIfSubscribed(outcome: PurchaseResult): void {
    if (outcome !== 'subscribed') return;
    notify(context, t('paywall.welcome'));
    if (route.params) navigation.replace(route.params.leadsTo);
    else navigation.goBack();
  }

  function start(purchaseOrRestore: () => Promise<PurchaseResult>): void {
    transaction.mutate(purchaseOrRestore, { onSuccess: leaveIfSubscribed });
  }

  return (
    <Screen
      header={
        <View className="flex-row items-center justify-between px-gutter pt-2 pb-1">
          <IconButton icon="x" label={t('common.close')} onPress={() => navigation.goBack()} />
          <Button
            label={t('paywall.restore')}
            variant="link"
            isDisabled={transaction.isPending}
            onPress={() => start(() => restorePurchases(context))}
          />
        </View>
      }
      footer={
        plan && (
          <SubmitButton
            label={
              plan.trialDays
                ? t('paywall.startTrial', { days: plan.trialDays })
                : t('paywall.subscribe')
            }
            isBusy={transaction.isPending}
            onPress={() => start(() => subscribe(context, plan))}
          />
        )
      }
    >
      <Intro title={t('paywall.name')} text={t('paywall.pitch')} />
      <RequestBanner error={transaction.error} />
      {result && result !== 'subscribed' && (
        <Banner tone="caution" message={t(`paywall.errors.${result}`)} />
      )}
      {plan && <Plans plans={plans} selected={plan} onSelect={({ id }) => setPlanId(id)} />}
      {plan && (
        <Text variant="small" tone="quiet">
          {describeTerms(plan)}
        </Text>
      )}
      {!plan && offers.isFetching && <Skeleton label={t('common.loading')} />}
      {!plan && !offers.isFetching && (
        <>
          <Banner message={t('paywall.storeDown')} />
          <Button label={t('common.tryAgain')} onPress={() => void offers.refetch()} />
        </>
      )}
      <Benefits />
      <PageLinks />
    </Screen>
  );
}
