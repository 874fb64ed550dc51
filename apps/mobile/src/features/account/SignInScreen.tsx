import { zodResolver } from '@hookform/resolvers/zod';
import { ApiError, emailSchema, routes } from '@rung/contract';
import { Banner, Button, Intro, Screen } from '@rung/ui';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { requestCode, signIn, signUp, type Credentials } from '@/application/account/signIn';
import { Header } from '@/components/Header';
import { RequestBanner } from '@/components/RequestBanner';
import { SubmitButton } from '@/components/SubmitButton';
import { useAppContext, useAppState } from '@/hooks/useAppContext';
import { t } from '@/i18n';
import type { ScreenProps } from '@/routes';
import { CodeLinks } from './CodeLinks';
import { EmailField } from './EmailField';
import { PasswordField } from './PasswordField';

const MODES = {
  signUp: { schema: routes.signUp.input, authenticate: signUp, other: 'signIn' },
  signIn: { schema: routes.logIn.input, authenticate: signIn, other: 'signUp' },
} as const;

function explainSignOut({ reason, message }: ApiError): string {
  return `${reason ? message : t('account.expired')} ${t('account.stillOnPhone')}`;
}

export function SignInScreen({ route, navigation }: ScreenProps<'SignIn'>): ReactNode {
  const { mode } = route.params;
  const { schema, authenticate, other } = MODES[mode];
  const app = useAppContext();
  const withPassword = useMutation({
    mutationFn: (credentials: Credentials) => authenticate(app, credentials),
  });
  const withCode = useMutation({
    mutationFn: (email: string) => requestCode(app, email),
    onMutate: () => withPassword.reset(),
  });
  const error = withPassword.error ?? withCode.error;
  const expiry = useAppState(({ auth }) => (auth.status === 'signed_out' ? auth.expiry : null));
  const { control, handleSubmit, trigger, getValues } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: route.params.email ?? expiry?.email ?? '', password: '' },
  });

  const submit = (): void => void handleSubmit(credentials => withPassword.mutate(credentials))();

  function switchMode(): void {
    withPassword.reset();
    navigation.setParams({ mode: other });
  }

  async function withEmail(next: (email: string) => void): Promise<void> {
    if (await trigger('email')) next(emailSchema.parse(getValues('email')));
  }
  const askForCode = (email: string): void => navigation.navigate('Code', { email });
  const sendCode = (email: string): void =>
    withCode.mutate(email, { onSuccess: () => askForCode(email) });

  return (
    <Screen
      header={
        <Header
          action={
            <Button label={t(`account.${mode}.switch`)} variant="link" onPress={switchMode} />
          }
        />
      }
      footer={
        <SubmitButton
          label={t(`account.${mode}.submit`)}
          isBusy={withPassword.isPending}
          onPress={submit}
        />
      }
    >
      <Intro title={t(`account.${mode}.title`)} text={t(`account.${mode}.text`)} />
      {expiry && <Banner tone="accent" icon="info" message={explainSignOut(expiry.error)} />}
      <RequestBanner error={error} fields={['email', 'password']} />
      <EmailField control={control} name="email" requestError={error} />
      <PasswordField
        control={control}
        name="password"
        isNew={mode === 'signUp'}
        requestError={error}
        onSubmit={submit}
      />
      <CodeLinks
        isSending={withCode.isPending}
        onSend={() => void withEmail(sendCode)}
        onHaveCode={() => void withEmail(askForCode)}
      />
    </Screen>
  );
}
