import { routes } from '@rung/contract';
import {
  getControl,
  launchAsSubscriber,
  launchIntoSession,
  logRound,
  simulate,
  tap,
  wait,
} from '@test/support/app';
import { focusManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

const onHome = text => screen.queryByText(text, { includeHiddenElements: true });

/** As iOS does when a swipe back starts to uncover the first screen. */
function startSwipingBack() {
  const [tabs] = screen.root.findAll(({ type }) => type === 'RNSScreen');
  return simulate(() => tabs.props.onWillAppear());
}

describe('Home, under a session,', () => {
  it('is not drawn again', async () => {
    await launchIntoSession();

    await logRound();

    expect(onHome('Start session')).toBeOnTheScreen();
  });

  it('is up to date once the session is left running', async () => {
    await launchIntoSession();

    await tap('Leave it running');

    expect(getControl('Resume session')).toBeOnTheScreen();
  });

  it('is up to date as soon as a swipe back shows it', async () => {
    await launchIntoSession();

    await startSwipingBack();

    expect(onHome('Resume session')).toBeOnTheScreen();
  });

  it('asks for its brief only once when the app comes to the front', async () => {
    const phone = await launchAsSubscriber();
    await tap('Start session');
    const api = jest.spyOn(phone.services, 'api');

    await simulate(() => focusManager.onFocus());
    await wait(1);

    expect(api.mock.calls.filter(([route]) => route === routes.read)).toHaveLength(1);
  });
});
