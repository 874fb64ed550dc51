import { setAudioModeAsync } from 'expo-audio';
import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';
import { createAlerts } from '../alerts';
import { createCues } from '../cues';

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
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
  jest.setSystemTime(0);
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
    await createAlerts().schedule(alert);

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith(
      expect.objectContaining({
        content: { title: 'Your rest is over', sound: false },
        trigger: { type: 'date', date: 90_000, channelId: 'silent-timers' },
      }),
    );
  });

  it('is set for the next whole second, which iOS cannot round into the past', async () => {
    await createAlerts().schedule({ ...alert, at: 400 });

    expect(Notifications.scheduleNotificationAsync.mock.lastCall[0].trigger.date).toBe(1000);
  });

  it('is not set if its time passed while permission was being asked', async () => {
    Notifications.requestPermissionsAsync.mockImplementationOnce(() => jest.setSystemTime(91_000));

    await createAlerts().schedule(alert);

    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  it('may be late only on Android, without exact alarms', async () => {
    expect(await createAlerts().mayBeLate()).toBe(Platform.select({ ios: false, android: true }));
  });

  if (Platform.OS === 'android') {
    it('is set again when the user is back from allowing exact alarms', async () => {
      const alerts = createAlerts();
      await alerts.schedule(alert);

      const request = alerts.requestExactTiming();
      AppState.addEventListener.mock.lastCall[1]('active');
      await request;

      expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(2);
    });
  }

  it('is not set if it was cancelled while permission was being asked', async () => {
    const alerts = createAlerts();

    await Promise.all([alerts.schedule(alert), alerts.cancel()]);

    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });
});
