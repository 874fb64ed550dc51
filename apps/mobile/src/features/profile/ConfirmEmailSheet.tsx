import { Text } from '@rung/ui';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { requestCode } from '@/application/account/signIn';
import { RequestBanner } from '@/components/RequestBanner';
import { Sheet } from '@/components/Sheet';
import { SubmitButton } from '@/components/SubmitButton';
import { CodeForm } from '@/features/account/CodeForm';
import { useAppContext } from '@/hooks/useAppContext';
import { t } from '@/i18n';

type ConfirmEmailSheetProps = { email: string; onClose: () => void };

export function ConfirmEmailSheet({ email, onClose }: ConfirmEmailSheetProps): ReactNode {
  const app = useAppContext();
  const send = useMutation({ mutationFn: () => requestCode(app, email) });

  return (
    <Sheet title={t('account.confirmEmail')} onClose={onClose}>
      {send.isSuccess ? (
        <CodeForm email={email} />
      ) : (
        <>
          <Text tone="quiet">{t('account.confirmEmailText', { email })}</Text>
          <RequestBanner error={send.error} />
          <SubmitButton
            label={t('account.sendCode')}
            isBusy={send.isPending}
            onPress={() => send.mutate()}
          />
        </>
      )}
    </Sheet>
  );
}
