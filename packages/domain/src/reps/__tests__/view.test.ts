import { viewProblemIn } from '../view';
import { movedDown, withRightArmHidden } from './distortions';
import { film } from '@test/fakes/figure';
import { RACK, squat, STAND, swing, times } from '@test/fakes/moves';

const SQUATS = { movement: 'squat', side: null };
const standing = film([[1000, STAND]]);

describe('the view', () => {
  it('is fine through a whole squat', () => {
    expect(viewProblemIn(film(squat()), SQUATS)).toBeNull();
  });

  it('is fine though one frame is lost', () => {
    const frames = standing.frames.with(5, { t: 300, keypoints: [] });

    expect(viewProblemIn({ ...standing, frames }, SQUATS)).toBeNull();
  });

  it('has nobody in an empty room', () => {
    expect(viewProblemIn({ ...standing, frames: [{ t: 0, keypoints: [] }] }, SQUATS)).toBe(
      'nobody',
    );
  });

  it('lacks feet that are below the picture', () => {
    expect(viewProblemIn(movedDown(standing, 0.35), SQUATS)).toBe('feet_out');
  });

  it('lacks a head that leaves at the top of each swing, though the model claims to see it', () => {
    const trace = movedDown(film(times(3, swing())), -0.35);

    expect(viewProblemIn(trace, { movement: 'swing', side: null })).toBe('head_out');
  });

  it.each([
    ['press', 'no_room_overhead'],
    ['snatch', 'no_room_overhead'],
    ['squat', null],
  ])('of a %s with the head near the top has the problem %s', (movement, problem) => {
    expect(viewProblemIn(movedDown(standing, -0.28), { movement, side: null })).toBe(problem);
  });

  it.each([
    ['right', 'arm_hidden'],
    ['left', null],
  ])('of a %s press with the right arm behind the body has the problem %s', (side, problem) => {
    const trace = withRightArmHidden(film([[1000, RACK]]));

    expect(viewProblemIn(trace, { movement: 'press', side })).toBe(problem);
  });
});
