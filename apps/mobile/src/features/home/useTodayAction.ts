import { EASY_CARDIO_MINUTES, type TodayAction } from '@rung/domain';
import { startWithoutEasingBack } from '@/application/session/start';
import { useStartTraining } from '@/features/session/useStartTraining';
import { useRunAction } from '@/hooks/useRunAction';
import { useStackNavigation } from '@/hooks/useStackNavigation';

export function useTodayAction(): (action: TodayAction) => void {
  const navigation = useStackNavigation();
  const run = useRunAction();
  const start = useStartTraining();

  return action => {
    if (action === 'resume' || action === 'session') start.session();
    if (action === 'cardio') start.cardio(EASY_CARDIO_MINUTES);
    if (action === 'full_session') {
      run(context => {
        startWithoutEasingBack(context);
        navigation.navigate('Session');
      });
    }
  };
}
