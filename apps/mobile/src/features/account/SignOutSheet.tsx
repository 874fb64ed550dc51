import type { ReactNode } from 'react';
import { signOut } from '@/application/account/manage';
import { readPendingChanges } from '@/application/sync/unsynced';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useUserContext } from '@/hooks/useUserContext';
import { t } from '@/i18n';

type SignOutSheetProps = { onClose: () => void };

export function SignOutSheet({ onClose }: SignOutSheetProps): ReactNode {
  const { sessions } = readPendingChanges(useUserContext().storage);
  const text =
    sessions === 0 ? t('account.signOutText') : t('account.signOutUnsynced', { count: sessions });
  return (
    <ConfirmSheet
      title={t('account.signOutTitle')}
      text={text}
      confirmLabel={t('account.signOut')}
      onConfirm={signOut}
      onClose={onClose}
    />
  );
}
