import type { Family } from '../../family.ts';
import { ON_THE_MINUTE } from '../../format.ts';
import { ladder } from '../../ranges.ts';

export const SHORT_FUSE: Family = {
  id: 'short-fuse',
  title: 'Short Fuse',
  summary: 'Snatches, jerks and jumps, always fresh and fast.',
  level: 'advanced',
  goal: 'power',
  weeks: 12,
  equipment: 'kb',
  ladders: {
    snatch: ladder({ rounds: [4, 6], reps: [4, 6], restS: [90, 60] }),
    'push-press': ladder({ rounds: [4, 5], reps: [3, 5], restS: [90, 60] }),
    'jump-squat': ladder({ rounds: [4, 5], reps: [3, 6], restS: [90, 60] }),
    'two-hand-swing': ladder({ rounds: [6, 10], reps: [5, 10], format: ON_THE_MINUTE }),
    clean: ladder({ rounds: [4, 5], reps: [3, 5], restS: [90, 60] }),
    jerk: ladder({ rounds: [4, 5], reps: [3, 5], restS: [90, 60] }),
  },
  days: {
    A: {
      name: 'Snatch and jump',
      main: ['snatch', 'push-press', 'jump-squat'],
      support: ['paused-row', 'rack-carry'],
    },
    B: {
      name: 'Swings on the minute',
      main: ['two-hand-swing', 'push-press'],
      support: ['paused-row', 'split-squat', 'side-plank'],
    },
    C: {
      name: 'Clean and jump',
      main: ['clean', 'jump-squat', 'snatch'],
      light: ['snatch'],
      support: ['paused-row', 'farmer-carry'],
    },
  },
  phases: [
    {
      fromWeek: 1,
      focus: 'Sharp lockout',
      purpose: 'A bell that stops dead overhead had exactly the right force put into it.',
      reminder: 'Finish every rep completely.',
      cue: { lifts: ['snatch', 'push-press'], text: 'Freeze overhead for one second.' },
    },
    {
      fromWeek: 4,
      focus: 'Leg drive',
      purpose: 'The legs throw the bell, and the arm only finishes.',
      reminder: 'Push hard into the floor.',
      cue: {
        lifts: ['push-press', 'jump-squat'],
        text: 'A short dip, then drive through the floor.',
      },
    },
    {
      fromWeek: 7,
      focus: 'Drop under',
      purpose:
        'In the jerk you move yourself under the bell, which takes speed more than strength.',
      reminder: 'Meet the end of each rep braced.',
      swaps: { 'push-press': 'jerk' },
    },
    {
      fromWeek: 10,
      focus: 'Top speed',
      purpose: 'A slow rep trains slowness.',
      reminder: 'End the set before a rep turns into a grind.',
      cue: {
        lifts: ['snatch', 'jerk', 'clean', 'two-hand-swing'],
        text: 'End the set if a rep slows down.',
        suitsAnyLift: true,
      },
    },
  ],
};
