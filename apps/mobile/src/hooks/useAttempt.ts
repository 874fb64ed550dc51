import { useCallback } from 'react';
import type { UserContext } from '@/application/context';
import { notifyError } from '@/application/notices';
import { t } from '@/i18n';
import { useUser } from './useUser';

export type Operation = (user: UserContext) => unknown;

/** Runs an operation. If it fails, the rest of it is skipped and the user is told. */
export function useAttempt(): (operation: Operation) => void {
  const user = useUser();
  return useCallback(
    operation => {
      const run = async (): Promise<unknown> => await operation(user);
      run().catch((error: unknown) => {
        const cause = error instanceof Error ? error.message : String(error);
        notifyError(user, t('app.failed', { cause }));
      });
    },
    [user],
  );
}
