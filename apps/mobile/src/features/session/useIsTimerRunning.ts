import { useHasOpenSheet } from '@rung/ui';
import { useState } from 'react';
import { useClock } from '@/hooks/useClock';
import type { Timer } from '@/types/session';

/**
 * The end of a timer changes the screen, which would close a sheet that is being filled in.
 * So a timer that runs out behind a sheet counts as running until that sheet is closed.
 */
export function useIsTimerRunning(timer: Timer | null): boolean {
  const hasRunOut = useClock(now => timer !== null && now >= timer.endsAt);
  const hasOpenSheet = useHasOpenSheet();
  const [ended, setEnded] = useState<Timer | null>(null);

  if (hasRunOut && !hasOpenSheet && ended !== timer) setEnded(timer);
  return timer !== null && timer !== ended;
}
