import type { Family } from '../../family.ts';
import { ON_THE_MINUTE } from '../../format.ts';
import { ladder } from '../../ranges.ts';

export const PACKED_HOUR: Family = {
  id: 'packed-hour',
  title: 'Packed Hour',
  summary: 'Up to seven rounds of long chains and snatches.',
  level: 'advanced',
  goal: 'density',
  weeks: 12,
  equipment: 'kb',
  ladders: {
    staircase: ladder({ rounds: [4, 7], reps: [2, 5], restS: [60, 30] }),
    snatch: ladder({ rounds: [4, 7], reps: [8, 10], restS: [60, 30] }),
    'long-cycle': ladder({ rounds: [4, 8], reps: [4, 6], format: ON_THE_MINUTE }),
    'ridge-line': ladder({ rounds: [4, 6], reps: [3, 5], restS: [60, 30] }),
    'rack-squat': ladder({ rounds: [4, 7], reps: [4, 6], restS: [60, 30] }),
    'high-pass': ladder({ rounds: [4, 7], reps: [1, 3], restS: [60, 30] }),
  },
  days: {
    A: {
      name: 'Chain and snatch',
      main: ['staircase', 'snatch'],
      support: ['paused-row', 'rack-carry'],
    },
    B: {
      name: 'Long cycle',
      main: ['long-cycle', 'staircase'],
      support: ['paused-row', 'one-arm-row', 'side-plank'],
    },
    C: {
      name: 'Swing chain and squat',
      main: ['ridge-line', 'rack-squat'],
      support: ['paused-row', 'farmer-carry'],
    },
  },
  phases: [
    {
      fromWeek: 1,
      focus: 'Set the rhythm',
      purpose: 'An even pace lets you do more before you tire than a fast start does.',
      reminder: 'Give every rep the same time.',
      cue: {
        lifts: ['staircase', 'snatch', 'long-cycle'],
        text: 'One breath for each movement.',
        suitsAnyLift: true,
      },
    },
    {
      fromWeek: 4,
      focus: 'Even rounds',
      purpose: 'You own a pace when your last round takes no longer than your first.',
      reminder: 'Keep the pace of your first round.',
      cue: {
        lifts: ['staircase', 'ridge-line'],
        text: 'Make this round as long as the first.',
        suitsAnyLift: true,
      },
    },
    {
      fromWeek: 7,
      focus: 'Five-lift chain',
      purpose: 'The longest chain in Rung tests your grip and your changes at once.',
      reminder: 'Grip no harder than you need to.',
      swaps: { staircase: 'high-pass' },
    },
    {
      fromWeek: 10,
      focus: 'Stay on the clock',
      purpose: 'Density is work divided by time, so the rest counts as much as the reps.',
      reminder: 'Be ready before the rest ends.',
      cue: {
        lifts: ['staircase', 'high-pass', 'snatch'],
        text: 'Have your hand on the bell before the rest ends.',
      },
    },
  ],
};
