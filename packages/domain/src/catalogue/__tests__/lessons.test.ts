import { newLessonsOf } from '@rung/domain';
import { aCoachState, aSessionOf, aTarget, stateAfter } from '@test/support/builders';

const recordsAfter = liftId => stateAfter(aCoachState(), aSessionOf(aTarget({ liftId }))).records;

it.each([
  ['dead-stop-swing', 'swing'],
  ['clean-and-press', 'clean'],
  ['half-snatch', 'snatch'],
  ['unloaded-get-up', 'get-up'],
])('teaches a first %s with the lesson on the %s', (liftId, lessonId) => {
  expect(newLessonsOf(liftId, {})).toEqual([lessonId]);
});

it('has no lesson for a squat', () => {
  expect(newLessonsOf('goblet-squat', {})).toEqual([]);
});

it('teaches each new movement of a complex, in its order', () => {
  expect(newLessonsOf('high-pass', recordsAfter('two-hand-swing'))).toEqual(['snatch', 'clean']);
});

it('does not teach a lift again for another of its variants', () => {
  expect(newLessonsOf('one-arm-swing', recordsAfter('dead-stop-swing'))).toEqual([]);
});

it('does not teach a lift that was done inside a complex', () => {
  expect(newLessonsOf('clean', recordsAfter('staircase'))).toEqual([]);
});
