import type { Family } from '../../family.ts';
import { ladder } from '../../ranges.ts';

export const SPARE_ROOM_SIZE: Family = {
  id: 'spare-room-size',
  title: 'Spare Room Size',
  summary: 'Push-ups, bridges and one bell, to build muscle.',
  level: 'intermediate',
  goal: 'hypertrophy',
  weeks: 8,
  equipment: 'kb_bodyweight',
  ladders: {
    'push-up': ladder({ rounds: [3, 4], reps: [6, 10], restS: [90, 45] }),
    'goblet-squat': ladder({ rounds: [3, 4], reps: [8, 12], restS: [90, 45] }),
    'single-leg-deadlift': ladder({ rounds: [3, 4], reps: [8, 12], restS: [90, 45] }),
    'glute-bridge': ladder({ rounds: [3, 4], reps: [10, 15], restS: [60, 30] }),
    'pike-push-up': ladder({ rounds: [3, 4], reps: [5, 10], restS: [90, 45] }),
    'split-squat': ladder({ rounds: [3, 4], reps: [6, 10], restS: [90, 45] }),
    'single-leg-bridge': ladder({ rounds: [3, 4], reps: [6, 10], restS: [60, 30] }),
  },
  days: {
    A: {
      name: 'Chest and legs',
      main: ['push-up', 'goblet-squat', 'single-leg-deadlift', 'glute-bridge'],
      support: ['one-arm-row', 'suitcase-carry'],
    },
    B: {
      name: 'Shoulders and thighs',
      main: ['pike-push-up', 'split-squat', 'single-leg-bridge'],
      support: ['paused-row', 'side-plank'],
    },
    C: {
      name: 'Push and squat',
      main: ['push-up', 'goblet-squat', 'pike-push-up'],
      light: ['pike-push-up'],
      support: ['one-arm-row', 'reverse-lunge'],
    },
  },
  phases: [
    {
      fromWeek: 1,
      focus: 'Full range',
      purpose: 'A muscle grows most when it works through its whole length.',
      reminder: 'Use all the range that you can control.',
      cue: {
        lifts: ['push-up', 'goblet-squat', 'split-squat'],
        text: 'All the way down, all the way up.',
        suitsAnyLift: true,
      },
    },
    {
      fromWeek: 4,
      focus: 'Lower slowly',
      purpose: 'Slow lowering makes your own weight a heavier load.',
      reminder: 'Stay in control on the way back.',
      cue: {
        lifts: ['push-up', 'pike-push-up', 'goblet-squat', 'split-squat'],
        text: 'Take three seconds to lower.',
        suitsAnyLift: true,
      },
    },
    {
      fromWeek: 7,
      focus: 'Strong last reps',
      purpose:
        'The last reps of a set do most of the building, as long as they look like the first.',
      reminder: 'Make the last rep look like the first.',
      cue: {
        lifts: ['push-up', 'glute-bridge', 'single-leg-bridge'],
        text: 'Squeeze for one second on your last two reps.',
        suitsAnyLift: true,
      },
    },
  ],
};
