import { Button } from '@rung/ui';
import type { ReactNode } from 'react';
import { useAttempt, type Operation } from '@/hooks/useAttempt';
import { t } from '@/i18n';
import { Sheet } from './Sheet';

type ConfirmSheetProps = {
  title: string;
  /** Names what will be lost or changed. */
  text: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: Operation;
  onClose: () => void;
};

export function ConfirmSheet({
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  ...sheet
}: ConfirmSheetProps): ReactNode {
  const attempt = useAttempt();

  function confirm(): void {
    sheet.onClose();
    attempt(onConfirm);
  }

  return (
    <Sheet {...sheet}>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={confirm}
      />
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant="secondary"
        onPress={sheet.onClose}
      />
    </Sheet>
  );
}
