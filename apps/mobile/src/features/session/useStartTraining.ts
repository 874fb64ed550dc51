import { startPlannedSession } from '@/application/session/start';
import { useRunAction } from '@/hooks/useRunAction';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useTraining } from '@/hooks/useUserContext';

type StartTraining = {
  /** Starts the next planned session, or returns to the one in progress. */
  session: () => void;
  /** Opens cardio on its own, or returns to the clock that is running. */
  cardio: (minutes?: number) => void;
};

export function useStartTraining(): StartTraining {
  const navigation = useStackNavigation();
  const run = useRunAction();
  const isRecording = useTraining(({ liveCardio }) => liveCardio !== null);

  return {
    session: () =>
      run(context => {
        startPlannedSession(context);
        navigation.navigate('Session');
      }),
    cardio(minutes) {
      if (isRecording) navigation.navigate('LiveCardio');
      else navigation.navigate('Cardio', { place: { kind: 'alone' }, minutes });
    },
  };
}
