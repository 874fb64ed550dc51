import { getControl, launch, simulate, tap, type, wait, waitInBackground } from '@test/support/app';
import { screen } from '@testing-library/react-native';

async function openCardio() {
  const phone = await launch();
  await tap(/^Cardio$/);
  return phone;
}

async function pairStrap() {
  await wait(0.5);
  await tap('Chest strap 2B9E');
}

async function goLiveWithStrap() {
  const phone = await openCardio();
  await tap('Start the clock', 'Connect a heart rate monitor');
  await pairStrap();
  return phone;
}

async function beatFor(seconds, strap, bpm) {
  for (let second = 0; second < seconds; second += 4) {
    await simulate(() => strap.beat(bpm));
    await wait(4);
  }
}

describe('logged cardio', () => {
  it('reads "12,5" as 12.5', async () => {
    await openCardio();
    await type('Minutes', '75');
    await type('Distance in km (optional)', '12,5');

    await tap('Save');

    expect(screen.getByText('1:15:00 · 12.5 km · 6:00 per km')).toBeOnTheScreen();
  });

  it('reads "2,000" metres as two thousand', async () => {
    await openCardio();
    await tap('Row');
    await type('Minutes', '8');

    await type('Distance in m (optional)', '2,000');

    expect(screen.getByText('2:00 per 500 m')).toBeOnTheScreen();
  });

  it.each(['0', '601', 'soon'])('names the limit for "%s" minutes', async minutes => {
    await openCardio();
    await type('Minutes', minutes);

    await tap('Save');

    expect(screen.getByText('Enter a time from 1 second to 10 hours.')).toBeOnTheScreen();
  });

  it('refuses a distance that is no number', async () => {
    await openCardio();
    await type('Distance in km (optional)', 'far');

    await tap('Save');

    expect(screen.getByText(/Enter a number above 0/)).toBeOnTheScreen();
  });

  it('asks before going back throws away what was typed', async () => {
    await openCardio();
    await type('Minutes', '30');

    await tap('Back', 'Keep editing');

    expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('30');
  });
});

describe('the cardio clock', () => {
  it('runs on while the app is dead', async () => {
    const phone = await openCardio();
    await tap('Start the clock');

    await waitInBackground(600);
    await phone.restart();

    expect(getControl('Back to your cardio')).toHaveTextContent(/10:00/);
  });

  it('stands still while paused', async () => {
    await openCardio();
    await tap('Start the clock');
    await waitInBackground(60);

    await tap('Pause');
    await waitInBackground(600);

    expect(screen.getByText('1:00')).toBeOnTheScreen();
  });
});

describe('a heart rate monitor', () => {
  it('shows the heart rate and its zone', async () => {
    const { strap } = await goLiveWithStrap();

    await simulate(() => strap.beat(138));

    expect(screen.getByText('138')).toBeOnTheScreen();
    expect(screen.getByText('bpm · Zone 3, steady')).toBeOnTheScreen();
  });

  describe('worn for a minute at 155 bpm', () => {
    beforeEach(async () => {
      const { strap } = await goLiveWithStrap();
      await beatFor(60, strap, 155);
      await tap('Finish', 'Save');
    });

    it('gives the summary its average heart rate', () => {
      expect(screen.getByText('Average 155 bpm')).toBeOnTheScreen();
    });

    it('gives the summary the conditioning load of zone 4', () => {
      expect(screen.getByLabelText('4 conditioning load')).toBeOnTheScreen();
    });
  });

  it.each([
    ['loses skin contact', strap => simulate(strap.loseContact), /No skin contact/],
    ['falls silent', () => wait(6), /sends no reading/],
    ['goes out of range', strap => simulate(strap.leaveRange), /Connecting/],
  ])('that %s says so in place of its last reading', async (_, trouble, message) => {
    const { strap } = await goLiveWithStrap();
    await simulate(() => strap.beat(138));

    await trouble(strap);

    expect(screen.queryByText('138')).toBeNull();
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('reconnects by itself when it is back in range', async () => {
    const { strap } = await goLiveWithStrap();
    await simulate(strap.leaveRange);
    await wait(4);

    await simulate(strap.enterRange);
    await simulate(() => strap.beat(120));

    expect(screen.getByText('120')).toBeOnTheScreen();
  });

  it.each([
    ['off', /Bluetooth is off/],
    ['refused', /not allowed to use Bluetooth/],
  ])('cannot be paired when Bluetooth is %s, and says so', async (state, message) => {
    const { strap } = await launch();
    strap.bluetooth = state;

    await tap('Profile', 'Heart rate monitor');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('gives readiness a resting heart rate after a seated minute', async () => {
    const { strap } = await launch();
    await tap(/Readiness/, 'Take a seated reading');
    await pairStrap();

    await beatFor(64, strap, 54);
    await tap('Save');

    expect(screen.getByText('54 bpm, with no earlier days to compare yet')).toBeOnTheScreen();
  });

  it('has zones that follow the user’s age', async () => {
    await launch();
    await tap('Profile', 'Heart rate zones');

    await type('Your age', '40');
    await tap('Save');

    expect(screen.getByText('They begin at 90, 108, 126, 144, 162 bpm')).toBeOnTheScreen();
  });
});
