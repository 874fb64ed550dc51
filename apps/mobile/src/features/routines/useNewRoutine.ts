import { ROUTINE_LIMITS, type RoutineLift } from '@rung/domain';
import { notifyError } from '@/application/notices';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useTraining, useUserContext } from '@/hooks/useUserContext';
import { t } from '@/i18n';

/** Opens the editor on a new routine. With no room for one, it says so before anything is typed. */
export function useNewRoutine(): (lifts: RoutineLift[], name?: string) => void {
  const context = useUserContext();
  const navigation = useStackNavigation();
  const isFull = useTraining(({ coach }) => coach.routines.length >= ROUTINE_LIMITS.routines.max);

  return (lifts, name) => {
    if (isFull) notifyError(context, t('routines.full', ROUTINE_LIMITS.routines));
    else navigation.navigate('RoutineEditor', { lifts, name });
  };
}
