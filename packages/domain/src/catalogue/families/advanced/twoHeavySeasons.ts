import type { Family } from '../../family.ts';
import { REP_LADDER } from '../../format.ts';
import { ladder } from '../../ranges.ts';

export const TWO_HEAVY_SEASONS: Family = {
  id: 'two-heavy-seasons',
  title: 'Two Heavy Seasons',
  summary: 'Half a year of heavy pressing and squatting.',
  level: 'advanced',
  goal: 'strength',
  weeks: 26,
  equipment: 'kb',
  ladders: {
    'clean-and-press': ladder({ rounds: [3, 5], reps: [3, 6], restS: [120, 60] }),
    'rack-squat': ladder({ rounds: [3, 5], reps: [3, 6], restS: [120, 60] }),
    'two-hand-swing': ladder({ rounds: [3, 5], reps: [6, 10], restS: [90, 60] }),
    'push-press': ladder({ rounds: [3, 5], reps: [3, 6], restS: [120, 60] }),
    'split-squat': ladder({ rounds: [3, 4], reps: [4, 8], restS: [90, 60] }),
    'single-leg-deadlift': ladder({ rounds: [3, 4], reps: [4, 8], restS: [90, 60] }),
    'one-arm-swing': ladder({ rounds: [3, 4], reps: [6, 10], restS: [90, 60] }),
    press: ladder({ rounds: [2, 3], reps: [2, 3], restS: [60, 30], format: REP_LADDER }),
  },
  days: {
    A: {
      name: 'Heavy day',
      main: ['clean-and-press', 'rack-squat', 'two-hand-swing'],
      support: ['paused-row', 'rack-carry'],
    },
    B: {
      name: 'Drive and split',
      main: ['push-press', 'split-squat', 'two-hand-swing'],
      support: ['paused-row', 'farmer-carry'],
    },
    C: {
      name: 'Light day',
      main: ['single-leg-deadlift', 'clean-and-press', 'rack-squat'],
      light: ['clean-and-press', 'rack-squat'],
      support: ['paused-row', 'side-plank'],
    },
  },
  phases: [
    {
      fromWeek: 1,
      focus: 'Lay the base',
      purpose:
        'Five weeks of crisp reps, well short of failure, are what the heavy months stand on.',
      reminder: 'Stop well short of failure.',
      cue: {
        lifts: ['clean-and-press', 'rack-squat'],
        text: 'Leave two good reps in hand.',
        suitsAnyLift: true,
      },
    },
    {
      fromWeek: 7,
      focus: 'Resist the twist',
      purpose: 'One-arm swings make your trunk hold against a bell that tries to turn it.',
      reminder: 'Keep your hips and shoulders square.',
      swaps: { 'two-hand-swing': 'one-arm-swing' },
    },
    {
      fromWeek: 13,
      focus: 'Strict pressing',
      purpose:
        'Ladders of one, two and three give you many heavy presses with no help from the legs.',
      reminder: 'Keep everything still that need not move.',
      swaps: { 'push-press': 'press' },
    },
    {
      fromWeek: 19,
      focus: 'Pause and drive',
      purpose: 'Starting from a dead stop builds strength where you have least.',
      reminder: 'No bounce at either end of a rep.',
      cue: {
        lifts: ['rack-squat', 'split-squat', 'clean-and-press'],
        text: 'Two seconds still at the bottom, then drive.',
        suitsAnyLift: true,
      },
    },
    {
      fromWeek: 25,
      focus: 'Show your strength',
      purpose: 'The last weeks rehearse the retest: the same set-up, every rep.',
      reminder: 'Set up the same way for every rep.',
      cue: {
        lifts: ['clean-and-press', 'rack-squat', 'press'],
        text: 'Brace as if this were your heaviest bell.',
        suitsAnyLift: true,
      },
    },
  ],
};
