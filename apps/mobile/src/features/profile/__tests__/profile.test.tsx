import { getControl, launch, onboarded, simulate, skippedTo, tap, wait } from '@test/support/app';
import { aSessionOf, aTarget } from '@test/support/builders';
import { screen } from '@testing-library/react-native';

it('shows what removing a bell would change', async () => {
  await launch();

  await tap('Profile', 'Bells', '12 kg');

  expect(screen.getAllByText('Now 2 × 5 · 16 kg, was 2 × 5 · 12 kg')).toHaveLength(3);
});

it('offers the same program at the new number of days, from the same week', async () => {
  await launch(skippedTo(7));

  await tap('Profile', 'Training days', 'Friday', 'Save', 'Switch to 2 days', 'Home');

  expect(screen.getByText('First Bell: Squat and press')).toBeOnTheScreen();
  expect(screen.getByText('Strength · Week 3 · First swings')).toBeOnTheScreen();
});

it('offers a new program for a new goal', async () => {
  await launch();

  await tap('Profile', 'Goal', /^Power/);

  expect(getControl('Start Finding the Snap')).toBeOnTheScreen();
});

it('shows loads in pounds', async () => {
  await launch();

  await tap('Profile', 'lb', 'Home');

  expect(getControl(/^Goblet squat$/)).toHaveTextContent(/26.5 lb/);
});

it('exports a row for each set', async () => {
  const phone = await launch([...onboarded(), aSessionOf(aTarget())]);

  await tap('Profile', 'Export as CSV');
  await wait(1);

  expect(phone.output.sharedFiles[0].text.split('\r\n')).toEqual([
    expect.stringMatching(/^date,session_id,kind,name/),
    expect.stringMatching(
      /^2027-01-04,.*,set,Goblet squat,,1,,5,,12,7,manual,,,goblet-squat,[^,]+Z,480,,,$/,
    ),
    expect.stringMatching(
      /^2027-01-04,.*,set,Goblet squat,,2,,5,,12,7,manual,,,goblet-squat,[^,]+Z,480,,,$/,
    ),
    '',
  ]);
});

it('exports the sessions of every month as JSON, oldest first', async () => {
  const sessions = ['2026-12-30', '2026-10-02'].map(date =>
    aSessionOf(aTarget(), {}, { date, at: Date.parse(date) }),
  );
  const phone = await launch([...onboarded(), ...sessions]);

  await tap('Profile', 'Export as JSON');
  await wait(1);

  expect(JSON.parse(phone.output.sharedFiles[0].text).sessions).toMatchObject([
    { date: '2026-10-02' },
    { date: '2026-12-30' },
  ]);
});

it('asks before going back loses a change of bells', async () => {
  await launch();

  await tap('Profile', 'Bells', '20 kg', 'Back');

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

it('goes back to Profile without asking once the bells are saved', async () => {
  await launch();

  await tap('Profile', 'Bells', '20 kg', 'Save');

  expect(screen.getByText('12, 16, 20 kg')).toBeOnTheScreen();
});

describe('a change made offline', () => {
  async function changeUnitOffline() {
    const phone = await launch();
    await simulate(() => phone.network.turn(false));
    await tap('Profile', 'lb');
    return phone;
  }

  it('is counted as waiting', async () => {
    await changeUnitOffline();

    expect(screen.getByText('1 change is waiting to sync')).toBeOnTheScreen();
  });

  it('is synced on reconnecting', async () => {
    const phone = await changeUnitOffline();

    await simulate(() => phone.network.turn(true));

    expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
  });
});
