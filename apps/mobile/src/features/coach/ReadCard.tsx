import { Refusal } from '@rung/contract';
import { Card, Icon, Text } from '@rung/ui';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { fetchRead, keptRead, type WantedRead } from '@/application/coachTexts';
import { Fetched } from '@/components/Fetched';
import { Upsell } from '@/features/paywall/Upsell';
import { useIsSubscriber } from '@/features/paywall/useGate';
import { useAppState } from '@/hooks/useApp';
import { useTraining, useUser } from '@/hooks/useUser';
import { CoachText } from './CoachText';

type ReadCardProps = WantedRead & { title: string; aside?: string };

export function ReadCard({ title, aside, ...wanted }: ReadCardProps): ReactNode {
  const user = useUser();
  const isOnline = useAppState(state => state.isOnline);
  const isSubscriber = useIsSubscriber();
  const facts = useTraining(({ today, coach, readiness }) =>
    [today, coach.lastEntryAt, readiness.score].join(),
  );
  const {
    data: writing,
    error,
    refetch,
  } = useQuery({
    queryKey: ['read', wanted, facts, isSubscriber],
    queryFn: () => fetchRead(user, wanted),
    initialData: () => keptRead(user, wanted),
    enabled: isOnline,
  });
  if (!writing && error instanceof Refusal && error.status === 402) return <Upsell title={title} />;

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
      {writing ? (
        <CoachText {...writing} />
      ) : (
        <Fetched query={{ data: writing, error, refetch }}>{() => null}</Fetched>
      )}
    </Card>
  );
}
