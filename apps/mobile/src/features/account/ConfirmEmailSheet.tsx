import { Button } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { notify } from '@/application/notices';
import { Sheet } from '@/components/Sheet';
import { useAppContext } from '@/hooks/useAppContext';
import { t } from '@/i18n';
import { CodeForm } from './CodeForm';
import { CorrectEmailForm } from './CorrectEmailForm';
import { SendCodeForm } from './SendCodeForm';

type ConfirmEmailSheetProps = { email: string; onClose: () => void };

/** Confirms the account's email by a code, or the right one in its place. */
export function ConfirmEmailSheet({ email, onClose }: ConfirmEmailSheetProps): ReactNode {
  const app = useAppContext();
  const [typedEmail, setTypedEmail] = useState(email);
  const [hasCode, setHasCode] = useState(false);

  function askForCode(sentTo: string): void {
    setTypedEmail(sentTo);
    setHasCode(true);
  }

  function finish(): void {
    notify(app, t('account.emailConfirmed', { email: typedEmail }));
    onClose();
  }

  const Form = typedEmail === email ? CodeForm : CorrectEmailForm;

  return (
    <Sheet title={t('account.confirmEmail')} onClose={onClose}>
      {hasCode ? (
        <>
          <Form email={typedEmail} onDone={finish} />
          <Button
            label={t('account.changeAddress')}
            variant="link"
            onPress={() => setHasCode(false)}
          />
        </>
      ) : (
        <SendCodeForm email={typedEmail} onHasCode={askForCode} />
      )}
    </Sheet>
  );
}
