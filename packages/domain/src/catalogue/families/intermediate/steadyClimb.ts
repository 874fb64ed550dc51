import type { Family } from '../../family.ts';
import { ladder } from '../../ranges.ts';

export const STEADY_CLIMB: Family = {
  id: 'steady-climb',
  title: 'Steady Climb',
  summary: 'Heavy one-arm presses and squats, with long rests.',
  level: 'intermediate',
  goal: 'strength',
  weeks: 12,
  equipment: 'kb',
  ladders: {
    press: ladder({ rounds: [3, 5], reps: [3, 6], restS: [120, 60] }),
    'rack-squat': ladder({ rounds: [3, 5], reps: [3, 6], restS: [120, 60] }),
    'two-hand-swing': ladder({ rounds: [3, 5], reps: [6, 10], restS: [90, 60] }),
    'single-leg-deadlift': ladder({ rounds: [3, 4], reps: [4, 8], restS: [90, 60] }),
    'split-squat': ladder({ rounds: [3, 4], reps: [4, 8], restS: [90, 60] }),
    'clean-and-press': ladder({ rounds: [3, 5], reps: [3, 5], restS: [120, 60] }),
  },
  days: {
    A: {
      name: 'Heavy day',
      main: ['press', 'rack-squat', 'two-hand-swing'],
      support: ['one-arm-row', 'suitcase-carry'],
    },
    B: {
      name: 'One leg at a time',
      main: ['split-squat', 'single-leg-deadlift', 'press'],
      support: ['one-arm-row', 'side-plank'],
    },
    C: {
      name: 'Light day',
      main: ['two-hand-swing', 'press', 'rack-squat'],
      light: ['press', 'rack-squat'],
      support: ['one-arm-row', 'farmer-carry'],
    },
  },
  phases: [
    {
      fromWeek: 1,
      focus: 'Build tension',
      purpose: 'A tight body gives the arm something solid to press from.',
      reminder: 'Tighten your whole body before you move.',
      cue: { lifts: ['press'], text: 'Crush the handle and squeeze your glutes.' },
    },
    {
      fromWeek: 4,
      focus: 'A solid rack',
      purpose: 'A pause in the rack shows whether the bell is resting on you or hanging off you.',
      reminder: 'Be settled before each rep.',
      cue: {
        lifts: ['rack-squat', 'press'],
        text: 'Two seconds still in the rack before each rep.',
      },
    },
    {
      fromWeek: 7,
      focus: 'Clean into press',
      purpose: 'A clean before every press loads you like a spring, and trains the hips too.',
      reminder: 'Brace afresh for every rep.',
      swaps: { press: 'clean-and-press' },
    },
    {
      fromWeek: 10,
      focus: 'Heavy and tidy',
      purpose: 'Near the top of a ladder, the reps that count are those that look like the first.',
      reminder: 'Make the last rep look like the first.',
      cue: {
        lifts: ['press', 'clean-and-press', 'rack-squat'],
        text: 'Lower as slowly as you lift.',
        suitsAnyLift: true,
      },
    },
  ],
};
