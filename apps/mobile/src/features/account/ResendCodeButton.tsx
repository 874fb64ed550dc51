import { Banner, Button } from '@rung/ui';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { requestCode } from '@/application/account/signIn';
import { describeError } from '@/application/errors';
import { notify } from '@/application/notices';
import { useAppContext } from '@/hooks/useAppContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { t } from '@/i18n';

type ResendCodeButtonProps = { email: string };

export function ResendCodeButton({ email }: ResendCodeButtonProps): ReactNode {
  const app = useAppContext();
  const isOnline = useIsOnline();
  const resend = useMutation({
    mutationFn: () => requestCode(app, email),
    onSuccess: () => notify(app, t('account.codeResent')),
  });

  return (
    <>
      <Button
        label={t('account.resend')}
        variant="link"
        isDisabled={resend.isPending || !isOnline}
        onPress={() => resend.mutate()}
      />
      {resend.error && <Banner message={describeError(resend.error)} />}
    </>
  );
}
