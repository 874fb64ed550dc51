import { addDays, datesFrom, instantAt, localDateOf } from '@rung/domain';
import type { FakePhone } from '@test/fakes/phone';

/** Gives the preview two weeks of nights in its health store, and a strap with a wandering pulse. */
export function wearSensors({ health, strap }: FakePhone): void {
  const today = localDateOf(Date.now());
  datesFrom(addDays(today, -14), today).forEach((date, index) => {
    const midnight = instantAt(date, 0);
    const swing = Math.sin(index);
    health.samples.asleep.push({
      start: midnight - 3_600_000,
      end: midnight + (6.3 + swing * 0.7) * 3_600_000,
    });
    health.samples.hrv.push({ at: midnight, value: 60 + swing * 8, source: 'watch' });
    health.samples.restingHeartRate.push({ at: midnight, value: 58 - swing * 3, source: 'watch' });
  });

  setInterval(() => strap.beat(Math.round(135 + 22 * Math.sin(Date.now() / 20_000))), 1000);
}
