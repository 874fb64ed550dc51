import type { Family } from '../../family.ts';
import { ladder } from '../../ranges.ts';

export const MORE_BREATH: Family = {
  id: 'more-breath',
  title: 'More Breath',
  summary: 'Longer sets of swings, with rests that shrink.',
  level: 'new',
  goal: 'conditioning',
  weeks: 8,
  equipment: 'kb',
  ladders: {
    deadlift: ladder({ rounds: [2, 4], reps: [6, 10], restS: [60, 30] }),
    'goblet-squat': ladder({ rounds: [2, 4], reps: [6, 10], restS: [60, 30] }),
    'two-hand-press': ladder({ rounds: [2, 4], reps: [6, 10], restS: [60, 30] }),
    'two-hand-swing': ladder({ rounds: [2, 5], reps: [10, 15], restS: [60, 30] }),
  },
  days: {
    A: {
      name: 'Whole body',
      main: ['deadlift', 'goblet-squat', 'two-hand-press'],
      support: ['one-arm-row', 'suitcase-carry'],
    },
    B: {
      name: 'Hips and legs',
      main: ['deadlift', 'goblet-squat'],
      support: ['one-arm-row', 'glute-bridge', 'dead-bug'],
    },
    C: {
      name: 'Hips and shoulders',
      main: ['deadlift', 'two-hand-press', 'goblet-squat'],
      light: ['goblet-squat'],
      support: ['two-hand-row', 'bodyweight-lunge'],
    },
  },
  phases: [
    {
      fromWeek: 1,
      focus: 'Move and breathe',
      purpose: 'Breathing in time with a lift is what lets you keep going.',
      reminder: 'Keep breathing through every rep.',
      cue: {
        lifts: ['deadlift', 'goblet-squat'],
        text: 'In on the way down, out on the way up.',
        suitsAnyLift: true,
      },
    },
    {
      fromWeek: 3,
      focus: 'First swings',
      purpose: 'Swings raise your pulse as running does, with no pounding.',
      reminder: 'Breathe out sharply as you finish each rep.',
      swaps: { deadlift: 'two-hand-swing' },
      cardio: { sets: 4, workS: 60, restS: 120, zone: 3, warmUpMinutes: 5 },
    },
    {
      fromWeek: 6,
      focus: 'Hold a steady pace',
      purpose: 'Fitness grows from work that you can repeat, and not from one all-out set.',
      reminder: 'Work at a pace that you could repeat.',
      cue: { lifts: ['two-hand-swing'], text: 'One sharp breath out at the top of each swing.' },
      cardio: { sets: 5, workS: 90, restS: 120, zone: 3, warmUpMinutes: 5 },
    },
  ],
};
