import type { CoachState, LocalDate, Profile } from '@rung/domain';
import { createContext, use } from 'react';
import { useStore, type StoreApi } from 'zustand';
import type { UserContext } from '@/application/context';
import type { MonitorConnection } from '@/stores/heart';
import type { SyncState } from '@/stores/sync';
import type { TrainingState } from '@/stores/training';

export const UserContextProvider = createContext<UserContext | null>(null);

/** Holds an earlier state for a screen that is out of sight. See `FrozenWhileCovered`. */
export const FrozenTrainingContext = createContext<StoreApi<TrainingState> | null>(null);

export function useUserContext(): UserContext {
  const context = use(UserContextProvider);
  if (!context) throw new Error('This component needs a signed-in user.');
  return context;
}

export function useTraining<Value>(select: (state: TrainingState) => Value): Value {
  const { training } = useUserContext();
  return useStore(use(FrozenTrainingContext) ?? training, select);
}

export function useSync<Value>(select: (state: SyncState) => Value): Value {
  return useStore(useUserContext().sync, select);
}

export function useMonitorConnection(): MonitorConnection {
  return useStore(useUserContext().heart, ({ connection }) => connection);
}

export function useCoachState(): CoachState {
  return useTraining(({ coach }) => coach);
}

export function useProfile(): Profile {
  return useTraining(({ coach }) => coach.profile);
}

export function useToday(): LocalDate {
  return useTraining(({ today }) => today);
}
