import { launch, onboarded, tap, trainedOn } from '@test/support/app';
import { aSessionOf, aTarget } from '@test/support/builders';
import { screen } from '@testing-library/react-native';

it('says what will appear before the first session', async () => {
  await launch();

  await tap('Progress');

  expect(screen.getByText('Nothing to chart yet')).toBeOnTheScreen();
});

it('claims no trend from one session', async () => {
  await launch(trainedOn(['2027-01-04']));

  await tap('Progress');

  expect(screen.getByText('Too early')).toBeOnTheScreen();
});

it('estimates a best single rep from one session', async () => {
  await launch(trainedOn(['2027-01-04']));

  await tap('Progress');

  expect(screen.getByText('Your estimated best single rep was 14 kg on 4 Jan.')).toBeOnTheScreen();
});

it('does not say that a lift went anywhere when it is where it was', async () => {
  const sessions = ['2027-01-01', '2027-01-04'].map(date => aSessionOf(aTarget(), {}, { date }));
  await launch([...onboarded(), ...sessions]);

  await tap('Progress');

  expect(screen.getByText(/is 14 kg, as it was on 1 Jan/)).toBeOnTheScreen();
});

it('reads only the chosen period', async () => {
  await launch(
    trainedOn(['2026-11-02', '2027-01-01', '2027-01-04'], onboarded({}, 'first-bell-2')),
  );

  await tap('Progress', '4 weeks');

  expect(screen.getByText(/went from 14.4 kg to 14.8 kg since 1 Jan/)).toBeOnTheScreen();
});
