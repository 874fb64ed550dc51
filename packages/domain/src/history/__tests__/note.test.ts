import { aChoice, aCoachState, stateAfter } from '@test/support/builders';
import { applyCheckpoint, isCheckpointCurrent, replayMonth } from '../../coach/checkpoint.ts';
import { isNoteTooLong, tidyNote } from '../note.ts';

const noteOnPress = note => aChoice('note_lift', { liftId: 'press', note });

it.each([
  ['keeps its lines', 'Left wrist.\r\nUse chalk.', 'Left wrist.\nUse chalk.'],
  ['loses the space around it', '  Use chalk.\n', 'Use chalk.'],
  ['loses a pasted control character', 'Use\u0000 chalk.', 'Use chalk.'],
  ['keeps an emoji', 'Strong 💪', 'Strong 💪'],
])('a note %s', (_idea, typed, stored) => {
  expect(tidyNote(typed)).toBe(stored);
});

it('a note can be 1,000 emoji', () => {
  expect(isNoteTooLong('💪'.repeat(1000))).toBe(false);
});

it('a note cannot be 1,001 letters', () => {
  expect(isNoteTooLong('a'.repeat(1001))).toBe(true);
});

it('a lift has the note that was written last', () => {
  const coach = stateAfter(aCoachState(), noteOnPress('Elbow in'), noteOnPress('Use chalk'));

  expect(coach.liftNotes).toEqual({ press: 'Use chalk' });
});

describe('a note on a lift that arrives in an earlier month', () => {
  const coach = aCoachState();
  const noted = { ...coach, liftNotes: { press: 'Elbow in' } };
  const { checkpoint } = replayMonth(coach, [aChoice('see_paywall')]);

  it('replays no later month', () => {
    expect(isCheckpointCurrent(checkpoint, noted)).toBe(true);
  });

  it('lasts through the later months', () => {
    expect(applyCheckpoint(noted, checkpoint).liftNotes).toEqual({ press: 'Elbow in' });
  });
});
