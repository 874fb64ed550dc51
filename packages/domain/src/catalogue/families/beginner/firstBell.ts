import type { Family } from '../../family.ts';
import { ladder } from '../../ranges.ts';

export const FIRST_BELL: Family = {
  id: 'first-bell',
  title: 'First Bell',
  summary: 'Hinge, squat and press, on the way to a heavier bell.',
  level: 'new',
  goal: 'strength',
  weeks: 12,
  equipment: 'kb',
  ladders: {
    'goblet-squat': ladder({ rounds: [2, 4], reps: [5, 8], restS: [90, 30] }),
    deadlift: ladder({ rounds: [2, 3], reps: [5, 10], restS: [75, 30] }),
    'two-hand-press': ladder({ rounds: [2, 4], reps: [5, 8], restS: [90, 30] }),
    'floor-press': ladder({ rounds: [2, 3], reps: [5, 8], restS: [75, 30] }),
    'two-hand-swing': ladder({ rounds: [2, 4], reps: [6, 10], restS: [75, 30] }),
    press: ladder({ rounds: [2, 3], reps: [3, 6], restS: [90, 30] }),
  },
  days: {
    A: {
      name: 'Squat and press',
      main: ['goblet-squat', 'deadlift', 'two-hand-press'],
      support: ['one-arm-row', 'suitcase-carry'],
    },
    B: {
      name: 'Hinge and row',
      main: ['deadlift', 'goblet-squat', 'floor-press'],
      support: ['one-arm-row', 'dead-bug'],
    },
    C: {
      name: 'Press and lunge',
      main: ['two-hand-press', 'deadlift', 'goblet-squat'],
      light: ['goblet-squat'],
      support: ['two-hand-row', 'bodyweight-lunge'],
    },
  },
  phases: [
    {
      fromWeek: 1,
      focus: 'Learn the hinge',
      purpose:
        'Every kettlebell lift starts from the hips. Two weeks of deadlifts make that shape a habit before the bell moves fast.',
      reminder: 'Keep your back long.',
      cue: { lifts: ['deadlift'], text: 'Hips back, back long.' },
    },
    {
      fromWeek: 3,
      focus: 'First swings',
      purpose:
        'The swing is your deadlift done fast. It takes the deadlift’s place on every day but the first of the week.',
      reminder: 'Breathe out sharply as you finish each rep.',
      swaps: { deadlift: 'two-hand-swing' },
    },
    {
      fromWeek: 7,
      focus: 'One-arm pressing',
      purpose:
        'Pressing with one arm builds the shoulder, and teaches your trunk to hold still under it.',
      reminder: 'Keep your ribs down and your shoulders level.',
      swaps: { 'floor-press': 'press' },
    },
    {
      fromWeek: 10,
      focus: 'Own the bell',
      purpose:
        'A pause takes the bounce out of a lift, so that the bell is truly yours before the retest.',
      reminder: 'No bounce at either end of a rep.',
      cue: {
        lifts: ['goblet-squat', 'two-hand-press', 'press'],
        text: 'Pause for one second at the hardest point.',
        suitsAnyLift: true,
      },
    },
  ],
};
