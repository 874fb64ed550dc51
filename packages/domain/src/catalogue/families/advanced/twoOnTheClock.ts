import type { Family } from '../../family.ts';
import { ON_THE_MINUTE } from '../../format.ts';
import { ladder } from '../../ranges.ts';

export const TWO_ON_THE_CLOCK: Family = {
  id: 'two-on-the-clock',
  title: 'Two on the Clock',
  summary: 'A two-bell complex at the start of every minute.',
  level: 'advanced',
  goal: 'density',
  weeks: 8,
  equipment: 'kb',
  needsPair: true,
  ladders: {
    drawbridge: ladder({ rounds: [8, 16], reps: [1, 1], format: ON_THE_MINUTE }),
    'double-press': ladder({ rounds: [3, 5], reps: [3, 6], restS: [90, 60] }),
    'double-clean-and-press': ladder({ rounds: [6, 10], reps: [2, 4], format: ON_THE_MINUTE }),
    'double-front-squat': ladder({ rounds: [3, 5], reps: [4, 8], restS: [90, 60] }),
    'two-abreast': ladder({ rounds: [6, 10], reps: [1, 3], format: ON_THE_MINUTE }),
  },
  days: {
    A: {
      name: 'Long clock',
      main: ['drawbridge', 'double-press'],
      support: ['paused-row', 'farmer-carry'],
    },
    B: {
      name: 'Presses on the minute',
      main: ['double-clean-and-press', 'double-front-squat'],
      support: ['paused-row', 'one-arm-row', 'side-plank'],
    },
    C: {
      name: 'Short clock',
      main: ['drawbridge', 'double-press'],
      light: ['drawbridge'],
      support: ['paused-row', 'split-squat'],
    },
  },
  phases: [
    {
      fromWeek: 1,
      focus: 'Earn your rest',
      purpose: 'Whatever is left of the minute is your rest, so tidy reps are paid for at once.',
      reminder: 'Waste no movement between reps.',
      cue: {
        lifts: ['drawbridge', 'double-clean-and-press'],
        text: 'Let each rep flow into the next.',
        suitsAnyLift: true,
      },
    },
    {
      fromWeek: 3,
      focus: 'Park them well',
      purpose: 'Most slips with two bells happen in the last second of a set.',
      reminder: 'Take care over the pick-up and the put-down.',
      cue: {
        lifts: ['drawbridge', 'double-clean-and-press'],
        text: 'Stay braced to the very end of the set.',
        suitsAnyLift: true,
      },
    },
    {
      fromWeek: 5,
      focus: 'Add the squat',
      purpose: 'The pressing day gains a squat, and so a longer time under the bells.',
      reminder: 'Keep breathing while you stay braced.',
      swaps: { 'double-clean-and-press': 'two-abreast' },
    },
    {
      fromWeek: 7,
      focus: 'Hold the standard',
      purpose: 'The last minute should look like the first.',
      reminder: 'Make the last round look like the first.',
      cue: {
        lifts: ['drawbridge', 'two-abreast'],
        text: 'The same depth and the same speed as minute one.',
        suitsAnyLift: true,
      },
    },
  ],
};
