import { explainOffer, groupBy, type Offer } from '@rung/domain';
import { Card, Text } from '@rung/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LoadBell } from '@/features/lifts/LoadBell';
import { useLiftName } from '@/hooks/useLiftName';
import { useCoachState } from '@/hooks/useUserContext';
import { TakeOfferButton } from './TakeOfferButton';

type OfferItemProps = { offer: Offer };

function OfferItem({ offer }: OfferItemProps): ReactNode {
  const coach = useCoachState();
  const { unit } = coach.profile;
  const { title, reason } = explainOffer(offer, coach);
  const { liftId, loadKg } = offer.to;

  return (
    <>
      <View className="flex-row items-center gap-4">
        <LoadBell liftId={liftId} loadKg={loadKg} unit={unit} height={60} />
        <View className="flex-1 gap-1">
          <Text variant="heading">{title}</Text>
          <Text variant="small" tone="quiet">
            {reason}
          </Text>
        </View>
      </View>
      <TakeOfferButton offer={offer} />
    </>
  );
}

type OfferListProps = { offers: Offer[] };

/** Each lift's offers under its name. */
export function OfferList({ offers }: OfferListProps): ReactNode {
  const nameOf = useLiftName();
  if (offers.length === 0) return null;

  return (
    <Card isHero>
      {[...groupBy(offers, offer => offer.liftId)].map(([liftId, ofLift], index) => (
        <View
          key={liftId}
          className={index === 0 ? 'gap-3' : 'mt-2 gap-3 border-t border-wash pt-4'}
        >
          <Text role="heading" variant="label" tone="accent">
            {nameOf(liftId)}
          </Text>
          {ofLift.map(offer => (
            <OfferItem key={offer.kind} offer={offer} />
          ))}
        </View>
      ))}
    </Card>
  );
}
