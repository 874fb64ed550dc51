import { connectInProcess } from '@dev/api/inProcess';
import { createStandIn } from '@dev/api/standIn';
import { TEST_PASSWORD } from '@dev/samples/logins';
import { MONDAY } from '@test/support/builders';
import { startHeadlessApp } from '@test/support/headlessApp';
import { signUp } from '../account/signIn';
import {
  clearReading,
  connectHealth,
  importHealth,
  saveRestingHeartRate,
  saveSleep,
} from '../readiness';

const HOUR = 3_600_000;
const LAST_NIGHT = { start: MONDAY - 10 * HOUR, end: MONDAY - 2 * HOUR };
const NIGHT_BEFORE = { start: MONDAY - 34 * HOUR, end: MONDAY - 26 * HOUR };

async function phoneThatHasRead(samples) {
  const api = connectInProcess(createStandIn(jest.fn()));
  const phone = await startHeadlessApp({ api, now: () => MONDAY });
  await signUp(phone.app(), { email: 'ada@example.com', password: TEST_PASSWORD });
  Object.assign(phone.health.samples, samples);
  await connectHealth(phone.context());
  return { ...phone, readiness: () => phone.context().training.getState().readiness };
}

it('gives variability a baseline when a ring and a watch take turns to measure last', async () => {
  const phone = await phoneThatHasRead({
    hrv: [
      { at: MONDAY - 26 * HOUR, value: 30, source: 'ring' },
      { at: MONDAY - 25 * HOUR, value: 60, source: 'watch' },
      { at: MONDAY - 2 * HOUR, value: 66, source: 'watch' },
      { at: MONDAY - HOUR, value: 33, source: 'ring' },
    ],
  });

  expect(phone.readiness().score).toBe(52);
});

it('goes back to the tracked night when typed sleep is cleared', async () => {
  const phone = await phoneThatHasRead({ asleep: [LAST_NIGHT] });
  saveSleep(phone.context(), 3);

  clearReading(phone.context(), 'sleep');

  expect(phone.readiness().sleep.value).toBe(8);
});

it('has no resting pulse once the seated one is cleared', async () => {
  const phone = await phoneThatHasRead({});
  saveRestingHeartRate(phone.context(), 86);

  clearReading(phone.context(), 'restingHeartRate');

  expect(phone.readiness().restingHeartRate).toBeNull();
});

it('drops a night that was deleted from a health store that still answers', async () => {
  const phone = await phoneThatHasRead({ asleep: [NIGHT_BEFORE, LAST_NIGHT] });
  phone.health.samples.asleep = [NIGHT_BEFORE];

  await importHealth(phone.context());

  expect(phone.readiness().sleep).toBeNull();
});

it('keeps the night when the health store gives nothing at all', async () => {
  const phone = await phoneThatHasRead({ asleep: [NIGHT_BEFORE, LAST_NIGHT] });
  phone.health.samples.asleep = [];

  await importHealth(phone.context());

  expect(phone.readiness().sleep.value).toBe(8);
});
