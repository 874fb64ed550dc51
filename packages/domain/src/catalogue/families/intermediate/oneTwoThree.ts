import type { Family } from '../../family.ts';
import { REP_LADDER } from '../../format.ts';
import { ladder } from '../../ranges.ts';

export const ONE_TWO_THREE: Family = {
  id: 'one-two-three',
  title: 'One, Two, Three',
  summary: 'Press ladders: many heavy reps, and none of them tired.',
  level: 'intermediate',
  goal: 'strength',
  weeks: 8,
  equipment: 'kb',
  ladders: {
    'clean-and-press': ladder({
      rounds: [3, 5],
      reps: [2, 3],
      restS: [45, 30],
      format: REP_LADDER,
    }),
    press: ladder({ rounds: [3, 5], reps: [2, 3], restS: [45, 30], format: REP_LADDER }),
    'two-hand-swing': ladder({ rounds: [3, 5], reps: [8, 12], restS: [90, 60] }),
    'rack-squat': ladder({ rounds: [3, 4], reps: [3, 6], restS: [90, 60] }),
  },
  days: {
    A: {
      name: 'Heavy ladders',
      main: ['clean-and-press', 'two-hand-swing'],
      support: ['one-arm-row', 'suitcase-carry'],
    },
    B: {
      name: 'Light ladders',
      main: ['clean-and-press', 'rack-squat'],
      light: ['clean-and-press'],
      support: ['paused-row', 'side-plank'],
    },
    C: {
      name: 'Strict ladders',
      main: ['press', 'two-hand-swing'],
      support: ['one-arm-row', 'reverse-lunge'],
    },
  },
  phases: [
    {
      fromWeek: 1,
      focus: 'Climb the rungs',
      purpose:
        'A ladder is one rep, then two, then three, and then one again. Starting over keeps you fresh for far more heavy reps than straight sets would.',
      reminder: 'Treat the first rep as seriously as the last.',
      cue: {
        lifts: ['clean-and-press', 'press'],
        text: 'Treat the single as seriously as the top rung.',
      },
    },
    {
      fromWeek: 4,
      focus: 'Wedge under it',
      purpose: 'Pushing yourself away from the bell keeps the shoulder low and strong.',
      reminder: 'Keep your shoulders away from your ears.',
      cue: { lifts: ['clean-and-press', 'press'], text: 'Push yourself into the floor.' },
    },
    {
      fromWeek: 7,
      focus: 'Pull it down',
      purpose: 'Lowering with control loads the next rep.',
      reminder: 'Stay in control on the way back.',
      cue: { lifts: ['clean-and-press', 'press'], text: 'Pull the bell down for two seconds.' },
    },
  ],
};
