import type { Family } from '../../family.ts';
import { ladder } from '../../ranges.ts';

export const FINE_CONTROL: Family = {
  id: 'fine-control',
  title: 'Fine Control',
  summary: 'Get-ups, bottom-up presses and overhead squats.',
  level: 'advanced',
  goal: 'skill',
  weeks: 8,
  equipment: 'kb',
  ladders: {
    'get-up': ladder({ rounds: [3, 4], reps: [1, 2], restS: [75, 30] }),
    snatch: ladder({ rounds: [3, 4], reps: [5, 8], restS: [75, 30] }),
    press: ladder({ rounds: [3, 4], reps: [3, 5], restS: [75, 30] }),
    'rack-squat': ladder({ rounds: [3, 4], reps: [3, 5], restS: [75, 30] }),
    jerk: ladder({ rounds: [3, 4], reps: [3, 5], restS: [75, 30] }),
    'bottom-up-press': ladder({ rounds: [3, 4], reps: [2, 4], restS: [75, 30] }),
    'overhead-squat': ladder({ rounds: [3, 4], reps: [3, 5], restS: [75, 30] }),
  },
  days: {
    A: {
      name: 'The four lifts',
      main: ['get-up', 'snatch', 'press', 'rack-squat'],
      support: ['paused-row', 'rack-carry'],
    },
    B: {
      name: 'Balance',
      main: ['press', 'rack-squat', 'get-up'],
      light: ['get-up'],
      support: ['paused-row', 'windmill'],
    },
    C: {
      name: 'Timing',
      main: ['snatch', 'jerk', 'rack-squat'],
      support: ['paused-row', 'overhead-carry'],
    },
  },
  phases: [
    {
      fromWeek: 1,
      focus: 'Slow get-ups',
      purpose: 'Going slowly leaves no position to hide in.',
      reminder: 'Hurry through no position.',
      cue: { lifts: ['get-up'], text: 'Take thirty seconds over each one.' },
    },
    {
      fromWeek: 3,
      focus: 'A soft drop',
      purpose: 'The way down is where a snatch wastes grip and skin.',
      reminder: 'Stay in control on the way back.',
      cue: { lifts: ['snatch'], text: 'Lead the drop with your elbow.' },
    },
    {
      fromWeek: 5,
      focus: 'Balance overhead',
      purpose:
        'An upside-down bell and a squat under a locked arm both punish any drift from the line.',
      reminder: 'Keep your balance over your whole foot.',
      swaps: { press: 'bottom-up-press', 'rack-squat': 'overhead-squat' },
    },
    {
      fromWeek: 7,
      focus: 'Polish',
      purpose: 'A lift is mastered when every rep looks the same.',
      reminder: 'Make every rep look the same.',
      cue: {
        lifts: ['get-up', 'snatch', 'jerk', 'bottom-up-press'],
        text: 'Be still for one second in each finish.',
      },
    },
  ],
};
