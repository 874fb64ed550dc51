import { EXERCISES } from '@rung/domain';
import { handleOf } from '../geometry/drawing';
import { boundsOf, extremitiesOf } from '../geometry/framing';
import { distance, headingOf, travel } from '../geometry/point';
import { ARM, BELL_DROP, LEG, RADIUS } from '../geometry/proportions';
import { skeletonOf } from '../geometry/skeleton';
import { durationOf, poseAt } from '../geometry/timeline';
import { MOVEMENTS } from '../movements';

const FRAMES_A_SECOND = 30;

function framesOf(id) {
  const { keyframes, load } = MOVEMENTS[id];
  return Array.from({ length: durationOf(keyframes) * FRAMES_A_SECOND }, (_, index) => {
    const pose = poseAt(keyframes, index / FRAMES_A_SECOND);
    const skeleton = skeletonOf(pose);
    const ball = travel(handleOf(skeleton, pose, load), pose.bell, BELL_DROP);
    return { ...skeleton, pose, load, ball };
  });
}

const minBy = (frames, measure) =>
  frames.reduce((best, next) => (measure(next) < measure(best) ? next : best));
const exercisesWhere = predicate => Object.keys(MOVEMENTS).filter(predicate);
const exercisesThatEver = predicate => exercisesWhere(id => framesOf(id).some(predicate));

describe('every exercise', () => {
  it('has a place for every part at every moment', () => {
    const losesAPart = ({ pose, load }) =>
      extremitiesOf(pose, load).some(({ x, y }) => Number.isNaN(x + y));

    expect(exercisesThatEver(losesAPart)).toEqual([]);
  });

  it('stays above the floor', () => {
    // A bell's flat base is this much inside the circle of its ball.
    const allowance = 2;
    const sinks = ({ pose, load }) =>
      extremitiesOf(pose, load).some(({ y, radius }) => y - radius < -allowance);

    expect(exercisesThatEver(sinks)).toEqual([]);
  });

  it('stays inside its picture', () => {
    const overflowing = exercisesWhere(id => {
      const { left, right, top } = boundsOf(MOVEMENTS[id]);
      return framesOf(id)
        .flatMap(({ pose, load }) => extremitiesOf(pose, load))
        .some(({ x, y, radius }) => x - radius < left || x + radius > right || y + radius > top);
    });

    expect(overflowing).toEqual([]);
  });

  it('stretches no limb', () => {
    const isLong = ({ root, middle, end }, { upper, lower }) =>
      distance(root, middle) > upper + 2 || distance(middle, end) > lower + 2;
    const stretches = ({ nearArm, farArm, nearLeg, farLeg }) =>
      isLong(nearArm, ARM) || isLong(farArm, ARM) || isLong(nearLeg, LEG) || isLong(farLeg, LEG);

    expect(exercisesThatEver(stretches)).toEqual([]);
  });

  it('slides no foot along the floor', () => {
    const slides = (from, to) =>
      Math.max(from.y, to.y) < RADIUS.toe + 0.2 && distance(from, to) > 0.5;
    const sliding = exercisesThatEver((frame, index, frames) =>
      ['nearLeg', 'farLeg'].some(leg => slides(frames.at(index - 1)[leg].toe, frame[leg].toe)),
    );

    expect(sliding).toEqual([]);
  });

  it.each([
    ['none', ({ loadClass }) => loadClass === 'bodyweight'],
    ['barbell', ({ loadClass }) => loadClass === 'barbell'],
    ['pair', ({ needsPair }) => needsPair],
  ])('shows the load "%s" just where the catalogue asks for it', (load, asksForIt) => {
    expect(exercisesWhere(id => MOVEMENTS[id].load === load)).toEqual(
      exercisesWhere(id => asksForIt(EXERCISES[id])),
    );
  });
});

describe.each(['two-hand-swing', 'one-arm-swing', 'clean', 'snatch'])(
  'the backswing of the %s',
  id => {
    const { pose, nearLeg, nearArm } = minBy(framesOf(id), ({ ball }) => ball.x);

    it('is a deep hinge', () => {
      expect(pose.lean).toBeGreaterThan(55);
    });

    it('keeps the shins upright', () => {
      expect(Math.abs(headingOf(nearLeg.middle, nearLeg.end))).toBeLessThan(10);
    });

    it('keeps the handle above the knees', () => {
      expect(nearArm.end.y).toBeGreaterThan(nearLeg.middle.y + 10);
    });
  },
);

describe.each(['press', 'push-press', 'jerk', 'thruster', 'snatch', 'get-up'])(
  'the top of the %s',
  id => {
    const { ball, head, nearArm } = minBy(framesOf(id), frame => -frame.nearArm.end.y);

    it('has the bell above the head', () => {
      expect(ball.y).toBeGreaterThan(head.y + RADIUS.head);
    });

    it('has the arm straight up', () => {
      expect(nearArm.end.y - nearArm.root.y).toBeCloseTo(ARM.upper + ARM.lower, 0);
    });
  },
);

it.each(['bodyweight-squat', 'goblet-squat', 'barbell-front-squat'])(
  'the %s takes the hips below the knees',
  id => {
    const { hip, nearLeg } = minBy(framesOf(id), frame => frame.hip.y);

    expect(hip.y).toBeLessThan(nearLeg.middle.y);
  },
);

it.each(['get-up', 'windmill', 'overhead-squat', 'overhead-carry'])(
  'the %s keeps the loaded arm straight up throughout',
  id => {
    const rises = framesOf(id).map(({ nearArm }) => nearArm.end.y - nearArm.root.y);

    expect(Math.min(...rises)).toBeCloseTo(ARM.upper + ARM.lower, 0);
  },
);

it.each(['deadlift', 'barbell-romanian-deadlift', 'dead-stop-swing'])(
  'the %s never bends the elbows',
  id => {
    const spans = framesOf(id).map(({ nearArm }) => distance(nearArm.root, nearArm.end));

    expect(Math.min(...spans)).toBeGreaterThan(ARM.upper + ARM.lower - 0.1);
  },
);

it.each(['pull-up', 'negative-pull-up'])('the %s takes the chin over the bar', id => {
  const { chin, nearArm } = minBy(framesOf(id), frame => -frame.hip.y);

  expect(chin.y - RADIUS.chin).toBeGreaterThan(nearArm.end.y);
});
