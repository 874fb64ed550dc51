import { localDateOf } from '@rung/domain';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { importHealth } from '@/application/readiness';
import { publish } from '@/application/refresh';
import { discardIfStale } from '@/application/session/finish';
import { refreshEntitlement } from '@/application/subscription';
import { keepInSync } from '@/application/sync/keepInSync';
import { useAttempt } from '@/hooks/useAttempt';
import { useClock } from '@/hooks/useClock';
import { useUser } from '@/hooks/useUser';
import { useMonitorLink } from './useMonitorLink';
import { useTimerCues } from './useTimerCues';

/** What goes on for a signed-in user whichever screen is showing. It draws nothing. */
export function BackgroundWork(): null {
  const user = useUser();
  const attempt = useAttempt();
  const today = useClock(localDateOf);

  useEffect(() => {
    const catchUp = (): void =>
      attempt(context => {
        publish(context);
        discardIfStale(context);
        return Promise.all([importHealth(context), refreshEntitlement(context)]);
      });
    catchUp();
    const subscription = AppState.addEventListener(
      'change',
      state => state === 'active' && catchUp(),
    );
    return () => subscription.remove();
  }, [attempt, today]);

  useEffect(() => keepInSync(user), [user]);
  useEffect(
    () => user.services.billing.watchPurchases(() => attempt(refreshEntitlement)),
    [user, attempt],
  );
  useTimerCues();
  useMonitorLink();
  return null;
}
