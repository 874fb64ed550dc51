import { fileWith } from '@test/fakes/files';
import { previewOf, strongFile } from '@test/support/imports';
import { readImportFile } from '../read';
import { aNewPhone } from './phone';

const ORIGINAL = strongFile(
  { Date: '2026-03-02 07:10:00', Weight: 12.5, RPE: 7.5 },
  { Date: '2026-03-02 07:10:00', 'Exercise Name': 'Goblet Squat (Kettlebell)', 'Set Order': 'W' },
  { Date: '2026-10-23 18:30:00', 'Exercise Name': 'Bicep Curl (Dumbbell)' },
);

let phone;
beforeAll(async () => {
  phone = await aNewPhone();
});

async function resultOf(text, answers?) {
  const { sessions, leftOut } = await previewOf(phone, text, answers);
  return {
    sessions: sessions.map(({ importId: _id, title: _title, ...session }) => session),
    leftOut,
  };
}

const withSemicolons = text => text.replaceAll(',', ';');
const withDates = (first, second) => text =>
  text
    .replaceAll('2026-03-02 07:10:00', `"${first}"`)
    .replace('2026-10-23 18:30:00', `"${second}"`);

it('the original holds two sessions', async () => {
  expect((await resultOf(ORIGINAL)).sessions).toMatchObject([
    {
      startedAt: new Date(2026, 2, 2, 7, 10).getTime(),
      sets: [{ loadKg: 12.5 }, { effort: null }],
    },
    { date: '2026-10-23' },
  ]);
});

it.each([
  ['semicolons', withSemicolons],
  ['tabs', text => text.replaceAll(',', '\t')],
  ['semicolons and decimal commas', text => withSemicolons(text).replaceAll('.', ',')],
  ['decimal commas in quotes', text => text.replace(/(\d+)\.(\d)/g, '"$1,$2"')],
  ['a byte order mark', text => `\uFEFF${text}`],
  ['a byte order mark before a quote', text => `\uFEFF${text.replace('Date', '"Date"')}`],
  ['empty rows', text => `\n${text.replaceAll('\n', '\n\n,,,,,,,,,,,\n')}`],
  ['a title above the header', text => `My log, 2026\n\n${withSemicolons(text)}`],
  ['a line that names the separator', text => `sep=;\n${withSemicolons(text)}`],
  ['upper case', text => text.toUpperCase()],
  ['lower case', text => text.toLowerCase()],
  ['spaces around the cells', text => text.replaceAll(',', ' , ')],
  ['Windows line ends', text => text.replaceAll('\n', '\r\n')],
  ['old Mac line ends', text => text.replaceAll('\n', '\r')],
  ['an added first column', text => text.replace(/^(?=.)/gm, 'x,')],
  ['10,000 empty columns', text => `Log\n\n${text}`.replaceAll('\n', `${','.repeat(10_000)}\n`)],
  ['a dash for each zero', text => text.replaceAll(',0,0,', ', - , - ,')],
  ['scientific numbers', text => text.replace('12.5', '1.25E+01')],
  ['the header twice', text => text + text.split('\n')[0]],
  ['times without colons', withDates('2.3.2026 7.10.00', '23/10/2026 18h30')],
  ['empty last cells dropped', text => text.replace(/,+$/gm, '')],
  ['dates with dots', withDates('02.03.2026 07:10', '23.10.2026 18:30')],
  ['the day first', withDates('02/03/2026 07:10', '23/10/2026 18:30')],
  ['the day first, with dashes', withDates('2-3-2026 07:10', '23-10-2026 18:30')],
  ['the month first', withDates('3/2/26 7:10 AM', '10/23/26 6:30 PM')],
  ['the year first, with slashes', withDates('2026/3/2 7:10', '2026/10/23 18:30')],
  ['ISO dates', withDates('2026-03-02T07:10:00', '2026-10-23T18:30:00.000Z')],
  ['months by name', withDates('02-Mar-26 07:10', 'October 23, 2026, 6:30\u202fPM')],
  ['months in other languages', withDates('2. März 2026, 07:10', '23 Out 2026, 18:30')],
  ['dates as day numbers', withDates('46083.2986111111', '46318,7708333333')],
])('a file saved with %s gives the same result', async (_form, saveAgain) => {
  expect(await resultOf(saveAgain(ORIGINAL))).toEqual(await resultOf(ORIGINAL));
});

it('keeps accents and curly quotes', async () => {
  const file = strongFile({ 'Workout Name': 'Zoë’s café' });

  expect((await previewOf(phone, file)).sessions[0].title).toBe('Zoë’s café');
});

it('says how to save a file that is in UTF-16', async () => {
  const bytes = Buffer.from(`\uFEFF${strongFile({})}`, 'utf16le');

  await expect(previewOf(phone, bytes)).rejects.toThrow('“CSV UTF-8”');
});

it('dates that have lost their times keep their days', async () => {
  const { sessions } = await resultOf(withDates('2026-03-02', '2026-10-23')(ORIGINAL));

  expect(sessions.map(({ date }) => date)).toEqual(['2026-03-02', '2026-10-23']);
});

it('a file whose dates all read both ways names one of them', async () => {
  const file = await readImportFile(fileWith(withDates('02/03/2026', '04/03/2026')(ORIGINAL)));

  expect(file.dates).toEqual({ ambiguous: '02/03/2026' });
});

it('a file with dates in both orders names one of each', async () => {
  const file = fileWith(withDates('3/22/2026', '23/10/2026')(ORIGINAL));

  await expect(readImportFile(file)).rejects.toThrow(
    '“23/10/2026” has the day first, and “3/22/2026” the month.',
  );
});

it('no row is lost where a long file is read in pieces', async () => {
  const rows = Array.from({ length: 900 }, () => ({ Notes: `"${'a ""b"",\n'.repeat(30)}"` }));

  expect((await previewOf(phone, strongFile(...rows))).totals.sets).toBe(900);
});
