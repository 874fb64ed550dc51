import { createContext, use, type Dispatch, type SetStateAction } from 'react';

export const InSheetContext = createContext(false);

/** The ids of the open sheets, from the bottom one to the top one. */
export const OpenSheetsContext = createContext<string[]>([]);

export const SetOpenSheetsContext = createContext<Dispatch<SetStateAction<string[]>> | null>(null);

export function useIsInSheet(): boolean {
  return use(InSheetContext);
}

export function useHasOpenSheet(): boolean {
  return use(OpenSheetsContext).length > 0;
}
