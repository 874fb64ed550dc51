import {
  control,
  finishEarly,
  launchIntoSession,
  logRound,
  logRounds,
  onboarded,
  pressBack,
  putAway,
  tap,
  turn,
  type,
  wait,
} from '@test/support/app';
import { MONDAY } from '@test/support/builders';
import { screen } from '@testing-library/react-native';

async function launchIntoRest() {
  const phone = await launchIntoSession();
  await tap('Done as planned', /^Effort 7/);
  return phone;
}

describe('logging a set', () => {
  it('takes two taps', async () => {
    await launchIntoSession();

    await tap('Done as planned', 'Effort 8: Two reps left');

    expect(screen.getByText('5 reps · 12 kg · effort 8')).toBeOnTheScreen();
  });

  it('steps the load from one owned bell to the next', async () => {
    await launchIntoSession();

    await tap('Done as planned', 'Reps up', 'Load up', /^Effort 7/);

    expect(screen.getByText('6 reps · 16 kg · effort 7')).toBeOnTheScreen();
  });

  it.each([
    ['Reps', '501', 'Enter a whole number from 0 to 500.'],
    ['Load', '100,5', 'Enter a weight from 0 to 100 kg.'],
  ])('names the limit when %s is %s, and keeps what was typed', async (label, typed, message) => {
    await launchIntoSession();
    await tap('Done as planned');

    await type(label, typed);
    await tap(/^Effort 7/);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText(label)).toHaveDisplayValue(typed);
  });

  it('can take one side at a time', async () => {
    await launchIntoSession();

    await tap(/^One-arm row/, 'Done as planned', 'Left', /^Effort 7/);

    expect(screen.getByText('Round 1, right')).toBeOnTheScreen();
    expect(screen.getAllByText('6 reps · 12 kg · effort 7')).toHaveLength(1);
  });

  it('as a warm-up leaves the round still to do', async () => {
    await launchIntoSession();

    await tap('Done as planned', 'It was a warm-up');

    expect(screen.getByText('Warm-up')).toBeOnTheScreen();
    expect(screen.getByText('Round 1')).toBeOnTheScreen();
  });

  it('can be corrected', async () => {
    await launchIntoRest();

    await tap('Round 1', 'Reps down', 'Save');

    expect(screen.getByText('4 reps · 12 kg · effort 7')).toBeOnTheScreen();
  });

  it('can be undone', async () => {
    await launchIntoRest();

    await tap('Round 1', 'Remove this set');

    expect(screen.getByText('Round 1 of 2 · 5 reps · 12 kg')).toBeOnTheScreen();
  });

  it('says so when the phone cannot store it, and keeps the sheet open', async () => {
    const phone = await launchIntoSession();
    jest.spyOn(phone.services.storage, 'set').mockImplementation(() => {
      throw new Error('No space left on device');
    });

    await tap('Done as planned', /^Effort 7/);

    expect(screen.getByText(/did not go through.*No space left/)).toBeOnTheScreen();
    expect(screen.getByText('How did that feel?')).toBeOnTheScreen();
  });

  it('is left with the back button, which keeps the session on screen', async () => {
    await launchIntoSession();
    await tap('Done as planned');

    await pressBack();

    expect(control('Done as planned')).toBeOnTheScreen();
  });
});

describe('a rest', () => {
  it('can be extended', async () => {
    await launchIntoRest();

    await tap('Add 15 s');

    expect(screen.getByText('1:45')).toBeOnTheScreen();
  });

  it('is still right after the app was killed', async () => {
    const phone = await launchIntoRest();

    await putAway(30);
    await phone.restart();
    await tap('Resume session');

    expect(screen.getByText('1:00')).toBeOnTheScreen();
  });

  it('ends with a sound and a haptic', async () => {
    const phone = await launchIntoRest();

    await wait(90);

    expect(phone.output.cues).toEqual(['confirm', 'buzz', 'chime']);
  });

  it('ends with only the haptic when sounds are off', async () => {
    const phone = await launchIntoRest();
    await tap('Leave it running', 'Profile');
    await turn('Sounds', false);

    await wait(90);

    expect(phone.output.cues).toEqual(['confirm', 'buzz']);
  });

  it('sets an alert for a locked phone', async () => {
    const phone = await launchIntoRest();

    expect(phone.output.alert).toEqual({
      at: MONDAY + 90_000,
      title: 'Your rest is over',
      hasSound: true,
    });
  });

  it('that is skipped takes its alert back', async () => {
    const phone = await launchIntoRest();

    await tap('Skip rest');

    expect(phone.output.alert).toBeNull();
  });
});

describe('a carry', () => {
  it('is logged in full when its countdown ends', async () => {
    await launchIntoSession();
    await tap(/^Suitcase carry/, 'Time 20 s');

    await putAway(25);
    await tap('Effort 7: Still crisp');

    expect(screen.getByText('20 s · 12 kg · effort 7')).toBeOnTheScreen();
  });

  it('that is stopped early is logged with the time held', async () => {
    await launchIntoSession();
    await tap(/^Suitcase carry/, 'Time 20 s');

    await putAway(5 + 12);
    await tap('Stop', /^Effort 9/);

    expect(screen.getByText('12 s · 12 kg · effort 9')).toBeOnTheScreen();
  });
});

describe('a complex', () => {
  async function startFirstRound() {
    await launchIntoSession(onboarded({ goal: 'density' }, 'little-by-little-3'));
    await tap(/^Doorstep/, 'Start round 1');
  }

  it('cannot have a round logged while its timer runs', async () => {
    await startFirstRound();

    await putAway(40);

    expect(control('Log round 1')).toBeDisabled();
  });

  it('can have a round logged once its timer has ended', async () => {
    await startFirstRound();

    await putAway(50);

    expect(control('Log round 1')).toBeEnabled();
  });

  it('logs a set for each movement when the reps are confirmed', async () => {
    await startFirstRound();
    await putAway(30);
    await tap('Stop the round', 'Log round 1', 'Skip rest');

    await tap('Confirm reps', 'Goblet squat down', /^Effort 7/);
    await finishEarly();

    expect(screen.getByLabelText('3 sets')).toBeOnTheScreen();
    expect(screen.getByLabelText('96 kg lifted')).toBeOnTheScreen();
  });
});

describe('changing the session', () => {
  it('moves on when a lift is skipped', async () => {
    await launchIntoSession();

    await tap('Change or skip', 'Skip this lift');

    expect(screen.getByRole('heading', { name: 'Deadlift' })).toBeOnTheScreen();
  });

  it('swaps a lift for its easier variant, which has no load to enter', async () => {
    await launchIntoSession();

    await tap('Change or skip', 'Easier today: Bodyweight squat', 'Done as planned');

    expect(screen.getByLabelText('Reps')).toHaveDisplayValue('8');
    expect(screen.queryByLabelText('Load')).toBeNull();
  });

  it('adds an extra set to a lift that is done', async () => {
    await launchIntoSession();
    await logRounds(2);

    await tap(/^Goblet squat/, 'Add a set', /^Effort 8/);

    expect(control('Round 3')).toHaveTextContent(/effort 8/);
  });

  it('takes a set out of the target when cardio is done in its place', async () => {
    await launchIntoSession();
    await logRound();

    await tap('Tracking', /^Cardio/);
    await type('Minutes', '2');
    await tap('Save');
    await finishEarly();

    expect(screen.getByText(/^Goblet squat: all 5 reps/)).toBeOnTheScreen();
  });

  it('remembers how a lift was last tracked', async () => {
    const phone = await launchIntoSession();
    await tap('Tracking', /^Cardio/);

    await phone.restart();
    await tap('Back to your session');

    expect(control('Log cardio for this set')).toBeOnTheScreen();
  });

  it('asks for a barbell lift’s first weight', async () => {
    await launchIntoSession(onboarded({ level: 'intermediate' }, 'bar-beside-bell-3'));

    await type('Weight with the bar, in kg', '42,5');
    await tap('Use this weight');

    expect(screen.getAllByText('4 reps · 42.5 kg')).toHaveLength(3);
  });
});

describe('ending the session', () => {
  it('partway through a lift warns that its missing sets count as 0', async () => {
    await launchIntoRest();

    await tap('Finish');

    expect(
      screen.getByText(/Goblet squat: the missing sets will count as 0 reps/),
    ).toBeOnTheScreen();
  });

  it('with nothing logged keeps the day to do', async () => {
    await launchIntoSession();

    await tap('Finish');

    expect(control('Start session')).toBeOnTheScreen();
  });

  it('by discarding it first names what will be lost', async () => {
    await launchIntoSession();
    await logRound();

    await tap('Discard session');

    expect(screen.getByText(/will be lost \(1 set\)/)).toBeOnTheScreen();
  });

  it('the next morning does not count the night as training', async () => {
    await launchIntoSession();
    await putAway(180);
    await logRounds(2);

    await putAway(20 * 3600);
    await finishEarly();

    expect(screen.getByLabelText('3 min')).toBeOnTheScreen();
  });
});
