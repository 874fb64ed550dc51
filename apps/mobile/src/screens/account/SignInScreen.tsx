import { zodResolver } from '@hookform/resolvers/zod';
import { emailSchema, routes } from '@rung/contract';
import { Banner, Button, Intro, Screen } from '@rung/ui';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { requestCode, signIn, signUp } from '@/application/account/signIn';
import { Field } from '@/components/forms/Field';
import { Header } from '@/components/Header';
import { RequestBanner } from '@/components/RequestBanner';
import { SubmitButton } from '@/components/SubmitButton';
import { PasswordField } from '@/features/account/PasswordField';
import { useApp, useAppState } from '@/hooks/useApp';
import { useRequest } from '@/hooks/useRequest';
import { t } from '@/i18n';
import type { ScreenProps } from '@/routes';

const MODES = {
  signUp: { schema: routes.signUp.input, enter: signUp, other: 'signIn' },
  signIn: { schema: routes.logIn.input, enter: signIn, other: 'signUp' },
} as const;

export function SignInScreen({ route, navigation }: ScreenProps<'SignIn'>): ReactNode {
  const { mode } = route.params;
  const { schema, enter, other } = MODES[mode];
  const app = useApp();
  const request = useRequest();
  const expiredEmail = useAppState(({ auth }) =>
    auth.status === 'signed_out' ? auth.expiredEmail : null,
  );
  const { control, handleSubmit, trigger, getValues } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: expiredEmail ?? '', password: '' },
  });

  const submit = (): void =>
    void handleSubmit(credentials => request.send(() => enter(app, credentials)))();

  async function sendCode(): Promise<void> {
    if (!(await trigger('email'))) return;
    const email = emailSchema.parse(getValues('email'));
    await requestCode(app, email);
    navigation.navigate('Code', { email });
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
        <SubmitButton label={t(`account.${mode}.submit`)} request={request} onPress={submit} />
      }
    >
      <Intro title={t(`account.${mode}.title`)} text={t(`account.${mode}.text`)} />
      {expiredEmail !== null && <Banner tone="accent" icon="info" message={t('account.expired')} />}
      <RequestBanner problem={request.problem} />
      <Field
        control={control}
        name="email"
        problem={request.problem}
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
        problem={request.problem}
        onSubmit={submit}
      />
      <Button
        label={t('account.useCode')}
        icon="mail"
        variant="link"
        onPress={() => request.send(sendCode)}
      />
    </Screen>
  );
}
