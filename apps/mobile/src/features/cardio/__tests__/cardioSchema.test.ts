import { cardioSchema } from '../useCardioForm';

it.each([
  ['left as it is shown', '2.485', 4000],
  ['changed', '2.5', 4023],
])('reads a run of 4 km whose distance in miles is %s', (_, distance, metres) => {
  const typed = { modality: 'run', minutes: '24', seconds: '', distance, effort: 6 };

  expect(cardioSchema('mi', 4000).parse(typed).distanceM).toBe(metres);
});
