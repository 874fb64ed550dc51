import { routes } from '@rung/contract';
import {
  finishEarly,
  getControl,
  justOnboarded,
  launch,
  launchIntoSession,
  logRound,
  simulate,
  tap,
  trainedOn,
  wait,
} from '@test/support/app';
import { anId } from '@test/support/builders';
import { holdRoute, loseRequests } from '@test/support/routeFaults';
import { screen } from '@testing-library/react-native';

const TRIAL = 'Start 7-day free trial';
const chat = () => screen.queryByText('Ask your coach');

async function openPaywallForChat() {
  const phone = await launch(trainedOn(['2027-01-01']));
  await tap('Coach chat');
  return phone;
}

it('stays on the tabs when it is closed while a purchase is verified', async () => {
  const release = holdRoute(await openPaywallForChat(), routes.addPurchase);
  await tap(TRIAL, 'Close');

  await simulate(release);

  expect(screen.getByText('Rung Coach is on.')).toBeOnTheScreen();
  expect(getControl('Programs')).toBeOnTheScreen();
});

it('blames the store, and not the payment method, for a timeout', async () => {
  const { billing } = await openPaywallForChat();
  billing.outcome = 'times-out';

  await tap(TRIAL);
  await wait(3);

  expect(screen.getByText('The store did not answer. Try again in a moment.')).toBeOnTheScreen();
});

it('leads on when a pending purchase is approved', async () => {
  const { billing } = await openPaywallForChat();
  billing.outcome = 'approves-later';
  await tap(TRIAL);

  await wait(10);

  expect(chat()).toBeOnTheScreen();
});

it('restores a purchase that comes after another account’s receipt', async () => {
  const { billing, callServer } = await openPaywallForChat();
  await billing.purchase('rung.coach.month', anId());
  await billing.purchase('rung.coach.month', (await callServer(routes.getMe)).id);

  await tap('Restore');

  expect(chat()).toBeOnTheScreen();
});

describe('a purchase that does not reach the API', () => {
  let phone;
  let mend;
  beforeEach(async () => {
    phone = await openPaywallForChat();
    mend = loseRequests(phone, routes.addPurchase);
    await tap(TRIAL);
  });

  it('is said to have gone through', () => {
    expect(screen.getByText(/^Your purchase went through/)).toBeOnTheScreen();
  });

  it('completes by itself within a minute of the API coming back', async () => {
    mend();

    await wait(60);

    expect(chat()).toBeOnTheScreen();
  });

  it('completes on reconnecting, after the app was killed', async () => {
    await simulate(() => phone.network.turn(false));
    await phone.restart();
    mend();

    await simulate(() => phone.network.turn(true));

    expect(screen.getByText('Rung Coach is on.')).toBeOnTheScreen();
  });
});

describe('the automatic offer, after a first session offline', () => {
  async function trainOffline() {
    const phone = await launchIntoSession(justOnboarded());
    await simulate(() => phone.network.turn(false));
    await logRound();
    await finishEarly();
    await tap('Done');
    return phone;
  }

  it('waits until the phone is online', async () => {
    const { network } = await trainOffline();
    expect(screen.queryByText(TRIAL)).toBeNull();

    await simulate(() => network.turn(true));

    expect(getControl(TRIAL)).toBeEnabled();
  });

  it('does not interrupt a run', async () => {
    const { network } = await trainOffline();
    await tap(/^Cardio$/, 'Start the clock', 'Leave it running');

    await simulate(() => network.turn(true));

    expect(screen.queryByText(TRIAL)).toBeNull();
  });
});
