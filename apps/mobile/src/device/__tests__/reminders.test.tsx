import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createAlerts } from '../alerts';
import { createReminders } from '../reminders';
import { TimePicker } from '../TimePicker';

const mockSystem = { granted: true, scheduled: new Map(), presented: new Set() };

jest.mock('../phoneSystem', () => ({}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { CALENDAR: 'calendar', DATE: 'date' },
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getPermissionsAsync: async () => ({ granted: mockSystem.granted }),
  scheduleNotificationAsync: async request => mockSystem.scheduled.set(request.identifier, request),
  getAllScheduledNotificationsAsync: async () => [...mockSystem.scheduled.values()],
  cancelScheduledNotificationAsync: async identifier => mockSystem.scheduled.delete(identifier),
  getPresentedNotificationsAsync: async () =>
    [...mockSystem.presented].map(identifier => ({ request: { identifier } })),
  dismissNotificationAsync: async identifier => mockSystem.presented.delete(identifier),
}));

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

beforeEach(() => {
  Object.assign(mockSystem, { granted: true, scheduled: new Map(), presented: new Set() });
});

const monday = { at: new Date(2027, 0, 4, 18, 30).getTime(), title: 'Monday', body: '' };
const friday = { at: new Date(2027, 0, 8, 18, 30).getTime(), title: 'Friday', body: '' };

const scheduled = () => [...mockSystem.scheduled.values()];
const scheduledTitles = () => scheduled().map(({ content }) => content.title);

describe('reminders', () => {
  it('go by the wall clock on iOS, and have a channel of their own on Android', async () => {
    await createReminders().replaceAll([monday]);

    expect(scheduled()[0].trigger).toEqual(
      Platform.select({
        ios: { type: 'calendar', year: 2027, month: 1, day: 4, hour: 18, minute: 30 },
        android: { type: 'date', date: monday.at, channelId: 'reminders' },
      }),
    );
  });

  it('replace those that an earlier launch set', async () => {
    await createReminders().replaceAll([monday]);

    await createReminders().replaceAll([friday]);

    expect(scheduledTitles()).toEqual(['Friday']);
  });

  it('are all gone if they were cleared while still being set', async () => {
    const reminders = createReminders();

    await Promise.all([reminders.replaceAll([monday, friday]), reminders.replaceAll([])]);

    expect(scheduledTitles()).toEqual([]);
  });

  it('leave a rest’s alert to ring', async () => {
    await createAlerts().schedule([{ at: monday.at, title: 'Your rest is over', hasSound: true }]);

    await createReminders().replaceAll([]);

    expect(scheduledTitles()).toEqual(['Your rest is over']);
  });

  it('take only their own off the lock screen', async () => {
    mockSystem.presented = new Set(['reminder-1', 'timer']);

    await createReminders().replaceAll([friday]);

    expect([...mockSystem.presented]).toEqual(['timer']);
  });

  it('are not set without permission', async () => {
    mockSystem.granted = false;

    await createReminders().replaceAll([monday]);

    expect(scheduledTitles()).toEqual([]);
  });
});

it('takes the time from the phone’s own picker', () => {
  const onChange = jest.fn();
  const picked = new Date(2026, 0, 15, 6, 45);
  const pick = Platform.select({
    ios: () => fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, picked),
    android() {
      jest
        .mocked(DateTimePickerAndroid.open)
        .mockImplementation(dialog => dialog.onValueChange({}, picked));
      fireEvent.press(screen.getByRole('button'));
    },
  });
  render(<TimePicker label="Time" time={{ hour: 18, minute: 0 }} onChange={onChange} />);

  pick();

  expect(onChange).toHaveBeenCalledWith({ hour: 6, minute: 45 });
});
