import {
  finishEarly,
  getControl,
  launchIntoRest,
  launchIntoSession,
  logRound,
  logRounds,
  onboarded,
  pressBack,
  tap,
  type,
  waitInBackground,
} from '@test/support/app';
import { screen } from '@testing-library/react-native';

describe('logging a set', () => {
  it('takes two taps', async () => {
    await launchIntoSession();

    await tap('Log this set', 'Effort 8: Two reps left');

    expect(screen.getByText('5 reps · 12 kg · effort 8')).toBeOnTheScreen();
  });

  it('steps the load from one owned bell to the next', async () => {
    await launchIntoSession();

    await tap('Log this set', 'Reps up', 'Load up', /^Effort 7/);

    expect(screen.getByText('6 reps · 16 kg · effort 7')).toBeOnTheScreen();
  });

  it.each([
    ['Reps', '501', 'Enter a whole number from 0 to 500.'],
    ['Load', '100,5', 'Enter a weight from 0 to 100 kg.'],
  ])('names the limit when %s is %s', async (label, typed, message) => {
    await launchIntoSession();
    await tap('Log this set');

    await type(label, typed);
    await tap(/^Effort 7/);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('keeps what was typed when it is past the limit', async () => {
    await launchIntoSession();
    await tap('Log this set');

    await type('Load', '100,5');
    await tap(/^Effort 7/);

    expect(screen.getByLabelText('Load')).toHaveDisplayValue('100,5');
  });

  it('can take one side at a time', async () => {
    await launchIntoSession();

    await tap(/^One-arm row/, 'Log this set', 'Left', /^Effort 7/);

    expect(screen.getByText('Round 1, right')).toBeOnTheScreen();
    expect(screen.getAllByText('6 reps · 12 kg · effort 7')).toHaveLength(1);
  });

  it('as a warm-up leaves the round still to do', async () => {
    await launchIntoSession();

    await tap('Log this set', 'It was a warm-up');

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

    await tap('Round 1', 'Remove this set', 'Remove it');

    expect(screen.getByText('Round 1 of 2 · 5 reps · 12 kg')).toBeOnTheScreen();
  });

  describe('on a phone with no space left', () => {
    beforeEach(async () => {
      const phone = await launchIntoSession();
      jest.spyOn(phone.services.storage, 'set').mockImplementation(() => {
        throw new Error('No space left on device');
      });
      await tap('Log this set', /^Effort 7/);
    });

    it('says that it failed', () => {
      expect(screen.getByText(/not saved, because this phone’s storage is full/)).toBeOnTheScreen();
    });

    it('keeps the sheet open', () => {
      expect(screen.getByText('How did that feel?')).toBeOnTheScreen();
    });
  });

  it('is left with the back button, which keeps the session on screen', async () => {
    await launchIntoSession();
    await tap('Log this set');

    await pressBack();

    expect(getControl('Log this set')).toBeOnTheScreen();
  });
});

describe('changing the session', () => {
  it('moves on when a lift is skipped', async () => {
    await launchIntoSession();

    await tap('Change or skip', 'Skip this lift');

    expect(screen.getByRole('heading', { name: 'Deadlift' })).toBeOnTheScreen();
  });

  it('swaps a lift for its easier variant', async () => {
    await launchIntoSession();

    await tap('Change or skip', 'Easier today: Bodyweight squat');

    expect(screen.getByRole('heading', { name: 'Bodyweight squat' })).toBeOnTheScreen();
  });

  it('asks for only the reps of a bodyweight variant', async () => {
    await launchIntoSession();

    await tap('Change or skip', 'Easier today: Bodyweight squat', 'Log this set');

    expect(screen.getByLabelText('Reps')).toHaveDisplayValue('8');
    expect(screen.queryByLabelText('Load')).toBeNull();
  });

  it('counts an easier variant in the place of the lift that it replaces', async () => {
    await launchIntoSession();

    await tap('Change or skip', /^Easier today/);

    expect(screen.getByText(/^Lift 1 of 5/)).toBeOnTheScreen();
  });

  it('adds an extra set to a lift that is done', async () => {
    await launchIntoSession();
    await logRounds(2);

    await tap(/^Goblet squat/, 'Add a set', /^Effort 8/);

    expect(getControl('Round 3')).toHaveTextContent(/effort 8/);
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
    await tap('Resume session');

    expect(getControl('Log cardio for this set')).toBeOnTheScreen();
  });

  it('asks for a barbell lift’s first weight', async () => {
    await launchIntoSession(onboarded({ level: 'intermediate' }, 'bar-beside-bell-3'));

    await type('Weight with the bar, in kg', '42,5');
    await tap('Use this weight');

    expect(screen.getAllByText('4 reps · 42.5 kg')).toHaveLength(3);
  });
});

describe('ending the session', () => {
  it('partway through a lift warns that its target cannot go up', async () => {
    await launchIntoRest();

    await tap('Finish');

    expect(
      screen.getByText(/Goblet squat: with sets missing, the target holds or comes down/),
    ).toBeOnTheScreen();
  });

  it('with nothing logged keeps the day to do', async () => {
    await launchIntoSession();

    await tap('Finish');

    expect(getControl('Start session')).toBeOnTheScreen();
  });

  it('by discarding it first names what will be lost', async () => {
    await launchIntoSession();
    await logRound();

    await tap('Discard session');

    expect(screen.getByText(/will be lost \(1 set\)/)).toBeOnTheScreen();
  });

  it('the next morning does not count the night as training', async () => {
    await launchIntoSession();
    await waitInBackground(180);
    await logRounds(2);

    await waitInBackground(20 * 3600);

    await tap('Finish it on 4 Jan');

    expect(screen.getByLabelText('3 min')).toBeOnTheScreen();
  });
});
