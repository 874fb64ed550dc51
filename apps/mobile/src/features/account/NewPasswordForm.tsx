import { zodResolver } from '@hookform/resolvers/zod';
import { routes } from '@rung/contract';
import { Banner } from '@rung/ui';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import type { z } from 'zod';
import { setPassword, type PasswordChange } from '@/application/account/credentials';
import { requestCode } from '@/application/account/signIn';
import { describeError, hasStatus } from '@/application/errors';
import { notify } from '@/application/notices';
import { RequestBanner } from '@/components/RequestBanner';
import { SubmitButton } from '@/components/SubmitButton';
import { useUserContext } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { CodeField } from './CodeField';
import { CodeLinks } from './CodeLinks';
import { PasswordField } from './PasswordField';
import { ResendCodeButton } from './ResendCodeButton';

/** How the user shows that it is them. A sign-in by code does, for as long as a code lasts. */
type Proof = 'currentPassword' | 'code' | 'signInByCode';

const { input } = routes.setPassword;
const SCHEMAS: Record<Proof, z.ZodType<PasswordChange, PasswordChange>> = {
  currentPassword: input.pick({ password: true, currentPassword: true }),
  code: input.pick({ password: true, code: true }),
  signInByCode: input.pick({ password: true }),
};

type NewPasswordFormProps = { email: string; firstProof: Proof; onDone?: () => void };

export function NewPasswordForm({ email, firstProof, onDone }: NewPasswordFormProps): ReactNode {
  const context = useUserContext();
  const [proof, setProof] = useState(firstProof);
  const save = useMutation({
    mutationFn: (change: PasswordChange) => setPassword(context, change),
    onSuccess() {
      notify(context, t('account.passwordSet'));
      onDone?.();
    },
  });

  function askForCode(): void {
    save.reset();
    setProof('code');
  }
  const sendCode = useMutation({
    mutationFn: () => requestCode(context, email),
    onSuccess: askForCode,
  });
  const hasSignInLapsed = proof === 'signInByCode' && hasStatus(save.error, 403);

  const { control, handleSubmit } = useForm({
    resolver: zodResolver(SCHEMAS[proof]),
    defaultValues: { password: '', currentPassword: '', code: '' },
  });
  const submit = (): void => void handleSubmit(change => save.mutate(change))();

  return (
    <>
      <RequestBanner error={save.error} fields={['password', proof]} />
      {proof === 'currentPassword' && (
        <PasswordField
          control={control}
          name="currentPassword"
          label={t('account.currentPassword')}
          isNew={false}
          requestError={save.error}
          onSubmit={submit}
        />
      )}
      {proof === 'code' && (
        <CodeField control={control} name="code" sentTo={email} requestError={save.error} />
      )}
      <PasswordField
        control={control}
        name="password"
        label={t('account.newPasswordLabel')}
        isNew
        requestError={save.error}
        onSubmit={submit}
      />
      <SubmitButton label={t('account.setPassword')} isBusy={save.isPending} onPress={submit} />
      {proof === 'code' && <ResendCodeButton email={email} />}
      {(proof === 'currentPassword' || hasSignInLapsed) && (
        <>
          {sendCode.error && <Banner message={describeError(sendCode.error)} />}
          <CodeLinks
            isSending={sendCode.isPending}
            onSend={() => sendCode.mutate()}
            onHaveCode={askForCode}
          />
        </>
      )}
    </>
  );
}
