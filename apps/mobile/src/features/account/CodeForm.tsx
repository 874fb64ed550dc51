import { zodResolver } from '@hookform/resolvers/zod';
import { CODE_MINUTES, routes } from '@rung/contract';
import { Button, Text } from '@rung/ui';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { requestCode, verifyCode } from '@/application/account/signIn';
import { notify } from '@/application/notices';
import { Field } from '@/components/forms/Field';
import { RequestBanner } from '@/components/RequestBanner';
import { useApp } from '@/hooks/useApp';
import { useRequest } from '@/hooks/useRequest';
import { t } from '@/i18n';
import { SubmitButton } from '@/components/SubmitButton';

type CodeFormProps = { email: string };

/** Takes the code that has just been sent to this address. */
export function CodeForm({ email }: CodeFormProps): ReactNode {
  const app = useApp();
  const request = useRequest();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(routes.verifyCode.input),
    defaultValues: { email, code: '' },
  });
  const submit = (): void =>
    void handleSubmit(({ code }) => request.send(() => verifyCode(app, email, code)))();

  async function resend(): Promise<void> {
    await requestCode(app, email);
    notify(app, t('account.codeResent'));
  }

  return (
    <>
      <Text tone="quiet">{t('account.codeSent', { email, minutes: CODE_MINUTES })}</Text>
      <RequestBanner problem={request.problem} />
      <Field
        control={control}
        name="code"
        problem={request.problem}
        label={t('account.code')}
        keyboardType="number-pad"
        autoComplete="one-time-code"
        onSubmitEditing={submit}
      />
      <SubmitButton label={t('common.continue')} request={request} onPress={submit} />
      <Button label={t('account.resend')} variant="link" onPress={() => request.send(resend)} />
    </>
  );
}
