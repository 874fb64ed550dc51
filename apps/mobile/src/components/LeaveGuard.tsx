import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { t } from '@/i18n';
import { ConfirmSheet } from './ConfirmSheet';

/** Goes back without the question. So do `replace` and `popTo`. */
export const BACK_AFTER_SAVING = { type: 'GO_BACK', payload: { hasSaved: true } };

/** The back button and the swipe. */
function abandons({ type, payload = {} }: NavigationAction): boolean {
  return ['GO_BACK', 'POP'].includes(type) && !('hasSaved' in payload);
}

type LeaveGuardProps = { hasChanges: boolean };

/** Asks before going back throws away what was entered. */
export function LeaveGuard({ hasChanges }: LeaveGuardProps): ReactNode {
  const navigation = useStackNavigation();
  const [heldBack, setHeldBack] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (abandons(action)) setHeldBack(action);
    else navigation.dispatch(action);
  });

  if (!heldBack) return null;
  return (
    <ConfirmSheet
      isDestructive
      title={t('forms.leave.title')}
      text={t('forms.leave.text')}
      confirmLabel={t('forms.leave.confirm')}
      cancelLabel={t('forms.leave.cancel')}
      onConfirm={() => navigation.dispatch(heldBack)}
      onClose={() => setHeldBack(null)}
    />
  );
}
