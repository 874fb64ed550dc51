import { changedLifts, openOffers } from '@rung/domain';
import { List, Row } from '@rung/ui';
import type { ReactNode } from 'react';
import { useLiftName } from '@/hooks/useLiftName';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useCoachState } from '@/hooks/useUserContext';
import { t } from '@/i18n';

/** Leads to the open offers, and to those taken that can still be undone. */
export function OffersRow(): ReactNode {
  const nameOf = useLiftName();
  const navigation = useStackNavigation();
  const coach = useCoachState();
  const offered = [...new Set(openOffers(coach).map(({ liftId }) => liftId))];
  const liftIds = offered.length > 0 ? offered : changedLifts(coach);
  if (liftIds.length === 0) return null;

  return (
    <List>
      <Row
        isHighlighted={offered.length > 0}
        icon="trending-up"
        iconTone="accent"
        title={t(offered.length > 0 ? 'offers.open' : 'offers.taken', { count: liftIds.length })}
        detail={liftIds.map(liftId => nameOf(liftId)).join(', ')}
        onPress={() => navigation.navigate('Offers')}
      />
    </List>
  );
}
