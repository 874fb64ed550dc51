import { routes } from '@rung/contract';
import { getControl, launch, onboarded, tap, type } from '@test/support/app';
import { aCardioLog, aSession } from '@test/support/builders';
import { screen } from '@testing-library/react-native';

async function openHistory() {
  const run = aCardioLog({
    durationS: 5400,
    distanceM: 5000,
    zoneS: [0, 0, 3600, 0, 0],
    averageHeartRate: 140,
  });
  const phone = await launch([...onboarded(), aSession({ cardio: [run] })]);
  await tap('Progress', 'History');
  return phone;
}

async function correctTheRun() {
  const phone = await openHistory();
  await tap('Run', 'Run');
  return phone;
}

it('lists a run in History with its distance', async () => {
  await openHistory();

  expect(getControl('Run')).toHaveTextContent(/5 km · 1 h 30 min/);
});

it('keeps 5 km as 5,000 m when a run is corrected into a row', async () => {
  await correctTheRun();

  await tap('Row', 'Save', 'Done');

  expect(getControl('Row')).toHaveTextContent(/5,000 m/);
});

it('scales the time in zones of a run that is cut short', async () => {
  await correctTheRun();

  await type('Minutes', '30');
  await tap('Save', 'Done');

  expect(screen.getByText('20:00')).toBeOnTheScreen();
});

describe('a run given another date', () => {
  it('stays on screen with that date', async () => {
    await correctTheRun();

    await tap('The day before', 'Save', 'Move it', 'Done');

    expect(screen.getByText('Yesterday')).toBeOnTheScreen();
  });

  it('is on the server once, on that date', async () => {
    const phone = await correctTheRun();

    await tap('The day before', 'Save', 'Move it', 'Done');

    const { sessions } = await phone.callServer(routes.downloadChanges, { after: 0 });
    expect(sessions).toMatchObject([{ date: '2027-01-03', cardio: [{ distanceM: 5000 }] }]);
  });
});

it('asks before starting the clock throws away a typed time', async () => {
  await launch();
  await tap(/^Cardio$/);
  await type('Minutes', '30');

  await tap('Start the clock', 'Keep editing');

  expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('30');
});

it('lists a run in miles once Profile says so', async () => {
  await openHistory();

  await tap('Back', 'Profile', 'mi', 'Progress', 'History');

  expect(getControl('Run')).toHaveTextContent(/3.11 mi/);
});
