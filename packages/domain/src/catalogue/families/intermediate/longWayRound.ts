import type { Family } from '../../family.ts';
import { ON_THE_MINUTE } from '../../format.ts';
import { ladder } from '../../ranges.ts';

export const LONG_WAY_ROUND: Family = {
  id: 'long-way-round',
  title: 'Long Way Round',
  summary: 'Swings and a flowing chain, at a pace you can keep.',
  level: 'intermediate',
  goal: 'conditioning',
  weeks: 8,
  equipment: 'kb',
  ladders: {
    'two-hand-swing': ladder({ rounds: [3, 6], reps: [10, 15], restS: [60, 30] }),
    towpath: ladder({ rounds: [3, 5], reps: [3, 5], restS: [60, 30] }),
    'push-press': ladder({ rounds: [3, 5], reps: [6, 10], restS: [60, 30] }),
    'goblet-squat': ladder({
      rounds: [4, 8],
      reps: [6, 10],
      restS: [60, 30],
      format: { kind: 'intervals', workS: 30 },
    }),
    'one-arm-swing': ladder({ rounds: [4, 8], reps: [6, 10], format: ON_THE_MINUTE }),
    'hand-to-hand-swing': ladder({ rounds: [3, 6], reps: [10, 14], restS: [60, 30] }),
  },
  days: {
    A: {
      name: 'Swing and chain',
      main: ['two-hand-swing', 'towpath', 'push-press'],
      support: ['one-arm-row', 'suitcase-carry'],
    },
    B: {
      name: 'Intervals',
      main: ['goblet-squat', 'two-hand-swing'],
      support: ['push-up', 'one-arm-row', 'side-plank'],
    },
    C: {
      name: 'On the minute',
      main: ['one-arm-swing', 'towpath'],
      light: ['towpath'],
      support: ['one-arm-row', 'reverse-lunge'],
    },
  },
  phases: [
    {
      fromWeek: 1,
      focus: 'Find a pace',
      purpose:
        'The right pace is one at which you could speak a short sentence by the end of each rest.',
      reminder: 'Work at a pace that you could repeat.',
      cue: {
        lifts: ['two-hand-swing', 'towpath'],
        text: 'Start slower than you want to.',
        suitsAnyLift: true,
      },
      cardio: { sets: 4, workS: 120, restS: 90, zone: 3, warmUpMinutes: 5 },
    },
    {
      fromWeek: 3,
      focus: 'Breathe in rhythm',
      purpose: 'Tying each breath to a rep keeps your pulse from running away.',
      reminder: 'Breathe at the same point of every rep.',
      cue: {
        lifts: ['two-hand-swing', 'one-arm-swing', 'push-press'],
        text: 'One sharp breath out for each rep.',
        suitsAnyLift: true,
      },
      cardio: { sets: 6, workS: 60, restS: 90, zone: 4, warmUpMinutes: 10 },
    },
    {
      fromWeek: 5,
      focus: 'Change hands',
      purpose: 'Passing the bell from hand to hand spares your grip, so sets can run longer.',
      reminder: 'Keep your face and neck relaxed.',
      swaps: { 'two-hand-swing': 'hand-to-hand-swing' },
      cardio: { sets: 8, workS: 60, restS: 60, zone: 4, warmUpMinutes: 10 },
    },
    {
      fromWeek: 7,
      focus: 'Finish level',
      purpose: 'You are fitter when the last round feels like the second.',
      reminder: 'Make the last rep look like the first.',
      cue: {
        lifts: ['two-hand-swing', 'hand-to-hand-swing', 'towpath'],
        text: 'The same height and speed to the last rep.',
        suitsAnyLift: true,
      },
      cardio: { sets: 5, workS: 120, restS: 90, zone: 4, warmUpMinutes: 10 },
    },
  ],
};
