import { easyMinutesFor } from '@rung/domain';
import { Card, Meter, Text } from '@rung/ui';
import type { ReactNode } from 'react';
import { conditioningThisWeek } from '@/application/progress/charts';
import { Upsell } from '@/features/paywall/Upsell';
import { useIsSubscriber } from '@/features/paywall/useSubscription';
import { useToday, useTraining } from '@/hooks/useUserContext';
import { t } from '@/i18n';

export function ConditioningTarget(): ReactNode {
  const today = useToday();
  const history = useTraining(state => state.history);
  const isSubscriber = useIsSubscriber();
  const title = t('progress.target.title');
  if (!isSubscriber) return <Upsell title={title} />;

  const { load, target } = conditioningThisWeek(history, today);

  return (
    <Card>
      <Text role="heading" variant="label" tone="quiet">
        {title}
      </Text>
      <Text variant="title" className="-mt-3">
        {t('progress.target.share', { load, target })}
      </Text>
      <Meter share={Math.min(1, load / target)} />
      <Text variant="small" tone="quiet">
        {load >= target
          ? t('progress.target.met')
          : t('progress.target.left', { minutes: easyMinutesFor(target - load) })}
      </Text>
    </Card>
  );
}
