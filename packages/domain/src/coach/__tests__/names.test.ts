import { liftName, nameInSentence, shortLiftName } from '../names.ts';

const names = { ownLifts: {} };

test('a complex is named with its movements', () => {
  expect(liftName(names, 'staircase')).toBe('Staircase (clean + press + rack squat)');
});

test('a complex keeps its capital and its movements in a sentence', () => {
  expect(nameInSentence(names, 'doorstep')).toBe(
    'Doorstep (deadlift + two-hand row + goblet squat)',
  );
});

test('an exercise takes an article in a sentence', () => {
  expect(nameInSentence(names, 'goblet-squat')).toBe('the goblet squat');
});

test("a complex's short name leaves its movements out", () => {
  expect(shortLiftName(names, 'staircase')).toBe('Staircase');
});
