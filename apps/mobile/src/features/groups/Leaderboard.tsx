import type { Standing } from '@rung/contract';
import { formatVolume, weekdayOf } from '@rung/domain';
import { Meter, Section, Skeleton, Text } from '@rung/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useProfile, useToday } from '@/hooks/useUserContext';
import { t } from '@/i18n';

type LeaderboardProps = { standings: Standing[] | undefined; isLoading: boolean };

export function Leaderboard({ standings, isLoading }: LeaderboardProps): ReactNode {
  const today = useToday();
  const { unit } = useProfile();
  const mostKg = Math.max(1, standings?.[0]?.volumeKg ?? 0);

  return (
    <Section
      title={t('history.thisWeek')}
      aside={t('groups.daysLeft', { count: 8 - weekdayOf(today) })}
    >
      <View className="rounded-card bg-card p-2">
        {standings?.map(({ memberId, rank, displayName, isMe, volumeKg }) => {
          const name = isMe ? t('groups.you') : displayName;
          const volume = formatVolume(volumeKg, unit);
          return (
            <View
              key={memberId}
              accessible
              aria-label={t('groups.standing', { rank, name, volume })}
              className={`flex-row items-center gap-3 rounded-control p-3 ${isMe ? 'bg-tint' : ''}`}
            >
              <Text variant="heading" className="min-w-6">
                {rank}
              </Text>
              <View className="flex-1 gap-1.5">
                <View className="flex-row flex-wrap gap-x-3">
                  <Text variant="emphasis" numberOfLines={1} className="grow text-left">
                    {name}
                  </Text>
                  <Text variant="emphasis">{volume}</Text>
                </View>
                <Meter share={volumeKg / mostKg} hue={isMe ? undefined : 'steel'} />
              </View>
            </View>
          );
        })}
        {!standings && isLoading && <Skeleton label={t('common.loading')} />}
        {!standings && !isLoading && (
          <Text tone="quiet" className="p-3">
            {t('groups.noLeaderboard')}
          </Text>
        )}
      </View>
    </Section>
  );
}
