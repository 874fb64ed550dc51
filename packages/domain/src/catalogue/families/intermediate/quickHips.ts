import type { Family } from '../../family.ts';
import { ON_THE_MINUTE } from '../../format.ts';
import { ladder } from '../../ranges.ts';

export const QUICK_HIPS: Family = {
  id: 'quick-hips',
  title: 'Quick Hips',
  summary: 'Short, fast sets that take the swing overhead.',
  level: 'intermediate',
  goal: 'power',
  weeks: 8,
  equipment: 'kb',
  ladders: {
    'one-arm-swing': ladder({ rounds: [3, 5], reps: [5, 8], restS: [90, 60] }),
    'push-press': ladder({ rounds: [3, 5], reps: [3, 5], restS: [90, 60] }),
    'goblet-squat': ladder({ rounds: [3, 5], reps: [3, 5], restS: [90, 60] }),
    clean: ladder({ rounds: [3, 5], reps: [3, 5], restS: [90, 60] }),
    'jump-squat': ladder({ rounds: [3, 5], reps: [3, 5], restS: [90, 60] }),
    'two-hand-swing': ladder({ rounds: [6, 10], reps: [5, 10], format: ON_THE_MINUTE }),
    'half-snatch': ladder({ rounds: [3, 5], reps: [3, 6], restS: [90, 60] }),
  },
  days: {
    A: {
      name: 'Swing and drive',
      main: ['one-arm-swing', 'push-press', 'goblet-squat'],
      support: ['one-arm-row', 'suitcase-carry'],
    },
    B: {
      name: 'Clean and jump',
      main: ['one-arm-swing', 'clean', 'jump-squat'],
      support: ['one-arm-row', 'side-plank'],
    },
    C: {
      name: 'Swings on the minute',
      main: ['two-hand-swing', 'push-press'],
      support: ['one-arm-row', 'reverse-lunge'],
    },
  },
  phases: [
    {
      fromWeek: 1,
      focus: 'Fast hips',
      purpose: 'Power is force made quickly. Short sets keep every rep at full speed.',
      reminder: 'Put full intent into the way up.',
      cue: {
        lifts: ['one-arm-swing', 'two-hand-swing', 'clean'],
        text: 'Snap your hips as if to jump.',
      },
    },
    {
      fromWeek: 3,
      focus: 'Leg drive',
      purpose: 'In a push press the legs throw the bell, and the arm only finishes.',
      reminder: 'Push hard into the floor.',
      cue: { lifts: ['push-press'], text: 'A short dip, then drive through the floor.' },
    },
    {
      fromWeek: 5,
      focus: 'Take it overhead',
      purpose: 'The same hip snap now sends the bell all the way up.',
      reminder: 'Keep your ribs down to the very top.',
      swaps: { 'one-arm-swing': 'half-snatch' },
    },
    {
      fromWeek: 7,
      focus: 'Every rep fast',
      purpose: 'A slow rep trains slowness.',
      reminder: 'End the set before a rep turns into a grind.',
      cue: {
        lifts: ['one-arm-swing', 'half-snatch', 'push-press', 'jump-squat'],
        text: 'End the set if a rep slows down.',
        suitsAnyLift: true,
      },
    },
  ],
};
