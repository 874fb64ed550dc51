import {
  chunksOf,
  datesFrom,
  groupBy,
  WEEKDAYS,
  type LocalDate,
  type Month,
  type Report,
} from '@rung/domain';
import { List, Text } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { weeksAround } from '@/application/progress/historyByWeek';
import { Sheet } from '@/components/Sheet';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useToday } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { formatDay } from '@/i18n/format';
import { CalendarDay } from './CalendarDay';
import { MonthPicker } from './MonthPicker';
import { SessionRow } from './SessionRow';

type MonthCalendarProps = {
  month: Month;
  /** The sessions of that month. */
  reports: Report[];
  onChangeMonth: (month: Month) => void;
};

export function MonthCalendar({ month, reports, onChangeMonth }: MonthCalendarProps): ReactNode {
  const navigation = useStackNavigation();
  const today = useToday();
  const [listedDate, setListedDate] = useState<LocalDate | null>(null);
  const { monday, sunday } = weeksAround(month);
  const reportsByDate = groupBy(reports, ({ date }) => date);

  function openSession({ sessionId }: Report): void {
    setListedDate(null);
    navigation.navigate('PastSession', { sessionId });
  }

  function openDay(date: LocalDate): void {
    const [first, second] = reportsByDate.get(date) ?? [];
    if (first && !second) openSession(first);
    else setListedDate(date);
  }

  return (
    <View className="rounded-card bg-card pt-1 pb-2">
      <MonthPicker
        month={month}
        caption={t('history.calendar.sessions', { count: reports.length })}
        onChange={onChangeMonth}
      />
      <View aria-hidden className="flex-row py-1">
        {WEEKDAYS.map(weekday => (
          <Text
            key={weekday}
            variant="tag"
            tone="quiet"
            maxFontSizeMultiplier={1.3}
            className="flex-1 text-center"
          >
            {t(`common.weekdays.${weekday}`).charAt(0)}
          </Text>
        ))}
      </View>
      {chunksOf(datesFrom(monday, sunday), WEEKDAYS.length).map(week => (
        <View key={week[0]} className="h-11 flex-row">
          {week.map(date =>
            date.startsWith(month) ? (
              <CalendarDay
                key={date}
                date={date}
                today={today}
                sessions={reportsByDate.get(date)?.length ?? 0}
                onPress={() => openDay(date)}
              />
            ) : (
              <View key={date} className="flex-1" />
            ),
          )}
        </View>
      ))}
      {listedDate && (
        <Sheet title={formatDay(listedDate, today)} onClose={() => setListedDate(null)}>
          <List>
            {reportsByDate.get(listedDate)?.map(report => (
              <SessionRow
                key={report.sessionId}
                report={report}
                onPress={() => openSession(report)}
              />
            ))}
          </List>
        </Sheet>
      )}
    </View>
  );
}
