import {
  launchIntoRest,
  launchIntoSession,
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

  it('keeps the set’s screen out of reach', async () => {
    await launchIntoRest();

    expect(screen.queryByText('Log this set')).toBeNull();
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

    expect(phone.output.alerts).toEqual([
      { at: MONDAY + 90_000, title: 'Your rest is over', hasSound: true },
    ]);
  });

  it('that is skipped takes its alert back', async () => {
    const phone = await launchIntoRest();

    await tap('Skip rest');

    expect(phone.output.alerts).toEqual([]);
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
