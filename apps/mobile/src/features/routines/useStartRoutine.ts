import type { Routine } from '@rung/domain';
import { notifyError } from '@/application/notices';
import { discardIfUntouched } from '@/application/session/finish';
import { startPlannedSession } from '@/application/session/start';
import { useRunAction } from '@/hooks/useRunAction';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { t } from '@/i18n';

/** Starts a routine. An open session gives way if it has nothing in it, and is otherwise shown. */
export function useStartRoutine(routine: Routine, start = startPlannedSession): () => void {
  const navigation = useStackNavigation();
  const run = useRunAction();

  return () =>
    run(context => {
      const isResuming = context.training.getState().open?.session.routine?.id === routine.id;
      if (!isResuming) {
        discardIfUntouched(context);
        if (context.training.getState().open) notifyError(context, t('routines.finishFirst'));
        else start(context, routine);
      }
      navigation.popTo('Tabs', { screen: 'Home' });
      navigation.navigate('Session');
    });
}
