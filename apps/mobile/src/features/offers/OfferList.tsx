import {
  explainOffer,
  explainSharedBell,
  formatLoad,
  groupBy,
  type Offer,
  type OfferWords,
} from '@rung/domain';
import { Card, Text } from '@rung/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LoadBell } from '@/features/lifts/LoadBell';
import { MovementsLine } from '@/features/lifts/MovementsLine';
import { useLiftName } from '@/hooks/useLiftName';
import { useCoachState, useProfile } from '@/hooks/useUserContext';
import { TakeOfferButton } from './TakeOfferButton';

type OfferItemProps = { offer: Offer; words: OfferWords };

function OfferItem({ offer, words }: OfferItemProps): ReactNode {
  const { unit } = useProfile();
  const { liftId, loadKg } = offer.to;

  return (
    <>
      <View className="flex-row items-center gap-4">
        <LoadBell liftId={liftId} loadKg={loadKg} unit={unit} height={60} />
        <View className="flex-1 gap-1">
          <Text variant="heading">{words.title}</Text>
          <Text variant="small" tone="quiet">
            {words.reason}
          </Text>
          {liftId !== offer.liftId && <MovementsLine liftId={liftId} />}
        </View>
      </View>
      <TakeOfferButton offer={offer} />
    </>
  );
}

type OfferListProps = { offers: Offer[] };

/** Each lift's offers under its name. A bell that several lifts lack comes once, under all their names. */
export function OfferList({ offers }: OfferListProps): ReactNode {
  const nameOf = useLiftName();
  const coach = useCoachState();
  if (offers.length === 0) return null;

  const byMissingBell = groupBy(
    offers.filter(({ kind }) => kind === 'add_bell'),
    ({ to }) => formatLoad(to.liftId, to.loadKg, coach.profile.unit),
  );
  const shared = [...byMissingBell.values()].filter(same => same.length > 1);
  const byLift = groupBy(
    offers.filter(offer => !shared.flat().includes(offer)),
    ({ liftId }) => liftId,
  );
  const sections = [
    ...[...byLift].map(([liftId, ofLift]) => ({
      heading: nameOf(liftId),
      items: ofLift.map(offer => ({ offer, words: explainOffer(offer, coach) })),
    })),
    ...shared.map(same => ({
      heading: same.map(({ liftId }) => nameOf(liftId)).join(', '),
      items: same
        .slice(0, 1)
        .map(offer => ({ offer, words: explainSharedBell(offer, same.length, coach) })),
    })),
  ];

  return (
    <Card isHero>
      {sections.map(({ heading, items }, index) => (
        <View
          key={heading}
          className={index === 0 ? 'gap-3' : 'mt-2 gap-3 border-t border-wash pt-4'}
        >
          <Text role="heading" variant="label" tone="accent">
            {heading}
          </Text>
          {items.map(item => (
            <OfferItem key={item.offer.kind} {...item} />
          ))}
        </View>
      ))}
    </Card>
  );
}
