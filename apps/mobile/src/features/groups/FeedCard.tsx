import type { FeedItem } from '@rung/contract';
import { formatLoad, formatVolume } from '@rung/domain';
import { Card, Text } from '@rung/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LoadBell } from '@/features/lifts/LoadBell';
import { useLiftName } from '@/hooks/useLiftName';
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
  ownLifts = [],
}: FeedItem): ReactNode {
  const nameOf = useLiftName();
  const today = useToday();
  const { unit } = useProfile();
  const allLifts = [...lifts.map(lift => ({ ...lift, name: nameOf(lift.liftId) })), ...ownLifts];
  const [first] = allLifts;
  const lifted =
    volumeKg > 0 ? formatVolume(volumeKg, unit) : t('lift.count', { count: allLifts.length });
  const cardio = cardioS > 0 && t('groups.cardio', { time: formatDuration(cardioS) });
  const named = allLifts.map(
    ({ liftId, loadKg, name }) =>
      `${name}${loadKg > 0 ? ` ${formatLoad(liftId, loadKg, unit)}` : ''}`,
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
          {first && <LoadBell {...first} unit={unit} height={48} />}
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
