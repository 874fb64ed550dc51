import type { Level } from '../profile.ts';
import type { DayPlan } from './family.ts';

/** The short fourth and fifth days of a week. */
export const EASY_DAYS: Record<Level, Record<'D' | 'E', DayPlan>> = {
  new: {
    D: {
      name: 'Practice',
      main: [],
      support: ['halo', 'hip-hinge', 'unloaded-get-up', 'dead-bug'],
    },
    E: {
      name: 'Trunk and carry',
      main: [],
      support: ['glute-bridge', 'prone-y-raise', 'side-plank', 'suitcase-carry'],
    },
  },
  intermediate: {
    D: { name: 'Practice', main: [], support: ['halo', 'half-get-up', 'side-lunge', 'dead-bug'] },
    E: {
      name: 'Trunk and carry',
      main: [],
      support: ['windmill', 'prone-y-raise', 'plank', 'rack-carry'],
    },
  },
  advanced: {
    D: { name: 'Practice', main: [], support: ['halo', 'get-up', 'side-lunge', 'dead-bug'] },
    E: {
      name: 'Trunk and carry',
      main: [],
      support: ['windmill', 'prone-y-raise', 'plank', 'overhead-carry'],
    },
  },
};
