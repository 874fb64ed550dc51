import {
  control,
  finishEarly,
  launch,
  launchIntoSession,
  logRounds,
  onboarded,
  putAway,
  skippedTo,
  tap,
  trainedOn,
  turn,
  type,
} from '@test/support/app';
import { aSessionOf, aTarget, MONDAY } from '@test/support/builders';
import { screen } from '@testing-library/react-native';

const HOUR = 3_600_000;
const squatOnHome = () => control(/^Goblet squat$/);

describe('Home', () => {
  it('names the next session once today’s is done', async () => {
    await launch(trainedOn(['2027-01-04']));

    expect(screen.getByText('Done for today')).toBeOnTheScreen();
    expect(screen.getByText('Wed 6 Jan · 5 lifts · about 22 min')).toBeOnTheScreen();
  });

  it('turns to a rest day when the date changes', async () => {
    await launch(trainedOn(['2027-01-04']));

    await putAway(24 * 3600);

    expect(screen.getByText('Rest day')).toBeOnTheScreen();
  });

  it('advises easy cardio on the day after lifting, and opens it in one tap', async () => {
    await launch(trainedOn(['2027-01-03'], onboarded({ weekdays: [3, 5, 7] })));

    await tap('Ask what to train today');
    expect(screen.getByText(/You lifted yesterday/)).toBeOnTheScreen();
    await tap('Start cardio');

    expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('20');
  });

  it('offers a one-off day when there is no program', async () => {
    await launch(skippedTo(37));

    await tap('Ask what to train today', 'Start it', 'I’m warm');

    expect(screen.getByRole('heading', { name: 'Goblet squat' })).toBeOnTheScreen();
  });

  it('eases back in after a long break, if the user says so', async () => {
    await launch(trainedOn(['2026-12-01', '2026-12-03']));
    expect(squatOnHome()).toHaveTextContent(/2 × 7/);

    await tap('Ease back in');

    expect(squatOnHome()).toHaveTextContent(/2 × 5/);
  });

  it('moves the queue on when a session is skipped', async () => {
    await launch();

    await tap('Skip this session', 'Skip it');

    expect(screen.getByText('First Bell, day 2')).toBeOnTheScreen();
  });

  it('opens a lift’s guide, with the user’s own recent sets', async () => {
    await launch(trainedOn(['2027-01-01']));

    await tap(/^Goblet squat$/);

    expect(screen.getByText(/Knees falling inward/)).toBeOnTheScreen();
    expect(screen.getByText('5, 5 reps')).toBeOnTheScreen();
  });

  it('gives 100 swings from yesterday a home, and leaves the queue alone', async () => {
    await launch();
    await tap('Train off the plan', 'The day before');
    await type('Find a lift', 'two hand Swings');
    await tap('Two-hand swing', 'Log a set');
    await type('Reps', '100');

    await tap(/^Effort 8/, 'Finish', 'Done');

    expect(screen.getByText('First Bell, day 1')).toBeOnTheScreen();
    await tap('Progress', 'History');
    expect(screen.getByText('Yesterday · 1,200 kg')).toBeOnTheScreen();
  });
});

describe('readiness', () => {
  it('shows a dash with no data', async () => {
    await launch();

    expect(control(/Readiness/)).toHaveTextContent(/^—/);
  });

  it('comes from the health store once that is allowed', async () => {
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

    await turn('Apple Health', true);

    expect(screen.getByText('58')).toBeOnTheScreen();
    expect(screen.getByText('66 ms against your usual 60')).toBeOnTheScreen();
  });

  it('says so when the health store allows nothing', async () => {
    const { health } = await launch();
    health.answer = 'refused';
    await tap(/Readiness/);

    await turn('Apple Health', true);

    expect(screen.getByText(/Nothing was allowed/)).toBeOnTheScreen();
  });
});

describe('an earned bell', () => {
  async function earnWith(bellsKg) {
    await launchIntoSession([
      ...onboarded({ bellsKg }),
      aSessionOf(aTarget({ reps: 8, rounds: 4 })),
    ]);
    await logRounds(4);
    await finishEarly();
  }

  it('is used next time after "Move"', async () => {
    await earnWith([12, 16]);

    await tap('Move to 16 kg', 'Done');

    expect(squatOnHome()).toHaveTextContent(/2 × 3 · 16 kg/);
  });

  it('is not used after "Stay"', async () => {
    await earnWith([12, 16]);

    await tap('Stay', 'Done');

    expect(squatOnHome()).toHaveTextContent(/4 × 8 · 12 kg/);
  });

  it('that the user lacks can be added from Summary, and is then offered', async () => {
    await earnWith([12]);

    await tap('Add a bell', 'Save');

    expect(control('Move to 16 kg')).toBeOnTheScreen();
  });
});

describe('Programs', () => {
  it('counts the programs that pass the filters', async () => {
    await launch();

    await tap('Programs', 'Level', 'Advanced', 'Goal', /^Strength/);

    expect(screen.getByText('2 programs')).toBeOnTheScreen();
  });

  it('offers a way out of a filter that nothing passes', async () => {
    await launch();
    await tap('Programs', 'Goal', /^Skill/, 'Equipment', 'With a barbell');

    await tap('Show any equipment');

    expect(screen.getByText('3 programs')).toBeOnTheScreen();
  });

  it('replaces the active program after a confirmation', async () => {
    await launch();
    await tap('Programs', 'More Breath', 'Start this program');
    expect(screen.getByText(/This ends First Bell in week 1/)).toBeOnTheScreen();

    await tap('Start More Breath');

    expect(screen.getByText('Conditioning · Week 1 · Move and breathe')).toBeOnTheScreen();
  });

  it('asks for new weekdays when the program has more days', async () => {
    await launch();

    await tap('Programs', 'More Breath', '4 days', 'Start this program');

    expect(control('Start More Breath')).toBeDisabled();
  });
});

describe('Profile', () => {
  it('shows what removing a bell would change', async () => {
    await launch();

    await tap('Profile', 'Bells', '12 kg');

    expect(screen.getAllByText('Now 2 × 5 · 16 kg, was 2 × 5 · 12 kg')).toHaveLength(3);
  });

  it('offers the same program at the new number of days, from the same week', async () => {
    await launch(skippedTo(7));

    await tap('Profile', 'Training days', 'Friday', 'Save', 'Switch to 2 days', 'Home');

    expect(screen.getByText('First Bell, day 1')).toBeOnTheScreen();
    expect(screen.getByText('Strength · Week 3 · First swings')).toBeOnTheScreen();
  });

  it('offers a new program for a new goal', async () => {
    await launch();

    await tap('Profile', 'Goal', /^Power/);

    expect(control('Start Finding the Snap')).toBeOnTheScreen();
  });

  it('shows loads in pounds', async () => {
    await launch();

    await tap('Profile', 'lb', 'Home');

    expect(squatOnHome()).toHaveTextContent(/26.5 lb/);
  });

  it('exports a row for each set', async () => {
    const phone = await launch([...onboarded(), aSessionOf(aTarget())]);

    await tap('Profile', 'Export as CSV');

    expect(phone.output.sharedFiles[0].text.split('\r\n')).toEqual([
      expect.stringMatching(/^date,session_id,kind,name/),
      expect.stringMatching(/^2027-01-04,.*,set,Goblet squat,,1,,5,,12,7,manual,,$/),
      expect.stringMatching(/^2027-01-04,.*,set,Goblet squat,,2,,5,,12,7,manual,,$/),
    ]);
  });
});

describe('History', () => {
  const openSession = () => tap('Progress', 'History', /Free session|First Bell/);

  it('says what correcting a set changed', async () => {
    await launch([...onboarded(), aSessionOf(aTarget(), { reps: [5, 1] })]);
    await openSession();
    await tap('Round 2');

    await type('Reps', '5');
    await tap('Save');

    expect(screen.getByText(/changed from Back off to Add/)).toBeOnTheScreen();
    expect(screen.getByText('Now 2 × 6 · 12 kg, was 2 × 4 · 12 kg')).toBeOnTheScreen();
  });

  it('puts the day back when the latest session is deleted', async () => {
    await launch(trainedOn(['2027-01-01']));
    await openSession();

    await tap('Delete session', 'Delete it');

    expect(screen.getByText('Now week 1, day 1')).toBeOnTheScreen();
  });
});

describe('Progress', () => {
  it('says what will appear before the first session', async () => {
    await launch();

    await tap('Progress');

    expect(screen.getByText('Nothing to chart yet')).toBeOnTheScreen();
  });

  it('claims no trend from one session', async () => {
    await launch(trainedOn(['2027-01-04']));

    await tap('Progress');

    expect(screen.getByText('Too early')).toBeOnTheScreen();
    expect(
      screen.getByText('Your estimated best single rep was 14 kg on 4 Jan.'),
    ).toBeOnTheScreen();
  });

  it('reads only the chosen period', async () => {
    await launch(trainedOn(['2026-11-02', '2027-01-01', '2027-01-04']));

    await tap('Progress', '4 weeks');

    expect(screen.getByText(/went from 14.4 kg to 14.8 kg since 1 Jan/)).toBeOnTheScreen();
  });
});
