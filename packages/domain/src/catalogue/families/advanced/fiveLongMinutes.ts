import type { Family } from '../../family.ts';
import { ON_THE_MINUTE } from '../../format.ts';
import { ladder } from '../../ranges.ts';

export const FIVE_LONG_MINUTES: Family = {
  id: 'five-long-minutes',
  title: 'Five Long Minutes',
  summary: 'Eight weeks that build up to a five-minute snatch test.',
  level: 'advanced',
  goal: 'conditioning',
  weeks: 8,
  equipment: 'kb',
  ladders: {
    snatch: ladder({ rounds: [4, 6], reps: [6, 10], format: ON_THE_MINUTE }),
    'one-arm-swing': ladder({ rounds: [4, 6], reps: [8, 12], restS: [60, 30] }),
    'push-press': ladder({ rounds: [3, 5], reps: [5, 8], restS: [90, 60] }),
    'goblet-squat': ladder({ rounds: [3, 4], reps: [6, 10], restS: [60, 30] }),
    'high-pull': ladder({ rounds: [3, 5], reps: [8, 12], restS: [60, 30] }),
  },
  days: {
    A: {
      name: 'Snatches on the minute',
      main: ['snatch', 'goblet-squat'],
      support: ['paused-row', 'overhead-carry'],
    },
    B: {
      name: 'Test day',
      main: ['one-arm-swing', 'push-press'],
      support: ['paused-row', 'side-plank'],
    },
    C: {
      name: 'Grip and lockout',
      main: ['high-pull', 'snatch'],
      light: ['snatch'],
      support: ['reverse-lunge', 'farmer-carry'],
    },
  },
  phases: [
    {
      fromWeek: 1,
      focus: 'Two minutes',
      purpose:
        'A short test finds your pace while your hands toughen. Change hands whenever you like.',
      reminder: 'Work at a pace that you could repeat.',
      test: { liftId: 'snatch', seconds: 120 },
    },
    {
      fromWeek: 3,
      focus: 'Three minutes',
      purpose: 'The third minute is where a pace that is too fast shows.',
      reminder: 'Breathe at the same point of every rep.',
      test: { liftId: 'snatch', seconds: 180 },
    },
    {
      fromWeek: 5,
      focus: 'Four minutes',
      purpose: 'Rest overhead, and not in the backswing or on the floor.',
      reminder: 'Keep your face and neck relaxed.',
      test: { liftId: 'snatch', seconds: 240 },
    },
    {
      fromWeek: 7,
      focus: 'Five minutes',
      purpose: 'The full test. Twenty reps a minute makes a hundred.',
      reminder: 'Make the last rep look like the first.',
      test: { liftId: 'snatch', seconds: 300 },
    },
  ],
};
