import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { lookForOrphanedHistory, mayBeShown } from '@/application/account/orphanedHistory';
import { startApp } from '@/application/openApp';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { ErrorScreen } from '@/components/ErrorScreen';
import { useAppContext, useAppState } from '@/hooks/useAppContext';
import { SignedIn } from './SignedIn';
import { SignedOut } from './SignedOut';
import { WithOrphanedHistory } from './WithOrphanedHistory';

export function Root(): ReactNode {
  const context = useAppContext();
  const auth = useAppState(state => state.auth);
  const user = useStore(context.signedIn);

  useEffect(() => void startApp(context), [context]);

  useEffect(() => {
    const { reminders, reportError } = context.services;
    if (auth.status === 'signed_out') reminders.replaceAll([]).catch(reportError);
  }, [auth.status, context]);

  const orphan = useStore(context.orphanedHistory);
  useEffect(() => {
    if (auth.status !== 'signed_in' && auth.status !== 'signed_out') return;
    lookForOrphanedHistory(context).catch(context.services.reportError);
  }, [auth.status, context]);

  if (orphan && mayBeShown(orphan.account, auth)) {
    return (
      <ErrorBoundary>
        <WithOrphanedHistory key={auth.status} orphan={orphan} />
      </ErrorBoundary>
    );
  }

  return (
    <ErrorBoundary>
      {auth.status === 'failed' && (
        <ErrorScreen kind="start" onRetry={() => void startApp(context)} />
      )}
      {auth.status === 'needs_update' && <ErrorScreen kind="update" />}
      {auth.status === 'signed_out' && <SignedOut hasExpired={auth.expiry !== null} />}
      {auth.status === 'signed_in' && user && <SignedIn key={user.userId} context={user} />}
    </ErrorBoundary>
  );
}
