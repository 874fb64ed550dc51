import { getControl, launchIntoSession, onboarded, tap, waitInBackground } from '@test/support/app';
import { screen } from '@testing-library/react-native';

async function endFirstRound() {
  await launchIntoSession(onboarded({ goal: 'density' }, 'little-by-little-3'));
  await tap(/^Doorstep/, 'Start round 1');
  await waitInBackground(50);
}

it('keeps a round that has just ended when the session is finished', async () => {
  await endFirstRound();

  await tap('Finish', /^Effort 7/, 'Finish now');

  expect(screen.getByLabelText('3 sets')).toBeOnTheScreen();
});

it('keeps the logged rounds when the complex is swapped for an easier lift', async () => {
  await endFirstRound();
  await tap('Log round 1', 'Skip rest');

  await tap('Change or skip', /^Easier today/, /^Effort 7/, 'Finish', 'Finish now');

  expect(screen.getByLabelText('3 sets')).toBeOnTheScreen();
});

it('logs a removed movement again', async () => {
  await endFirstRound();
  await tap('Log round 1', 'Skip rest', 'Confirm reps', /^Effort 7/, 'Skip rest');
  await tap('Round 1 · Goblet squat', 'Remove this set', 'Remove it');

  await tap('Round 1 · Goblet squat', /^Effort 8/);

  expect(getControl('Round 1 · Goblet squat')).toHaveTextContent(/3 reps · 12 kg · effort 8/);
});

it('goes on from a complex that is finished', async () => {
  await endFirstRound();
  await tap('Log round 1', 'Skip rest', 'Start round 2');
  await waitInBackground(50);
  await tap('Log round 2', 'Skip rest', 'Start round 3');
  await waitInBackground(50);
  await tap('Log round 3', /^Effort 7/, 'Skip rest');

  await tap(/^Doorstep/, 'Go on');

  expect(screen.queryByRole('heading', { name: 'Doorstep' })).toBeNull();
});

it('asks before a round that has ended is not counted', async () => {
  await endFirstRound();

  await tap('Don’t count it', 'Cancel');

  expect(getControl('Log round 1')).toBeEnabled();
});
