import { getControl, launch, launchIntoSession, onboarded, tap } from '@test/support/app';
import { aSessionOf, aTarget } from '@test/support/builders';
import { screen } from '@testing-library/react-native';

it('says what the week’s focus is for', async () => {
  await launch();

  await tap('Strength · Week 1 · Learn the hinge');

  expect(screen.getByText(/Every kettlebell lift starts from the hips/)).toBeOnTheScreen();
});

it('shows the focus’s cue during a complex', async () => {
  await launchIntoSession(onboarded({}, 'little-by-little-3'));

  await tap(/Deadlift \+ two-hand row \+ goblet squat/);

  expect(screen.getByText('Finish each lift before you start the next.')).toBeOnTheScreen();
});

describe('onboarding', () => {
  async function answerUpToBells(level) {
    await launch([]);
    await tap(level, 'Continue', /^Strength/, 'Continue', 'Monday', 'Friday', 'Continue');
    await tap('16 kg', '24 kg', 'Continue');
  }

  it('starts an advanced lifter with the bell that they say they press', async () => {
    await answerUpToBells(/^Advanced/);

    await tap('Press: 24 kg', 'Continue', 'Continue');

    expect(getControl(/Clean and press/)).toHaveTextContent(/24\skg/);
  });

  it('does not ask a beginner what they lift', async () => {
    await answerUpToBells(/^New/);

    expect(screen.getByLabelText('Step 5 of 6')).toBeOnTheScreen();
  });
});

describe('in a lift’s guide', () => {
  it('its bell can be changed', async () => {
    await launch();

    await tap(/^Deadlift$/, 'Change the bell', /^16 kg/, 'Save', 'Back');

    expect(screen.getByText('2 × 3 · 16 kg')).toBeOnTheScreen();
  });

  it('it can be swapped for good', async () => {
    await launch();

    await tap(/^Goblet squat$/, 'Swap for a similar lift', /^Rack squat/);

    expect(getControl(/Bring back the goblet squat/)).toBeOnTheScreen();
  });
});

it('swaps a lift for today from the session', async () => {
  await launchIntoSession();

  await tap('Change or skip', /^Swap for a similar lift/, /^Rack squat/);

  expect(screen.getByRole('heading', { name: 'Rack squat' })).toBeOnTheScreen();
});

describe('with no bell until Sunday', () => {
  beforeEach(async () => {
    await launch();
    await tap('No bell for a while', 'No bell until Sunday');
  });

  it('Home names a bodyweight session', () => {
    expect(screen.getByRole('heading', { name: 'Bodyweight session' })).toBeOnTheScreen();
  });

  it('ending that brings the queued day back', async () => {
    await tap(/^I have my bell again/);

    expect(screen.getByText('Strength · Week 1 · Learn the hinge')).toBeOnTheScreen();
  });
});

it('shows what yesterday’s session was filled in with', async () => {
  await launch();

  await tap('I did this yesterday', /^Effort 8/);

  expect(getControl('Deadlift')).toHaveTextContent(/2\s×\s5 · 12\skg · effort 8/);
});

it('logs yesterday’s session in three taps, and decides on it', async () => {
  await launch();

  await tap('I did this yesterday', /^Effort 7/, 'Finish session');

  expect(screen.getByText(/next time is 2 rounds of 6/)).toBeOnTheScreen();
});

it('asks once to add a bell that two lifts have earned', async () => {
  const atTop = liftId => aSessionOf(aTarget({ liftId, reps: 8, rounds: 4 }));
  const lifts = ['goblet-squat', 'goblet-squat', 'two-hand-press', 'two-hand-press'];
  await launch([...onboarded({ bellsKg: [12] }), ...lifts.map(atTop)]);

  await tap(/Offers are waiting/);

  expect(screen.getAllByRole('button', { name: 'Add a bell' })).toHaveLength(1);
});
