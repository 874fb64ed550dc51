import type { Family } from '../../family.ts';
import { ladder } from '../../ranges.ts';

export const FINDING_THE_SNAP: Family = {
  id: 'finding-the-snap',
  title: 'Finding the Snap',
  summary: 'From the deadlift to one crisp swing at a time.',
  level: 'new',
  goal: 'power',
  weeks: 8,
  equipment: 'kb',
  ladders: {
    deadlift: ladder({ rounds: [2, 4], reps: [4, 8], restS: [75, 30] }),
    'goblet-squat': ladder({ rounds: [2, 3], reps: [4, 8], restS: [90, 30] }),
    'two-hand-press': ladder({ rounds: [2, 4], reps: [4, 6], restS: [90, 30] }),
    'dead-stop-swing': ladder({ rounds: [2, 4], reps: [5, 8], restS: [90, 30] }),
  },
  days: {
    A: {
      name: 'Hinge and press',
      main: ['deadlift', 'goblet-squat', 'two-hand-press'],
      support: ['one-arm-row', 'suitcase-carry'],
    },
    B: {
      name: 'Fast hips',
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
      focus: 'Set the hinge',
      purpose: 'Power comes from the hips. First you learn where they go, slowly.',
      reminder: 'Keep your back long.',
      cue: { lifts: ['deadlift'], text: 'Down slowly, up fast.', suitsAnyLift: true },
    },
    {
      fromWeek: 3,
      focus: 'One crisp swing',
      purpose: 'Parking the bell after every swing gives you a fresh, correct start each time.',
      reminder: 'Set up afresh for every rep.',
      swaps: { deadlift: 'dead-stop-swing' },
    },
    {
      fromWeek: 6,
      focus: 'Let it float',
      purpose: 'When the hips have done their job, the bell hangs weightless at the top.',
      reminder: 'Keep your face and neck relaxed.',
      cue: { lifts: ['dead-stop-swing'], text: 'Stand tall and let the bell float.' },
    },
  ],
};
