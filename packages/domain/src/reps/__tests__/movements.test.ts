import { countReps } from '@rung/domain';
import { withLegsInvented, withRightForearmGuessed } from './distortions.ts';
import { film } from '@test/fakes/figure';
import {
  AT_BELL,
  BACKSWING,
  bothArms,
  clean,
  GOBLET,
  HINGED,
  leftHanded,
  oneArmSwing,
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
} from '@test/fakes/moves';

const FRONT_QUARTER = { turn: 30, lensHeight: 0.6 };
const OTHER_RACK = { freeArm: 15, freeForearm: 170 };

describe.each([
  ['the side', { turn: 90 }],
  ['the front', { turn: 0 }],
  ['the front quarter', FRONT_QUARTER],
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
    ['one-arm swings', 'swing', times(3, oneArmSwing())],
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

  it.each([
    ['a second', 1000],
    ['ten seconds', 10_000],
  ])('counts no press for an overhead stretch of %s', (_, ms) => {
    expect(
      count('press', [
        [1000, STAND],
        [1500, bothArms(175)],
        [ms, bothArms(175)],
        [1500, STAND],
      ]),
    ).toBe(0);
  });

  it('counts no swing for parking the bell and putting the hands on the head', () => {
    const handsOnHead = bothArms(130, 250);

    expect(
      count('swing', [
        ...swing(),
        [900, AT_BELL],
        [1200, AT_BELL],
        [800, handsOnHead],
        [3000, handsOnHead],
        [1000, STAND],
      ]),
    ).toBe(1);
  });

  it('counts a long hold overhead once', () => {
    expect(count('press', [...clean(), [800, OVERHEAD], [10_000, OVERHEAD], [900, RACK]])).toBe(1);
  });
});

it.each([
  ['two hands', swing],
  ['one hand', oneArmSwing],
])('counts swings with %s from a short hinge toward the phone', (_, rep) => {
  const swings = times(5, rep({ trunk: 50, thigh: 25, shin: -10 }));

  expect(countReps('swing', film(wholeSet(swings), FRONT_QUARTER))).toHaveLength(5);
});

it('counts no swing for walking up to a phone on the floor with a hand out', () => {
  const walk = [
    [1000, STAND],
    [1000, { ahead: 1.2, arm: 85, forearm: 85 }],
    [500, { ahead: 1.2 }],
  ];

  expect(countReps('swing', film(walk, { turn: 0, lensHeight: 0.1 }))).toHaveLength(0);
});

it('counts the far arm of alternating rows, whose forearm is behind the trunk', () => {
  const pull = [
    [700, { ...HINGED, arm: -90 }],
    [900, HINGED],
  ];
  const trace = film(wholeSet([[800, HINGED], ...times(4, [...pull, ...leftHanded(pull)])]));

  expect(countReps('row', withRightForearmGuessed(trace))).toHaveLength(8);
});

it('counts no row for bending the elbows in a stretch to the toes', () => {
  const folded = { trunk: 130, thigh: 10 };
  const trace = film([
    [1500, folded],
    [3000, folded],
    [700, { ...folded, ...bothArms(-80, 0) }],
    [900, folded],
  ]);

  expect(countReps('row', trace)).toHaveLength(0);
});

it('counts squats whose legs the pose model has invented', () => {
  const trace = film(wholeSet([[1000, GOBLET], ...times(3, squat())]));

  expect(countReps('squat', withLegsInvented(trace))).toHaveLength(3);
});

it('counts a rep that finishes in the last frame of a clip', () => {
  const trace = film([...clean(), [500, { ...OVERHEAD, arm: 110 }], [50, OVERHEAD]]);

  expect(countReps('press', trace)).toHaveLength(1);
});

it('counts presses with the free arm held out above the shoulder', () => {
  const moves = [...clean(), ...times(3, press())].map(([ms, pose]) => [
    ms,
    { ...pose, freeArm: 105, freeForearm: 105 },
  ]);

  expect(countReps('press', film(moves))).toHaveLength(3);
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

it('counts a press that flows from its clean, with no stop in the rack', () => {
  const trace = film([
    [1000, STAND],
    [400, RACK],
    [400, OVERHEAD],
    [300, OVERHEAD],
  ]);

  expect(countReps('press', trace)).toHaveLength(1);
});
