import { useEffect, type ReactNode } from 'react';
import { notifyError } from '@/application/notices';
import { resumeSignIn } from '@/application/openApp';
import { CrashGuard } from '@/features/notices/CrashGuard';
import { useApp, useAppState } from '@/hooks/useApp';
import { t } from '@/i18n';
import { SignedIn } from './SignedIn';
import { SignedOut } from './SignedOut';

export function Root(): ReactNode {
  const context = useApp();
  const auth = useAppState(state => state.auth);

  useEffect(() => {
    resumeSignIn(context).catch(() => notifyError(context, t('account.lostSignIn')));
    return context.services.watchOnline(isOnline => context.app.setState({ isOnline }));
  }, [context]);

  return (
    <CrashGuard>
      {auth.status === 'signed_out' && <SignedOut hasExpired={auth.expiredEmail !== null} />}
      {auth.status === 'signed_in' && <SignedIn key={auth.account.id} userId={auth.account.id} />}
    </CrashGuard>
  );
}
