import { Button, Intro, Screen } from '@rung/ui';
import type { ReactNode } from 'react';
import { stopAskingForPassword } from '@/application/account/credentials';
import { useRunAction } from '@/hooks/useRunAction';
import { t } from '@/i18n';
import { NewPasswordForm } from './NewPasswordForm';
import { useAccount } from './useAccount';

export function NewPasswordScreen(): ReactNode {
  const run = useRunAction();
  const account = useAccount();
  return (
    <Screen>
      <Intro title={t('account.cleared.title')} text={t('account.cleared.text')} />
      {account && <NewPasswordForm email={account.email} firstProof="signInByCode" />}
      <Button
        label={t('account.cleared.skip')}
        variant="link"
        onPress={() => run(stopAskingForPassword)}
      />
    </Screen>
  );
}
