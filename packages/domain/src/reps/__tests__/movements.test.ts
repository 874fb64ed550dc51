import { countReps } from '@rung/domain';
import { film } from './figure';
import {
  AT_BELL,
  BACKSWING,
  bothArms,
  clean,
  GOBLET,
  HINGED,
  OVERHEAD,
  press,
  pushPress,
  RACK,
  row,
  snatch,
  squat,
  STAND,
  SUPPORTED,
  swing,
  times,
  wholeSet,
} from './moves';

const OTHER_RACK = { freeArm: 15, freeForearm: 170 };

describe.each([
  ['the side', { turn: 90 }],
  ['the front', { turn: 0 }],
  ['the floor, close and at an angle', { turn: 315, lensHeight: 0.1, metresAway: 2.2 }],
])('a set filmed from %s, with its pick-up and parking', (_, view) => {
  const count = (movement, moves) => countReps(movement, film(wholeSet(moves), view)).length;

  it.each([
    ['goblet squats', 'squat', [[1000, GOBLET], ...times(3, squat())]],
    ['rack squats', 'squat', [...clean(), ...times(3, squat({}, RACK))]],
    ['overhead squats', 'squat', [[1500, OVERHEAD], ...times(3, squat({}, OVERHEAD))]],
    ['squats with hanging arms', 'squat', [[1000, STAND], ...times(3, squat({}, STAND))]],
    ['presses', 'press', [...clean(), ...times(3, press())]],
    ['push presses', 'press', [...clean(), ...times(3, pushPress())]],
    [
      'two-hand presses',
      'press',
      times(3, [
        [1000, GOBLET],
        [900, bothArms(175)],
      ]),
    ],
    ['one-arm rows', 'row', [[800, SUPPORTED], ...times(3, row())]],
    [
      'two-hand rows',
      'row',
      times(3, [
        [900, HINGED],
        [700, { ...HINGED, ...bothArms(-90, 0) }],
      ]),
    ],
    ['swings', 'swing', times(3, swing())],
    [
      'one-arm swings',
      'swing',
      times(3, swing({ freeArm: -100, freeForearm: -100 }, { freeArm: 0, freeForearm: 0 })),
    ],
    [
      'dead-stop swings',
      'swing',
      times(3, [...swing(), [400, BACKSWING], [500, AT_BELL], [2000, AT_BELL]]),
    ],
    ['snatches', 'snatch', times(3, snatch())],
    ['half snatches', 'snatch', times(3, [...snatch(), [1000, RACK]])],
  ])('counts three %s', (_, movement, moves) => {
    expect(count(movement, moves)).toBe(3);
  });

  it.each(['squat', 'press', 'row', 'swing', 'snatch'])(
    'counts no %s for holding the bell',
    movement => {
      expect(count(movement, times(2, [[1000, STAND]]))).toBe(0);
    },
  );

  it.each([
    ['a squat half way down', 'squat', [[1000, GOBLET], ...squat({ thigh: 50 })]],
    ['a press half way up', 'press', [...clean(), ...press({ arm: 95 })]],
    ['a row half way up', 'row', [[800, SUPPORTED], ...row({ arm: -45 })]],
    ['a swing to the hips', 'swing', times(2, swing({}, bothArms(35)))],
    ['a swing in a set of snatches', 'snatch', swing()],
    ['a press in a set of snatches', 'snatch', [...clean(), ...press()]],
    [
      'a change of hands between presses',
      'press',
      [...clean(), ...swing(), [400, BACKSWING], [600, OTHER_RACK]],
    ],
    [
      'a change of hands between squats',
      'squat',
      [...clean(), ...swing(), [400, BACKSWING], [600, OTHER_RACK]],
    ],
    [
      'a free arm held out behind',
      'row',
      [
        [800, HINGED],
        [600, { ...HINGED, freeArm: -90, freeForearm: -90 }],
      ],
    ],
  ])('counts nothing for %s', (_, movement, moves) => {
    expect(count(movement, moves)).toBe(0);
  });

  it('counts a long hold overhead once', () => {
    expect(count('press', [...clean(), [800, OVERHEAD], [10_000, OVERHEAD], [900, RACK]])).toBe(1);
  });
});

it('counts double presses when the far elbow is guessed just above the shoulder', () => {
  const lowered = { ...RACK, freeArm: 94, freeForearm: 170 };
  const presses = times(3, [
    [800, bothArms(175)],
    [300, bothArms(175)],
    [900, lowered],
    [300, lowered],
  ]);

  expect(
    countReps('press', film(wholeSet([[1000, GOBLET], ...presses]), { turn: 90 })),
  ).toHaveLength(3);
});

it.each([
  ['squat', GOBLET, { ...GOBLET, thigh: 12 }, squat()],
  ['row', SUPPORTED, { ...SUPPORTED, arm: -10 }, row()],
])('leaves the settling before a %s out of its time', (movement, held, settled, rep) => {
  const trace = film([[1000, held], [1000, settled], ...rep], { turn: 90 });

  expect(countReps(movement, trace)[0].startMs).toBeGreaterThanOrEqual(2000);
});
