import { liftName, nextDay, ownLiftIds, planToday, prescribe } from '@rung/domain';
import { aChoice, MONDAY } from '@test/support/builders';
import { importInto, previewOf, strongFile } from '@test/support/imports';
import { aPhoneWith } from '@test/support/signedInPhone';
import { createMemoryStorage } from '@test/fakes/storage';
import { startHeadlessApp } from '@test/support/headlessApp';
import { choose } from '../../choices';
import { deleteSession } from '../../corrections';
import { changeOwnLift } from '../../ownLifts';
import { situationOf } from '../../today';
import { listImports, undoImport } from '../pastImports';
import { storeImport } from '../store';
import { aNewPhone, onboarding, sessionsOn } from './phone';

const CURL = { 'Exercise Name': 'Crush Curl', Notes: 'Elbows in' };
const ROWS = [
  { Date: '2026-09-14 07:10:05', Weight: 24 },
  { Date: '2026-10-14 07:10:05', Weight: 24, Reps: 12 },
  { Date: '2026-11-14 07:10:05', ...CURL },
];
const FILE = strongFile(...ROWS);
const LATER = { Date: '2026-12-14 07:10:05' };

async function aPhoneThatImported() {
  const phone = await aNewPhone();
  const { importId, names } = await importInto(phone, FILE);
  return { phone, curlId: names[1].destination, undo: () => undoImport(phone.context(), importId) };
}

it('a preview stores nothing', async () => {
  const phone = await aNewPhone();
  const set = jest.spyOn(phone.services.storage, 'set');

  await previewOf(phone, FILE);

  expect(set).not.toHaveBeenCalled();
});

it('each month is replayed once', async () => {
  const phone = await aNewPhone();
  const set = jest.spyOn(phone.services.storage, 'set');

  await importInto(phone, FILE);

  expect(set.mock.calls.filter(([key]) => key.endsWith('checkpoint/2026-09'))).toHaveLength(1);
});

it('a set with no effort counts as a best', async () => {
  const { phone } = await aPhoneThatImported();

  expect(phone.state().coach.records['two-hand-swing'].best).toEqual({
    amount: 12,
    loadKg: 24,
    date: '2026-10-14',
  });
});

it('the next session is prescribed as it was before', async () => {
  const phone = await aNewPhone();
  const nextTargets = () => prescribe(phone.state().coach, nextDay(phone.state().coach));
  const before = nextTargets();

  await importInto(
    phone,
    strongFile({ Date: '2027-01-02 09:00:00', 'Exercise Name': 'Goblet Squat', Reps: 20, RPE: 5 }),
  );

  expect(nextTargets()).toEqual(before);
});

it('a history that ended months ago does not make the first session a comeback', async () => {
  const state = (await aPhoneThatImported()).phone.state();

  expect(planToday(state.coach, situationOf(state)).advice).toBe('training_day');
});

it('a lift’s latest note shows again next time', async () => {
  const phone = await aNewPhone();

  await importInto(phone, strongFile({ ...LATER, Notes: 'Use chalk' }, { Notes: 'Hinge' }));

  expect(phone.state().coach.liftNotes).toEqual({ 'two-hand-swing': 'Use chalk' });
});

it('a note that the user wrote in Rung stays', async () => {
  const note = aChoice('note_lift', { liftId: 'two-hand-swing', note: 'Mine' });
  const phone = await aPhoneWith([...onboarding(), note]);

  await importInto(phone, strongFile({ Notes: 'Hinge' }));

  expect(phone.state().coach.liftNotes).toEqual({ 'two-hand-swing': 'Mine' });
});

describe('a starting bell', () => {
  const twice = row => [row, row];

  it.each([
    [
      'is the heaviest that was done well twice',
      [{}, ...twice({ Weight: 24 }), { Weight: 42 }],
      [24],
    ],
    ['does not come from sets at the limit', twice({ RPE: 9.5 }), []],
    ['does not come from a few reps', twice({ Reps: 3 }), []],
    ['does not come from over a year ago', twice({ Date: '2025-12-01 07:00:00' }), []],
  ])('%s', async (_idea, rows, loadsKg) => {
    const { bells } = await previewOf(await aNewPhone(), strongFile(...rows));

    expect(bells.map(({ loadKg }) => loadKg)).toEqual(loadsKg);
  });

  it('is not suggested over one that the user has named', async () => {
    const phone = await aNewPhone({ knownBellsKg: { swing: 16 } });

    expect((await previewOf(phone, FILE)).bells).toEqual([]);
  });
});

describe('importing again', () => {
  it.each([
    ['the same file', FILE],
    ['the file without its seconds', FILE.replaceAll(':10:05', ':10')],
    ['the file without its times', FILE.replaceAll(' 07:10:05', '')],
    ['the file with its workouts renamed', FILE.replaceAll('Morning', 'Dawn')],
  ])('%s adds nothing', async (_idea, text) => {
    const { phone } = await aPhoneThatImported();

    await importInto(phone, text);

    expect(sessionsOn(phone)).toHaveLength(3);
  });

  it('a later export brings only its new workouts', async () => {
    const { phone } = await aPhoneThatImported();

    expect(await previewOf(phone, strongFile(...ROWS, LATER))).toMatchObject({
      alreadyThere: 3,
      sessions: [{ date: '2026-12-14' }],
    });
  });

  it('finds a lift that the user has renamed', async () => {
    const { phone, curlId } = await aPhoneThatImported();
    changeOwnLift(phone.context(), curlId, { name: 'Arms' });

    const { names } = await previewOf(phone, strongFile({ ...LATER, ...CURL }));

    expect(names).toMatchObject([{ destination: curlId, newLiftName: undefined }]);
  });

  it('brings back a session that was deleted', async () => {
    const { phone } = await aPhoneThatImported();
    deleteSession(phone.context(), sessionsOn(phone)[0].id);

    expect((await previewOf(phone, FILE)).sessions).toMatchObject([{ date: '2026-09-14' }]);
  });
});

describe('undoing it', () => {
  it('deletes its sessions and no others', async () => {
    const { phone, undo } = await aPhoneThatImported();
    await importInto(phone, strongFile(LATER));

    await undo();

    expect(sessionsOn(phone)).toMatchObject([{ date: '2026-12-14' }]);
  });

  it.each([
    ['bests', coach => Object.keys(coach.records)],
    ['lifts', ownLiftIds],
    ['notes', coach => Object.values(coach.liftNotes).filter(Boolean)],
    ['starting bells', coach => Object.keys(coach.profile.knownBellsKg)],
  ])('takes back its %s', async (_what, read) => {
    const { phone, undo } = await aPhoneThatImported();
    expect(read(phone.state().coach)).not.toEqual([]);

    await undo();

    expect(read(phone.state().coach)).toEqual([]);
  });

  it('keeps a lift that other sessions have', async () => {
    const { phone, undo } = await aPhoneThatImported();
    await importInto(phone, strongFile({ ...LATER, ...CURL }));

    await undo();

    const { coach } = phone.state();
    expect(ownLiftIds(coach).map(liftId => liftName(coach, liftId))).toEqual(['Crush Curl']);
  });

  it('removes a lift with the last import that has it', async () => {
    const { phone, undo } = await aPhoneThatImported();
    const later = await importInto(phone, strongFile({ ...LATER, ...CURL }));

    await undo();
    await undoImport(phone.context(), later.importId);

    expect(ownLiftIds(phone.state().coach)).toEqual([]);
  });

  it('keeps a note that the user has changed since', async () => {
    const { phone, curlId, undo } = await aPhoneThatImported();
    choose(phone.context(), { kind: 'note_lift', liftId: curlId, note: 'Mine' });

    await undo();

    expect(phone.state().coach.liftNotes[curlId]).toBe('Mine');
  });
});

describe('an import that is cut short', () => {
  it('by Stop is listed with the sessions that it has', async () => {
    const phone = await aNewPhone();
    const stop = new AbortController();

    await storeImport(phone.context(), await previewOf(phone, FILE), {
      signal: stop.signal,
      onProgress: () => stop.abort(),
    });

    expect(listImports(phone.context())).toMatchObject([{ sessionCount: 3, sessionsLeft: 1 }]);
  });

  it('by signing out writes no more', async () => {
    const phone = await aNewPhone();
    const context = phone.context();

    await storeImport(context, await previewOf(phone, FILE), {
      onProgress: () => context.signedIn.setState(null, true),
    });

    expect(context.storage.keysUnder('session')).toHaveLength(1);
  });

  it('by a kill at any write is made whole by the same file', async () => {
    const phone = await aNewPhone();
    const { storage } = phone.services;
    const plan = await previewOf(phone, FILE);
    const atEachWrite = [];
    const { set } = storage;
    phone.network.turn(false);
    storage.set = (...write) => {
      atEachWrite.push(storage.getAllKeys().map(key => [key, storage.getString(key)]));
      set(...write);
    };
    await storeImport(phone.context(), plan);

    const outcomes = new Set();
    for (const stored of atEachWrite) {
      const restarted = await startHeadlessApp({
        api: () => new Promise(() => undefined),
        storage: createMemoryStorage(stored),
        now: () => MONDAY,
      });
      await importInto(restarted, FILE);
      const { coach, history } = restarted.context().training.getState();
      const lifts = history.reportsSince(null).flatMap(report => report.lifts);
      outcomes.add(lifts.map(({ liftId }) => liftName(coach, liftId)).join(', '));
    }

    expect([...outcomes]).toEqual(['Two-hand swing, Two-hand swing, Crush Curl']);
  });
});
