import recordedSwings from '@test/fixtures/traces/swing.json';
import { createSetWatcher } from '@rung/domain';
import { movedDown } from './distortions';
import { film } from '@test/fakes/figure';
import {
  AT_BELL,
  clean,
  GOBLET,
  leftHanded,
  OVERHEAD,
  park,
  press,
  RACK,
  row,
  snatch,
  squat,
  STAND,
  SUPPORTED,
  swing,
} from '@test/fakes/moves';

const ONE_REP = {
  squat: [[1000, GOBLET], ...squat()],
  press: [...clean(), ...press()],
  row: [[1000, SUPPORTED], ...row()],
  swing: swing(),
  snatch: snatch(),
};

const hold = (pose, ms) => [
  [800, pose],
  [ms, pose],
];
const slowly = moves => moves.map(([ms, pose]) => [ms * 4, pose]);

function watch(movement, trace) {
  return trace.frames.map(createSetWatcher({ movement, side: null }, trace));
}

const activitiesIn = (movement, trace) => [
  ...new Set(watch(movement, trace).map(({ activity }) => activity)),
];

function thenUnseen(trace, ms) {
  return { ...trace, frames: [...trace.frames, { t: trace.frames.at(-1).t + ms, keypoints: [] }] };
}

describe.each([
  ['the side', { turn: 90 }],
  ['the front quarter', { turn: 30, lensHeight: 0.6 }],
])('a set watched from %s', (_, view) => {
  const activitiesAfterOneRep = (movement, moves) =>
    activitiesIn(movement, film([...ONE_REP[movement], ...moves], view));

  it('waits for its first rep, however long the lifter stands', () => {
    expect(activitiesIn('swing', film([...park(), [10_000, STAND]], view))).toEqual(['waiting']);
  });

  it.each([
    ['a long breath in the rack', 'press', hold(RACK, 15_000)],
    ['a breath in the rack between swings', 'swing', [...clean(), ...hold(RACK, 8000)]],
    ['a breath with the bell at the chest', 'squat', hold(GOBLET, 8000)],
    ['a pause overhead', 'snatch', hold(OVERHEAD, 8000)],
    ['a pause with the bell hanging', 'row', hold(SUPPORTED, 8000)],
    ['a dead stop over the bell', 'swing', hold(AT_BELL, 8000)],
    ['a slow press', 'press', slowly(press())],
    ['a slow squat without a bell', 'squat', [[500, STAND], ...slowly(squat({}, STAND))]],
    ['a change of hands', 'press', [...swing(), ...leftHanded([...clean(), ...hold(RACK, 3000)])]],
  ])('goes on through %s', (_, movement, moves) => {
    expect(activitiesAfterOneRep(movement, moves)).toEqual(['waiting', 'lifting']);
  });

  it.each(Object.keys(ONE_REP))('ends once the bell is parked after a %s', movement => {
    expect(activitiesAfterOneRep(movement, [...park(), [1500, STAND]]).at(-1)).toBe('parked');
  });

  it('ends when the lifter stands idle', () => {
    expect(activitiesAfterOneRep('squat', hold(STAND, 6000)).at(-1)).toBe('idle');
  });

  it('ends after half a minute without a rep, even with a hand up', () => {
    expect(activitiesAfterOneRep('press', hold(RACK, 30_000)).at(-1)).toBe('idle');
  });

  it('ends when the lifter walks off', () => {
    expect(
      activitiesAfterOneRep('squat', [[800, STAND], ...hold({ ahead: 1.5 }, 3000)]).at(-1),
    ).toBe('away');
  });
});

describe('a lifter who is out of sight', () => {
  const trace = film(ONE_REP.squat);

  it('is still in the set after two seconds', () => {
    expect(activitiesIn('squat', thenUnseen(trace, 2000)).at(-1)).toBe('lifting');
  });

  it('is away after three', () => {
    expect(activitiesIn('squat', thenUnseen(trace, 3000)).at(-1)).toBe('away');
  });
});

it('keeps a recorded set of swings going to its end', () => {
  expect(activitiesIn('swing', recordedSwings)).toEqual(['waiting', 'lifting']);
});

describe('feet that are below the picture', () => {
  const standing = film([[7000, STAND]]);
  const tooClose = movedDown(standing, 0.35);

  it('are noticed before the first rep', () => {
    expect(watch('squat', tooClose).at(-1).viewProblem).toBe('feet_out');
  });

  it('are not judged by the first frames, in which the model is still finding the lifter', () => {
    expect(watch('squat', tooClose)[10].viewProblem).toBeNull();
  });

  it('are forgotten three seconds after a step back', () => {
    const frames = standing.frames.map((frame, index) =>
      frame.t > 4000 ? frame : tooClose.frames[index],
    );

    expect(watch('squat', { ...standing, frames }).at(-1).viewProblem).toBeNull();
  });
});
