import { isKnownSession } from '@rung/contract';
import { durationOf } from '@rung/domain';
import { fileWith } from '@test/fakes/files';
import { previewOf, strongFile } from '@test/support/imports';
import { describeFault } from '../describeFault';
import { readImportFile } from '../read';
import { aNewPhone } from './phone';

const STRONG_WITH_UNITS = `Date;Workout Name;Exercise Name;Set Order;Weight;Weight Unit;Reps;RPE;Distance;Distance Unit;Seconds;Notes;Workout Notes;Workout Duration
2026-09-01 06:00:00;"Away";"Kettlebell Swing";1;20;kg;10;;;;0;;;1h 3m
2026-09-01 06:00:00;"Away";"Kettlebell Swing";2;40;lbs;100;;;;0;;;1h 3m
2026-09-01 06:00:00;"Away";"Plank";1;;;;;;km;50;;;1h 3m
`;

const STRONG_NUMBERED = `"Workout #";"Date";"Workout Name";"Duration (sec)";"Exercise Name";"Set Order";"Weight (kg)";"Reps";"RPE";"Distance (meters)";"Seconds";"Notes";"Workout Notes"
"1";"2026-09-01 06:00:00";"Yard";"900";"Snatch (Kettlebell)";"Note";"";"";"";"";"";"Chalk; no gloves";"Windy"
"1";"2026-09-01 06:00:00";"Yard";"900";"Snatch (Kettlebell)";"W";"8.0";"5";"";"";"";"";"Windy"
"1";"2026-09-01 06:00:00";"Yard";"900";"Snatch (Kettlebell)";"1";"16.0";"6";"7.5";"";"";"";"Windy"
"1";"2026-09-01 06:00:00";"Yard";"900";"Snatch (Kettlebell)";"Rest Timer";"";"";"";"";"90.0";"";"Windy"
"1";"2026-09-01 06:00:00";"Yard";"900";"Snatch (Kettlebell)";"D";"12.0";"4";"";"";"";"";"Windy"
`;

const HEVY_IN_POUNDS = `"title","start_time","end_time","description","exercise_title","superset_id","exercise_notes","set_index","set_type","weight_lbs","reps","distance_miles","duration_seconds","rpe"
"Late","8 Sep 2026, 23:50","9 Sep 2026, 00:10","Tired
but went","Goblet Squat",0,"Slow\\nThe ""pry""",0,"normal",44,8,,,8
"Late","8 Sep 2026, 23:50","9 Sep 2026, 00:10","","Goblet Squat",0,"Slow\\nThe ""pry""",1,"failure",70,0,,,10
"Jog","2 Sep 2026, 12:00","2 Sep 2026, 12:20","","Running",,"",0,"normal",,,2,1100,`;

let phone;
beforeAll(async () => {
  phone = await aNewPhone();
});

const sessionsIn = async (text, answers?) => (await previewOf(phone, text, answers)).sessions;

it.each([
  [
    'Strong with units',
    STRONG_WITH_UNITS,
    { sets: 2, volumeKg: 2014.37, warmUps: 0, withoutReps: 1 },
  ],
  ['Strong numbered', STRONG_NUMBERED, { sets: 2, volumeKg: 144, warmUps: 1, withoutReps: 0 }],
  ['Hevy', HEVY_IN_POUNDS, { sets: 1, volumeKg: 159.66, warmUps: 0, withoutReps: 2 }],
])('%s adds up to its totals', async (_layout, text, totals) => {
  expect((await previewOf(phone, text)).totals).toEqual(totals);
});

it('every session is one that the server takes', async () => {
  const files = [STRONG_WITH_UNITS, STRONG_NUMBERED, HEVY_IN_POUNDS];
  const sessions = (await Promise.all(files.map(text => sessionsIn(text)))).flat();

  expect(sessions.filter(isKnownSession)).toHaveLength(4);
});

it.each([
  ['is asked for when the file names none', strongFile({}), true],
  ['is not asked for when each row names one', STRONG_WITH_UNITS, false],
  ['is not asked for when the header names one', HEVY_IN_POUNDS, false],
  ['is not asked for when nothing is loaded', strongFile({ Weight: 0 }), false],
])('the unit %s', async (_idea, text, needsUnit) => {
  expect((await readImportFile(fileWith(text))).needsUnit).toBe(needsUnit);
});

it('a warm-up, a half effort and no effort stay apart', async () => {
  const [{ sets }] = await sessionsIn(STRONG_NUMBERED);

  expect(sets.map(set => set.effort)).toEqual([null, 8, 'unrated']);
});

it('no side is made up for a one-sided lift', async () => {
  const [{ sets }] = await sessionsIn(STRONG_NUMBERED);

  expect(sets.map(set => set.side)).toEqual([null, null, null]);
});

it('a run becomes cardio, in metres', async () => {
  const [{ cardio }] = await sessionsIn(HEVY_IN_POUNDS);

  expect(cardio).toMatchObject([{ modality: 'run', durationS: 1100, distanceM: 3219 }]);
});

it('a workout that crosses midnight is dated by its start', async () => {
  expect((await sessionsIn(HEVY_IN_POUNDS))[1].date).toBe('2026-09-08');
});

it('a workout keeps its length', async () => {
  expect(durationOf((await sessionsIn(STRONG_WITH_UNITS))[0])).toBe(3780);
});

it('two workouts of one day stay two sessions', async () => {
  expect(await sessionsIn(strongFile({}, { Date: '2026-11-16 18:00:00' }))).toHaveLength(2);
});

it('the session’s note has the workout’s note, and each lift’s once', async () => {
  expect((await sessionsIn(HEVY_IN_POUNDS))[1].note).toBe(
    'Tired\nbut went\nGoblet Squat: Slow\nThe "pry"',
  );
});

it('the preview counts a note that has to be cut', async () => {
  const plan = await previewOf(phone, strongFile({ 'Workout Notes': 'a'.repeat(1001) }));

  expect(plan.shortenedNotes).toBe(1);
});

describe('a row that cannot be stored', () => {
  const faults = [
    [{ Weight: 140 }, '140 kg is outside the limit of 0 to 100 kg.'],
    [{ Weight: -20 }, '-20 kg is outside the limit of 0 to 100 kg.'],
    [{ Reps: 501 }, '501 reps is not a whole number from 0 to 500.'],
    [{ Reps: 5.5 }, '5.5 reps is not a whole number from 0 to 500.'],
    [{ RPE: 10.5 }, 'An effort of 10.5 is outside the scale of 1 to 10.'],
    [{ Reps: 0, Seconds: 4000 }, '4000 s is outside the limit of 0 to 3,600 s for a hold.'],
    [{ Reps: 0, Distance: 2 }, 'It has a distance, but neither reps nor a time.'],
    [{ Reps: 0, Weight: 0 }, 'It has neither reps nor a time.'],
    [{ 'Exercise Name': '' }, 'It has no exercise name.'],
    [{ Weight: 'heavy' }, '“heavy” under “weight” is not a number.'],
    [
      { Weight: '"1,250"' },
      'The comma in “1,250”, under “weight”, could mark decimals or thousands.',
    ],
    [{ Weight: '12,5' }, expect.stringContaining('a decimal comma outside quotes')],
    [{ Date: '2026-02-30 07:00:00' }, '“2026-02-30 07:00:00” cannot be read as a date.'],
    [{ Date: '2027-01-06 07:00:00' }, '“2027-01-06 07:00:00” is in the future.'],
  ];

  it.each(faults)('%j is listed with its reason', async (row, reason) => {
    const { leftOut } = await previewOf(phone, strongFile({}, row));

    expect(leftOut.map(({ number, fault }) => ({ number, reason: describeFault(fault) }))).toEqual([
      { number: 3, reason },
    ]);
  });

  it('is neither stored nor clamped, and the rest of the file is', async () => {
    const sessions = await sessionsIn(strongFile(...faults.map(([row]) => row), { Weight: 100 }));

    expect(sessions.flatMap(({ sets }) => sets)).toMatchObject([{ reps: 10, loadKg: 100 }]);
  });

  it('is any past a session’s 1,000th set', async () => {
    const { leftOut } = await previewOf(phone, strongFile(...Array(1001).fill({})));

    expect(leftOut).toMatchObject([{ number: 1002, fault: { kind: 'session_full' } }]);
  });
});

describe('a file that cannot be used', () => {
  it.each([
    ['has nothing in it', ' \n', 'This file is empty.'],
    ['is of something else', 'Item,Price\nChalk,4', 'no header row of Strong, Hevy or Rung'],
    ['has only a header', strongFile(), 'This file has no workouts in it.'],
    ['has lost its weights', strongFile({}).replace('Weight', 'Load'), 'has no “weight” column'],
    ['has a stray quote', strongFile({}, { Notes: '"Oops' }, {}), 'Row 3 has a quote mark'],
    ['has a row without end', strongFile({}) + 'x'.repeat(1_200_000), 'Row 3 does not end.'],
    ['is an Excel workbook', 'PK\x03\x04\x14', 'This is a spreadsheet’s own file'],
    ['has too many rows', strongFile({}) + '\n'.repeat(1_100_000), 'over 1,100,000 rows'],
    [
      'is JSON with too many choices',
      `{"sessions":[],"choices":[${'0,'.repeat(30_000)}0]}`,
      'over 30,000 changes',
    ],
    ['is JSON of lists within lists', `{"sessions":${'['.repeat(300_001)}`, 'over 300,000 lists'],
    ['is JSON of objects within objects', '{"a":'.repeat(600_001), 'over 600,000 objects'],
    ['is JSON with an endless list', `{"a":[${'0,'.repeat(3_000_001)}`, 'over 3,000,000 values'],
    ['is JSON that was cut off', '{"sessions":[{"id"', 'not whole JSON'],
    ['is other JSON', '{"recipes":[]}', 'not a Rung export'],
    ['is JSON whose sessions are no list', '{"sessions":3}', 'not a Rung export'],
  ])('says so when it %s', async (_idea, text, message) => {
    await expect(readImportFile(fileWith(text))).rejects.toThrow(message);
  });

  it('is refused unread when it is over 50 MB', async () => {
    const neverRead = { size: 50_000_001, text: () => new Promise(() => undefined) };

    await expect(readImportFile(neverRead)).rejects.toThrow('This file is over 50 MB.');
  });

  it('says how to save it when the phone cannot read it as text', async () => {
    const fail = () => Promise.reject(new Error('No permission'));
    const binary = { size: 10, text: fail };

    await expect(readImportFile(binary)).rejects.toThrow('Save it as “CSV UTF-8”');
  });

  it('is refused when it has over 1,000 names', async () => {
    const rows = Array.from({ length: 1001 }, (_, index) => ({ 'Exercise Name': `Lift ${index}` }));

    await expect(previewOf(phone, strongFile(...rows))).rejects.toThrow(
      'over 1,000 exercise names',
    );
  });
});
