import { Button } from '@rung/ui';
import type { ReactNode } from 'react';
import { t } from '@/i18n';
import { RequestBanner } from './RequestBanner';
import { Sheet } from './Sheet';
import { SubmitButton } from './SubmitButton';

type RequestSheetProps = {
  title: string;
  text: string;
  confirmLabel: string;
  mutation: { error: Error | null; isPending: boolean };
  extra?: ReactNode;
  onConfirm: () => void;
  onClose: () => void;
};

/** Confirms something destructive that the server has to do. */
export function RequestSheet({
  confirmLabel,
  mutation,
  extra,
  onConfirm,
  ...sheet
}: RequestSheetProps): ReactNode {
  return (
    <Sheet {...sheet}>
      {extra}
      <RequestBanner error={mutation.error} />
      <SubmitButton
        isDestructive
        label={confirmLabel}
        isBusy={mutation.isPending}
        onPress={onConfirm}
      />
      <Button label={t('common.cancel')} variant="secondary" onPress={sheet.onClose} />
    </Sheet>
  );
}
