import { FEED_PAGE_SIZE, routes, type Group } from '@rung/contract';
import { Button, IconButton, Intro, Screen, Section, Text } from '@rung/ui';
import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { Share, View } from 'react-native';
import { callApi } from '@/application/callApi';
import { hasStatus } from '@/application/errors';
import { Header } from '@/components/Header';
import { LongList } from '@/components/LongList';
import { QueryStatus } from '@/components/QueryStatus';
import { API_QUERIES, useApiQuery } from '@/hooks/useApi';
import { useRunAction } from '@/hooks/useRunAction';
import { useToday, useUserContext } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import type { ScreenProps } from '@/routes';
import { FeedCard } from './FeedCard';
import { GroupGone } from './GroupGone';
import { Leaderboard } from './Leaderboard';

export function GroupScreen({
  route: {
    params: { id },
  },
  navigation,
}: ScreenProps<'Group'>): ReactNode {
  const context = useUserContext();
  const run = useRunAction();
  const queryClient = useQueryClient();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const group = useApiQuery(routes.getGroup, { id });
  const leaderboard = useApiQuery(routes.getLeaderboard, { id, today: useToday() });
  const feed = useInfiniteQuery({
    queryKey: [...API_QUERIES, routes.getFeed.path, id],
    queryFn: ({ pageParam }) => callApi(context, routes.getFeed, { id, before: pageParam }),
    initialPageParam: Number.MAX_SAFE_INTEGER,
    getNextPageParam: ({ items }) => items[FEED_PAGE_SIZE - 1]?.shareId,
  });
  const items = feed.data?.pages.flatMap(page => page.items);
  const error = group.error ?? leaderboard.error ?? feed.error;
  if (hasStatus(error, 404)) return <GroupGone />;

  function refresh(): void {
    setIsRefreshing(true);
    void queryClient
      .invalidateQueries({ queryKey: API_QUERIES })
      .then(() => setIsRefreshing(false));
  }

  const invite = (found: Group): void =>
    run(() => Share.share({ message: t('groups.invitation', found) }));

  const top = (
    <View className="gap-3 px-gutter pt-3 pb-2">
      <QueryStatus query={{ error, isLoading: group.isLoading, refetch: refresh }} />
      {group.data && (
        <>
          <Intro
            title={group.data.name}
            text={t('groups.members', { count: group.data.memberCount })}
          />
          <Button
            label={t('groups.invite', group.data)}
            icon="share"
            variant="secondary"
            onPress={() => invite(group.data)}
          />
          <Leaderboard standings={leaderboard.data?.standings} isLoading={leaderboard.isFetching} />
          <Section title={t('groups.feed')}>
            {!items && !feed.isFetching && <Text tone="quiet">{t('groups.noFeed')}</Text>}
            {items?.length === 0 && <Text tone="quiet">{t('groups.emptyFeed')}</Text>}
          </Section>
        </>
      )}
    </View>
  );

  return (
    <Screen
      hasOwnScroll
      header={
        <Header
          action={
            <IconButton
              icon="ellipsis"
              label={t('groups.settings')}
              onPress={() => navigation.navigate('GroupSettings', { id })}
            />
          }
        />
      }
    >
      <LongList
        data={items}
        keyExtractor={({ shareId }) => String(shareId)}
        renderItem={({ item }) => <FeedCard {...item} />}
        ListHeaderComponent={top}
        refreshing={isRefreshing}
        onRefresh={refresh}
        onEndReached={() => feed.hasNextPage && !feed.isFetching && void feed.fetchNextPage()}
      />
    </Screen>
  );
}
