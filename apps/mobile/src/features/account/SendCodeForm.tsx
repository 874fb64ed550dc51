import { zodResolver } from '@hookform/resolvers/zod';
import { routes } from '@rung/contract';
import { Button, Text } from '@rung/ui';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { requestCode } from '@/application/account/signIn';
import { RequestBanner } from '@/components/RequestBanner';
import { SubmitButton } from '@/components/SubmitButton';
import { useAppContext } from '@/hooks/useAppContext';
import { t } from '@/i18n';
import { EmailField } from './EmailField';

type SendCodeFormProps = { email: string; onHasCode: (email: string) => void };

export function SendCodeForm({ email, onHasCode }: SendCodeFormProps): ReactNode {
  const app = useAppContext();
  const send = useMutation({
    mutationFn: (to: string) => requestCode(app, to),
    onSuccess: (_reply, to) => onHasCode(to),
  });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(routes.requestCode.input),
    defaultValues: { email },
  });

  return (
    <>
      <Text tone="quiet">{t('account.confirmEmailText')}</Text>
      <RequestBanner error={send.error} fields={['email']} />
      <EmailField control={control} name="email" requestError={send.error} />
      <SubmitButton
        label={t('account.sendCode')}
        isBusy={send.isPending}
        onPress={() => void handleSubmit(typed => send.mutate(typed.email))()}
      />
      <Button
        label={t('account.haveCode')}
        variant="link"
        onPress={() => void handleSubmit(typed => onHasCode(typed.email))()}
      />
    </>
  );
}
