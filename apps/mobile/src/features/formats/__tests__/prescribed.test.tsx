import {
  finishEarly,
  getControl,
  launch,
  launchIntoSession,
  logRounds,
  onboarded,
  skippedTo,
  tap,
  type,
  wait,
  waitInBackground,
} from '@test/support/app';
import { MONDAY } from '@test/support/builders';
import { screen } from '@testing-library/react-native';

const LEAD_IN = 10;

async function launchIntoFirstLift(entries) {
  const phone = await launchIntoSession(entries);
  while (screen.queryByText('Skip the lesson')) await tap('Skip the lesson');
  return phone;
}

const inProgram = (programId, level) => onboarded({ level, bellsKg: [16, 16] }, programId);

describe('one-arm swings on the minute', () => {
  async function startSixMinutes() {
    const phone = await launchIntoFirstLift(inProgram('swing-and-stand-3', 'intermediate'));
    await tap('Start 6 minutes');
    return phone;
  }

  it('run with no tap, and move up after one confirmation', async () => {
    await startSixMinutes();
    await waitInBackground(LEAD_IN + 360);

    await tap(/^Effort 7/);
    await finishEarly();

    expect(screen.getByText('Next: 3 × 7 each side · on the minute · 16 kg')).toBeOnTheScreen();
  });

  it('are counted in aloud, and begin with a chime', async () => {
    const phone = await startSixMinutes();

    await wait(LEAD_IN);

    expect(phone.output.cues).toEqual(['3', '2', '1', 'buzz', 'chime']);
  });

  it('keep their time and their alerts through a restart', async () => {
    const phone = await startSixMinutes();
    await waitInBackground(LEAD_IN + 255);

    await phone.restart();

    expect(phone.output.alerts).toEqual([
      { at: MONDAY + 310_000, title: 'Round 3 of 3, right · One-arm swing', hasSound: true },
      { at: MONDAY + 370_000, title: 'One-arm swing: time is up', hasSound: true },
    ]);
  });

  it('do not replay the chimes that a locked phone has rung', async () => {
    const phone = await startSixMinutes();

    await waitInBackground(LEAD_IN + 200);
    await wait(2);

    expect(phone.output.cues).toEqual([]);
  });

  it('set no alerts while paused', async () => {
    const phone = await startSixMinutes();

    await tap('Pause');

    expect(phone.output.alerts).toEqual([]);
  });

  it('log a missed minute as a set of no reps', async () => {
    await startSixMinutes();
    await waitInBackground(LEAD_IN + 360);

    await tap('One was short or missed', /^Round 2, left/, 'I missed it', /^Effort 8/);
    await finishEarly();

    expect(screen.getByLabelText('30 reps')).toBeOnTheScreen();
  });

  it('leave the minutes that were not reached still to do after a stop', async () => {
    await startSixMinutes();
    await waitInBackground(LEAD_IN + 230);

    await tap('Stop', /^Effort 9/, 'Skip rest');

    expect(getControl('Start 2 minutes')).toBeOnTheScreen();
  });
});

describe('press ladders to 2', () => {
  it.each([
    ['two reps for the second rung', 1, '2'],
    ['one rep again as the next ladder begins', 2, '1'],
  ])('fill in %s', async (_, logged, reps) => {
    await launchIntoFirstLift(inProgram('one-two-three-3', 'intermediate'));
    await logRounds(logged);

    await tap('Log this set');

    expect(screen.getByLabelText('Reps')).toHaveDisplayValue(reps);
  });
});

it('logs a 2-1-3 complex with each movement’s own reps', async () => {
  await launchIntoFirstLift(inProgram('two-on-the-clock-3', 'advanced'));
  await tap('Start 8 minutes');
  await waitInBackground(LEAD_IN + 30);

  await tap('Stop', /^Effort 7/, 'Skip rest');

  expect(getControl('Round 1 · Double swing')).toHaveTextContent(/3 reps/);
});

it('never logs a test whose reps were not typed', async () => {
  await launchIntoFirstLift(skippedTo(1, inProgram('five-long-minutes-3', 'advanced')));
  await tap('Start the test');
  await waitInBackground(LEAD_IN + 120);

  await tap(/^Effort 9/);

  expect(screen.getAllByText('Enter a whole number from 0 to 500.')).toHaveLength(2);
});

it('has the rounds of an earlier day typed in, with no clock', async () => {
  await launch();
  await tap(/^Train off the plan/, 'The day before');
  await type('Find a lift', 'doorstep');

  await tap(/^Doorstep/, 'Log rounds', /^Effort 7/, 'Finish');

  expect(screen.getByLabelText('9 sets')).toBeOnTheScreen();
});
