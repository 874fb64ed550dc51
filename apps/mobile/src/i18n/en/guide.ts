export const guide = {
  ladder: 'Your ladder',
  noLadder: 'It appears once you have done this lift in a program or a routine.',
  recent: 'Recent sets',
  setUp: 'Set up',
  fault: 'The common fault',
  complex: 'A complex',
  complexText:
    'Do all the reps of each movement in turn, without putting the bell down. A round lasts up to {{seconds}} s.',
  complexSides: 'Go through it on the left, then on the right, within the same round.',
  tooHard: 'If it is too hard',
} as const;
