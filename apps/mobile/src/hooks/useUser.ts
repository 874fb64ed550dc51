import type { Coach, LocalDate, Profile } from '@rung/domain';
import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { UserContext } from '@/application/context';
import type { HeartLink } from '@/stores/heart';
import type { SyncState } from '@/stores/sync';
import type { TrainingState } from '@/stores/training';

export const UserScope = createContext<UserContext | null>(null);

export function useUser(): UserContext {
  const context = use(UserScope);
  if (!context) throw new Error('This component needs a signed-in user.');
  return context;
}

export function useTraining<Value>(select: (state: TrainingState) => Value): Value {
  return useStore(useUser().training, select);
}

export function useSync<Value>(select: (state: SyncState) => Value): Value {
  return useStore(useUser().sync, select);
}

export function useHeartLink(): HeartLink {
  return useStore(useUser().heart, ({ link }) => link);
}

export function useCoach(): Coach {
  return useTraining(({ coach }) => coach);
}

export function useProfile(): Profile {
  return useTraining(({ coach }) => coach.profile);
}

export function useToday(): LocalDate {
  return useTraining(({ today }) => today);
}
