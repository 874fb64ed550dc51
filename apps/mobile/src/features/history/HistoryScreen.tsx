import type { LiftId, Report } from '@rung/domain';
import { EmptyState, Intro, Screen } from '@rung/ui';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  HISTORY_PAGE_SIZE,
  historyByWeek,
  reportsOfMonth,
  type HistoryFilter,
  type HistoryWeek,
} from '@/application/progress/historyByWeek';
import { Header } from '@/components/Header';
import { ListItem } from '@/components/ListItem';
import { LongList } from '@/components/LongList';
import { useCoachState, useToday, useTraining } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import type { ScreenProps } from '@/routes';
import { LiftFilter } from './LiftFilter';
import { MonthCalendar } from './MonthCalendar';
import { SessionRow } from './SessionRow';
import { WeekHeading } from './WeekHeading';

type Item = { key: string } & (
  | { kind: 'calendar' }
  | { kind: 'week'; week: HistoryWeek }
  | { kind: 'session'; report: Report; index: number; count: number }
);

// It is an item, because the list would draw ahead by the height of a header too.
const CALENDAR: Item = { key: 'calendar', kind: 'calendar' };

function itemsOf(week: HistoryWeek): Item[] {
  const count = week.reports.length;
  const sessions = week.reports.map((report, index): Item => ({
    key: report.sessionId,
    kind: 'session',
    report,
    index,
    count,
  }));
  return [{ key: week.monday, kind: 'week', week }, ...sessions];
}

export function HistoryScreen({ navigation }: ScreenProps<'History'>): ReactNode {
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
    <View className="gap-3 px-gutter pt-3">
      <Intro
        title={t('history.title')}
        action={<LiftFilter liftId={filter.liftId} onChange={pickLift} />}
      />
      <MonthCalendar
        month={filter.month}
        reports={reportsOfMonth(history, filter)}
        onChangeMonth={month => changeFilter({ month })}
      />
    </View>
  );

  function renderItem({ item }: { item: Item }): ReactElement {
    if (item.kind === 'calendar') return calendar;
    if (item.kind === 'week') return <WeekHeading week={item.week} hasVolume={!filter.liftId} />;
    return (
      <ListItem index={item.index} count={item.count}>
        <SessionRow
          report={item.report}
          liftId={filter.liftId}
          onPress={() => navigation.navigate('PastSession', { sessionId: item.report.sessionId })}
        />
      </ListItem>
    );
  }

  return (
    <Screen hasOwnScroll header={<Header />}>
      <LongList
        data={[CALENDAR, ...weeks.flatMap(itemsOf)]}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        renderItem={renderItem}
        onEndReached={() => hasMore && setCount(shown + HISTORY_PAGE_SIZE)}
        ListFooterComponent={
          <View className="pt-3">
            {weeks.length === 0 && (
              <EmptyState
                icon="calendar"
                title={t(`history.${emptiness}.title`)}
                text={t(`history.${emptiness}.text`)}
              />
            )}
          </View>
        }
      />
    </Screen>
  );
}
