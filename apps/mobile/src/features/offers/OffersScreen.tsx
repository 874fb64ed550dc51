import { changedLifts, openOffers } from '@rung/domain';
import { Intro, Screen } from '@rung/ui';
import type { ReactNode } from 'react';
import { Header } from '@/components/Header';
import { useCoachState } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { ChangedLifts } from './ChangedLifts';
import { OfferList } from './OfferList';

export function OffersScreen(): ReactNode {
  const coach = useCoachState();
  return (
    <Screen header={<Header />}>
      <Intro title={t('offers.title')} text={t('offers.text')} />
      <ChangedLifts liftIds={changedLifts(coach)} />
      <OfferList offers={openOffers(coach)} />
    </Screen>
  );
}
