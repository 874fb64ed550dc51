import { localDateOf } from '@rung/domain';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { importHealth } from '@/application/readiness';
import { refreshAndSync } from '@/application/refresh';
import { discardIfStale } from '@/application/session/finish';
import { refreshEntitlement } from '@/application/subscription';
import { keepInSync } from '@/application/sync/keepInSync';
import { useKeepMonitorConnected } from '@/features/cardio/useKeepMonitorConnected';
import { useTimerCues } from '@/features/session/useTimerCues';
import { useClock } from '@/hooks/useClock';
import { useRunAction } from '@/hooks/useRunAction';
import { useUserContext } from '@/hooks/useUserContext';

/** What goes on for a signed-in user whichever screen is showing. It draws nothing. */
export function BackgroundWork(): null {
  const context = useUserContext();
  const run = useRunAction();
  const today = useClock(localDateOf);

  useEffect(() => {
    const catchUp = (): void =>
      run(context => {
        refreshAndSync(context);
        discardIfStale(context);
        return Promise.all([importHealth(context), refreshEntitlement(context)]);
      });
    catchUp();
    const subscription = AppState.addEventListener(
      'change',
      state => state === 'active' && catchUp(),
    );
    return () => subscription.remove();
  }, [run, today]);

  useEffect(() => keepInSync(context), [context]);
  useEffect(
    () => context.services.billing.watchPurchases(() => run(refreshEntitlement)),
    [context, run],
  );
  useTimerCues();
  useKeepMonitorConnected();
  return null;
}
