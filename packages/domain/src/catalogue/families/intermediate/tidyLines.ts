import type { Family } from '../../family.ts';
import { ladder } from '../../ranges.ts';

export const TIDY_LINES: Family = {
  id: 'tidy-lines',
  title: 'Tidy Lines',
  summary: 'The get-up, a quiet clean and your first snatches.',
  level: 'intermediate',
  goal: 'skill',
  weeks: 6,
  equipment: 'kb',
  ladders: {
    'get-up': ladder({ rounds: [2, 4], reps: [1, 2], restS: [75, 30] }),
    clean: ladder({ rounds: [2, 4], reps: [5, 8], restS: [75, 30] }),
    press: ladder({ rounds: [2, 4], reps: [3, 5], restS: [75, 30] }),
    'goblet-squat': ladder({ rounds: [2, 4], reps: [3, 5], restS: [75, 30] }),
    'high-pull': ladder({ rounds: [2, 4], reps: [5, 8], restS: [75, 30] }),
    'rack-squat': ladder({ rounds: [2, 4], reps: [3, 5], restS: [75, 30] }),
    'half-snatch': ladder({ rounds: [2, 4], reps: [3, 6], restS: [75, 30] }),
  },
  days: {
    A: {
      name: 'The four lifts',
      main: ['get-up', 'clean', 'press', 'goblet-squat'],
      support: ['one-arm-row', 'suitcase-carry'],
    },
    B: {
      name: 'Toward the snatch',
      main: ['high-pull', 'get-up', 'rack-squat'],
      support: ['one-arm-row', 'windmill'],
    },
    C: {
      name: 'Clean and press',
      main: ['clean', 'press', 'high-pull'],
      support: ['one-arm-row', 'reverse-lunge'],
    },
  },
  phases: [
    {
      fromWeek: 1,
      focus: 'A quiet clean',
      purpose: 'A clean that lands without a sound has taken the shortest way up.',
      reminder: 'Move without a sound.',
      cue: { lifts: ['clean'], text: 'Elbow at your ribs, hand around the bell.' },
    },
    {
      fromWeek: 4,
      focus: 'Punch through',
      purpose: 'The high pull becomes a snatch when your hand meets the bell on its way up.',
      reminder: 'Finish every rep completely.',
      swaps: { 'high-pull': 'half-snatch' },
    },
    {
      fromWeek: 6,
      focus: 'Polish',
      purpose: 'A lift is learned when every rep looks the same.',
      reminder: 'Make every rep look the same.',
      cue: {
        lifts: ['get-up', 'clean', 'press', 'half-snatch'],
        text: 'Be still for one second in each finish.',
      },
    },
  ],
};
