import { Button, Intro, Screen } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { Header } from '@/components/Header';
import { t } from '@/i18n';
import { ReadCard } from './ReadCard';

export function ReviewsScreen(): ReactNode {
  const [isLongReadWanted, setIsLongReadWanted] = useState(false);
  return (
    <Screen
      header={<Header />}
      footer={
        !isLongReadWanted && (
          <Button label={t('coach.reviews.read30')} onPress={() => setIsLongReadWanted(true)} />
        )
      }
    >
      <Intro title={t('coach.reviews.title')} />
      {isLongReadWanted && <ReadCard kind="last30" title={t('coach.reviews.last30')} />}
      <ReadCard kind="weekly" title={t('coach.reviews.weekly')} />
      <ReadCard kind="monthly" title={t('coach.reviews.monthly')} />
    </Screen>
  );
}
