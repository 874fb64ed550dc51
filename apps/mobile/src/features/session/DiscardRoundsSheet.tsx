import type { ReactNode } from 'react';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import type { Action } from '@/hooks/useRunAction';
import { t } from '@/i18n';

type DiscardRoundsSheetProps = { count: number; onConfirm: Action; onClose: () => void };

export function DiscardRoundsSheet({ count, ...sheet }: DiscardRoundsSheetProps): ReactNode {
  return (
    <ConfirmSheet
      {...sheet}
      isDestructive
      title={t('session.complex.dropTimed.title', { count })}
      text={t('session.complex.dropTimed.text', { count })}
      confirmLabel={t('session.complex.dropTimed.confirm')}
    />
  );
}
