import type { Family } from '../../family.ts';
import { ladder } from '../../ranges.ts';

export const TWENTY_MINUTES: Family = {
  id: 'twenty-minutes',
  title: 'Twenty Minutes',
  summary: 'Three lifts a day, done in 20 minutes with the warm-up.',
  level: 'new',
  goal: 'strength',
  weeks: 8,
  equipment: 'kb',
  easyDays: {
    D: { name: 'Practice', main: [], support: ['halo', 'hip-hinge', 'dead-bug'] },
    E: { name: 'Trunk', main: [], support: ['glute-bridge', 'prone-y-raise', 'plank'] },
  },
  ladders: {
    'goblet-squat': ladder({ rounds: [2, 3], reps: [5, 10], restS: [45, 30] }),
    deadlift: ladder({ rounds: [2, 3], reps: [6, 10], restS: [45, 30] }),
    'two-hand-press': ladder({ rounds: [2, 3], reps: [5, 8], restS: [60, 30] }),
    'two-hand-row': ladder({ rounds: [2, 3], reps: [6, 10], restS: [45, 30] }),
    'two-hand-swing': ladder({ rounds: [2, 3], reps: [8, 12], restS: [45, 30] }),
  },
  days: {
    A: {
      name: 'Squat and press',
      main: ['goblet-squat', 'two-hand-press', 'two-hand-row'],
      support: [],
    },
    B: {
      name: 'Hinge and row',
      main: ['deadlift', 'two-hand-row', 'goblet-squat'],
      support: [],
    },
    C: {
      name: 'Hinge and press',
      main: ['deadlift', 'two-hand-press', 'goblet-squat'],
      light: ['goblet-squat'],
      support: [],
    },
  },
  phases: [
    {
      fromWeek: 1,
      focus: 'Make it a habit',
      purpose: 'A short session that happens beats a long one that does not.',
      reminder: 'Begin as soon as the rest ends.',
      cue: {
        lifts: ['goblet-squat', 'deadlift'],
        text: 'Set your feet, take a breath, and begin.',
        suitsAnyLift: true,
      },
    },
    {
      fromWeek: 3,
      focus: 'First swings',
      purpose: 'The swing trains your hips and your breath at once, which suits a short session.',
      reminder: 'Breathe out sharply as you finish each rep.',
      swaps: { deadlift: 'two-hand-swing' },
    },
    {
      fromWeek: 6,
      focus: 'Make each rep count',
      purpose: 'With few sets, a pause gets more out of each one.',
      reminder: 'No bounce at either end of a rep.',
      cue: {
        lifts: ['goblet-squat', 'two-hand-row'],
        text: 'Pause for one second at the hardest point.',
        suitsAnyLift: true,
      },
    },
  ],
};
