import { EmptyState, Intro, Screen } from '@rung/ui';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { HISTORY_PAGE_SIZE, historyByWeek } from '@/application/progress/historyByWeek';
import { Header } from '@/components/Header';
import { useTraining } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { WeekOfSessions } from './WeekOfSessions';

export function HistoryScreen(): ReactNode {
  const history = useTraining(state => state.history);
  const [count, setCount] = useState(HISTORY_PAGE_SIZE);
  const { weeks, shown, hasMore } = historyByWeek(history, count);

  return (
    <Screen hasOwnScroll header={<Header />}>
      <FlashList
        data={weeks}
        keyExtractor={({ monday }) => monday}
        renderItem={({ item }) => <WeekOfSessions {...item} />}
        onEndReached={() => hasMore && setCount(shown + HISTORY_PAGE_SIZE)}
        ListHeaderComponent={
          <View className="px-gutter pt-3">
            <Intro title={t('history.title')} />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="calendar"
            title={t('history.empty.title')}
            text={t('history.empty.text')}
          />
        }
      />
    </Screen>
  );
}
