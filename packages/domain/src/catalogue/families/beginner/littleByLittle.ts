import type { Family } from '../../family.ts';
import { ladder } from '../../ranges.ts';

export const LITTLE_BY_LITTLE: Family = {
  id: 'little-by-little',
  title: 'Little by Little',
  summary: 'Three lifts linked into short rounds on the clock.',
  level: 'new',
  goal: 'density',
  weeks: 8,
  equipment: 'kb',
  ladders: {
    'goblet-squat': ladder({ rounds: [3, 4], reps: [4, 7], restS: [60, 30] }),
    'two-hand-press': ladder({ rounds: [3, 4], reps: [4, 6], restS: [60, 30] }),
    doorstep: ladder({ rounds: [3, 5], reps: [3, 5], restS: [60, 30] }),
    'garden-path': ladder({ rounds: [3, 5], reps: [3, 5], restS: [60, 30] }),
  },
  days: {
    A: {
      name: 'Squat, press and chain',
      main: ['goblet-squat', 'two-hand-press', 'doorstep'],
      support: ['one-arm-row', 'suitcase-carry'],
    },
    B: {
      name: 'Chain and press',
      main: ['doorstep', 'two-hand-press'],
      support: ['one-arm-row', 'glute-bridge', 'dead-bug'],
    },
    C: {
      name: 'Legs and back',
      main: ['goblet-squat', 'doorstep'],
      light: ['doorstep'],
      support: ['one-arm-row', 'bodyweight-lunge'],
    },
  },
  phases: [
    {
      fromWeek: 1,
      focus: 'Link three lifts',
      purpose:
        'A complex is several lifts done without putting the bell down. It packs more work into less time.',
      reminder: 'Finish each rep before you start the next.',
      cue: { lifts: ['doorstep'], text: 'Finish each lift before you start the next.' },
    },
    {
      fromWeek: 3,
      focus: 'Keep a rhythm',
      purpose: 'An even pace lets you do more before you tire than a fast start does.',
      reminder: 'Give every rep the same time.',
      cue: {
        lifts: ['doorstep', 'goblet-squat'],
        text: 'One breath for each rep.',
        suitsAnyLift: true,
      },
    },
    {
      fromWeek: 5,
      focus: 'Add the swing',
      purpose: 'Your hinge is ready to move fast, so a new chain opens with swings.',
      reminder: 'Breathe out sharply as you finish each rep.',
      swaps: { doorstep: 'garden-path' },
    },
    {
      fromWeek: 7,
      focus: 'Even rounds',
      purpose: 'You own a pace when your last round takes no longer than your first.',
      reminder: 'Keep the pace of your first round.',
      cue: {
        lifts: ['doorstep', 'garden-path'],
        text: 'Make this round as long as the first.',
        suitsAnyLift: true,
      },
    },
  ],
};
