import * as HealthKit from '@kingstinct/react-native-healthkit';
import * as HealthConnect from 'react-native-health-connect';
import { appleHealth } from '../appleHealth';
import { healthConnect } from '../healthConnect';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  CategoryValueSleepAnalysis: {
    inBed: 0,
    asleepUnspecified: 1,
    awake: 2,
    asleepCore: 3,
    asleepDeep: 4,
    asleepREM: 5,
  },
  isHealthDataAvailable: jest.fn(),
  requestAuthorization: jest.fn(),
  queryCategorySamples: jest.fn(),
  queryQuantitySamples: jest.fn(),
}));

jest.mock('react-native-health-connect', () => ({
  ...jest.requireActual('react-native-health-connect'),
  getSdkStatus: jest.fn(),
  initialize: async () => true,
  requestPermission: jest.fn(),
  getGrantedPermissions: jest.fn(),
  readRecords: jest.fn(),
}));

const PERIOD = { start: 0, end: 1000 };
const startsOf = intervals => intervals.map(({ start }) => start);

describe('Apple Health', () => {
  beforeEach(() => {
    HealthKit.isHealthDataAvailable.mockReturnValue(true);
    HealthKit.queryCategorySamples.mockResolvedValue([]);
    HealthKit.queryQuantitySamples.mockResolvedValue([]);
  });

  it('is unavailable on a device without it', async () => {
    HealthKit.isHealthDataAvailable.mockReturnValue(false);

    expect(await appleHealth.requestAccess()).toBe('unavailable');
  });

  it('counts neither time in bed nor time awake as sleep', async () => {
    HealthKit.queryCategorySamples.mockResolvedValue(
      [5, 4, 3, 2, 1, 0].map(value => ({
        value,
        startDate: new Date(value),
        endDate: new Date(value + 1),
      })),
    );

    expect(startsOf((await appleHealth.read(PERIOD)).asleep)).toEqual([5, 4, 3, 1]);
  });

  it('marks variability with its measure and the app that took it', async () => {
    HealthKit.queryQuantitySamples.mockResolvedValue([
      {
        startDate: new Date(5),
        quantity: 61,
        sourceRevision: { source: { bundleIdentifier: 'com.apple.health' } },
      },
    ]);

    expect((await appleHealth.read(PERIOD)).hrv).toEqual([
      { at: 5, value: 61, source: 'sdnn:com.apple.health' },
    ]);
  });
});

describe('Health Connect', () => {
  const span = (start, end) => ({
    startTime: new Date(start).toISOString(),
    endTime: new Date(end).toISOString(),
  });

  /** Only this type is allowed, and reading any other rejects as the real store does. */
  function storeWith(allowedType, ...pages) {
    HealthConnect.getGrantedPermissions.mockResolvedValue([
      { accessType: 'read', recordType: allowedType },
    ]);
    HealthConnect.readRecords.mockImplementation(async (type, { pageToken = '0' }) => {
      if (type !== allowedType) throw new Error('PERMISSION_ERROR');
      const next = Number(pageToken) + 1;
      return { records: pages[pageToken], pageToken: next < pages.length ? String(next) : '' };
    });
  }

  beforeEach(() => {
    HealthConnect.getSdkStatus.mockResolvedValue(3);
  });

  it.each([1, 2])('is unavailable at status %d', async status => {
    HealthConnect.getSdkStatus.mockResolvedValue(status);

    expect(await healthConnect.requestAccess()).toBe('unavailable');
  });

  it('is refused when nothing is granted', async () => {
    HealthConnect.requestPermission.mockResolvedValue([]);

    expect(await healthConnect.requestAccess()).toBe('refused');
  });

  it('counts only the sleeping stages', async () => {
    const stages = [0, 1, 2, 3, 4, 5, 6, 7].map(stage => ({ stage, ...span(stage, stage + 1) }));
    storeWith('SleepSession', [{ ...span(0, 8), stages }]);

    expect(startsOf((await healthConnect.read(PERIOD)).asleep)).toEqual([2, 4, 5, 6]);
  });

  it('counts the whole of a night that has no stages', async () => {
    storeWith('SleepSession', [{ ...span(0, 8), stages: [] }]);

    expect((await healthConnect.read(PERIOD)).asleep).toEqual([{ start: 0, end: 8 }]);
  });

  it('reads page after page until the token is empty', async () => {
    const time = new Date(5).toISOString();
    storeWith('RestingHeartRate', [{ time, beatsPerMinute: 57 }], [{ time, beatsPerMinute: 58 }]);

    expect((await healthConnect.read(PERIOD)).restingHeartRate).toMatchObject([
      { value: 57 },
      { value: 58 },
    ]);
  });
});
