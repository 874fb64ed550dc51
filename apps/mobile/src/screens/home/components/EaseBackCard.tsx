import { easeBackOffer } from '@rung/domain';
import { Button, Card, Text } from '@rung/ui';
import type { ReactNode } from 'react';
import { choose } from '@/application/choices';
import { useAttempt } from '@/hooks/useAttempt';
import { useCoach, useToday, useTraining } from '@/hooks/useUser';
import { t } from '@/i18n';

export function EaseBackCard(): ReactNode {
  const attempt = useAttempt();
  const date = useToday();
  const offer = easeBackOffer(useCoach(), date);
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
        onPress={() => attempt(user => choose(user, { kind: 'ease_back', date, goLighter }))}
      />
    </Card>
  );
}
