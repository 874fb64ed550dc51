import { useColor } from '@rung/ui';
import type { ReactNode } from 'react';
import type { TimePickerProps } from '@/ports/reminders';

export function BrowserTimePicker({ label, time, onChange }: TimePickerProps): ReactNode {
  const color = useColor('accent');
  return (
    <input
      type="time"
      aria-label={label}
      defaultValue={[time.hour, time.minute].map(part => String(part).padStart(2, '0')).join(':')}
      onChange={({ target: { valueAsDate: picked } }) => {
        if (picked) onChange({ hour: picked.getUTCHours(), minute: picked.getUTCMinutes() });
      }}
      style={{
        colorScheme: 'light dark',
        height: 48,
        border: 0,
        background: 'none',
        font: '600 16px sans-serif',
        color,
      }}
    />
  );
}
