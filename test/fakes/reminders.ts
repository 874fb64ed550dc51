import type { TimeOfDay } from '@rung/domain';
import { useEffect } from 'react';
import type { Reminder, Reminders, TimePickerProps } from '@/ports/reminders';

export type FakeReminders = Reminders & {
  hasAccess: boolean;
  scheduled: Reminder[];
  /** Picks a time in the picker that is showing. */
  pickTime: (time: TimeOfDay) => void;
};

export function createFakeReminders(): FakeReminders {
  const pickers = new Set<TimePickerProps['onChange']>();

  function FakeTimePicker({ onChange }: TimePickerProps): null {
    useEffect(() => {
      pickers.add(onChange);
      return () => void pickers.delete(onChange);
    }, [onChange]);
    return null;
  }

  const fake: FakeReminders = {
    hasAccess: true,
    scheduled: [],
    pickTime: time => [...pickers].forEach(onChange => onChange(time)),
    requestAccess: () => Promise.resolve(),
    isAllowed: () => Promise.resolve(fake.hasAccess),
    replaceAll(reminders) {
      fake.scheduled = fake.hasAccess ? reminders : [];
      return Promise.resolve();
    },
    TimePicker: FakeTimePicker,
  };
  return fake;
}
