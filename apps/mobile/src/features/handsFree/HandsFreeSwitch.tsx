import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTraining } from '@/hooks/useUserContext';
import type { OpenSession } from '@/types/session';
import { HandsFreeSession } from './HandsFreeSession';

type HandsFreeSwitchProps = PropsWithChildren<{ open: OpenSession }>;

/** Shows the session hands-free if the user has chosen that, and otherwise its children. */
export function HandsFreeSwitch({ open, children }: HandsFreeSwitchProps): ReactNode {
  const isOn = useTraining(({ preferences }) => preferences.handsFree !== 'off');
  // Someone who comes back to a session may only want to finish it, so the clock waits for them.
  const [isReturning, setIsReturning] = useState(isOn && open.progress.isWarmedUp);
  if (!isOn && isReturning) setIsReturning(false);

  if (!isOn) return children;
  return (
    <HandsFreeSession open={open} startsPaused={isReturning}>
      {children}
    </HandsFreeSession>
  );
}
