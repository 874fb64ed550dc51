import { screen } from '@testing-library/react-native';
import { launch, tap, type } from '@test/support/app';

it('has no score again once mistyped sleep is cleared', async () => {
  await launch();
  await tap(/Readiness/, 'Enter last night’s sleep');
  await type('Hours asleep', '0.75');
  await tap('Save');

  await tap('Clear the typed sleep', 'Clear');

  expect(screen.getByText('No data yet')).toBeOnTheScreen();
});
