import { getControl, launch, tap } from '@test/support/app';
import { screen } from '@testing-library/react-native';

it('counts the programs that pass the filters', async () => {
  await launch();

  await tap('Programs', 'Level', 'Advanced', 'Goal', /^Strength/);

  expect(screen.getByText('3 programs')).toBeOnTheScreen();
});

it('offers a way out of a filter that nothing passes', async () => {
  await launch();
  await tap('Programs', 'Goal', /^Skill/, 'Equipment', 'With a barbell');

  await tap('Show any equipment');

  expect(screen.getByText('4 programs')).toBeOnTheScreen();
});

it('warns that starting a program ends the active one', async () => {
  await launch();

  await tap('Programs', 'More Breath', 'Start this program');

  expect(screen.getByText(/This ends First Bell in week 1/)).toBeOnTheScreen();
});

it('replaces the active program after a confirmation', async () => {
  await launch();
  await tap('Programs', 'More Breath', 'Start this program');

  await tap('Start More Breath');

  expect(screen.getByText('Conditioning · Week 1 · Move and breathe')).toBeOnTheScreen();
});

it('starts a program with more days only once the weekdays are picked', async () => {
  await launch();

  await tap('Programs', 'More Breath', '4 days', 'Start this program');

  expect(getControl('Start More Breath')).toBeDisabled();
});

it('shows the day of the week that is picked', async () => {
  await launch();
  await tap('Programs', /First Bell/, '5 days');

  await tap('Day 4');

  expect(screen.getByRole('heading', { name: 'Trunk and carry' })).toBeOnTheScreen();
});

it('says what to do about a program’s pull-ups with no bar', async () => {
  await launch();

  await tap('Programs', 'Level', 'Advanced', 'Goal', /^Strength/, 'Own Weight');

  expect(screen.getByText(/You need a bar to hang from.*swap it for a row/)).toBeOnTheScreen();
});
