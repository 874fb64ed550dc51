import { changedLifts, type LiftId } from '@rung/domain';
import { useState } from 'react';
import { useCoachState } from '@/hooks/useUserContext';

/** The lifts that the user has changed since the component appeared. */
export function useNewlyChangedLifts(): LiftId[] {
  const changed = changedLifts(useCoachState());
  const [changedBefore] = useState(changed);
  return changed.filter(liftId => !changedBefore.includes(liftId));
}
