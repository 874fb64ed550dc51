import { control, launch, onboarded, skippedTo, tap, trainedOn, type } from '@test/support/app';
import { aSessionOf, aTarget } from '@test/support/builders';
import { screen } from '@testing-library/react-native';

const squatOnHome = () => control(/^Goblet squat$/);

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
