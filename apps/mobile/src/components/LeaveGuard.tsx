import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { LeaveSheet, type UnsavedWork } from './LeaveSheet';

/** Goes back without the question. So do `replace` and `popTo`. */
export const BACK_WITHOUT_ASKING = { type: 'GO_BACK', payload: { skipsQuestion: true } };

/** The back button and the swipe. */
function abandons({ type, payload = {} }: NavigationAction): boolean {
  return ['GO_BACK', 'POP'].includes(type) && !('skipsQuestion' in payload);
}

type LeaveGuardProps = {
  hasChanges: boolean;
  work?: UnsavedWork;
  /** For a step of a screen, which goes back to the step before and not out of the screen. */
  onLeave?: () => void;
};

/** Asks before going back throws away what a screen has not saved. */
export function LeaveGuard({ hasChanges, work, onLeave }: LeaveGuardProps): ReactNode {
  const navigation = useStackNavigation();
  const [heldBack, setHeldBack] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (abandons(action)) setHeldBack(action);
    else navigation.dispatch(action);
  });

  if (!heldBack) return null;
  return (
    <LeaveSheet
      work={work}
      onLeave={onLeave ?? (() => navigation.dispatch(heldBack))}
      onStay={() => setHeldBack(null)}
    />
  );
}
