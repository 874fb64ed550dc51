import { countReps, handOf, repsBeforeHandChange } from '@rung/domain';
import recordedSnatch from '@test/fixtures/traces/snatch.json';
import { film } from './figure';
import {
  clean,
  leftHanded,
  oneArmSwing,
  OVERHEAD,
  press,
  RACK,
  row,
  snatch,
  squat,
  SUPPORTED,
  swing,
  times,
  wholeSet,
} from './moves';

const repsOf = (movement, moves) => countReps(movement, film(wholeSet(moves), { turn: 45 }));
const handsOf = (movement, moves) => repsOf(movement, moves).map(rep => handOf(movement, rep));

describe.each([
  ['a rack squat', 'squat', [...clean(), ...squat({}, RACK)]],
  ['an overhead squat', 'squat', [[1500, OVERHEAD], ...squat({}, OVERHEAD)]],
  ['a press', 'press', [...clean(), ...press()]],
  ['a row', 'row', [[800, SUPPORTED], [2000, SUPPORTED], ...row()]],
  ['a swing', 'swing', oneArmSwing()],
  ['a snatch', 'snatch', snatch()],
])('%s', (_, movement, moves) => {
  it('is seen in the right hand', () => {
    expect(handsOf(movement, moves)).toEqual(['right']);
  });

  it('is seen in the left hand', () => {
    expect(handsOf(movement, leftHanded(moves))).toEqual(['left']);
  });
});

it('sees recorded snatches in the right hand', () => {
  const reps = countReps('snatch', recordedSnatch);

  expect(reps.map(rep => handOf('snatch', rep))).toEqual(['right', 'right', 'right']);
});

it('names no hand for a swing with both', () => {
  expect(handsOf('swing', swing())).toEqual([null]);
});

describe('a change of hands', () => {
  const repsBeforeChange = moves => repsBeforeHandChange('swing', repsOf('swing', moves));

  it('comes after the reps of the first hand', () => {
    expect(repsBeforeChange([...times(3, oneArmSwing()), ...leftHanded(oneArmSwing())])).toBe(3);
  });

  it('has not come while one hand does every rep', () => {
    expect(repsBeforeChange(times(3, oneArmSwing()))).toBeNull();
  });

  it('is not read into a rep whose free arm swings along', () => {
    expect(repsBeforeChange([...swing(), ...oneArmSwing(), ...swing()])).toBeNull();
  });
});
