import { mergeSessions } from '@rung/domain';
import { createMemoryStorage } from '@test/fakes/storage';
import format1 from '@test/fixtures/format-1/phone.json';
import { aSessionOf, aTarget, MONDAY } from '@test/support/builders';
import { runUntilKilled } from '@test/support/killing';
import { migrateStorage, NewerFormatError } from '../migrations';
import { createQueuedStore } from '../queuedStore';

const phoneInFormat1 = () => createMemoryStorage(Object.entries(format1));
const contentsOf = store =>
  Object.fromEntries(store.getAllKeys().map(key => [key, store.getString(key)]));
const migrate = store => migrateStorage(createQueuedStore(store, jest.fn()), MONDAY, jest.fn());

it('records the format that it has reached', () => {
  const store = phoneInFormat1();

  migrate(store);

  expect(store.getString('device/formatVersion')).toBe('2');
});

it('drops the replay that format 1 stored', () => {
  const store = phoneInFormat1();

  migrate(store);

  expect(store.getAllKeys().filter(key => /coach\/|staleMonths/.test(key))).toEqual([]);
});

it('keeps the round of a complex that was being timed', () => {
  const timer = { kind: 'round', liftId: 'doorstep', startsAt: MONDAY, endsAt: MONDAY + 45_000 };
  const activity = JSON.stringify({ complexRounds: { doorstep: 1 }, timer });
  const store = createMemoryStorage([['user/ada/activity', activity]]);

  migrate(store);

  expect(JSON.parse(store.getString('user/ada/activity'))).toMatchObject({
    timer: null,
    timedSets: { doorstep: 1 },
    block: { liftId: 'doorstep', sets: 1, workS: 45, startedAt: MONDAY },
  });
});

describe('a change that format 1 had not sent', () => {
  const onServer = aSessionOf(aTarget());
  const [first, second] = onServer.sets;

  function repsAfterSync(sets) {
    const key = `user/ada/session/${onServer.id}`;
    const stored = { row: { ...onServer, sets }, unsyncedIds: [first.id], refusal: null };
    const store = createMemoryStorage([[key, JSON.stringify(stored)]]);
    migrate(store);
    return mergeSessions(onServer, JSON.parse(store.getString(key)).row).sets.map(set => set.reps);
  }

  it('still corrects a set', () => {
    expect(repsAfterSync([{ ...first, reps: 9 }, second])).toEqual([9, 5]);
  });

  it('still removes a set', () => {
    expect(repsAfterSync([second])).toEqual([5]);
  });
});

it('ends the same at whichever write the app is killed', () => {
  const uninterrupted = phoneInFormat1();
  migrate(uninterrupted);

  for (let writes = 0, isDone = false; !isDone; writes += 1) {
    const store = phoneInFormat1();
    isDone = runUntilKilled(store, writes, () => migrate(store));
    migrate(store);

    expect(contentsOf(store)).toEqual(contentsOf(uninterrupted));
  }
});

it('writes nothing to storage that is up to date', () => {
  const store = phoneInFormat1();
  migrate(store);

  expect(runUntilKilled(store, 0, () => migrate(store))).toBe(true);
});

it('refuses storage from a later release', () => {
  const store = createMemoryStorage([['device/formatVersion', '99']]);

  expect(() => migrate(store)).toThrow(NewerFormatError);
});
