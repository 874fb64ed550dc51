import { countTo, liftName, ownLiftIds } from '@rung/domain';
import {
  aCardioLog,
  aChoice,
  aSession,
  aSessionOf,
  aTarget,
  ranges,
  setsFor,
} from '@test/support/builders';
import { importInto, previewOf } from '@test/support/imports';
import { anOwnLift } from '@test/support/ownLifts';
import { aPair, aRoutine, saved } from '@test/support/routines';
import { aPhoneWith } from '@test/support/signedInPhone';
import { readFileSync } from 'node:fs';
import { outboxOf } from '@/data/local/syncState';
import { exportHistory } from '../../account/exportHistory';
import { scheduleRoutines } from '../../routines/manage';
import { listImports, undoImport } from '../pastImports';
import { aNewPhone, onboarding, sessionsOn } from './phone';

const lift = anOwnLift('=Z press');
const HISTORY = [
  ...onboarding(),
  lift,
  aChoice('note_lift', { liftId: lift.liftId, note: 'Sit tall' }),
  aSession({
    note: '=1+1\nFelt good',
    sets: [
      ...setsFor(aTarget({ liftId: lift.liftId }), { reps: [5, 4], effort: [null, 'unrated'] }),
      ...setsFor(aTarget({ liftId: 'doorstep', rounds: 1 })),
      ...setsFor(aTarget({ liftId: 'plank', loadKg: 0 }), { reps: [30] }),
    ],
    cardio: [aCardioLog({ distanceM: 5000, averageHeartRate: 150 })],
  }),
];

async function exportFrom(phone, format) {
  await exportHistory(phone.context(), format);
  return phone.output.sharedFiles.at(-1).text;
}

describe.each(['csv', 'json'])('Rung’s own %s export', format => {
  let owner, text, other;
  beforeAll(async () => {
    owner = await aPhoneWith(HISTORY);
    text = await exportFrom(owner, format);
    other = await aNewPhone();
    await importInto(other, text);
  });

  it('brings each set to another account as it was logged', () => {
    expect(sessionsOn(other)[0].sets).toMatchObject([
      { liftId: lift.liftId, side: 'left', reps: 5, loadKg: 12, effort: null },
      { liftId: lift.liftId, side: 'right', reps: 4, effort: 'unrated' },
      { liftId: 'doorstep', exerciseId: 'deadlift', round: 1, effort: 7 },
      { liftId: 'doorstep', exerciseId: 'two-hand-row' },
      { liftId: 'doorstep', exerciseId: 'goblet-squat' },
      { liftId: 'plank', reps: 0, seconds: 30 },
    ]);
  });

  it('brings the cardio', () => {
    expect(sessionsOn(other)[0].cardio).toMatchObject([
      { modality: 'run', durationS: 1800, distanceM: 5000, averageHeartRate: 150 },
    ]);
  });

  it('brings the note as it was written', () => {
    expect(sessionsOn(other)[0].note).toBe('=1+1\nFelt good');
  });

  it('brings an own lift under its name', () => {
    expect(liftName(other.state().coach, lift.liftId)).toBe('=Z press');
  });

  it('adds nothing to the account that it came from', async () => {
    expect((await previewOf(owner, text)).sessions).toEqual([]);
  });

  it('adds nothing after the other format', async () => {
    const otherFormat = await exportFrom(owner, format === 'csv' ? 'json' : 'csv');

    expect((await previewOf(other, otherFormat)).sessions).toEqual([]);
  });
});

it.each([
  ['a lift’s name', `"'=Z press"`],
  ['a note of two lines', `"'=1+1\nFelt good"`],
])('the CSV keeps %s from running as a formula', async (_what, cell) => {
  expect(await exportFrom(await aPhoneWith(HISTORY), 'csv')).toContain(cell);
});

it('the JSON brings the notes on lifts', async () => {
  const text = await exportFrom(await aPhoneWith(HISTORY), 'json');

  expect((await previewOf(await aNewPhone(), text)).liftNotes).toEqual({
    [lift.liftId]: 'Sit tall',
  });
});

it.each(['csv', 'json'])(
  'a timed test in the %s is a timed record, and no best set',
  async format => {
    const fiveMinutes = { ...ranges(), format: { kind: 'max_reps', seconds: 300 } };
    const test = aTarget({ liftId: 'snatch', ranges: fiveMinutes, skipsLadder: true });
    const owner = await aPhoneWith([...onboarding(), aSessionOf(test, { reps: [50, 48] })]);
    const other = await aNewPhone();

    await importInto(other, await exportFrom(owner, format));

    expect(other.state().coach.records.snatch).toMatchObject({
      best: { amount: 0 },
      timedBests: [{ loadKg: 12, seconds: 300, reps: 98 }],
    });
  },
);

describe('a routine in the JSON, with a lift that was never trained', () => {
  const routine = aRoutine('Morning', ...aPair(lift.liftId, 'goblet-squat'));
  let text;
  beforeAll(async () => {
    text = await exportFrom(await aPhoneWith([...onboarding(), lift, ...saved(routine)]), 'json');
  });

  async function importedWith(...entries) {
    const phone = await aPhoneWith([...onboarding(), ...entries]);
    await importInto(phone, text);
    return phone;
  }

  async function undoOn(phone) {
    const [{ id }] = listImports(phone.context());
    await undoImport(phone.context(), id);
    return phone.state().coach;
  }

  it('comes in as it was written', async () => {
    expect((await importedWith()).state().coach.routines).toEqual([routine]);
  });

  it('brings that lift under its name', async () => {
    expect(liftName((await importedWith()).state().coach, lift.liftId)).toBe('=Z press');
  });

  it('uses the lift that the user has under that name', async () => {
    const mine = anOwnLift('=z press');

    const [{ lifts }] = (await importedWith(mine)).state().coach.routines;

    expect(lifts).toEqual(aPair(mine.liftId, 'goblet-squat'));
  });

  it('is all taken by the server', async () => {
    const phone = await importedWith();

    await phone.sync();

    expect(outboxOf(phone.context().storage)).toEqual([]);
  });

  it('does not come in twice', async () => {
    expect((await previewOf(await importedWith(), text)).routines).toEqual([]);
  });

  it('is listed as left out when the user has 30', async () => {
    const thirty = countTo(30).map(number => aRoutine(`Number ${number}`, 'halo'));
    const phone = await aPhoneWith([...onboarding(), ...saved(...thirty)]);

    expect((await previewOf(phone, text)).leftOut).toMatchObject([{ name: 'Morning' }]);
  });

  it('goes with an undo', async () => {
    expect((await undoOn(await importedWith())).routines).toEqual([]);
  });

  it('takes its lift with it in an undo', async () => {
    expect(ownLiftIds(await undoOn(await importedWith()))).toEqual([]);
  });

  it('outlasts an undo once it is on the training days', async () => {
    const phone = await aNewPhone();
    const { importId } = await importInto(phone, text);
    scheduleRoutines(phone.context(), [routine.id]);

    await undoImport(phone.context(), importId);

    expect(phone.state().coach.routines).toEqual([routine]);
  });
});

it('a damaged session of the JSON is left out, and the rest is imported', async () => {
  const text = await exportFrom(await aPhoneWith(HISTORY), 'json');

  const plan = await previewOf(
    await aNewPhone(),
    text.replace('"sessions":[', '"sessions":[null,'),
  );

  expect(plan).toMatchObject({ sessions: [{}], leftOut: [{ name: 'Session 1' }] });
});

describe('an export of the first release', () => {
  it('as JSON brings every set', async () => {
    const text = readFileSync('test/fixtures/format-1/phone-export.json', 'utf8');
    const setsIn = ({ sessions }) =>
      sessions
        .flatMap(({ sets }) => sets.map(set => `${set.liftId} ${set.reps} × ${set.loadKg}`))
        .sort();

    expect(setsIn(await previewOf(await aNewPhone(), text))).toEqual(setsIn(JSON.parse(text)));
  });

  it('as CSV finds its lifts by their names', async () => {
    const text = `date,session_id,kind,name,complex,round,side,reps,seconds,load_kg,effort,method,distance_m,average_bpm
2026-11-23,2a29b0bd-133d-44ed-9da5-877cb746e607,set,Clean,Staircase,1,left,3,,32,7,complex,,
2026-11-23,2a29b0bd-133d-44ed-9da5-877cb746e607,set,Suitcase carry,,1,right,0,20,12,6,manual,,
2026-11-23,2a29b0bd-133d-44ed-9da5-877cb746e607,cardio,row,,,,,600,,5,,2000,
`;

    expect((await previewOf(await aNewPhone(), text)).sessions).toMatchObject([
      {
        sets: [
          { liftId: 'staircase', exerciseId: 'clean', side: 'left' },
          { liftId: 'suitcase-carry', seconds: 20 },
        ],
        cardio: [{ modality: 'row', distanceM: 2000 }],
      },
    ]);
  });
});
