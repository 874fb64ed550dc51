import type { Family } from '../../family.ts';
import { ladder } from '../../ranges.ts';

export const OWN_WEIGHT: Family = {
  id: 'own-weight',
  title: 'Own Weight',
  summary: 'Pull-ups, one-leg squats and a heavy bell.',
  level: 'advanced',
  goal: 'strength',
  weeks: 12,
  equipment: 'kb_bodyweight',
  needsPullUpBar: true,
  ladders: {
    'pull-up': ladder({ rounds: [3, 5], reps: [3, 8], restS: [120, 60] }),
    'clean-and-press': ladder({ rounds: [3, 5], reps: [3, 6], restS: [120, 60] }),
    'single-leg-squat': ladder({ rounds: [3, 4], reps: [3, 6], restS: [120, 60] }),
    'pike-push-up': ladder({ rounds: [3, 4], reps: [5, 8], restS: [90, 60] }),
    'one-arm-swing': ladder({ rounds: [3, 5], reps: [6, 10], restS: [90, 60] }),
    'rack-squat': ladder({ rounds: [3, 5], reps: [3, 6], restS: [120, 60] }),
    snatch: ladder({ rounds: [3, 5], reps: [5, 8], restS: [90, 60] }),
  },
  days: {
    A: {
      name: 'Pull and press',
      main: ['pull-up', 'clean-and-press', 'single-leg-squat'],
      support: ['rack-carry'],
    },
    B: {
      name: 'Hinge and push',
      main: ['one-arm-swing', 'pike-push-up', 'rack-squat', 'pull-up'],
      light: ['pull-up'],
      support: ['side-plank'],
    },
    C: {
      name: 'Pull and squat',
      main: ['pull-up', 'single-leg-squat', 'clean-and-press'],
      light: ['clean-and-press'],
      support: ['single-leg-bridge', 'windmill'],
    },
  },
  phases: [
    {
      fromWeek: 1,
      focus: 'Strict reps',
      purpose:
        'With your own weight as the load, a rep with no kick or bounce is the only fair measure.',
      reminder: 'Keep everything still that need not move.',
      cue: {
        lifts: ['pull-up', 'single-leg-squat', 'pike-push-up'],
        text: 'Start every rep from stillness.',
        suitsAnyLift: true,
      },
    },
    {
      fromWeek: 4,
      focus: 'Lower slowly',
      purpose:
        'You can lower more than you can lift, and that builds the strength for the next rep.',
      reminder: 'Stay in control on the way back.',
      cue: {
        lifts: ['pull-up', 'single-leg-squat', 'pike-push-up'],
        text: 'Take three seconds to lower.',
        suitsAnyLift: true,
      },
    },
    {
      fromWeek: 7,
      focus: 'Swing to snatch',
      purpose: 'A stronger back is ready to take the bell overhead.',
      reminder: 'Keep your ribs down to the very top.',
      swaps: { 'one-arm-swing': 'snatch' },
    },
    {
      fromWeek: 10,
      focus: 'Pause and finish',
      purpose: 'Holding the hardest position proves that you own it.',
      reminder: 'Finish every rep completely.',
      cue: {
        lifts: ['pull-up', 'clean-and-press'],
        text: 'One second still at the top.',
        suitsAnyLift: true,
      },
    },
  ],
};
