import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { letRestRing } from '@/application/handsFree/progress';
import {
  createHandsFreeContext,
  pauseHandsFree,
  startHandsFree,
  tickHandsFree,
  type HandsFreeContext,
} from '@/application/handsFree/runner';
import { useRunAction } from '@/hooks/useRunAction';
import { useUserContext } from '@/hooks/useUserContext';

const TICK_MS = 200;

/** Runs a hands-free session for as long as its screen is in front. */
export function useHandsFree(startsPaused: boolean): {
  context: HandsFreeContext;
  isStarting: boolean;
} {
  const run = useRunAction();
  const userContext = useUserContext();
  const [context] = useState(() => createHandsFreeContext(userContext));
  const [isStarting, setIsStarting] = useState(!startsPaused);

  useEffect(() => {
    if (startsPaused) run(letRestRing);
  }, [startsPaused, run]);

  useEffect(() => {
    if (isStarting) run(() => startHandsFree(context).finally(() => setIsStarting(false)));
  }, [isStarting, context, run]);

  useFocusEffect(
    useCallback(() => {
      const pause = (): void => run(() => pauseHandsFree(context));
      const interval = setInterval(() => run(() => tickHandsFree(context)), TICK_MS);
      const subscription = AppState.addEventListener('change', state => {
        if (state === 'background') pause();
      });
      return () => {
        clearInterval(interval);
        subscription.remove();
        pause();
      };
    }, [context, run]),
  );
  return { context, isStarting };
}
