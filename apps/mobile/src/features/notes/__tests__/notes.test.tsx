import {
  finishEarly,
  launch,
  launchIntoSession,
  logRound,
  tap,
  trainedOn,
  type,
} from '@test/support/app';
import { screen } from '@testing-library/react-native';

it('shows a note on a lift again the next time that it comes up', async () => {
  await launchIntoSession();
  await logRound();
  await tap('Note');
  await type('Your note', 'Heels on the mat');
  await tap('Save');
  await finishEarly();

  await tap('Done', 'Start it now', 'Skip the warm-up', /^Goblet squat/);

  expect(screen.getByText('Heels on the mat')).toBeOnTheScreen();
});

describe('a note on a past session', () => {
  async function write(note) {
    await launch(trainedOn(['2027-01-01']));
    await tap('Progress', 'History', /^1 January/, 'Add a note on this session');
    await type('Your note', note);
  }

  it('shows once it is saved', async () => {
    await write('Hot garage');

    await tap('Save');

    expect(screen.getByText('Hot garage')).toBeOnTheScreen();
  });

  it('says when it is too long', async () => {
    await write('a'.repeat(1001));

    await tap('Save');

    expect(screen.getByText(/at most 1,000 characters/)).toBeOnTheScreen();
  });

  it('is not thrown away without a question', async () => {
    await write('Hot garage');

    await tap('Close');

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });
});
