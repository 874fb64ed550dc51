import { zodResolver } from '@hookform/resolvers/zod';
import { emailSchema, routes } from '@rung/contract';
import { Banner, Button, Intro, Screen } from '@rung/ui';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { requestCode, signIn, signUp, type Credentials } from '@/application/account/signIn';
import { Field } from '@/components/forms/Field';
import { Header } from '@/components/Header';
import { RequestBanner } from '@/components/RequestBanner';
import { SubmitButton } from '@/components/SubmitButton';
import { useAppContext, useAppState } from '@/hooks/useAppContext';
import { t } from '@/i18n';
import type { ScreenProps } from '@/routes';
import { PasswordField } from './PasswordField';

const MODES = {
  signUp: { schema: routes.signUp.input, authenticate: signUp, other: 'signIn' },
  signIn: { schema: routes.logIn.input, authenticate: signIn, other: 'signUp' },
} as const;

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
  const expiredEmail = useAppState(({ auth }) =>
    auth.status === 'signed_out' ? auth.expiredEmail : null,
  );
  const { control, handleSubmit, trigger, getValues } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: expiredEmail ?? '', password: '' },
  });

  const submit = (): void => void handleSubmit(credentials => withPassword.mutate(credentials))();

  async function sendCode(): Promise<void> {
    if (!(await trigger('email'))) return;
    const email = emailSchema.parse(getValues('email'));
    withCode.mutate(email, { onSuccess: () => navigation.navigate('Code', { email }) });
  }

  return (
    <Screen
      header={
        <Header
          action={
            <Button
              label={t(`account.${mode}.switch`)}
              variant="link"
              onPress={() => navigation.setParams({ mode: other })}
            />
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
      {expiredEmail !== null && <Banner tone="accent" icon="info" message={t('account.expired')} />}
      <RequestBanner error={error} fields={['email', 'password']} />
      <Field
        control={control}
        name="email"
        requestError={error}
        label={t('account.email')}
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="email"
      />
      <PasswordField
        control={control}
        name="password"
        isNew={mode === 'signUp'}
        requestError={error}
        onSubmit={submit}
      />
      <Button
        label={t('account.useCode')}
        icon="mail"
        variant="link"
        isDisabled={withCode.isPending}
        onPress={() => void sendCode()}
      />
    </Screen>
  );
}
