import {
  launch,
  launchIntoSession,
  logRound,
  onboarded,
  tap,
  trainedOn,
  wait,
} from '@test/support/app';
import { screen } from '@testing-library/react-native';

it('explains effort until the first set ever is logged', async () => {
  await launchIntoSession();
  expect(screen.getByText(/^Effort is how hard/)).toBeOnTheScreen();

  await logRound();

  expect(screen.queryByText(/^Effort is how hard/)).toBeNull();
});

describe('a lift’s cues', () => {
  it('take turns, one at a time', async () => {
    await launchIntoSession();

    await wait(6);

    expect(screen.getByText('Let your elbows pass inside your knees.')).toBeOnTheScreen();
    expect(screen.queryByText('Sit down between your heels, chest tall.')).toBeNull();
  });

  it('stay after three sessions, without the figure', async () => {
    await launchIntoSession(trainedOn(['2026-12-28', '2026-12-30', '2027-01-01']));

    expect(screen.getByText(/^Sit down between your heels/)).toBeOnTheScreen();
    expect(screen.queryByRole('img', { name: /^Goblet squat/ })).toBeNull();
  });

  it('are shown with its figure during the rest before it', async () => {
    await launchIntoSession();
    await logRound();

    await tap('Log this set', /^Effort 7/);

    expect(screen.getByText(/^Send your hips back/)).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: /^Deadlift/ })).toBeOnTheScreen();
  });

  it('stay on the one that a tap turned to', async () => {
    await launchIntoSession();

    await tap(/^Sit down between your heels/);
    await wait(6);

    expect(screen.getByText('Let your elbows pass inside your knees.')).toBeOnTheScreen();
  });
});

describe('a ramp-up set', () => {
  const RAMP_UP = /^Deadlift\. .*20\skg/;

  async function launchIntoHeavyWarmUp() {
    await launch(trainedOn(['2027-01-01'], onboarded({ bellsKg: [20] })));
    await tap('Start session');
  }

  it('is logged as a warm-up set by a tick', async () => {
    await launchIntoHeavyWarmUp();

    await tap(RAMP_UP, 'I’m warm');

    expect(screen.getByText('Warm-up')).toBeOnTheScreen();
  });

  it('is taken back by a second tick', async () => {
    await launchIntoHeavyWarmUp();

    await tap(RAMP_UP, RAMP_UP, 'I’m warm');

    expect(screen.queryByText('Warm-up')).toBeNull();
  });
});
