import { startPlannedSession } from '@/application/session/start';
import { useAttempt } from '@/hooks/useAttempt';
import { useStack } from '@/hooks/useStack';
import { useTraining } from '@/hooks/useUser';

type StartTraining = {
  /** Starts the next planned session, or returns to the one in progress. */
  session: () => void;
  /** Opens cardio on its own, or returns to the clock that is running. */
  cardio: (minutes?: number) => void;
};

export function useStartTraining(): StartTraining {
  const stack = useStack();
  const attempt = useAttempt();
  const isRecording = useTraining(({ liveCardio }) => liveCardio !== null);

  return {
    session: () =>
      attempt(user => {
        startPlannedSession(user);
        stack.navigate('Session');
      }),
    cardio(minutes) {
      if (isRecording) stack.navigate('LiveCardio');
      else stack.navigate('Cardio', { place: { kind: 'alone' }, minutes });
    },
  };
}
