import { launch, tap, type } from '@test/support/app';
import { screen } from '@testing-library/react-native';

async function pick(search, name) {
  await tap(/^Train off the plan/);
  await type('Find a lift', search);
  await tap(name);
}

async function launchIntoFirstSwing() {
  const phone = await launch();
  await pick('kb swing', /^Two-hand swing/);
  return phone;
}

describe('the lesson before a first swing', () => {
  it('shows the common fault beside the right shape', async () => {
    await launchIntoFirstSwing();

    await tap('Next');

    expect(screen.getByText('The handle above the knees')).toBeOnTheScreen();
    expect(screen.getByText('Squatting, with the bell low')).toBeOnTheScreen();
  });

  it('leads to the set after its last step', async () => {
    await launchIntoFirstSwing();

    await tap('Next', 'Next', 'Next', 'Next', 'Got it');

    expect(screen.getByText('Log a set')).toBeOnTheScreen();
  });

  it('stays skipped after a restart', async () => {
    const phone = await launchIntoFirstSwing();
    await tap('Skip the lesson', 'Finish');

    await phone.restart();
    await pick('one arm swing', /^One-arm swing/);

    expect(screen.getByText('Log a set')).toBeOnTheScreen();
  });

  it('can be opened again from the lift’s guide', async () => {
    await launchIntoFirstSwing();

    await tap('Skip the lesson', 'How to', /^Learn the swing/);

    expect(screen.getByText('Hinge to the bell')).toBeOnTheScreen();
  });

  it('is not given for swings that were done yesterday', async () => {
    await launch();

    await tap(/^Train off the plan/, 'The day before');
    await type('Find a lift', 'swing');
    await tap(/^Two-hand swing/);

    expect(screen.getByText('Log a set')).toBeOnTheScreen();
  });
});
