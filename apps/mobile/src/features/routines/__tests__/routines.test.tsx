import { countTo } from '@rung/domain';
import {
  finishEarly,
  getControl,
  launch,
  logRound,
  logRounds,
  onboarded,
  tap,
  trainedOn,
  type,
} from '@test/support/app';
import { aPair, aRoutine, saved, scheduled } from '@test/support/routines';
import { screen } from '@testing-library/react-native';

const morning = aRoutine('Morning', ...aPair('goblet-squat', 'two-hand-row'));
const evening = aRoutine('Evening', 'deadlift');

const launchWith = (...routines) => launch([...onboarded(), ...saved(...routines)]);

async function openEditor() {
  await launchWith(morning);
  await tap(/^Morning/, 'Edit routine');
}

it('a beginner’s Home says nothing of routines', async () => {
  await launch();

  expect(screen.queryByText(/routine/i)).toBeNull();
});

describe('building a routine', () => {
  it('needs only its lifts, because the name, rounds, reps and rest come filled in', async () => {
    await launch();
    await tap('Programs', 'Routines', 'New routine', 'Add lifts');
    await type('Find a lift', 'goblet');
    await tap(/^Goblet squat/);
    await type('Find a lift', 'deadlift');
    await tap(/^Deadlift/, 'Add 2 lifts', 'Save routine');

    expect(screen.getByRole('heading', { name: 'Goblet squat and deadlift' })).toBeOnTheScreen();
    expect(screen.getAllByText('2 × 5 · 12 kg')).toHaveLength(2);
  });

  it('prescribes the rounds that were typed', async () => {
    await openEditor();
    await tap(/^Goblet squat/);
    await type('Rounds to start at', '4');
    await tap('Done', 'Save routine');

    expect(screen.getByText('4 × 5 · 12 kg · Alternates with two-hand row')).toBeOnTheScreen();
  });

  it('makes a pair of two neighbours', async () => {
    await launchWith(aRoutine('Noon', 'goblet-squat', 'deadlift'));
    await tap(/^Noon/, 'Edit routine', 'Alternate Goblet squat and Deadlift', 'Save routine');

    expect(screen.getByText('2 × 5 · 12 kg · Alternates with deadlift')).toBeOnTheScreen();
  });

  it('says so when a range ends under its start', async () => {
    await openEditor();
    await tap(/^Goblet squat/);
    await type('Reps to build to', '3');
    await tap('Done');

    expect(screen.getByText('This cannot be under the start.')).toBeOnTheScreen();
  });

  it('puts a lift on the minute', async () => {
    await openEditor();
    await tap(
      /^Goblet squat/,
      'On the minute',
      'Done',
      'Save routine',
      'Start routine',
      'Skip the warm-up',
    );

    expect(getControl('Start 6 minutes')).toBeOnTheScreen();
  });

  it('refuses a name of 41 characters', async () => {
    await openEditor();
    await type('Name', 'x'.repeat(41));
    await tap('Save routine');

    expect(screen.getByText('Use 1 to 40 characters.')).toBeOnTheScreen();
  });

  it('asks before going back loses a change', async () => {
    await openEditor();
    await tap('Move Two-hand row up', 'Back');

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });

  it('is refused at once when there are 30', async () => {
    await launchWith(...countTo(30).map(number => aRoutine(`Routine ${number}`, 'halo')));
    await tap('All routines', 'New routine');

    expect(
      screen.getByText('You can keep 30 routines. Delete one to make room.'),
    ).toBeOnTheScreen();
  });

  it('can begin from a program’s day', async () => {
    await launch();
    await tap('Programs', /First Bell/, 'Save as a routine');
    await type('Name', 'Day one');
    await tap('Save routine');

    expect(screen.getByRole('heading', { name: 'Day one' })).toBeOnTheScreen();
  });

  it('can begin from a past session', async () => {
    await launch(trainedOn(['2027-01-02']));
    await tap('Progress', 'History', /First Bell/, 'Save as a routine', 'Save routine');

    expect(screen.getByText('2 × 7 each side · 12 kg')).toBeOnTheScreen();
  });
});

describe('training a routine', () => {
  it('starts from Home, and ends in a decision with its reason', async () => {
    await launchWith(evening);
    await tap('Start Evening', 'Skip the warm-up');
    await logRounds(2);
    await tap('Finish session');

    expect(screen.getByText(/^Deadlift: .*so next time is 2 rounds of 6/)).toBeOnTheScreen();
  });

  it('does not replace an open session that has a set in it', async () => {
    await launchWith(morning, evening);
    await tap('Start Morning', 'Skip the warm-up');
    await logRound();
    await tap('Leave it running', 'Start Evening');

    expect(screen.getByText('Finish or discard your open session first.')).toBeOnTheScreen();
  });

  it('keeps its name in History after the routine is deleted', async () => {
    await launchWith(evening);
    await tap('Start Evening', 'Skip the warm-up');
    await logRound();
    await finishEarly();
    await tap('Done', /^Evening/, 'Delete routine', 'Delete it', 'Progress', 'History');

    expect(getControl(/Evening/)).toBeOnTheScreen();
  });
});

describe('routines on the training days', () => {
  it('say which program they would end', async () => {
    await launchWith(morning);
    await tap(/^Morning/, /^Training days/);

    expect(screen.getByText(/^This ends First Bell, in week 1/)).toBeOnTheScreen();
  });

  it('head Home in the order in which they were picked', async () => {
    await launchWith(morning, evening);
    await tap('All routines', /^Training days/, 'Evening', 'Morning', 'Put on my training days');

    expect(screen.getByRole('heading', { name: 'Evening' })).toBeOnTheScreen();
    expect(screen.getByText('Strength · Your routine · Then Morning')).toBeOnTheScreen();
  });

  it('are what Ask advises, under a name that stays as it was typed', async () => {
    await launch([...onboarded(), ...scheduled({ ...morning, name: '{{size}} $t(home.ask)' })]);
    await tap('Ask what to train today');

    expect(screen.getByRole('heading', { name: '{{size}} $t(home.ask)' })).toBeOnTheScreen();
    expect(screen.getByText(/^It is your next routine/)).toBeOnTheScreen();
  });
});
