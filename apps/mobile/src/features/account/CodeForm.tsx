import { zodResolver } from '@hookform/resolvers/zod';
import { CODE_MINUTES, routes } from '@rung/contract';
import { Button, Text } from '@rung/ui';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { requestCode, verifyCode } from '@/application/account/signIn';
import { notify } from '@/application/notices';
import { Field } from '@/components/forms/Field';
import { RequestBanner } from '@/components/RequestBanner';
import { SubmitButton } from '@/components/SubmitButton';
import { useAppContext } from '@/hooks/useAppContext';
import { t } from '@/i18n';

type CodeFormProps = { email: string };

/** Takes the code that has just been sent to this address. */
export function CodeForm({ email }: CodeFormProps): ReactNode {
  const app = useAppContext();
  const verify = useMutation({ mutationFn: (code: string) => verifyCode(app, email, code) });
  const resend = useMutation({
    mutationFn: () => requestCode(app, email),
    onMutate: () => verify.reset(),
    onSuccess: () => notify(app, t('account.codeResent')),
  });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(routes.verifyCode.input),
    defaultValues: { email, code: '' },
  });
  const submit = (): void => void handleSubmit(({ code }) => verify.mutate(code))();

  return (
    <>
      <Text tone="quiet">{t('account.codeSent', { email, minutes: CODE_MINUTES })}</Text>
      <RequestBanner error={verify.error ?? resend.error} fields={['code']} />
      <Field
        control={control}
        name="code"
        requestError={verify.error}
        label={t('account.code')}
        keyboardType="number-pad"
        autoComplete="one-time-code"
        onSubmitEditing={submit}
      />
      <SubmitButton label={t('common.continue')} isBusy={verify.isPending} onPress={submit} />
      <Button
        label={t('account.resend')}
        variant="link"
        isDisabled={resend.isPending}
        onPress={() => resend.mutate()}
      />
    </>
  );
}
