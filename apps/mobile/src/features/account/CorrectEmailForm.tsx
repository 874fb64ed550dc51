import { zodResolver } from '@hookform/resolvers/zod';
import { routes } from '@rung/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { correctEmail, type EmailCorrection } from '@/application/account/credentials';
import { RequestBanner } from '@/components/RequestBanner';
import { SubmitButton } from '@/components/SubmitButton';
import { useUserContext } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { CodeField } from './CodeField';
import { PasswordField } from './PasswordField';
import { ResendCodeButton } from './ResendCodeButton';

type CorrectEmailFormProps = { email: string; onDone: () => void };

/** Moves the account to this address, to which a code has been sent. */
export function CorrectEmailForm({ email, onDone }: CorrectEmailFormProps): ReactNode {
  const context = useUserContext();
  const save = useMutation({
    mutationFn: (correction: EmailCorrection) => correctEmail(context, correction),
    onSuccess: onDone,
  });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(routes.correctEmail.input),
    defaultValues: { email, code: '', currentPassword: '' },
  });
  const submit = (): void => void handleSubmit(correction => save.mutate(correction))();

  return (
    <>
      <RequestBanner error={save.error} fields={['code', 'currentPassword']} />
      <CodeField control={control} name="code" sentTo={email} requestError={save.error} />
      <PasswordField
        control={control}
        name="currentPassword"
        isNew={false}
        requestError={save.error}
        onSubmit={submit}
      />
      <SubmitButton label={t('account.correctEmail')} isBusy={save.isPending} onPress={submit} />
      <ResendCodeButton email={email} />
    </>
  );
}
