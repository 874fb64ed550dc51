import { useCallback } from 'react';
import type { UserContext } from '@/application/context';
import { describeError } from '@/application/errors';
import { notifyError } from '@/application/notices';
import { useUserContext } from './useUserContext';

export type Action = (context: UserContext) => unknown;

/** Runs an action. If it fails, the rest of it is skipped and the user is told. */
export function useRunAction(): (action: Action) => void {
  const context = useUserContext();

  return useCallback(
    action => {
      const run = async (): Promise<unknown> => await action(context);
      run().catch((error: unknown) => {
        context.services.reportError(error);
        notifyError(context, describeError(error));
      });
    },
    [context],
  );
}
