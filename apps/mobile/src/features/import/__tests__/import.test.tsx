import { fileWith } from '@test/fakes/files';
import {
  getControl,
  justOnboarded,
  launch,
  pressBack,
  setSwitch,
  simulate,
  tap,
  type,
  wait,
} from '@test/support/app';
import { strongFile } from '@test/support/imports';
import { routes } from '@rung/contract';
import { screen } from '@testing-library/react-native';

const HEVY = `title,start_time,end_time,exercise_title,set_type,weight_kg,reps
Porch,"16 Nov 2026, 07:10","16 Nov 2026, 07:40",Kettlebell Swing,normal,24,10
Porch,"16 Nov 2026, 07:10","16 Nov 2026, 07:40",Kettlebell Swing,normal,24,10
Porch,"16 Nov 2026, 07:10","16 Nov 2026, 07:40",Agachamento,normal,16,8
Porch,"16 Nov 2026, 07:10","16 Nov 2026, 07:40",Deadlift (Barbell),normal,140,3`;

async function tapAndWait(...names) {
  await tap(...names);
  await wait(1);
  await wait(1);
}

async function choose(text, history?) {
  const phone = await launch(history);
  phone.filePicker.next = text === null ? null : fileWith(text);
  await tapAndWait('Profile', /^Import history/, 'Choose a file');
  return phone;
}

it('a file that names no unit is imported offline in the unit that the user gives', async () => {
  const phone = await choose(strongFile({ Weight: 35.3 }));
  await simulate(() => phone.network.turn(false));

  await tapAndWait(/^Pounds/);
  await tapAndWait('Import 1 session');
  await tap('See your history', /Morning/);

  expect(screen.getByText('10 reps · 16 kg')).toBeOnTheScreen();
});

it('the preview shows a name beside the lift that it will become', async () => {
  await choose(HEVY);

  expect(getControl(/^Kettlebell Swing/)).toHaveTextContent(/Two-hand swing/);
});

it('a name can be given another lift', async () => {
  await choose(HEVY);
  await tap(/^Agachamento/);

  await type('Find a lift', 'goblet');
  await tapAndWait(/^Goblet squat/);

  expect(getControl(/^Agachamento/)).toHaveTextContent(/Goblet squat/);
});

it('a row that is left out is listed with its reason', async () => {
  await choose(HEVY);

  await tap(/^1 row left out/);

  expect(screen.getByText('140 kg is outside the limit of 0 to 100 kg.')).toBeOnTheScreen();
});

it('the back button returns from the rows left out to the preview', async () => {
  await choose(HEVY);
  await tap(/^1 row left out/);

  await pressBack();

  expect(getControl('Import 1 session')).toBeOnTheScreen();
});

it.each([
  ['are taken when the user says so', true, { swing: 24 }],
  ['are left alone otherwise', false, {}],
])('suggested bells %s', async (_idea, isOn, knownBellsKg) => {
  const phone = await choose(HEVY);

  await setSwitch('Start new lifts from these bells', isOn);
  await tapAndWait('Import 1 session');

  expect((await phone.callServer(routes.getMe)).profile.knownBellsKg).toEqual(knownBellsKg);
});

it('dates that read both ways are asked about', async () => {
  await choose(HEVY.replaceAll('16 Nov 2026,', '3/11/2026'));

  await tapAndWait(/^Month first/);

  expect(screen.getByText('11 Mar 2026')).toBeOnTheScreen();
});

it('an import is undone after a question', async () => {
  await choose(HEVY);
  await tapAndWait('Import 1 session');
  await tapAndWait('Done', /^Import history/);

  await tapAndWait('Undo', 'Undo the import');

  expect(screen.queryByText('Earlier imports')).toBeNull();
});

it('an import is not the first session, after which the paywall opens', async () => {
  await choose(HEVY, justOnboarded());
  await tapAndWait('Import 1 session');

  await tapAndWait('Done');

  expect(getControl(/^Import history/)).toBeOnTheScreen();
});

it('a file of something else says what is wrong with it', async () => {
  await choose('Item,Price\nChalk,4');

  expect(screen.getByRole('alert')).toHaveTextContent(/no header row of Strong, Hevy or Rung/);
});

it('cancelling the picker leaves the screen as it was', async () => {
  await choose(null);

  expect(getControl('Choose a file')).toBeOnTheScreen();
});
