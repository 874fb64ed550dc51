import type { Family } from '../../family.ts';
import { ladder } from '../../ranges.ts';

export const THICK_TIMBER: Family = {
  id: 'thick-timber',
  title: 'Thick Timber',
  summary: 'High-volume squats, presses and single-leg work.',
  level: 'advanced',
  goal: 'hypertrophy',
  weeks: 16,
  equipment: 'kb',
  ladders: {
    'rack-squat': ladder({ rounds: [3, 5], reps: [8, 12], restS: [90, 45] }),
    'floor-press': ladder({ rounds: [3, 5], reps: [8, 12], restS: [90, 45] }),
    'single-leg-deadlift': ladder({ rounds: [3, 4], reps: [8, 12], restS: [90, 45] }),
    press: ladder({ rounds: [3, 5], reps: [6, 10], restS: [90, 60] }),
    'split-squat': ladder({ rounds: [3, 4], reps: [8, 12], restS: [90, 45] }),
    'push-press': ladder({ rounds: [3, 5], reps: [8, 12], restS: [90, 60] }),
  },
  days: {
    A: {
      name: 'Legs and chest',
      main: ['rack-squat', 'floor-press', 'single-leg-deadlift'],
      support: ['paused-row', 'rack-carry'],
    },
    B: {
      name: 'Shoulders and thighs',
      main: ['press', 'split-squat'],
      support: ['paused-row', 'push-up', 'farmer-carry'],
    },
    C: {
      name: 'Chest and hamstrings',
      main: ['floor-press', 'single-leg-deadlift', 'rack-squat'],
      light: ['rack-squat'],
      support: ['one-arm-row', 'side-plank'],
    },
  },
  phases: [
    {
      fromWeek: 1,
      focus: 'Full range',
      purpose: 'A muscle grows most when it works through its whole length.',
      reminder: 'Use all the range that you can control.',
      cue: {
        lifts: ['rack-squat', 'floor-press', 'split-squat'],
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
        lifts: ['rack-squat', 'floor-press', 'press', 'single-leg-deadlift'],
        text: 'Take three seconds to lower.',
        suitsAnyLift: true,
      },
    },
    {
      fromWeek: 7,
      focus: 'Overhead volume',
      purpose:
        'Leg drive lets you take a heavier bell overhead for more reps, and lower it yourself.',
      reminder: 'Keep your ribs down to the very top.',
      swaps: { press: 'push-press' },
    },
    {
      fromWeek: 13,
      focus: 'Strong last reps',
      purpose:
        'The last reps of a set do most of the building, as long as they look like the first.',
      reminder: 'Make the last rep look like the first.',
      cue: {
        lifts: ['floor-press', 'push-press', 'split-squat'],
        text: 'Squeeze for one second on your last two reps.',
        suitsAnyLift: true,
      },
    },
  ],
};
