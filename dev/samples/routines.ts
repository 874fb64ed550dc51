import { ladder, ON_THE_MINUTE, REP_LADDER, type ChoiceDetails, type Routine } from '@rung/domain';

const HEAVY_DAY: Routine = {
  id: '5a3b1c00-0000-4000-8000-000000000001',
  name: 'Heavy day',
  lifts: [
    {
      liftId: 'clean-and-press',
      ranges: ladder({ rounds: [2, 4], reps: [2, 3], restS: [45, 30], format: REP_LADDER }),
    },
    {
      liftId: 'goblet-squat',
      ranges: ladder({ rounds: [3, 4], reps: [3, 5], restS: [60, 45] }),
      pairedWith: 'one-arm-row',
    },
    {
      liftId: 'one-arm-row',
      ranges: ladder({ rounds: [3, 4], reps: [6, 8], restS: [60, 45] }),
      pairedWith: 'goblet-squat',
    },
  ],
};

const SWING_DAY: Routine = {
  id: '5a3b1c00-0000-4000-8000-000000000002',
  name: 'Swing day',
  lifts: [
    {
      liftId: 'two-hand-swing',
      ranges: ladder({ rounds: [8, 10], reps: [8, 12], format: ON_THE_MINUTE }),
    },
    { liftId: 'goblet-squat', ranges: ladder({ rounds: [2, 3], reps: [10, 15], restS: [90, 60] }) },
    {
      liftId: 'suitcase-carry',
      ranges: ladder({ rounds: [2, 3], reps: [30, 45], restS: [60, 30] }),
    },
  ],
};

const LUNCH_BREAK: Routine = {
  id: '5a3b1c00-0000-4000-8000-000000000003',
  name: 'Lunch break',
  lifts: [
    { liftId: 'staircase', ranges: ladder({ rounds: [3, 5], reps: [2, 4], restS: [60, 30] }) },
    { liftId: 'plank', ranges: ladder({ rounds: [2, 3], reps: [30, 60], restS: [45, 30] }) },
  ],
};

/** Three routines, of which two have the training days. */
export const ROUTINE_CHOICES: ChoiceDetails[] = [
  { kind: 'save_routine', routine: HEAVY_DAY },
  { kind: 'save_routine', routine: SWING_DAY },
  { kind: 'save_routine', routine: LUNCH_BREAK },
  { kind: 'schedule_routines', routineIds: [HEAVY_DAY.id, SWING_DAY.id] },
];
