import {
  finishEarly,
  getControl,
  launchIntoSession,
  onboarded,
  tap,
  waitInBackground,
} from '@test/support/app';
import { screen } from '@testing-library/react-native';

async function startRounds(seconds) {
  await launchIntoSession(onboarded({ goal: 'density' }, 'little-by-little-3'));
  await tap(/^Doorstep/, 'Start 3 rounds');
  await waitInBackground(seconds);
}

it('cannot have a round logged while its timer runs', async () => {
  await startRounds(40);

  expect(screen.getByRole('heading', { name: 'Round 1 of 3' })).toBeOnTheScreen();
  expect(screen.queryByText(/Confirm reps|How did that feel/)).toBeNull();
});

it('keeps the round that is running when the session is finished', async () => {
  await startRounds(40);

  await tap('Finish', /^Effort 7/, 'Finish now');

  expect(screen.getByLabelText('3 sets')).toBeOnTheScreen();
});

it('shows its movements in the warning about missing sets', async () => {
  await startRounds(40);

  await tap('Finish', /^Effort 7/);

  expect(
    screen.getByText(/Doorstep \(deadlift \+ two-hand row \+ goblet squat\): with sets missing/),
  ).toBeOnTheScreen();
});

it('can have one movement confirmed with a rep fewer', async () => {
  await startRounds(40);

  await tap('Stop', 'Goblet squat down', /^Effort 7/);
  await finishEarly();

  expect(screen.getByLabelText('96 kg lifted')).toBeOnTheScreen();
});

it('logs a removed movement again', async () => {
  await startRounds(40);
  await tap('Stop', /^Effort 7/, 'Skip rest');
  await tap('Round 1 · Goblet squat', 'Remove this set', 'Remove it');

  await tap('Round 1 · Goblet squat', /^Effort 8/);

  expect(getControl('Round 1 · Goblet squat')).toHaveTextContent(/3 reps · 12 kg · effort 8/);
});

it('goes on from a complex that is finished', async () => {
  await startRounds(300);
  await tap(/^Effort 7/, 'Skip rest');

  await tap(/^Doorstep/, 'Go on');

  expect(screen.queryByRole('heading', { name: 'Doorstep' })).toBeNull();
});

it('asks before a round that was timed is not counted', async () => {
  await startRounds(40);

  await tap('Stop', 'Close', 'Don’t count it', 'Cancel');

  expect(getControl('Confirm reps')).toBeOnTheScreen();
});
