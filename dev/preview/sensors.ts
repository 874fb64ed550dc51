import { addDays, BASELINE_DAYS, datesFrom, instantAt, localDateOf } from '@rung/domain';
import type { FakePhone } from '@test/fakes/phone';

const HOUR_MS = 3_600_000;

/** Gives the preview a baseline of nights in its health store, and a strap with a wandering pulse. */
export function feedSampleReadings({ health, strap }: FakePhone): void {
  const today = localDateOf(Date.now());
  datesFrom(addDays(today, -BASELINE_DAYS), today).forEach((date, index) => {
    const midnight = instantAt(date, 0);
    const recovery = Math.sin(index);
    health.samples.asleep.push({
      start: midnight - HOUR_MS,
      end: midnight + (6.3 + recovery * 0.7) * HOUR_MS,
    });
    health.samples.hrv.push({ at: midnight, value: 60 + recovery * 8, source: 'watch' });
    health.samples.restingHeartRate.push({
      at: midnight,
      value: 58 - recovery * 3,
      source: 'watch',
    });
  });

  setInterval(() => strap.beat(Math.round(135 + 22 * Math.sin(Date.now() / 20_000))), 1000);
}
