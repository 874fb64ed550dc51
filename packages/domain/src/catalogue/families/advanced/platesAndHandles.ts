import type { Family } from '../../family.ts';
import { ladder } from '../../ranges.ts';

export const PLATES_AND_HANDLES: Family = {
  id: 'plates-and-handles',
  title: 'Plates and Handles',
  summary: 'Three barbell lifts, finished with one-arm swings.',
  level: 'advanced',
  goal: 'strength',
  weeks: 16,
  equipment: 'kb_barbell',
  ladders: {
    'barbell-front-squat': ladder({ rounds: [3, 4], reps: [4, 5], restS: [150, 120] }),
    'barbell-press': ladder({ rounds: [3, 4], reps: [4, 5], restS: [150, 120] }),
    'barbell-row': ladder({ rounds: [3, 4], reps: [5, 6], restS: [150, 120] }),
    'one-arm-swing': ladder({ rounds: [3, 5], reps: [6, 10], restS: [90, 60] }),
    'barbell-romanian-deadlift': ladder({ rounds: [3, 4], reps: [5, 6], restS: [150, 120] }),
    'clean-and-press': ladder({ rounds: [3, 5], reps: [3, 5], restS: [120, 60] }),
  },
  days: {
    A: {
      name: 'Heavy day',
      main: ['barbell-front-squat', 'barbell-press', 'barbell-row', 'one-arm-swing'],
      support: ['rack-carry'],
    },
    B: {
      name: 'Hinge and bell',
      main: ['barbell-romanian-deadlift', 'clean-and-press', 'barbell-front-squat'],
      light: ['barbell-front-squat'],
      support: ['paused-row', 'side-plank'],
    },
    C: {
      name: 'Medium day',
      main: ['barbell-front-squat', 'barbell-row', 'barbell-press'],
      light: ['barbell-press'],
      support: ['split-squat', 'farmer-carry'],
    },
  },
  phases: [
    {
      fromWeek: 1,
      focus: 'Find working weights',
      purpose: 'A load that leaves three reps in hand gives you months of room to climb.',
      reminder: 'Stop well short of failure.',
      cue: {
        lifts: ['barbell-front-squat', 'barbell-press', 'barbell-romanian-deadlift'],
        text: 'Leave three good reps in hand.',
        suitsAnyLift: true,
      },
    },
    {
      fromWeek: 4,
      focus: 'Brace hard',
      purpose: 'A full breath against a tight trunk is what protects your back under a bar.',
      reminder: 'Brace afresh for every rep.',
      cue: {
        lifts: ['barbell-front-squat', 'barbell-row', 'barbell-romanian-deadlift'],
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
        lifts: ['barbell-front-squat', 'barbell-press'],
        text: 'One second still at the bottom.',
        suitsAnyLift: true,
      },
    },
    {
      fromWeek: 13,
      focus: 'Heavy and tidy',
      purpose: 'Near the top of a ladder, the reps that count are those that look like the first.',
      reminder: 'Make the last rep look like the first.',
      cue: {
        lifts: ['barbell-front-squat', 'barbell-press', 'barbell-row'],
        text: 'Down under control, up with intent.',
        suitsAnyLift: true,
      },
    },
  ],
};
