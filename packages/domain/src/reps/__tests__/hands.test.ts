import { countReps, handOf, handsOfReps } from '@rung/domain';
import recordedSnatch from '@test/fixtures/traces/snatch.json';
import { film } from '@test/fakes/figure';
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
  wholeSet,
} from '@test/fakes/moves';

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

describe('a set that is meant to start in the right hand', () => {
  const right = oneArmSwing();
  const left = leftHanded(right);
  const handsIn = moves => handsOfReps('swing', repsOf('swing', moves), 'right');

  it('changes hands with the bell', () => {
    expect(handsIn([...right, ...right, ...left])).toEqual(['right', 'right', 'left']);
  });

  it('can start in the left', () => {
    expect(handsIn([...left, ...left])).toEqual(['left', 'left']);
  });

  it('keeps its hand through a rep whose free arm swings along', () => {
    expect(handsIn([...right, ...swing()])).toEqual(['right', 'right']);
  });

  it('keeps its hand through one rep that is seen in the other', () => {
    expect(handsIn([...right, ...left, ...right])).toEqual(['right', 'right', 'right']);
  });
});
