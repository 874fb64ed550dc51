import { useCallback, useEffect } from 'react';
import { refreshEmail } from '@/application/account/credentials';
import { importHealth } from '@/application/readiness';
import { catchUp } from '@/application/refresh';
import { discardIfStale } from '@/application/session/finish';
import { keepInSync } from '@/application/sync/keepInSync';
import { useKeepMonitorConnected } from '@/features/cardio/useKeepMonitorConnected';
import { useKeepEntitlementFresh } from '@/features/paywall/useKeepEntitlementFresh';
import { useReminders } from '@/features/reminders/useReminders';
import { useTimerCues } from '@/features/session/useTimerCues';
import { useOnForeground } from '@/hooks/useOnForeground';
import { useRunAction } from '@/hooks/useRunAction';
import { useUserContext } from '@/hooks/useUserContext';

/** What goes on for a signed-in user whichever screen is showing. It draws nothing. */
export function BackgroundWork(): null {
  const context = useUserContext();
  const run = useRunAction();
  const onForeground = useCallback(
    () =>
      run(context => {
        catchUp(context);
        discardIfStale(context);
        return Promise.all([importHealth(context), refreshEmail(context)]);
      }),
    [run],
  );

  useOnForeground(onForeground);

  useEffect(() => keepInSync(context), [context]);
  useKeepEntitlementFresh();
  useTimerCues();
  useReminders();
  useKeepMonitorConnected();
  return null;
}
