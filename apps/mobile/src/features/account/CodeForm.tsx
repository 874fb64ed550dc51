import { zodResolver } from '@hookform/resolvers/zod';
import { routes } from '@rung/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { verifyCode } from '@/application/account/signIn';
import { hasStatus } from '@/application/errors';
import { RequestBanner } from '@/components/RequestBanner';
import { SubmitButton } from '@/components/SubmitButton';
import { useAppContext } from '@/hooks/useAppContext';
import { t } from '@/i18n';
import { CodeField } from './CodeField';
import { ResendCodeButton } from './ResendCodeButton';

type CodeFormProps = {
  email: string;
  onDone?: () => void;
  /** The code is right, and would end the account's password. */
  onWouldClearPassword?: (code: string) => void;
};

/** Takes the code that has been sent to this address. */
export function CodeForm({ email, onDone, onWouldClearPassword }: CodeFormProps): ReactNode {
  const app = useAppContext();
  const verify = useMutation({
    mutationFn: (code: string) => verifyCode(app, { email, code, mayClearPassword: false }),
    onSuccess: onDone,
    onError(error, code) {
      if (hasStatus(error, 409)) onWouldClearPassword?.(code);
    },
  });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(routes.verifyCode.input),
    defaultValues: { email, code: '' },
  });
  const submit = (): void => void handleSubmit(({ code }) => verify.mutate(code))();

  return (
    <>
      <RequestBanner error={verify.error} fields={['code']} />
      <CodeField
        control={control}
        name="code"
        sentTo={email}
        requestError={verify.error}
        onSubmit={submit}
      />
      <SubmitButton label={t('common.continue')} isBusy={verify.isPending} onPress={submit} />
      <ResendCodeButton email={email} />
    </>
  );
}
