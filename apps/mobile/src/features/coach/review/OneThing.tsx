import type { Read, Review } from '@rung/contract';
import { Card, Text } from '@rung/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ChangedLifts } from '@/features/offers/ChangedLifts';
import { TakeOfferButton } from '@/features/offers/TakeOfferButton';
import { useNewlyChangedLifts } from '@/features/offers/useNewlyChangedLifts';
import { t } from '@/i18n';
import { useAdvisedOffer } from '../useAdvisedOffer';

type OneThingProps = Review['oneThing'] & { advised: Read['offer'] };

/** A review's advice. Once its offer is taken, it gives way to that change and its Undo. */
export function OneThing({ title, text, advised }: OneThingProps): ReactNode {
  const changedIds = useNewlyChangedLifts();
  const offer = useAdvisedOffer(advised);

  return (
    <>
      <ChangedLifts liftIds={changedIds} />
      {(!advised || offer) && (
        <Card isHero>
          <View className="gap-1">
            <Text role="heading" variant="label" tone="accent">
              {t('coach.reviews.oneThing')}
            </Text>
            <Text variant="heading">{title}</Text>
            <Text tone="quiet">{text}</Text>
          </View>
          {offer && <TakeOfferButton offer={offer} />}
        </Card>
      )}
    </>
  );
}
