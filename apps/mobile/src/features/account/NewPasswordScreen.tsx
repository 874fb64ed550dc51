import { Button, Intro, Screen } from '@rung/ui';
import type { ReactNode } from 'react';
import { stopAskingForPassword } from '@/application/account/manage';
import { useRunAction } from '@/hooks/useRunAction';
import { t } from '@/i18n';
import { NewPasswordForm } from './NewPasswordForm';

export function NewPasswordScreen(): ReactNode {
  const run = useRunAction();
  return (
    <Screen>
      <Intro title={t('account.cleared.title')} text={t('account.cleared.text')} />
      <NewPasswordForm />
      <Button
        label={t('account.cleared.skip')}
        variant="link"
        onPress={() => run(stopAskingForPassword)}
      />
    </Screen>
  );
}
