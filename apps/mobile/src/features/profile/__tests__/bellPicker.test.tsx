import { getControl, launch, onboarded, tap } from '@test/support/app';

it('keeps the tile of a 35.3 lb bell that is unticked', async () => {
  await launch(onboarded({ unit: 'lb', bellsKg: [12, 16] }));
  await tap('Profile', /^Bells/);

  await tap('35.3 lb');

  expect(getControl('35.3 lb')).not.toBeChecked();
});
