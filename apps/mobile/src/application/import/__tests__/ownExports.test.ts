import { liftName } from '@rung/domain';
import { aCardioLog, aChoice, aSession, aTarget, setsFor } from '@test/support/builders';
import { importInto, previewOf } from '@test/support/imports';
import { anOwnLift } from '@test/support/ownLifts';
import { aPhoneWith } from '@test/support/signedInPhone';
import { readFileSync } from 'node:fs';
import { exportHistory } from '../../account/exportHistory';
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
