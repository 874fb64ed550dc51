import { fakeReceipt } from '@dev/billing/fakeBilling';
import { routes } from '@rung/contract';
import {
  getControl,
  launch,
  launchAsSubscriber,
  onboarded,
  simulate,
  tap,
  trainedOn,
  type,
} from '@test/support/app';
import { aSessionOf, aTarget } from '@test/support/builders';
import { loseReplies } from '@test/support/routeFaults';
import { screen } from '@testing-library/react-native';

const FIELD = 'Your question';

async function openChat(entries = trainedOn(['2027-01-01'])) {
  const phone = await launchAsSubscriber(entries);
  await tap('Coach chat');
  return phone;
}

async function ask(question) {
  await type(FIELD, question);
  await tap('Send');
}

it('shows a question once when it is sent again after a lost reply', async () => {
  const mend = loseReplies(await openChat(), routes.chat);
  await ask('which bells do I own');
  mend();

  await tap('Send');

  expect(screen.getAllByText('which bells do I own')).toHaveLength(1);
});

it('asks a follow-up that is tapped', async () => {
  await openChat();

  await tap('How was my last session?', 'What is my next session?');

  expect(screen.getByText(/Your session today is First Bell/)).toBeOnTheScreen();
});

it('takes the way out of a stall from the answer, with an undo', async () => {
  const start = onboarded();
  const hard = date => aSessionOf(aTarget({ reps: 7 }), { effort: 9 }, { date });
  await openChat([...start, ...['2026-12-28', '2026-12-30', '2027-01-01'].map(hard)]);
  await ask('why is my squat stuck?');

  await tap('Do 3 × 4');

  expect(getControl('Undo')).toBeOnTheScreen();
});

it('heads an emergency with what to do', async () => {
  await openChat();

  await ask('I have chest pain');

  expect(
    screen.getByRole('heading', { name: 'Stop, and call emergency services now.' }),
  ).toBeOnTheScreen();
});

it('says by how much a question is too long', async () => {
  await openChat();

  await type(FIELD, 'a'.repeat(503));

  expect(screen.getByText(/^That is 3 characters too long/)).toBeOnTheScreen();
  expect(getControl('Send')).toBeDisabled();
});

describe('when a trial ends inside chat', () => {
  async function askAfterItEnds() {
    const phone = await launch(trainedOn(['2027-01-01']));
    const { id } = await phone.callServer(routes.getMe);
    await phone.callServer(routes.addPurchase, fakeReceipt(id, { days: 7, isTrial: true }));
    await phone.restart();
    await tap('Coach chat');
    await phone.callServer(routes.addPurchase, fakeReceipt(id, { days: -1, isTrial: true }));
    await ask('how is my squat');
  }

  it('leads to the paywall', async () => {
    await askAfterItEnds();

    expect(getControl('Restore')).toBeOnTheScreen();
  });

  it('keeps the way to the plans once the paywall is closed', async () => {
    await askAfterItEnds();

    await tap('Close');

    expect(getControl('See plans')).toBeOnTheScreen();
  });
});

it('says what to do in an emergency while it cannot answer', async () => {
  const phone = await openChat();

  await simulate(() => phone.network.turn(false));

  expect(screen.getByText(/call emergency services/)).toBeOnTheScreen();
});
