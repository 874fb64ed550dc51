import type { HealthSamples, Interval } from '@rung/domain';

/** Apple Health never says whether reading was allowed, so "asked" is the most that is known. */
export type HealthAccess = 'asked' | 'refused' | 'unavailable';

export type HealthSource = {
  /** What the phone calls its health store. */
  name: string;
  requestAccess: () => Promise<HealthAccess>;
  /** What was not allowed comes back empty. Rejects if the store cannot be read just now. */
  read: (period: Interval) => Promise<HealthSamples>;
};
