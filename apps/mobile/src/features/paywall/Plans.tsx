import { OptionFrame, Text } from '@rung/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '@/i18n';
import type { SubscriptionOffer } from '@/ports/billing';

function describePrice({ price, period }: SubscriptionOffer): string {
  return `${price} ${t(`paywall.per.${period}`)}`;
}

export function describeTerms(plan: SubscriptionOffer): string {
  const price = describePrice(plan);
  return plan.trialDays
    ? t('paywall.trialTerms', { days: plan.trialDays, price })
    : t('paywall.terms', { price });
}

type PlansProps = {
  plans: SubscriptionOffer[];
  selected: SubscriptionOffer;
  onSelect: (plan: SubscriptionOffer) => void;
};

export function Plans({ plans, selected, onSelect }: PlansProps): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-2">
      {plans.map(plan => (
        <OptionFrame
          key={plan.id}
          role="radio"
          label={describePrice(plan)}
          isSelected={plan === selected}
          onPress={() => onSelect(plan)}
          className="min-w-32 grow p-4"
        >
          <Text variant="title">{plan.price}</Text>
          <Text variant="small" tone="quiet">
            {t(`paywall.per.${plan.period}`)}
          </Text>
        </OptionFrame>
      ))}
    </View>
  );
}
