import { simulateHistory } from '@dev/samples/histories';
import {
  INITIAL_COACH_STATE,
  isChoice,
  isSession,
  replay,
  RULES_VERSION,
  withLogs,
} from '@rung/domain';
import { createMemoryStorage } from '@test/fakes/storage';
import { anId, aProfile, aSessionOf, aTarget, MONDAY } from '@test/support/builders';
import { storedEntries } from '@test/support/headlessApp';
import { runUntilKilled } from '@test/support/killing';
import { openHistory } from '../history';
import { createQueuedStore } from '../queuedStore';
import {
  saveChoice,
  saveDeletion,
  saveDownloadedChoice,
  saveDownloadedSession,
  saveEditedSession,
} from '../rows';
import { checkpointPastMonths, updateReplay } from '../storedReplay';
import { createTypedStorage } from '../typedStorage';

const { entries } = simulateHistory({
  seed: 'storage',
  answers: aProfile(),
  from: '2026-10-05',
  until: '2027-01-15',
});
const sessions = entries.filter(isSession);
const everyFourthSession = sessions.filter((_session, index) => index % 4 === 0);

function openStorage(store = createMemoryStorage()) {
  return {
    store,
    storage: createTypedStorage(createQueuedStore(store, jest.fn()), 'ada/', error => {
      throw error;
    }),
  };
}

function storedHistory(history = entries) {
  const { store, storage } = openStorage();
  history.filter(isChoice).forEach(choice => saveDownloadedChoice(storage, choice));
  history.filter(isSession).forEach(session => saveDownloadedSession(storage, session));
  updateReplay(storage);
  return { store, storage };
}

function historyAddedOneByOne() {
  const { store, storage } = storedHistory([]);
  for (const entry of entries) {
    if (isChoice(entry)) saveChoice(storage, entry);
    else saveEditedSession(storage, entry, MONDAY);
  }
  return { store, storage };
}

const replayIn = storage => ({
  coach: updateReplay(storage),
  reports: openHistory(storage).reportsSince(null),
});

function keysReadBy(store, work) {
  const read = jest.spyOn(store, 'getString');
  work();
  return [...new Set(read.mock.calls.flat())];
}

function keysWrittenBy(store, work) {
  const write = jest.spyOn(store, 'set');
  work();
  return write.mock.calls.map(([key]) => key);
}

const monthsReplayedBy = (store, work) =>
  keysReadBy(store, work)
    .filter(key => key.includes('entries/'))
    .map(key => key.slice(-7));

it('gives what one replay of everything gives', () => {
  expect(replayIn(storedHistory().storage)).toEqual(replay(INITIAL_COACH_STATE, entries));
});

it('gives the same when the entries are added one by one', () => {
  const { storage } = historyAddedOneByOne();

  expect(replayIn(storage)).toEqual(replay(INITIAL_COACH_STATE, entries));
});

it('gives the same after a restart', () => {
  const { storage } = openStorage(historyAddedOneByOne().store);

  expect(replayIn(storage)).toEqual(replay(INITIAL_COACH_STATE, entries));
});

it('replays no past month for a correction, once those have their checkpoints', () => {
  const { store, storage } = historyAddedOneByOne();
  checkpointPastMonths(storage);
  saveDeletion(storage, sessions.at(-1).id);

  expect(monthsReplayedBy(store, () => updateReplay(storage))).toEqual(['2027-01']);
});

it('reads one checkpoint for a whole year that has not changed', () => {
  const { store, storage } = storedHistory();
  saveDeletion(storage, sessions.at(-1).id);

  const keys = keysReadBy(store, () => updateReplay(storage));

  expect(keys.filter(key => key.includes('/2026'))).toEqual(['ada/checkpoint/2026']);
});

it('writes only its own report and its own lifts when a session is finished', () => {
  const { store, storage } = storedHistory();
  const session = aSessionOf(aTarget(), {}, { at: Date.UTC(2027, 0, 20) });

  const keys = keysWrittenBy(store, () => saveEditedSession(storage, session, MONDAY));

  expect(keys.filter(key => /report|lift|library/.test(key))).toEqual([
    `ada/report/${session.id}`,
    'ada/lift/goblet-squat',
  ]);
});

it('judges no other session again when one gets a note', () => {
  const { store, storage } = storedHistory();
  saveEditedSession(storage, { ...sessions[0], note: 'Hot garage' }, MONDAY);

  const keys = keysWrittenBy(store, () => updateReplay(storage));

  expect(keys.filter(key => key.includes('report'))).toEqual([`ada/report/${sessions[0].id}`]);
});

it('backs the next session off when a correction makes it the second in a row at the limit', () => {
  const single = aTarget({ rounds: 1 });
  const first = aSessionOf(single, { effort: 7 }, { at: MONDAY });
  const second = aSessionOf(single, { effort: 10 }, { at: MONDAY + 1 });
  const { storage } = storedHistory([first, second]);

  saveEditedSession(storage, { ...first, sets: [{ ...first.sets[0], effort: 10 }] }, MONDAY);

  expect(replayIn(storage).reports.map(({ decision }) => decision)).toEqual(['hold', 'back_off']);
});

it('keeps nothing of a lift whose only session is deleted', () => {
  const session = aSessionOf(aTarget());
  const { store, storage } = storedHistory([session]);
  saveDeletion(storage, session.id);

  updateReplay(storage);

  expect(store.getAllKeys().filter(key => /report|lift/.test(key))).toEqual([]);
});

it('reads one value when nothing has changed', () => {
  const { store, storage } = storedHistory();

  expect(keysReadBy(store, () => updateReplay(storage))).toEqual(['ada/coachState']);
});

it('reads no other session when one is finished', () => {
  const { store, storage } = storedHistory();
  const session = aSessionOf(aTarget(), {}, { at: Date.UTC(2027, 0, 20) });

  const keys = keysReadBy(store, () => {
    saveEditedSession(storage, session, MONDAY);
    updateReplay(storage);
  });

  expect(keys.filter(key => key.includes('session/'))).toEqual([`ada/session/${session.id}`]);
});

it.each(everyFourthSession)('forgets the deleted session of $date', session => {
  const { storage } = storedHistory();

  saveDeletion(storage, session.id);

  expect(replayIn(storage)).toEqual(
    replay(
      INITIAL_COACH_STATE,
      entries.filter(entry => entry !== session),
    ),
  );
});

it('does not replay up to today when a correction makes an all-time best', () => {
  const { store, storage } = storedHistory();
  const [first] = sessions;
  saveDownloadedSession(
    storage,
    withLogs(first, { sets: [{ ...first.sets[0], id: anId(), round: 9, loadKg: 100 }] }),
  );

  expect(monthsReplayedBy(store, () => updateReplay(storage))).not.toContain('2027-01');
});

it('replays one month when the corrected lift was never trained again', () => {
  const snatches = aSessionOf(
    aTarget({ liftId: 'snatch' }),
    {},
    { at: Date.UTC(2026, 9, 20), date: '2026-10-20' },
  );
  const { store, storage } = storedHistory([...entries, snatches]);
  saveDeletion(storage, snatches.id);

  expect(monthsReplayedBy(store, () => updateReplay(storage))).toEqual(['2026-10']);
});

it('is rebuilt whole when it was stored under other rules', () => {
  const { storage } = openStorage(storedHistory().store);
  const outdated = { rulesVersion: RULES_VERSION - 1 };
  for (const key of ['coachState', ...storage.keysUnder('checkpoint')]) {
    storage.set(key, { ...storage.get(key), ...outdated });
  }
  for (const key of storage.keysUnder('report')) {
    storage.set(key, { ...storage.get(key), ...outdated, report: {} });
  }

  expect(replayIn(storage)).toEqual(replay(INITIAL_COACH_STATE, entries));
});

it.each([
  ['a correction', withLogs(sessions[0], { removedLogIds: [sessions[0].sets[0].id] })],
  ['a finish', aSessionOf(aTarget(), {}, { at: Date.UTC(2027, 0, 20) })],
])('agrees with the stored sessions at whichever write of %s the app is killed', (_name, saved) => {
  const history = [...entries.filter(isChoice), ...everyFourthSession];

  for (let writes = 0, isDone = false; !isDone; writes += 1) {
    const { store, storage } = storedHistory(history);
    isDone = runUntilKilled(store, writes, () => {
      saveEditedSession(storage, saved, MONDAY);
      updateReplay(storage);
    });

    const restarted = openStorage(store).storage;
    expect(replayIn(restarted)).toEqual(replay(INITIAL_COACH_STATE, storedEntries(restarted)));
  }
});
