import { isEntitled } from '@rung/contract';
import { Banner, Button, IconButton, Intro, Screen, Skeleton, Text } from '@rung/ui';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { notify } from '@/application/notices';
import { mayHaveTrial, plansAmong, restorePurchases, subscribe } from '@/application/subscription';
import { PageLinks } from '@/components/PageLinks';
import { RequestBanner } from '@/components/RequestBanner';
import { SubmitButton } from '@/components/SubmitButton';
import { useRequest } from '@/hooks/useRequest';
import { useTraining, useUser } from '@/hooks/useUser';
import { t } from '@/i18n';
import type { ScreenProps } from '@/routes';
import { Benefits } from './components/Benefits';
import { describeTerms, Plans } from './components/Plans';

type Setback = 'cancelled' | 'pending' | 'refused' | 'purchased' | 'nothingToRestore';

export function PaywallScreen({ route, navigation }: ScreenProps<'Paywall'>): ReactNode {
  const user = useUser();
  const request = useRequest();
  const offers = useQuery({ queryKey: ['offers'], queryFn: user.services.billing.getOffers });
  const plans = plansAmong(offers.data ?? [], useTraining(mayHaveTrial));
  const [planId, setPlanId] = useState<string | null>(null);
  const [setback, setSetback] = useState<Setback | null>(null);
  const plan = plans.find(({ id }) => id === planId) ?? plans[0];

  /** Runs a purchase or a restore, which names what to say if it leaves the user unsubscribed. */
  const transact = (transaction: () => Promise<Setback>): void =>
    request.send(async () => {
      setSetback(null);
      const outcome = await transaction();
      if (!isEntitled(user.training.getState().subscription.entitlement)) {
        return setSetback(outcome);
      }
      notify(user, t('paywall.welcome'));
      if (route.params) navigation.replace(route.params.leadsTo);
      else navigation.goBack();
    });

  return (
    <Screen
      header={
        <View className="flex-row items-center justify-between px-gutter pt-2 pb-1">
          <IconButton icon="x" label={t('common.close')} onPress={() => navigation.goBack()} />
          <Button
            label={t('paywall.restore')}
            variant="link"
            onPress={() => transact(() => restorePurchases(user).then(() => 'nothingToRestore'))}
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
            request={request}
            onPress={() => transact(() => subscribe(user, plan))}
          />
        )
      }
    >
      <Intro title={t('paywall.name')} text={t('paywall.pitch')} />
      <RequestBanner problem={request.problem && { message: request.problem.message }} />
      {setback && <Banner tone="caution" message={t(`paywall.setbacks.${setback}`)} />}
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
