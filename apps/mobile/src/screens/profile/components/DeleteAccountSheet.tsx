import { Button } from '@rung/ui';
import type { ReactNode } from 'react';
import { deleteAccount } from '@/application/account/manage';
import { RequestBanner } from '@/components/RequestBanner';
import { Sheet } from '@/components/Sheet';
import { SubmitButton } from '@/components/SubmitButton';
import { useRequest } from '@/hooks/useRequest';
import { useUser } from '@/hooks/useUser';
import { t } from '@/i18n';

type DeleteAccountSheetProps = { onClose: () => void };

export function DeleteAccountSheet({ onClose }: DeleteAccountSheetProps): ReactNode {
  const user = useUser();
  const request = useRequest();
  return (
    <Sheet title={t('account.delete.title')} text={t('account.delete.text')} onClose={onClose}>
      <RequestBanner problem={request.problem} />
      <SubmitButton
        isDestructive
        label={t('account.delete.confirm')}
        request={request}
        onPress={() => request.send(() => deleteAccount(user))}
      />
      <Button label={t('common.cancel')} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
