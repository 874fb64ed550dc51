import { zodResolver } from '@hookform/resolvers/zod';
import { passwordSchema } from '@rung/contract';
import { Button, Text } from '@rung/ui';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { verifyCode, type CodeAnswer } from '@/application/account/signIn';
import { RequestBanner } from '@/components/RequestBanner';
import { SubmitButton } from '@/components/SubmitButton';
import { useAppContext } from '@/hooks/useAppContext';
import { t } from '@/i18n';
import { PasswordField } from './PasswordField';

const schema = z.object({ password: passwordSchema });

type KeepPasswordFormProps = { email: string; code: string };

/** Signs in with the first code for an address, which ends its password unless that is typed too. */
export function KeepPasswordForm({ email, code }: KeepPasswordFormProps): ReactNode {
  const app = useAppContext();
  const verify = useMutation({ mutationFn: (answer: CodeAnswer) => verifyCode(app, answer) });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { password: '' },
  });
  const submit = (): void =>
    void handleSubmit(({ password }) =>
      verify.mutate({ email, code, password, mayClearPassword: false }),
    )();

  return (
    <>
      <RequestBanner error={verify.error} fields={['password']} />
      <PasswordField
        control={control}
        name="password"
        isNew={false}
        requestError={verify.error}
        onSubmit={submit}
      />
      <SubmitButton label={t('account.keep.submit')} isBusy={verify.isPending} onPress={submit} />
      <View>
        <Button
          label={t('account.keep.skip')}
          variant="link"
          isDisabled={verify.isPending}
          onPress={() => verify.mutate({ email, code, mayClearPassword: true })}
        />
        <Text variant="small" tone="quiet" className="text-center">
          {t('account.keep.skipText')}
        </Text>
      </View>
    </>
  );
}
