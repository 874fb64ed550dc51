import type { Family } from '../../family.ts';
import { ladder } from '../../ranges.ts';

export const BAR_BESIDE_BELL: Family = {
  id: 'bar-beside-bell',
  title: 'Bar Beside Bell',
  summary: 'The barbell for your legs, the bell for your press.',
  level: 'intermediate',
  goal: 'strength',
  weeks: 12,
  equipment: 'kb_barbell',
  ladders: {
    'barbell-front-squat': ladder({ rounds: [3, 4], reps: [4, 5], restS: [150, 120] }),
    press: ladder({ rounds: [3, 5], reps: [3, 6], restS: [120, 60] }),
    'barbell-romanian-deadlift': ladder({ rounds: [3, 4], reps: [5, 6], restS: [150, 120] }),
    'barbell-row': ladder({ rounds: [3, 4], reps: [5, 6], restS: [120, 90] }),
    'floor-press': ladder({ rounds: [3, 4], reps: [5, 8], restS: [90, 60] }),
    'two-hand-swing': ladder({ rounds: [3, 5], reps: [6, 10], restS: [90, 60] }),
  },
  days: {
    A: {
      name: 'Heavy day',
      main: ['barbell-front-squat', 'press', 'barbell-romanian-deadlift'],
      support: ['one-arm-row', 'suitcase-carry'],
    },
    B: {
      name: 'Light squat, heavy row',
      main: ['barbell-front-squat', 'barbell-row', 'floor-press', 'two-hand-swing'],
      light: ['barbell-front-squat'],
      support: ['side-plank'],
    },
    C: {
      name: 'Hinge and press',
      main: ['barbell-romanian-deadlift', 'press'],
      support: ['one-arm-row', 'reverse-lunge'],
    },
  },
  phases: [
    {
      fromWeek: 1,
      focus: 'Groove the bar',
      purpose: 'Light, repeatable reps set the path that heavier ones will follow.',
      reminder: 'Take the same path on every rep.',
      cue: {
        lifts: ['barbell-front-squat', 'barbell-romanian-deadlift'],
        text: 'Keep the bar over the middle of your feet.',
      },
    },
    {
      fromWeek: 4,
      focus: 'Brace hard',
      purpose: 'A full breath against a tight trunk is what protects your back under a bar.',
      reminder: 'Brace afresh for every rep.',
      cue: {
        lifts: ['barbell-front-squat', 'barbell-romanian-deadlift', 'barbell-row'],
        text: 'A big breath and a brace before every rep.',
        suitsAnyLift: true,
      },
    },
    {
      fromWeek: 7,
      focus: 'Steady loading',
      purpose: 'A pause keeps a growing load honest.',
      reminder: 'No bounce at either end of a rep.',
      cue: {
        lifts: ['barbell-front-squat'],
        text: 'One second still at the bottom.',
        suitsAnyLift: true,
      },
    },
    {
      fromWeek: 10,
      focus: 'Heavy and tidy',
      purpose: 'Near the top of a ladder, the reps that count are those that look like the first.',
      reminder: 'Make the last rep look like the first.',
      cue: {
        lifts: ['barbell-front-squat', 'barbell-romanian-deadlift', 'press'],
        text: 'Down under control, up with intent.',
        suitsAnyLift: true,
      },
    },
  ],
};
