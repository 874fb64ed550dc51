import type { Family } from '../../family.ts';
import { ON_THE_MINUTE } from '../../format.ts';
import { ladder } from '../../ranges.ts';

export const DEEP_LUNGS: Family = {
  id: 'deep-lungs',
  title: 'Deep Lungs',
  summary: 'Long snatch sets and thrusters on short rests.',
  level: 'advanced',
  goal: 'conditioning',
  weeks: 12,
  equipment: 'kb',
  ladders: {
    snatch: ladder({ rounds: [4, 6], reps: [10, 14], restS: [60, 30] }),
    thruster: ladder({ rounds: [4, 5], reps: [6, 10], restS: [60, 30] }),
    'goblet-squat': ladder({ rounds: [4, 6], reps: [6, 10], restS: [60, 30] }),
    'long-cycle': ladder({ rounds: [4, 6], reps: [6, 10], restS: [60, 30] }),
    'two-hand-swing': ladder({
      rounds: [6, 10],
      reps: [12, 16],
      restS: [60, 30],
      format: { kind: 'intervals', workS: 30 },
    }),
    'one-arm-swing': ladder({ rounds: [5, 10], reps: [8, 12], format: ON_THE_MINUTE }),
    'ridge-line': ladder({ rounds: [4, 6], reps: [3, 5], restS: [60, 30] }),
  },
  days: {
    A: {
      name: 'Snatches and thrusters',
      main: ['snatch', 'thruster', 'goblet-squat'],
      support: ['paused-row', 'rack-carry'],
    },
    B: {
      name: 'Intervals',
      main: ['two-hand-swing', 'long-cycle'],
      support: ['paused-row', 'side-plank'],
    },
    C: {
      name: 'On the minute',
      main: ['one-arm-swing', 'thruster'],
      light: ['thruster'],
      support: ['paused-row', 'reverse-lunge'],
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
        lifts: ['snatch', 'thruster', 'long-cycle'],
        text: 'Start slower than you want to.',
        suitsAnyLift: true,
      },
      cardio: { sets: 4, workS: 180, restS: 90, zone: 3, warmUpMinutes: 5 },
    },
    {
      fromWeek: 4,
      focus: 'Save the grip',
      purpose:
        'In long sets the hand gives out before the lungs, unless you let it rest on every rep.',
      reminder: 'Grip no harder than you need to.',
      cue: {
        lifts: ['snatch', 'one-arm-swing', 'long-cycle'],
        text: 'Open your fingers overhead, and hook the handle below.',
      },
      cardio: { sets: 6, workS: 90, restS: 90, zone: 4, warmUpMinutes: 10 },
    },
    {
      fromWeek: 7,
      focus: 'Longer chains',
      purpose: 'Three lifts on one hand keep your pulse up for longer than any one of them.',
      reminder: 'Keep breathing through every rep.',
      swaps: { 'long-cycle': 'ridge-line' },
      cardio: { sets: 4, workS: 180, restS: 120, zone: 4, warmUpMinutes: 10 },
    },
    {
      fromWeek: 10,
      focus: 'Finish level',
      purpose: 'You are fitter when the last round feels like the second.',
      reminder: 'Make the last rep look like the first.',
      cue: {
        lifts: ['snatch', 'thruster', 'ridge-line'],
        text: 'The same speed to the last rep.',
        suitsAnyLift: true,
      },
      cardio: { sets: 4, workS: 240, restS: 180, zone: 4, warmUpMinutes: 10 },
    },
  ],
};
