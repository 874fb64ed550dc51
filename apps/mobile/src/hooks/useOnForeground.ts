import { localDateOf } from '@rung/domain';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useClock } from './useClock';

/** Runs at once, and again when the callback or the date changes, or the app comes to the front. */
export function useOnForeground(callback: () => void): void {
  const today = useClock(localDateOf);
  useEffect(() => {
    callback();
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') callback();
    });
    return () => subscription.remove();
  }, [callback, today]);
}
