import { createContext, use, useEffect } from 'react';

/** Lets a field tell the sheet around it that it has been edited (1), or no longer is (-1). */
export const CountEditsContext = createContext<((change: 1 | -1) => void) | null>(null);

/** Makes the sheet around a field ask before it closes, for as long as the field is edited. */
export function useReportEdit(isEdited: boolean): void {
  const countEdits = use(CountEditsContext);

  useEffect(() => {
    if (!isEdited) return;
    countEdits?.(1);
    return () => countEdits?.(-1);
  }, [isEdited, countEdits]);
}
