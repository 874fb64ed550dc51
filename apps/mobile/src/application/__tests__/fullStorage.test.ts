import { routes } from '@rung/contract';
import { countTo } from '@rung/domain';
import { createMemoryStorage } from '@test/fakes/storage';
import format1 from '@test/fixtures/format-1/phone.json';
import { aCardioLog, aSessionOf, aTarget, MONDAY } from '@test/support/builders';
import { startHeadlessApp } from '@test/support/headlessApp';
import { aPhoneWith } from '@test/support/signedInPhone';
import { StorageFullError } from '@/data/local/queuedStore';
import { invalidateMonth } from '@/data/local/storedReplay';
import { logCardio } from '../cardio/log';

const logARun = phone => logCardio(phone.context(), { kind: 'alone' }, '2027-01-04', aCardioLog());
const historyOn = phone => phone.context().training.getState().history.reportsSince(null);

/** It has one synced session and some runs to send, and must replay them all as it starts. */
async function fullPhone({ runs = 1 } = {}) {
  const phone = await aPhoneWith([aSessionOf(aTarget())]);
  phone.network.turn(false);
  countTo(runs).forEach(() => logARun(phone));
  invalidateMonth(phone.context().storage, '2027-01');
  phone.services.storage.isFull = true;
  await phone.restart();
  return phone;
}

it('starts, and shows the history', async () => {
  expect(historyOn(await fullPhone())).toHaveLength(2);
});

it('starts after an update that it has no room to migrate for', async () => {
  const storage = Object.assign(createMemoryStorage(Object.entries(format1)), { isFull: true });

  const phone = await startHeadlessApp({ api: jest.fn(), storage, now: () => MONDAY });

  expect(phone.app().app.getState().auth.status).toBe('signed_in');
});

it('says that the storage is full', async () => {
  const phone = await fullPhone();

  expect(phone.app().app.getState().notice.message).toMatch('storage is full');
});

it('sends all its unsent work', async () => {
  const phone = await fullPhone({ runs: 60 });
  phone.network.turn(true);

  await phone.sync();

  expect((await phone.callServer(routes.downloadChanges)).sessions).toHaveLength(61);
});

it('refuses new work that it cannot store', async () => {
  const phone = await fullPhone();

  expect(() => logARun(phone)).toThrow(StorageFullError);
});

it('stores new work once there is room again', async () => {
  const phone = await fullPhone();
  phone.services.storage.isFull = false;

  logARun(phone);
  await phone.restart();

  expect(historyOn(phone)).toHaveLength(3);
});
