import type { Family } from '../../family.ts';
import { ON_THE_MINUTE } from '../../format.ts';
import { ladder } from '../../ranges.ts';

export const SWING_AND_STAND: Family = {
  id: 'swing-and-stand',
  title: 'Swing and Stand',
  summary: 'Swings on the minute and unhurried get-ups.',
  level: 'intermediate',
  goal: 'skill',
  weeks: 12,
  equipment: 'kb',
  ladders: {
    'one-arm-swing': ladder({ rounds: [3, 5], reps: [6, 10], format: ON_THE_MINUTE }),
    'get-up': ladder({ rounds: [2, 5], reps: [1, 2], restS: [90, 45] }),
    'two-hand-swing': ladder({ rounds: [6, 10], reps: [6, 10], format: ON_THE_MINUTE }),
    'half-get-up': ladder({ rounds: [2, 4], reps: [2, 4], restS: [60, 30] }),
    'hand-to-hand-swing': ladder({ rounds: [6, 10], reps: [6, 10], format: ON_THE_MINUTE }),
  },
  days: {
    A: {
      name: 'One arm',
      main: ['one-arm-swing', 'get-up'],
      support: ['goblet-squat', 'push-up', 'one-arm-row'],
    },
    B: {
      name: 'Two hands',
      main: ['two-hand-swing', 'half-get-up'],
      support: ['goblet-squat', 'one-arm-row', 'suitcase-carry'],
    },
    C: {
      name: 'Long get-ups',
      main: ['get-up', 'one-arm-swing'],
      light: ['one-arm-swing'],
      support: ['push-up', 'one-arm-row', 'windmill'],
    },
  },
  phases: [
    {
      fromWeek: 1,
      focus: 'Fast, then slow',
      purpose:
        'The swing is all speed and the get-up all control. Between them they train almost everything.',
      reminder: 'Give each rep your whole attention.',
      cue: { lifts: ['get-up', 'half-get-up'], text: 'Take thirty seconds over each one.' },
    },
    {
      fromWeek: 4,
      focus: 'Breathe between',
      purpose: 'The rest of each minute is for getting your breath back through your nose.',
      reminder: 'Breathe slowly through your nose as you rest.',
      cue: {
        lifts: ['one-arm-swing', 'two-hand-swing'],
        text: 'Park the bell, then breathe slowly.',
      },
    },
    {
      fromWeek: 7,
      focus: 'Change hands',
      purpose: 'A change of hands at the top proves that the bell is really floating.',
      reminder: 'Keep your face and neck relaxed.',
      swaps: { 'two-hand-swing': 'hand-to-hand-swing' },
    },
    {
      fromWeek: 10,
      focus: 'Own every step',
      purpose: 'Stopping in each position finds the one that you have been hurrying through.',
      reminder: 'Hurry through no position.',
      cue: {
        lifts: ['get-up', 'half-get-up'],
        text: 'Stop for one breath at every step.',
        suitsAnyLift: true,
      },
    },
  ],
};
