import type { Family } from '../../family.ts';
import { ladder } from '../../ranges.ts';

export const MATCHED_PAIR: Family = {
  id: 'matched-pair',
  title: 'Matched Pair',
  summary: 'Presses, squats and cleans with two equal bells.',
  level: 'intermediate',
  goal: 'strength',
  weeks: 12,
  equipment: 'kb',
  needsPair: true,
  ladders: {
    'double-press': ladder({ rounds: [3, 5], reps: [3, 6], restS: [120, 60] }),
    'double-front-squat': ladder({ rounds: [3, 5], reps: [3, 6], restS: [120, 60] }),
    'double-swing': ladder({ rounds: [3, 5], reps: [6, 10], restS: [120, 60] }),
    'double-clean-and-press': ladder({ rounds: [3, 5], reps: [2, 5], restS: [120, 60] }),
    'double-clean': ladder({ rounds: [3, 5], reps: [4, 8], restS: [120, 60] }),
    'two-abreast': ladder({ rounds: [3, 5], reps: [2, 4], restS: [120, 60] }),
  },
  days: {
    A: {
      name: 'Heavy day',
      main: ['double-press', 'double-front-squat', 'double-swing'],
      support: ['one-arm-row', 'suitcase-carry'],
    },
    B: {
      name: 'Clean and press',
      main: ['double-clean-and-press', 'double-swing'],
      support: ['one-arm-row', 'split-squat', 'farmer-carry'],
    },
    C: {
      name: 'Squat day',
      main: ['double-front-squat', 'double-press', 'double-swing'],
      light: ['double-press'],
      support: ['one-arm-row', 'side-plank'],
    },
  },
  phases: [
    {
      fromWeek: 1,
      focus: 'Two bells as one',
      purpose: 'Two bells show up the side that lags.',
      reminder: 'Make both sides work alike.',
      cue: {
        lifts: ['double-press', 'double-swing', 'double-clean-and-press'],
        text: 'Both bells at the same speed.',
      },
    },
    {
      fromWeek: 4,
      focus: 'Double cleans',
      purpose: 'The clean is how heavy bells reach your shoulders, so it gets practice of its own.',
      reminder: 'Take care over the pick-up and the put-down.',
      swaps: { 'double-swing': 'double-clean' },
    },
    {
      fromWeek: 7,
      focus: 'Chain them',
      purpose: 'Cleans, presses and squats in one set keep you under both bells for longer.',
      reminder: 'Stay braced from the first rep to the last.',
      swaps: { 'double-clean-and-press': 'two-abreast' },
    },
    {
      fromWeek: 10,
      focus: 'Heavy and tidy',
      purpose: 'Near the top of a ladder, the reps that count are those that look like the first.',
      reminder: 'Make the last rep look like the first.',
      cue: {
        lifts: ['double-press', 'double-front-squat'],
        text: 'Lower as slowly as you lift.',
        suitsAnyLift: true,
      },
    },
  ],
};
