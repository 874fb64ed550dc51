import { PermissionsAndroid } from 'react-native';
import { BleManager, ScanMode } from 'react-native-ble-plx';
import { connectMonitor } from '@/application/cardio/connectMonitor';
import { createMonitors } from '../bluetoothMonitors';
import { systemClock } from '../clock';
import { createFakeBleManager } from './fakeBleManager';

jest.mock('react-native-ble-plx', () => ({
  ...jest.requireActual('react-native-ble-plx'),
  BleManager: jest.fn(),
}));

const AT_72_BPM = 'AEg=';

let manager;
let strap;
const onChange = jest.fn();
const connection = () => onChange.mock.lastCall[0];

beforeEach(() => {
  jest.clearAllMocks();
  ({ manager, strap } = createFakeBleManager());
  BleManager.mockImplementation(() => manager);
  jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockImplementation(async names => Object.fromEntries(names.map(name => [name, 'granted'])));
});

/** Lets the app respond to each event while no timer fires, as on Android with the screen off. */
async function withScreenOff(...events) {
  for (const event of events) {
    event();
    await jest.advanceTimersByTimeAsync(0);
  }
}

async function connect() {
  const services = {
    monitors: createMonitors(jest.fn()),
    clock: systemClock,
    reportError: jest.fn(),
  };
  const stop = connectMonitor(services, 'strap', onChange);
  await jest.advanceTimersByTimeAsync(0);
  return stop;
}

describe('Bluetooth', () => {
  it('is left alone until it is first needed', () => {
    createMonitors(jest.fn());

    expect(BleManager).not.toHaveBeenCalled();
  });

  it.each([
    ['PoweredOn', 'ready'],
    ['PoweredOff', 'off'],
    ['Unauthorized', 'refused'],
  ])('that settles on %s is %s', async (state, expected) => {
    strap.states = ['Unknown', state];

    expect(await createMonitors(jest.fn()).prepare()).toBe(expected);
  });

  it('scans without pauses', () => {
    createMonitors(jest.fn()).scan(jest.fn(), jest.fn());

    expect(manager.startDeviceScan.mock.lastCall[1]).toEqual({ scanMode: ScanMode.LowLatency });
  });
});

describe('a strap', () => {
  const beat = () => strap.send(AT_72_BPM);

  it('keeps its reading through an empty packet', async () => {
    await connect();

    await withScreenOff(beat, () => strap.send(null));

    expect(connection()).toEqual({ status: 'live', bpm: 72 });
  });

  it('comes back after a long time out of range, with the screen off', async () => {
    await connect();

    await withScreenOff(
      strap.leaveRange,
      ...Array(10).fill(strap.stayAway),
      strap.enterRange,
      beat,
    );

    expect(connection()).toEqual({ status: 'live', bpm: 72 });
  });

  it('is found when it is put on after the first attempt has timed out', async () => {
    strap.isInRange = false;
    await connect();

    await withScreenOff(strap.stayAway, strap.enterRange, beat);

    expect(connection()).toEqual({ status: 'live', bpm: 72 });
  });

  it('is reconnected once for a loss that the library reports twice', async () => {
    await connect();

    await withScreenOff(strap.leaveRange);

    expect(strap.attempts).toBe(2);
  });

  it('is let go of and tried again when its services cannot be read', async () => {
    strap.failingDiscoveries = 1;
    await connect();

    await withScreenOff(beat);

    expect(connection()).toEqual({ status: 'live', bpm: 72 });
  });

  it('that keeps failing at once is not tried without a pause for ever', async () => {
    strap.failingDiscoveries = 100;

    await connect();

    expect(strap.attempts).toBe(4);
  });

  it('is no longer waited for once the recording has stopped', async () => {
    const stop = await connect();

    await withScreenOff(strap.leaveRange, stop, strap.enterRange);

    expect(strap.isConnected).toBe(false);
  });
});
