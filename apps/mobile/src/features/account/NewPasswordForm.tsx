import { zodResolver } from '@hookform/resolvers/zod';
import { routes } from '@rung/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { setPassword } from '@/application/account/manage';
import { notify } from '@/application/notices';
import { RequestBanner } from '@/components/RequestBanner';
import { SubmitButton } from '@/components/SubmitButton';
import { useUserContext } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { PasswordField } from './PasswordField';

type NewPasswordFormProps = { onDone?: () => void };

export function NewPasswordForm({ onDone }: NewPasswordFormProps): ReactNode {
  const context = useUserContext();
  const save = useMutation({
    mutationFn: (password: string) => setPassword(context, password),
    onSuccess() {
      notify(context, t('account.passwordSet'));
      onDone?.();
    },
  });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(routes.setPassword.input),
    defaultValues: { password: '' },
  });
  const submit = (): void => void handleSubmit(({ password }) => save.mutate(password))();

  return (
    <>
      <RequestBanner error={save.error} fields={['password']} />
      <PasswordField
        control={control}
        name="password"
        isNew
        requestError={save.error}
        onSubmit={submit}
      />
      <SubmitButton label={t('account.setPassword')} isBusy={save.isPending} onPress={submit} />
    </>
  );
}
