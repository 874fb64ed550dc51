import { countTo } from '@rung/domain';
import { setAudioModeAsync } from 'expo-audio';
import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';
import { createAlerts } from '../alerts';
import { createCues } from '../cues';

const mockPending = new Map();
let mockAllowsExactAlarms;
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireNativeModule: () => ({
    canScheduleExactAlarms: () => mockAllowsExactAlarms,
    openExactAlarmSettings: () => (mockAllowsExactAlarms = true),
  }),
}));
jest.mock('expo-audio', () => ({
  createAudioPlayer: () => ({ seekTo: jest.fn(), play: jest.fn() }),
  setAudioModeAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getPermissionsAsync: async () => ({ granted: true }),
  scheduleNotificationAsync: jest.fn(request => mockPending.set(request.identifier, request)),
  getAllScheduledNotificationsAsync: async () => [...mockPending.values()],
  cancelScheduledNotificationAsync: async identifier => mockPending.delete(identifier),
  getPresentedNotificationsAsync: async () => [],
  dismissNotificationAsync: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
  jest.setSystemTime(0);
  mockPending.clear();
  mockAllowsExactAlarms = false;
});

it('chimes over other audio, even with the ringer off', async () => {
  await createCues().chime();

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    interruptionMode: 'duckOthers',
  });
});

describe('an alert', () => {
  const alert = { at: 90_000, title: 'Your rest is over', hasSound: false };

  it('without sound goes to the silent channel', async () => {
    await createAlerts().schedule([alert]);

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith(
      expect.objectContaining({
        content: { title: 'Your rest is over', sound: false },
        trigger: { type: 'date', date: 90_000, channelId: 'silent-timers' },
      }),
    );
  });

  it('is set for the next whole second, which iOS cannot round into the past', async () => {
    await createAlerts().schedule([{ ...alert, at: 400 }]);

    expect(Notifications.scheduleNotificationAsync.mock.lastCall[0].trigger.date).toBe(1000);
  });

  it('is not set if its time passed while permission was being asked', async () => {
    Notifications.requestPermissionsAsync.mockImplementationOnce(() => jest.setSystemTime(91_000));

    await createAlerts().schedule([alert]);

    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  it('may be late only on Android, without exact alarms', async () => {
    expect(await createAlerts().mayBeLate()).toBe(Platform.select({ ios: false, android: true }));
  });

  if (Platform.OS === 'android') {
    it('is set again when the user is back from allowing exact alarms', async () => {
      const alerts = createAlerts();
      await alerts.schedule([alert]);

      const request = alerts.requestExactTiming();
      AppState.addEventListener.mock.lastCall[1]('active');
      await request;

      expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(2);
    });
  }

  it('is not set if it was cancelled while permission was being asked', async () => {
    const alerts = createAlerts();

    await Promise.all([alerts.schedule([alert]), alerts.cancel()]);

    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });
});

describe('an alert for each of 60 minutes', () => {
  const minutes = countTo(60).map(minute => ({
    at: minute * 60_000,
    title: `Minute ${minute}`,
    hasSound: true,
  }));
  const lastPending = () => [...mockPending.values()].at(-1).content;

  it('leaves room for 20 reminders among the 64 that iOS keeps', async () => {
    await createAlerts().schedule(minutes);

    expect(mockPending.size).toBe(44);
  });

  it('says with the last that fits how to hear the rest', async () => {
    await createAlerts().schedule(minutes);

    expect(lastPending().body).toBe('Open Rung to hear the rounds after this one.');
  });

  it('gets the later ones once earlier ones have passed', async () => {
    const alerts = createAlerts();
    await alerts.schedule(minutes);
    jest.setSystemTime(20 * 60_000);

    await alerts.schedule(minutes);

    expect(lastPending().title).toBe('Minute 60');
  });

  it('is taken back after a restart, and reminders are not', async () => {
    mockPending.set('reminder-1', { identifier: 'reminder-1' });
    await createAlerts().schedule(minutes);

    await createAlerts().cancel();

    expect([...mockPending.keys()]).toEqual(['reminder-1']);
  });
});
