import { suggestedPlan, targetOfPlan } from '@rung/domain';
import { launch, onboarded, simulate, tap, type, wait, waitInBackground } from '@test/support/app';
import { aCoachState, aSessionOf, MONDAY } from '@test/support/builders';
import { screen } from '@testing-library/react-native';

const LEAD_IN = 10;
const FORMATS = /^Timers and ladders/;

/** Someone whose record is 80 two-hand swings with 16 kg in 3 minutes. */
function launchWithRecord() {
  const profile = { level: 'intermediate', bellsKg: [16] };
  const test = targetOfPlan(suggestedPlan(aCoachState(profile), 'max_reps'));
  return launch([
    ...onboarded(profile, 'steady-climb-3'),
    aSessionOf(test, { reps: 80 }, { date: '2027-01-03' }),
  ]);
}

it('has 10 × 10 on the clock in three taps from Home', async () => {
  await launchWithRecord();

  await tap(FORMATS, /^On the minute$/, 'Start');

  expect(screen.getByRole('heading', { name: 'Round 1 of 10' })).toBeOnTheScreen();
});

it('says that ladders which are finished early change no target', async () => {
  await launchWithRecord();

  await tap(FORMATS, /^Ladders/, 'Start', 'Log this set', /^Effort 7/, 'Finish');

  expect(screen.getByText('Press: sets are missing, which changes no target.')).toBeOnTheScreen();
});

it('names the limit of a set-up that is too long', async () => {
  await launchWithRecord();
  await tap(FORMATS, /^Work and rest/);

  await type('Rounds', '500');
  await tap('Start');

  expect(screen.getByText('Enter a whole number from 1 to 60.')).toBeOnTheScreen();
});

it('comes set up as it was last time', async () => {
  await launchWithRecord();
  await tap(FORMATS, /^Ladders/, 'Change the lift');
  await type('Find a lift', 'goblet');
  await tap(/^Goblet squat/, 'Top rung up', 'Start');

  await tap('Leave it running', FORMATS, /^Ladders/);

  expect(screen.getByText(/^3 × 1-2-3-4 · 16 kg/)).toBeOnTheScreen();
});

it('fits the rounds to a new lift, and keeps the times that were typed', async () => {
  await launchWithRecord();
  await tap(FORMATS, /^Work and rest/, 'Work up', 'Change the lift');

  await type('Find a lift', 'one-arm swing');
  await tap(/^One-arm swing/);

  expect(screen.getByLabelText('Rounds')).toHaveDisplayValue('4');
  expect(screen.getByText('4 × 10 each side · 35 s on, 30 s off · 16 kg')).toBeOnTheScreen();
});

describe('the record for as many as possible', () => {
  async function finishTestWith(reps) {
    await launchWithRecord();
    await tap(FORMATS, /^As many as possible/, 'Start');
    await waitInBackground(LEAD_IN + 180);
    await type('Reps', reps);
    await tap(/^Effort 9/, 'Finish session');
  }

  it('is shown before the test', async () => {
    await launchWithRecord();

    await tap(FORMATS, /^As many as possible/);

    expect(screen.getByText('Your record: 80 reps')).toBeOnTheScreen();
  });

  it.each([
    ['beaten', '86', 'New record, up from 80'],
    ['only equalled', '80', 'Level with your record of 3 Jan'],
  ])('is said on Summary to be %s', async (_, reps, words) => {
    await finishTestWith(reps);

    expect(screen.getByText(words)).toBeOnTheScreen();
  });

  it('is listed in Progress with its length and its bell', async () => {
    await launchWithRecord();

    await tap('Progress');

    expect(screen.getByText('3 min · 16 kg · 3 Jan')).toBeOnTheScreen();
  });
});

describe('cardio intervals', () => {
  async function startIntervals() {
    const phone = await launch();
    await tap(FORMATS, /^Cardio intervals/, 'Start the intervals');
    return phone;
  }

  it('tell a locked phone each change, and the zone to aim for', async () => {
    const phone = await startIntervals();

    expect(phone.output.alerts.slice(0, 2)).toEqual([
      { at: MONDAY + 300_000, title: 'Interval 1 of 4 · aim for zone 3', hasSound: true },
      { at: MONDAY + 360_000, title: 'Recover · aim for zone 2', hasSound: true },
    ]);
  });

  it('say when the heart rate is below the zone', async () => {
    const { strap } = await startIntervals();
    await waitInBackground(310);
    await tap('Connect a heart rate monitor');
    await wait(0.5);
    await tap('Chest strap 2B9E');

    await simulate(() => strap.beat(120));

    expect(screen.getByText('Below it')).toBeOnTheScreen();
  });
});
