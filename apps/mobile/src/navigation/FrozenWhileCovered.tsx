import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { createStore } from 'zustand';
import { useFrozenValue } from '@/hooks/useFrozenValue';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { FrozenTrainingContext, useTraining } from '@/hooks/useUserContext';

function useIsCovered(): boolean {
  const navigation = useStackNavigation();
  const isFocused = useIsFocused();
  // A swipe back on iOS shows a screen before it has the focus.
  const [isAppearing, setIsAppearing] = useState(false);

  useEffect(
    () => navigation.addListener('transitionStart', ({ data }) => setIsAppearing(!data.closing)),
    [navigation],
  );

  if (isFocused && isAppearing) setIsAppearing(false);
  return !isFocused && !isAppearing;
}

/**
 * While another screen covers its children, `useTraining` gives them the state that they last
 * showed. So they draw once on the way back, and not at each step of a session. The stack's own
 * `freezeOnBlur` leaves out the screen just below the top one.
 */
export function FrozenWhileCovered({ children }: PropsWithChildren): ReactNode {
  const latest = useTraining(state => state);
  const shown = useFrozenValue(latest, useIsCovered());
  const isBehind = shown !== latest;
  const frozen = useMemo(() => (isBehind ? createStore(() => shown) : null), [isBehind, shown]);

  return <FrozenTrainingContext value={frozen}>{children}</FrozenTrainingContext>;
}
