import { FREE_READS, NO_ENTITLEMENT } from '@rung/contract';
import { localDateOf } from '@rung/domain';
import { createStore } from 'zustand/vanilla';
import { readOpenSession } from '@/data/local/rows';
import { updateReplay } from '@/data/local/storedReplay';
import type { SignIn } from '@/stores/app';
import { createHeartStore } from '@/stores/heart';
import { createSyncStore } from '@/stores/sync';
import type { TrainingState } from '@/stores/training';
import type { Preferences } from '@/types/account';
import type { AppContext, UserContext } from './context';
import { openUserStorage } from './openStorage';
import { readCoaching, refresh, requestSync } from './refresh';
import { recoverOpenSession } from './session/start';
import { oneAtATime } from './sync/oneAtATime';
import { syncOnce } from './sync/syncOnce';

const DEFAULT_PREFERENCES: Preferences = {
  hasSounds: true,
  hasReminders: false,
  reminderTime: { hour: 18, minute: 0 },
  readsHealth: false,
  monitor: null,
  tracking: {},
  handsFree: 'off',
  formatPlans: {},
  cardioIntervals: null,
  seenLessonIds: [],
  emailPutOffUntil: null,
};

export function createUserContext(appContext: AppContext, userId: string): UserContext {
  const storage = openUserStorage(appContext, userId, repairedKey => {
    refresh(context);
    if (repairedKey === 'activity') recoverOpenSession(context);
    requestSync(context);
  });
  const coach = updateReplay(storage);
  const training = createStore<TrainingState>(() => ({
    ...readCoaching(storage, coach, localDateOf(appContext.services.clock.now())),
    open: readOpenSession(storage),
    liveCardio: storage.get('liveCardio'),
    preferences: { ...DEFAULT_PREFERENCES, ...storage.get('preferences') },
    subscription: storage.get('subscription') ?? {
      entitlement: NO_ENTITLEMENT,
      freeReadsLeft: FREE_READS,
    },
    accepted: storage.get('accepted'),
  }));
  const sync = createSyncStore(storage.get('syncPoint')?.isRestoring ?? false);
  const context: UserContext = {
    ...appContext,
    userId,
    storage,
    training,
    sync,
    heart: createHeartStore(),
    runSync: oneAtATime(() => syncOnce(context)),
  };
  return context;
}

/** A user who is signed in already, and only has a new token, keeps their context. */
export function openUser(context: AppContext, signIn: SignIn): void {
  const { app, signedIn } = context;
  const { id } = signIn.account;
  if (signedIn.getState()?.userId !== id) signedIn.setState(createUserContext(context, id), true);
  app.setState({ auth: { status: 'signed_in', ...signIn } });
}
