import { createContext, use } from 'react';

export const InSheetContext = createContext(false);

/** Lets a sheet tell its host that it has opened (1) or closed (-1). */
export const CountSheetContext = createContext<((change: 1 | -1) => void) | null>(null);

export function useIsInSheet(): boolean {
  return use(InSheetContext);
}
