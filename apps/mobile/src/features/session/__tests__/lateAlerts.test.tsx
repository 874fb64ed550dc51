import { getControl, launchIntoSession, logRound, tap } from '@test/support/app';
import { screen } from '@testing-library/react-native';

const OFFER = 'Let rests ring on time';

beforeEach(async () => {
  const { exactAlarms } = await launchIntoSession();
  exactAlarms.turn(false);
});

it('offers exact alarms in the first rest, on a phone that would ring late', async () => {
  await tap('Log this set', /^Effort 7/);

  expect(getControl(OFFER)).toBeOnTheScreen();
});

it('does not offer them again in the session’s later rests', async () => {
  await logRound();

  await tap('Log this set', /^Effort 7/);

  expect(getControl('Skip rest')).toBeOnTheScreen();
  expect(screen.queryByText(OFFER)).toBeNull();
});
