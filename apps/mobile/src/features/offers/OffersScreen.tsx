import { changedLifts, openOffers } from '@rung/domain';
import { EmptyState, Intro, Screen } from '@rung/ui';
import type { ReactNode } from 'react';
import { Header } from '@/components/Header';
import { useCoachState } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { ChangedLifts } from './ChangedLifts';
import { OfferList } from './OfferList';

export function OffersScreen(): ReactNode {
  const coach = useCoachState();
  const changed = changedLifts(coach);
  const offers = openOffers(coach);

  return (
    <Screen header={<Header />}>
      <Intro title={t('offers.title')} text={t('offers.text')} />
      <ChangedLifts liftIds={changed} />
      <OfferList offers={offers} />
      {changed.length === 0 && offers.length === 0 && (
        <EmptyState
          icon="trending-up"
          title={t('offers.none.title')}
          text={t('offers.none.text')}
        />
      )}
    </Screen>
  );
}
