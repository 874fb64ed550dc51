import { launchAsSubscriber, onboarded, simulate, tap, type } from '@test/support/app';
import { aSessionOf, aTarget } from '@test/support/builders';
import { screen } from '@testing-library/react-native';

const stalled = () => [
  ...onboarded(),
  ...['2026-12-28', '2026-12-30', '2027-01-01'].map(date =>
    aSessionOf(aTarget(), { effort: 9 }, { date }),
  ),
];

describe('the week’s review', () => {
  it('takes the offer that it advises with one tap', async () => {
    await launchAsSubscriber(stalled());

    await tap('Reviews', 'Do 3 × 3');

    expect(screen.getByText(/3 × 3 · 12 kg/)).toBeOnTheScreen();
  });

  it('can be read again offline', async () => {
    const phone = await launchAsSubscriber(stalled());
    await tap('Reviews');
    await simulate(() => phone.network.turn(false));
    await phone.restart();

    await tap('Reviews');

    expect(screen.getByText('Get the goblet squat moving again')).toBeOnTheScreen();
  });
});

describe('a read that is open under its session', () => {
  async function openRead() {
    const phone = await launchAsSubscriber([...onboarded(), aSessionOf(aTarget())]);
    await tap('Progress', 'History', /Free session/, 'The coach’s read');
    screen.getByText(/^That was 120 kg/);
    return phone;
  }

  async function correctToNineReps() {
    await tap('Round 2');
    await type('Reps', '9');
    await tap('Save', 'Done');
  }

  it('is written again after a correction', async () => {
    await openRead();

    await correctToNineReps();

    expect(screen.getByText(/^That was 168 kg/)).toBeOnTheScreen();
  });

  it('is taken away after a correction made offline', async () => {
    const phone = await openRead();
    await simulate(() => phone.network.turn(false));

    await correctToNineReps();

    expect(screen.queryByText(/^That was/)).toBeNull();
  });
});
