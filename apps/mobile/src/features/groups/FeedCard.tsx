import type { FeedItem } from '@rung/contract';
import { formatLoad, formatVolume } from '@rung/domain';
import { Card, Text } from '@rung/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LoadBell } from '@/features/lifts/LoadBell';
import { useProfile, useToday } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { formatDay, formatDuration, joinWithDots } from '@/i18n/format';

export function FeedCard({
  displayName,
  isMe,
  date,
  volumeKg,
  cardioS,
  lifts,
}: FeedItem): ReactNode {
  const today = useToday();
  const { unit } = useProfile();
  const [first] = lifts;
  const lifted =
    volumeKg > 0 ? formatVolume(volumeKg, unit) : t('lift.count', { count: lifts.length });
  const cardio = cardioS > 0 && t('groups.cardio', { time: formatDuration(cardioS) });
  const named = lifts.map(({ liftId, loadKg, name }) =>
    liftId && loadKg > 0 ? `${name} ${formatLoad(liftId, loadKg, unit)}` : name,
  );

  return (
    <View accessible className="px-gutter pb-3">
      <Card>
        <View className="flex-row items-baseline gap-3">
          <Text variant="emphasis" numberOfLines={1} className="flex-1 text-left">
            {isMe ? t('groups.you') : displayName}
          </Text>
          <Text variant="small" tone="quiet">
            {formatDay(date, today)}
          </Text>
        </View>
        <View className="flex-row items-center gap-3">
          {first?.liftId && (
            <LoadBell liftId={first.liftId} loadKg={first.loadKg} unit={unit} height={48} />
          )}
          <View className="flex-1">
            <Text variant="heading">{joinWithDots(first && lifted, cardio)}</Text>
            {first && (
              <Text variant="small" tone="quiet">
                {named.join(', ')}
              </Text>
            )}
          </View>
        </View>
      </Card>
    </View>
  );
}
