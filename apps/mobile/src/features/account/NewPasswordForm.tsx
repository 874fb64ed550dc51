import { zodResolver } from '@hookform/resolvers/zod';
import { routes } from '@rung/contract';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { setPassword } from '@/application/account/manage';
import { notify } from '@/application/notices';
import { RequestBanner } from '@/components/RequestBanner';
import { useRequest } from '@/hooks/useRequest';
import { useUser } from '@/hooks/useUser';
import { t } from '@/i18n';
import { PasswordField } from './PasswordField';
import { SubmitButton } from '@/components/SubmitButton';

type NewPasswordFormProps = { onDone?: () => void };

export function NewPasswordForm({ onDone }: NewPasswordFormProps): ReactNode {
  const user = useUser();
  const request = useRequest();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(routes.setPassword.input),
    defaultValues: { password: '' },
  });

  async function save(password: string): Promise<void> {
    await setPassword(user, password);
    notify(user, t('account.passwordSet'));
    onDone?.();
  }
  const submit = (): void =>
    void handleSubmit(({ password }) => request.send(() => save(password)))();

  return (
    <>
      <RequestBanner problem={request.problem} />
      <PasswordField
        control={control}
        name="password"
        isNew
        problem={request.problem}
        onSubmit={submit}
      />
      <SubmitButton label={t('account.setPassword')} request={request} onPress={submit} />
    </>
  );
}
