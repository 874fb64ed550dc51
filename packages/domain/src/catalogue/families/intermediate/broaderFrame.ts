import type { Family } from '../../family.ts';
import { ladder } from '../../ranges.ts';

export const BROADER_FRAME: Family = {
  id: 'broader-frame',
  title: 'Broader Frame',
  summary: 'Full-range sets of 8 to 12 for legs, chest and back.',
  level: 'intermediate',
  goal: 'hypertrophy',
  weeks: 12,
  equipment: 'kb',
  ladders: {
    'goblet-squat': ladder({ rounds: [3, 4], reps: [8, 12], restS: [90, 45] }),
    'floor-press': ladder({ rounds: [3, 4], reps: [8, 12], restS: [90, 45] }),
    'single-leg-deadlift': ladder({ rounds: [3, 4], reps: [8, 12], restS: [90, 45] }),
    'split-squat': ladder({ rounds: [3, 4], reps: [6, 10], restS: [90, 45] }),
    press: ladder({ rounds: [3, 4], reps: [5, 10], restS: [90, 60] }),
    'rack-squat': ladder({ rounds: [3, 4], reps: [6, 10], restS: [90, 60] }),
  },
  days: {
    A: {
      name: 'Legs and chest',
      main: ['goblet-squat', 'floor-press', 'single-leg-deadlift'],
      support: ['one-arm-row', 'suitcase-carry'],
    },
    B: {
      name: 'Shoulders and thighs',
      main: ['press', 'split-squat', 'goblet-squat'],
      support: ['paused-row', 'side-plank'],
    },
    C: {
      name: 'Chest and hamstrings',
      main: ['floor-press', 'single-leg-deadlift', 'press'],
      light: ['press'],
      support: ['one-arm-row', 'reverse-lunge'],
    },
  },
  phases: [
    {
      fromWeek: 1,
      focus: 'Full range',
      purpose: 'A muscle grows most when it works through its whole length.',
      reminder: 'Use all the range that you can control.',
      cue: {
        lifts: ['goblet-squat', 'floor-press', 'split-squat'],
        text: 'All the way down, all the way up.',
        suitsAnyLift: true,
      },
    },
    {
      fromWeek: 4,
      focus: 'Lower slowly',
      purpose: 'Slow lowering keeps a muscle working for longer with the same bell.',
      reminder: 'Stay in control on the way back.',
      cue: {
        lifts: ['goblet-squat', 'floor-press', 'press', 'single-leg-deadlift'],
        text: 'Take three seconds to lower.',
        suitsAnyLift: true,
      },
    },
    {
      fromWeek: 7,
      focus: 'Squat from the rack',
      purpose:
        'The rack holds a heavier bell than your arms can, and gives you a set on each side.',
      reminder: 'Keep your ribs down and your trunk braced.',
      swaps: { 'goblet-squat': 'rack-squat' },
    },
    {
      fromWeek: 10,
      focus: 'Strong last reps',
      purpose:
        'The last reps of a set do most of the building, as long as they look like the first.',
      reminder: 'Make the last rep look like the first.',
      cue: {
        lifts: ['floor-press', 'press', 'split-squat'],
        text: 'Squeeze for one second on your last two reps.',
        suitsAnyLift: true,
      },
    },
  ],
};
