import type { LiftId } from '@rung/domain';
import { EmptyState, Intro, Screen } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  HISTORY_PAGE_SIZE,
  historyByWeek,
  reportsOfMonth,
  type HistoryFilter,
  type HistoryWeek,
} from '@/application/progress/historyByWeek';
import { Header } from '@/components/Header';
import { LongList } from '@/components/LongList';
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

  const calendar = (
    <View className="gap-3 px-gutter py-3">
      <Intro title={t('history.title')} />
      <LiftFilter liftId={filter.liftId} onChange={pickLift} />
      <MonthCalendar
        month={filter.month}
        reports={reportsOfMonth(history, filter)}
        onChangeMonth={month => changeFilter({ month })}
      />
    </View>
  );

  return (
    <Screen hasOwnScroll header={<Header />}>
      <LongList<HistoryWeek | 'calendar'>
        // The calendar is an item, because the list draws ahead by the height of its header too.
        data={['calendar', ...weeks]}
        keyExtractor={item => (item === 'calendar' ? item : item.monday)}
        getItemType={item => (item === 'calendar' ? item : 'week')}
        renderItem={({ item }) =>
          item === 'calendar' ? calendar : <WeekOfSessions {...item} liftId={filter.liftId} />
        }
        onEndReached={() => hasMore && setCount(shown + HISTORY_PAGE_SIZE)}
        ListFooterComponent={
          weeks.length === 0 ? (
            <EmptyState
              icon="calendar"
              title={t(`history.${emptiness}.title`)}
              text={t(`history.${emptiness}.text`)}
            />
          ) : null
        }
      />
    </Screen>
  );
}
