import { launch, tap, trainedOn } from '@test/support/app';
import { screen } from '@testing-library/react-native';

// The first has the two-hand press, and the second the floor press.
async function openHistory(dates = ['2026-12-30', '2027-01-01']) {
  await launch(trainedOn(dates));
  await tap('Progress', 'History');
}

it('opens a session from its day in an earlier month', async () => {
  await openHistory();

  await tap('The month before', '30 December 2026 · 1 session');

  expect(screen.getByRole('heading', { name: 'First Bell, week 1, day 1' })).toBeOnTheScreen();
});

it('lists the sessions of a day that has two', async () => {
  await openHistory(['2027-01-01', '2027-01-01']);

  await tap('1 January · 2 sessions');

  expect(screen.getAllByRole('button', { name: /First Bell/ })).toHaveLength(2);
});

it('goes to a month of another year, and says when nothing is that old', async () => {
  await openHistory();

  await tap(/^January 2027/, 'The year before', 'Mar');

  expect(screen.getByText('Nothing this far back')).toBeOnTheScreen();
});

it('shows only the sessions with a lift, and what was done of it', async () => {
  await openHistory();

  await tap('All lifts', 'Floor press');

  expect(screen.getByRole('button', { name: /First Bell/ })).toHaveTextContent(
    /Fri 1 Jan · 2\s×\s5 · 12\skg · effort 7/,
  );
});

it('does a session again at today’s targets', async () => {
  await openHistory();
  await tap(/week 1, day 1/, 'Do this again');

  await tap('Start it', 'Skip the warm-up', 'Log this set');

  expect(screen.getByLabelText('Reps')).toHaveDisplayValue('7');
});
