import { List, Row, Section } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { Sheet } from '@/components/Sheet';
import { ConfirmEmailSheet } from '@/features/account/ConfirmEmailSheet';
import { NewPasswordForm } from '@/features/account/NewPasswordForm';
import { SignOutSheet } from '@/features/account/SignOutSheet';
import { t } from '@/i18n';
import type { Account } from '@/types/account';
import { DeleteAccountSheet } from './DeleteAccountSheet';

type AccountSectionProps = { account: Account };

export function AccountSection({
  account: { email, isEmailConfirmed },
}: AccountSectionProps): ReactNode {
  const [sheet, setSheet] = useState<'email' | 'password' | 'signOut' | 'delete' | null>(null);
  const close = (): void => setSheet(null);

  return (
    <Section title={t('account.title')}>
      <List>
        {!isEmailConfirmed && (
          <Row icon="mail" title={t('account.confirmEmail')} onPress={() => setSheet('email')} />
        )}
        <Row
          icon="key-round"
          title={t('account.newPassword')}
          onPress={() => setSheet('password')}
        />
        <Row icon="log-out" title={t('account.signOut')} onPress={() => setSheet('signOut')} />
        <Row
          icon="trash"
          tone="danger"
          title={t('account.delete.open')}
          onPress={() => setSheet('delete')}
        />
      </List>

      {sheet === 'email' && !isEmailConfirmed && (
        <ConfirmEmailSheet email={email} onClose={close} />
      )}
      {sheet === 'password' && (
        <Sheet title={t('account.newPassword')} text={t('account.newPasswordText')} onClose={close}>
          <NewPasswordForm email={email} firstProof="currentPassword" onDone={close} />
        </Sheet>
      )}
      {sheet === 'signOut' && <SignOutSheet onClose={close} />}
      {sheet === 'delete' && <DeleteAccountSheet onClose={close} />}
    </Section>
  );
}
