import { WEEKDAYS, type Weekday } from '@rung/domain';
import { Icon, OptionFrame, Text } from '@rung/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '@/i18n';

type WeekdayPickerProps = { weekdays: Weekday[]; onChange: (weekdays: Weekday[]) => void };

export function describeWeekdays(weekdays: Weekday[]): string {
  return weekdays.map(day => t(`common.shortWeekdays.${day}`)).join(', ');
}

export function WeekdayPicker({ weekdays, onChange }: WeekdayPickerProps): ReactNode {
  function toggle(day: Weekday): void {
    if (weekdays.includes(day)) onChange(weekdays.filter(other => other !== day));
    else onChange([...weekdays, day].sort((a, b) => a - b));
  }

  return (
    <View className="-m-1 flex-row flex-wrap">
      {WEEKDAYS.map(day => (
        <View key={day} className="min-w-1/4 p-1">
          <OptionFrame
            role="checkbox"
            label={t(`common.weekdays.${day}`)}
            isSelected={weekdays.includes(day)}
            onPress={() => toggle(day)}
            className="items-center gap-2 px-2 py-4"
          >
            <Text variant="emphasis">{t(`common.shortWeekdays.${day}`)}</Text>
            {weekdays.includes(day) ? (
              <Icon name="circle-check" tone="accent" />
            ) : (
              <Icon name="circle" tone="quiet" />
            )}
          </OptionFrame>
        </View>
      ))}
    </View>
  );
}
