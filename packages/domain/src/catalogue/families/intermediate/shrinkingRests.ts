import type { Family } from '../../family.ts';
import { ON_THE_MINUTE } from '../../format.ts';
import { ladder } from '../../ranges.ts';

export const SHRINKING_RESTS: Family = {
  id: 'shrinking-rests',
  title: 'Shrinking Rests',
  summary: 'One-arm chains of lifts, with less and less time between.',
  level: 'intermediate',
  goal: 'density',
  weeks: 8,
  equipment: 'kb',
  ladders: {
    staircase: ladder({ rounds: [4, 6], reps: [2, 5], restS: [60, 30] }),
    'two-hand-swing': ladder({ rounds: [4, 6], reps: [8, 10], restS: [60, 30] }),
    'push-press': ladder({ rounds: [4, 6], reps: [4, 6], restS: [60, 30] }),
    'goblet-squat': ladder({ rounds: [5, 8], reps: [4, 6], format: ON_THE_MINUTE }),
    footbridge: ladder({ rounds: [4, 8], reps: [1, 1], restS: [60, 30] }),
    switchback: ladder({ rounds: [4, 6], reps: [2, 3], restS: [60, 30] }),
  },
  days: {
    A: {
      name: 'Chain and swing',
      main: ['staircase', 'two-hand-swing'],
      support: ['one-arm-row', 'suitcase-carry'],
    },
    B: {
      name: 'Chain and squat',
      main: ['staircase', 'goblet-squat'],
      support: ['one-arm-row', 'side-plank'],
    },
    C: {
      name: 'Short chain and press',
      main: ['footbridge', 'push-press'],
      support: ['one-arm-row', 'reverse-lunge'],
    },
  },
  phases: [
    {
      fromWeek: 1,
      focus: 'Smooth changes',
      purpose: 'Most of the time in a chain is lost between the lifts.',
      reminder: 'Waste no movement between reps.',
      cue: {
        lifts: ['staircase', 'footbridge'],
        text: 'Let the end of one lift be the start of the next.',
      },
    },
    {
      fromWeek: 3,
      focus: 'Even rounds',
      purpose: 'You own a pace when your last round takes no longer than your first.',
      reminder: 'Keep the pace of your first round.',
      cue: {
        lifts: ['staircase', 'footbridge'],
        text: 'Make this round as long as the first.',
        suitsAnyLift: true,
      },
    },
    {
      fromWeek: 5,
      focus: 'Four-lift chain',
      purpose: 'A longer chain keeps the bell in your hand for longer, on the same rest.',
      reminder: 'Grip no harder than you need to.',
      swaps: { staircase: 'switchback' },
    },
    {
      fromWeek: 7,
      focus: 'Stay on the clock',
      purpose: 'Density is work divided by time, so the rest counts as much as the reps.',
      reminder: 'Be ready before the rest ends.',
      cue: {
        lifts: ['staircase', 'switchback', 'two-hand-swing'],
        text: 'Have your hand on the bell before the rest ends.',
      },
    },
  ],
};
