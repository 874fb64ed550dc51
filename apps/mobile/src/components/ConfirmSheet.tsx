import { Button } from '@rung/ui';
import type { ReactNode } from 'react';
import { useRunAction, type Action } from '@/hooks/useRunAction';
import { t } from '@/i18n';
import { Sheet } from './Sheet';

type ConfirmSheetProps = {
  title: string;
  /** Names what will be lost or changed. */
  text: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: Action;
  onClose: () => void;
};

export function ConfirmSheet({
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  ...sheet
}: ConfirmSheetProps): ReactNode {
  const run = useRunAction();

  function confirm(): void {
    sheet.onClose();
    run(onConfirm);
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
