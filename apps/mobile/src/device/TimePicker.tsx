import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { instantOf } from '@rung/domain';
import { Button } from '@rung/ui';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import type { TimePickerProps } from '@/ports/reminders';

/** The pickers take a whole date. On this one no clocks change, so it has every time of day. */
const ORDINARY_DAY = '2026-01-15';

export function TimePicker({ label, time, onChange, onFailed }: TimePickerProps): ReactNode {
  const value = new Date(instantOf(ORDINARY_DAY, time));
  const onValueChange = (_event: unknown, picked: Date): void =>
    onChange({ hour: picked.getHours(), minute: picked.getMinutes() });

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        accessibilityLabel={label}
        mode="time"
        display="compact"
        value={value}
        onValueChange={onValueChange}
      />
    );
  }
  // Android's picker is a dialog, with no field of its own.
  return (
    <Button
      variant="chip"
      label={value.toLocaleTimeString([], { hour: 'numeric', minute: '2-digit' })}
      onPress={() =>
        DateTimePickerAndroid.open({ mode: 'time', value, onValueChange, onError: onFailed })
      }
    />
  );
}
