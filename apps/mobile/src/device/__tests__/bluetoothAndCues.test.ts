import { setAudioModeAsync } from 'expo-audio';
import * as Notifications from 'expo-notifications';
import { PermissionsAndroid } from 'react-native';
import { BleManager } from 'react-native-ble-plx';
import { createAlerts } from '../alerts';
import { createMonitors } from '../bluetoothMonitors';
import { createCues } from '../cues';

jest.mock('react-native-ble-plx', () => ({
  ...jest.requireActual('react-native-ble-plx'),
  BleManager: jest.fn(),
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

afterEach(() => {
  jest.clearAllMocks();
});

describe('Bluetooth', () => {
  function fakeBluetooth({ states = [] } = {}) {
    const subscription = { remove: jest.fn() };
    const device = {
      cancelConnection: jest.fn(async () => device),
      discoverAllServicesAndCharacteristics: jest.fn(async () => device),
      onDisconnected: jest.fn(() => subscription),
      monitorCharacteristicForService: jest.fn(() => subscription),
      notify: (...update) => device.monitorCharacteristicForService.mock.calls[0][2](...update),
    };
    BleManager.mockImplementation(() => ({
      connectToDevice: async () => device,
      onStateChange(listener) {
        Promise.resolve().then(() => states.forEach(state => listener(state)));
        return subscription;
      },
    }));
    jest
      .spyOn(PermissionsAndroid, 'requestMultiple')
      .mockImplementation(async names => Object.fromEntries(names.map(name => [name, 'granted'])));
    return device;
  }
  const listener = { onPacket: jest.fn(), onLost: jest.fn() };

  it('is left alone until it is first needed', () => {
    createMonitors(jest.fn());

    expect(BleManager).not.toHaveBeenCalled();
  });

  it.each([
    ['PoweredOn', 'ready'],
    ['PoweredOff', 'off'],
    ['Unauthorized', 'refused'],
  ])('that settles on %s is %s', async (state, expected) => {
    fakeBluetooth({ states: ['Unknown', state] });

    expect(await createMonitors(jest.fn()).prepare()).toBe(expected);
  });

  it('skips an empty packet', async () => {
    const device = fakeBluetooth();
    await createMonitors(jest.fn()).connect('strap', listener);

    device.notify(null, { value: null });

    expect(listener.onPacket).not.toHaveBeenCalled();
  });

  it('hands on a packet as bytes', async () => {
    const device = fakeBluetooth();
    await createMonitors(jest.fn()).connect('strap', listener);

    device.notify(null, { value: 'AEg=' });

    expect(listener.onPacket.mock.calls).toEqual([[Uint8Array.of(0x00, 0x48)]]);
  });

  it('reports a lost monitor once, though the library reports it twice', async () => {
    const device = fakeBluetooth();
    await createMonitors(jest.fn()).connect('strap', listener);

    device.notify({ errorCode: 201 }, null);
    device.onDisconnected.mock.calls[0][0](null, device);

    expect(listener.onLost).toHaveBeenCalledTimes(1);
  });

  it('lets go of a monitor whose services cannot be read', async () => {
    const device = fakeBluetooth();
    device.discoverAllServicesAndCharacteristics.mockRejectedValue(new Error('Discovery failed'));

    await expect(createMonitors(jest.fn()).connect('strap', listener)).rejects.toThrow(
      'Discovery failed',
    );

    expect(device.cancelConnection).toHaveBeenCalled();
  });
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

  it('is not set if it was cancelled while permission was being asked', async () => {
    const alerts = createAlerts();

    await Promise.all([alerts.schedule(alert), alerts.cancel()]);

    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });
});
