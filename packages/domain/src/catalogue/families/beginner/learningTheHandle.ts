import type { Family } from '../../family.ts';
import { ladder } from '../../ranges.ts';

export const LEARNING_THE_HANDLE: Family = {
  id: 'learning-the-handle',
  title: 'Learning the Handle',
  summary: 'Four calm weeks of technique.',
  level: 'new',
  goal: 'skill',
  weeks: 4,
  equipment: 'kb',
  ladders: {
    'unloaded-get-up': ladder({ rounds: [2, 3], reps: [1, 2], restS: [45, 30] }),
    'goblet-squat': ladder({ rounds: [2, 3], reps: [4, 6], restS: [60, 30] }),
    deadlift: ladder({ rounds: [2, 3], reps: [5, 8], restS: [60, 30] }),
    'two-hand-press': ladder({ rounds: [2, 3], reps: [4, 6], restS: [60, 30] }),
    'half-get-up': ladder({ rounds: [2, 3], reps: [2, 4], restS: [45, 30] }),
    'dead-stop-swing': ladder({ rounds: [2, 3], reps: [4, 8], restS: [60, 30] }),
  },
  days: {
    A: {
      name: 'The four shapes',
      main: ['unloaded-get-up', 'goblet-squat', 'deadlift', 'two-hand-press'],
      support: ['one-arm-row', 'suitcase-carry'],
    },
    B: {
      name: 'Floor and hinge',
      main: ['unloaded-get-up', 'deadlift', 'goblet-squat'],
      light: ['goblet-squat'],
      support: ['one-arm-row', 'halo'],
    },
    C: {
      name: 'Hinge, squat and press',
      main: ['deadlift', 'goblet-squat', 'two-hand-press'],
      support: ['two-hand-row', 'bodyweight-lunge'],
    },
  },
  phases: [
    {
      fromWeek: 1,
      focus: 'Grip and stance',
      purpose: 'Where your hands and feet go decides how every lift feels.',
      reminder: 'Check your hands and feet before you start.',
      cue: {
        lifts: ['goblet-squat', 'deadlift'],
        text: 'Whole foot on the floor, whole hand on the handle.',
      },
    },
    {
      fromWeek: 2,
      focus: 'Off the floor',
      purpose: 'The get-up teaches your shoulder to stay steady while the rest of you moves.',
      reminder: 'Keep your shoulders away from your ears.',
      cue: {
        lifts: ['unloaded-get-up'],
        text: 'Stop for one breath at every step.',
        suitsAnyLift: true,
      },
    },
    {
      fromWeek: 3,
      focus: 'First swings',
      purpose: 'The deadlift speeds up into a single swing, and the get-up gains a bell.',
      reminder: 'Breathe out sharply as you finish each rep.',
      swaps: { deadlift: 'dead-stop-swing', 'unloaded-get-up': 'half-get-up' },
    },
    {
      fromWeek: 4,
      focus: 'Put it together',
      purpose: 'A lift is learned when every rep looks the same.',
      reminder: 'Make every rep look the same.',
      cue: {
        lifts: ['goblet-squat', 'two-hand-press', 'dead-stop-swing'],
        text: 'Make each rep a copy of the last.',
        suitsAnyLift: true,
      },
    },
  ],
};
