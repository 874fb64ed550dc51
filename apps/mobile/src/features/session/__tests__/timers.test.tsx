import {
  finishEarly,
  getControl,
  launchIntoRest,
  launchIntoSession,
  onboarded,
  setSwitch,
  tap,
  wait,
  waitInBackground,
} from '@test/support/app';
import { MONDAY } from '@test/support/builders';
import { screen } from '@testing-library/react-native';

describe('a rest', () => {
  it('can be extended', async () => {
    await launchIntoRest();

    await tap('Add 15 s');

    expect(screen.getByText('1:45')).toBeOnTheScreen();
  });

  it('is still right after the app was killed', async () => {
    const phone = await launchIntoRest();

    await waitInBackground(30);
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
    await setSwitch('Sounds', false);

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
  const GET_READY_SECONDS = 5;

  it('is logged in full when its countdown ends', async () => {
    await launchIntoSession();
    await tap(/^Suitcase carry/, 'Time 20 s');

    await waitInBackground(GET_READY_SECONDS + 20);
    await tap('Effort 7: Still crisp');

    expect(screen.getByText('20 s · 12 kg · effort 7')).toBeOnTheScreen();
  });

  it('that is stopped early is logged with the time held', async () => {
    await launchIntoSession();
    await tap(/^Suitcase carry/, 'Time 20 s');

    await waitInBackground(GET_READY_SECONDS + 12);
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

    await waitInBackground(40);

    expect(getControl('Log round 1')).toBeDisabled();
  });

  it('can have a round logged once its timer has ended', async () => {
    await startFirstRound();

    await waitInBackground(50);

    expect(getControl('Log round 1')).toBeEnabled();
  });

  async function logFirstRound() {
    await startFirstRound();
    await waitInBackground(30);
    await tap('Stop the round', 'Log round 1', 'Skip rest');
  }

  it('logs a set for each movement when the reps are confirmed', async () => {
    await logFirstRound();

    await tap('Confirm reps', /^Effort 7/);
    await finishEarly();

    expect(screen.getByLabelText('3 sets')).toBeOnTheScreen();
  });

  it('can have one movement confirmed with a rep fewer', async () => {
    await logFirstRound();

    await tap('Confirm reps', 'Goblet squat down', /^Effort 7/);
    await finishEarly();

    expect(screen.getByLabelText('96 kg lifted')).toBeOnTheScreen();
  });
});
