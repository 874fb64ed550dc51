import { FEED_PAGE_SIZE, routes } from '@rung/contract';
import { Button, IconButton, Intro, Screen, Section, Text } from '@rung/ui';
import { FlashList } from '@shopify/flash-list';
import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Share, View } from 'react-native';
import { callApi } from '@/application/account/callApi';
import { Fetched } from '@/components/Fetched';
import { Header } from '@/components/Header';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useAppState } from '@/hooks/useApp';
import { useAttempt } from '@/hooks/useAttempt';
import { useRequest } from '@/hooks/useRequest';
import { useUser } from '@/hooks/useUser';
import { t } from '@/i18n';
import type { ScreenProps } from '@/routes';
import { FeedCard } from './components/FeedCard';
import { Leaderboard } from './components/Leaderboard';

export function GroupScreen({
  route: {
    params: { id },
  },
  navigation,
}: ScreenProps<'Group'>): ReactNode {
  const user = useUser();
  const attempt = useAttempt();
  const queries = useQueryClient();
  const reload = useRequest();
  const group = useApiQuery(routes.getGroup, { id });
  const feed = useInfiniteQuery({
    queryKey: ['api', routes.getFeed.path, id],
    queryFn: ({ pageParam }) => callApi(user, routes.getFeed, { id, before: pageParam }),
    initialPageParam: Number.MAX_SAFE_INTEGER,
    getNextPageParam: ({ items }) => items[FEED_PAGE_SIZE - 1]?.shareId,
    enabled: useAppState(state => state.isOnline),
  });
  const refetch = (): void => reload.send(() => queries.invalidateQueries({ queryKey: ['api'] }));
  const items = feed.data?.pages.flatMap(page => page.items);

  const top = (
    <View className="gap-3 px-gutter pt-3 pb-2">
      <Fetched query={{ data: group.data, error: group.error ?? feed.error, refetch }}>
        {({ name, memberCount, joinCode }) => (
          <>
            <Intro title={name} text={t('groups.members', { count: memberCount })} />
            <Button
              label={t('groups.invite', { joinCode })}
              icon="share"
              variant="secondary"
              onPress={() =>
                attempt(() => Share.share({ message: t('groups.invitation', { name, joinCode }) }))
              }
            />
            <Leaderboard groupId={id} />
            <Section title={t('groups.feed')}>
              {items?.length === 0 && <Text tone="quiet">{t('groups.emptyFeed')}</Text>}
            </Section>
          </>
        )}
      </Fetched>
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
      <FlashList
        data={items}
        keyExtractor={({ shareId }) => String(shareId)}
        renderItem={({ item }) => <FeedCard {...item} />}
        ListHeaderComponent={top}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshing={reload.isBusy}
        onRefresh={refetch}
        onEndReached={() => feed.hasNextPage && !feed.isFetching && void feed.fetchNextPage()}
      />
    </Screen>
  );
}
