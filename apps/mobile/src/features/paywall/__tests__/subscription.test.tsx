import { routes } from '@rung/contract';
import {
  finishEarly,
  getControl,
  justOnboarded,
  launch,
  launchAsSubscriber,
  launchIntoSession,
  logRounds,
  simulate,
  tap,
  trainedOn,
  type,
  wait,
  waitInBackground,
} from '@test/support/app';
import { exhaustFreeReads, finishSquats, trainAgain, TRIAL } from '@test/support/freeUser';
import { screen } from '@testing-library/react-native';

describe('a free user’s Summary', () => {
  it('has the coach’s read while the free reads last', async () => {
    await launchIntoSession();

    await finishSquats();

    expect(screen.getByText(/^That was 120 kg at effort 7/)).toBeOnTheScreen();
  });

  it('says how many free reads are left', async () => {
    await launchIntoSession();

    await finishSquats();

    expect(screen.getByText('1 free read left')).toBeOnTheScreen();
  });

  it('offers the subscription in place of the read once they are used up', async () => {
    await exhaustFreeReads();
    await tap('Done');

    await trainAgain();

    expect(getControl(/^The coach’s read/)).toHaveTextContent(/Part of Rung Coach/);
  });
});

describe('the paywall', () => {
  async function openPaywall(outcome = 'approves') {
    const phone = await launch(trainedOn(['2027-01-01']));
    phone.billing.outcome = outcome;
    await tap('Coach chat');
    return phone;
  }

  it('offers no trial before the first session', async () => {
    await launch(justOnboarded());

    await tap('Coach chat');

    expect(getControl('Subscribe')).toBeOnTheScreen();
  });

  it('leads on to the feature that was tapped', async () => {
    await openPaywall();

    await tap(TRIAL);

    expect(screen.getByText('Ask your coach')).toBeOnTheScreen();
  });

  it.each([
    ['cancels', /nothing was charged/],
    ['refuses', /did not complete the purchase/],
  ])('says so when the store %s', async (outcome, message) => {
    await openPaywall(outcome);

    await tap(TRIAL);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('offers a retry when the store is unreachable', async () => {
    const { billing } = await openPaywall('times-out');
    await wait(3);
    billing.outcome = 'approves';

    await tap('Try again');

    expect(screen.getByText('$59.99')).toBeOnTheScreen();
  });
});

describe('a subscriber', () => {
  describe('who can reach neither the store nor the server', () => {
    beforeEach(async () => {
      const phone = await launchAsSubscriber();
      phone.billing.outcome = 'times-out';
      await simulate(() => phone.network.turn(false));
      await phone.restart();
      await wait(3);
    });

    it('keeps the subscription', async () => {
      await tap('Coach chat');

      expect(screen.getByText('Ask your coach')).toBeOnTheScreen();
    });

    it('keeps the daily brief', () => {
      expect(screen.getByText(/It opens with the goblet squat: 2 rounds of 5/)).toBeOnTheScreen();
    });
  });

  describe('who is run down', () => {
    beforeEach(async () => {
      await launchAsSubscriber();
      await tap('Start session', 'I’m warm');
      await logRounds(2, { effort: 9 });
      await finishEarly();
      await tap('Done');
      await waitInBackground(48 * 3600);

      await tap(/^Readiness$/, 'Enter last night’s sleep');
      await type('Hours asleep', '5');
      await tap('Save', 'Back');
    });

    it('gets 70% of the reps', () => {
      expect(getControl('Goblet squat')).toHaveTextContent(/2 × 4/);
    });

    it('is told why the day is lighter', () => {
      expect(
        screen.getByText('Your readiness is 30, so today is 70% of the reps.'),
      ).toBeOnTheScreen();
    });
  });

  it('opens a cited session from an answer', async () => {
    await launchAsSubscriber(trainedOn(['2027-01-01']));
    await tap('Coach chat');
    await type('Your question', 'hows my squat');

    await tap('Send', 'Fri 1 Jan');

    expect(getControl('Delete session')).toBeOnTheScreen();
  });

  async function askOffline() {
    const phone = await launchAsSubscriber();
    await simulate(() => phone.network.turn(false));
    await tap('Coach chat', 'How is my squat going?');
    return phone;
  }

  it('is told that chat needs connection', async () => {
    await askOffline();

    expect(screen.getByText(/needs connection/)).toBeOnTheScreen();
  });

  it('does not have a question that was asked offline sent later', async () => {
    const phone = await askOffline();

    await simulate(() => phone.network.turn(true));

    expect(await phone.callServer(routes.getChat)).toEqual({ messages: [] });
  });

  it('reads the last 30 sessions from Reviews', async () => {
    await launchAsSubscriber(trainedOn(['2027-01-01', '2027-01-04']));

    await tap('Reviews', 'Last 30', 'Read last 30 sessions');

    expect(screen.getByText(/^These 2 sessions took 4 days/)).toBeOnTheScreen();
  });

  it('has a weekly conditioning target', async () => {
    await launchAsSubscriber(trainedOn(['2027-01-04']));

    await tap('Progress');

    expect(screen.getByText('0 of 60')).toBeOnTheScreen();
  });
});
