import type { LiftId } from '@rung/domain';
import { EmptyState, Intro, Screen } from '@rung/ui';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  HISTORY_PAGE_SIZE,
  historyByWeek,
  reportsOfMonth,
  type HistoryFilter,
} from '@/application/progress/historyByWeek';
import { Header } from '@/components/Header';
import { useCoachState, useToday, useTraining } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { LiftFilter } from './LiftFilter';
import { MonthCalendar } from './MonthCalendar';
import { WeekOfSessions } from './WeekOfSessions';

export function HistoryScreen(): ReactNode {
  const history = useTraining(state => state.history);
  const thisMonth = useToday().slice(0, 7);
  const { lastSessionDate, records } = useCoachState();
  const emptiness = lastSessionDate === null ? 'empty' : 'noneThisEarly';
  const [filter, setFilter] = useState<HistoryFilter>({ month: thisMonth, liftId: null });
  const [count, setCount] = useState(HISTORY_PAGE_SIZE);
  const { weeks, shown, hasMore } = historyByWeek(history, filter, count);

  function changeFilter(changes: Partial<HistoryFilter>): void {
    setFilter({ ...filter, ...changes });
    setCount(HISTORY_PAGE_SIZE);
  }

  /** Goes to the month in which the lift was last done. */
  function pickLift(liftId: LiftId | null): void {
    const lastDate = liftId && records[liftId]?.recent.at(-1)?.date;
    changeFilter({ liftId, month: lastDate?.slice(0, 7) ?? thisMonth });
  }

  return (
    <Screen hasOwnScroll header={<Header />}>
      <FlashList
        data={weeks}
        keyExtractor={({ monday }) => monday}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => <WeekOfSessions {...item} liftId={filter.liftId} />}
        onEndReached={() => hasMore && setCount(shown + HISTORY_PAGE_SIZE)}
        ListHeaderComponent={
          <View className="gap-3 px-gutter py-3">
            <Intro title={t('history.title')} />
            <LiftFilter liftId={filter.liftId} onChange={pickLift} />
            <MonthCalendar
              month={filter.month}
              reports={reportsOfMonth(history, filter)}
              onChangeMonth={month => changeFilter({ month })}
            />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="calendar"
            title={t(`history.${emptiness}.title`)}
            text={t(`history.${emptiness}.text`)}
          />
        }
      />
    </Screen>
  );
}
