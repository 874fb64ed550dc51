import { countReps, feedbackOnSet, scoreReps } from '@rung/domain';
import { nameReps } from '../form/nameReps';
import { film } from '@test/fakes/figure';
import {
  AT_BELL,
  BACKSWING,
  bothArms,
  GOBLET,
  press,
  pushPress,
  RACK,
  row,
  snatch,
  squat,
  SUPPORTED,
  swing,
  times,
} from '@test/fakes/moves';

const START = { squat: GOBLET, press: RACK, row: SUPPORTED, swing: AT_BELL, snatch: AT_BELL };
const SQUATTING = { trunk: 30, thigh: 65, shin: -30 };
const SHALLOW = { thigh: 70 };

const repsOf = (movement, moves, view) =>
  countReps(movement, film([[1000, START[movement]], ...moves], view));
const causesOf = (movement, moves, view) =>
  scoreReps(movement, repsOf(movement, moves, view)).map(({ cause }) => cause);

describe('a form score', () => {
  it.each([
    ['squat', 'squat', squat()],
    ['press', 'press', press()],
    ['push press', 'press', pushPress()],
    ['row', 'row', row()],
    ['swing', 'swing', swing()],
    ['snatch', 'snatch', snatch()],
  ])('is 100 for a clean %s', (_, movement, moves) => {
    expect(scoreReps(movement, repsOf(movement, moves))).toEqual([
      { score: 100, cause: 'Clean rep', cue: 'Keep it the same.' },
    ]);
  });

  it.each([
    ['Shallow', 'squat', squat(SHALLOW)],
    ['Chest dropped', 'squat', squat({ trunk: 58 })],
    ['Bent elbow', 'press', press({ arm: 130 })],
    ['Leaning at the top', 'press', press({ trunk: -25 })],
    ['Short pull', 'row', row({ arm: -64 })],
    ['Trunk rose', 'row', row({ trunk: 35 })],
    ['More squat than hinge', 'swing', swing(SQUATTING)],
    ['Low swing', 'swing', swing({}, bothArms(70))],
    ['Soft knees', 'swing', swing({}, { thigh: 22, shin: -22 })],
    ['Bent elbow', 'snatch', snatch({ arm: 130 })],
  ])('names "%s" in a %s', (cause, movement, moves) => {
    expect(causesOf(movement, moves)).toEqual([cause]);
  });

  it('falls as the fault grows', () => {
    const reps = repsOf('squat', [...squat({ thigh: 76 }), ...squat(SHALLOW)]);

    expect(scoreReps('squat', reps)).toEqual([
      { score: 91, cause: 'Shallow', cue: 'Sit all the way down.' },
      { score: 78, cause: 'Shallow', cue: 'Sit all the way down.' },
    ]);
  });

  it('names haste', () => {
    const hurried = squat().map(([ms, pose]) => [ms / 2, pose]);

    expect(causesOf('squat', times(2, hurried))).toEqual(['Clean rep', 'Rushed']);
  });

  it('names a rep that falls short of the opening ones', () => {
    const moves = [...times(3, squat({ thigh: 105 })), ...squat({ thigh: 85 })];

    expect(causesOf('squat', moves).at(-1)).toBe('Losing depth');
  });

  it('does not judge a hinge from the front', () => {
    expect(causesOf('swing', swing(SQUATTING), { turn: 0 })).toEqual(['Clean rep']);
  });

  it('takes nothing for the pause in dead-stop swings', () => {
    const moves = [...swing(), [400, BACKSWING], [500, AT_BELL], [4000, AT_BELL], ...swing()];

    expect(causesOf('swing', moves)).toEqual(['Clean rep', 'Clean rep']);
  });
});

describe('feedback on a set', () => {
  it('is nothing without reps', () => {
    expect(feedbackOnSet('squat', [])).toBeNull();
  });

  it('praises what held and names the reps that did not', () => {
    const reps = repsOf('squat', [...times(3, squat()), ...times(2, squat(SHALLOW))]);

    expect(feedbackOnSet('squat', reps)).toEqual({
      praise: 'You kept your chest up.',
      cue: 'The last two reps stopped high, so sit all the way down.',
    });
  });

  it('makes up no fault for a clean set', () => {
    expect(feedbackOnSet('swing', repsOf('swing', times(3, swing())))).toEqual({
      praise: 'You hinged well from the hips.',
      cue: 'Nothing to fix from this view, so keep it the same.',
    });
  });

  it('praises only what the view shows', () => {
    const reps = repsOf('swing', times(3, swing()), { turn: 0 });

    expect(feedbackOnSet('swing', reps).praise).toBe('The bell floated to chest height.');
  });

  it.each([
    [[1], 1, 'The rep'],
    [[1, 2, 3], 3, 'Every rep'],
    [[5], 5, 'The last rep'],
    [[1, 2], 5, 'The first two reps'],
    [[3, 4, 5, 6, 7, 8], 8, 'The last 6 reps'],
    [[3], 5, 'Rep 3'],
    [[1, 3, 5], 5, 'Reps 1, 3 and 5'],
    [[1, 3, 5, 7], 8, '4 of the 8 reps'],
  ])('calls %j of %d "%s"', (numbers, total, name) => {
    expect(nameReps(numbers, total)).toBe(name);
  });
});
