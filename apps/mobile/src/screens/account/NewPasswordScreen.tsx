import { Button, Intro, Screen } from '@rung/ui';
import type { ReactNode } from 'react';
import { stopAskingForPassword } from '@/application/account/manage';
import { NewPasswordForm } from '@/features/account/NewPasswordForm';
import { useAttempt } from '@/hooks/useAttempt';
import { t } from '@/i18n';

export function NewPasswordScreen(): ReactNode {
  const attempt = useAttempt();
  return (
    <Screen>
      <Intro title={t('account.cleared.title')} text={t('account.cleared.text')} />
      <NewPasswordForm />
      <Button
        label={t('account.cleared.skip')}
        variant="link"
        onPress={() => attempt(stopAskingForPassword)}
      />
    </Screen>
  );
}
