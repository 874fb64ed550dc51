import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { AppContext } from '@/application/context';
import type { AppState } from '@/stores/app';

export const AppContextProvider = createContext<AppContext | null>(null);

export function useAppContext(): AppContext {
  const context = use(AppContextProvider);
  if (!context) throw new Error('This component must be inside <App>.');
  return context;
}

export function useAppState<Value>(select: (state: AppState) => Value): Value {
  return useStore(useAppContext().app, select);
}
