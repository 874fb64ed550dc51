import { formatDayAndMonth, type LocalDate } from '@rung/domain';
import { Text, Touchable } from '@rung/ui';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '@/i18n';
import { joinWithDots } from '@/i18n/format';

type CalendarDayProps = {
  date: LocalDate;
  today: LocalDate;
  sessions: number;
  onPress: () => void;
};

/** A screen reader passes over the days with no session, which have nothing to say or do. */
export function CalendarDay({ date, today, sessions, onPress }: CalendarDayProps): ReactNode {
  const isTrained = sessions > 0;
  const day = dayjs(date).date();
  if (!isTrained && date !== today) {
    return (
      <Text
        aria-hidden
        variant="small"
        tone="quiet"
        maxFontSizeMultiplier={1.3}
        className="flex-1 self-center text-center"
      >
        {day}
      </Text>
    );
  }

  const number = (
    <Text
      variant={isTrained ? 'label' : 'small'}
      tone={isTrained ? 'on-accent' : 'quiet'}
      maxFontSizeMultiplier={1.3}
    >
      {day}
    </Text>
  );
  const ring = date === today && (
    <View className="absolute size-10 rounded-full border-2 border-accent" />
  );

  if (!isTrained) {
    return (
      <View aria-hidden className="flex-1 items-center justify-center">
        {ring}
        {number}
      </View>
    );
  }
  return (
    <Touchable
      role="button"
      aria-label={joinWithDots(
        formatDayAndMonth(date, today, 'long'),
        t('history.calendar.sessions', { count: sessions }),
      )}
      hitSlop={{ left: 2, right: 2 }}
      onPress={onPress}
      className="flex-1 items-center justify-center active:opacity-70"
    >
      {ring}
      <View className="size-8 items-center justify-center rounded-full bg-accent">{number}</View>
    </Touchable>
  );
}
