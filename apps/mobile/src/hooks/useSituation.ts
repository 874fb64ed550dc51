import type { Situation } from '@rung/domain';
import { useShallow } from 'zustand/react/shallow';
import { situationOf } from '@/application/today';
import { useTraining } from './useUserContext';

/** Stays the same until a part of it changes, so that today is not planned again for nothing. */
export function useSituation(): Situation {
  // The targets are a new list every time, so they are compared apart, item by item.
  const openTargets = useTraining(useShallow(state => situationOf(state).openTargets));
  const rest = useTraining(useShallow(state => ({ ...situationOf(state), openTargets: null })));
  return { ...rest, openTargets };
}
