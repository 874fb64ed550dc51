import { ApiError, routes } from '@rung/contract';
import { launch, onboarded, tap, trainedOn, type } from '@test/support/app';
import { aSessionOf, aTarget } from '@test/support/builders';
import { screen } from '@testing-library/react-native';

const openSession = () => tap('Progress', 'History', /Free session|First Bell/);

describe('correcting a set from 1 rep to 5', () => {
  beforeEach(async () => {
    await launch([...onboarded(), aSessionOf(aTarget(), { reps: [5, 1] })]);
    await openSession();
    await tap('Round 2');
    await type('Reps', '5');
    await tap('Save');
  });

  it('says how the decision changed', () => {
    expect(screen.getByText(/changed from Back off to Add/)).toBeOnTheScreen();
  });

  it('says how the next target changed', () => {
    expect(screen.getByText('Now 2 × 6 · 12 kg, was 2 × 4 · 12 kg')).toBeOnTheScreen();
  });
});

it('puts the day back when the latest session is deleted', async () => {
  await launch(trainedOn(['2027-01-01']));
  await openSession();

  await tap('Delete session', 'Delete it');

  expect(screen.getByText('Now week 1, day 1')).toBeOnTheScreen();
});

it('says that the server refused a correction', async () => {
  const phone = await launch([...onboarded(), aSessionOf(aTarget())]);
  phone.services.api = (route, ...request) =>
    route === routes.uploadSessions
      ? Promise.reject(new ApiError(422, 'This id is already in use.'))
      : phone.server(route, ...request);
  await openSession();

  await tap('Round 2', /^Effort 9/, 'Done');

  expect(screen.getByText(/server would not take it/)).toBeOnTheScreen();
});
