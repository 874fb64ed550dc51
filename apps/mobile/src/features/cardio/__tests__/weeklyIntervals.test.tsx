import { launch, onboarded, tap } from '@test/support/app';
import { screen } from '@testing-library/react-native';

it('fills in the intervals that the program gives for the week', async () => {
  await launch(onboarded({ level: 'intermediate' }, 'long-way-round-3'));

  await tap(/^This week’s intervals/);

  expect(screen.getByText(/^4 × 2 min/)).toBeOnTheScreen();
});
