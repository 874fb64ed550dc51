import { Card, Icon, Text } from '@rung/ui';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cachedRead, fetchRead, type WantedRead } from '@/application/coachTexts';
import { hasStatus } from '@/application/errors';
import { situationOf } from '@/application/today';
import { QueryStatus } from '@/components/QueryStatus';
import { Upsell } from '@/features/paywall/Upsell';
import { useIsSubscriber } from '@/features/paywall/useSubscription';
import { useCoachState, useTraining, useUserContext } from '@/hooks/useUserContext';
import { CoachTextView } from './CoachText';

type ReadCardProps = WantedRead & { title: string; aside?: string };

export function ReadCard({ title, aside, ...wanted }: ReadCardProps): ReactNode {
  const context = useUserContext();
  const isSubscriber = useIsSubscriber();
  const situation = situationOf(useTraining(state => state));
  const { lastEntryAt } = useCoachState();

  const read = useQuery({
    // The text is written from these, so a change in any of them fetches it again.
    queryKey: ['read', wanted, { situation, lastEntryAt, isSubscriber }],
    queryFn: () => fetchRead(context, wanted),
    initialData: () => cachedRead(context, wanted),
  });

  if (!read.data && hasStatus(read.error, 402)) return <Upsell title={title} />;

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
      {read.data ? <CoachTextView {...read.data} /> : <QueryStatus query={read} />}
    </Card>
  );
}
