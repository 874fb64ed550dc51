import {
  bellCountOf,
  bellKgOf,
  choiceToTake,
  countTo,
  explainOffer,
  groupBy,
  type Offer,
} from '@rung/domain';
import { Button, Card, Text } from '@rung/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { choose } from '@/application/choices';
import { LoadBell } from '@/features/lifts/LoadBell';
import { useLiftName } from '@/hooks/useLiftName';
import { useRunAction } from '@/hooks/useRunAction';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useCoachState } from '@/hooks/useUserContext';

type OfferItemProps = { offer: Offer };

function OfferItem({ offer }: OfferItemProps): ReactNode {
  const navigation = useStackNavigation();
  const run = useRunAction();
  const coach = useCoachState();
  const { unit } = coach.profile;
  const { title, reason, action } = explainOffer(offer, coach);
  const { liftId, loadKg } = offer.to;
  const choice = choiceToTake(offer);

  function take(): void {
    if (!choice) {
      return navigation.navigate('Bells', {
        addKg: countTo(bellCountOf(liftId)).map(() => bellKgOf(liftId, loadKg)),
      });
    }
    run(context => {
      choose(context, choice);
      return context.services.cues.buzz();
    });
  }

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
      <Button label={action} variant={choice ? 'primary' : 'secondary'} onPress={take} />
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
