import { entriesOf, LIFT_IDS, LIFTS, OTHER_NAMES, searchLifts } from '@rung/domain';

it.each([
  ['turkish get up', 'get-up'],
  ['TGU', 'get-up'],
  ['turk', 'get-up'],
  ['getups', 'get-up'],
  ['rdl', 'barbell-romanian-deadlift'],
  ['kettlebell swing', 'two-hand-swing'],
  ['kettle bell swings', 'two-hand-swing'],
  [' KB  Swing ', 'two-hand-swing'],
  ['ohp', 'press'],
  ['military press', 'press'],
  ['presses', 'press'],
  ['Overhead Press (Kettlebell)', 'press'],
  ['Overhead Press (Barbell)', 'barbell-press'],
  ['clean and jerk', 'long-cycle'],
  ['clean & press', 'clean-and-press'],
  ['farmers walk', 'farmer-carry'],
  ['Farmer’s carries', 'farmer-carry'],
  ['pistol', 'single-leg-squat'],
  ['pushups', 'push-up'],
  ['pull', 'pull-up'],
  ['dead lift', 'deadlift'],
  ['squat goblet', 'goblet-squat'],
])('finds "%s" first as %s', (search, liftId) => {
  expect(searchLifts(search)[0]).toBe(liftId);
});

it('finds every lift first by its own name', () => {
  expect(LIFT_IDS.filter(liftId => searchLifts(LIFTS[liftId].name)[0] !== liftId)).toEqual([]);
});

it('gives no other name to two lifts', () => {
  const ambiguous = entriesOf(OTHER_NAMES).flatMap(([liftId, names]) =>
    names.filter(name => searchLifts(name)[0] !== liftId),
  );

  expect(ambiguous).toEqual([]);
});

it('lists lifts with the word in their name before others of their kind', () => {
  expect(searchLifts('lunge')).toEqual([
    'bodyweight-lunge',
    'reverse-lunge',
    'side-lunge',
    'split-squat',
  ]);
});

it('finds lifts by their kind', () => {
  expect(searchLifts('core')).toEqual(['dead-bug', 'plank', 'side-plank', 'halo', 'windmill']);
});

it('keeps a lift in the list at every letter as its name is typed', () => {
  const name = 'kettlebell snatches';
  const typed = [...name].map((_, index) => name.slice(0, index + 1));

  expect(typed.filter(search => !searchLifts(search).includes('snatch'))).toEqual([]);
});

it('lists every lift for an empty search', () => {
  expect(searchLifts(' ')).toEqual(LIFT_IDS);
});

it.each(['bench press', 'гиря'])('finds nothing for "%s"', search => {
  expect(searchLifts(search)).toEqual([]);
});
