import type { Family } from '../../family.ts';
import { ladder } from '../../ranges.ts';

export const FILLING_OUT: Family = {
  id: 'filling-out',
  title: 'Filling Out',
  summary: 'More reps and slow lowering, to build muscle.',
  level: 'new',
  goal: 'hypertrophy',
  weeks: 12,
  equipment: 'kb',
  ladders: {
    'goblet-squat': ladder({ rounds: [2, 3], reps: [6, 10], restS: [75, 30] }),
    'floor-press': ladder({ rounds: [2, 3], reps: [6, 10], restS: [75, 30] }),
    deadlift: ladder({ rounds: [2, 3], reps: [8, 12], restS: [75, 30] }),
    'two-hand-press': ladder({ rounds: [2, 3], reps: [6, 10], restS: [75, 30] }),
    'single-leg-deadlift': ladder({ rounds: [2, 3], reps: [5, 10], restS: [60, 30] }),
  },
  days: {
    A: {
      name: 'Legs and chest',
      main: ['goblet-squat', 'floor-press', 'deadlift'],
      support: ['one-arm-row', 'suitcase-carry'],
    },
    B: {
      name: 'Back and shoulders',
      main: ['deadlift', 'two-hand-press', 'goblet-squat'],
      support: ['one-arm-row', 'dead-bug'],
    },
    C: {
      name: 'Chest and back',
      main: ['floor-press', 'goblet-squat', 'deadlift'],
      light: ['goblet-squat', 'deadlift'],
      support: ['two-hand-row', 'bodyweight-lunge'],
    },
  },
  phases: [
    {
      fromWeek: 1,
      focus: 'Find full range',
      purpose:
        'A muscle grows most when it works through its whole length. Depth comes before more reps.',
      reminder: 'Use all the range that you can control.',
      cue: {
        lifts: ['goblet-squat', 'floor-press'],
        text: 'All the way down, all the way up.',
        suitsAnyLift: true,
      },
    },
    {
      fromWeek: 4,
      focus: 'Lower slowly',
      purpose:
        'Slow lowering keeps a muscle working for longer, so one bell does the job of a heavier one.',
      reminder: 'Stay in control on the way back.',
      cue: {
        lifts: ['goblet-squat', 'floor-press', 'two-hand-press'],
        text: 'Take three seconds to lower.',
        suitsAnyLift: true,
      },
    },
    {
      fromWeek: 7,
      focus: 'One leg at a time',
      purpose:
        'On one leg the same bell is twice the work for your hips and the backs of your thighs.',
      reminder: 'Keep your hips level.',
      swaps: { deadlift: 'single-leg-deadlift' },
    },
    {
      fromWeek: 10,
      focus: 'Strong last reps',
      purpose:
        'The last reps of a set do most of the building, as long as they look like the first.',
      reminder: 'Make the last rep look like the first.',
      cue: {
        lifts: ['goblet-squat', 'floor-press', 'two-hand-press'],
        text: 'Squeeze for one second on your last two reps.',
        suitsAnyLift: true,
      },
    },
  ],
};
