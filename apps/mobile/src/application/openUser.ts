import { FREE_READS, NO_ENTITLEMENT } from '@rung/contract';
import { localDateOf } from '@rung/domain';
import { createStore } from 'zustand/vanilla';
import { readSession } from '@/data/local/rows';
import type { Preferences, UserShelf } from '@/data/local/schema';
import { createHeartStore } from '@/stores/heart';
import { createSyncStore } from '@/stores/sync';
import type { OpenSession, TrainingState } from '@/stores/training';
import type { AppContext, UserContext } from './context';
import { readCoaching } from './refresh';
import { openUserShelf } from './shelves';

const DEFAULT_PREFERENCES: Preferences = {
  hasSounds: true,
  readsHealth: false,
  monitor: null,
  tracking: {},
};

function readOpenSession(shelf: UserShelf): OpenSession | null {
  const activity = shelf.get('activity');
  const session = activity && readSession(shelf, activity.sessionId);
  return activity && session?.endedAt === null ? { session, activity } : null;
}

export function createUserContext(context: AppContext, userId: string): UserContext {
  const shelf = openUserShelf(context, userId);
  const training = createStore<TrainingState>(() => ({
    ...readCoaching(shelf, localDateOf(context.services.clock.now())),
    open: readOpenSession(shelf),
    liveCardio: shelf.get('liveCardio'),
    preferences: shelf.get('preferences') ?? DEFAULT_PREFERENCES,
    subscription: shelf.get('subscription') ?? {
      entitlement: NO_ENTITLEMENT,
      freeReadsLeft: FREE_READS,
    },
    accepted: shelf.get('accepted'),
  }));
  const sync = createSyncStore(shelf.get('syncPoint')?.isRestoring ?? false);
  return { ...context, userId, shelf, training, sync, heart: createHeartStore() };
}
