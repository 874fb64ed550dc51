import type { Family } from '../../family.ts';
import { ladder } from '../../ranges.ts';

export const FLOOR_AND_BELL: Family = {
  id: 'floor-and-bell',
  title: 'Floor and Bell',
  summary: 'Swings, squats and push-ups for a small room.',
  level: 'new',
  goal: 'conditioning',
  weeks: 6,
  equipment: 'kb_bodyweight',
  ladders: {
    deadlift: ladder({ rounds: [2, 4], reps: [6, 10], restS: [60, 30] }),
    'bodyweight-squat': ladder({ rounds: [2, 4], reps: [8, 12], restS: [60, 30] }),
    'incline-push-up': ladder({ rounds: [2, 4], reps: [6, 10], restS: [60, 30] }),
    'two-hand-swing': ladder({ rounds: [2, 5], reps: [10, 15], restS: [60, 30] }),
    'push-up': ladder({ rounds: [2, 4], reps: [3, 8], restS: [60, 30] }),
  },
  days: {
    A: {
      name: 'Whole body',
      main: ['deadlift', 'bodyweight-squat', 'incline-push-up'],
      support: ['one-arm-row', 'suitcase-carry'],
    },
    B: {
      name: 'Hinge and push',
      main: ['deadlift', 'incline-push-up', 'bodyweight-squat'],
      light: ['bodyweight-squat'],
      support: ['one-arm-row', 'plank'],
    },
    C: {
      name: 'Legs and trunk',
      main: ['deadlift', 'bodyweight-squat'],
      support: ['two-hand-row', 'bodyweight-lunge', 'suitcase-carry'],
    },
  },
  phases: [
    {
      fromWeek: 1,
      focus: 'Learn the shapes',
      purpose: 'A hinge, a squat and a push cover most of your body, and need little room.',
      reminder: 'Feel each position on the way.',
      cue: {
        lifts: ['deadlift', 'bodyweight-squat', 'incline-push-up'],
        text: 'Slowly enough to feel each position.',
        suitsAnyLift: true,
      },
    },
    {
      fromWeek: 3,
      focus: 'First swings',
      purpose: 'Swings raise your pulse as running does, with no pounding.',
      reminder: 'Breathe out sharply as you finish each rep.',
      swaps: { deadlift: 'two-hand-swing' },
    },
    {
      fromWeek: 4,
      focus: 'Push from the floor',
      purpose: 'Once a week your hands go down to the floor, for just a few reps.',
      reminder: 'Keep your trunk firm from ribs to hips.',
      swaps: { 'incline-push-up': 'push-up' },
    },
  ],
};
