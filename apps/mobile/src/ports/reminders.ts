import type { Instant, TimeOfDay } from '@rung/domain';
import type { ComponentType } from 'react';

export type Reminder = { at: Instant; title: string; body: string };

export type TimePickerProps = {
  label: string;
  time: TimeOfDay;
  onChange: (time: TimeOfDay) => void;
  onFailed: (error: unknown) => void;
};

/** Notifications on training days, which arrive whether or not the app is running. */
export type Reminders = {
  requestAccess: () => Promise<void>;
  isAllowed: () => Promise<boolean>;
  /** These take the place of every earlier reminder, shown or not. None is set unless allowed. */
  replaceAll: (reminders: Reminder[]) => Promise<void>;
  /** Shows a time, and opens the phone's own picker for it. */
  TimePicker: ComponentType<TimePickerProps>;
};
