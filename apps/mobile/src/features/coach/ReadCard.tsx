import { Card, Icon, Text } from '@rung/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { WantedRead } from '@/application/coachTexts';
import { hasStatus } from '@/application/errors';
import { QueryStatus } from '@/components/QueryStatus';
import { TakeOfferButton } from '@/features/offers/TakeOfferButton';
import { Upsell } from '@/features/paywall/Upsell';
import { CoachTextView } from './CoachText';
import { useAdvisedOffer } from './useAdvisedOffer';
import { useRead } from './useRead';

type ReadCardProps = WantedRead & { title: string; aside?: string };

export function ReadCard({ title, aside, ...wanted }: ReadCardProps): ReactNode {
  const { read, ...query } = useRead(wanted);
  const offer = useAdvisedOffer(read?.offer);
  if (!read && hasStatus(query.error, 402)) return <Upsell title={title} />;

  return (
    <Card>
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Icon name="sparkles" tone="accent" size={18} />
        <Text role="heading" variant="label" tone="accent" className="shrink grow">
          {title}
        </Text>
        {aside !== undefined && (
          <Text variant="caption" tone="quiet">
            {aside}
          </Text>
        )}
      </View>
      {read ? <CoachTextView {...read} /> : <QueryStatus query={query} />}
      {offer && <TakeOfferButton offer={offer} />}
    </Card>
  );
}
