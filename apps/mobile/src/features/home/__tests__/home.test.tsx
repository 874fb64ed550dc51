import {
  finishEarly,
  getControl,
  launch,
  launchIntoSession,
  logRounds,
  onboarded,
  setSwitch,
  skippedTo,
  tap,
  trainedOn,
  type,
  waitInBackground,
} from '@test/support/app';
import { aSessionOf, aTarget, MONDAY } from '@test/support/builders';
import { screen } from '@testing-library/react-native';

const HOUR = 3_600_000;
const squatOnHome = () => screen.getAllByRole('button', { name: /^Goblet squat$/ }).at(-1);

describe('Home', () => {
  it('names the next session once today’s is done', async () => {
    await launch(trainedOn(['2027-01-04']));

    expect(screen.getByText('Done for today')).toBeOnTheScreen();
    expect(screen.getByText('Wed 6 Jan · 5 lifts · about 26 min')).toBeOnTheScreen();
  });

  it('turns to a rest day when the date changes', async () => {
    await launch(trainedOn(['2027-01-04']));

    await waitInBackground(24 * 3600);

    expect(screen.getByText('Rest day')).toBeOnTheScreen();
  });

  it('advises easy cardio on the day after lifting', async () => {
    await launch(trainedOn(['2027-01-03'], onboarded({ weekdays: [3, 5, 7] })));

    await tap('Ask what to train today');

    expect(screen.getByText(/You lifted yesterday/)).toBeOnTheScreen();
  });

  it('opens the cardio that it advises with its minutes filled in', async () => {
    await launch(trainedOn(['2027-01-03'], onboarded({ weekdays: [3, 5, 7] })));

    await tap('Ask what to train today', 'Start cardio');

    expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('20');
  });

  it('offers a one-off day when there is no program', async () => {
    await launch(skippedTo(37));

    await tap('Ask what to train today', 'Start it', 'I’m warm');

    expect(screen.getByRole('heading', { name: 'Goblet squat' })).toBeOnTheScreen();
  });

  it('eases back in after a long break', async () => {
    await launch(trainedOn(['2026-12-01']));

    expect(squatOnHome()).toHaveTextContent(/2 × 5/);
  });

  it('moves the queue on when a session is skipped', async () => {
    await launch();

    await tap('Skip this session', 'Skip it');

    expect(screen.getByText('First Bell: Hinge and row')).toBeOnTheScreen();
  });

  it('opens a lift’s guide', async () => {
    await launch();

    await tap(/^Goblet squat$/);

    expect(screen.getByText(/Knees falling inward/)).toBeOnTheScreen();
  });

  it('shows the user’s own recent sets in a lift’s guide', async () => {
    await launch(trainedOn(['2027-01-01']));

    await tap(/^Goblet squat$/);

    expect(screen.getByText('5, 5 reps')).toBeOnTheScreen();
  });
});

describe('100 swings from yesterday, off the plan', () => {
  beforeEach(async () => {
    await launch();
    await tap('Train off the plan', 'The day before');
    await type('Find a lift', 'two hand Swings');
    await tap('Two-hand swing', 'Log a set');
    await type('Reps', '100');
    await tap(/^Effort 8/, 'Finish', 'Done');
  });

  it('are in History under yesterday', async () => {
    await tap('Progress', 'History');

    expect(screen.getByText('Yesterday · 1,200 kg')).toBeOnTheScreen();
  });

  it('leave the program’s next session where it was', () => {
    expect(screen.getByText('First Bell: Squat and press')).toBeOnTheScreen();
  });
});

describe('readiness', () => {
  it('shows a dash with no data', async () => {
    await launch();

    expect(getControl(/Readiness/)).toHaveTextContent(/^—/);
  });

  async function allowHealthStore() {
    const { health } = await launch();
    const readings = (yesterday, today) => [
      { at: MONDAY - 25 * HOUR, value: yesterday, source: 'watch' },
      { at: MONDAY - HOUR, value: today, source: 'watch' },
    ];
    health.samples = {
      asleep: [{ start: MONDAY - 10 * HOUR, end: MONDAY - 2 * HOUR }],
      hrv: readings(60, 66),
      restingHeartRate: readings(60, 57),
    };
    await tap(/Readiness/);
    await setSwitch('Apple Health', true);
  }

  it('comes from the health store once that is allowed', async () => {
    await allowHealthStore();

    expect(screen.getByText('58')).toBeOnTheScreen();
  });

  it('shows a reading beside the user’s usual one', async () => {
    await allowHealthStore();

    expect(screen.getByText('66 ms against your usual 60')).toBeOnTheScreen();
  });

  it('says so when the health store allows nothing', async () => {
    const { health } = await launch();
    health.answer = 'refused';
    await tap(/Readiness/);

    await setSwitch('Apple Health', true);

    expect(screen.getByText(/Nothing was allowed/)).toBeOnTheScreen();
  });
});

describe('an earned bell', () => {
  async function earnWith(bellsKg) {
    await launchIntoSession([
      ...onboarded({ bellsKg }),
      aSessionOf(aTarget({ reps: 8, rounds: 4 }), {}, { date: '2027-01-01' }),
    ]);
    await logRounds(4);
    await finishEarly();
  }

  it('is used next time after "Move"', async () => {
    await earnWith([12, 16]);

    await tap('Move to 16 kg', 'Done');

    expect(squatOnHome()).toHaveTextContent(/2 × 3 · 16 kg/);
  });

  it('is not used until it is taken', async () => {
    await earnWith([12, 16]);

    await tap('Done');

    expect(squatOnHome()).toHaveTextContent(/4 × 8 · 12 kg/);
  });

  it('that the user lacks can be added from Summary, and is then offered', async () => {
    await earnWith([12]);

    await tap('Add a bell', 'Save');

    expect(getControl('Move to 16 kg')).toBeOnTheScreen();
  });
});
