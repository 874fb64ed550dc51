import { Button } from '@rung/ui';
import type { ReactNode } from 'react';
import type { Request } from '@/hooks/useRequest';
import { t } from '@/i18n';
import { RequestBanner } from './RequestBanner';
import { Sheet } from './Sheet';
import { SubmitButton } from './SubmitButton';

type RequestSheetProps = {
  title: string;
  text: string;
  confirmLabel: string;
  request: Request;
  extra?: ReactNode;
  onConfirm: () => void;
  onClose: () => void;
};

/** Confirms something destructive that the server has to do. */
export function RequestSheet({
  confirmLabel,
  request,
  extra,
  onConfirm,
  ...sheet
}: RequestSheetProps): ReactNode {
  return (
    <Sheet {...sheet}>
      {extra}
      <RequestBanner problem={request.problem} />
      <SubmitButton isDestructive label={confirmLabel} request={request} onPress={onConfirm} />
      <Button label={t('common.cancel')} variant="secondary" onPress={sheet.onClose} />
    </Sheet>
  );
}
