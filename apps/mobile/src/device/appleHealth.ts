import {
  CategoryValueSleepAnalysis,
  isHealthDataAvailable,
  queryCategorySamples,
  queryQuantitySamples,
  requestAuthorization,
  type QuantitySample,
} from '@kingstinct/react-native-healthkit';
import type { HealthSample } from '@rung/domain';
import type { HealthSource } from '@/ports/health';

const SLEEP = 'HKCategoryTypeIdentifierSleepAnalysis';
// RMSSD, which Android stores, exists only from iOS 27.
const HRV = 'HKQuantityTypeIdentifierHeartRateVariabilitySDNN';
const RESTING_HEART_RATE = 'HKQuantityTypeIdentifierRestingHeartRate';

const { asleepUnspecified, asleepCore, asleepDeep, asleepREM } = CategoryValueSleepAnalysis;
const ASLEEP = [asleepUnspecified, asleepCore, asleepDeep, asleepREM];
const NO_LIMIT = 0;

type Measurement = Pick<QuantitySample, 'startDate' | 'quantity' | 'sourceRevision'>;

function toSamples(measurements: readonly Measurement[], kind: string): HealthSample[] {
  return measurements.map(({ startDate, quantity, sourceRevision }) => ({
    at: startDate.getTime(),
    value: quantity,
    source: `${kind}:${sourceRevision.source.bundleIdentifier}`,
  }));
}

export const appleHealth: HealthSource = {
  name: 'Apple Health',

  async requestAccess() {
    if (!isHealthDataAvailable()) return 'unavailable';
    await requestAuthorization({ toRead: [SLEEP, HRV, RESTING_HEART_RATE] });
    return 'asked';
  },

  async read({ start, end }) {
    // A query before any request crashes, as it would after a restore to a new phone.
    // Asking again shows nothing once the user has answered.
    if ((await appleHealth.requestAccess()) === 'unavailable') {
      throw new Error('Apple Health is unavailable.');
    }

    const query = {
      limit: NO_LIMIT,
      filter: { date: { startDate: new Date(start), endDate: new Date(end) } },
    };
    const [sleep, hrv, restingHeartRate] = await Promise.all([
      queryCategorySamples(SLEEP, query),
      queryQuantitySamples(HRV, { ...query, unit: 'ms' }),
      queryQuantitySamples(RESTING_HEART_RATE, { ...query, unit: 'count/min' }),
    ]);
    return {
      asleep: sleep
        .filter(({ value }) => ASLEEP.includes(value))
        .map(({ startDate, endDate }) => ({ start: startDate.getTime(), end: endDate.getTime() })),
      hrv: toSamples(hrv, 'sdnn'),
      restingHeartRate: toSamples(restingHeartRate, 'resting'),
    };
  },
};
