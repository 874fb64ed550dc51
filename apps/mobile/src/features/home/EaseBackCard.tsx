import { easeBackOffer } from '@rung/domain';
import { Button, Card, Text } from '@rung/ui';
import type { ReactNode } from 'react';
import { choose } from '@/application/choices';
import { useRunAction } from '@/hooks/useRunAction';
import { useCoachState, useToday, useTraining } from '@/hooks/useUserContext';
import { t } from '@/i18n';

export function EaseBackCard(): ReactNode {
  const run = useRunAction();
  const date = useToday();
  const offer = easeBackOffer(useCoachState(), date);
  const isTraining = useTraining(({ open }) => Boolean(open?.session.sets.length));
  if (!offer || isTraining) return null;

  const { daysAway, goLighter } = offer;
  return (
    <Card>
      <Text variant="heading">{t('home.easeBack.title')}</Text>
      <Text variant="small" tone="quiet">
        {goLighter
          ? t('home.easeBack.lighter', { daysAway })
          : t('home.easeBack.restart', { daysAway })}
      </Text>
      <Button
        label={t('home.easeBack.accept')}
        variant="secondary"
        onPress={() => run(context => choose(context, { kind: 'ease_back', date, goLighter }))}
      />
    </Card>
  );
}
