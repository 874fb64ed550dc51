import type { HealthSample, HealthSamples } from '@rung/domain';
import type { HealthAccess, HealthSource } from '@/ports/health';

export type FakeHealth = HealthSource & {
  samples: HealthSamples;
  /** What the user will say when asked. */
  answer: HealthAccess;
  isLocked: boolean;
};

export function createFakeHealth(): FakeHealth {
  const health: FakeHealth = {
    name: 'Apple Health',
    samples: { asleep: [], hrv: [], restingHeartRate: [] },
    answer: 'asked',
    isLocked: false,
    requestAccess: () => Promise.resolve(health.answer),
    read({ start, end }) {
      if (health.isLocked) {
        return Promise.reject(new Error('Protected health data is inaccessible'));
      }
      const { asleep, hrv, restingHeartRate } = health.samples;
      const isInPeriod = ({ at }: HealthSample): boolean => at >= start && at <= end;
      return Promise.resolve({
        asleep: asleep.filter(interval => interval.end >= start && interval.start <= end),
        hrv: hrv.filter(isInPeriod),
        restingHeartRate: restingHeartRate.filter(isInPeriod),
      });
    },
  };
  return health;
}
