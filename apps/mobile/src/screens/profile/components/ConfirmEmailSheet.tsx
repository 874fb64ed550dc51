import { Text } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { requestCode } from '@/application/account/signIn';
import { RequestBanner } from '@/components/RequestBanner';
import { Sheet } from '@/components/Sheet';
import { SubmitButton } from '@/components/SubmitButton';
import { CodeForm } from '@/features/account/CodeForm';
import { useApp } from '@/hooks/useApp';
import { useRequest } from '@/hooks/useRequest';
import { t } from '@/i18n';

type ConfirmEmailSheetProps = { email: string; onClose: () => void };

export function ConfirmEmailSheet({ email, onClose }: ConfirmEmailSheetProps): ReactNode {
  const app = useApp();
  const request = useRequest();
  const [isSent, setIsSent] = useState(false);

  async function send(): Promise<void> {
    await requestCode(app, email);
    setIsSent(true);
  }

  return (
    <Sheet title={t('account.confirmEmail')} onClose={onClose}>
      {isSent ? (
        <CodeForm email={email} />
      ) : (
        <>
          <Text tone="quiet">{t('account.confirmEmailText', { email })}</Text>
          <RequestBanner problem={request.problem} />
          <SubmitButton
            label={t('account.sendCode')}
            request={request}
            onPress={() => request.send(send)}
          />
        </>
      )}
    </Sheet>
  );
}
